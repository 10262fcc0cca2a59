import { personTopic } from '@hereabouts/domain/liveTopics';
import { notFound } from '@hereabouts/domain/refusal';
import { counted } from '@hereabouts/domain/wording';
import { and, eq } from 'drizzle-orm';
import { isWaiting, usualWeeks, waitlist } from '../../db/schema/usualWeek.js';
import { change } from '../change.js';
import { lockPeople } from '../locks.js';
import { listSites } from '../sites.js';
import { fillWindow } from './fill.js';
import { withdrawOutdatedDays } from './withdraw.js';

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
  await fillWindow(ctx, [ctx.caller.id]);
  return week;
}

/** For a locked person who is being deactivated: nothing more is booked or waited for. */
export async function endUsualWeekAndWaiting({ db }, userId) {
  await db.delete(usualWeeks).where(eq(usualWeeks.userId, userId));
  await db
    .update(waitlist)
    .set({ state: 'left' })
    .where(and(eq(waitlist.userId, userId), isWaiting()));
}
