import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

// A refusal is an answer, which its page shows.
const isOutdated = ({ state: { data, error } }) => Boolean(data && error && !(error.status < 500));

const isKeptFresh = ({ observers }) => observers.some(({ options }) => options.refetchInterval);

/** Whether anything in view is older than it should be. */
export function useRefreshFailed() {
  const cache = useQueryClient().getQueryCache();
  return useSyncExternalStore(
    useCallback((onChange) => cache.subscribe(notifyManager.batchCalls(onChange)), [cache]),
    () => cache.findAll({ predicate: isKeptFresh }).some(isOutdated),
  );
}
