import { MINUTE } from '@hereabouts/domain/time';
import { keepPreviousData } from '@tanstack/react-query';
import { fetchAllBookings, postOversight } from '../api/oversightApi';
import { SCHEDULE_DATA, useChange } from './useChange';
import { usePagedQuery } from './usePagedQuery';

export const useDueBookings = (q) =>
  usePagedQuery(
    ['bookings', 'due'],
    fetchAllBookings,
    { q, show: 'due' },
    { placeholderData: keepPreviousData, refetchInterval: MINUTE },
  );

export const useOversee = (done) => useChange(postOversight, { stale: SCHEDULE_DATA, done });
