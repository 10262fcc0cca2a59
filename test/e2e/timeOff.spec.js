import { ok } from '../support/client.js';
import { FRIDAY, THURSDAY, during } from '../support/dates.js';
import { askOff } from '../support/timeOff.js';
import { expect, test } from './support/fixtures.js';
import { button, dialog, field, radio, text } from './support/steps.js';

test('vacation from a phone in New York takes only Friday off, and cancels its booking', async ({
  server,
  openApp,
}) => {
  const { ana, desks } = await server.company();
  const booking = await ok(ana.book(desks[0], during(FRIDAY)));
  const page = await openApp(ana, { path: '/schedule', timezoneId: 'America/New_York' });
  await button(page, 'Time off').click();
  await button(page, 'Add time off').click();
  await field(page, 'First day').fill(FRIDAY);
  await button(page, 'Save time off').click();
  await expect(dialog(page, 'Cancel your booking?')).toContainText(
    'Desk N-01, Fri 15 Jan, 09:00 – 17:00',
  );
  await button(page, 'Cancel booking and continue').click();
  await expect(text(page, 'Waiting for Lena Fischer')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /January: Off/)).toHaveCount(1);
  expect(await ana.stateOf(booking)).toBe('cancelled');

  await button(page, 'Friday 15 January: Off Vacation · pending').click();
  await button(page, 'See your time off').click();
  await button(page, 'Cancel Fri 15 Jan').click();
  await button(page, 'Cancel time off').click();
  await expect(text(page, 'No time off planned')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Friday 15 January: Office Riverside House/)).toBeVisible();
});

test("a half day from a day's card survives a refusal, and shortens the desk", async ({
  server,
  openApp,
}) => {
  const { ana, desks } = await server.company();
  await ok(ana.book(desks[0], during(THURSDAY)));
  await ok(askOff(ana, FRIDAY));
  const page = await openApp(ana, { path: '/schedule' });
  await button(page, 'Time off on Thursday').click();
  await radio(page, 'Sick').click();
  await field(page, 'Last day').fill(FRIDAY);
  await button(page, 'Save time off').click();
  await expect(text(page, 'You already have time off on Friday 15 January.')).toBeVisible();

  for (const length of ['Half day', 'Whole days']) await radio(page, length).click();
  await expect(dialog(page, 'Add time off').getByRole('alert')).toHaveCount(1);
  await radio(page, 'Half day').click();
  await radio(page, 'Morning, until 13:00').click();
  await button(page, 'Save time off').click();
  await expect(dialog(page, 'Change your booking?')).toContainText('becomes 13:00 – 17:00');
  await button(page, 'Change booking and continue').click();
  await expect(text(page, 'Thu 14 Jan, morning')).toBeVisible();
  await button(page, 'Back').click();
  await expect(
    button(page, /^Thursday.*Office · N-01.*13:00.*17:00 Sick until 13:00 · approved/),
  ).toBeVisible();
});

test('a lead approves one request and rejects another, whose owner reads why', async ({
  server,
  openApp,
}) => {
  const { ana, ben, lead } = await server.company();
  for (const person of [ana, ben]) await ok(askOff(person, FRIDAY));
  const page = await openApp(lead, { path: '/schedule' });
  await button(page, 'Approvals 2').click();
  await expect(text(page, '1 teammate also off')).toHaveCount(2);
  await button(page, /^Approve Ana Silva/).click();
  await expect(text(page, 'Ana Silva')).toBeHidden();
  await button(page, /^Reject Ben Carter/).click();
  await field(page, /^Reason/).fill('Ana is away that day');
  await button(page, 'Reject request').click();
  await expect(text(page, 'Nothing is waiting')).toBeVisible();
  expect((await ana.planOn(FRIDAY)).timeOff[0].state).toBe('approved');

  const bens = await openApp(ben, { path: '/time-off' });
  await expect(text(bens, '“Ana is away that day”')).toBeVisible();
});
