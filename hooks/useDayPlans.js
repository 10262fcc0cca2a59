import { withEdits } from '@hereabouts/domain/planQueue';
import { unplannedDay } from '@hereabouts/domain/planRules';
import { weekOf } from '@hereabouts/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { fetchDayPlans, fetchPlacesLeft } from '../api/dayPlansApi';
import { useQueuedEdits } from '../context/PlanQueueContext';
import { useAccount } from './useAccount';

export const weekKey = (date) => ['dayPlans', weekOf(date).from];

/** The server's week, with this phone's queued edits laid over it. */
export function useWeekPlans(date, options) {
  const edits = useQueuedEdits();
  return useQuery({
    queryKey: weekKey(date),
    queryFn: () => fetchDayPlans(weekOf(date)),
    select: useCallback(
      (week) => ({ ...week, items: week.items.map((plan) => withEdits(plan, edits)) }),
      [edits],
    ),
    ...options,
  });
}

/** The plan for a date, which is the default day until its week has loaded. */
export function usePlanOn(date) {
  const { preference } = useAccount();
  const week = useWeekPlans(date);
  const plan = week.data?.items.find((day) => day.date === date) ?? unplannedDay(date, preference);
  return { plan, isPending: week.isPending };
}

export const usePlacesLeft = (date) =>
  useQuery({ queryKey: ['placesLeft', date], queryFn: () => fetchPlacesLeft(date) }).data?.items ??
  [];
