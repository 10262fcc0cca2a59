import { personalToday, unplannedDay } from '@hereabouts/domain/planRules';
import { addDays, dateIn, datesBetween } from '@hereabouts/domain/time';
import { and, between, eq, sql } from 'drizzle-orm';
import { listPage } from '../../db/paging.js';
import { packed } from '../../db/packed.js';
import { given, prepared, unseen } from '../../db/prepared.js';
import { dayPlans, takesDaysOff, timeOff } from '../../db/schema/schedule.js';
import { listSites } from '../sites.js';

const day = sql`days.day`;

const timeOffOnDay = (db) =>
  db
    .select({
      requests: sql`json_agg(json_build_object(
        'id', ${timeOff.id}, 'type', ${timeOff.type}, 'state', ${timeOff.state},
        'half', ${timeOff.half}, 'splitAt', to_char(${timeOff.splitAt}, 'HH24:MI')
      ) order by ${timeOff.half})`,
    })
    .from(timeOff)
    .where(
      and(
        eq(timeOff.userId, given('userId')),
        takesDaysOff(),
        between(day, timeOff.startDate, timeOff.endDate),
      ),
    );

const selectDays = prepared('days_of_person', (db) =>
  db
    .select({ stored: packed(dayPlans), requests: sql`${timeOffOnDay(db)}` })
    .from(sql`unnest(${unseen('dates', 'date[]')}) as days(day)`)
    .leftJoin(dayPlans, and(eq(dayPlans.userId, given('userId')), eq(dayPlans.date, day)))
    .orderBy(day),
);

/**
 * One plan for each date, stored or not, with the `timeOff` that stands on it. These hold the note
 * and the leave type, so only their owner may get them.
 */
export async function readPlans({ db }, person, from, to) {
  const dates = datesBetween(from, to);
  const rows = await selectDays(db, { userId: person.id, dates });
  return rows.map(({ stored, requests }, index) => ({
    ...(stored ? { ...stored, confirmed: true } : unplannedDay(dates[index], person.preference)),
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
