import { Platform } from 'react-native';
import { notifier } from '../../services/device/notifier';
import { phone, resetPhone, tap } from './support/notifications';

jest.mock('expo-notifications', () => require('./support/notifications'));
beforeEach(() => void resetPhone());

const reminder = (key, minutesAhead, rest) => ({
  key,
  title: key,
  bookingId: `booking ${key}`,
  at: new Date(Date.now() + minutesAhead * 60_000),
  ...rest,
});

test('only the given reminders stay, each for its date, and a past one does not ring', async () => {
  await notifier.keepScheduled([reminder('cancelled', 10), reminder('kept', 20)]);
  await notifier.show(reminder('answered', 0));
  const kept = reminder('kept', 25);
  expect(await notifier.keepScheduled([reminder('past', -1), kept])).toEqual(['past', 'kept']);
  expect([...phone.scheduled.values()]).toMatchObject([
    { identifier: 'kept', trigger: { type: 'date', date: kept.at } },
  ]);
  expect(phone.shown.size).toBe(0);
});

test("a check-in takes back one booking's reminders, and a sign-out those still being made", async () => {
  await notifier.keepScheduled([reminder('desk', 10), reminder('room', 20)]);
  await notifier.forgetBooking('booking desk');
  expect([...phone.scheduled.keys()]).toEqual(['room']);
  await Promise.all([notifier.keepScheduled([reminder('desk', 10)]), notifier.clear()]);
  expect(phone.scheduled.size).toBe(0);
});

test('Android gets its channels before the question, and a refusal is told from not yet asked', async () => {
  Object.assign(phone, { permission: { status: 'denied', canAskAgain: true }, answer: 'denied' });
  expect(await notifier.permission()).toBe('askable');
  await notifier.ask();
  expect(phone.channelsWhenAsked).toEqual(
    Platform.select({ ios: [], android: ['reminders', 'changes'] }),
  );
  expect(await notifier.permission()).toBe('denied');
});

test('a reminder shows while the app is open', async () => {
  expect(await phone.handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('the tap that starts the app counts once, however it arrives', () => {
  const request = { identifier: 'one', content: { data: { link: '/bookings' } } };
  const handler = jest.fn();
  tap(request);
  const stop = notifier.onTap(handler);
  expect(phone.lastTap).toBeNull();
  tap(request);
  stop();
  expect(handler.mock.calls).toEqual([[{ notice: { link: '/bookings' }, late: false }]]);
});

test("a notification's data holds nothing that a property list cannot", async () => {
  await notifier.keepScheduled([reminder('desk', 10, { link: '/bookings', lateFrom: null })]);
  expect(phone.scheduled.get('desk').content.data).toStrictEqual({
    link: '/bookings',
    bookingId: 'booking desk',
  });
});
