// Desks at which someone was found sitting. Nothing that picks a desk for a person may pick one.
import { justTaken } from '@hereabouts/domain/bookingRules';
import { DAY } from '@hereabouts/domain/time';
import { and, eq, gt, sql } from 'drizzle-orm';
import { given, prepared } from '../../db/prepared.js';
import { occupiedDesks } from '../../db/schema/deskReports.js';
import { spaces } from '../../db/schema/workplace.js';

export const reportOccupied = ({ db }, { spaceId, endAt: until }) =>
  db
    .insert(occupiedDesks)
    .values({ spaceId, until })
    .onConflictDoUpdate({
      target: occupiedDesks.spaceId,
      set: { until: sql`greatest(${occupiedDesks.until}, excluded.until)` },
    });

const selectReports = prepared('occupied_desks', (db) =>
  db
    .select({ id: spaces.id, until: occupiedDesks.until })
    .from(occupiedDesks)
    .innerJoin(spaces, eq(spaces.id, occupiedDesks.spaceId))
    .where(and(eq(spaces.orgId, given('orgId')), gt(occupiedDesks.until, given('from')))),
);

// A report lasts to the end of a booking that is due, and no booking is longer than a day.
const LONGEST_REPORT = 2 * DAY;

/** The desks that still count as occupied at `from`, each as `{ id, until }`. */
export const listOccupied = async ({ db, orgId, clock }, from) =>
  from - clock.now() > LONGEST_REPORT ? [] : selectReports(db, { orgId, from });

/** Ask once the desk is booked, so that a report which has only just freed it is seen. */
export async function requireUnoccupied(tx, { spaceId, startAt }) {
  const occupied = await listOccupied(tx, startAt > tx.now ? startAt : tx.now);
  if (occupied.some(({ id }) => id === spaceId)) throw justTaken();
}
