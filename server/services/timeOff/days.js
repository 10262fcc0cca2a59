import { displacedBookings, isOnLeave } from '@hereabouts/domain/planRules';
import { editRefusal } from '@hereabouts/domain/bookingStates';
import { Refusal } from '@hereabouts/domain/refusal';
import { touchedByHalfDay } from '@hereabouts/domain/timeOffRules';
import { bookingLine } from '@hereabouts/domain/wording';
import { endBooking, requireConsent } from '../bookings/end.js';
import { placeBooking } from '../bookings/place.js';
import { listHeldBy } from '../bookings/read.js';
import { readPlans } from '../dayPlans/read.js';
import { forgetDayOff, setDayPlan } from '../dayPlans/set.js';
import { lockSpaces } from '../locks.js';

const ifRefused = (instead) => (error) => {
  if (!(error instanceof Refusal)) throw error;
  return instead(error);
};

async function trimDesk(tx, { trimmedTo, ...booking }) {
  const trimmed = { ...booking, ...trimmedTo };
  if (!editRefusal(booking, trimmed, tx.now))
    return placeBooking(tx, trimmed, { previous: booking });
  // A booking that has begun cannot start again, so the afternoon becomes one of its own.
  await endBooking(tx, booking);
  return placeBooking(tx, { ...trimmed, id: null, requestHash: null, blockBookingId: null });
}

// The site's rules may have changed since the desk was booked, which must not stop the time off.
async function giveUpDesk(tx, booking, refusal) {
  await endBooking(tx, booking);
  tx.notify(booking.ownerId, {
    kind: 'booking.cancelled',
    title: "Your desk couldn't be kept for half the day",
    body: `${bookingLine(booking)}. ${refusal.message}`,
    link: `/bookings/${booking.id}`,
  });
}

async function freeHalfDay(tx, request, held, cancelBookings) {
  const thatDay = held.filter(({ date }) => date === request.startDate);
  const touched = touchedByHalfDay(thatDay, request, tx.now);
  requireConsent(touched, cancelBookings);
  await lockSpaces(
    tx,
    touched.map(({ spaceId }) => spaceId),
  );
  for (const booking of touched) {
    if (!booking.trimmedTo) await endBooking(tx, booking);
    else
      await trimDesk(tx, booking).catch(ifRefused((refusal) => giveUpDesk(tx, booking, refusal)));
  }
}

/** Brings the plans and bookings of a locked person into line with their newly stored request. */
export async function takeDaysOff(tx, person, request, cancelBookings) {
  const plans = await readPlans(tx, person, request.startDate, request.endDate);
  const held = await listHeldBy(tx, person.id);
  if (!isOnLeave(plans[0])) return freeHalfDay(tx, request, held, cancelBookings);

  const displaced = plans.flatMap(({ date }) => displacedBookings(held, { date, status: 'off' }));
  requireConsent(displaced, cancelBookings);
  for (const plan of plans) {
    const { confirmed, status, siteId, start, end, note, origin } = plan;
    const beforeTimeOff = { confirmed, status, siteId, start, end, note, origin };
    await setDayPlan(tx, person, plan, { status: 'off', beforeTimeOff }, { cancelBookings });
  }
}

/** Puts back each day of a request that no longer stands. Gives the dates that lost their site. */
export async function giveDaysBack(tx, person, request) {
  const plans = await readPlans(tx, person, request.startDate, request.endDate);
  const nowRemote = [];
  for (const plan of plans.filter(({ beforeTimeOff }) => beforeTimeOff)) {
    const { confirmed, ...before } = plan.beforeTimeOff;
    if (!confirmed) {
      await forgetDayOff(tx, plan);
      continue;
    }
    const restoreAs = (status) =>
      setDayPlan(tx, person, plan, { ...before, status, beforeTimeOff: null });
    const restored = await restoreAs(before.status).catch(ifRefused(() => restoreAs('remote')));
    if (restored.status !== before.status) nowRemote.push(plan.date);
  }
  return nowRemote;
}
