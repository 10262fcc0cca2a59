import { bookingLine, counted } from '@hereabouts/domain/wording';
import { useCancellationConsent } from '../../hooks/useCancellationConsent';

const MAX_LISTED = 6;

function affectedQuestion(bookings) {
  const people = new Set(bookings.flatMap(({ ownerId, attendeeIds }) => [ownerId, ...attendeeIds]));
  const unlisted = bookings.length - MAX_LISTED;
  return {
    title: `Cancel ${counted(bookings.length, 'booking')}?`,
    message: `This affects ${counted(people.size, 'person', 'people')}.`,
    lines: [
      ...bookings.slice(0, MAX_LISTED).map(bookingLine),
      ...(unlisted > 0 ? [`and ${unlisted} more`] : []),
    ],
    confirmLabel: 'Cancel and continue',
    cancelLabel: 'Go back',
    danger: true,
  };
}

/** Wraps an admin's call that may cancel other people's bookings, and first says how many. */
export const useAffectedConsent = (send) => useCancellationConsent(send, affectedQuestion);
