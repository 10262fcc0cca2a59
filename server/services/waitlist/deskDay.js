import { isOpenTo } from '@hereabouts/domain/bookingRules';
import { MINUTE, addDays, instantAt } from '@hereabouts/domain/time';
import { and, eq, notInArray, sql } from 'drizzle-orm';
import { given, prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { floors, spaces } from '../../db/schema/workplace.js';
import { listOccupied } from '../bookings/occupied.js';
import { holdsSpaceInRange } from '../spaces.js';

const holdsAtSite = (db, fields) =>
  db
    .select(fields)
    .from(bookings)
    .where(and(eq(bookings.siteId, given('siteId')), holdsSpaceInRange()));

function isDeskAtSite(db) {
  const itsFloors = db
    .select({ id: floors.id })
    .from(floors)
    .where(eq(floors.siteId, given('siteId')));
  return and(
    eq(spaces.orgId, given('orgId')),
    // As a join, this would read the spaces of every site.
    sql`${spaces.floorId} = any(array${itsFloors})`,
    eq(spaces.type, 'desk'),
    spaces.active,
  );
}

const selectAssignees = prepared('desk_assignees', (db) =>
  db.selectDistinct({ assignedUserId: spaces.assignedUserId }).from(spaces).where(isDeskAtSite(db)),
);

/** Whether a site has any desk, free or not, that a person could be given. */
export const hasDeskFor = async ({ db, orgId }, siteId, userId) =>
  (await selectAssignees(db, { orgId, siteId })).some((desk) => isOpenTo(desk, userId));

const selectDesks = prepared('pool_desks', (db) => {
  const { id, floorId, zone, features, assignedUserId } = spaces;
  return db
    .select({ id, floorId, zone, features, assignedUserId })
    .from(spaces)
    .where(and(isDeskAtSite(db), notInArray(id, holdsAtSite(db, { spaceId: bookings.spaceId }))));
});

// Most bookings share their hours, so this is a few rows and not thousands.
const selectHolds = prepared('pool_holds', (db) => {
  const { startAt, endAt, spaceId } = bookings;
  const spaceIds = sql`json_agg(${spaceId})`;
  return holdsAtSite(db, { startAt, endAt, spaceIds }).groupBy(startAt, endAt);
});

/** A booking that starts before the first end and ends after the last start clashes with them all. */
const commonTo = (ranges) => ({
  startAt: new Date(ranges.reduce((last, { startAt }) => Math.max(last, startAt), 0)),
  endAt: new Date(ranges.reduce((first, { endAt }) => Math.min(first, endAt), Infinity)),
});

async function readDesks(ctx, { id: siteId, timezone }, date, ranges) {
  const { db, orgId } = ctx;
  const hopeless = ranges ? commonTo(ranges) : { startAt: null, endAt: null };
  const rows = await selectDesks(db, { orgId, siteId, ...hopeless });
  if (rows.length === 0) return [];
  // Every desk is scored for every person, which is much faster on small objects of one shape.
  const desks = new Map();
  for (const { id, floorId, zone, features, assignedUserId } of rows) {
    desks.set(id, { id, siteId, floorId, zone, features, assignedUserId, holds: [] });
  }
  const dawn = instantAt(date, '00:00', timezone);
  const endOfDay = instantAt(addDays(date, ranges ? 2 : 1), '00:00', timezone);
  for (const held of await selectHolds(db, { siteId, startAt: dawn, endAt: endOfDay })) {
    const hold = { from: +held.startAt, to: +held.endAt };
    for (const id of held.spaceIds) desks.get(id)?.holds.push(hold);
  }
  for (const { id, until } of await listOccupied(ctx, dawn)) {
    desks.get(id)?.holds.push({ from: 0, to: +until });
  }
  return [...desks.values()];
}

const clash = (one, other) => one.from < other.to && other.from < one.to;

/**
 * A site's `desks` on one date, less those that suit none of `ranges`, if given. The free ones are
 * listed once for each span of time that is asked about, and `hold` keeps those lists true.
 */
export async function readDeskDay(ctx, site, date, ranges) {
  const desks = await readDesks(ctx, site, date, ranges);
  const lists = new Map();

  function listFree(span) {
    const free = desks.filter(({ holds }) => !holds.some((hold) => clash(hold, span)));
    return {
      span,
      assigned: free.filter((desk) => desk.assignedUserId),
      shared: free.filter((desk) => !desk.assignedUserId),
    };
  }

  return {
    desks,
    freeBetween(from, to) {
      // To the minute, so that everyone whose day has begun shares one list.
      const span = { from: from - (from % MINUTE), to };
      const key = `${span.from} ${to}`;
      return lists.get(key) ?? lists.set(key, listFree(span)).get(key);
    },
    hold(desk, span) {
      desk.holds.push(span);
      for (const list of lists.values()) {
        const free = desk.assignedUserId ? list.assigned : list.shared;
        const index = clash(span, list.span) ? free.indexOf(desk) : -1;
        if (index >= 0) free.splice(index, 1);
      }
    },
  };
}
