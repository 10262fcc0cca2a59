import { isBlock } from './bookingRules.js';
import { Refusal } from './refusal.js';
import { HOUR, dateIn, instantAt, rangeOn, shift, timeIn } from './time.js';
import { workingHours } from './timeOffRules.js';
import { longDate } from './wording.js';

export const siteFull = () => new Refusal('site_full', 'Site full', { status: 409 });

export const dayOff = (date) => new Refusal('day_off', `You have time off on ${longDate(date)}.`);

export const leaverRefusal = ({ active, name }) =>
  active ? null : new Refusal('deactivated', `${name} is no longer active.`);

export const unplannedDay = (date, preference) => ({
  date,
  status: 'remote',
  siteId: null,
  start: preference.defaultStart,
  end: preference.defaultEnd,
  note: null,
  updatedAt: null,
  confirmed: false,
  timeOff: [],
});

/** A plan that a job filled in always loses to the person's own edit, however old. */
export const isOutdatedEdit = (editedAt, plan) =>
  plan.confirmed &&
  !['job', 'waitlist'].includes(plan.origin) &&
  new Date(editedAt) < new Date(plan.updatedAt);

/** Time off covers the whole day: as one request, or as one for each half. */
export const isOnLeave = ({ timeOff }) => timeOff.length > 1 || timeOff.some(({ half }) => !half);

export const takesNewPlace = (plan, next) =>
  next.status === 'office' && (plan.status !== 'office' || plan.siteId !== next.siteId);

/** Which of a person's own active bookings cannot stand beside `next`, their new plan. */
export function displacedBookings(bookings, next) {
  const goesOnWithoutOwner = (booking) =>
    next.status === 'remote' && booking.space.type === 'room' && booking.attendeeIds.length > 0;
  return bookings.filter(
    (booking) =>
      booking.date === next.date &&
      (next.status !== 'office' || booking.siteId !== next.siteId) &&
      // A lead who stays away gives up their own desk, not the team's block.
      !isBlock(booking.space) &&
      !goesOnWithoutOwner(booking),
  );
}

/** The site to offer first: the planned one, the favourite, then one in the company's own zone. */
export const likelySite = (sites, { plan, preference, organisation }) =>
  sites.find((site) => site.id === plan?.siteId) ??
  sites.find((site) => site.id === preference.defaultSiteId) ??
  sites.find((site) => site.timezone === organisation.timezone) ??
  sites[0];

/**
 * A person's "today": the date of their office plan while it is that date at the plan's site,
 * else the date at their favourite site, else the organisation's.
 */
export function personalToday({ plans, sites, preference, organisation }, now) {
  const zoneOf = (siteId) => sites.find((site) => site.id === siteId)?.timezone;
  const current = plans.filter((plan) => {
    const timezone = zoneOf(plan.siteId);
    return timezone && dateIn(now, timezone) === plan.date;
  });
  // Two sites can be on different dates at once. The earlier day holds until its hours end.
  const plan =
    current.find(({ date, end, siteId }) => instantAt(date, end, zoneOf(siteId)) > now) ??
    current.at(-1);
  return plan?.date ?? dateIn(now, zoneOf(preference.defaultSiteId) ?? organisation.timezone);
}

export const hoursAreOver = (plan, timezone, now) =>
  instantAt(plan.date, workingHours(plan).end, timezone) <= now;

const onTheHour = (hour) => (hour > 23 ? '23:59' : `${String(hour).padStart(2, '0')}:00`);

/**
 * The hours to offer for a booking: the day's own, or the next few once today's are over,
 * and never more than the site allows.
 */
export function hoursToBook(plan, { timezone, policy }, now) {
  const hour = plan.date === dateIn(now, timezone) ? Number(timeIn(now, timezone).slice(0, 2)) : 0;
  const late = hour > 0 && hoursAreOver(plan, timezone, now);
  const { start, end } = late
    ? { start: onTheHour(hour), end: onTheHour(hour + 3) }
    : workingHours(plan);
  const range = rangeOn(
    plan.date,
    { start: start > onTheHour(hour) ? start : onTheHour(hour), end },
    timezone,
  );
  const latestEnd = shift(range.startAt, policy.maxHours * HOUR);
  return { start, end: latestEnd < range.endAt ? timeIn(latestEnd, timezone) : end };
}

export const rangeToBook = (plan, site, now) =>
  rangeOn(plan.date, hoursToBook(plan, site, now), site.timezone);
