import { bookingLine } from '@hereabouts/domain/wording';
import { useConfirm } from '../context/ConfirmContext';

export function cancellationQuestion(bookings) {
  const noun = bookings.length === 1 ? 'booking' : 'bookings';
  return {
    title: `Cancel your ${noun}?`,
    message: 'This change cancels:',
    lines: bookings.map(bookingLine),
    confirmLabel: `Cancel ${noun} and continue`,
    cancelLabel: `Keep ${noun}`,
    danger: true,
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
      const agreed = await confirm(question(error.bookings));
      return agreed ? send({ ...request, cancelBookings: true }) : null;
    }
  };
}
