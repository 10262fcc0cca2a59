import { HOUR } from '@hereabouts/domain/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { fetchReminders, putScheduledReminders } from '../api/noticesApi';
import { serverNow } from '../api/serverClock';
import { useDevice } from '../context/DeviceContext';
import { useSignIn } from '../context/SignInContext';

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
  const reported = useRef(null);
  const { data, dataUpdatedAt, isSuccess, isFetchedAfterMount } = useQuery({
    queryKey: ['bookings', 'reminders'],
    queryFn: fetchReminders,
    enabled: Boolean(notifier),
    staleTime: HOUR,
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });
  // A stored list may be from before a check-in that was made with the app closed.
  const reminders = isSuccess && isFetchedAfterMount ? data.items : null;

  const { mutate: report } = useMutation({
    scope: { id: 'reminders' },
    retry: 3,
    async mutationFn(scheduling) {
      const keys = await scheduling;
      if (String(keys) !== reported.current) await putScheduledReminders(keys);
      reported.current = String(keys);
    },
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
