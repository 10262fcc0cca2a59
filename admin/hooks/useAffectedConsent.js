import { bookingLine, counted } from '@hereabouts/domain/wording';
import { useConfirm } from '../../context/ConfirmContext';
import { useCancellationConsent } from '../../hooks/useCancellationConsent';
import { useChange } from '../../hooks/useChange';

const MAX_LISTED = 6;

const countUp = (bookings) => ({
  people: new Set(bookings.flatMap(({ ownerId, attendeeIds }) => [ownerId, ...attendeeIds])).size,
  bookings: bookings.length,
});

/** A refusal that concerns too many bookings to list them all counts them in `affected`. */
function costOf({ bookings, affected = countUp(bookings) }) {
  const { people, officeDays } = affected;
  if (people === 0) return null;
  const unlisted = affected.bookings - MAX_LISTED;
  const goingRemote = officeDays ? ` ${counted(officeDays, 'office day')} will become remote.` : '';
  return {
    lost:
      affected.bookings > 0
        ? counted(affected.bookings, 'booking')
        : counted(officeDays, 'office day'),
    message: `This affects ${counted(people, 'person', 'people')}.${goingRemote}`,
    lines: [
      ...bookings.slice(0, MAX_LISTED).map(bookingLine),
      ...(unlisted > 0 ? [`and ${unlisted} more`] : []),
    ],
  };
}

function affectedQuestion(_bookings, refusal) {
  const { lost, ...details } = costOf(refusal);
  return {
    title: `Cancel ${lost}?`,
    ...details,
    confirmLabel: 'Cancel and continue',
    cancelLabel: 'Go back',
    danger: true,
  };
}

/** Wraps an admin's call that may cancel other people's bookings, and first says how many. */
export const useAffectedConsent = (send) => useCancellationConsent(send, affectedQuestion);

const withCost = (question, { lost, message, lines }) => ({
  ...question,
  title: question.title.replace(/\?$/, ` and cancel ${lost}?`),
  message: `${question.message}\n\n${message}`,
  lines,
});

/** A change that always needs a yes. `ask(request, question)` adds what it cancels to the question. */
export function useRemoval(send, options) {
  const confirm = useConfirm();
  // Someone may make the first booking while the question is open.
  const { mutate: remove, isPending } = useChange(useAffectedConsent(send), options);
  const asking = useChange(
    ({ request, question }) =>
      send({ ...request, askFirst: true }).catch(async (refusal) => {
        if (refusal.code !== 'confirm_cancellation') throw refusal;
        const cost = costOf(refusal);
        if (await confirm(cost ? withCost(question, cost) : question))
          remove({ ...request, cancelBookings: Boolean(cost) });
        return null;
      }),
    { stale: options.stale },
  );
  return { isPending, ask: (request, question) => asking.mutate({ request, question }) };
}
