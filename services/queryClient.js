import { QueryClient } from '@tanstack/react-query';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { staleTime: 15_000, retry: false, networkMode: 'always' },
      // A paused mutation would fire later by itself, and book a desk that nobody wants by then.
      mutations: { networkMode: 'always' },
    },
  });
