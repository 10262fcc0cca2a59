import { likelySite, rangeToBook } from '@hereabouts/domain/planRules';
import { dayNeedingDesk } from '@hereabouts/domain/suggestions';
import { addDays } from '@hereabouts/domain/time';
import { listUpcoming } from './bookings/read.js';
import { listColleaguesIn } from './colleaguesIn.js';
import { readComingDays } from './dayPlans/read.js';
import { countUnread } from './notices/inbox.js';
import { readAvailability } from './availability.js';
import { areAllTaken, suggestSpaces } from './spaceSearch.js';
import { getUsualWeek } from './usualWeek/read.js';
import { listWaiting } from './waitlist/entries.js';

const DAYS_AHEAD = 7;

/** The coming days on which the caller is in no line, each with its likely site. */
const openDays = (caller, { plans, sites }, waiting) =>
  plans
    .filter((plan) => sites.length > 0 && !waiting.some(({ date }) => date === plan.date))
    .map((plan) => ({ plan, site: likelySite(sites, { ...caller, plan }) }));

async function suggestDesks(ctx, days, bookings, now) {
  const day = dayNeedingDesk(days, bookings, now);
  if (!day) return { suggestions: [], suggestedFor: null };

  const { plan, site } = day;
  const range = rangeToBook(plan, site, now);
  const desks = await readAvailability(ctx, { ...range, siteId: site.id, type: 'desk' });
  if (desks.free.length + desks.taken.length === 0) {
    const elsewhere = days.filter((other) => other.site !== site);
    return suggestDesks(ctx, elsewhere, bookings, now);
  }
  return {
    suggestions: await suggestSpaces(ctx, desks, { ...range, plannedSiteId: plan.siteId }),
    suggestedFor: { date: plan.date, ...range },
    // The site at which they plan to be, if every desk there is taken.
    soldOutSiteId: areAllTaken(desks) ? plan.siteId : null,
  };
}

/** All that Home shows. */
export async function getToday(ctx) {
  const now = ctx.clock.now();
  const [coming, upcoming, waiting, usualWeek, unreadNotices] = await Promise.all([
    readComingDays(ctx, DAYS_AHEAD),
    listUpcoming(ctx, ctx.caller.id),
    listWaiting(ctx),
    getUsualWeek(ctx, ctx.caller.id),
    countUnread(ctx),
  ]);
  const [plan] = coming.plans;
  const [desks, colleagues] = await Promise.all([
    suggestDesks(ctx, openDays(ctx.caller, coming, waiting), upcoming, now),
    listColleaguesIn(ctx, coming.sites, plan),
  ]);
  const isToday = (booking) => booking.date === plan.date || booking.checkInOpensAt <= now;
  return {
    date: plan.date,
    plan,
    bookings: upcoming.filter(isToday),
    nextBooking: upcoming.find((booking) => !isToday(booking)) ?? null,
    waiting: waiting.filter(({ date }) => date <= addDays(plan.date, 1)),
    usualWeekPaused: usualWeek.paused,
    unreadNotices,
    ...desks,
    ...colleagues,
  };
}
