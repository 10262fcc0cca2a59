import { THURSDAY, TUESDAY, WEDNESDAY, at } from '../support/dates.js';
import { officeOn, setUsualWeek } from '../support/usualWeek.js';
import { expect, test } from './support/fixtures.js';
import { button, checkbox, field, pressForToast, text } from './support/steps.js';

test('a usual week is set once, fills the schedule with desks, and can be stopped', async ({
  server,
  openApp,
}) => {
  const { ana, crowd } = await server.company({ crowd: 50 });
  // With so many setting theirs on one day, each gets only the next few desks at once.
  await Promise.all(crowd.map((person) => setUsualWeek(person, [], false)));
  const page = await openApp(ana, { path: '/schedule' });
  await button(page, 'Usual week').click();
  await checkbox(page, 'Wed').click();
  await checkbox(page, 'Thu').click();
  await button(page, /^Thursdays: Office/).click();
  await field(page, /^Start/).fill('18:00');
  await button(page, 'Done').click();
  await expect(text(page, 'The end must be after the start.')).toBeVisible();
  await field(page, /^Start/).fill('10:00');
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await pressForToast(button(page, 'Save usual week'), 'Desks for later days are booked tonight');

  await expect(button(page, /^Wednesday 13 January: Office · [NQ]-0\d.*09:00/)).toBeVisible();
  await expect(button(page, /^Thursday 14 January: Office · [NQ]-0\d.*10:00/)).toBeVisible();
  await expect(button(page, /^Friday 15 January: Remote 09:00/)).toBeVisible();

  await button(page, 'Usual week').click();
  await button(page, 'Stop usual week').click();
  await button(page, 'Stop').click();
  await expect(button(page, /January: Remote, unconfirmed/)).toHaveCount(7);
});

test('Home says when no-shows have paused it, and one tap resumes it', async ({
  server,
  openApp,
}) => {
  const { ana, london } = await server.company();
  await setUsualWeek(ana, officeOn(london, [2, 3, 4, 5]));
  for (const date of [TUESDAY, WEDNESDAY, THURSDAY]) {
    server.clock.moveTo(at(date, '09:35'));
    await server.runJobs();
  }
  const page = await openApp(ana);
  await expect(text(page, /^Your usual week is paused after/)).toBeVisible();
  await button(page, 'Resume your usual week').click();
  await expect(text(page, /^Your usual week is paused after/)).toBeHidden();
  await expect(text(page, /^Tomorrow · 09:00/)).toBeVisible();
});
