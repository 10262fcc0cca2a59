import { ok } from '../support/client.js';
import { THURSDAY, WEDNESDAY, during } from '../support/dates.js';
import { askOff } from '../support/timeOff.js';
import { expect, test } from './support/fixtures.js';
import { button, heading, radio, text } from './support/steps.js';

test('Book says when a day already has a desk or time off, and a refusal leads to it', async ({
  server,
  openApp,
}) => {
  const { ana, desks } = await server.company();
  await ok(ana.book(desks[0], during(WEDNESDAY)));
  await ok(askOff(ana, THURSDAY));
  const page = await openApp(ana, { path: `/book?date=${THURSDAY}` });
  await expect(text(page, 'You have time off on Thursday 14 January.')).toBeVisible();
  await button(page, /^Desk Q-01/).click();
  await button(page, 'Confirm booking').click();
  await button(page, 'See your time off').click();
  await expect(button(page, 'Cancel Thu 14 Jan')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Confirm booking')).toBeVisible();
  await button(page, 'Back').click();

  await radio(page, 'Wednesday 13 January').click();
  await button(page, 'View your booking of Desk N-01').click();
  await expect(heading(page, 'Booking')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Desk Q-01/).click();
  await button(page, 'Confirm booking').click();
  await button(page, 'See your bookings').click();
  await expect(button(page, /^Desk N-01 Booked Tomorrow/)).toBeVisible();
});
