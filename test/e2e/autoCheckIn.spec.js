import { ok } from '../support/client.js';
import { TUESDAY, at, during } from '../support/dates.js';
import { expect, test } from './support/fixtures.js';
import { BESIDE_PANEL, flip } from './support/panel.js';
import { button, dialog, text, toggle } from './support/steps.js';

const IN_SETTINGS = { path: '/settings', ...BESIDE_PANEL };
const NOTHING_WATCHED = /^No site is watched/;

const isOnFor = async (person) => (await ok(person.get('/preferences'))).autoCheckIn;

async function turnOn(page) {
  await flip(page, 'Auto check-in');
  await expect(dialog(page, 'Turn on auto check-in?')).toContainText('battery');
  await button(page, 'Continue').click();
}

const crossing = (label, method) => (page) =>
  Promise.all([
    page.waitForResponse(
      (reply) => reply.url().includes('/arrivals/') && reply.request().method() === method,
    ),
    button(page, label).click(),
  ]);
const arrive = crossing('Arrive at Riverside House', 'PUT');
const leave = crossing('Leave Riverside House', 'DELETE');

test('with location denied, the toggle returns to off and says that scanning still works', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company();
  const page = await openApp(ana, IN_SETTINGS);
  await expect(toggle(page, 'Auto check-in')).not.toBeChecked();
  await flip(page, 'Deny location');
  await turnOn(page);
  await expect(text(page, /Scan check-in still works/)).toBeVisible();
  await expect(toggle(page, 'Auto check-in')).not.toBeChecked();
  await expect(text(page, NOTHING_WATCHED)).toBeVisible();
  expect(await isOnFor(ana)).toBe(false);
});

test('an early arrival is checked in when the window opens, but not after leaving', async ({
  server,
  openApp,
}) => {
  const { ana, desks, room } = await server.company();
  const desk = await ok(ana.book(desks[0], during(TUESDAY)));
  const meeting = await ok(ana.book(room, during(TUESDAY, '14:00', '15:00')));
  const page = await openApp(ana, IN_SETTINGS);
  await turnOn(page);
  await arrive(page);
  expect(await ana.stateOf(desk)).toBe('booked');
  server.clock.moveTo(at(TUESDAY, '08:45'));
  await server.runJobs();
  expect(await ana.stateOf(desk)).toBe('checked_in');

  await leave(page);
  server.clock.moveTo(at(TUESDAY, '13:55'));
  await server.runJobs();
  expect(await ana.stateOf(meeting)).toBe('booked');
  await arrive(page);
  expect(await ana.stateOf(meeting)).toBe('checked_in');
});

test('switching off, withdrawing the permission and signing out each stop the geofences', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company();
  const page = await openApp(ana, IN_SETTINGS);
  async function stopsAfter(action) {
    await turnOn(page);
    await expect(button(page, 'Arrive at Riverside House')).toBeVisible();
    await action();
    await expect(text(page, NOTHING_WATCHED)).toBeVisible();
  }

  await stopsAfter(() => flip(page, 'Auto check-in'));
  await expect.poll(() => isOnFor(ana)).toBe(false);

  await stopsAfter(() => flip(page, 'Deny location'));
  await expect(dialog(page, 'Auto check-in is now off')).toContainText('Scan check-in still works');
  await button(page, 'Not now').click();
  await expect(toggle(page, 'Auto check-in')).not.toBeChecked();
  await expect.poll(() => isOnFor(ana)).toBe(false);
  await flip(page, 'Deny location');

  await stopsAfter(() => button(page, 'Sign out').click());
});
