import { isBlock } from './bookingRules.js';
import { phaseOf } from './bookingStates.js';
import { Refusal } from './refusal.js';
import { daysBetween, instantAt, rangeOn, timeIn } from './time.js';
import { counted, dateSpan, listed, longDate, shortDate } from './wording.js';

/** A request takes its days off from the moment that it is made. */
export const isStanding = ({ state }) => state === 'pending' || state === 'approved';

/** Given `today`, it names the year of a request that ends in another. */
export function timeOffDates({ startDate, endDate, half }, today = endDate) {
  const year = endDate.slice(0, 4);
  const days = startDate === endDate ? shortDate(startDate) : dateSpan(startDate, endDate);
  const dates = today.startsWith(year) ? days : `${days} ${year}`;
  return half ? `${dates}, ${half}` : dates;
}

export const timeOffLength = ({ startDate, endDate, halfDay }) =>
  halfDay ? 'Half day' : counted(daysBetween(startDate, endDate) + 1, 'day');

export function middleOfHours(plan) {
  const { startAt, endAt } = rangeOn(plan.date, plan, 'UTC');
  return timeIn((+startAt + +endAt) / 2, 'UTC');
}

/** `plans` are the days that the request asks for. */
export function overlapRefusal({ half }, plans) {
  const clashes = (other) => !half || !other.half || other.half === half;
  const taken = plans.find((plan) => plan.timeOff.some(clashes));
  return taken
    ? new Refusal('time_off_overlap', `You already have time off on ${longDate(taken.date)}.`)
    : null;
}

/** The request that takes half of this day, while the other half is worked. */
export const halfDayOf = ({ timeOff = [] }) =>
  timeOff.length === 1 && timeOff[0].half ? timeOff[0] : null;

export const halfDayHours = ({ half, splitAt }) =>
  `${half === 'morning' ? 'until' : 'from'} ${splitAt}`;

/** The day's hours, less a half day off. */
export function workingHours(plan) {
  const { start, end } = plan;
  const { half, splitAt } = halfDayOf(plan) ?? {};
  if (!half || splitAt <= start || splitAt >= end) return { start, end };
  return half === 'morning' ? { start: splitAt, end } : { start, end: splitAt };
}

const halfIsOff = (halfDay, date) =>
  new Refusal('day_off', `You have time off ${halfDayHours(halfDay)} on ${longDate(date)}.`);

/** Working hours may not lie wholly in a half that is off. */
export function hoursRefusal(plan) {
  const halfDay = plan.status !== 'off' && halfDayOf(plan);
  if (!halfDay) return null;
  const allOff =
    halfDay.half === 'morning' ? plan.end <= halfDay.splitAt : plan.start >= halfDay.splitAt;
  return allOff ? halfIsOff(halfDay, plan.date) : null;
}

const splitFor = (booking, { splitAt }) => instantAt(booking.date, splitAt, booking.site.timezone);

// A team block goes on without its lead, and a morning that is over has nothing left to free.
function reachesInto(halfDay, booking, now) {
  if (isBlock(booking.space)) return false;
  const split = splitFor(booking, halfDay);
  return halfDay.half === 'morning'
    ? booking.startAt < split && now < split
    : booking.endAt > split;
}

export function halfDayRefusal(booking, plan, now) {
  const halfDay = halfDayOf(plan);
  return halfDay && reachesInto(halfDay, booking, now) ? halfIsOff(halfDay, plan.date) : null;
}

function workingPart(booking, halfDay, now) {
  if (booking.space.type !== 'desk') return undefined;
  const split = splitFor(booking, halfDay);
  if (halfDay.half === 'morning') {
    return split < booking.endAt ? { startAt: split, endAt: booking.endAt } : undefined;
  }
  const usable = split > booking.startAt && split > now && phaseOf(booking, now) !== 'missed';
  return usable ? { startAt: booking.startAt, endAt: split } : undefined;
}

/** Which of a day's bookings a half day touches. A desk that keeps a part has `trimmedTo`. */
export const touchedByHalfDay = (bookings, halfDay, now) =>
  bookings
    .filter((booking) => reachesInto(halfDay, booking, now))
    .map((booking) => ({ ...booking, trimmedTo: workingPart(booking, halfDay, now) }));

/** What to say when days that were given back could not return to their site. */
export const nowRemoteNote = ({ nowRemote = [] }) =>
  nowRemote.length > 0
    ? `The site has filled up or closed, so you're remote on ${listed(nowRemote.map(shortDate))}.`
    : null;
