import { HOUR } from '@hereabouts/domain/time';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchReminders, putScheduledReminders } from '../api/noticesApi';
import { serverNow } from '../api/serverClock';
import { useDevice } from '../context/DeviceContext';
import { useSignIn } from '../context/SignInContext';
import { reportChange } from '../services/queryClient';

/** `permission` is "granted", "askable" or "denied", and undefined where there is no notifier. */
export function useNotificationPermission() {
  const { notifier } = useDevice();
  const query = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.permission(),
    enabled: Boolean(notifier),
    networkMode: 'always',
    // It can be changed in the phone's settings.
    refetchOnWindowFocus: 'always',
  });
  const asking = useMutation({
    mutationFn: () => notifier.ask(),
    onSettled: () => query.refetch(),
  });
  return { permission: query.data, ask: asking.mutate, hasAsked: !asking.isIdle };
}

const byPhoneClock = (at) => new Date(Date.now() + (new Date(at) - serverNow()));

/** Keeps the phone's reminders in step with the bookings. The server mails any that it lacks. */
export function usePhoneReminders() {
  const { notifier } = useDevice();
  const { permission, ask, hasAsked } = useNotificationPermission();
  const client = useQueryClient();
  const { data, dataUpdatedAt, isSuccess, isStale } = useQuery({
    queryKey: ['bookings', 'reminders'],
    queryFn: fetchReminders,
    enabled: Boolean(notifier),
    staleTime: HOUR,
    refetchOnWindowFocus: 'always',
  });
  // A stored list comes back stale: it may be from before a check-in made with the app closed.
  const reminders = isSuccess && !isStale ? data.items : null;

  const { mutate: report } = useMutation({
    scope: { id: 'reminders' },
    retry: 3,
    mutationFn: async (scheduling) =>
      reportChange(client, 'reminders', await scheduling, putScheduledReminders),
  });
  useEffect(() => {
    if (!reminders || !permission) return;
    const allowed = permission === 'granted' ? reminders : [];
    report(notifier.keepScheduled(allowed.map((each) => ({ ...each, at: byPhoneClock(each.at) }))));
  }, [notifier, reminders, dataUpdatedAt, permission, report]);

  // Asked once there is something to be reminded of, when the question makes sense.
  const shouldAsk = permission === 'askable' && !hasAsked && reminders?.length > 0;
  useEffect(() => {
    if (shouldAsk) ask();
  }, [shouldAsk, ask]);
}

/** Nothing of one person's may ring for the next. */
export function useSilenceWhenSignedOut() {
  const { notifier } = useDevice();
  const { status } = useSignIn();
  useEffect(() => {
    if (status === 'signedOut') notifier?.clear();
  }, [notifier, status]);
}
