import { Platform } from 'react-native';
import { http } from '../../api/http';
import { createCrossingReporter, setChosenHere, sitesToWatch } from '../../services/autoCheckIn';
import { defineGeofences } from '../../services/device/geofences';
import { cross, locator, resetLocator } from './support/location';

jest.mock('expo-location', () => require('./support/location'));
jest.mock('expo-task-manager', () => require('./support/location'));

const secureStore = { read: jest.fn() };
const notifier = { forgetBooking: jest.fn() };
const apiUrl = 'http://127.0.0.1';
const geofences = defineGeofences(createCrossingReporter({ secureStore, notifier, apiUrl }));

const server = jest.fn();
http.defaults.adapter = server;
const calls = () => server.mock.calls.map(([{ method, url }]) => `${method} ${url}`);
const failWith = (response) => (config) => Promise.reject({ config, response });

const site = (id, geofenceRadiusM = 150) => ({ id, lat: 51.5, lng: 0, geofenceRadiusM });
const bookings = [
  { id: 'own', siteId: 'hq', ownerId: 'ana' },
  { id: 'attended', siteId: 'hq', ownerId: 'ben' },
  { id: 'elsewhere', siteId: 'lab', ownerId: 'ana' },
];

beforeEach(async () => {
  resetLocator();
  notifier.forgetBooking.mockClear();
  server.mockReset().mockResolvedValue({ headers: {}, data: { bookings } });
  secureStore.read.mockResolvedValue(JSON.stringify({ token: 'secret', userId: 'ana' }));
  await setChosenHere('ana', true);
  await geofences.watch([site('hq')]);
});

test('it asks for the foreground first, and needs precise location, always', async () => {
  expect(await geofences.requestPermission()).toBe(true);
  expect(locator.asked).toEqual(['foreground', 'background']);

  const accuracy = Platform.select({ ios: 'reduced', android: 'coarse' });
  for (const foreground of [{ granted: false }, { granted: true, [Platform.OS]: { accuracy } }]) {
    Object.assign(resetLocator(), { foreground });
    expect(await geofences.requestPermission()).toBe(false);
    expect(await geofences.isPermitted()).toBe(false);
    expect(locator.asked).toEqual(['foreground']);
  }
  Object.assign(resetLocator(), { background: { granted: false } });
  expect(await geofences.requestPermission()).toBe(false);
  expect(await geofences.isPermitted()).toBe(false);
});

test('it watches as many sites as the phone allows, those that matter first', async () => {
  const sites = Array.from({ length: 120 }, (_, index) => site(`site ${index}`, 30));
  sites.unshift({ id: 'not on the map', lat: null, lng: null });
  const account = { sites, preference: { defaultSiteId: 'site 110' } };
  await geofences.watch(sitesToWatch(account, [{ siteId: 'site 119' }]));
  expect(locator.regions).toHaveLength(Platform.select({ ios: 20, android: 100 }));
  expect(locator.regions.slice(0, 3)).toEqual(
    [119, 110, 0].map((n) => ({
      identifier: `site ${n}`,
      latitude: 51.5,
      longitude: 0,
      radius: 100,
    })),
  );
  await geofences.watch([]);
  await geofences.stop();
  expect(locator.regions).toBeNull();
});

test('the task reports the site alone, in order, and no exit from a site never entered', async () => {
  await Promise.all([cross('Exit', 'lab'), cross('Enter', 'hq'), cross('Exit', 'hq')]);
  await cross('Exit', 'hq');
  expect(calls()).toEqual(['put /arrivals/hq', 'get /today', 'delete /arrivals/hq']);
  const [{ baseURL, headers, data }] = server.mock.calls[0];
  expect([baseURL, headers.Authorization, data]).toEqual([apiUrl, 'Bearer secret', undefined]);
  expect(notifier.forgetBooking.mock.calls).toEqual([['own']]);
});

test('no signal is tried twice, and neither that nor an unreadable store stops the geofences', async () => {
  server.mockImplementation(failWith(undefined));
  await cross('Enter', 'hq');
  expect(calls()).toEqual(['put /arrivals/hq', 'put /arrivals/hq']);
  secureStore.read.mockRejectedValue(new Error('User interaction is not allowed'));
  await cross('Enter', 'hq');
  await locator.task({ error: { message: 'Location is off' } });
  expect(locator.regions).toHaveLength(1);
});

test.each([
  [401, 'signed_out'],
  [422, 'auto_check_in_off'],
])('the task stops the geofences on %i %s', async (status, code) => {
  server.mockImplementation(failWith({ status, data: { error: { code } } }));
  await cross('Enter', 'hq');
  expect(calls()).toHaveLength(1);
  expect(locator.regions).toBeNull();
});

test('a phone that loses its position indoors has not left', async () => {
  await cross('Enter', 'hq');
  await cross('Exit', 'hq', 'Unknown');
  expect(calls()).toEqual(['put /arrivals/hq', 'get /today']);
});
