import { personTopic } from '@hereabouts/domain/liveTopics';
import { getTableColumns, sql } from 'drizzle-orm';
import { given, prepared } from '../db/prepared.js';
import { relay } from '../db/relay.js';
import { activityLog } from '../db/schema/activity.js';
import { notices } from '../db/schema/notices.js';
import { inTransaction, withoutWaiting } from '../db/transaction.js';
import { topicRoom } from '../live/rooms.js';

// A statement takes at most 65,535 values.
const ROWS_PER_INSERT = 2000;

// After these, someone may no longer be let in, and every process checks its sockets.
const MAY_END_ACCESS = [
  'person.deactivated',
  'person.edited',
  'person.unlinked',
  'operator.set_subscription',
];

export async function insertAll(db, table, rows) {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    await db.insert(table).values(rows.slice(from, from + ROWS_PER_INSERT));
  }
}

const LOG_COLUMNS = Object.entries(getTableColumns(activityLog)).filter(
  ([, column]) => !column.generated,
);

// With a list for each column, one prepared statement takes any number of entries.
const insertLog = prepared('log_activity', (db) => {
  const lists = LOG_COLUMNS.map(
    ([key, column]) => sql`${given(key)}::${sql.raw(column.getSQLType())}[]`,
  );
  return db.insert(activityLog).select(sql`overriding user value select * from unnest${lists}`);
});

function storeLog(db, entries) {
  const lists = LOG_COLUMNS.map(([key]) => [key, entries.map((entry) => entry[key])]);
  return insertLog(db, Object.fromEntries(lists));
}

/**
 * Runs `work` as one transaction. It gets the context back with the transaction's `db`, one `now`
 * for every rule, and `notify` and `log`, whose rows are stored only if the whole change is.
 * `stale(...topics)`, `runSoon(jobName)` and `afterCommit(callback)` wait for the commit too, and add
 * no query. A callback must not throw. A notice is mailed as well, unless it has `mail: false`.
 */
export async function change(ctx, work) {
  const committed = await inTransaction(ctx.db, async (db) => {
    const now = ctx.clock.now();
    const told = [];
    const logged = [];
    const callbacks = [];
    // The operator's command has no jobs or sockets, and leaves both to the servers.
    const runSoon = (name) => callbacks.push(() => ctx.promptJobs?.runSoon(name));
    const staleIn = (orgId, topics) =>
      callbacks.push(() => ctx.staleRooms?.add(topics.map((topic) => topicRoom(orgId, topic))));
    const result = await work({
      ...ctx,
      db,
      now,
      locked: { people: new Map(), spaces: new Map() },
      afterCommit: (callback) => callbacks.push(callback),
      runSoon,
      staleIn,
      stale(...topics) {
        staleIn(this.orgId, topics);
      },
      notify: (userId, { mail = true, ...notice }) =>
        told.push({ userId, createdAt: now, mailDueAt: mail ? now : null, ...notice }),
      log: (action, entry) =>
        logged.push({
          orgId: ctx.orgId,
          actorId: ctx.caller?.id,
          byAdmin: ctx.caller && ctx.caller.role === 'admin',
          action,
          createdAt: now,
          ...entry,
        }),
    });
    await insertAll(db, notices, told);
    if (logged.length > 0) withoutWaiting(db, storeLog(db, logged));
    if (told.length > 0) {
      staleIn(
        ctx.orgId,
        told.map(({ userId }) => personTopic(userId)),
      );
      runSoon('deliver-notices');
    }
    if (logged.some(({ action }) => MAY_END_ACCESS.includes(action))) {
      await relay(db, [{ type: 'recheck' }]);
    }
    return { result, callbacks };
  });
  for (const callback of committed.callbacks) callback();
  return committed.result;
}
