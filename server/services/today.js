import { hoursToBook, likelySite } from '@hereabouts/domain/planRules';
import { dayNeedingDesk } from '@hereabouts/domain/suggestions';
import { rangeOn } from '@hereabouts/domain/time';
import { listUpcoming } from './bookings/read.js';
import { listColleaguesIn } from './colleaguesIn.js';
import { readComingDays } from './dayPlans/read.js';
import { listAvailability } from './spaces.js';
import { suggestSpaces } from './spaceSearch.js';

const DAYS_AHEAD = 7;

async function suggestDesks(ctx, { plans, sites }, bookings, now) {
  const { caller } = ctx;
  const days = plans.map((plan) => ({ plan, site: likelySite(sites, { ...caller, plan }) }));
  const day = sites.length > 0 && dayNeedingDesk(days, bookings, now);
  if (!day) return { suggestions: [], suggestedFor: null };

  const { plan, site } = day;
  const range = rangeOn(plan.date, hoursToBook(plan, site, now), site.timezone);
  const desks = await listAvailability(ctx, caller.id, {
    ...range,
    siteIds: [site.id],
    type: 'desk',
  });
  return {
    suggestions: await suggestSpaces(ctx, caller, desks, { ...range, plannedSiteId: plan.siteId }),
    suggestedFor: { date: plan.date, ...range },
  };
}

/** All that Home shows. */
export async function getToday(ctx) {
  const now = ctx.clock.now();
  const [coming, upcoming] = await Promise.all([
    readComingDays(ctx, DAYS_AHEAD),
    listUpcoming(ctx, ctx.caller.id),
  ]);
  const [plan] = coming.plans;
  const [desks, colleagues] = await Promise.all([
    suggestDesks(ctx, coming, upcoming, now),
    listColleaguesIn(ctx, coming.sites, plan),
  ]);
  const isToday = (booking) => booking.date === plan.date || booking.checkInOpensAt <= now;
  return {
    date: plan.date,
    plan,
    bookings: upcoming.filter(isToday),
    nextBooking: upcoming.find((booking) => !isToday(booking)) ?? null,
    ...desks,
    ...colleagues,
  };
}
