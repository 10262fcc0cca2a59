import { isBlock, takesAttendees } from '@hereabouts/domain/bookingRules';
import { and, eq, inArray } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';
import { users } from '../../db/schema/people.js';
import { spaces } from '../../db/schema/workplace.js';
import { colleagueFields } from '../people/visible.js';
import { listHeldBy } from './read.js';

const listPeopleOn = ({ db, orgId }, { ownerId, attendeeIds }) =>
  db
    .select(colleagueFields)
    .from(users)
    .where(and(eq(users.orgId, orgId), inArray(users.id, [ownerId, ...attendeeIds])))
    .orderBy(users.name);

async function blockOf({ db, orgId }, { blockBookingId }) {
  const [block] = await db
    .select({ name: spaces.name, leadName: users.name })
    .from(bookings)
    .innerJoin(spaces, eq(spaces.id, bookings.spaceId))
    .innerJoin(users, eq(users.id, bookings.ownerId))
    .where(and(eq(bookings.orgId, orgId), eq(bookings.id, blockBookingId)));
  return block;
}

/** The desk that the caller holds under a booking, when that is the booking of a team block. */
export const findOwnDesk = async (ctx, bookingId) =>
  (await listHeldBy(ctx, ctx.caller.id)).find(({ blockBookingId }) => blockBookingId === bookingId);

/** Adds what Booking detail shows. Of a block's desks, the caller learns only their own. */
export async function withDetail(ctx, booking) {
  if (booking.blockBookingId) return { ...booking, block: await blockOf(ctx, booking) };
  if (!takesAttendees(booking.space) && booking.attendeeIds.length === 0) return booking;
  const people = await listPeopleOn(ctx, booking);
  return {
    ...booking,
    owner: people.find(({ id }) => id === booking.ownerId),
    attendees: people.filter(({ id }) => id !== booking.ownerId),
    ...(isBlock(booking.space) && { ownDesk: (await findOwnDesk(ctx, booking.id)) ?? null }),
  };
}
