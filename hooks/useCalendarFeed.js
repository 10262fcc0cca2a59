import { useQuery } from '@tanstack/react-query';
import { deleteFeed, feedAddress, fetchFeed, postFeed } from '../api/calendarFeedApi';
import { useChange } from './useChange';

const stale = ['calendarFeed'];

export const useCalendarFeed = () => useQuery({ queryKey: stale, queryFn: fetchFeed });

/** Gives the new address. It is a secret, so it is never put in a query, which might be stored. */
export const useIssueFeed = () =>
  useChange(() => postFeed().then(feedAddress), { stale, inline: true });

export const useRevokeFeed = () =>
  useChange(deleteFeed, { stale, done: 'Calendar feed turned off', inline: true });
