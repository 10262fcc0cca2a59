import { HOLDING_STATES } from './model.js';
import { Refusal } from './refusal.js';
import { HOUR, addDays, dateIn, overlaps } from './time.js';
import { counted, longDate, spaceTitle } from './wording.js';

export const justTaken = () =>
  new Refusal('just_taken', 'Just taken — pick another', { status: 409 });

export const secondDesk = () => new Refusal('second_desk', 'You already have a desk at that time.');

export const isBlock = (space) => space.type === 'team_block';

export const isActive = (booking, now) =>
  HOLDING_STATES.includes(booking.state) && new Date(booking.endAt) > now;

/** A new start in the past moves to now. A start that an edit leaves alone never moves. */
export function effectiveStart(startAt, now, previous) {
  const unchanged = previous && +new Date(previous.startAt) === +startAt;
  return unchanged || startAt >= now ? startAt : now;
}

export const lastBookableDate = (site, now) =>
  addDays(dateIn(now, site.timezone), site.policy.maxDaysAhead);

export function windowRefusal(date, site, now) {
  const last = lastBookableDate(site, now);
  if (date <= last) return null;
  return new Refusal(
    'beyond_window',
    `The booking window at ${site.name} is ${counted(site.policy.maxDaysAhead, 'day')}. You can book up to ${longDate(last)}.`,
  );
}

export function rangeRefusal({ startAt, endAt }, site, now, previous) {
  if (startAt >= endAt) return new Refusal('empty_range', 'The end must be after the start.');
  if (endAt <= now) return new Refusal('in_the_past', 'That time has already passed.');
  const start = effectiveStart(startAt, now, previous);
  if (endAt - start > site.policy.maxHours * HOUR) {
    return new Refusal(
      'too_long',
      `A booking at ${site.name} can last up to ${counted(site.policy.maxHours, 'hour')}.`,
    );
  }
  return windowRefusal(dateIn(start, site.timezone), site, now);
}

export const isOpenTo = (space, userId) => !space.assignedUserId || space.assignedUserId === userId;

export const matchesSearch = (space, { type, capacity = 0, features = [] }) =>
  (!type || space.type === type) &&
  space.capacity >= capacity &&
  features.every((feature) => space.features.includes(feature));

const seatsIn = (space) => (space.type === 'desk' ? 1 : space.capacity);

export const takesAttendees = (space) => isBlock(space) || seatsIn(space) > 1;

export function spaceRefusal(space, { ownerId, attendeeIds }) {
  const title = spaceTitle(space);
  if (!space.active) return new Refusal('out_of_use', `${title} is out of use.`);
  if (!isOpenTo(space, ownerId)) {
    return new Refusal('assigned_desk', `${title} is assigned to someone else.`);
  }
  const seats = seatsIn(space);
  // A team block holds as many as it has desks, which are counted as they are shared out.
  if (!isBlock(space) && attendeeIds.length + 1 > seats) {
    return new Refusal(
      'over_capacity',
      `${title} holds ${counted(seats, 'person', 'people')}, including you.`,
    );
  }
  return null;
}

/** `others` are the owner's other active bookings. */
export function holdingsRefusal(booking, others) {
  const isDesk = ({ space }) => space.type === 'desk';
  if (isDesk(booking) && others.some((other) => isDesk(other) && overlaps(other, booking))) {
    return secondDesk();
  }
  // A team block counts once, against its lead. Its desks count against no one.
  const limit = booking.site.policy.maxActiveBookingsPerUser;
  if (!booking.blockBookingId && others.filter((other) => !other.blockBookingId).length >= limit) {
    return new Refusal(
      'booking_limit',
      `You can hold ${counted(limit, 'booking')} at a time. Cancel one to make another.`,
    );
  }
  return null;
}
