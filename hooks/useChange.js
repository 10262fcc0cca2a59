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

export async function refreshRoots(client, roots) {
  const isUnder = ({ queryKey }) => roots.includes(queryKey[0]);
  // A query's first fetch would otherwise be joined, though it may be from before the change.
  await client.cancelQueries({
    fetchStatus: 'fetching',
    predicate: (query) => isUnder(query) && query.state.data === undefined,
  });
  await client.invalidateQueries({ predicate: isUnder });
}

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
