import { and, between, eq, inArray } from 'drizzle-orm';
import { bookings, holdsSpace } from '../../db/schema/bookings.js';
import { spaces } from '../../db/schema/workplace.js';
import { withDays } from '../people/visible.js';

/** Gives colleagues their `days`, each with `hasDesk`, which a desk with no zone would not show. */
export async function withSeats(ctx, people, dates) {
  const ids = people.map(({ id }) => id);
  const [team, seats] = await Promise.all([
    withDays(ctx, people, dates),
    ctx.db
      .select({ ownerId: bookings.ownerId, date: bookings.date })
      .from(bookings)
      .innerJoin(spaces, and(eq(spaces.id, bookings.spaceId), eq(spaces.type, 'desk')))
      .where(
        and(
          inArray(bookings.ownerId, ids),
          between(bookings.date, dates[0], dates.at(-1)),
          holdsSpace(),
        ),
      ),
  ]);
  const seated = new Set(seats.map(({ ownerId, date }) => ownerId + date));
  return team.map((person) => ({
    ...person,
    days: person.days.map((day) => ({ ...day, hasDesk: seated.has(person.id + day.date) })),
  }));
}
