import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

/** Any call can be the first to meet a lapsed subscription, and the account's decides the screen. */
export function recheckAccount(client, error) {
  if (error.status === 403) {
    client.invalidateQueries({ queryKey: ['account'] }, { cancelRefetch: false });
  }
}

/** Sends `value`, unless it is what this sign-in last reported under `name`, in any run. */
export async function reportChange(client, name, value, send) {
  const [key, report] = [['reported', name], JSON.stringify(value)];
  if (client.getQueryData(key) === report) return;
  // If the reply is lost, the server may hold either value.
  client.removeQueries({ queryKey: key });
  await send(value);
  client.setQueryData(key, report);
}

/**
 * A query's result with other `data`. Spreading the result would read all of its fields, and so
 * draw the screen again at the start and the end of every refresh.
 */
export const withData = (query, data) => ({
  data,
  error: query.error,
  refetch: query.refetch,
  get isFetching() {
    return query.isFetching;
  },
});

export function createQueryClient() {
  const client = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => queryKey[0] !== 'account' && recheckAccount(client, error),
    }),
    mutationCache: new MutationCache({ onError: (error) => recheckAccount(client, error) }),
    defaultOptions: {
      // A paused query would look like an endless spinner.
      queries: { staleTime: 15_000, retry: false, networkMode: 'always', refetchOnReconnect: true },
      // A paused mutation would fire later by itself, and book a desk that nobody wants by then.
      mutations: { networkMode: 'always' },
    },
  });
  return client;
}
