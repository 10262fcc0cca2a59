import { bookingLine } from '@hereabouts/domain/wording';

const TITLES = {
  created: () => 'A booking was made for you',
  edited: () => 'Your booking was changed',
  checked_in: () => 'You were checked in',
  cancelled: () => 'Your booking was cancelled',
  completed: () => 'Your booking was ended',
  released: ({ space }) => `Your ${space.type === 'desk' ? 'desk' : 'booking'} was released`,
};

/** Logs what happened to a booking, and tells each of its people who did not do it themselves. */
export function announce(tx, event, booking, { reason, audience } = {}) {
  const summary = bookingLine(booking);
  const { id, orgId, ownerId, attendeeIds } = booking;
  tx.log(`booking.${event}`, { orgId, personId: ownerId, targetId: id, summary });
  const body = [`${summary}.`, tx.caller && `By ${tx.caller.name}.`, reason]
    .filter(Boolean)
    .join(' ');
  for (const userId of new Set(audience ?? [ownerId, ...attendeeIds])) {
    if (userId === tx.caller?.id) continue;
    const stillOnIt = userId === ownerId || attendeeIds.includes(userId);
    tx.notify(userId, {
      kind: `booking.${event}`,
      title: stillOnIt ? TITLES[event](booking) : 'You were taken off a booking',
      body,
      link: stillOnIt ? `/bookings/${id}` : '/bookings',
    });
  }
}
