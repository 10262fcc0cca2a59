import { isOpenTo } from '@hereabouts/domain/bookingRules';
import { notFound } from '@hereabouts/domain/refusal';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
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

const selectTaken = prepared('taken_spaces', (db) =>
  db
    .select({ id: bookings.spaceId })
    .from(bookings)
    .where(
      and(
        eq(bookings.orgId, given('orgId')),
        isAnyOf(bookings.siteId, 'siteIds'),
        holdsSpaceInRange(),
      ),
    ),
);

export async function getSpace({ db, orgId }, id) {
  const [space] = await selectOne(db, { id, orgId });
  if (!space) throw notFound('space');
  return presentSpace(space);
}

/** The spaces that match, each saying whether this person could have it for the whole range. */
export async function listAvailability({ db, orgId }, userId, filter) {
  const { siteIds, floorId = null, startAt, endAt, type, features = [], capacity = 1 } = filter;
  const [candidates, taken] = await Promise.all([
    selectAtSites(db, { orgId, siteIds, floorId }),
    selectTaken(db, { orgId, siteIds, startAt, endAt }),
  ]);
  const takenIds = new Set(taken.map(({ id }) => id));
  return candidates
    .filter(
      (space) =>
        (!type || space.type === type) &&
        space.capacity >= capacity &&
        features.every((feature) => space.features.includes(feature)),
    )
    .map((space) => ({
      ...presentSpace(space),
      available: !takenIds.has(space.id) && isOpenTo(space, userId),
    }));
}
