// All that one colleague may learn of another: who they are, and each day's status, site and zone.
import { and, between, desc, eq, sql } from 'drizzle-orm';
import { given, isAnyOf, prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { users } from '../../db/schema/people.js';
import { dayPlans } from '../../db/schema/schedule.js';
import { spaces } from '../../db/schema/workplace.js';

export const colleagueFields = { id: users.id, name: users.name, avatarUrl: users.avatarUrl };

export const isUsed = sql`${bookings.state} in ('booked', 'checked_in', 'completed')`;

/** The desks that say where someone is. Of several on one day, the one that starts last counts. */
export const usedDesks = (db) =>
  db
    .select({
      ownerId: bookings.ownerId,
      siteId: bookings.siteId,
      date: bookings.date,
      startAt: bookings.startAt,
      zone: spaces.zone,
    })
    .from(bookings)
    .innerJoin(spaces, eq(spaces.id, bookings.spaceId))
    .where(sql`${spaces.type} = 'desk' and ${isUsed}`)
    .as('used_desks');

/** For a query over a few day plans: the zone of the desk that goes with each. */
export function bookedZone(db) {
  const desks = usedDesks(db);
  // Not an equality, which could tempt the planner to read the site's whole day for each row.
  const atItsSite = sql`${desks.siteId} is not distinct from ${dayPlans.siteId}`;
  return sql`${db
    .select({ zone: desks.zone })
    .from(desks)
    .where(and(eq(desks.ownerId, dayPlans.userId), eq(desks.date, dayPlans.date), atItsSite))
    .orderBy(desc(desks.startAt))
    .limit(sql`1`)}`;
}

export const plannedDay = ({ date, status, siteId, zone }) => ({
  date,
  status,
  siteId,
  zone,
  confirmed: true,
});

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
  for (const row of rows) days.get(row.userId)[dates.indexOf(row.date)] = plannedDay(row);
  return people.map((person) => ({ ...person, days: days.get(person.id) }));
}
