import { isBlock, isOpenTo } from '@hereabouts/domain/bookingRules';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { given, prepared } from '../../db/prepared.js';
import { bookings, holdsSpace } from '../../db/schema/bookings.js';
import { floors, spaces } from '../../db/schema/workplace.js';
import { spaceFields } from '../spaces.js';

const selectAtSite = prepared('every_space_at_site', (db) =>
  db
    .select({ ...spaceFields, active: spaces.active })
    .from(spaces)
    .innerJoin(floors, eq(floors.id, spaces.floorId))
    .where(and(eq(spaces.orgId, given('orgId')), eq(floors.siteId, given('siteId')))),
);

const selectHeld = prepared('spaces_held_by_day', (db) =>
  db
    .select({
      date: sql`days.date`,
      spaceIds: sql`${db
        .select({ ids: sql`json_agg(${bookings.spaceId})` })
        .from(bookings)
        .where(
          and(
            eq(bookings.orgId, given('orgId')),
            eq(bookings.siteId, given('siteId')),
            holdsSpace(),
            lt(bookings.startAt, sql`days."endAt"`),
            gt(bookings.endAt, sql`days."startAt"`),
          ),
        )}`,
    })
    .from(
      sql`json_to_recordset(${given('days')}) as days(date text, "startAt" timestamptz, "endAt" timestamptz)`,
    ),
);

/** The capacity of a team block is the number of its desks that are free. */
function withBlockSizes(free) {
  const desks = new Map();
  for (const { blockId } of free) desks.set(blockId, (desks.get(blockId) ?? 0) + 1);
  return free.map((space) =>
    isBlock(space) ? { ...space, capacity: desks.get(space.id) ?? 0 } : space,
  );
}

/**
 * Reads a site once for many `days`, each `{ date, startAt, endAt }`. Gives `all` its spaces, and
 * `freeOn(date)`: those that the caller could have for the whole of that day's range.
 */
export async function readSpacesOver({ db, orgId, caller }, siteId, days) {
  const all = await selectAtSite(db, { orgId, siteId });
  const ranges = days.map(({ date, startAt, endAt }) => ({ date, startAt, endAt }));
  const held = await selectHeld(db, { orgId, siteId, days: JSON.stringify(ranges) });
  const open = all.filter((space) => space.active && isOpenTo(space, caller.id));
  return {
    all,
    freeOn(date) {
      const taken = new Set(held.find((day) => day.date === date).spaceIds);
      return withBlockSizes(open.filter(({ id }) => !taken.has(id)));
    },
  };
}

/** What a reply says of a space that it offers. */
export function offeredSpace({ id, type, name, zone, floorName, capacity, features }) {
  return { id, type, name, zone, floorName, capacity, features };
}
