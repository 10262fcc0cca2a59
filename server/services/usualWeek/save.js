import { personTopic } from '@hereabouts/domain/liveTopics';
import { notFound } from '@hereabouts/domain/refusal';
import { DAY, shift } from '@hereabouts/domain/time';
import { counted } from '@hereabouts/domain/wording';
import { and, count, eq, gt, sql } from 'drizzle-orm';
import { isWaiting, usualWeeks, waitlist } from '../../db/schema/usualWeek.js';
import { change } from '../change.js';
import { lockPeople } from '../locks.js';
import { listSites } from '../sites.js';
import { fillWindow } from './fill.js';
import { withdrawOutdatedDays } from './withdraw.js';

const CROWD = { people: 50, share: 0.1, deskDays: 3 };

/**
 * When a crowd sets up usual weeks on one day, the first would take every desk of the whole window.
 * So each takes only the next few days' desks, and the rest are shared out in turn at midnight.
 */
async function deskDaysNow({ db, orgId, clock }) {
  const isNew = gt(usualWeeks.savedAt, shift(clock.now(), -DAY));
  const [{ all, lately }] = await db
    .select({ all: count(), lately: sql`count(*) filter (where ${isNew})`.mapWith(Number) })
    .from(usualWeeks)
    .where(eq(usualWeeks.orgId, orgId));
  return lately > Math.max(CROWD.people, all * CROWD.share) ? CROWD.deskDays : undefined;
}

/** Stores the caller's usual week, which also ends a pause, and fills their days at once. */
export async function saveUsualWeek(ctx, { autoBook, days: given }) {
  const days = given
    .map((day) => ({ ...day, siteId: day.status === 'office' ? day.siteId : null }))
    .sort((one, other) => one.weekday - other.weekday);
  const week = { autoBook, days, paused: false };
  await change(ctx, async (tx) => {
    const [person] = await lockPeople(tx, [ctx.caller.id]);
    if (!person.active) throw notFound('person');
    const siteIds = (await listSites(tx)).map(({ id }) => id);
    const officeDays = days.filter(({ siteId }) => siteId);
    if (!officeDays.every(({ siteId }) => siteIds.includes(siteId))) throw notFound('site');

    // It is due until it has been filled, so the job finishes the work if this process stops.
    const set = { ...week, savedAt: tx.now, dueAt: tx.now };
    await tx.db
      .insert(usualWeeks)
      .values({ userId: person.id, orgId: tx.orgId, ...set })
      .onConflictDoUpdate({ target: usualWeeks.userId, set });
    await withdrawOutdatedDays(tx, person);
    tx.log('usual_week.set', {
      personId: person.id,
      summary: `${counted(officeDays.length, 'office day')} a week`,
    });
    tx.stale(personTopic(person.id));
  });
  const deskDays = await deskDaysNow(ctx);
  await fillWindow(ctx, [ctx.caller.id], { deskDays });
  return deskDays && autoBook ? { ...week, moreDesksAtMidnight: true } : week;
}

/** For a locked person who is being deactivated: nothing more is booked or waited for. */
export async function endUsualWeekAndWaiting({ db }, userId) {
  await db.delete(usualWeeks).where(eq(usualWeeks.userId, userId));
  await db
    .update(waitlist)
    .set({ state: 'left' })
    .where(and(eq(waitlist.userId, userId), isWaiting()));
}
