import { bookingLine } from '@hereabouts/domain/wording';
import { and, eq, ne } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';
import { announce } from './announce.js';
import { involves, isActiveAt, presentBooking, selectBookings } from './read.js';

/**
 * Takes an attendee off a room or an amenity whose row is locked. One person fewer can break no
 * rule, so it is not checked as an edit, which the owner's limits might refuse.
 */
export async function dropAttendee(tx, previous, person) {
  const attendeeIds = previous.attendeeIds.filter((id) => id !== person.id);
  await tx.db.update(bookings).set({ attendeeIds }).where(eq(bookings.id, previous.id));
  announce(tx, 'edited', { ...previous, attendeeIds }, { previous, audience: [] });
  tx.notify(previous.ownerId, {
    kind: 'booking.edited',
    title: `${person.name} can't make it`,
    body: `${bookingLine(previous)}.`,
    link: `/bookings/${previous.id}`,
  });
}

/** Frees a locked person's seat in every coming room and amenity that a colleague has booked. */
export async function stopAttending(tx, person) {
  const isGuest = and(involves(person.id), ne(bookings.ownerId, person.id));
  const rows = await selectBookings(tx.db)
    .where(and(eq(bookings.orgId, tx.orgId), isActiveAt(tx.now), isGuest))
    .orderBy(bookings.id)
    .for('no key update', { of: bookings });
  for (const row of rows) await dropAttendee(tx, presentBooking(row), person);
}
