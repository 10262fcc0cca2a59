import { isBlock, isOpenTo, matchesSearch } from '@hereabouts/domain/bookingRules';
import { notFound } from '@hereabouts/domain/refusal';
import { capacityAmong } from '@hereabouts/domain/teamBlocks';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { asked, batchedRead, sharedBy } from '../db/batched.js';
import { idText, packed } from '../db/packed.js';
import { given, prepared, unseen } from '../db/prepared.js';
import { bookings, hasOnIt } from '../db/schema/bookings.js';
import { floors, spaces } from '../db/schema/workplace.js';
import { listOccupied } from './bookings/occupied.js';
import { fromLayout } from './layout.js';
import { listSites, naturally } from './sites.js';
import { holdsSpaceInRange, spaceFields } from './spaces.js';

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
    .select({ space: packed(spaceFields) })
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
  (await selectAtSite(db, { orgId, siteId })).map(({ space }) => space).sort(byFloorAndName),
);

const selectTaken = prepared('spaces_taken', (db) => {
  const floorId = unseen('floorId', 'uuid');
  const onFloor = db.select({ id: spaces.id }).from(spaces).where(eq(spaces.floorId, floorId));
  return db
    .select({ ids: idText(bookings.spaceId) })
    .from(bookings)
    .where(
      and(
        eq(bookings.siteId, given('siteId')),
        holdsSpaceInRange((name) => unseen(name, 'timestamptz')),
        or(isNull(floorId), inArray(bookings.spaceId, onFloor)),
      ),
    );
});

async function markHeld(db, { ctx, ...where }) {
  const { siteId, floorId, startAt } = where;
  const all = await listSpacesAt(ctx, siteId);
  const there = floorId ? all.filter((space) => space.floorId === floorId) : all;
  if (there.length === 0) return [];
  const [[{ ids }], occupied] = await Promise.all([
    selectTaken(db, where),
    listOccupied(ctx, startAt),
  ]);
  const heldIds = occupied.reduce((set, { id }) => set.add(id), new Set(ids?.split(' ')));
  return there.map((space) => ({ space, held: heldIds.has(space.id) }));
}

// In a rush, many people ask about the same site and hours at the same moment.
const readSite = sharedBy(
  ({ ctx, siteId, floorId, startAt, endAt }) =>
    [ctx.caller.organisation.layoutVersion, siteId, floorId, +startAt, +endAt].join(),
  markHeld,
);

const selectOwnBookings = batchedRead('own_bookings_in_range', {
  types: { userId: 'uuid', startAt: 'timestamptz', endAt: 'timestamptz' },
  fields: { id: bookings.id, spaceId: bookings.spaceId },
  from: (select) =>
    select.from(bookings).where(and(hasOnIt(asked('userId')), holdsSpaceInRange(asked))),
});

/**
 * The spaces that match, by site, floor and name: the `free` ones, which the caller could have for
 * the whole range, and the `taken`. Pass each through `present` before it goes into a reply.
 */
export async function readAvailability(ctx, filter) {
  const sites = (await listSites(ctx)).filter(({ id }) => id === (filter.siteId ?? id));
  const { floorId = null, startAt, endAt } = filter;
  const [own, ...bySite] = await Promise.all([
    selectOwnBookings(ctx.db, { userId: ctx.caller.id, startAt, endAt }),
    ...sites.map(({ id }) => readSite(ctx.db, { ctx, siteId: id, floorId, startAt, endAt })),
  ]);
  const isFree = ({ space, held }) => !held && isOpenTo(space, ctx.caller.id);
  const found = { free: [], taken: [] };
  for (const there of bySite) {
    const freeInBlocks = there.filter((each) => each.space.blockId && isFree(each));
    const capacityOf = capacityAmong(freeInBlocks.map(({ space }) => space));
    for (const each of there) {
      const space = isBlock(each.space)
        ? { ...each.space, capacity: capacityOf(each.space) }
        : each.space;
      if (!matchesSearch(space, filter)) continue;
      (isFree(each) && space.capacity > 0 ? found.free : found.taken).push(space);
    }
  }
  const ownIds = new Map(own.map(({ id, spaceId }) => [spaceId, id]));
  const free = new Set(found.free);
  const present = (space) => presentSpace(space, free.has(space), ownIds.get(space.id));
  return { ...found, present };
}

export async function getSpace(ctx, id, range = {}) {
  const [{ space } = {}] = await selectOne(ctx.db, { id, orgId: ctx.orgId });
  if (!space) throw notFound('space');
  if (!range.startAt) return presentSpace(space);
  const { siteId, floorId } = space;
  const { free, taken, present } = await readAvailability(ctx, { ...range, siteId, floorId });
  return present([...free, ...taken].find((other) => other.id === id) ?? space);
}
