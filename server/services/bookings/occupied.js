// Desks at which someone was found sitting. Nothing that picks a desk for a person may pick one.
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

/** The desks that still count as occupied at `from`, each as `{ id, until }`. */
export const listOccupied = ({ db, orgId }, from) => selectReports(db, { orgId, from });
