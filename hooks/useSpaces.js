import { MAX_PAGE } from '@hereabouts/domain/schemas/common';
import { useQuery } from '@tanstack/react-query';
import { fetchSpace, fetchSpaces } from '../api/spacesApi';
import { usePagedQuery } from './usePagedQuery';

export const useSpaceSearch = (search, options) =>
  usePagedQuery(['spaces'], fetchSpaces, search, options);

async function fetchEverySpace(params, cursor) {
  const { items, nextCursor } = await fetchSpaces({ ...params, cursor, limit: MAX_PAGE });
  return nextCursor ? [...items, ...(await fetchEverySpace(params, nextCursor))] : items;
}

/** Every space on a floor, of any kind, with its availability in a range. */
export function useFloorSpaces({ id, siteId }, { startAt, endAt }, options) {
  const params = { siteId, floorId: id, startAt, endAt };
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
