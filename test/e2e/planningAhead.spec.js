import { readCalendar } from '../support/calendar.js';
import { ok } from '../support/client.js';
import { FRIDAY, SUNDAY, THURSDAY, TUESDAY, WEDNESDAY, during } from '../support/dates.js';
import { expect, test } from './support/fixtures.js';
import { button, checkbox, heading, pressForToast, radio, text } from './support/steps.js';

const holdings = async (person) =>
  (await ok(person.get('/bookings'))).items.map(({ date, space }) => `${date} ${space.name}`);

test('several days are booked at once, with the nearest desk where the same one is taken', async ({
  server,
  openApp,
}) => {
  const { ana, ben, cleo, desks } = await server.company({
    site: { capacity: 2 },
    policy: { maxActiveBookingsPerUser: 4 },
  });
  const { id } = await ok(ana.book(desks[0], during(TUESDAY)));
  await ok(ben.book(desks[0], during(THURSDAY)));
  for (const person of [ben, cleo]) await ok(person.plan(SUNDAY, 'office'));
  const page = await openApp(ana, { path: `/bookings/${id}` });
  await button(page, 'Book other days').click();
  await button(page, 'Waitlist for Sunday 17 January').click();
  await expect(button(page, 'Join the waitlist')).toBeVisible();
  await button(page, 'Close').click();
  await checkbox(page, 'Wednesday 13 January: Desk N-01 Free').click();
  await checkbox(
    page,
    /^Thursday 14 January: Desk N-02 Nearest like it.*Lacks Two screens/,
  ).click();
  await checkbox(page, 'Friday 15 January: Desk N-01 Free').click();
  await expect(checkbox(page, /^Monday 18 January/)).toBeDisabled();

  // Ben takes Friday's desk while Ana's request is on its way.
  const loseFriday = (route) => ok(ben.book(desks[0], during(FRIDAY))).then(() => route.continue());
  await page.route('**/bookings/batch', loseFriday, { times: 1 });
  await button(page, 'Book 3 days').click();
  await expect(page.getByRole('alert')).toContainText('Fri 15 Jan: Just taken — pick another');
  await checkbox(page, /^Friday 15 January: Desk N-02/).click();
  await button(page, 'Book 1 day').click();
  await expect(heading(page, 'My bookings')).toBeVisible();
  expect(await holdings(ana)).toEqual([
    `${TUESDAY} N-01`,
    `${WEDNESDAY} N-01`,
    `${THURSDAY} N-02`,
    `${FRIDAY} N-02`,
  ]);
});

test('a lead sees the days ranked with reasons, and books the best in two taps', async ({
  server,
  openApp,
}) => {
  const { lead, ana, ben, desks } = await server.company({ withBlock: true });
  await ok(ben.plan(WEDNESDAY, 'off'));
  await ok(ana.plan(THURSDAY, 'office'));
  await ok(lead.book(desks[5], during(THURSDAY)));
  const page = await openApp(lead, { path: '/people' });
  await radio(page, /^Team/).click();
  await button(page, /^Plan a team day/).click();
  const days = button(page, /January North Bench/);
  await expect(days.first()).toHaveAccessibleName(
    /^Best day Thursday 14.*2 already in Nobody off$/,
  );
  await expect(days.last()).toHaveAccessibleName(/^Wednesday 13.*Ben off$/);

  await days.first().click();
  await expect(text(page, 'This cancels your booking of Desk Q-03.')).toBeVisible();
  await button(page, 'Book for the team').click();
  await expect(button(page, /^North Bench Booked Thu 14 Jan/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect([await holdings(ana), await holdings(ben)]).toEqual([
    [`${THURSDAY} N-02`],
    [`${THURSDAY} N-03`],
  ]);
});

test('the address copied from Settings feeds a calendar until it is turned off', async ({
  server,
  openApp,
}) => {
  const { ana, desks } = await server.company();
  await ok(ana.book(desks[0], during(WEDNESDAY)));
  const page = await openApp(ana, {
    path: '/settings',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, /^Calendar feed/).click();
  await button(page, 'Get my private address').click();
  await pressForToast(button(page, 'Copy address'), 'Address copied');
  const address = await page.evaluate(() => navigator.clipboard.readText());
  expect((await readCalendar(address)).events).toMatchObject([
    { summary: 'Desk N-01' },
    { summary: 'Office: Riverside House' },
  ]);

  await page.reload();
  await button(page, /^Calendar feed\. On · last read/).click();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('/calendars/');
  await button(page, 'Turn off').click();
  await button(page, 'Turn off feed').click();
  await expect(button(page, 'Get my private address')).toBeVisible();
  expect((await fetch(address)).status).toBe(404);
});
