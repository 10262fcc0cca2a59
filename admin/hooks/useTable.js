import { useNavigation, useRoute } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { KEPT_FRESH } from './freshness';

export const PAGE_SIZE = 25;

// An address can also give a name twice, or with no value.
const plainWords = (params = {}) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => typeof value === 'string'));

/**
 * A table's search, order, filters and page, kept in the page's address. `defaults` holds the first
 * `sort` and `order`, and names each filter with its first value, which may be undefined.
 */
export function useTableView(defaults) {
  const { setParams } = useNavigation();
  const params = plainWords(useRoute().params);
  const { sort: firstSort, order: firstOrder = 'asc', ...firstFilters } = defaults;
  const { q, sort = firstSort, order = firstOrder } = params;
  const names = Object.keys(firstFilters);
  const filters = Object.fromEntries(
    names.map((name) => [name, params[name] ?? firstFilters[name]]),
  );
  const page = Math.max(1, Number.parseInt(params.page, 10) || 1);

  const filter = (changes) => setParams({ ...changes, page: undefined });
  const turnTo = useCallback(
    (next) => setParams({ page: next > 1 ? String(next) : undefined }),
    [setParams],
  );

  // The search box holds its own text, and starts afresh when this count changes.
  const [resets, setResets] = useState(0);
  function reset() {
    filter(Object.fromEntries(['q', 'sort', 'order', ...names].map((name) => [name, undefined])));
    setResets(resets + 1);
  }

  return {
    request: { ...filters, q, sort, order, limit: PAGE_SIZE, cursor: (page - 1) * PAGE_SIZE },
    filters,
    filter,
    /** The props of an input that sets one filter. */
    inputFor: (name) => ({ value: filters[name], onChange: (value) => filter({ [name]: value }) }),
    narrowed: Boolean(q) || names.some((name) => filters[name] !== firstFilters[name]),
    q,
    reset,
    resets,
    sort,
    order,
    sortBy: (next) =>
      filter({ sort: next, order: next === sort && order === 'asc' ? 'desc' : 'asc' }),
    page,
    turnTo,
  };
}

/** What a DataTable takes. `fetchPage` gets the view's `request`, and gives `{ items, total }`. */
export function useTable(key, fetchPage, defaults) {
  const view = useTableView(defaults);
  const query = useQuery({
    queryKey: [...key, view.request],
    queryFn: () => fetchPage(view.request),
    placeholderData: keepPreviousData,
    ...KEPT_FRESH,
  });
  return { ...view, query };
}
