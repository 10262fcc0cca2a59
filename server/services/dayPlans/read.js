import { personalToday, unplannedDay } from '@hereabouts/domain/planRules';
import { addDays, dateIn, datesBetween } from '@hereabouts/domain/time';
import { and, between, eq, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { asked, batchedRead } from '../../db/batched.js';
import { listPage } from '../../db/paging.js';
import { dayPlans, takesDaysOff, timeOff } from '../../db/schema/schedule.js';
import { listSites } from '../sites.js';

const day = sql`days.day`;

const timeOffOnDay = new QueryBuilder({ casing: 'snake_case' })
  .select({
    requests: sql`json_agg(json_build_object(
        'id', ${timeOff.id}, 'type', ${timeOff.type}, 'state', ${timeOff.state},
        'half', ${timeOff.half}, 'splitAt', to_char(${timeOff.splitAt}, 'HH24:MI')
      ) order by ${timeOff.half})`,
  })
  .from(timeOff)
  .where(
    and(
      eq(timeOff.userId, asked('userId')),
      takesDaysOff(),
      between(day, timeOff.startDate, timeOff.endDate),
    ),
  );

const selectDays = batchedRead('days_of_person', {
  types: { userId: 'uuid', dates: 'date[]' },
  fields: { date: day, stored: dayPlans, requests: sql`${timeOffOnDay}` },
  from: (select) =>
    select
      .from(sql`unnest(${asked('dates')}) with ordinality as days(day)`)
      .leftJoin(dayPlans, and(eq(dayPlans.userId, asked('userId')), eq(dayPlans.date, day)))
      .orderBy(sql`days.ordinality`),
});

/**
 * One plan for each date, stored or not, with the `timeOff` that stands on it. These hold the note
 * and the leave type, so only their owner may get them.
 */
export async function readPlans({ db }, person, from, to) {
  const rows = await selectDays(db, { userId: person.id, dates: datesBetween(from, to) });
  return rows.map(({ date, stored, requests }) => ({
    ...(stored ? { ...stored, confirmed: true } : unplannedDay(date, person.preference)),
    timeOff: requests ?? [],
  }));
}

export const readPlan = async (ctx, person, date) => (await readPlans(ctx, person, date, date))[0];

export const listDayPlans = async (ctx, { from, to, ...paging }) =>
  listPage(await readPlans(ctx, ctx.caller, from, to), paging);

/** The caller's plans from their own "today" onward, and the sites that decided it. */
export async function readComingDays(ctx, days = 1) {
  const { caller } = ctx;
  const now = ctx.clock.now();
  // Every zone's date is within a day of UTC's.
  const roughDate = dateIn(now, 'UTC');
  const [sites, plans] = await Promise.all([
    listSites(ctx),
    readPlans(ctx, caller, addDays(roughDate, -1), addDays(roughDate, days)),
  ]);
  const today = personalToday({ ...caller, plans, sites }, now);
  return { today, sites, plans: plans.filter(({ date }) => date >= today).slice(0, days) };
}
