import { addDays, weekOf } from '@hereabouts/domain/time';
import { useQuery } from '@tanstack/react-query';
import { fetchDayPlans } from '../api/dayPlansApi';
import { weekKey } from './useDayPlans';
import { useTodayDate } from './useToday';

const DAYS = 5 * 7;

/** Keeps this week and the next four in the cache, with one call, so that they open offline. */
export function useWeeksAhead() {
  const { from } = weekOf(useTodayDate());
  useQuery({
    queryKey: ['dayPlans', 'ahead', from],
    async queryFn({ client, signal }) {
      const { items } = await fetchDayPlans({ from, to: addDays(from, DAYS - 1), limit: DAYS });
      // An aborted fetch was overtaken by a change, so its days are out of date.
      for (let first = 0; first < items.length && !signal.aborted; first += 7) {
        const days = items.slice(first, first + 7);
        client.setQueryData(weekKey(days[0].date), { items: days, nextCursor: null });
      }
      return null;
    },
  });
}
