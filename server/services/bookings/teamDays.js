import { isBlock } from '@hereabouts/domain/bookingRules';
import { closureOn } from '@hereabouts/domain/closures';
import { bookableDates } from '@hereabouts/domain/otherDays';
import { displacedBookings, rangeToBook } from '@hereabouts/domain/planRules';
import { enforce } from '@hereabouts/domain/refusal';
import { blockRoleRefusal, desksReplacedBy } from '@hereabouts/domain/teamBlocks';
import { rankTeamDays, weighTeamDay } from '@hereabouts/domain/teamDay';
import { addDays, dateIn } from '@hereabouts/domain/time';
import { readPlans } from '../dayPlans/read.js';
import { listTeammates } from '../people/directory.js';
import { findSite } from '../sites.js';
import { offeredSpace, readSpacesOver } from './freeSpaces.js';
import { listHeldBy } from './read.js';
import { withPlacesLeft } from '../dayPlans/places.js';
import { withSeats } from './teamSeats.js';

const faces = (people) => people.map(({ id, name, avatarUrl }) => ({ id, name, avatarUrl }));

const present = (day, siteId, held) => ({
  ...day,
  inOffice: faces(day.inOffice),
  off: faces(day.off),
  away: faces(day.away),
  apart: faces(day.apart),
  attendees: faces(day.attendees),
  block: day.block && offeredSpace(day.block),
  cancels: [
    ...new Set([
      ...desksReplacedBy(day, held),
      ...displacedBookings(held, { date: day.date, status: 'office', siteId }),
    ]),
  ],
});

async function weighDays(ctx, site, teammates, dates, now) {
  const plans = await readPlans(ctx, ctx.caller, dates[0], dates.at(-1));
  const ranges = plans.map((plan) => ({
    date: plan.date,
    plan,
    ...rangeToBook(plan, site, now),
  }));
  const [team, days, { freeFor }] = await Promise.all([
    withSeats(ctx, teammates, dates),
    withPlacesLeft(ctx, site, ranges),
    readSpacesOver(ctx, { type: 'team_block', siteId: site.id }, ranges),
  ]);
  return days.map(({ startAt, endAt, ...day }) => ({
    startAt,
    endAt,
    ...weighTeamDay({ ...day, siteId: site.id, team, blocks: freeFor({ startAt, endAt }) }),
  }));
}

/** The days from tomorrow on, best for a team day first, and the blocks already `booked`. */
export async function listTeamDays(ctx, { siteId }) {
  enforce(blockRoleRefusal(ctx.caller));
  const now = ctx.clock.now();
  const [site, teammates, held] = await Promise.all([
    findSite(ctx, siteId),
    listTeammates(ctx),
    listHeldBy(ctx, ctx.caller.id),
  ]);
  const booked = held.filter(({ space }) => isBlock(space));
  const dates = bookableDates(site, now, addDays(dateIn(now, site.timezone), 1));
  const days = dates.length > 0 ? await weighDays(ctx, site, teammates, dates, now) : [];
  const open = days.filter(
    (day) => !closureOn(site, day.date) && !booked.some(({ date }) => date === day.date),
  );
  const items = rankTeamDays(open, teammates.length).map((day) => present(day, siteId, held));
  return { items, nextCursor: null, booked };
}
