import { activityLog } from '../db/schema/activity.js';
import { notices } from '../db/schema/notices.js';
import { inTransaction } from '../db/transaction.js';

// A statement takes at most 65,535 values.
const ROWS_PER_INSERT = 2000;

export async function insertAll(db, table, rows) {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    await db.insert(table).values(rows.slice(from, from + ROWS_PER_INSERT));
  }
}

/**
 * Runs `work` as one transaction. It gets the context back with the transaction's `db`, one `now`
 * for every rule, and `notify` and `log`, whose rows are stored only if the whole change is.
 * `afterCommit(callback)` and `runSoon(jobName)` wait for the commit too. A callback must not throw.
 */
export async function change(ctx, work) {
  const committed = await inTransaction(ctx.db, async (db) => {
    const now = ctx.clock.now();
    const told = [];
    const logged = [];
    const callbacks = [];
    const result = await work({
      ...ctx,
      db,
      now,
      locked: { people: new Map(), spaces: new Map() },
      afterCommit: (callback) => callbacks.push(callback),
      // The operator's command runs no jobs, and leaves them to a server's schedule.
      runSoon: (name) => callbacks.push(() => ctx.promptJobs?.runSoon(name)),
      notify: (userId, notice) => told.push({ userId, createdAt: now, ...notice }),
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
    await insertAll(db, activityLog, logged);
    return { result, callbacks };
  });
  for (const callback of committed.callbacks) callback();
  return committed.result;
}
