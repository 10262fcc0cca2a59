import { isBlock } from './bookingRules.js';
import { lateRefusal } from './rescues.js';
import { MINUTE, shift, timeIn } from './time.js';
import { spaceTitle } from './wording.js';

export const REMIND_BEFORE_START_MIN = 10;
const WARN_BEFORE_RELEASE_MIN = 5;

// iOS keeps 64 pending notifications, and drops the rest silently.
export const MAX_SCHEDULED = 60;

/** What its owner is told before a booking is lost, in order. A `key` changes with the booking. */
export function remindersFor(booking) {
  const { id, space, site, startAt, checkInClosesAt } = booking;
  if (booking.state !== 'booked' || isBlock(space)) return [];
  const closes = timeIn(checkInClosesAt, site.timezone);
  const reminder = (name, at, words) => ({
    key: [name, id, space.id, +startAt, +checkInClosesAt].join('_'),
    kind: `reminder.${name}`,
    bookingId: id,
    // The start that "Running late" would move, where it can.
    lateFrom: lateRefusal(booking) ? null : startAt,
    link: `/bookings/${id}`,
    at,
    ...words,
  });
  return [
    reminder('check_in', shift(startAt, -REMIND_BEFORE_START_MIN * MINUTE), {
      title: `${spaceTitle(space)} is yours from ${timeIn(startAt, site.timezone)}`,
      body: `${space.floorName}, ${site.name}. Check in by ${closes} to keep it.`,
    }),
    // A closed app does not hear of a check-in at the gate, so this must be true either way.
    reminder('release', shift(checkInClosesAt, -WARN_BEFORE_RELEASE_MIN * MINUTE), {
      title: 'Have you checked in?',
      body: `Without a check-in, ${spaceTitle(space)} is released at ${closes}.`,
    }),
  ];
}

/** The reminder that holds at `now`, if any. One from before the booking was made never does. */
export function currentReminder(booking, now) {
  if (now >= booking.checkInClosesAt) return undefined;
  return remindersFor(booking)
    .filter(({ at }) => at > booking.createdAt && at <= now)
    .at(-1);
}
