import { spacesTopic } from '@hereabouts/domain/liveTopics';
import { MAX_PAGE } from '@hereabouts/domain/schemas/common';
import { dateIn } from '@hereabouts/domain/time';
import { useQuery } from '@tanstack/react-query';
import { fetchSpace, fetchSpaces } from '../api/spacesApi';
import { useSite } from './useAccount';
import { useLive } from './useLive';
import { usePagedQuery } from './usePagedQuery';

/** Follows bookings at one site, or one of its floors, on the day of `startAt`. */
function useLiveSpaces(key, params) {
  const { siteId, floorId, startAt } = params;
  const site = useSite(siteId);
  useLive(
    [...key, params],
    site ? [spacesTopic(floorId ?? siteId, dateIn(startAt, site.timezone))] : [],
  );
}

export function useSpaceSearch(search, options) {
  useLiveSpaces(['spaces'], search);
  return usePagedQuery(['spaces'], fetchSpaces, search, options);
}

async function fetchEverySpace(params, cursor) {
  const { items, nextCursor } = await fetchSpaces({ ...params, cursor, limit: MAX_PAGE });
  return nextCursor ? [...items, ...(await fetchEverySpace(params, nextCursor))] : items;
}

/** Every space on a floor, of any kind, with its availability in a range. */
export function useFloorSpaces({ id, siteId }, { startAt, endAt }, options) {
  const params = { siteId, floorId: id, startAt, endAt };
  useLiveSpaces(['spaces', 'floor'], params);
  return useQuery({
    queryKey: ['spaces', 'floor', params],
    queryFn: () => fetchEverySpace(params),
    ...options,
  });
}

export const useSpace = (id, { startAt, endAt }) =>
  useQuery({
    queryKey: ['spaces', 'one', id, startAt, endAt],
    queryFn: () => fetchSpace(id, { startAt, endAt }),
  });
