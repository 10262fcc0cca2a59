import { ok } from '../support/client.js';
import { SUNDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { expect, test } from './support/fixtures.js';
import { button, dialog, field, openTab, radio, signIn, text } from './support/steps.js';

test('a new person sees seven remote, unconfirmed days with the default hours', async ({
  server,
  openApp,
}) => {
  const { domain } = await server.company();
  const page = await openApp();
  await signIn(page, server.mailCatcher, `zoe@${domain}`);
  await field(page, 'Full name').fill('Zoë Lang');
  await button(page, 'Get started').click();
  await openTab(page, 'Schedule');
  await expect(button(page, /January: Remote, unconfirmed 09:00.*17:00/)).toHaveCount(7);
});

test('on a Sunday the week is still Monday to Sunday, pages both ways, and keeps its past', async ({
  server,
  openApp,
}) => {
  server.clock.moveTo(at(SUNDAY, '23:30'));
  const page = await openApp((await server.company()).ana, { path: '/schedule' });
  await expect(text(page, '11 – 17 January')).toBeVisible();
  await button(page, 'Next week').click();
  await expect(button(page, /^Monday 18 January/)).toBeVisible();
  await button(page, 'This week').click();
  await button(page, 'Previous week').click();
  await button(page, /^Monday 4 January/).click();
  await expect(dialog(page, 'Monday')).toContainText('This day is over');
  await expect(button(page, 'Save')).toHaveCount(0);
  await button(page, /Add time off$/).click();
  await expect(field(page, 'First day')).toHaveValue('2027-01-04');
});

test('a full site says so, and the editor keeps what was typed', async ({ server, openApp }) => {
  const { ana, ben } = await server.company({ site: { capacity: 1 } });
  await ok(ben.plan(WEDNESDAY, 'office'));
  const page = await openApp(ana, { path: '/schedule' });
  await button(page, /^Wednesday/).click();
  await radio(page, 'Office').click();
  await field(page, /^Note/).fill('Bring the prototype');
  await button(page, 'Save').click();
  await expect(text(dialog(page, 'Wednesday'), 'Site full')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, /^Note/)).toHaveValue('Bring the prototype');
});

test('going remote names the desk that it cancels, and waits for a yes', async ({
  server,
  openApp,
}) => {
  const { ana, desks } = await server.company();
  const booking = await ok(ana.book(desks[0], during(WEDNESDAY)));
  const page = await openApp(ana, { path: '/schedule' });
  await button(page, /^Wednesday.*Office · N-01/).click();
  await radio(page, 'Remote').click();
  await button(page, 'Save').click();
  await expect(dialog(page, 'Cancel your booking?')).toContainText(
    'Desk N-01, Wed 13 Jan, 09:00 – 17:00',
  );
  await button(page, 'Keep booking').click();
  expect(await ana.stateOf(booking)).toBe('booked');

  await button(page, 'Save').click();
  await button(page, 'Cancel booking and continue').click();
  await expect(button(page, /^Wednesday 13 January: Remote 09:00/)).toBeVisible();
  await expect(dialog(page, 'Wednesday')).toBeHidden();
  expect(await ana.stateOf(booking)).toBe('cancelled');
});
