import { isWaiting } from '@hereabouts/domain/planQueue';
import { longDate } from '@hereabouts/domain/wording';
import { useConfirm } from '../context/ConfirmContext';
import { usePlanQueue } from '../context/PlanQueueContext';
import { useSignIn } from '../context/SignInContext';
import { setChosenHere } from '../services/autoCheckIn';

/** Signs out and leaves nothing of the account on the phone. Asks first if edits would be lost. */
export function useSignOut() {
  const { userId, signOut } = useSignIn();
  const queue = usePlanQueue();
  const confirm = useConfirm();

  return async () => {
    const waiting = queue.entries().filter(isWaiting);
    const dates = [...new Set(waiting.map(({ edit }) => edit.date))].sort();
    const question = {
      title: 'Sign out and lose your changes?',
      message: "Your changes to these days haven't been sent yet:",
      lines: dates.map((date) => longDate(date)),
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      danger: true,
    };
    if (dates.length > 0 && !(await confirm(question))) return;
    await Promise.allSettled([queue.discard(), setChosenHere(userId, false)]);
    await signOut();
  };
}
