import { ok } from '../support/client.js';
import { TUESDAY, during } from '../support/dates.js';
import { expect, test } from './support/fixtures.js';
import { button, dialog, field, radio, text } from './support/steps.js';

test('Team block is locked for an employee, and a lead books one for their team', async ({
  server,
  openApp,
}) => {
  const { ana, ben, cleo, lead, desks } = await server.company({ withBlock: true });
  await ok(ben.plan(TUESDAY, 'off'));
  await ok(cleo.book(desks[5], during(TUESDAY)));
  const anas = await openApp(ana, { path: '/book' });
  await radio(anas, 'Team block, locked').click();
  await expect(text(anas, /^Only team leads can book a team block/)).toBeVisible();
  await expect(button(anas, /^North Bench/)).toHaveCount(0);

  const leads = await openApp(lead, { path: '/book' });
  await radio(leads, 'Team block').click();
  await button(leads, /^North Bench.*4 desks free/).click();
  await expect(text(leads, 'Ana Silva')).toBeVisible();
  await expect(text(leads, 'Off that day: Ben.')).toBeVisible();
  await button(leads, 'Edit attendees').click();
  await field(leads, 'Search colleagues').fill('cleo');
  await button(leads, /^Cleo Park.*Add$/).click();
  await button(leads, 'Done').click();
  await button(leads, 'Confirm booking').click();
  await expect(text(leads, 'Cleo Park already has a desk at that time.')).toBeVisible();
  await button(leads, 'Book without them').click();
  await expect(button(leads, /^Desk N-01.*Booked/)).toBeVisible();

  await button(anas, 'My bookings').click();
  await button(anas, /^Desk N-02.*Booked/).click();
  await expect(text(anas, 'Booked for the team by Lena Fischer')).toBeVisible();
  await button(anas, 'Give up desk').click();
  await button(dialog(anas, 'Give up your desk?'), 'Give up desk').click();
  await expect(text(anas, 'This booking was cancelled.')).toBeVisible();
});

test('a room is found by size, booked for an hour, and its attendees are changed', async ({
  server,
  openApp,
}) => {
  const { ana, cleo, lead } = await server.company();
  const page = await openApp(ana, { path: '/book' });
  await radio(page, 'Room').click();
  await button(page, 'Filters: Riverside House · 09:00 – 10:00').click();
  for (let more = 0; more < 3; more += 1) await button(page, 'More people').click();
  await button(page, 'Show results').click();
  await button(page, 'Change filters').click();
  await button(page, 'Fewer people').click();
  await button(page, 'Show results').click();
  await button(page, /^Harbour.*3 seats/).click();

  await button(page, 'Add people').click();
  await button(page, /^Ben Carter.*Add$/).click();
  await button(page, /^Lena Fischer.*Add$/).click();
  await button(page, 'Done').click();
  await button(page, 'Confirm booking').click();
  await button(page, 'Cancel booking').waitFor();

  await button(page, 'Edit attendees').click();
  await field(page, 'Search colleagues').fill('park');
  await expect(button(page, /^Cleo Park.*Add$/)).toBeDisabled();
  await button(page, 'Remove Ben Carter').click();
  await button(page, /^Cleo Park.*Add$/).click();
  await button(page, 'Done').click();
  await expect(text(page, 'Cleo Park')).toBeVisible();
  expect((await ok(cleo.get('/bookings'))).items).toMatchObject([
    { ...during(TUESDAY, '09:00', '10:00'), attendeeIds: [lead.id, cleo.id] },
  ]);
});
