import { isBlock } from '@hereabouts/domain/bookingRules';
import { featuresLacking } from '@hereabouts/domain/nearestLike';
import { dayObstacle, rangesLike } from '@hereabouts/domain/otherDays';
import { Refusal, forbidden } from '@hereabouts/domain/refusal';
import { teamToSeat } from '@hereabouts/domain/teamBlocks';
import { datesBetween } from '@hereabouts/domain/time';
import { readPlans } from '../dayPlans/read.js';
import { listColleagues } from '../people/directory.js';
import { findSite } from '../sites.js';
import { offeredSpace, searchAround } from './freeSpaces.js';
import { getBooking, listHeldBy } from './read.js';
import { createBooking } from './requests.js';
import { withPlacesLeft } from '../dayPlans/places.js';
import { withSeats } from './teamSeats.js';

const NOTHING_FREE = { code: 'nothing_free', message: 'Nothing like it is free' };

async function offerFor(range, { wanted, find }, people) {
  const { attendees, note } = isBlock(wanted)
    ? teamToSeat(people, range.date, { siteId: wanted.siteId, capacity: Infinity })
    : { attendees: people };
  const space = await find(range, attendees.length + 1);
  if (!space) return { obstacle: NOTHING_FREE };
  return {
    space: offeredSpace(space),
    lacks: featuresLacking(space, wanted),
    attendeeIds: attendees.map(({ id }) => id),
    note,
  };
}

/**
 * For each other date: the booking's own space, the nearest like it, or the `obstacle`.
 * `allowance` is how many more bookings its owner may hold.
 */
export async function listOtherDays(ctx, id) {
  const { caller } = ctx;
  const now = ctx.clock.now();
  const booking = await getBooking(ctx, id);
  if (booking.ownerId !== caller.id) {
    throw forbidden('Only the person who made this booking can repeat it.');
  }
  const [site, held] = await Promise.all([
    findSite(ctx, booking.siteId),
    listHeldBy(ctx, caller.id),
  ]);
  const counting = held.filter(({ blockBookingId }) => !blockBookingId).length;
  const allowance = Math.max(site.policy.maxActiveBookingsPerUser - counting, 0);
  const ranges = rangesLike(booking, site, caller.preference.defaultStart, now);
  if (ranges.length === 0) return { items: [], nextCursor: null, allowance };

  const span = [ranges[0].date, ranges.at(-1).date];
  const [days, plans, people, search] = await Promise.all([
    withPlacesLeft(ctx, site, ranges),
    readPlans(ctx, caller, ...span),
    listColleagues(ctx, booking.attendeeIds).then((found) =>
      withSeats(ctx, found, datesBetween(...span)),
    ),
    searchAround(ctx, booking, ranges),
  ]);
  const items = days.map(async ({ placesLeft, ...range }) => {
    const plan = plans.find(({ date }) => date === range.date);
    const obstacle = dayObstacle({ ...booking, ...range, site }, { plan, held, placesLeft }, now);
    return {
      ...range,
      planned: plan.confirmed ? plan.status : null,
      ...(obstacle ? { obstacle } : await offerFor(range, search, people)),
    };
  });
  return { items: await Promise.all(items), nextCursor: null, allowance };
}

/** Each is a booking of its own, so one that was just taken does not cost the others. */
export async function createBookings(ctx, { bookings }) {
  const items = [];
  for (const request of bookings) {
    try {
      items.push({ booking: await createBooking(ctx, request) });
    } catch (error) {
      if (!(error instanceof Refusal) || error.status >= 500) throw error;
      items.push({ error: { code: error.code, message: error.message } });
    }
  }
  return { items };
}
