import assert from 'node:assert/strict';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { runExpo } from '../../dev/expo.js';

const API_URL = 'https://hereabouts.example';

// The config after every plugin has run, as a native build gets it.
const config = await json(
  runExpo('.', ['config', '--type', 'introspect', '--json'], {
    env: { API_URL },
    stdio: ['ignore', 'pipe', 'inherit'],
  }).stdout,
);
const { android, ios } = config._internal.modResults;

test("the server's address is a build setting", () => {
  assert.equal(config.extra.apiUrl, API_URL);
});

test('Android asks only for what the app uses, and makes no backup', () => {
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  assert.equal(application[0].$['android:allowBackup'], 'false');
});

test('iOS asks only for what the app uses, in our own words', () => {
  // The development launcher takes its local network text out of a release build.
  const { NSLocalNetworkUsageDescription, ...plist } = ios.infoPlist;
  const asked = Object.keys(plist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asked.sort(), [
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of asked) assert.match(plist[key], /^Hereabouts /);
  assert.ok(plist.UIBackgroundModes.includes('location'));
});
