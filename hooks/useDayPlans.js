import { unplannedDay } from '@hereabouts/domain/planRules';
import { weekOf } from '@hereabouts/domain/time';
import { useQuery } from '@tanstack/react-query';
import { fetchDayPlans, fetchPlacesLeft, putDayPlan } from '../api/dayPlansApi';
import { serverNow } from '../api/serverClock';
import { useAccount } from './useAccount';
import { useCancellationConsent } from './useCancellationConsent';
import { SCHEDULE_DATA, useChange } from './useChange';

export function useWeekPlans(date) {
  const week = weekOf(date);
  return useQuery({ queryKey: ['dayPlans', week.from], queryFn: () => fetchDayPlans(week) });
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

// An edit always comes after the plan that it was made on, whatever is left of the clock's error.
const editTime = (plan) => new Date(Math.max(serverNow(), new Date(plan.updatedAt)));

/** Takes `{ plan, fields }`: the day as it was shown, and the form's values. */
export function useSaveDayPlan() {
  const send = useCancellationConsent(putDayPlan);
  return useChange(
    ({ plan, fields }) => send({ ...fields, date: plan.date, updatedAt: editTime(plan) }),
    {
      stale: SCHEDULE_DATA,
      inline: true,
    },
  );
}
