import { useQuery } from '@tanstack/react-query';
import { fetchSpace, fetchSpaces } from '../api/spacesApi';
import { usePagedQuery } from './usePagedQuery';

export const useSpaceSearch = (search, options) =>
  usePagedQuery(['spaces'], fetchSpaces, search, options);

export const useSpace = (id) =>
  useQuery({ queryKey: ['space', id], queryFn: () => fetchSpace(id) });
