import { fetchLaunch } from '../api/accountApi';
import { pagedQuery } from './usePagedQuery';
import { weeksAheadQuery } from './useWeeksAhead';

/**
 * Starts every query that the app opens with, on one request. Call it before the screens mount:
 * they join these fetches, and from then on refresh each query through its own route.
 */
export function launch(client) {
  const reply = fetchLaunch();
  const part = (name) => async () => (await reply)[name];
  const queries = [
    { queryKey: ['account'], queryFn: part('account') },
    { queryKey: ['today'], queryFn: part('today') },
    { queryKey: ['bookings', 'reminders'], queryFn: part('reminders') },
    weeksAheadQuery(part('dayPlans')),
  ];
  const lists = [
    pagedQuery(['bookings', 'list'], part('bookings'), { when: 'upcoming' }),
    pagedQuery(['timeOff', 'approvals'], part('approvals'), { state: 'pending' }),
  ];
  // A failure shows on each query.
  Promise.allSettled([
    ...queries.map((query) => client.query({ ...query, staleTime: 0 })),
    ...lists.map((list) => client.infiniteQuery({ ...list, staleTime: 0, pages: 1 })),
  ]);
}
