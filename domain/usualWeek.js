import { lastBookableDate } from './bookingRules.js';
import { closureOn } from './closures.js';
import { likelySite } from './planRules.js';
import { addDays, dateIn, timeIn, weekdayOf } from './time.js';

/** How much of the booking limit a usual week leaves for what the person books by hand. */
const SPARE_BOOKINGS = 2;
export const NO_SHOWS_TO_PAUSE = 3;

export const PAUSED_BECAUSE = `You didn't check in to your last ${NO_SHOWS_TO_PAUSE} desks, so the days and desks ahead were given up.`;

export const deskAllowance = ({ policy }) =>
  Math.max(policy.maxActiveBookingsPerUser - SPARE_BOOKINGS, 0);

/** What a usual week says about a date, as the fields of a plan. A paused one says nothing. */
export function usualOn({ paused, days }, date) {
  const weekday = weekdayOf(date);
  const day = !paused && days.find((each) => each.weekday === weekday);
  return day ? { status: day.status, siteId: day.siteId, start: day.start, end: day.end } : null;
}

export const samePlace = (one, other) => one.status === other.status && one.siteId === other.siteId;

export const sameHours = (one, other) => one.start === other.start && one.end === other.end;

/** A day that the usual week filled, and would now fill in another way or not at all. */
export function isOutOfStep(week, plan) {
  if (plan.origin !== 'job') return false;
  const usual = usualOn(week, plan.date);
  return !usual || !samePlace(usual, plan) || !sameHours(usual, plan);
}

/**
 * A site with its clock and booking window read once, since thousands of days are held to them.
 * With `deskDays`, desks further ahead than that are left for later.
 */
export function withWindow(site, now, deskDays = site.policy.maxDaysAhead) {
  const today = dateIn(now, site.timezone);
  return {
    ...site,
    today,
    time: timeIn(now, site.timezone),
    lastDate: lastBookableDate(site, now),
    lastDeskDate: addDays(today, deskDays),
  };
}

const isInWindow = (site, date, { end }) =>
  date <= site.lastDate && (date > site.today || (date === site.today && end > site.time));

/**
 * What a usual week still has to do on a date, or null: fill the `plan`, find a `desk`, or find
 * one `later`, when nearer days have stopped using up the allowance. `sites` come `withWindow`.
 */
export function needOn(week, date, sites) {
  const usual = usualOn(week, date);
  if (!usual) return null;
  const onDate = (rows) => rows.find((row) => row.date === date);
  const [plan, wait, declined] = [week.plans, week.waits, week.declined].map(onDate);
  const site = usual.siteId ? sites.find(({ id }) => id === usual.siteId) : likelySite(sites, week);
  if (!site || !isInWindow(site, date, plan ?? usual) || wait?.origin === 'person') return null;
  if (usual.status !== 'office') return plan ? null : { usual, site, plan: true };
  if (closureOn(site, date) || declined?.wholeDay || (plan && !samePlace(plan, usual))) return null;

  const deskless = week.autoBook && !declined && !wait?.wantsDesk && !week.deskDates.includes(date);
  const hasRoom = week.commitments < deskAllowance(site) && date <= site.lastDeskDate;
  const need = { plan: !plan && !wait, desk: deskless && hasRoom, later: deskless && !hasRoom };
  return need.plan || deskless ? { usual, site, ...need } : null;
}
