import { EARLY_CHECK_IN_MIN, phaseOf } from './bookingStates.js';
import { rangeToBook } from './planRules.js';
import { Refusal } from './refusal.js';
import { HOUR, MINUTE, dateIn, shift } from './time.js';
import { spaceTitle } from './wording.js';

export const wrongSpace = (scanned, booking) =>
  scanned.id === booking.spaceId
    ? null
    : new Refusal(
        'wrong_space',
        `This is ${spaceTitle(scanned)}. You booked ${spaceTitle(booking.space)}.`,
      );

export const notBooked = (scanned) =>
  new Refusal('not_booked', `You haven't booked ${spaceTitle(scanned)}.`);

export const deskIsTaken = (scanned) =>
  new Refusal('taken', `Someone else has booked ${spaceTitle(scanned)}.`);

const startsLaterToday = (booking, now) =>
  phaseOf(booking, now) === 'upcoming' && booking.date === dateIn(now, booking.site.timezone);

/**
 * Which of a person's bookings, in order of start, they mean by scanning a space. It may be one
 * that cannot be checked in there and then, so that the refusal can say why.
 */
export function bookingMeantBy(scanned, bookings, now) {
  const here = bookings.filter(({ spaceId }) => spaceId === scanned.id);
  const alike = bookings.filter(({ space }) => space.type === scanned.type);
  const is =
    (...phases) =>
    (booking) =>
      phases.includes(phaseOf(booking, now));
  const isLaterToday = (booking) => startsLaterToday(booking, now);
  return (
    here.find(is('due')) ??
    here.find(is('running')) ??
    alike.find(is('due')) ??
    here.find(isLaterToday) ??
    here.find(is('missed', 'over')) ??
    alike.find(is('running')) ??
    alike.find(isLaterToday) ??
    here[0]
  );
}

/** Which of a person's own bookings, in order of start, follows them to a desk that they scan. */
export function deskToMove(scanned, held, now) {
  const desks = held.filter(({ space }) => space.type === 'desk');
  const current = desks.filter((desk) => ['due', 'running'].includes(phaseOf(desk, now)));
  return (
    current.find(({ spaceId }) => spaceId === scanned.id) ??
    current[0] ??
    desks.find((desk) => startsLaterToday(desk, now))
  );
}

const fromNow = (now, { policy }, ...ends) => ({
  startAt: now,
  endAt: new Date(Math.min(shift(now, policy.maxHours * HOUR), ...ends)),
});

/** A booking for later today starts now, since its owner is at the desk. Any other keeps its hours. */
export const rangeToMove = (booking, site, now) =>
  startsLaterToday(booking, now) ? fromNow(now, site, booking.endAt) : {};

/**
 * From now to the end of the person's day, or to `nextHold`, when someone else has the desk.
 * Null once that someone could be checking in.
 */
export function walkInRange(site, plan, nextHold, now) {
  if (nextHold && nextHold <= shift(now, EARLY_CHECK_IN_MIN * MINUTE)) return null;
  const dayEnd = rangeToBook(plan, site, now).endAt;
  return fromNow(now, site, dayEnd, nextHold ?? dayEnd);
}
