import { dateIn } from '@hereabouts/domain/time';
import { counted } from '@hereabouts/domain/wording';
import { and, eq, gte, or } from 'drizzle-orm';
import { calendarFeeds } from '../../../db/schema/calendarFeeds.js';
import { deviceTokens } from '../../../db/schema/notices.js';
import { users } from '../../../db/schema/people.js';
import { dayPlans, timeOff } from '../../../db/schema/schedule.js';
import { signInTokens } from '../../../db/schema/signIn.js';
import { spaces } from '../../../db/schema/workplace.js';
import { stopAttending } from '../../bookings/attendance.js';
import { endBookings, requireConsent } from '../../bookings/end.js';
import { listHeldBy } from '../../bookings/read.js';
import { readPlan } from '../../dayPlans/read.js';
import { setDayPlan } from '../../dayPlans/set.js';
import { markLayoutChanged } from '../../layout.js';
import { lockPeople } from '../../locks.js';
import { listSites } from '../../sites.js';
import { answersToCaller } from '../../timeOff/approvers.js';
import { endUsualWeekAndWaiting } from '../../usualWeek/save.js';
import { getPerson } from './list.js';
import { isActiveAdmin, requireAnAdmin, rosterChange } from './roster.js';

/** Office days that nobody will come to must not count against a site's capacity. */
async function freeOfficeDays(tx, person) {
  const fromToday = (await listSites(tx)).map(({ id, timezone }) =>
    and(eq(dayPlans.siteId, id), gte(dayPlans.date, dateIn(tx.now, timezone))),
  );
  if (fromToday.length === 0) return;
  const days = await tx.db
    .select({ date: dayPlans.date })
    .from(dayPlans)
    .where(and(eq(dayPlans.userId, person.id), eq(dayPlans.status, 'office'), or(...fromToday)))
    .orderBy(dayPlans.date);
  for (const { date } of days) {
    await setDayPlan(tx, person, await readPlan(tx, person, date), { status: 'remote' });
  }
}

/** The requests that await a lead pass to the admins by themselves, but someone must hear of it. */
async function handOverApprovals(tx, lead) {
  const { db, orgId } = tx;
  const waiting = await db
    .select({ userId: timeOff.userId })
    .from(timeOff)
    .innerJoin(users, eq(users.id, timeOff.userId))
    .where(
      and(
        eq(timeOff.orgId, orgId),
        eq(timeOff.state, 'pending'),
        answersToCaller({ db, caller: { id: lead.id, role: 'lead' } }),
      ),
    );
  for (const admin of await db.select({ id: users.id }).from(users).where(isActiveAdmin(orgId))) {
    const theirs = waiting.filter(({ userId }) => userId !== admin.id).length;
    if (theirs === 0 || admin.id === lead.id) continue;
    tx.notify(admin.id, {
      kind: 'time_off.requested',
      title: 'Time off now waits for you',
      body: `${lead.name} was deactivated with ${counted(theirs, 'request')} still to decide.`,
      link: '/approvals',
    });
  }
}

export const deactivatePerson = (ctx, id, { cancelBookings, askFirst }) =>
  rosterChange(ctx, async (tx) => {
    const [person] = await lockPeople(tx, [id]);
    if (!person.active) return getPerson(tx, id);
    await handOverApprovals(tx, person);
    await tx.db.update(users).set({ active: false }).where(eq(users.id, id));
    await requireAnAdmin(tx);
    await endUsualWeekAndWaiting(tx, id);

    const held = await listHeldBy(tx, id);
    requireConsent(held, cancelBookings, askFirst);
    await endBookings(tx, held);
    await stopAttending(tx, person);
    const { rowCount: freedDesks } = await tx.db
      .update(spaces)
      .set({ assignedUserId: null })
      .where(and(eq(spaces.orgId, tx.orgId), eq(spaces.assignedUserId, id)));
    if (freedDesks > 0) await markLayoutChanged(tx);
    await freeOfficeDays(tx, person);
    for (const table of [signInTokens, deviceTokens, calendarFeeds])
      await tx.db.delete(table).where(eq(table.userId, id));
    tx.log('person.deactivated', { personId: id, summary: 'Can no longer sign in' });
    return getPerson(tx, id);
  });

export const reactivatePerson = (ctx, id) =>
  rosterChange(ctx, async (tx) => {
    const [person] = await lockPeople(tx, [id]);
    if (!person.active) {
      await tx.db.update(users).set({ active: true }).where(eq(users.id, id));
      tx.log('person.reactivated', { personId: id, summary: 'Can sign in again' });
    }
    return getPerson(tx, id);
  });
