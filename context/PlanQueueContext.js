import { createContext, useContext, useSyncExternalStore } from 'react';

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
  return useSyncExternalStore(subscribe, entries);
}
