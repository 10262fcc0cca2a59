import { personTopic } from '@hereabouts/domain/liveTopics';
import { and, eq, gt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { asked, batchedRead } from '../../db/batched.js';
import { given, givenFields, prepared } from '../../db/prepared.js';
import { isWaiting, waitlist } from '../../db/schema/usualWeek.js';

export const SERVE_WAITLIST = 'serve-waitlist';

const selectEntry = batchedRead('waiting_on_day', {
  types: { userId: 'uuid', date: 'date' },
  fields: waitlist,
  from: (select) =>
    select
      .from(waitlist)
      .where(
        and(eq(waitlist.userId, asked('userId')), eq(waitlist.date, asked('date')), isWaiting()),
      ),
});

// Few people wait, and one booking asks more than once, so a change remembers each "no".
const notWaiting = new WeakMap();
const notWaitingIn = ({ locked }) =>
  notWaiting.get(locked) ?? notWaiting.set(locked, new Set()).get(locked);

/** For a change that has learnt this from another query, with the person locked. */
export const noteNotWaiting = (tx, userId, date) => notWaitingIn(tx).add(userId + date);

/** A person waits in one line a day at most. Their lock guards their entries. */
export async function findEntry(tx, userId, date) {
  if (notWaitingIn(tx).has(userId + date)) return undefined;
  const [entry] = await selectEntry(tx.db, { userId, date });
  if (!entry) noteNotWaiting(tx, userId, date);
  return entry;
}

export async function updateEntry(tx, entry, fields) {
  await tx.db.update(waitlist).set(fields).where(eq(waitlist.id, entry.id));
  tx.stale(personTopic(entry.userId));
}

const WANTED = ['siteId', 'date', 'startAt', 'endAt', 'wantsPlace', 'wantsDesk'];

const insertEntry = prepared('enter_line', (db) =>
  db.insert(waitlist).values(givenFields('orgId', 'userId', 'origin', ...WANTED)),
);

/** Puts a locked person at the back of a line. If they are in it already, they keep their turn. */
export async function enterLine(tx, fields) {
  const earlier = await findEntry(tx, fields.userId, fields.date);
  if (earlier?.siteId === fields.siteId) return updateEntry(tx, earlier, fields);
  if (earlier) await updateEntry(tx, earlier, { state: 'left' });
  await insertEntry(tx.db, { orgId: tx.orgId, ...fields });
  notWaitingIn(tx).delete(fields.userId + fields.date);
  tx.stale(personTopic(fields.userId));
}

const line = alias(waitlist, 'line');

const selectOwn = prepared('waiting_of_person', (db) =>
  db
    .select({
      id: waitlist.id,
      siteId: waitlist.siteId,
      date: waitlist.date,
      startAt: waitlist.startAt,
      endAt: waitlist.endAt,
      wantsPlace: waitlist.wantsPlace,
      wantsDesk: waitlist.wantsDesk,
      origin: waitlist.origin,
      position: sql`count(*)`.mapWith(Number),
    })
    .from(waitlist)
    .innerJoin(
      line,
      and(
        eq(line.siteId, waitlist.siteId),
        eq(line.date, waitlist.date),
        sql`${line.turn} <= ${waitlist.turn}`,
        gt(line.endAt, given('now')),
        isWaiting(line),
      ),
    )
    .where(and(eq(waitlist.userId, given('userId')), gt(waitlist.endAt, given('now')), isWaiting()))
    .groupBy(waitlist.id)
    .orderBy(waitlist.date),
);

/** What the caller waits for, each with its `position`, where 1 is next. */
export const listWaiting = ({ db, caller, clock }) =>
  selectOwn(db, { userId: caller.id, now: clock.now() });
