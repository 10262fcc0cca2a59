import { isActive, isBlock } from './bookingRules.js';
import { Refusal } from './refusal.js';
import { MINUTE, dateIn, shift, timeIn } from './time.js';
import { longDate } from './wording.js';

export const EARLY_CHECK_IN_MIN = 15;

export function checkInWindow({ startAt, endAt }, graceMin) {
  return {
    checkInOpensAt: shift(startAt, -EARLY_CHECK_IN_MIN * MINUTE),
    checkInClosesAt: new Date(Math.min(shift(startAt, graceMin * MINUTE), new Date(endAt))),
  };
}

/** Where a booking stands by the clock, whether or not the release job has run yet. */
export function phaseOf(booking, now) {
  if (!isActive(booking, now)) return 'over';
  // Only its desks are checked in, so a team block is never due or missed.
  if (isBlock(booking.space)) return 'held';
  if (booking.state === 'checked_in') return 'running';
  if (now < new Date(booking.checkInOpensAt)) return 'upcoming';
  return now < new Date(booking.checkInClosesAt) ? 'due' : 'missed';
}

const OVER = {
  cancelled: 'This booking was cancelled.',
  released: 'This booking was released because nobody had checked in.',
};

export const overRefusal = (booking, now) =>
  isActive(booking, now)
    ? null
    : new Refusal('booking_over', OVER[booking.state] ?? 'This booking has ended.');

function missedRefusal(booking, now) {
  if (booking.state !== 'released' && phaseOf(booking, now) !== 'missed') return null;
  // An admin can release a booking before its check-in closes.
  if (now < new Date(booking.checkInClosesAt)) return null;
  const closed = timeIn(booking.checkInClosesAt, booking.site.timezone);
  return new Refusal('too_late', `Check-in closed at ${closed}. Book again to keep the space.`);
}

export function checkInRefusal(booking, now) {
  if (phaseOf(booking, now) === 'held') {
    return new Refusal('own_desk_only', 'Each person checks in to their own desk.');
  }
  if (phaseOf(booking, now) !== 'upcoming') {
    return missedRefusal(booking, now) ?? overRefusal(booking, now);
  }
  const { timezone } = booking.site;
  const date = dateIn(booking.checkInOpensAt, timezone);
  const day = date === dateIn(now, timezone) ? '' : ` on ${longDate(date)}`;
  return new Refusal(
    'too_early',
    `Check-in opens at ${timeIn(booking.checkInOpensAt, timezone)}${day}.`,
  );
}

export function editRefusal(previous, next, now) {
  if (next.space.type !== previous.space.type) {
    return new Refusal('other_kind', 'A booking can only move to the same kind of space.');
  }
  const restarts = +next.startAt !== +previous.startAt || next.siteId !== previous.siteId;
  if (restarts && phaseOf(previous, now) === 'running') {
    return new Refusal('checked_in', "You've checked in, so the start and the site can't change.");
  }
  return missedRefusal(previous, now) ?? overRefusal(previous, now);
}

/** How an active booking ends ahead of time: cancelled before check-in, completed after it. */
export function earlyEnding(booking, now) {
  if (booking.state === 'booked') return { state: 'cancelled' };
  // Someone can check in early and leave before the start, and a range may not be empty.
  return { state: 'completed', endAt: now > booking.startAt ? now : booking.endAt };
}
