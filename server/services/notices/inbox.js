import { personTopic } from '@hereabouts/domain/liveTopics';
import { notFound } from '@hereabouts/domain/refusal';
import { DAY, shift } from '@hereabouts/domain/time';
import { and, count, desc, eq, isNull, lt } from 'drizzle-orm';
import { queryPage } from '../../db/paging.js';
import { given, prepared } from '../../db/prepared.js';
import { notices } from '../../db/schema/notices.js';
import { change } from '../change.js';

const KEPT_FOR = 90 * DAY;

const unreadBy = (userId) => and(eq(notices.userId, userId), isNull(notices.readAt));

const selectUnread = prepared('unread_notices', (db) =>
  db
    .select({ unread: count() })
    .from(notices)
    .where(unreadBy(given('userId'))),
);

export const countUnread = async ({ db, caller }) =>
  (await selectUnread(db, { userId: caller.id }))[0].unread;

export async function listNotices(ctx, paging) {
  const { id, kind, title, body, link, bookingId, lateFrom, createdAt, readAt } = notices;
  const newestFirst = ctx.db
    .select({ id, kind, title, body, link, bookingId, lateFrom, createdAt, readAt })
    .from(notices)
    .where(eq(notices.userId, ctx.caller.id))
    .orderBy(desc(createdAt), desc(notices.sequence));
  const [page, unread] = await Promise.all([queryPage(newestFirst, paging), countUnread(ctx)]);
  return { ...page, unread };
}

/** Marks one of the caller's notices as read, or without `id` all of them. */
export const markRead = (ctx, id) =>
  change(ctx, async (tx) => {
    const chosen = and(eq(notices.userId, tx.caller.id), id && eq(notices.id, id));
    if (id && (await tx.db.$count(notices, chosen)) === 0) throw notFound('notice');
    await tx.db
      .update(notices)
      .set({ readAt: tx.now })
      .where(and(chosen, isNull(notices.readAt)));
    tx.stale(personTopic(tx.caller.id));
    return { unread: await countUnread(tx) };
  });

export const forgetOldNotices = ({ db, clock }) =>
  db.delete(notices).where(lt(notices.createdAt, shift(clock.now(), -KEPT_FOR)));
