import { isBlock, isOpenTo, matchesSearch } from '@hereabouts/domain/bookingRules';
import { notFound } from '@hereabouts/domain/refusal';
import { and, eq, gt, lt, or, sql } from 'drizzle-orm';
import { given, isAnyOf, prepared } from '../db/prepared.js';
import { bookings, holdsSpace } from '../db/schema/bookings.js';
import { floors, spaces } from '../db/schema/workplace.js';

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
const presentSpace = ({ assignedUserId, ...space }) => ({
  ...space,
  assigned: Boolean(assignedUserId),
});

const selectSpaces = (db, ...conditions) =>
  db
    .select(spaceFields)
    .from(spaces)
    .innerJoin(floors, eq(floors.id, spaces.floorId))
    .where(and(eq(spaces.orgId, given('orgId')), spaces.active, ...conditions));

const selectOne = prepared('space', (db) => selectSpaces(db, eq(spaces.id, given('id'))));

const selectAtSites = prepared('spaces_at_sites', (db) =>
  selectSpaces(
    db,
    isAnyOf(floors.siteId, 'siteIds'),
    sql`${floors.id} = coalesce(${given('floorId')}, ${floors.id})`,
  ),
);

export const holdsSpaceInRange = () =>
  and(holdsSpace(), lt(bookings.startAt, given('endAt')), gt(bookings.endAt, given('startAt')));

const selectHolds = prepared('space_holds', (db) =>
  db
    .select({
      spaceId: bookings.spaceId,
      blockBookingId: bookings.blockBookingId,
      ownBookingId: sql`case when ${given('userId')} = any(${bookings.attendeeIds} || ${bookings.ownerId}) then ${bookings.id} end`,
    })
    .from(bookings)
    .where(
      and(
        eq(bookings.orgId, given('orgId')),
        isAnyOf(bookings.siteId, 'siteIds'),
        holdsSpaceInRange(),
      ),
    ),
);

/** What holds a space at these sites in a range, with the booking's id if the person is on it. */
export const listHolds = ({ db, orgId }, userId, { siteIds, startAt, endAt }) =>
  selectHolds(db, { orgId, userId, siteIds, startAt, endAt });

const selectWithDesks = prepared('space_with_desks', (db) =>
  db
    .select({ id: spaces.id, type: spaces.type })
    .from(spaces)
    .where(
      and(
        eq(spaces.orgId, given('orgId')),
        or(eq(spaces.id, given('id')), eq(spaces.blockId, given('id'))),
      ),
    ),
);

/** The ids of a team block's desks, or null for any other space. */
export async function findBlockDeskIds({ db, orgId }, id) {
  const rows = await selectWithDesks(db, { id, orgId });
  return rows.some(isBlock)
    ? rows.filter(({ type }) => type === 'desk').map((desk) => desk.id)
    : null;
}

export async function getSpace(ctx, id, range = {}) {
  const [space] = await selectOne(ctx.db, { id, orgId: ctx.orgId });
  if (!space) throw notFound('space');
  if (!range.startAt) return presentSpace(space);
  const { siteId, floorId, type } = space;
  const alike = await listAvailability(ctx, ctx.caller.id, {
    ...range,
    siteIds: [siteId],
    floorId,
    type,
  });
  return alike.find((other) => other.id === id) ?? presentSpace(space);
}

/**
 * The spaces that match, each saying whether this person could have it for the whole range. The
 * capacity of a team block is the number of its desks that are free.
 */
export async function listAvailability(ctx, userId, filter) {
  const { siteIds, floorId = null } = filter;
  const [candidates, holds] = await Promise.all([
    selectAtSites(ctx.db, { orgId: ctx.orgId, siteIds, floorId }),
    listHolds(ctx, userId, filter),
  ]);
  const takenIds = new Set(holds.map(({ spaceId }) => spaceId));
  const ownHolds = holds.filter(({ ownBookingId }) => ownBookingId);
  const isFree = (space) => !takenIds.has(space.id) && isOpenTo(space, userId);

  const freeDesks = new Map();
  for (const desk of candidates.filter((space) => space.blockId && isFree(space))) {
    freeDesks.set(desk.blockId, (freeDesks.get(desk.blockId) ?? 0) + 1);
  }
  const capacityOf = (space) => (isBlock(space) ? (freeDesks.get(space.id) ?? 0) : space.capacity);

  return candidates
    .filter((space) => matchesSearch({ ...space, capacity: capacityOf(space) }, filter))
    .map((space) => ({
      ...presentSpace(space),
      capacity: capacityOf(space),
      available: isFree(space) && capacityOf(space) > 0,
      ownBookingId: ownHolds.find(({ spaceId }) => spaceId === space.id)?.ownBookingId,
    }));
}
