import {
  LAYOUT_TOPIC,
  dayTopic,
  personTopic,
  spreadRefetches,
} from '@hereabouts/domain/liveTopics';
import { useFocusEffect } from '@react-navigation/native';
import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { onLive, openLiveSocket, watchTopics } from '../api/liveSocket';
import { useSignIn } from '../context/SignInContext';
import { afterTap } from '../utils/afterTap';

const OWN_DATA = [
  'today',
  'dayPlans',
  'bookings',
  'timeOff',
  'notices',
  'serviceRequests',
  'waitlist',
  'usualWeek',
];
const LAYOUT_DATA = ['account', 'spaces'];

const under = (roots) => ({ predicate: ({ queryKey }) => roots.includes(queryKey[0]) });

// Cancelling a fetch for each new event could starve a slow connection.
const JOIN_FETCH = { cancelRefetch: false };

// A fetch under way may be from before the change, so another follows it.
async function refresh(client, filters) {
  const refetch = () => client.invalidateQueries(filters, JOIN_FETCH);
  if (client.isFetching(filters) > 0) await refetch();
  await refetch();
}

function refreshOnArrival(client, filters) {
  const replies = () => client.getQueryCache().findAll(filters)[0]?.state.dataUpdateCount;
  const before = replies();
  afterTap(() => replies() === before && client.invalidateQueries(filters, JOIN_FETCH));
}

/** Refreshes queries when one of `topics` goes stale. */
function follow(client, topics, filters) {
  const { plan, stop } = spreadRefetches(() => refresh(client, filters));
  const stopStale = onLive('stale', (event) => topics.includes(event.topic) && plan(event));
  const stopCatchUp = onLive('catchUp', plan);
  return () => {
    stop();
    stopStale();
    stopCatchUp();
  };
}

/** Opens the signed-in person's socket, and keeps their own data fresh on every screen. */
export function useLiveSocket() {
  const client = useQueryClient();
  const { token, userId } = useSignIn();
  // The reply for the account says why: signed out, or blocked.
  useEffect(
    () => openLiveSocket(token, () => refresh(client, { queryKey: ['account'] })),
    [client, token],
  );
  useEffect(() => follow(client, [personTopic(userId)], under(OWN_DATA)), [client, userId]);
  useEffect(() => follow(client, [LAYOUT_TOPIC], under(LAYOUT_DATA)), [client]);
}

/**
 * While its screen is focused, keeps the query at `queryKey` in step with `topics`. With
 * `fetchedAtLaunch`, the first focus does not fetch it again.
 */
export function useLive(queryKey, topics, { fetchedAtLaunch = false } = {}) {
  const isCurrent = useRef(fetchedAtLaunch);
  const client = useQueryClient();
  const [hash, names] = [hashKey(queryKey), topics.join()];
  const filters = useMemo(() => ({ predicate: ({ queryHash }) => queryHash === hash }), [hash]);
  // Whatever the cache holds, nobody was watching it until now.
  useFocusEffect(
    useCallback(() => {
      if (!isCurrent.current) refreshOnArrival(client, filters);
      isCurrent.current = false;
    }, [client, filters]),
  );
  useFocusEffect(
    useCallback(() => {
      if (!names) return undefined;
      const watched = names.split(',');
      const stops = [watchTopics(watched), follow(client, watched, filters)];
      return () => stops.forEach((stop) => stop());
    }, [client, filters, names]),
  );
}

/** Home shows who is in, and desks that someone else may take. */
export function useLiveToday(today) {
  const dates = new Set([today?.date, today?.suggestedFor?.date]);
  useLive(['today'], [...dates].filter(Boolean).map(dayTopic), { fetchedAtLaunch: true });
}
