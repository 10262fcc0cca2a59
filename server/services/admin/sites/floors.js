import { notFound } from '@hereabouts/domain/refusal';
import { and, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';
import { floorPlans, floors, sites, spaces } from '../../../db/schema/workplace.js';
import { fitImage } from '../../images.js';
import { findSite, isSiteOf } from '../../sites.js';
import { layoutChange, requireFreeName } from './layoutChange.js';
import { vacate } from './vacate.js';

// Sharp when zoomed in, and small enough for an older phone to draw.
const PLAN_SIZE = { width: 3000, height: 3000, fit: 'inside', withoutEnlargement: true };

export async function findFloor({ db, orgId }, id) {
  const [floor] = await db
    .select({ ...getTableColumns(floors), siteName: sites.name })
    .from(floors)
    .innerJoin(sites, eq(sites.id, floors.siteId))
    .where(and(eq(floors.id, id), isSiteOf(orgId), isNull(floors.deletedAt)));
  if (!floor) throw notFound('floor');
  return floor;
}

/** A layout change whose `work` also gets the floor. */
export const floorChange = (ctx, id, work, options) =>
  layoutChange(ctx, async (tx) => work(tx, await findFloor(tx, id)), options);

export const logOnFloor = (tx, floor, action, what) =>
  tx.log(action, {
    targetId: floor.id,
    summary: [`${floor.name}, ${floor.siteName}`, what].filter(Boolean).join(': '),
  });

async function requireFreeFloorName({ db }, floor) {
  const siblings = await db
    .select()
    .from(floors)
    .where(and(eq(floors.siteId, floor.siteId), isNull(floors.deletedAt)));
  requireFreeName(floor, siblings, 'floor');
}

export const addFloor = (ctx, fields) =>
  layoutChange(ctx, async (tx) => {
    const site = await findSite(tx, fields.siteId);
    await requireFreeFloorName(tx, fields);
    const [floor] = await tx.db.insert(floors).values(fields).returning();
    logOnFloor(tx, { ...floor, siteName: site.name }, 'floor.added');
    return floor;
  });

export const renameFloor = (ctx, id, { name }) =>
  floorChange(ctx, id, async (tx, floor) => {
    if (name === floor.name) return floor;
    await requireFreeFloorName(tx, { ...floor, name });
    await tx.db.update(floors).set({ name }).where(eq(floors.id, id));
    logOnFloor(tx, floor, 'floor.renamed', `now ${name}`);
    return { ...floor, name };
  });

const floorIds = (db, floorsWhere) => db.select({ id: floors.id }).from(floors).where(floorsWhere);
const standsOn = (db, floorsWhere) =>
  and(inArray(spaces.floorId, floorIds(db, floorsWhere)), isNull(spaces.deletedAt));

export async function spaceIdsOn({ db }, floorsWhere) {
  const rows = await db.select({ id: spaces.id }).from(spaces).where(standsOn(db, floorsWhere));
  return rows.map(({ id }) => id);
}

export const deletedSpace = (now) => ({
  deletedAt: now,
  active: false,
  blockId: null,
  assignedUserId: null,
});

/** Deletes floors with their plans and spaces. `vacating` is passed on to `vacate`. */
export async function removeFloors(tx, floorsWhere, vacating) {
  const { db, now } = tx;
  await vacate(tx, {
    ...vacating,
    bookingsWhere: floorsWhere,
    spaceIds: await spaceIdsOn(tx, floorsWhere),
  });
  await db.update(spaces).set(deletedSpace(now)).where(standsOn(db, floorsWhere));
  await db.delete(floorPlans).where(inArray(floorPlans.floorId, floorIds(db, floorsWhere)));
  await db.update(floors).set({ deletedAt: now, mapImageUrl: null }).where(floorsWhere);
}

export const deleteFloor = (ctx, id, consent) =>
  floorChange(ctx, id, async (tx, floor) => {
    await removeFloors(tx, eq(floors.id, id), {
      reason: `${floor.name} is no longer in use.`,
      ...consent,
    });
    logOnFloor(tx, floor, 'floor.deleted');
  });

// Each plan has a new id, so that an address can be cached for good.
const replacePlan = (ctx, id, bytes) =>
  floorChange(ctx, id, async (tx, floor) => {
    await tx.db.delete(floorPlans).where(eq(floorPlans.floorId, id));
    let mapImageUrl = null;
    if (bytes) {
      const [plan] = await tx.db
        .insert(floorPlans)
        .values({ floorId: id, bytes })
        .returning({ id: floorPlans.id });
      mapImageUrl = `/floor-plans/${plan.id}`;
    }
    await tx.db.update(floors).set({ mapImageUrl }).where(eq(floors.id, id));
    logOnFloor(tx, floor, bytes ? 'floor.plan_uploaded' : 'floor.plan_removed');
    return { ...floor, mapImageUrl };
  });

export const setFloorPlan = async (ctx, id, upload) =>
  replacePlan(ctx, id, (await fitImage(upload, PLAN_SIZE)).bytes);

export const removeFloorPlan = (ctx, id) => replacePlan(ctx, id, null);

export async function readFloorPlan({ db, orgId }, id) {
  const [plan] = await db
    .select({ bytes: floorPlans.bytes })
    .from(floorPlans)
    .innerJoin(floors, eq(floors.id, floorPlans.floorId))
    .innerJoin(sites, eq(sites.id, floors.siteId))
    .where(and(eq(floorPlans.id, id), isSiteOf(orgId)));
  if (!plan) throw notFound('floor plan');
  return plan.bytes;
}
