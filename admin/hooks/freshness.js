/** Options for a query that follows other people's changes while its page is in view. */
export const KEPT_FRESH = { staleTime: 0, refetchInterval: 15_000 };
