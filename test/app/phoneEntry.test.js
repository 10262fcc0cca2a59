import { DEFAULT_PREFERENCE } from '@hereabouts/domain/model';
import { unplannedDay } from '@hereabouts/domain/planRules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AppRegistry } from 'react-native';
import { http } from '../../api/http';
import { setChosenHere } from '../../services/autoCheckIn';
import { secureStore } from '../../services/device/secureStore';
import { SIGN_IN_KEY } from '../../services/storedSignIn';
import { START, TUESDAY } from '../support/dates';
import { cross, locator } from './support/location';
import { sockets } from './support/socket';

// Only native libraries and the wire are replaced. Everything of ours is real.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'hereabouts', extra: { apiUrl: 'http://127.0.0.1' } },
  },
}));
jest.mock('expo-linking', () => {
  const getLinkingURL = jest.fn();
  const clearInitialURL = () => void getLinkingURL.mockReset();
  return { ...jest.requireActual('expo-linking'), getLinkingURL, clearInitialURL };
});
jest.mock('expo-location', () => require('./support/location'));
jest.mock('expo-task-manager', () => require('./support/location'));
jest.mock('expo-notifications', () => require('./support/notifications'));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('socket.io-client', () => require('./support/socket'));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-secure-store', () => {
  const { getItem, setItem } = require('../support/memoryStorage').memoryStorage();
  return { getItemAsync: getItem, setItemAsync: setItem };
});

// The cache's clean-up timers run for minutes, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, ms) => setTimeout(run, ms).unref(),
  setInterval: (run, ms) => setInterval(run, ms).unref(),
  clearTimeout,
  clearInterval,
});
configure({ asyncUtilTimeout: 30_000 });

const timezone = 'Europe/London';
const preference = { ...DEFAULT_PREFERENCE, autoCheckIn: true };
const plan = {
  ...unplannedDay(TUESDAY, preference),
  status: 'office',
  siteId: 'hq',
  confirmed: true,
};
const REPLIES = {
  '/me': {
    user: { id: 'ana', name: 'Ana Silva', role: 'employee' },
    organisation: { name: 'Acme', timezone },
    preference,
    signedInUntil: '2027-04-01T00:00Z',
    sites: [
      { id: 'hq', name: 'Riverside House', timezone, lat: 51.5, lng: 0, geofenceRadiusM: 150 },
    ],
  },
  '/today': { date: TUESDAY, plan, bookings: [], suggestions: [], colleagueCount: 0 },
};

const NONE = { items: [], nextCursor: null };
REPLIES['/launch'] = {
  account: REPLIES['/me'],
  today: REPLIES['/today'],
  bookings: NONE,
  dayPlans: NONE,
  reminders: NONE,
  approvals: NONE,
};

const reply = async ({ url }) => ({
  headers: { 'server-time': START },
  data: REPLIES[url] ?? NONE,
});
const server = jest.fn(reply);
http.defaults.adapter = server;

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');

test('index.js reports an arrival with no screen, opens on Home, again on one request, then offline', async () => {
  await secureStore.write(SIGN_IN_KEY, JSON.stringify({ token: 'secret', userId: 'ana' }));
  await setChosenHere('ana', true);

  await cross('Enter', 'hq');
  expect(server.mock.calls[0][0]).toMatchObject({ method: 'put', url: '/arrivals/hq' });

  const Root = register.mock.lastCall[1]();
  render(<Root />);
  await screen.findByText('Morning, Ana');
  await waitFor(() => expect(locator.regions).toMatchObject([{ identifier: 'hq' }]));
  act(() => sockets.at(-1).receive('connect'));
  for (const key of ['["today"]', '["reported","device"]', '["reported","reminders"]']) {
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('hereabouts.cache')).toContain(key),
    );
  }
  screen.unmount();

  server.mockClear();
  REPLIES['/me'].user.name = 'Anna Silva';
  render(<Root />);
  await screen.findByText('Morning, Anna');
  await act(async () => sockets.at(-1).receive('connect'));
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('hereabouts.cache')).toContain('Anna'),
  );
  expect(server.mock.calls.map(([{ url }]) => url)).toEqual(['/launch']);
  screen.unmount();

  server.mockImplementation((config) => Promise.reject({ config }));
  render(<Root />);
  await screen.findByText('Offline');
  expect(await screen.findByText('Riverside House')).toBeOnTheScreen();
});

test('a link opens its screen once, and cannot steer a call to another path', async () => {
  await secureStore.write(SIGN_IN_KEY, JSON.stringify({ token: 'secret', userId: 'ana' }));
  const missing = { status: 404, data: { error: { code: 'not_found', message: 'No such one.' } } };
  server.mockImplementation((config) =>
    config.url === '/bookings/..%2Fme'
      ? Promise.reject({ config, response: missing })
      : reply(config),
  );
  getLinkingURL.mockReturnValue('hereabouts://bookings/..%2Fme');
  const Root = register.mock.lastCall[1]();
  render(<Root />);
  await screen.findByText('No such one.');
  screen.unmount();

  render(<Root />);
  expect(await screen.findByText(/^Morning/)).toBeOnTheScreen();
});
