import { bookingLine, timeSpan } from '@hereabouts/domain/wording';
import { useConfirm } from '../context/ConfirmContext';

function outcomeLine(booking) {
  const { trimmedTo, site } = booking;
  const outcome = trimmedTo ? `becomes ${timeSpan(trimmedTo, site.timezone)}` : 'is cancelled';
  return `${bookingLine(booking)} ${outcome}`;
}

export function cancellationQuestion(bookings) {
  const noun = bookings.length === 1 ? 'booking' : 'bookings';
  const trims = bookings.some(({ trimmedTo }) => trimmedTo);
  const verb = trims ? 'Change' : 'Cancel';
  return {
    title: `${verb} your ${noun}?`,
    message: trims ? 'You keep your desk for the half that you work.' : 'This change cancels:',
    lines: bookings.map(trims ? outcomeLine : bookingLine),
    confirmLabel: `${verb} ${noun} and continue`,
    cancelLabel: `Keep ${noun}`,
    danger: !trims,
  };
}

/** Wraps a call that may cancel bookings: asks, then sends it again. Gives null on a no. */
export function useCancellationConsent(send, question = cancellationQuestion) {
  const confirm = useConfirm();
  return async (request) => {
    try {
      return await send(request);
    } catch (error) {
      if (error.code !== 'confirm_cancellation') throw error;
      const agreed = await confirm(question(error.bookings, error));
      return agreed ? send({ ...request, cancelBookings: true }) : null;
    }
  };
}
