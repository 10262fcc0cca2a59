import { personalToday, unplannedDay } from '@hereabouts/domain/planRules';
import { addDays, dateIn, datesBetween } from '@hereabouts/domain/time';
import { and, between, eq } from 'drizzle-orm';
import { listPage } from '../../db/paging.js';
import { given, prepared } from '../../db/prepared.js';
import { dayPlans } from '../../db/schema/schedule.js';
import { listSites } from '../sites.js';

const selectPlans = prepared('plans_of_person', (db) =>
  db
    .select()
    .from(dayPlans)
    .where(
      and(eq(dayPlans.userId, given('userId')), between(dayPlans.date, given('from'), given('to'))),
    ),
);

/** One plan for each date, stored or not. These hold the note, so only their owner may get them. */
export async function readPlans({ db }, person, from, to) {
  const rows = await selectPlans(db, { userId: person.id, from, to });
  const stored = new Map(rows.map((row) => [row.date, { ...row, confirmed: true }]));
  return datesBetween(from, to).map(
    (date) => stored.get(date) ?? unplannedDay(date, person.preference),
  );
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
