import { useQuery } from '@tanstack/react-query';
import { fetchUsualWeek, putUsualWeek } from '../api/usualWeekApi';
import { SCHEDULE_DATA, useChange } from './useChange';

export const useUsualWeek = () => useQuery({ queryKey: ['usualWeek'], queryFn: fetchUsualWeek });

export const useSaveUsualWeek = (options) =>
  useChange(putUsualWeek, { stale: [...SCHEDULE_DATA, 'usualWeek'], ...options });
