import { isOpenTo } from '@hereabouts/domain/bookingRules';
import { featuresLacking, nearestLike } from '@hereabouts/domain/nearestLike';
import { capacityAmong } from '@hereabouts/domain/teamBlocks';
import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { given, prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { occupiedDesks } from '../../db/schema/deskReports.js';
import { floors, spaces } from '../../db/schema/workplace.js';
import { holdsSpaceInRange, spaceFields } from '../spaces.js';
import { isStillOccupied } from './occupied.js';

const milliseconds = (instant) => sql`date_part('epoch', ${instant}) * 1000`;

const holds = (db) =>
  db
    .select({
      all: sql`json_agg(array[${milliseconds(bookings.startAt)}, ${milliseconds(bookings.endAt)}])`,
    })
    .from(bookings)
    .where(and(eq(bookings.spaceId, spaces.id), holdsSpaceInRange()));

const selectIn = (name, place) =>
  prepared(name, (db) =>
    db
      .select({
        ...spaceFields,
        active: spaces.active,
        holds: sql`coalesce(${holds(db)}, '[]')`,
        occupiedUntil: occupiedDesks.until,
      })
      .from(spaces)
      .innerJoin(floors, eq(floors.id, spaces.floorId))
      .leftJoin(occupiedDesks, and(eq(occupiedDesks.spaceId, spaces.id), isStillOccupied))
      .where(
        and(
          eq(spaces.orgId, given('orgId')),
          place,
          or(
            eq(spaces.type, given('type')),
            and(sql`${given('type')} = 'team_block'`, isNotNull(spaces.blockId)),
          ),
        ),
      ),
  );

const selectOnFloor = selectIn('held_on_floor', eq(floors.id, given('floorId')));
const selectAtSite = selectIn('held_at_site', eq(floors.siteId, given('siteId')));

/**
 * Reads one `type` of space, on a floor or at a whole site, once for many ranges. Gives `all` of
 * them, and `freeFor(range)`: those that the caller could have for the whole of it.
 */
export async function readSpacesOver({ db, orgId, caller, clock }, scope, ranges) {
  const all = await (scope.floorId ? selectOnFloor : selectAtSite)(db, {
    ...scope,
    orgId,
    now: clock.now(),
    startAt: new Date(Math.min(...ranges.map(({ startAt }) => startAt))),
    endAt: new Date(Math.max(...ranges.map(({ endAt }) => endAt))),
  });
  const open = all.filter((space) => space.active && isOpenTo(space, caller.id));
  return {
    all,
    freeFor({ startAt, endAt }) {
      const [start, end] = [+startAt, +endAt];
      const free = open.filter(
        ({ holds, occupiedUntil }) =>
          !(occupiedUntil > start) && !holds.some(([from, to]) => from < end && to > start),
      );
      const capacityOf = capacityAmong(free);
      return free
        .filter(({ type }) => type === scope.type)
        .map((space) => ({ ...space, capacity: capacityOf(space) }));
    },
  };
}

/**
 * Gives a booking's space as `wanted`, and `find(range, people)`, the nearest free one like it.
 * The rest of the site is read only if its own floor has no full match.
 */
export async function searchAround(ctx, { siteId, space: { id, type, floorId } }, ranges) {
  const floor = await readSpacesOver(ctx, { type, floorId }, ranges);
  const wanted = floor.all.find((space) => space.id === id);
  let site;
  async function find(range, people) {
    const nearestIn = ({ freeFor }) => nearestLike(wanted, freeFor(range), people);
    const near = nearestIn(floor);
    if (near && featuresLacking(near, wanted).length === 0) return near;
    return nearestIn(await (site ??= readSpacesOver(ctx, { type, siteId }, ranges)));
  }
  return { wanted, find };
}

/** What a reply says of a space that it offers. */
export function offeredSpace({ id, type, name, zone, floorName, capacity, features }) {
  return { id, type, name, zone, floorName, capacity, features };
}
