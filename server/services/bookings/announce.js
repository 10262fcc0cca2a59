import { isBlock } from '@hereabouts/domain/bookingRules';
import { bookingTopics } from '@hereabouts/domain/liveTopics';
import { currentReminder } from '@hereabouts/domain/reminders';
import { bookingLine } from '@hereabouts/domain/wording';
import { takesPart } from './read.js';

const TITLES = {
  created: () => 'A booking was made for you',
  edited: () => 'Your booking was changed',
  checked_in: () => 'You were checked in',
  cancelled: () => 'Your booking was cancelled',
  completed: () => 'Your booking was ended',
  released: ({ space }) => `Your ${space.type === 'desk' ? 'desk' : 'booking'} was released`,
};

const toldOfBlocks = new WeakMap();

/** A block and its desks are one thing to the people on it, so one change tells each only once. */
function alreadyTold(tx, userId, booking) {
  const blockId = isBlock(booking.space) ? booking.id : booking.blockBookingId;
  if (!blockId) return false;
  const told = toldOfBlocks.get(tx.notify) ?? new Set();
  const key = `${blockId} ${userId}`;
  if (told.has(key)) return true;
  toldOfBlocks.set(tx.notify, told.add(key));
  return false;
}

function concerned(booking, previous) {
  const { ownerId, attendeeIds } = booking;
  // The others in a team block hear about their own desks.
  if (isBlock(booking.space)) return [ownerId];
  if (!previous) return [ownerId, ...attendeeIds];
  const moved =
    booking.spaceId !== previous.spaceId || bookingLine(booking) !== bookingLine(previous);
  const joinsOrLeaves = (id) => takesPart(booking, id) !== takesPart(previous, id);
  const everyone = [...attendeeIds, ...previous.attendeeIds];
  return [ownerId, ...everyone.filter((id) => moved || joinsOrLeaves(id))];
}

/**
 * Logs what happened to a booking, and tells each of its people who did not do it themselves.
 * An edit passes `previous`, the booking as it was. With `tx.quiet`, the caller words the notices.
 */
export function announce(tx, event, booking, { reason, audience, previous } = {}) {
  const summary = bookingLine(booking);
  const { id, orgId, ownerId } = booking;
  tx.log(`booking.${event}`, { orgId, personId: ownerId, targetId: id, summary });
  tx.staleIn(orgId, [booking, previous].filter(Boolean).flatMap(bookingTopics));
  // Takes a reminder out of the inbox as soon as it has been answered.
  if (currentReminder(previous ?? booking, tx.now)) tx.runSoon('withdraw-reminders');
  if (tx.quiet) return;
  const body = [`${summary}.`, tx.caller && `By ${tx.caller.name}.`, reason]
    .filter(Boolean)
    .join(' ');
  for (const userId of new Set(audience ?? concerned(booking, previous))) {
    if (userId === tx.caller?.id || alreadyTold(tx, userId, booking)) continue;
    const stillOnIt = takesPart(booking, userId);
    const news = previous && !takesPart(previous, userId) ? 'created' : event;
    tx.notify(userId, {
      kind: `booking.${news}`,
      title: stillOnIt ? TITLES[news](booking) : 'You were taken off a booking',
      body,
      link: stillOnIt ? `/bookings/${id}` : '/bookings',
      mail: news !== 'checked_in',
    });
  }
}
