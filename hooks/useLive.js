import { LAYOUT_TOPIC, dayTopic, personTopic, spacesTopic } from '@hereabouts/domain/liveTopics';
import { useFocusEffect } from '@react-navigation/native';
import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { onLive, openLiveSocket, watchTopics } from '../api/liveSocket';
import { useSignIn } from '../context/SignInContext';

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

/**
 * Refreshes queries when one of `topics` goes stale: at a random moment within the spread that the
 * server gives, and once for all the events that come before that moment.
 */
function follow(client, topics, filters) {
  let timer;
  let dueAt = Infinity;
  function plan({ spreadMs }) {
    if (dueAt <= Date.now() + spreadMs) return;
    const wait = Math.random() * spreadMs;
    dueAt = Date.now() + wait;
    clearTimeout(timer);
    timer = setTimeout(() => {
      dueAt = Infinity;
      refresh(client, filters);
    }, wait);
  }
  const stopStale = onLive('stale', (event) => topics.includes(event.topic) && plan(event));
  const stopCatchUp = onLive('catchUp', plan);
  return () => {
    clearTimeout(timer);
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

/** While its screen is focused, keeps the query at `queryKey` in step with `topics`. */
export function useLive(queryKey, topics) {
  const client = useQueryClient();
  const [hash, names] = [hashKey(queryKey), topics.join()];
  const filters = useMemo(() => ({ predicate: ({ queryHash }) => queryHash === hash }), [hash]);
  // Whatever the cache holds, nobody was watching it until now.
  useFocusEffect(
    useCallback(() => void client.invalidateQueries(filters, JOIN_FETCH), [client, filters]),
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
  const floors = today?.suggestions.map(({ floorId }) =>
    spacesTopic(floorId, today.suggestedFor.date),
  );
  useLive(['today'], today ? [dayTopic(today.date), ...floors] : []);
}
