import { addDays } from '@hereabouts/domain/time';
import { ok } from '../support/client.js';
import { TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { WITH_MOTION, expect, test } from './support/fixtures.js';
import { button, checkbox, dialog, field, openTab, radio, signIn, text } from './support/steps.js';

test('the main job: sign in, plan a day, book the suggested desk and check in', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company();
  const page = await openApp(null, WITH_MOTION);
  await signIn(page, server.mailCatcher, ana.email);
  await expect(text(page, 'Nothing booked — find a space')).toBeVisible();

  await openTab(page, 'Schedule');
  await button(page, /^Wednesday/).click();
  await radio(page, 'Office').click();
  await field(page, 'Start').fill('08:30');
  await button(page, 'Save').click();
  await button(dialog(page, 'Book a desk?'), /^Desk /).click();
  await button(page, 'Confirm booking').click();
  await expect(text(page, 'Check-in opens at 08:15 on Wednesday 13 January.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(
    button(page, /^Wednesday 13 January: Office · [NQ]-0\d Riverside House · 08:30.*17:00/),
  ).toBeVisible();

  await openTab(page, 'Today');
  server.clock.moveTo(at(WEDNESDAY, '08:20'));
  await page.reload();
  await button(page, /^Check in to Desk/).click();
  await expect(button(page, /Checked in Today · 08:30 – 17:00/)).toBeVisible();
  const { items } = await ok(ana.get('/bookings'));
  expect(items).toMatchObject([
    { state: 'checked_in', source: 'suggested', startAt: at(WEDNESDAY, '08:30') },
  ]);
});

test('from Home, a suggested desk is booked in two taps', async ({ server, openApp }) => {
  const { ana } = await server.company();
  await ok(ana.put('/preferences', { deskFeatures: ['Window'] }));
  const page = await openApp(ana);
  await button(page, /^Desk Q-01/).click();
  await button(page, 'Confirm booking').click();
  await expect(button(page, 'Cancel booking')).toBeVisible();
  await expect(field(page, 'Desk Q-01 on the plan: Floor 3 · Quiet').locator('img')).toBeVisible();
  expect((await ok(ana.get('/bookings'))).items).toMatchObject([
    { ...during(TUESDAY), space: { name: 'Q-01' } },
  ]);
});

test('a desk 20 days ahead is refused with a message about the booking window', async ({
  server,
  openApp,
}) => {
  const page = await openApp((await server.company()).ana, { path: '/book' });
  await expect(button(page, /^Desk N-01/)).toBeVisible();
  await field(page, 'Another date').fill(addDays(TUESDAY, 20));
  await expect(
    text(
      page,
      'The booking window at Riverside House is 14 days. You can book up to Tuesday 26 January.',
    ),
  ).toBeVisible();
  await expect(button(page, /^Desk /)).toHaveCount(0);
  await button(page, 'Back to today').click();
  await expect(button(page, /^Desk N-01/)).toBeVisible();
});

test('when two people confirm one desk at once, one has it and the other sees "Just taken"', async ({
  server,
  openApp,
}) => {
  const { ana, ben } = await server.company();
  const pages = [await openApp(ana, { path: '/book' }), await openApp(ben, { path: '/book' })];
  for (const page of pages) {
    await button(page, /^Desk N-01/).click();
    await button(page, 'Confirm booking').waitFor();
  }
  await Promise.all(pages.map((page) => button(page, 'Confirm booking').click()));
  const outcomes = await Promise.all(
    pages.map((page) => text(page, /^(Booked|Just taken — pick another)$/).textContent()),
  );
  expect(outcomes.sort()).toEqual(['Booked', 'Just taken — pick another']);
});

test('a 09:00 booking with no check-in shows released by 09:35, and the desk can be booked', async ({
  server,
  openApp,
}) => {
  const { ana, ben, desks } = await server.company();
  await ok(ana.book(desks[0], during(TUESDAY)));
  server.clock.moveTo(at(TUESDAY, '09:35'));
  await server.runJobs();

  const anas = await openApp(ana);
  await button(anas, 'See all bookings').click();
  await radio(anas, 'Past').click();
  await expect(button(anas, /^Desk N-01.*Released/)).toBeVisible();

  const bens = await openApp(ben, { path: '/book' });
  await button(bens, /^Desk N-01/).click();
  await button(bens, 'Confirm booking').click();
  await expect(button(bens, 'Check in to Desk N-01')).toBeVisible();
});

test('at 15:00 tomorrow is offered with the usual hours, and filters narrow the list', async ({
  server,
  openApp,
}) => {
  server.clock.moveTo(at(TUESDAY, '15:00'));
  const page = await openApp((await server.company()).ana, { path: '/book' });
  await radio(page, 'Wednesday 13 January').click();
  await button(page, 'Filters: Riverside House · 09:00 – 17:00').click();
  await checkbox(page, 'Standing').click();
  await field(page, 'End').fill('08:00');
  await button(page, 'Show results').click();
  await expect(page.getByRole('alert')).toHaveText('The end must be after the start.');
  await field(page, 'End').fill('13:00');
  await button(page, 'Show results').click();
  await expect(button(page, /^Desk /)).toHaveCount(2);
  await expect(button(page, 'Filters: Riverside House · 09:00 – 13:00 · Standing')).toBeVisible();
});

test('a booking is given another time and another desk, then cancelled', async ({
  server,
  openApp,
}) => {
  const { ana, desks } = await server.company();
  const { id } = await ok(ana.book(desks[0], during(TUESDAY)));
  const page = await openApp(ana, { path: `/bookings/${id}` });
  await button(page, 'Change time').click();
  await field(page, 'Date').fill(WEDNESDAY);
  await field(page, 'Start').fill('10:30');
  await button(page, 'Save').click();
  await expect(text(page, '10:30 – 17:00')).toBeVisible();

  await button(page, 'Change desk').click();
  await button(page, /^Desk Q-02/).click();
  await button(page, 'Move booking').click();
  await button(page, 'Cancel booking').click();
  await button(dialog(page, 'Cancel this booking?'), 'Cancel booking').click();
  await expect(text(page, 'This booking was cancelled.')).toBeVisible();
  expect(await ok(ana.get(`/bookings/${id}`))).toMatchObject({
    spaceId: desks[4].id,
    ...during(WEDNESDAY, '10:30'),
  });
});

test('someone who checked in stays longer, then leaves early', async ({ server, openApp }) => {
  const { ana, desks } = await server.company();
  const booking = await ok(ana.book(desks[0], during(TUESDAY, '07:00')));
  const page = await openApp(ana, { path: `/bookings/${booking.id}` });
  await button(page, 'Check in to Desk N-01').click();
  await expect(text(page, /^Checked in at 08:0\d/)).toBeVisible();
  await button(page, 'Change time').click();
  await field(page, 'End').fill('18:00');
  await button(page, 'Save').click();
  await expect(text(page, /^08:00 – 18:00/)).toBeVisible();
  await button(page, 'Leave early').click();
  await button(dialog(page, 'Leave early?'), 'Leave early').click();
  await expect(text(page, 'Completed')).toBeVisible();
  expect(await ana.stateOf(booking)).toBe('completed');
});

test('a screen that fails to load says so, and loads on another try', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company();
  server.faults.set({ path: '/launch', reply: 500, times: 100 });
  const page = await openApp(ana);
  await expect(text(page, 'Something went wrong on our side. Try again.')).toBeVisible();
  server.faults.clear();
  await button(page, 'Try again').click();
  await expect(button(page, 'Plan today')).toBeVisible();
});
