import { isActive } from '@hereabouts/domain/bookingRules';
import { withEdits } from '@hereabouts/domain/planQueue';
import { displacedBookings } from '@hereabouts/domain/planRules';
import { isOnline } from '../api/connection';
import { serverNow } from '../api/serverClock';
import { useConfirm } from '../context/ConfirmContext';
import { usePlanQueue } from '../context/PlanQueueContext';
import { useAccount } from './useAccount';
import { useBookingList } from './useBookings';
import { cancellationQuestion, useCancellationConsent } from './useCancellationConsent';
import { useChange } from './useChange';

// An edit always comes after the plan that it was made on, whatever is left of the clock's error.
const editTime = (plan) => new Date(Math.max(serverNow(), new Date(plan.updatedAt))).toISOString();

/**
 * Takes `{ plan, fields }`: the day as it was shown, and the form's values. Every edit goes through
 * the queue. It gives the saved plan, which is marked `waiting` until the server has it.
 */
export function useSaveDayPlan() {
  const queue = usePlanQueue();
  const confirm = useConfirm();
  const { user } = useAccount();
  const upcoming = useBookingList('upcoming').data?.items ?? [];

  const saveOnline = useCancellationConsent(
    async ({ plan, ...edit }) => (await queue.submit(edit)) ?? withEdits(plan, [{ edit }]),
  );

  // The server cannot ask about cancellations now, so the cache does, and the answer goes along.
  async function saveOffline({ plan, ...edit }) {
    const next = withEdits(plan, [{ edit }]);
    const moves = next.status !== plan.status || next.siteId !== plan.siteId;
    const held = upcoming.filter((one) => one.ownerId === user.id && isActive(one, serverNow()));
    const displaced = moves ? displacedBookings(held, next) : [];
    const cancelBookings = displaced.length > 0;
    if (cancelBookings && !(await confirm(cancellationQuestion(displaced)))) return null;
    await queue.add({ ...edit, cancelBookings });
    return next;
  }

  async function save({ plan, fields }) {
    const request = { ...fields, plan, date: plan.date, updatedAt: editTime(plan) };
    const saved = await (isOnline() ? saveOnline(request) : saveOffline(request));
    if (!saved) await queue.dismissRefusal(plan.date);
    return saved;
  }

  // The queue refreshes what an edit changes, whenever that edit arrives.
  return useChange(save, { stale: [], inline: true });
}
