import { useNavigation, useRoute } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

export const PAGE_SIZE = 25;

const pageParam = (page) => ({ page: page > 1 ? String(page) : undefined });

/**
 * The state of a DataTable, kept in the page's address. `fetchPage` gets `q`, `sort`, `order`,
 * `limit`, `cursor` and the filters, and gives `{ items, total }`. `defaults` holds the first
 * `sort` and `order`, and names each filter with its first value, which may be undefined.
 */
export function useTable(key, fetchPage, defaults = {}) {
  const { setParams } = useNavigation();
  const { params = {} } = useRoute();
  const { sort: firstSort, order: firstOrder = 'asc', ...firstFilters } = defaults;
  const { q, sort = firstSort, order = firstOrder } = params;
  const names = Object.keys(firstFilters);
  const filters = Object.fromEntries(
    names.map((name) => [name, params[name] ?? firstFilters[name]]),
  );
  const page = Math.max(1, Number.parseInt(params.page, 10) || 1);

  const request = { ...filters, q, sort, order, limit: PAGE_SIZE, cursor: (page - 1) * PAGE_SIZE };
  const query = useQuery({
    queryKey: [...key, request],
    queryFn: () => fetchPage(request),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });

  const lastPage = Math.max(1, Math.ceil((query.data?.total ?? 0) / PAGE_SIZE));
  const pastTheEnd = query.isSuccess && !query.isFetching && page > lastPage;
  useEffect(() => {
    if (pastTheEnd) setParams(pageParam(lastPage));
  }, [pastTheEnd, lastPage, setParams]);

  const filter = (changes) => setParams({ ...changes, page: undefined });

  // The search box holds its own text, and starts afresh when this count changes.
  const [resets, setResets] = useState(0);
  function reset() {
    filter(Object.fromEntries(['q', 'sort', 'order', ...names].map((name) => [name, undefined])));
    setResets(resets + 1);
  }

  return {
    query,
    filters,
    filter,
    narrowed: Boolean(q) || names.some((name) => filters[name] !== firstFilters[name]),
    q,
    reset,
    resets,
    sort,
    order,
    sortBy: (next) =>
      filter({ sort: next, order: next === sort && order === 'asc' ? 'desc' : 'asc' }),
    page,
    lastPage,
    turnTo: (next) => setParams(pageParam(next)),
  };
}
