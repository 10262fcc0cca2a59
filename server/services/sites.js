import { notFound } from '@hereabouts/domain/refusal';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { given, prepared } from '../db/prepared.js';
import { bookingPolicies, floors, sites, spaces } from '../db/schema/workplace.js';
import { fromLayout } from './layout.js';

/** Sorts "Floor 2" before "Floor 10". */
export const naturally = new Intl.Collator('en', { numeric: true }).compare;

/** The sites that an organisation has now. */
export const isSiteOf = (orgId) => and(eq(sites.orgId, orgId), isNull(sites.deletedAt));

export const siteFields = { ...getTableColumns(sites), policy: bookingPolicies };

const selectSites = prepared('sites_of_organisation', (db) =>
  db
    .select(siteFields)
    .from(sites)
    .innerJoin(bookingPolicies, eq(bookingPolicies.siteId, sites.id))
    .where(isSiteOf(given('orgId')))
    .orderBy(sites.name, sites.id),
);

export const listSites = fromLayout(1000, ({ db, orgId }) => selectSites(db, { orgId }));

export async function findSite(ctx, siteId) {
  const site = (await listSites(ctx)).find(({ id }) => id === siteId);
  if (!site) throw notFound('site');
  return site;
}

/** Each site with its floors and, for each kind of space that it has, the features on offer. */
export const describeSites = fromLayout(1000, async (ctx) => {
  const [allSites, allFloors, offers] = await Promise.all([
    listSites(ctx),
    ctx.db
      .select(getTableColumns(floors))
      .from(floors)
      .innerJoin(sites, eq(sites.id, floors.siteId))
      .where(and(isSiteOf(ctx.orgId), isNull(floors.deletedAt))),
    ctx.db
      .selectDistinct({ siteId: floors.siteId, type: spaces.type, features: spaces.features })
      .from(spaces)
      .innerJoin(floors, eq(floors.id, spaces.floorId))
      .where(and(eq(spaces.orgId, ctx.orgId), spaces.active)),
  ]);
  allFloors.sort((one, other) => naturally(one.name, other.name));
  return allSites.map((site) => {
    const here = ({ siteId }) => siteId === site.id;
    const featuresByType = {};
    for (const { type, features } of offers.filter(here)) {
      featuresByType[type] = [...new Set([...(featuresByType[type] ?? []), ...features])].sort();
    }
    return { ...site, floors: allFloors.filter(here), featuresByType };
  });
});
