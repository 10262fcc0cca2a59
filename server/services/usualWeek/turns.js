import { addDays, dateIn } from '@hereabouts/domain/time';
import { lt, sql } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';
import { dayPlans } from '../../db/schema/schedule.js';
import { declinedDays, usualWeeks, waitlist } from '../../db/schema/usualWeek.js';

const DAYS_REMEMBERED = 56;

/**
 * The order in which people are served on a date. First come those who missed out on their last
 * office day, then those who missed the largest share of theirs, then the most recent to miss.
 * Chance, drawn anew for each date, settles the rest. A day still waited for counts as missed.
 */
export async function inTurn({ db }, userIds, date) {
  if (userIds.length < 2) return userIds;
  const lately = (column) =>
    sql`${column} between ${addDays(date, -DAYS_REMEMBERED)} and ${addDays(date, -1)}`;
  const { rows } = await db.execute(sql`
    with people as (select unnest(${sql.param(userIds)}::uuid[]) as id),
    misses as (
      select ${waitlist.userId} as id, ${waitlist.date} as date from ${waitlist}
      where ${waitlist.userId} in (select id from people) and ${lately(waitlist.date)}
        and ${waitlist.state} in ('waiting', 'missed')
    ),
    days as (
      select id, date, true as missed from misses
      union all
      select ${bookings.ownerId}, ${bookings.date}, false from ${bookings}
      where ${bookings.ownerId} in (select id from misses) and ${lately(bookings.date)}
      union all
      select ${dayPlans.userId}, ${dayPlans.date}, false from ${dayPlans}
      join ${usualWeeks} on ${usualWeeks.userId} = ${dayPlans.userId} and not ${usualWeeks.autoBook}
      where ${dayPlans.userId} in (select id from misses) and ${lately(dayPlans.date)}
        and ${dayPlans.status} = 'office'
      union all
      select id, null, false from people
    )
    select id from days group by id
    order by
      coalesce(max(date) filter (where missed) = max(date), false) desc,
      count(distinct date) filter (where missed)::float / greatest(count(distinct date), 1) desc,
      max(date) filter (where missed) desc,
      md5(id || ${date}::text)
  `);
  return rows.map(({ id }) => id);
}

export async function forgetOldTurns({ db, clock }) {
  const oldest = addDays(dateIn(clock.now(), 'UTC'), -DAYS_REMEMBERED - 1);
  for (const table of [waitlist, declinedDays])
    await db.delete(table).where(lt(table.date, oldest));
}
