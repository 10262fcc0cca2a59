import { ok } from '../support/client.js';
import { SUNDAY, THURSDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { askOff } from '../support/timeOff.js';
import { expect, test } from './support/fixtures.js';
import { button, checkbox, dialog, field, openTab, radio, text } from './support/steps.js';

test("an office Wednesday shows on Home that day, and in a colleague's People", async ({
  server,
  openApp,
}) => {
  const { ana, ben } = await server.company();
  const page = await openApp(ana, { path: '/schedule' });
  await button(page, /^Wednesday/).click();
  await radio(page, 'Office').click();
  await field(page, 'Start').fill('09:00');
  await field(page, 'End').fill('17:00');
  await button(page, 'Save').click();
  await button(page, 'Later').click();

  server.clock.moveTo(at(WEDNESDAY, '08:00'));
  await openTab(page, 'Today');
  await page.reload();
  await expect(text(page, 'Wednesday 13 January')).toBeVisible();
  await expect(text(page, 'Riverside House')).toBeVisible();

  const bens = await openApp(ben, { path: '/people' });
  await radio(bens, 'Team 3').click();
  await expect(button(bens, /^Ana Silva.* Wednesday: Riverside House$/)).toBeVisible();
  await openTab(bens, 'Today');
  await button(bens, 'All 1 in today').click();
  await button(bens, /^Ana Silva/).click();
  await expect(button(bens, 'Join on Wednesday')).toBeVisible();
});

test('a colleague is found without accents, made a favourite and joined for a day', async ({
  server,
  openApp,
}) => {
  const { ana, cleo, desks } = await server.company({
    adjust: (company) => (company.cleo.name = 'Zoë Müller'),
  });
  await ok(cleo.book(desks[3], during(THURSDAY)));
  const page = await openApp(ana, { path: '/people' });
  await expect(text(page, 'No favourites yet')).toBeVisible();
  await button(page, 'Search people').click();
  await page.keyboard.type('zoe mul');
  await expect(text(page, 'In on Thu · Quiet')).toBeVisible();
  await checkbox(page, 'Favourite: Zoë Müller').click();
  await button(page, 'Clear search').click();
  await expect(radio(page, 'Favourites 1')).toBeChecked();

  await button(page, /^Zoë Müller/).click();
  await expect(text(page, 'Riverside House · Quiet')).toBeVisible();
  await button(page, 'Join on Thursday').click();
  await expect(dialog(page, 'Thursday')).toContainText('Zoë is in on Thursday');
  await button(page, 'Save').click();
  await button(page, 'Later').click();
  await expect(text(page, "You're in too")).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Schedule');
  await expect(button(page, /^Thursday.*Office.*1 favourite in/)).toBeVisible();

  await openTab(page, 'People');
  await checkbox(page, 'Favourite: Zoë Müller').click();
  await expect(text(page, 'No favourites yet')).toBeVisible();
});

test("on a Sunday a lead sees that week's head counts, and can page through everyone", async ({
  server,
  openApp,
}) => {
  const { ana, ben, lead } = await server.company({ crowd: 60 });
  for (const person of [ana, ben]) await ok(person.plan(TUESDAY, 'office'));
  await ok(askOff(ben, THURSDAY, { type: 'sick' }));
  server.clock.moveTo(at(SUNDAY, '23:30'));
  const page = await openApp(lead, { path: '/people', timezoneId: 'Asia/Tokyo' });
  await expect(text(page, '11 – 17 January')).toBeVisible();
  await radio(page, 'Team 3').click();
  await expect(field(page, 'Office on Tuesday: 2')).toBeVisible();
  await expect(field(page, 'Off on Thursday: 1')).toBeVisible();
  await expect(button(page, 'Ben Carter Tuesday: Riverside House. Thursday: Off')).toBeVisible();

  await radio(page, 'Everyone').click();
  await button(page, /^Ana Silva/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(text(page, 'Person9 Crowd')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await field(page, 'Search colleagues').fill('crowd');
  await expect(text(page, 'Person0 Crowd')).toBeInViewport();
});
