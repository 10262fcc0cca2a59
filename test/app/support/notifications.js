// Stands in for expo-notifications: a phone's pending and shown notifications, and its permission.
export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, {
    scheduled: new Map(),
    shown: new Map(),
    channels: [],
    categories: {},
    permission: { status: 'granted', canAskAgain: true },
    answer: 'granted',
    lastTap: null,
  });
resetPhone();

export function tap(request, actionIdentifier = 'expo.modules.notifications.actions.DEFAULT') {
  phone.lastTap = { actionIdentifier, notification: { request } };
  phone.onTap?.(phone.lastTap);
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = (handler) => (phone.handler = handler);
export const setNotificationChannelAsync = async (id) => phone.channels.push(id);
export const setNotificationCategoryAsync = async (id, actions) => (phone.categories[id] = actions);
export const getPermissionsAsync = async () => phone.permission;
export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => phone.scheduled.delete(id);
export const dismissNotificationAsync = async (id) => phone.shown.delete(id);
export const getLastNotificationResponse = () => phone.lastTap;
export const clearLastNotificationResponse = () => (phone.lastTap = null);

export const getPresentedNotificationsAsync = async () =>
  [...phone.shown.values()].map((request) => ({ request }));

export async function requestPermissionsAsync() {
  phone.channelsWhenAsked = [...phone.channels];
  phone.permission = { status: phone.answer, canAskAgain: false };
}

export async function scheduleNotificationAsync({ identifier = 'pushed', ...request }) {
  const list = request.trigger?.type === 'date' ? phone.scheduled : phone.shown;
  list.set(identifier, { identifier, ...request });
}

export function addNotificationResponseReceivedListener(listener) {
  phone.onTap = listener;
  return { remove: () => (phone.onTap = null) };
}
