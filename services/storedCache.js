import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey } from '@tanstack/react-query';
import { clockOffset, restoreClock } from '../api/serverClock';
import { afterTap } from '../utils/afterTap';
import { createQueryClient } from './queryClient';

// Raise this when a stored reply changes shape: caches in any other format are dropped.
const FORMAT = 1;

// The pass is left out on purpose: its code would be expired by the next start.
const STORED = [
  ['account'],
  ['today'],
  ['dayPlans'],
  ['bookings'],
  ['timeOff', 'own'],
  ['notices'],
  ['waitlist'],
  ['usualWeek'],
  ['reported'],
];

// Android cannot read back an entry over 2 MB, and a character can take three bytes.
const MAX_CHARACTERS = 600_000;

// Whatever its last refresh did, a query comes back as data that is due for another.
const asStored = ({ queryKey, queryHash, queryType, state }) => ({
  queryKey,
  queryHash,
  queryType,
  state: {
    ...state,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

const priority = ({ queryKey, state }) =>
  queryKey[0] === 'account' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;

function serialize({ clientState, ...cache }) {
  let room = MAX_CHARACTERS;
  const queries = clientState.queries
    .map(asStored)
    .sort((one, other) => priority(other) - priority(one))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { queries }, clockOffset: clockOffset() });
}

function deserialize(stored) {
  const cache = JSON.parse(stored);
  restoreClock(cache.clockOffset);
  return cache;
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'hereabouts.cache',
  throttleTime: 250,
  serialize: (cache) => afterTap(() => serialize(cache)),
  deserialize,
});

export const forgetStoredCache = persister.removeClient;

/** A query client, and the options that keep it on the phone for this one person. */
export function createStoredCache(userId) {
  const client = createQueryClient();
  for (const key of STORED) client.setQueryDefaults(key, { gcTime: Infinity });
  // The default stores only queries whose last fetch worked, so going offline would empty it.
  const shouldDehydrateQuery = ({ queryKey, state }) =>
    STORED.some((key) => partialMatchKey(queryKey, key)) && Boolean(state.data);
  return {
    client,
    persistOptions: {
      persister,
      maxAge: Infinity,
      buster: `${FORMAT}:${userId}`,
      dehydrateOptions: { shouldDehydrateQuery },
    },
  };
}
