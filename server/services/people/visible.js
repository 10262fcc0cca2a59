// All that one colleague may learn of another: who they are, and each day's status, site and zone.
import { and, between, desc, eq, sql } from 'drizzle-orm';
import { given, isAnyOf, prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { users } from '../../db/schema/people.js';
import { dayPlans } from '../../db/schema/schedule.js';
import { spaces } from '../../db/schema/workplace.js';

export const colleagueFields = { id: users.id, name: users.name, avatarUrl: users.avatarUrl };

/** For a query over day plans: the zone of the desk that goes with each. */
export const bookedZone = (db) =>
  sql`${db
    .select({ zone: spaces.zone })
    .from(bookings)
    .innerJoin(spaces, eq(spaces.id, bookings.spaceId))
    .where(
      and(
        eq(bookings.ownerId, dayPlans.userId),
        eq(bookings.date, dayPlans.date),
        // Not an equality, which could tempt the planner to read the site's whole day for each row.
        sql`${bookings.siteId} is not distinct from ${dayPlans.siteId}`,
        sql`${spaces.type} = 'desk' and ${bookings.state} in ('booked', 'checked_in', 'completed')`,
      ),
    )
    .orderBy(desc(bookings.startAt))
    .limit(1)}`;

const selectDays = prepared('days_of_colleagues', (db) =>
  db
    .select({
      userId: dayPlans.userId,
      date: dayPlans.date,
      status: dayPlans.status,
      siteId: dayPlans.siteId,
      zone: bookedZone(db),
    })
    .from(dayPlans)
    .where(
      and(isAnyOf(dayPlans.userId, 'ids'), between(dayPlans.date, given('from'), given('to'))),
    ),
);

const UNPLANNED = { status: 'remote', siteId: null, zone: null, confirmed: false };

/** Gives each of `people` their `days`, one for each of the consecutive `dates`. */
export async function withDays({ db }, people, dates) {
  const unplanned = dates.map((date) => ({ date, ...UNPLANNED }));
  const days = new Map(people.map(({ id }) => [id, [...unplanned]]));
  const rows = await selectDays(db, { ids: [...days.keys()], from: dates[0], to: dates.at(-1) });
  for (const { userId, ...day } of rows) {
    days.get(userId)[dates.indexOf(day.date)] = { ...day, confirmed: true };
  }
  return people.map((person) => ({ ...person, days: days.get(person.id) }));
}
