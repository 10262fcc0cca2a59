import { fetchActivity } from '../api/activityApi';
import { useTable } from './useTable';

export const useActivityTable = () =>
  useTable(['activity'], fetchActivity, { sort: 'when', order: 'desc', area: undefined });
