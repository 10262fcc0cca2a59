import { dayOff, takesNewPlace } from '@hereabouts/domain/planRules';
import { enforce } from '@hereabouts/domain/refusal';
import { halfDayRefusal } from '@hereabouts/domain/timeOffRules';
import { setDayPlan } from './set.js';

/** Makes the day of a booking an office day at its site, or refuses the booking. */
export async function planOfficeDay(
  tx,
  owner,
  plan,
  booking,
  { previous, cancelBookings, origin = 'person' },
) {
  // People may book over a day that they marked off by hand. Nobody else may do it for them.
  if (plan.status === 'off' && owner.id !== tx.caller?.id) throw dayOff(plan.date);
  enforce(halfDayRefusal(booking, plan, tx.now));
  const staysOnItsDay = previous?.date === booking.date && previous.siteId === booking.siteId;
  const office = { status: 'office', siteId: booking.siteId, origin };
  if (staysOnItsDay || !takesNewPlace(plan, office)) return;
  await setDayPlan(tx, owner, plan, office, { cancelBookings, movingBookingId: booking.id });
}
