import { eq } from 'drizzle-orm';
import { deviceTokens } from '../../server/db/schema/notices.js';
import { ok } from '../support/client.js';
import { TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { expect, test } from './support/fixtures.js';
import { button, heading, openTab, radio, text } from './support/steps.js';

test("Home, Book, the map and People follow other people's changes", async ({
  server,
  openApp,
}) => {
  const { ana, ben, admin, desks } = await server.company({
    adjust: (company) => (company.ana.preference = { deskFeatures: ['Two screens'] }),
  });
  await ok(ana.plan(TUESDAY, 'office'));
  const page = await openApp(ana);
  await button(page, /^Desk N-01/).waitFor();
  await ok(ben.book(desks[0], during(TUESDAY)));
  await expect(button(page, 'All 1 in today')).toBeVisible();
  await expect(button(page, /^Desk N-01/)).toHaveCount(0);

  await openTab(page, 'Book');
  await button(page, /^Desk Q-03/).waitFor();
  const booking = await ok(admin.book(desks[5], during(TUESDAY)));
  await expect(button(page, /^Desk Q-03/)).toHaveCount(0);
  await button(page, 'Show map').click();
  await radio(page, 'Desk Q-03, Taken').waitFor();
  await ok(admin.post(`/bookings/${booking.id}/cancel`));
  await expect(radio(page, /^Desk Q-03, (Free|Suggested)/)).toBeVisible();

  await openTab(page, 'People');
  await radio(page, 'Team 3').click();
  await ok(ben.plan(WEDNESDAY, 'office'));
  await expect(button(page, /^Ben Carter.*Wednesday: Riverside House/)).toBeVisible();

  await ok(admin.post(`/admin/people/${ana.id}/deactivate`, {}));
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('the bell counts notices, a tap opens one, and a reminder offers "Running late"', async ({
  server,
  openApp,
}) => {
  const { ana, ben, room, desks } = await server.company();
  const desk = await ok(ana.book(desks[0], during(TUESDAY)));
  const page = await openApp(ana);
  await button(page, 'Inbox').click();
  await expect(text(page, 'Nothing yet')).toBeVisible();
  await button(page, 'Back').click();

  await ok(ben.book(room, during(WEDNESDAY, '10:00', '11:00'), { attendeeIds: [ana.id] }));
  server.clock.moveTo(at(TUESDAY, '08:50'));
  await server.runJobs();
  await button(page, 'Inbox, 2 unread').click();
  await button(page, /^A booking was made for you.*New$/).click();
  await expect(text(page, 'Harbour')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, '1 unread')).toBeVisible();
  await button(page, 'Mark all as read').click();
  await expect(text(page, 'New')).toHaveCount(0);

  await button(page, 'Running late').click();
  await expect(button(page, /^Desk N-01 is yours from 09:00/)).toHaveCount(0);
  expect((await ok(ana.get(`/bookings/${desk.id}`))).startAt).toBe(at(TUESDAY, '09:30'));

  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Check-in reminders' }).click();
  await expect
    .poll(() => ok(ana.get('/preferences')))
    .toMatchObject({ notifyReminders: false, notifyChanges: true });
});

test("the dev panel's test message shows as a banner that opens its screen", async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company();
  const page = await openApp(ana, { viewport: { width: 1200, height: 900 } });
  await expect
    .poll(() => server.db.select().from(deviceTokens).where(eq(deviceTokens.userId, ana.id)))
    .toMatchObject([{ pushToken: 'local-push-token', platform: 'web' }]);
  await button(page, 'Send a test message').click();
  await button(page, /^A test message/).click();
  await expect(heading(page, 'My bookings')).toBeVisible();
});
