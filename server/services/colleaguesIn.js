import { and, eq, ne, sql, sum } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { given, isOneOfFew, prepared } from '../db/prepared.js';
import { favourites, users } from '../db/schema/people.js';
import { dayPlans, headCounts } from '../db/schema/schedule.js';
import { bookedZone, colleagueFields } from './people/visible.js';

// Spelled out, since PostgreSQL plans afresh for each call when a limit is a parameter.
const FACES = sql`12`;

const onTheDay = eq(dayPlans.date, given('date'));
const atSites = (name) => and(isOneOfFew(dayPlans.siteId, name), onTheDay);
const planOfUser = and(eq(dayPlans.userId, users.id), onTheDay, sql`${dayPlans.status} = 'office'`);
const isOwnFavourite = eq(favourites.userId, given('userId'));

/** Thousands may be in, so only these are ranked: favourites, the team and enough of the rest. */
function shortlist(db) {
  const some = (where) =>
    db
      .select({ id: dayPlans.userId })
      .from(dayPlans)
      .where(and(where, ne(dayPlans.userId, given('userId'))))
      .orderBy(dayPlans.siteId)
      .limit(FACES);
  return unionAll(
    db.select({ id: favourites.colleagueId }).from(favourites).where(isOwnFavourite),
    db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.teamId, given('teamId'))),
    some(atSites('ownSiteIds')),
    some(atSites('siteIds')),
  );
}

/** Deactivation frees a person's office days, so every head is a colleague's. */
const headsAtSites = (db) =>
  db
    .select({ heads: sum(headCounts.heads) })
    .from(headCounts)
    .where(and(isOneOfFew(headCounts.siteId, 'siteIds'), eq(headCounts.day, given('date'))));

const selectClosest = prepared('colleagues_in', (db) =>
  db
    .select({
      ...colleagueFields,
      siteId: dayPlans.siteId,
      zone: bookedZone(db),
      heads: sql`${headsAtSites(db)}`.mapWith(Number),
    })
    .from(users)
    .innerJoin(dayPlans, planOfUser)
    .leftJoin(favourites, and(isOwnFavourite, eq(favourites.colleagueId, users.id)))
    .where(
      and(
        sql`${users.id} = any(array${shortlist(db)})`,
        ne(users.id, given('userId')),
        users.active,
      ),
    )
    .orderBy(
      sql`${favourites.userId} is null`,
      sql`(${users.teamId} = ${given('teamId')}) is not true`,
      sql`${atSites('ownSiteIds')} is not true`,
      users.name,
    )
    .limit(FACES),
);

/** Who is in on the day of the caller's `plan`: favourites, then their team, then their site. */
export async function listColleaguesIn({ db, caller }, sites, plan) {
  const rows = await selectClosest(db, {
    userId: caller.id,
    teamId: caller.teamId,
    ownSiteIds: [plan.siteId ?? caller.preference.defaultSiteId],
    siteIds: sites.map(({ id }) => id),
    date: plan.date,
  });
  return {
    colleagues: rows.map(({ heads: _, ...colleague }) => colleague),
    colleagueCount: rows.length > 0 ? rows[0].heads - (plan.siteId ? 1 : 0) : 0,
  };
}
