import { weeksAhead } from '@hereabouts/domain/weeksAhead';
import { useQuery } from '@tanstack/react-query';
import { fetchDayPlans } from '../api/dayPlansApi';
import { weekKey } from './useDayPlans';
import { useTodayDate } from './useToday';

/** A query that holds nothing itself, and files the days that it fetches week by week. */
export const weeksAheadQuery = (fetchDays) => ({
  queryKey: ['dayPlans', 'ahead'],
  async queryFn({ client, signal }) {
    const { items } = await fetchDays();
    // An aborted fetch was overtaken by a change, so its days are out of date.
    for (let first = 0; first < items.length && !signal.aborted; first += 7) {
      const days = items.slice(first, first + 7);
      client.setQueryData(weekKey(days[0].date), { items: days, nextCursor: null });
    }
    return null;
  },
});

/** Keeps the coming weeks in the cache, with one call, so that they open offline. */
export function useWeeksAhead() {
  const today = useTodayDate();
  useQuery(weeksAheadQuery(() => fetchDayPlans(weeksAhead(today))));
}
