import { colleagueTopic, weekTopic } from '@hereabouts/domain/liveTopics';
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
import { useLive } from './useLive';
import { usePagedQuery } from './usePagedQuery';

/** Takes `{ q, scope, from, siteId, date, limit }`. The last results stay while the next load. */
export function usePeopleSearch({ q, ...filter }, options) {
  const params = {
    // Favourites come whole, since Schedule counts them from the same reply.
    ...(filter.scope === 'favourites' && { limit: MAX_FAVOURITES }),
    ...filter,
    q: q || undefined,
  };
  const shownDate = filter.from ?? filter.date;
  useLive(['people', 'list', params], shownDate ? [weekTopic(shownDate)] : []);
  return usePagedQuery(['people', 'list'], fetchPeople, params, {
    placeholderData: keepPreviousData,
    ...options,
  });
}

export function useColleague(id, from) {
  const queryKey = ['people', 'one', id, from];
  useLive(queryKey, [colleagueTopic(id)]);
  return useQuery({
    queryKey,
    queryFn: () => fetchColleague(id, { from }),
    placeholderData: (previous) => (previous?.id === id ? previous : undefined),
  });
}

export function useHeadCounts(from) {
  const queryKey = ['people', 'headCounts', from];
  useLive(queryKey, [weekTopic(from)]);
  return useQuery({
    queryKey,
    queryFn: () => fetchHeadCounts({ from }),
    placeholderData: keepPreviousData,
  });
}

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
