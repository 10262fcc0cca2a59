import { notifyManager } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';

const NONE = [];

// The console and the signed-out screens have no queue.
export const PlanQueueContext = createContext({
  entries: () => NONE,
  subscribe: () => () => {},
  discard: async () => {},
});

export const usePlanQueue = () => useContext(PlanQueueContext);

/** The day-plan edits that are waiting or were refused. */
export function useQueuedEdits() {
  const { subscribe, entries } = usePlanQueue();
  // Told together with the queries that an edit changes, so that the screens are drawn once.
  const follow = useCallback(
    (onChange) => subscribe(notifyManager.batchCalls(onChange)),
    [subscribe],
  );
  return useSyncExternalStore(follow, entries);
}
