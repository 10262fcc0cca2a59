import { ok } from '../support/client.js';
import { TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { expect, test } from './support/fixtures.js';
import { button, field, pressForToast, text } from './support/steps.js';

test("running late and someone's at my desk each take one tap, and show only when they help", async ({
  server,
  openApp,
}) => {
  const { ana, desks } = await server.company();
  const { id } = await ok(ana.book(desks[1], during(TUESDAY)));
  const tomorrow = await ok(ana.book(desks[1], during(WEDNESDAY)));
  const page = await openApp(ana, { path: `/bookings/${tomorrow.id}` });
  await expect(button(page, 'Cancel booking')).toBeVisible();
  await expect(button(page, /^(Running late|Someone's at my desk)/)).toHaveCount(0);

  server.clock.moveTo(at(TUESDAY, '09:20'));
  await button(page, 'Back').click();
  await button(page, 'Running late: start at 09:30').click();
  await expect(text(page, 'Check in by 10:00')).toBeVisible();

  await button(page, /^Desk N-02.*Today/).click();
  await pressForToast(
    button(page, /^Someone's at my desk/),
    'Moved to Desk N-01 · Floor 3 · North',
  );
  await button(page, 'Running late. Start at 10:00 instead').click();
  await expect(text(page, 'Check-in opens at 09:45.')).toBeVisible();
  expect(await ok(ana.get(`/bookings/${id}`))).toMatchObject({
    spaceId: desks[0].id,
    ...during(TUESDAY, '10:00'),
  });

  await page.context().setOffline(true);
  for (const action of ['Running late', 'Change time', 'Book other days', 'Cancel booking']) {
    await expect(button(page, `${action}. Needs a connection`)).toBeDisabled();
  }
});

test("scanning a free desk books it, or moves today's booking there, with one confirmation", async ({
  server,
  openApp,
}) => {
  const { ana, ben, cleo, desks } = await server.company({ site: { capacity: 2 } });
  const booking = await ok(ben.book(desks[2], during(TUESDAY)));
  server.clock.moveTo(at(TUESDAY, '08:50'));
  const walkIn = await openApp(ana, { path: '/bookings' });
  await button(walkIn, 'Scan a desk').click();
  await button(walkIn, 'Scan Desk N-01').click();
  await expect(text(walkIn, 'Sit here until 17:00?')).toBeVisible();
  await button(walkIn, 'Book it and check in').click();
  await expect(text(walkIn, "You're checked in")).toBeVisible();
  expect((await ok(ana.get('/bookings'))).items).toMatchObject([
    { spaceId: desks[0].id, state: 'checked_in' },
  ]);

  const mover = await openApp(ben, { path: `/scan?bookingId=${booking.id}` });
  await field(mover, 'Label or code').fill('N-0');
  await button(mover, 'Scan Desk N-01').click();
  await expect(mover.getByRole('alert')).toContainText('Someone else has booked Desk N-01.');
  await button(mover, 'Scan Desk N-02').click();
  await button(mover, 'Move here and check in').click();
  await expect(text(mover, "You're checked in")).toBeVisible();
  expect((await ok(ben.get('/bookings'))).items).toMatchObject([
    { id: booking.id, spaceId: desks[1].id, state: 'checked_in' },
  ]);

  const oneTooMany = await openApp(cleo, { path: '/scan' });
  await button(oneTooMany, 'Scan Desk Q-01').click();
  await expect(oneTooMany.getByRole('alert')).toContainText('Site full');
  await expect(button(oneTooMany, 'Join the waitlist')).toBeVisible();
});

test('an attendee takes themselves off a room', async ({ server, openApp }) => {
  const { ana, ben, room } = await server.company();
  const { id } = await ok(ana.book(room, during(WEDNESDAY), { attendeeIds: [ben.id] }));
  const page = await openApp(ben, { path: '/bookings' });
  await button(page, /^Harbour/).click();
  await button(page, "I can't make it").click();
  await button(page, 'Take me off').click();
  await expect(text(page, 'Nothing booked — find a space')).toBeVisible();
  expect((await ok(ana.get(`/bookings/${id}`))).attendeeIds).toEqual([]);
});
