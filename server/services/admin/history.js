import { addDays, dateIn, instantAt } from '@hereabouts/domain/time';
import { counted, fullDate } from '@hereabouts/domain/wording';
import { and, eq, inArray, isNotNull, lt, ne, sql } from 'drizzle-orm';
import { TABLES } from '../../db/personalRows.js';
import { activityLog } from '../../db/schema/activity.js';
import { notices } from '../../db/schema/notices.js';
import { organisations } from '../../db/schema/organisations.js';
import { users } from '../../db/schema/people.js';
import { headCounts } from '../../db/schema/schedule.js';
import { serviceRequests } from '../../db/schema/services.js';
import { sites } from '../../db/schema/workplace.js';
import { change } from '../change.js';

const BATCH = 5000;

const lastDateOf = (table) => table.endDate ?? table.date ?? table.day;

// Head counts only mirror the plans. They go last, since deleting a plan writes to them.
const holdsRecords = (table) => table !== headCounts;

/** Any table with a date is history, so a new one cannot be left out. */
export const HISTORY_TABLES = [
  ...TABLES.filter(lastDateOf).filter(holdsRecords),
  serviceRequests,
  notices,
  activityLog,
  headCounts,
];

// A request that nobody has answered is not history, however old.
const FINISHED = new Map([[serviceRequests, ne(serviceRequests.state, 'open')]]);

function ofOrganisation(db, table, orgId) {
  if (table.orgId) return eq(table.orgId, orgId);
  const [column, parent] = table.userId ? [table.userId, users] : [table.siteId, sites];
  return inArray(column, db.select({ id: parent.id }).from(parent).where(eq(parent.orgId, orgId)));
}

/** Has `act` count or delete the rows from `before` the first date that the organisation keeps. */
async function overOldHistory({ db, clock }, { id, timezone, historyDays }, act) {
  const before = addDays(dateIn(clock.now(), timezone), -historyDays);
  const isOld = (table) =>
    lastDateOf(table)
      ? lt(lastDateOf(table), before)
      : lt(table.createdAt, instantAt(before, '00:00', timezone));
  let records = 0;
  for (const table of HISTORY_TABLES) {
    const where = and(ofOrganisation(db, table, id), isOld(table), FINISHED.get(table));
    const rows = await act(db, table, where);
    if (holdsRecords(table)) records += rows;
  }
  return { before, records };
}

export const countOldHistory = (ctx, organisation) =>
  overOldHistory(ctx, organisation, (db, table, where) => db.$count(table, where));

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
    const { before, records } = await overOldHistory(deps, organisation, deleteAll);
    if (records === 0) continue;
    const summary = `${counted(records, 'record')} from before ${fullDate(before)}`;
    await change(deps, (tx) => tx.log('history.deleted', { orgId: organisation.id, summary }));
  }
}
