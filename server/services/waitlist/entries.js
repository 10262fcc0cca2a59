import { personTopic } from '@hereabouts/domain/liveTopics';
import { and, eq, gt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { given, prepared } from '../../db/prepared.js';
import { isWaiting, waitlist } from '../../db/schema/usualWeek.js';

export const SERVE_WAITLIST = 'serve-waitlist';

const selectEntry = prepared('waiting_on_day', (db) =>
  db
    .select()
    .from(waitlist)
    .where(
      and(eq(waitlist.userId, given('userId')), eq(waitlist.date, given('date')), isWaiting()),
    ),
);

/** A person waits in one line a day at most. Their lock guards their entries. */
export const findEntry = async ({ db }, userId, date) =>
  (await selectEntry(db, { userId, date }))[0];

export async function updateEntry(tx, entry, fields) {
  await tx.db.update(waitlist).set(fields).where(eq(waitlist.id, entry.id));
  tx.stale(personTopic(entry.userId));
}

/** Puts a locked person at the back of a line. If they are in it already, they keep their turn. */
export async function enterLine(tx, fields) {
  const earlier = await findEntry(tx, fields.userId, fields.date);
  if (earlier?.siteId === fields.siteId) return updateEntry(tx, earlier, fields);
  if (earlier) await updateEntry(tx, earlier, { state: 'left' });
  await tx.db.insert(waitlist).values({ orgId: tx.orgId, ...fields });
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
