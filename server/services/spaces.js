import { isBlock, isOpenTo, matchesSearch } from '@hereabouts/domain/bookingRules';
import { notFound } from '@hereabouts/domain/refusal';
import { capacityAmong } from '@hereabouts/domain/teamBlocks';
import { and, eq, gt, inArray, isNull, lt, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { idText } from '../db/packed.js';
import { given, prepared, unseen } from '../db/prepared.js';
import { bookings, hasOnIt, holdsSpace, longestBooking } from '../db/schema/bookings.js';
import { occupiedDesks } from '../db/schema/deskReports.js';
import { floors, spaces } from '../db/schema/workplace.js';
import { isStillOccupied } from './bookings/occupied.js';
import { fromLayout } from './layout.js';
import { listSites, naturally } from './sites.js';

// Never qrCode: it proves presence, so only admins get it.
export const spaceFields = {
  id: spaces.id,
  type: spaces.type,
  name: spaces.name,
  zone: spaces.zone,
  capacity: spaces.capacity,
  features: spaces.features,
  x: spaces.x,
  y: spaces.y,
  blockId: spaces.blockId,
  assignedUserId: spaces.assignedUserId,
  floorId: spaces.floorId,
  floorName: floors.name,
  siteId: floors.siteId,
};

/** Colleagues learn that a desk is assigned, not to whom. */
const presentSpace = (space, available, ownBookingId) => ({
  id: space.id,
  type: space.type,
  name: space.name,
  zone: space.zone,
  capacity: space.capacity,
  features: space.features,
  x: space.x,
  y: space.y,
  blockId: space.blockId,
  floorId: space.floorId,
  floorName: space.floorName,
  siteId: space.siteId,
  assigned: Boolean(space.assignedUserId),
  available,
  ownBookingId,
});

const selectSpaces = (db, ...conditions) =>
  db
    .select(spaceFields)
    .from(spaces)
    .innerJoin(floors, eq(floors.id, spaces.floorId))
    .where(and(eq(spaces.orgId, given('orgId')), spaces.active, ...conditions));

const selectOne = prepared('space', (db) => selectSpaces(db, eq(spaces.id, given('id'))));

const selectAtSite = prepared('spaces_at_site', (db) =>
  selectSpaces(db, eq(floors.siteId, given('siteId'))),
);

const byFloorAndName = (one, other) =>
  naturally(one.floorName, other.floorName) ||
  naturally(one.name, other.name) ||
  naturally(one.id, other.id);

const listSpacesAt = fromLayout(100, async ({ db, orgId }, siteId) =>
  (await selectAtSite(db, { orgId, siteId })).sort(byFloorAndName),
);

export const holdsSpaceInRange = (value = given) =>
  and(
    holdsSpace(),
    lt(bookings.startAt, value('endAt')),
    gt(bookings.endAt, value('startAt')),
    // Follows from the above, and stops an index scan short of all the later days.
    lt(bookings.endAt, sql`${value('endAt')}::timestamptz + ${longestBooking}`),
  );

const selectHolds = prepared('space_holds', (db) =>
  db
    .select({ spaceId: bookings.spaceId, blockBookingId: bookings.blockBookingId })
    .from(bookings)
    .where(
      and(
        eq(bookings.orgId, given('orgId')),
        eq(bookings.siteId, given('siteId')),
        holdsSpaceInRange(),
      ),
    ),
);

/** What holds a space at a site in a range. */
export const listHolds = ({ db, orgId }, { siteId, startAt, endAt }) =>
  selectHolds(db, { orgId, siteId, startAt, endAt });

const desks = alias(spaces, 'desks');

const selectBlocks = prepared('team_blocks', (db) =>
  db
    .select({ id: spaces.id, deskIds: sql`array_remove(array_agg(${desks.id}), null)` })
    .from(spaces)
    .leftJoin(desks, and(eq(desks.blockId, spaces.id), eq(desks.type, 'desk')))
    .where(and(eq(spaces.orgId, given('orgId')), eq(spaces.type, 'team_block')))
    .groupBy(spaces.id),
);

const listBlocks = fromLayout(1000, async ({ db, orgId }) => {
  const blocks = await selectBlocks(db, { orgId });
  return new Map(blocks.map(({ id, deskIds }) => [id, deskIds]));
});

/** The ids of a team block's desks, or nothing for any other space. */
export const findBlockDeskIds = async (ctx, id) => (await listBlocks(ctx)).get(id);

const selectTaken = prepared('spaces_taken', (db) => {
  const onFloor = db
    .select({ id: spaces.id })
    .from(spaces)
    .where(eq(spaces.floorId, given('floorId')));
  const own = db
    .select({ bySpace: sql`json_object_agg(${bookings.spaceId}, ${bookings.id})` })
    .from(bookings)
    .where(and(hasOnIt(given('userId')), holdsSpaceInRange()));
  // A handful at most, of which only those among the site's own spaces are used.
  const occupied = db
    .select({ ids: idText(occupiedDesks.spaceId) })
    .from(occupiedDesks)
    .where(isStillOccupied);
  return db
    .select({
      takenIds: sql`concat_ws(' ', ${idText(bookings.spaceId)}, ${occupied})`,
      ownBookingIds: sql`${own}`,
    })
    .from(bookings)
    .where(
      and(
        eq(bookings.siteId, given('siteId')),
        holdsSpaceInRange(),
        or(isNull(unseen('floorId', 'uuid')), inArray(bookings.spaceId, onFloor)),
      ),
    );
});

async function readSite(ctx, siteId, { floorId = null, startAt, endAt }) {
  const all = await listSpacesAt(ctx, siteId);
  const there = floorId ? all.filter((space) => space.floorId === floorId) : all;
  if (there.length === 0) return { there };
  const [userId, now] = [ctx.caller.id, ctx.clock.now()];
  const [held] = await selectTaken(ctx.db, { siteId, floorId, userId, startAt, endAt, now });
  return { there, ...held };
}

/**
 * The spaces that match, by site, floor and name: the `free` ones, which the caller could have for
 * the whole range, and the `taken`. Pass each through `present` before it goes into a reply.
 */
export async function readAvailability(ctx, filter) {
  const sites = (await listSites(ctx)).filter(({ id }) => id === (filter.siteId ?? id));
  const bySite = await Promise.all(sites.map(({ id }) => readSite(ctx, id, filter)));
  const found = { free: [], taken: [] };
  for (const { there, takenIds } of bySite) {
    const held = new Set(takenIds?.split(' '));
    const isFree = (space) => !held.has(space.id) && isOpenTo(space, ctx.caller.id);
    const capacityOf = capacityAmong(there.filter((space) => space.blockId && isFree(space)));
    for (const stored of there) {
      const space = isBlock(stored) ? { ...stored, capacity: capacityOf(stored) } : stored;
      if (!matchesSearch(space, filter)) continue;
      (isFree(space) && space.capacity > 0 ? found.free : found.taken).push(space);
    }
  }
  const own = new Map(bySite.flatMap(({ ownBookingIds }) => Object.entries(ownBookingIds ?? {})));
  const free = new Set(found.free);
  const present = (space) => presentSpace(space, free.has(space), own.get(space.id));
  return { ...found, present };
}

export async function getSpace(ctx, id, range = {}) {
  const [space] = await selectOne(ctx.db, { id, orgId: ctx.orgId });
  if (!space) throw notFound('space');
  if (!range.startAt) return presentSpace(space);
  const { siteId, floorId } = space;
  const { free, taken, present } = await readAvailability(ctx, { ...range, siteId, floorId });
  return present([...free, ...taken].find((other) => other.id === id) ?? space);
}
