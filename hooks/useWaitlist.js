import { MINUTE } from '@hereabouts/domain/time';
import { useQuery } from '@tanstack/react-query';
import { deleteWaitlistEntry, fetchWaitlist, postWaitlist } from '../api/waitlistApi';
import { SCHEDULE_DATA, useChange } from './useChange';

/** What the person waits for. Nobody is told each time that a line moves up, so it asks. */
export const useWaiting = () =>
  useQuery({
    queryKey: ['waitlist'],
    queryFn: fetchWaitlist,
    refetchInterval: ({ state }) => state.data?.items.length > 0 && MINUTE / 2,
  }).data?.items ?? [];

export const useJoinWaitlist = () =>
  useChange(postWaitlist, { stale: SCHEDULE_DATA, inline: true });

export const useLeaveWaitlist = () =>
  useChange(deleteWaitlistEntry, { stale: SCHEDULE_DATA, done: 'You left the waitlist' });
