import { addDays, dateIn } from '@hereabouts/domain/time';
import { lt, sql } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';
import { dayPlans } from '../../db/schema/schedule.js';
import { declinedDays, isWaiting, usualWeeks, waitlist } from '../../db/schema/usualWeek.js';

const DAYS_REMEMBERED = 56;
// The share of a line, from its front, that cancellations may well reach.
const HOPEFUL_SHARE = 0.6;

/**
 * The order in which people are served on a date. First come those who missed out on their last
 * office day, then those who missed the largest share of theirs, then the most recent to miss.
 * Chance, drawn anew for each date, settles the rest. A day still waited for counts as missed, but
 * only in part near the front of its line, or those who keep being lucky would keep being put first.
 */
export async function inTurn({ db, orgId }, userIds, date) {
  if (userIds.length < 2) return userIds;
  const lately = (column) =>
    sql`${column} between ${addDays(date, -DAYS_REMEMBERED)} and ${addDays(date, -1)}`;
  const { rows } = await db.execute(sql`
    with people as (select unnest(${sql.param(userIds)}::uuid[]) as id),
    waits as (
      select ${waitlist.userId} as id, ${waitlist.date} as date, 1 as weight from ${waitlist}
      where ${waitlist.state} = 'missed' and ${lately(waitlist.date)}
      union all
      select ${waitlist.userId}, ${waitlist.date}, cume_dist() over (
        partition by ${waitlist.siteId}, ${waitlist.date} order by ${waitlist.turn}
      ) / ${HOPEFUL_SHARE}
      from ${waitlist} where ${waitlist.orgId} = ${orgId} and ${isWaiting()} and ${lately(waitlist.date)}
    ),
    misses as (
      select id, date, least(max(weight), 1) as missed from waits
      where id in (select id from people) group by id, date
    ),
    days as (
      select id, date, missed from misses
      union all
      select ${bookings.ownerId}, ${bookings.date}, 0 from ${bookings}
      where ${bookings.ownerId} in (select id from misses) and ${lately(bookings.date)}
      union all
      select ${dayPlans.userId}, ${dayPlans.date}, 0 from ${dayPlans}
      join ${usualWeeks} on ${usualWeeks.userId} = ${dayPlans.userId} and not ${usualWeeks.autoBook}
      where ${dayPlans.userId} in (select id from misses) and ${lately(dayPlans.date)}
        and ${dayPlans.status} = 'office'
      union all
      select id, null, 0 from people
    )
    select id from days group by id
    order by
      coalesce(max(date) filter (where missed > 0) = max(date), false) desc,
      sum(missed) / greatest(count(distinct date), 1) desc,
      max(date) filter (where missed > 0) desc,
      md5(id || ${date}::text)
  `);
  return rows.map(({ id }) => id);
}

export async function forgetOldTurns({ db, clock }) {
  const oldest = addDays(dateIn(clock.now(), 'UTC'), -DAYS_REMEMBERED - 1);
  for (const table of [waitlist, declinedDays])
    await db.delete(table).where(lt(table.date, oldest));
}
