import { hoursAreOver, rangeToBook } from '@hereabouts/domain/planRules';
import { DAY, addDays, datesBetween, instantAt } from '@hereabouts/domain/time';
import { hoursRefusal } from '@hereabouts/domain/timeOffRules';
import { isOutOfStep, needOn, withWindow } from '@hereabouts/domain/usualWeek';
import { and, eq, lte, not, sql } from 'drizzle-orm';
import { isAmong } from '../../db/fragments.js';
import { organisations } from '../../db/schema/organisations.js';
import { usualWeeks } from '../../db/schema/usualWeek.js';
import { change } from '../change.js';
import { contained, eachContained } from '../contained.js';
import { readPlan } from '../dayPlans/read.js';
import { setDayPlan } from '../dayPlans/set.js';
import { lockPeople } from '../locks.js';
import { listSites } from '../sites.js';
import { createDeskPool } from '../waitlist/deskPool.js';
import { enterLine, noteNotWaiting } from '../waitlist/entries.js';
import { serveWaitlist } from '../waitlist/serve.js';
import { asUsualWeek } from './marks.js';
import { readProgress, readProgressOn, widestWindow } from './read.js';
import { inTurn } from './turns.js';
import { withdrawOutdatedDays } from './withdraw.js';

function unlessFull(error) {
  if (error.code !== 'site_full') throw error;
}

/** `owed` desks are left for people with an earlier turn, who cannot book this far ahead yet. */
async function fillDay(tx, userId, date, { sites, site, pool, owed }) {
  const [person] = await lockPeople(tx, [userId]);
  // Read again under the lock: they, or another process, may have got here first.
  const week = await readProgressOn(tx, userId, date);
  const need = week && needOn(week, date, sites);
  if (need?.site !== site) return {};
  if (week.waits.length === 0) noteNotWaiting(tx, userId, date);
  const plan = await readPlan(tx, person, date);
  const day = plan.confirmed ? plan : { ...plan, ...need.usual };
  const fillPlan = () => setDayPlan(tx, person, plan, { ...need.usual, origin: 'job' });
  if (hoursRefusal(day) || hoursAreOver(day, site.timezone, tx.now)) return {};
  if (day.status !== 'office') return fillPlan();

  const range = rangeToBook(day, site, tx.now);
  const free = need.desk ? await pool.freeFor(tx, userId, range) : [];
  const mayTake = free.length > owed || free[0]?.assignedUserId;
  const desk = mayTake && (await pool.choose(tx, person, free, range));
  const officeDay = plan.confirmed ? plan : need.plan && (await fillPlan().catch(unlessFull));
  if (officeDay && free.length > 0) {
    const options = { origin: 'job', plan: officeDay };
    return { committed: desk && (await pool.book(tx, person, desk, range, options)) };
  }

  const wantsDesk = need.desk && (await pool.hasAnyFor(tx, userId));
  if (wantsDesk || !officeDay) {
    const wanted = { userId, siteId: site.id, date, ...range };
    await enterLine(tx, { ...wanted, wantsDesk, wantsPlace: !officeDay, origin: 'job' });
  }
  return { committed: wantsDesk };
}

async function shareOutDay(ctx, needs, date, site, sites) {
  const pool = createDeskPool(site, date);
  let owed = 0;
  for (const userId of await inTurn(ctx, [...needs.keys()], date)) {
    const { week, plan, desk, later } = needs.get(userId);
    if (plan || desk) {
      const share = { sites, site, pool, owed };
      const turn = await pool.takeTurn(ctx, (tx) => fillDay(tx, userId, date, share));
      if (turn.committed) week.commitments += 1;
      if (turn.failed) week.unfinished = true;
    }
    if (later) owed += 1;
  }
}

/** Fills the booking window for some people of one organisation, nearest days first. */
export async function fillWindow(context, userIds, { deskDays } = {}) {
  const ctx = asUsualWeek(context);
  const now = ctx.clock.now();
  const sites = (await listSites(ctx)).map((site) => withWindow(site, now, deskDays));
  const window = widestWindow(sites, now);
  let weeks = await readProgress(ctx, userIds, window);

  // Time off that was taken back, or a site that reopened, can leave such days behind.
  const outdated = weeks.filter((week) =>
    week.plans.some((plan) => plan.date > window.from && isOutOfStep(week, plan)),
  );
  // Whoever meets a fault stays due, and is tried again by the next run.
  const done = new Set(userIds);
  for (const { userId } of outdated) {
    const withdraw = async (tx) => withdrawOutdatedDays(tx, ...(await lockPeople(tx, [userId])));
    if ((await contained(ctx, () => change(ctx, withdraw)))?.failed) done.delete(userId);
  }
  if (outdated.length > 0) weeks = await readProgress(ctx, userIds, window);

  for (const date of datesBetween(window.from, window.to)) {
    const needs = weeks.map((week) => ({ ...needOn(week, date, sites), week }));
    for (const site of sites) {
      const here = needs.filter((need) => need.site === site);
      if (!here.some(({ plan, desk }) => plan || desk)) continue;
      const byPerson = new Map(here.map((need) => [need.week.userId, need]));
      await shareOutDay(ctx, byPerson, date, site, sites);
    }
  }

  for (const { userId, unfinished } of weeks) if (unfinished) done.delete(userId);
  const midnights = sites.map((site) => instantAt(addDays(site.today, 1), '00:00', site.timezone));
  await ctx.db
    .update(usualWeeks)
    .set({ dueAt: new Date(Math.min(+now + 2 * DAY, ...midnights)) })
    .where(and(isAmong(usualWeeks.userId, [...done]), lte(usualWeeks.dueAt, now)));
}

/** Fills every usual week that is due. Between one midnight and the next, that is one query. */
export async function fillUsualWeeks(deps) {
  const due = await deps.db
    .select({ orgId: usualWeeks.orgId, userIds: sql`json_agg(${usualWeeks.userId})` })
    .from(usualWeeks)
    .innerJoin(organisations, eq(organisations.id, usualWeeks.orgId))
    .where(
      and(
        lte(usualWeeks.dueAt, deps.clock.now()),
        not(usualWeeks.paused),
        organisations.subscriptionActive,
      ),
    )
    .groupBy(usualWeeks.orgId);
  // Those already in line come before anyone new.
  if (due.length > 0) await serveWaitlist(deps);
  await eachContained(deps, due, (ctx, { userIds }) => fillWindow(ctx, userIds));
}
