import { useInfiniteQuery } from '@tanstack/react-query';

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

export const pagedQuery = (key, fetchPage, params) => ({
  queryKey: [...key, params],
  queryFn: ({ pageParam }) => fetchPage({ ...params, cursor: pageParam }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

/** A list call, page by page. `data` looks like one reply that holds every item loaded so far. */
export const usePagedQuery = (key, fetchPage, params, options) =>
  useInfiniteQuery({ ...pagedQuery(key, fetchPage, params), select: joinPages, ...options });
