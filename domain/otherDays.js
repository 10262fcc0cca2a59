import { holdingsRefusal, isBlock, lastBookableDate } from './bookingRules.js';
import { closedLine } from './closures.js';
import { displacedBookings, isOnLeave, siteFull, takesNewPlace } from './planRules.js';
import { addDays, dateIn, datesBetween, daysBetween, instantAt, overlaps, timeIn } from './time.js';
import { halfDayRefusal } from './timeOffRules.js';
import { spaceTitle } from './wording.js';

export const MOST_DAYS_AT_ONCE = 31;

/** The dates that a site's booking window allows, from `from` at the earliest. */
export function bookableDates(site, now, from) {
  const today = dateIn(now, site.timezone);
  const dates = datesBetween(from > today ? from : today, lastBookableDate(site, now));
  return dates.slice(0, MOST_DAYS_AT_ONCE);
}

/** A booking's hours, by the clock at its site, on each of the other dates around it. */
export function rangesLike(booking, site, usualStart, now) {
  const { timezone } = site;
  const ownStart = timeIn(booking.startAt, timezone);
  // A desk that was taken on arrival began at an odd minute, which nobody wants every day.
  const onArrival = booking.space.type === 'desk' && booking.startAt <= booking.createdAt;
  const start = onArrival && usualStart < ownStart ? usualStart : ownStart;
  const nights = daysBetween(booking.date, dateIn(booking.endAt, timezone));
  return bookableDates(site, now, addDays(booking.date, -14))
    .map((date) => ({
      date,
      startAt: instantAt(date, start, timezone),
      endAt: instantAt(addDays(date, nights), timeIn(booking.endAt, timezone), timezone),
    }))
    .filter(({ date, endAt }) => date !== booking.date && endAt > now);
}

/**
 * What keeps a person from `draft`, a booking on another day, whichever space it is for. `held`
 * are their active bookings. Booking several days never cancels anything, so that counts too.
 */
export function dayObstacle(draft, { plan, held, placesLeft }, now) {
  const closed = closedLine(draft.site, draft.date);
  if (closed) return { code: 'site_closed', message: closed };
  if (isOnLeave(plan) || halfDayRefusal(draft, plan, now)) {
    return { code: 'day_off', message: 'You have time off' };
  }
  const office = { date: draft.date, status: 'office', siteId: draft.siteId };
  const sameDay = held.filter(({ date }) => date === draft.date);
  // A team block seats its lead too.
  const seat = isBlock(draft.space) ? { ...draft, space: { type: 'desk' } } : draft;
  const own = sameDay.find(
    (other) =>
      (other.spaceId === draft.spaceId && overlaps(other, draft)) ||
      holdingsRefusal(seat, [other])?.code === 'second_desk',
  );
  if (own) return { code: 'booked', message: `You have ${spaceTitle(own.space)}` };
  const [elsewhere] = displacedBookings(sameDay, office);
  if (elsewhere) return { code: 'other_site', message: `You're booked at ${elsewhere.site.name}` };
  if (placesLeft > 0 || !takesNewPlace(plan, office)) return null;
  const { code, message } = siteFull();
  return { code, message };
}
