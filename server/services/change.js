import { personTopic } from '@hereabouts/domain/liveTopics';
import { rowWriter } from '../db/batched.js';
import { relay } from '../db/relay.js';
import { activityLog } from '../db/schema/activity.js';
import { notices } from '../db/schema/notices.js';
import { inTransaction } from '../db/transaction.js';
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

const storeLog = rowWriter('log_activity', activityLog);

/**
 * Runs `work` as one transaction. It gets the context back with the transaction's `db`, one `now`
 * for every rule, and `notify` and `log`, whose rows are stored only if the whole change is.
 * `stale(...topics)`, `runSoon(jobName)` and `afterCommit(callback)` wait for the commit too, and add
 * no query. A callback must not throw. A notice is mailed as well, unless it has `mail: false`.
 * `joinedBy(ctx)` is the same change for another caller in the organisation.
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
    const locked = { people: new Map(), spaces: new Map(), siteDays: new Map() };
    const joinedBy = ({ caller }) => ({
      ...ctx,
      caller,
      db,
      now,
      locked,
      joinedBy,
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
          actorId: caller?.id,
          byAdmin: caller && caller.role === 'admin',
          action,
          createdAt: now,
          ...entry,
        }),
    });
    const result = await work(joinedBy(ctx));
    await insertAll(db, notices, told);
    if (logged.length > 0) storeLog(db, logged);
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
