import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';
import { showDone, showFailure } from '../utils/toast';

/** Plans, bookings and free spaces all follow from one another. */
export const SCHEDULE_DATA = [
  'today',
  'dayPlans',
  'placesLeft',
  'bookings',
  'spaces',
  'people',
  'waitlist',
];

export const refreshRoots = (client, roots) =>
  Promise.all(roots.map((root) => client.invalidateQueries({ queryKey: [root] })));

/**
 * A mutation that refreshes the queries under the `stale` roots, after a refusal too, since that
 * means the screen was out of date. `done` is the toast. With `inline`, the screen shows the error.
 * A `send` that gives null was called off by the person.
 */
export function useChange(send, { stale, done, inline, onDone }) {
  const client = useQueryClient();
  const { haptics } = useDevice();
  const refresh = () => refreshRoots(client, stale);
  return useMutation({
    mutationFn: (request) => send(request),
    async onSuccess(result) {
      if (result === null) return;
      onDone?.(result, client);
      haptics?.success();
      if (done) showDone(done);
      await refresh();
    },
    onError(error) {
      if (!inline) showFailure(error);
      refresh();
    },
  });
}
