import { EARLY_CHECK_IN_MIN, checkInWindow, phaseOf } from '@hereabouts/domain/bookingStates';
import { MINUTE, shift, timeIn } from '@hereabouts/domain/time';
import { bookingLine } from '@hereabouts/domain/wording';
import { and, eq, lte } from 'drizzle-orm';
import { bookings } from '../../../db/schema/bookings.js';
import { listActive, vacate } from './vacate.js';

/**
 * A shorter grace period holds at once. Those who could still have checked in, and now cannot,
 * lose their booking if the admin agrees. Those whose check-in stays open are told its new end.
 */
export async function shortenGrace(tx, site, graceMin, cancelBookings) {
  const bookingsWhere = and(
    eq(bookings.siteId, site.id),
    eq(bookings.state, 'booked'),
    lte(bookings.startAt, shift(tx.now, EARLY_CHECK_IN_MIN * MINUTE)),
  );
  const isDue = (booking) => phaseOf(booking, tx.now) === 'due';
  const closesAt = (booking) => checkInWindow(booking, graceMin).checkInClosesAt;
  await vacate(tx, {
    bookingsWhere,
    isLost: (booking) => isDue(booking) && closesAt(booking) <= tx.now,
    reason: `Check-in at ${site.name} now closes after ${graceMin} minutes. Please book again.`,
    cancelBookings,
  });
  for (const booking of await listActive(tx, bookingsWhere)) {
    if (!isDue(booking) || closesAt(booking) >= booking.checkInClosesAt) continue;
    tx.notify(booking.ownerId, {
      kind: 'booking.edited',
      title: `Check in by ${timeIn(closesAt(booking), site.timezone)}`,
      body: `${bookingLine(booking)}. Check-in at ${site.name} now closes sooner.`,
      link: `/bookings/${booking.id}`,
    });
  }
}
