// A place is one head in a site's count for a day.
import { closedRefusal } from '@hereabouts/domain/closures';
import { enforce, notFound } from '@hereabouts/domain/refusal';
import { and, eq, sql } from 'drizzle-orm';
import { asked, batched, batchedRead } from '../../db/batched.js';
import { listPage } from '../../db/paging.js';
import { given, prepared, unseen } from '../../db/prepared.js';
import { headCounts } from '../../db/schema/schedule.js';
import { sites } from '../../db/schema/workplace.js';
import { isSiteOf, listSites } from '../sites.js';

const selectHeads = batchedRead('heads_at_site', {
  types: { siteId: 'uuid', date: 'date' },
  fields: headCounts.heads,
  from: (select) =>
    select
      .from(headCounts)
      .where(and(eq(headCounts.siteId, asked('siteId')), eq(headCounts.day, asked('date')))),
});

const countHeads = async (db, siteDay) =>
  (await selectHeads(db, siteDay)).reduce((sum, heads) => sum + heads, 0);

export const placesLeftAt = async ({ db }, site, date) =>
  Math.max(site.capacity - (await countHeads(db, { siteId: site.id, date })), 0);

/** Gives each of `days` the `placesLeft` at a site on its date. */
export const withPlacesLeft = (ctx, site, days) =>
  Promise.all(
    days.map(async (day) => ({ ...day, placesLeft: await placesLeftAt(ctx, site, day.date) })),
  );

export async function listPlacesLeft(ctx, { date, ...paging }) {
  const count = async (site) => ({
    siteId: site.id,
    placesLeft: await placesLeftAt(ctx, site, date),
  });
  return listPage(await Promise.all((await listSites(ctx)).map(count)), paging);
}

const lockSiteDayRows = prepared('lock_site_days', (db) =>
  db
    .select({
      id: sites.id,
      name: sites.name,
      capacity: sites.capacity,
      closures: sites.closures,
      lock: sql`pg_advisory_xact_lock(hashtext(days.site_id::text), hashtext(days.day))`,
    })
    .from(sites)
    .innerJoin(
      sql`unnest(${unseen('siteIds', 'uuid[]')}, ${unseen('dates', 'text[]')}) as days(site_id, day)`,
      eq(sites.id, sql`days.site_id`),
    )
    .where(isSiteOf(given('orgId')))
    .orderBy(sql`days.day`, sites.id)
    .for('key share', { of: sites }),
);

const lockAndCount = batched(async (db, days) => {
  // Sent together, but the count starts only once the locks are held.
  const [locked, ...heads] = await Promise.all([
    lockSiteDayRows(db, {
      orgId: days[0].orgId,
      siteIds: days.map(({ siteId }) => siteId),
      dates: days.map(({ date }) => date),
    }),
    ...days.map((day) => countHeads(db, day)),
  ]);
  return days.map(({ siteId }, index) => {
    const site = locked.find(({ id }) => id === siteId);
    return site && { site, placesLeft: site.capacity - heads[index] };
  });
});

/**
 * Guards the head count of one site on one date, and refuses a closed day. Nobody has an office
 * plan on such a day, so every new plan or booking for it comes through here. The whole change
 * shares what this gives, and keeps its `placesLeft` true.
 */
export async function lockSiteDay({ db, orgId, locked: { siteDays } }, { siteId, date }) {
  if (!siteDays.has(siteId + date)) {
    siteDays.set(siteId + date, lockAndCount(db, { orgId, siteId, date }));
  }
  const day = await siteDays.get(siteId + date);
  if (!day) throw notFound('site');
  enforce(closedRefusal(day.site, date));
  return day;
}

export async function giveUpPlace(tx, { siteId, date }) {
  const day = await tx.locked.siteDays.get(siteId + date);
  if (day) day.placesLeft += 1;
}
