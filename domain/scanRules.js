import { phaseOf } from './bookingStates.js';
import { Refusal } from './refusal.js';
import { dateIn } from './time.js';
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
  const isLaterToday = (booking) =>
    is('upcoming')(booking) && booking.date === dateIn(now, booking.site.timezone);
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
