import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';
import { given, isAnyOf, prepared } from '../db/prepared.js';
import { bookings } from '../db/schema/bookings.js';
import { favourites, users } from '../db/schema/people.js';
import { dayPlans } from '../db/schema/schedule.js';
import { spaces } from '../db/schema/workplace.js';

const FACES = 12;

const selectClosest = prepared('colleagues_in', (db) =>
  db
    .select({
      id: users.id,
      name: users.name,
      avatarUrl: users.avatarUrl,
      siteId: dayPlans.siteId,
      zone: sql`${db
        .select({ zone: spaces.zone })
        .from(bookings)
        .innerJoin(spaces, eq(spaces.id, bookings.spaceId))
        .where(
          and(
            eq(bookings.ownerId, dayPlans.userId),
            eq(bookings.date, dayPlans.date),
            eq(bookings.siteId, dayPlans.siteId),
            eq(spaces.type, 'desk'),
            inArray(bookings.state, ['booked', 'checked_in', 'completed']),
          ),
        )
        .orderBy(desc(bookings.startAt))
        .limit(1)}`,
      total: sql`count(*) over ()`.mapWith(Number),
    })
    .from(dayPlans)
    .innerJoin(users, eq(users.id, dayPlans.userId))
    .leftJoin(
      favourites,
      and(eq(favourites.userId, given('userId')), eq(favourites.colleagueId, users.id)),
    )
    .where(
      and(
        isAnyOf(dayPlans.siteId, 'siteIds'),
        eq(dayPlans.date, given('date')),
        ne(users.id, given('userId')),
        users.active,
      ),
    )
    .orderBy(
      sql`${favourites.userId} is null`,
      sql`(${users.teamId} = ${given('teamId')}) is not true`,
      sql`(${dayPlans.siteId} = ${given('siteId')}) is not true`,
      users.name,
    )
    .limit(FACES),
);

/** Who is in on the day of the caller's `plan`: favourites, then their team, then their site. */
export async function listColleaguesIn({ db, caller }, sites, plan) {
  const rows = await selectClosest(db, {
    userId: caller.id,
    teamId: caller.teamId,
    siteId: plan.siteId ?? caller.preference.defaultSiteId,
    siteIds: sites.map(({ id }) => id),
    date: plan.date,
  });
  return {
    colleagues: rows.map(({ total: _, ...colleague }) => colleague),
    colleagueCount: rows[0]?.total ?? 0,
  };
}
