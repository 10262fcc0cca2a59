import { isDeepStrictEqual } from 'node:util';
import { deskGrid } from '@hereabouts/domain/deskGrid';
import { movedTogether } from '@hereabouts/domain/floorMap';
import { notFound } from '@hereabouts/domain/refusal';
import { counted, listed, spaceTitle } from '@hereabouts/domain/wording';
import { and, count, eq, inArray } from 'drizzle-orm';
import { bookings } from '../../../db/schema/bookings.js';
import { isActiveAt } from '../../bookings/read.js';
import { deletedSpace, findFloor, floorChange, logOnFloor } from './floors.js';
import { freshSpace, keyedById, readSpaces, storeSpaces } from './storeSpaces.js';

const MAX_NAMED = 3;

// The log outlives an erased person, so it never says to whom a desk was assigned.
const FIELD_WORDS = {
  name: (name) => `renamed ${name}`,
  zone: (zone) => (zone ? `zone ${zone}` : 'no zone'),
  capacity: (seats) => counted(seats, 'seat'),
  features: () => 'features changed',
  x: () => 'moved',
  y: () => 'moved',
  active: (active) => (active ? 'back in use' : 'out of use'),
  blockId: (id) => (id ? 'put in a team block' : 'taken out of a team block'),
  assignedUserId: (id) => (id ? 'assigned' : 'no longer assigned'),
};

const naming = (some) =>
  some.length > MAX_NAMED
    ? `${some.length} spaces from ${some[0].name} to ${some.at(-1).name}`
    : listed(some.map(spaceTitle));

function pick(known, ids) {
  if (!ids.every((id) => known.has(id))) throw notFound('space');
  return ids.map((id) => known.get(id));
}

const isOnlyAMove = ({ moveBy, changes }) => moveBy && Object.keys(changes).length === 0;

const spacesChange = (work) => (ctx, floorId, input) =>
  floorChange(
    ctx,
    floorId,
    async (tx, floor) => work(tx, floor, await readSpaces(tx, floor), input),
    { minor: isOnlyAMove(input) },
  );

/** A floor with every space on it, each with its label's code and its count of coming bookings. */
export async function getFloor(ctx, id) {
  const floor = await findFloor(ctx, id);
  const known = await readSpaces(ctx, floor);
  const held = keyedById(
    await ctx.db
      .select({ id: bookings.spaceId, total: count() })
      .from(bookings)
      .where(
        and(
          eq(bookings.siteId, floor.siteId),
          inArray(bookings.spaceId, [...known.keys()]),
          isActiveAt(ctx.clock.now()),
        ),
      )
      .groupBy(bookings.spaceId),
  );
  const withCount = (space) => ({ ...space, upcoming: held.get(space.id)?.total ?? 0 });
  return { ...floor, spaces: [...known.values()].map(withCount) };
}

export const addSpace = spacesChange(async (tx, floor, known, { deskIds, ...fields }) => {
  const space = freshSpace(fields);
  const desks = pick(known, deskIds).map((desk) => ({ ...desk, blockId: space.id }));
  const stored = await storeSpaces(tx, floor, known, [space, ...desks]);
  logOnFloor(tx, floor, 'space.added', spaceTitle(space));
  return stored.find(({ id }) => id === space.id);
});

export const addDeskGrid = spacesChange(
  async (tx, floor, known, { zone = null, features = [], ...grid }) => {
    const desks = deskGrid(grid).map((desk) => freshSpace({ ...desk, zone, features }));
    logOnFloor(tx, floor, 'space.added', naming(desks));
    return { items: await storeSpaces(tx, floor, known, desks) };
  },
);

export const editSpaces = spacesChange(async (tx, floor, known, edit) => {
  const { ids, changes, addFeatures, removeFeatures, moveBy } = edit;
  const chosen = pick(known, ids);
  const edited = (moveBy ? movedTogether(chosen, moveBy) : chosen).map((space) => {
    const kept = (changes.features ?? space.features).filter(
      (one) => !removeFeatures.includes(one),
    );
    return { ...space, ...changes, features: [...new Set([...kept, ...addFeatures])] };
  });
  const words = edited.flatMap((space) =>
    Object.entries(FIELD_WORDS)
      .filter(([field]) => !isDeepStrictEqual(space[field], known.get(space.id)[field]))
      .map(([field, describe]) => describe(space[field])),
  );
  if (words.length === 0) return;
  await storeSpaces(tx, floor, known, edited, edit);
  logOnFloor(tx, floor, 'space.edited', `${naming(chosen)}, ${listed([...new Set(words)])}`);
});

/** The desks of a deleted team block stay, on their own. */
export const deleteSpaces = spacesChange(async (tx, floor, known, { ids, ...consent }) => {
  const gone = keyedById(pick(known, ids).map((space) => ({ ...space, ...deletedSpace(tx.now) })));
  const freed = [...known.values()]
    .filter(({ id, blockId }) => gone.has(blockId) && !gone.has(id))
    .map((desk) => ({ ...desk, blockId: null }));
  await storeSpaces(tx, floor, known, [...gone.values(), ...freed], consent);
  logOnFloor(tx, floor, 'space.deleted', naming([...gone.values()]));
});
