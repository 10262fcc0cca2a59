import { oneAtATime } from '@hereabouts/domain/oneAtATime';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// A category's id may hold no ":" or "-".
const LATE_CATEGORY = 'checkInReminder';
const LATE_ACTION = 'runningLate';
const CHANNELS = { reminders: 'Check-in reminders', changes: 'Changes and decisions' };

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function declareKinds() {
  await Notifications.setNotificationCategoryAsync(LATE_CATEGORY, [
    // In the foreground, so that the person sees the new start, or why there is none.
    {
      identifier: LATE_ACTION,
      buttonTitle: 'Running late',
      options: { opensAppToForeground: true },
    },
  ]);
  if (Platform.OS !== 'android') return;
  for (const [id, name] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

const contentOf = ({ id, title, body, link, bookingId, lateFrom }) => ({
  title,
  body,
  sound: true,
  // iOS archives this as a property list, which has no null.
  data: Object.fromEntries(
    Object.entries({ id, link, bookingId, lateFrom }).filter(([, value]) => value),
  ),
  ...(lateFrom && { categoryIdentifier: LATE_CATEGORY }),
});

/** Takes back the notifications, coming or already shown, whose request passes `test`. */
async function withdraw(test) {
  const coming = await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of coming.filter(test)) {
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  const shown = await Notifications.getPresentedNotificationsAsync();
  for (const { identifier } of shown.map(({ request }) => request).filter(test)) {
    await Notifications.dismissNotificationAsync(identifier);
  }
}

// One at a time, or an older list could finish after a newer one, or after a sign-out.
const takeTurn = oneAtATime();
const inTurn = (work) => (value) => takeTurn(() => work(value));

export const notifier = {
  async permission() {
    // Android reports "denied" before it has ever asked, so the status alone says too little.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return status;
    return canAskAgain ? 'askable' : 'denied';
  },

  async ask() {
    // Android shows no prompt until a channel exists.
    await declareKinds();
    await Notifications.requestPermissionsAsync();
  },

  /** Makes `reminders` the only ones on the phone, and gives their keys. */
  keepScheduled: inTurn(async (reminders) => {
    const keys = reminders.map(({ key }) => key);
    await declareKinds();
    await withdraw(
      ({ identifier, content }) => content.data?.bookingId && !keys.includes(identifier),
    );
    // Scheduling an identifier again replaces it, which also mends alarms that Android dropped.
    for (const reminder of reminders) {
      // iOS refuses a time that has passed by the moment it is asked.
      if (reminder.at - Date.now() < 1000) continue;
      await Notifications.scheduleNotificationAsync({
        identifier: reminder.key,
        content: contentOf(reminder),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.at,
          channelId: 'reminders',
        },
      });
    }
    return keys;
  }),

  forgetBooking: inTurn((id) => withdraw(({ content }) => content.data?.bookingId === id)),

  clear: inTurn(() => {
    Notifications.clearLastNotificationResponse();
    return withdraw(() => true);
  }),

  show: (notice) =>
    Notifications.scheduleNotificationAsync({
      content: contentOf(notice),
      trigger: { channelId: notice.bookingId ? 'reminders' : 'changes' },
    }),

  /** Calls `handler` with `{ notice, late }` for each tap, from the one that started the app on. */
  onTap(handler) {
    let answered;
    function answer({ actionIdentifier, notification: { request } }) {
      // The tap that starts the app can come both ways.
      if (request.identifier === answered) return;
      answered = request.identifier;
      Notifications.clearLastNotificationResponse();
      // Android leaves a notification in place after a tap on its button.
      Notifications.dismissNotificationAsync(request.identifier);
      handler({ notice: request.content.data, late: actionIdentifier === LATE_ACTION });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    const first = Notifications.getLastNotificationResponse();
    if (first) answer(first);
    return () => subscription.remove();
  },
};
