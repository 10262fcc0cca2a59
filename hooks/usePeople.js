import { MAX_FAVOURITES } from '@hereabouts/domain/schemas/people';
import { weekOf } from '@hereabouts/domain/time';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  deleteFavourite,
  fetchColleague,
  fetchHeadCounts,
  fetchPeople,
  putFavourite,
} from '../api/peopleApi';
import { useChange } from './useChange';
import { usePagedQuery } from './usePagedQuery';

/** Takes `{ q, scope, from, siteId, date, limit }`. The last results stay while the next load. */
export const usePeopleSearch = ({ q, ...filter }, options) =>
  usePagedQuery(
    ['people', 'list'],
    fetchPeople,
    // Favourites come whole, since Schedule counts them from the same reply.
    {
      ...(filter.scope === 'favourites' && { limit: MAX_FAVOURITES }),
      ...filter,
      q: q || undefined,
    },
    { placeholderData: keepPreviousData, ...options },
  );

export const useColleague = (id, from) =>
  useQuery({
    queryKey: ['people', 'one', id, from],
    queryFn: () => fetchColleague(id, { from }),
    placeholderData: (previous) => (previous?.id === id ? previous : undefined),
  });

export const useHeadCounts = (from) =>
  useQuery({
    queryKey: ['people', 'headCounts', from],
    queryFn: () => fetchHeadCounts({ from }),
    placeholderData: keepPreviousData,
  });

/** The favourites who are in an office on `date`: at `siteId`, or without one at any site. */
export function useFavouritesIn({ date, siteId }) {
  const filter = { scope: 'favourites', from: weekOf(date).from };
  const isIn = (day) =>
    day.date === date && day.status === 'office' && (!siteId || day.siteId === siteId);
  return usePeopleSearch(filter).data?.items.filter(({ days }) => days.some(isIn)) ?? [];
}

// Favourites also order Home's faces and weigh in suggestions.
export const useFlipFavourite = () =>
  useChange(({ id, favourite }) => (favourite ? deleteFavourite(id) : putFavourite(id)), {
    stale: ['people', 'today', 'spaces'],
  });
