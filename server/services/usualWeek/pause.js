import { NO_SHOWS_TO_PAUSE, PAUSED_BECAUSE } from '@hereabouts/domain/usualWeek';
import { and, eq, not, sql } from 'drizzle-orm';
import { isAmong } from '../../db/fragments.js';
import { bookings, isNoShow } from '../../db/schema/bookings.js';
import { usualWeeks } from '../../db/schema/usualWeek.js';
import { change } from '../change.js';
import { eachContained } from '../contained.js';
import { lockPeople } from '../locks.js';
import { withdrawOutdatedDays } from './withdraw.js';

// A desk that came only after the day had begun is one that nobody could have planned on.
const noShow = sql`${isNoShow()} and ${bookings.origin} = 'job'
  and ${bookings.createdAt} < ${bookings.startAt}`;

// Any check-in ends a run, also one to another desk later on the same day.
const keepsStayingAway = and(
  not(usualWeeks.paused),
  sql`(
    select count(*) filter (where not came) from (
      select bool_or(${bookings.checkedInAt} is not null) as came from ${bookings}
      where ${bookings.ownerId} = ${usualWeeks.userId} and ${bookings.startAt} >= ${usualWeeks.savedAt}
        and (${bookings.checkedInAt} is not null or (${noShow}))
      group by ${bookings.date} order by ${bookings.date} desc limit ${NO_SHOWS_TO_PAUSE}
    ) latest
  ) = ${NO_SHOWS_TO_PAUSE}`,
);

async function pause(tx, userId) {
  const [person] = await lockPeople(tx, [userId]);
  const { rowCount } = await tx.db
    .update(usualWeeks)
    .set({ paused: true })
    .where(and(eq(usualWeeks.userId, userId), keepsStayingAway));
  if (rowCount === 0) return;
  await withdrawOutdatedDays(tx, person);
  tx.log('usual_week.paused', {
    personId: userId,
    summary: `After ${NO_SHOWS_TO_PAUSE} no-shows in a row`,
  });
  tx.notify(userId, {
    kind: 'usual_week.paused',
    title: 'Your usual week is paused',
    body: `${PAUSED_BECAUSE} Resume it when you're coming in again.`,
    link: '/usual-week',
  });
}

/** Of these people, who have just lost a booking, pauses those who keep staying away. */
export async function pauseAbsentees(ctx, userIds) {
  if (userIds.length === 0) return;
  const absent = await ctx.db
    .select({ userId: usualWeeks.userId, orgId: usualWeeks.orgId })
    .from(usualWeeks)
    .where(and(isAmong(usualWeeks.userId, userIds), keepsStayingAway));
  await eachContained(ctx, absent, (own, { userId }) => change(own, (tx) => pause(tx, userId)));
}
