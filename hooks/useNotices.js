import { useLinkTo } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { fetchNotices, postAllRead, postDeviceToken, postNoticeRead } from '../api/noticesApi';
import { useDevice } from '../context/DeviceContext';
import { reportChange } from '../services/queryClient';
import { useRunningLate } from './useBookings';
import { refreshRoots, useChange } from './useChange';
import { usePagedQuery } from './usePagedQuery';

// Home's reply carries the unread count.
const stale = ['notices', 'today'];

export const useInbox = () => usePagedQuery(['notices'], fetchNotices, {});

export const useMarkAllRead = () => useChange(postAllRead, { stale });

/** Gives a function that opens what a notice is about, and marks it as read. */
export function useOpenNotice() {
  const client = useQueryClient();
  const linkTo = useLinkTo();
  // Without a connection the notice just stays unread, which needs no error.
  const { mutate: markRead } = useMutation({
    mutationFn: postNoticeRead,
    onSuccess: () => refreshRoots(client, stale),
  });
  return ({ id, link, readAt }) => {
    if (id && !readAt) markRead(id);
    try {
      linkTo(link);
    } catch {
      // A newer server can name a screen that this version of the app lacks.
      linkTo('/inbox');
    }
  };
}

/** Registers with the push channel, shows what comes through it, and answers taps. */
export function useIncomingNotices() {
  const client = useQueryClient();
  const { pushChannel, notifier } = useDevice();
  const open = useOpenNotice();
  const runningLate = useRunningLate();

  const { mutate: register } = useMutation({
    async mutationFn() {
      const device = { pushToken: await pushChannel.register(), platform: Platform.OS };
      await reportChange(client, 'device', device, postDeviceToken);
    },
    retry: (_tries, error) => !(error.status < 500),
  });
  useEffect(() => {
    if (pushChannel) register();
  }, [pushChannel, register]);

  const onMessage = useEffectEvent((notice) => {
    if (notifier && AppState.currentState === 'background') return notifier.show(notice);
    return Toast.show({
      type: 'notice',
      props: { notice },
      visibilityTime: 6000,
      onPress() {
        Toast.hide();
        open(notice);
      },
    });
  });
  useEffect(() => pushChannel?.onMessage((notice) => onMessage(notice)), [pushChannel]);

  const onTap = useEffectEvent(({ notice, late }) => {
    open(notice);
    if (late) runningLate.mutate({ id: notice.bookingId, startAt: notice.lateFrom });
  });
  useEffect(() => notifier?.onTap((tap) => onTap(tap)), [notifier]);
}
