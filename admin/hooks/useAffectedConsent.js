import { bookingLine, counted } from '@hereabouts/domain/wording';
import { useCancellationConsent } from '../../hooks/useCancellationConsent';

const MAX_LISTED = 6;

const countUp = (bookings) => ({
  people: new Set(bookings.flatMap(({ ownerId, attendeeIds }) => [ownerId, ...attendeeIds])).size,
  bookings: bookings.length,
});

/** A refusal that concerns too many bookings to list them all counts them in `affected`. */
function affectedQuestion(bookings, { affected = countUp(bookings) } = {}) {
  const { people, officeDays } = affected;
  const unlisted = affected.bookings - MAX_LISTED;
  const goingRemote = officeDays ? ` ${counted(officeDays, 'office day')} will become remote.` : '';
  return {
    title:
      affected.bookings > 0
        ? `Cancel ${counted(affected.bookings, 'booking')}?`
        : `Cancel ${counted(officeDays, 'office day')}?`,
    message: `This affects ${counted(people, 'person', 'people')}.${goingRemote}`,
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
