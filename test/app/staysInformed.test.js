import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { http } from '../../api/http';
import { DeviceContext } from '../../context/DeviceContext';
import { SignedInStack } from '../../navigation/SignedInStack';
import { notifier } from '../../services/device/notifier';
import { pushChannel } from '../../services/device/pushChannel';
import { phone, resetPhone, tap } from './support/notifications';
import { sockets } from './support/socket';

jest.mock('expo-notifications', () => require('./support/notifications'));
jest.mock('socket.io-client', () => require('./support/socket'));
jest.mock('../../context/SignInContext', () => ({
  useSignIn: () => ({ status: 'signedIn', token: 'secret', userId: 'ana' }),
}));
// The real navigator and hooks, around two bare screens.
jest.mock('../../navigation/TabBar', () => ({ TabBar: () => null }));
jest.mock('../../navigation/screens', () => {
  const { Text } = require('react-native');
  const { useHeadCounts } = require('../../hooks/usePeople');
  const People = () => <Text>{useHeadCounts('2027-01-11').status}</Text>;
  const Booking = ({ route }) => <Text>Booking {route.params.id}</Text>;
  return {
    TABS: [{ name: 'People', component: People }],
    STACKED: [{ name: 'Booking', component: Booking }],
  };
});

const HOUR = 3_600_000;
const WEEK = 'week:2027-01-11';
const linking = {
  prefixes: [],
  getInitialURL: () => null,
  config: { initialRouteName: 'Tabs', screens: { Tabs: '', Booking: 'bookings/:id' } },
};
const REMINDER = {
  key: 'desk at nine',
  at: '2027-01-12T08:50:00.000Z',
  link: '/bookings/desk',
  bookingId: 'desk',
  lateFrom: '2027-01-12T09:00:00.000Z',
};

let calls;
let reminders;
const bodiesOf = (name) => calls.filter((call) => call.name === name).map(({ body }) => body);

async function pass(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  // Each reply can cause a render whose effect makes the next call.
  for (let round = 0; round < 5; round += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

function fromServer(event, payload) {
  act(() => sockets.at(-1).receive(event, payload));
  return pass();
}

function moveApp(state) {
  AppState.currentState = state;
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  return pass();
}

async function start() {
  render(
    <DeviceContext value={{ notifier, pushChannel }}>
      <QueryClientProvider client={new QueryClient()}>
        <NavigationContainer linking={linking}>
          <SignedInStack />
        </NavigationContainer>
      </QueryClientProvider>
    </DeviceContext>,
  );
  await pass();
  await fromServer('connect');
  await fromServer('catchUp', { spreadMs: 0 });
}

beforeEach(() => {
  // This phone's clock is an hour ahead of the server's.
  jest.useFakeTimers({ now: new Date('2027-01-12T09:00Z') });
  resetPhone();
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  [calls, reminders] = [[], [REMINDER]];
  http.defaults.adapter = async ({ method, url, data }) => {
    calls.push({ name: `${method} ${url}`, body: data && JSON.parse(data) });
    return {
      headers: { 'server-time': new Date(Date.now() - HOUR).toISOString() },
      data: { items: reminders, id: 'desk', site: { timezone: 'UTC' } },
    };
  };
});

test('reminders ring by the server clock, follow the bookings, and are reported', async () => {
  phone.permission = { status: 'undetermined', canAskAgain: true };
  await start();
  expect(phone.scheduled.get(REMINDER.key).trigger.date).toEqual(new Date('2027-01-12T09:50Z'));
  expect(bodiesOf('put /reminders/scheduled').at(-1)).toEqual({ keys: [REMINDER.key] });

  reminders = [];
  await fromServer('stale', { topic: 'person:ana', spreadMs: 0 });
  expect(phone.scheduled.size).toBe(0);
  expect(bodiesOf('put /reminders/scheduled').at(-1)).toEqual({ keys: [] });
});

test('a phone that may not notify leaves its reminders to the mail', async () => {
  phone.permission = { status: 'denied', canAskAgain: false };
  await start();
  expect(bodiesOf('put /reminders/scheduled')).toEqual([{ keys: [] }]);
});

test('"Running late" on a reminder starts the app on the booking, and moves it once', async () => {
  await start();
  screen.unmount();
  const request = phone.scheduled.get(REMINDER.key);
  const [action] = phone.categories[request.content.categoryIdentifier];
  tap(request, action.identifier);
  await start();
  expect(screen.getByText('Booking desk')).toBeTruthy();
  expect(bodiesOf('post /bookings/desk/running-late')).toEqual([{ startAt: REMINDER.lateFrom }]);
});

test("the socket's token is registered, and a message to a hidden app becomes a notification", async () => {
  await start();
  expect(sockets.at(-1).options.auth).toEqual({ token: 'secret' });
  expect(bodiesOf('post /device-tokens')).toEqual([
    { pushToken: 'socket:token', platform: Platform.OS },
  ]);
  await moveApp('background');
  await fromServer('notice', { id: 'news', title: 'Cancelled', link: '/bookings/room' });
  act(() => tap(phone.shown.get('pushed')));
  await pass();
  expect(screen.getByText('Booking room')).toBeTruthy();
  expect(bodiesOf('post /notices/news/read')).toHaveLength(1);
});

test('a screen refetches once for a burst, again after a gap, and watches only while seen', async () => {
  const fetches = () => calls.filter(({ name }) => name.includes('count')).length;
  const watched = () => sockets.at(-1).emit.mock.lastCall[1];
  await start();
  expect([fetches(), watched()]).toEqual([1, [WEEK]]);

  for (let event = 0; event < 50; event += 1)
    sockets.at(-1).receive('stale', { topic: WEEK, spreadMs: 5000 });
  await pass(5000);
  expect(fetches()).toBe(2);

  for (const event of ['disconnect', 'connect', 'catchUp'])
    await fromServer(event, { spreadMs: 0 });
  expect(fetches()).toBe(3);

  await moveApp('background');
  expect(watched()).toEqual([]);
  await moveApp('active');
  expect([fetches(), watched()]).toEqual([4, [WEEK]]);

  act(() => tap(phone.scheduled.get(REMINDER.key)));
  await pass();
  expect(watched()).toEqual([]);
});

test('a socket that the server turned away tries again', async () => {
  await start();
  sockets.at(-1).active = false;
  await fromServer('connect_error');
  await pass(30_000);
  expect(sockets.at(-1).connect).toHaveBeenCalledTimes(1);
});
