// Desks at which someone was found sitting. None shows as free or is picked for a person, though
// whoever sits there can still book it by scanning it.
import { justTaken } from '@hereabouts/domain/bookingRules';
import { enforce } from '@hereabouts/domain/refusal';
import { reportLimitRefusal } from '@hereabouts/domain/rescues';
import { DAY } from '@hereabouts/domain/time';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { given, prepared } from '../../db/prepared.js';
import { occupiedDesks } from '../../db/schema/deskReports.js';
import { spaces } from '../../db/schema/workplace.js';

export async function reportOccupied({ db, now }, { spaceId, ownerId: reporterId, endAt: until }) {
  const stillStands = and(eq(occupiedDesks.reporterId, reporterId), gt(occupiedDesks.until, now));
  enforce(reportLimitRefusal(await db.$count(occupiedDesks, stillStands)));
  await db
    .insert(occupiedDesks)
    .values({ spaceId, reporterId, until })
    .onConflictDoUpdate({
      target: occupiedDesks.spaceId,
      set: { until: sql`greatest(${occupiedDesks.until}, excluded.until)` },
    });
}

export const withdrawReport = ({ db }, spaceId) =>
  db.delete(occupiedDesks).where(eq(occupiedDesks.spaceId, spaceId));

/** For a prepared query that is given a range's `startAt`, and `now`. */
export const isStillOccupied = gt(
  occupiedDesks.until,
  sql`greatest(${given('startAt')}::timestamptz, ${given('now')})`,
);

const selectReports = prepared('occupied_desks', (db) =>
  db
    .select({ id: spaces.id, until: occupiedDesks.until })
    .from(occupiedDesks)
    .innerJoin(spaces, eq(spaces.id, occupiedDesks.spaceId))
    .where(and(eq(spaces.orgId, given('orgId')), isStillOccupied)),
);

// A report lasts to the end of a booking that is due, and no booking is longer than a day.
const LONGEST_REPORT = 2 * DAY;

/** The desks that count as occupied for a range that begins at `startAt`, as `{ id, until }`. */
export async function listOccupied({ db, orgId, clock }, startAt) {
  const now = clock.now();
  return startAt - now > LONGEST_REPORT ? [] : selectReports(db, { orgId, startAt, now });
}

/** Ask once the desk is booked, so that a report which has only just freed it is seen. */
export async function requireUnoccupied(tx, { spaceId, startAt }) {
  if ((await listOccupied(tx, startAt)).some(({ id }) => id === spaceId)) throw justTaken();
}

export const forgetOldReports = ({ db, clock }) =>
  db.delete(occupiedDesks).where(lte(occupiedDesks.until, clock.now()));
