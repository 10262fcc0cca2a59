import { and, eq, ne, sql } from 'drizzle-orm';
import { given, isAnyOf, prepared } from '../db/prepared.js';
import { favourites, users } from '../db/schema/people.js';
import { dayPlans } from '../db/schema/schedule.js';
import { bookedZone, colleagueFields } from './people/visible.js';

const FACES = 12;

const selectClosest = prepared('colleagues_in', (db) =>
  db
    .select({
      ...colleagueFields,
      siteId: dayPlans.siteId,
      zone: bookedZone(db),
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
