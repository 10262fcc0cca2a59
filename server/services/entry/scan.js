import { bookingMeantBy, notBooked } from '@hereabouts/domain/scanRules';
import { addDays, dateIn } from '@hereabouts/domain/time';
import { and, arrayContains, eq, gte, or } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';
import { checkInAsCaller } from '../bookings/checkIn.js';
import { listUpcoming, presentBooking, selectBookings } from '../bookings/read.js';
import { orOfferDesk } from './deskClaim.js';
import { findLabelled } from './labels.js';

async function listReleasedToday({ db, caller }, space, now) {
  const rows = await selectBookings(db).where(
    and(
      eq(bookings.spaceId, space.id),
      eq(bookings.state, 'released'),
      gte(bookings.date, addDays(dateIn(now, 'UTC'), -1)),
      or(eq(bookings.ownerId, caller.id), arrayContains(bookings.attendeeIds, [caller.id])),
    ),
  );
  return rows.map(presentBooking).filter(({ date, site }) => date === dateIn(now, site.timezone));
}

async function checkInMeantBooking(ctx, qrCode) {
  const now = ctx.clock.now();
  const scanned = await findLabelled(ctx, qrCode);
  const candidates = await Promise.all([
    listReleasedToday(ctx, scanned, now),
    listUpcoming(ctx, ctx.caller.id),
  ]);
  const booking = bookingMeantBy(scanned, candidates.flat(), now);
  if (!booking) throw notBooked(scanned);
  return checkInAsCaller(ctx, booking.id, { qrCode });
}

/** Checks in whichever booking of the caller's the label stands for. */
export const checkInByLabel = (ctx, { qrCode }) =>
  orOfferDesk(ctx, qrCode, checkInMeantBooking(ctx, qrCode));
