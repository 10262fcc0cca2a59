import { addDays, dateIn, instantAt } from '@hereabouts/domain/time';
import { counted, fullDate } from '@hereabouts/domain/wording';
import { and, eq, inArray, isNotNull, lt, ne, sql } from 'drizzle-orm';
import { TABLES } from '../../db/personalRows.js';
import { activityLog } from '../../db/schema/activity.js';
import { notices } from '../../db/schema/notices.js';
import { organisations } from '../../db/schema/organisations.js';
import { users } from '../../db/schema/people.js';
import { serviceRequests } from '../../db/schema/services.js';
import { sites } from '../../db/schema/workplace.js';
import { change } from '../change.js';

const BATCH = 5000;

const lastDateOf = (table) => table.endDate ?? table.date;

/** Any table with a `date` or an `endDate` is history, so a new one cannot be left out. */
export const HISTORY_TABLES = [...TABLES.filter(lastDateOf), serviceRequests, notices, activityLog];

// A request that nobody has answered is not history, however old.
const FINISHED = new Map([[serviceRequests, ne(serviceRequests.state, 'open')]]);

function ofOrganisation(db, table, orgId) {
  if (table.orgId) return eq(table.orgId, orgId);
  const [column, parent] = table.userId ? [table.userId, users] : [table.siteId, sites];
  return inArray(column, db.select({ id: parent.id }).from(parent).where(eq(parent.orgId, orgId)));
}

/** The first date that the organisation keeps, and each table with the rows from before it. */
function oldHistory({ db, clock }, { id, timezone, historyDays }) {
  const before = addDays(dateIn(clock.now(), timezone), -historyDays);
  const isOld = (table) =>
    lastDateOf(table)
      ? lt(lastDateOf(table), before)
      : lt(table.createdAt, instantAt(before, '00:00', timezone));
  const tables = HISTORY_TABLES.map((table) => ({
    table,
    where: and(ofOrganisation(db, table, id), isOld(table), FINISHED.get(table)),
  }));
  return { before, tables };
}

export async function countOldHistory(ctx, organisation) {
  const { before, tables } = oldHistory(ctx, organisation);
  let records = 0;
  for (const { table, where } of tables) records += await ctx.db.$count(table, where);
  return { before, records };
}

// In batches, so that no transaction runs long and an interrupted run keeps its progress.
async function deleteAll(db, table, where) {
  const batch = sql`ctid = any(array(select ctid from ${table} where ${where} limit ${BATCH}))`;
  const { rowCount } = await db.delete(table).where(batch);
  return rowCount < BATCH ? rowCount : rowCount + (await deleteAll(db, table, where));
}

export async function deleteOldHistory(deps) {
  const { db } = deps;
  const limited = await db.select().from(organisations).where(isNotNull(organisations.historyDays));
  for (const organisation of limited) {
    const { before, tables } = oldHistory(deps, organisation);
    let records = 0;
    for (const { table, where } of tables) records += await deleteAll(db, table, where);
    if (records === 0) continue;
    const summary = `${counted(records, 'record')} from before ${fullDate(before)}`;
    await change(deps, (tx) => tx.log('history.deleted', { orgId: organisation.id, summary }));
  }
}
