import { DAY, addDays } from '@hereabouts/domain/time';
import { ok } from '../support/client.js';
import { FRIDAY, THURSDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { expect, test } from './support/fixtures.js';
import { BESIDE_PANEL, flip } from './support/panel.js';
import { button, dialog, heading, openTab, radio, signIn, text } from './support/steps.js';

const stored = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('hereabouts.')));

const cached = (page, words) =>
  page.waitForFunction((part) => localStorage.getItem('hereabouts.cache')?.includes(part), words);

async function setDay(page, weekday, status) {
  await button(page, new RegExp(`^${weekday} \\d`)).click();
  await radio(page, status).click();
  await button(page, 'Save').click();
}

async function queueDay(page, weekday, status) {
  await setDay(page, weekday, status);
  await expect(button(page, new RegExp(`^${weekday}.*: ${status}.*Waiting to send`))).toBeVisible();
  await expect(dialog(page, weekday)).toBeHidden();
}

test('Thursday set to remote offline is remote on the server once the connection returns', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company();
  await ok(ana.plan(THURSDAY, 'office'));
  const page = await openApp(ana, { path: '/schedule' });
  await expect(button(page, /^Thursday.*Office/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await queueDay(page, 'Thursday', 'Remote');
  await expect(text(page, '1 change waiting')).toBeVisible();
  expect((await ana.planOn(THURSDAY)).status).toBe('office');

  await page.context().setOffline(false);
  await expect(button(page, /^Thursday 14 January: Remote 09:00.*17:00$/)).toBeVisible();
  await expect(text(page, 'Offline')).toHaveCount(0);
  expect((await ana.planOn(THURSDAY)).status).toBe('remote');
});

test('waiting edits survive a restart, carry their consent, and pass one that is refused', async ({
  server,
  openApp,
}) => {
  const { ana, ben, desks } = await server.company({ site: { capacity: 1 } });
  const booking = await ok(ana.book(desks[0], during(THURSDAY)));
  const page = await openApp(ana, { path: '/schedule', ...BESIDE_PANEL });
  await expect(button(page, /^Thursday.*N-01/)).toBeVisible();
  await flip(page, 'Go offline');
  await queueDay(page, 'Wednesday', 'Office');
  await setDay(page, 'Thursday', 'Remote');
  await expect(dialog(page, 'Cancel your booking?')).toContainText('Desk N-01');
  await button(page, 'Cancel booking and continue').click();
  await queueDay(page, 'Friday', 'Remote');

  await cached(page, '["account"]');
  await page.reload();
  await expect(text(page, '3 changes waiting')).toBeVisible();
  server.clock.moveTo(at(TUESDAY, '10:00'));
  await ok(ben.plan(WEDNESDAY, 'office'));
  await ok(ana.plan(FRIDAY, 'off'));
  await flip(page, 'Go offline');

  await button(page, /^Friday.*: Off.*Not saved: A newer change to this day was kept/).click();
  await expect(radio(page, 'Remote')).toBeChecked();
  await button(page, /^Discard your change/).click();
  await expect(dialog(page, 'Friday')).toBeHidden();
  await expect(button(page, /^Thursday 14 January: Remote 09:00.*17:00$/)).toBeVisible();
  expect(await ana.stateOf(booking)).toBe('cancelled');
  await button(page, /^Wednesday.*unconfirmed.*Not saved: Site full/).click();
  await expect(radio(page, 'Office')).toBeChecked();
  await button(page, /^Discard your change/).click();
  await expect(text(page, /Not saved/)).toBeHidden();
});

test('a week later and with the server out of reach, the app opens on the right day', async ({
  server,
  openApp,
}) => {
  const gateInstructions = 'Use the side door.';
  const { ana, desks } = await server.company({ site: { gateInstructions } });
  const nextTuesday = addDays(TUESDAY, 7);
  await ok(ana.book(desks[0], during(TUESDAY)));
  const booking = await ok(ana.book(desks[1], during(nextTuesday, '08:00')));
  // This phone's own clock is years out.
  const page = await openApp(ana, {
    beforeLoad: ({ clock }) => clock.install({ time: '2020-06-01' }),
  });
  await cached(page, `"dayPlans","${addDays(nextTuesday, -1)}"`);
  await cached(page, '"bookings","list"');
  await cached(page, '["today"]');

  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 7 * DAY);
  // The second start finds what the failed calls of the first left in the cache.
  for (let start = 0; start < 2; start += 1) {
    await page.reload();
    await expect(text(page, 'Offline')).toBeVisible();
    await expect(text(page, 'Tuesday 19 January')).toBeVisible();
    await page.clock.runFor(1000);
  }
  await expect(button(page, 'Check in to Desk N-02. No connection')).toBeDisabled();
  await expect(text(page, /N-01/)).toBeHidden();

  await button(page, 'Entry pass').click();
  await expect(text(page, gateInstructions)).toBeVisible();
  await expect(text(page, /A code needs a connection/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Entry pass code' })).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'See all bookings').click();
  await button(page, /^Desk N-02/).click();
  await expect(button(page, 'Cancel booking. Needs a connection')).toBeDisabled();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await openTab(page, 'Schedule');
  await expect(button(page, /^Tuesday 19 January: Office · N-02/)).toBeVisible();
  await openTab(page, 'Services');
  await expect(button(page, 'Try again').first()).toBeVisible();

  await page.unrouteAll();
  await page.clock.runFor(5000);
  await expect(text(page, 'Offline')).toHaveCount(0);
  expect(await ana.stateOf(booking)).toBe('booked');
});

test('an ended sign-in keeps waiting edits, and signing out asks before it clears them', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company();
  const page = await openApp(ana, { path: '/schedule', ...BESIDE_PANEL });
  await expect(button(page, /^Thursday \d/)).toBeVisible();
  await flip(page, 'Go offline');
  await queueDay(page, 'Thursday', 'Off');
  await ok(ana.post('/auth/sign-out'));
  await flip(page, 'Go offline');
  // The week is read before the edit gets through, and arrives after it.
  const weekIsRead = new Promise((resolve) =>
    page.route('**/launch', async (route) => {
      const response = await route.fetch();
      if (response.ok()) {
        resolve();
        await expect.poll(() => stored(page)).not.toContain(`hereabouts.edits.${ana.id}`);
      }
      await route.fulfill({ response });
    }),
  );
  await heading(page, 'Sign in').waitFor();
  await page.route('**/day-plans', (route) => weekIsRead.then(() => route.continue()));
  await signIn(page, server.mailCatcher, ana.email);
  await openTab(page, 'Schedule');
  await expect(button(page, 'Thursday 14 January: Off Not working')).toBeVisible();

  await flip(page, 'Go offline');
  await queueDay(page, 'Friday', 'Off');
  await openTab(page, 'Today');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(dialog(page, 'Sign out and lose your changes?')).toContainText('Friday 15 January');
  await button(page, 'Stay signed in').click();
  await expect(text(page, '1 change waiting')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect.poll(() => stored(page)).toEqual([]);
});
