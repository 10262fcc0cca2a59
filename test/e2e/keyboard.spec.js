import { latestCode, ok } from '../support/client.js';
import { TUESDAY, at } from '../support/dates.js';
import { WITH_MOTION, expect, test } from './support/fixtures.js';
import { button, dialog, escapeFrom, field, heading, radio, text } from './support/steps.js';

const MOST_STOPS = 60;

const hasFocus = (control) => control.evaluate((node) => node.contains(document.activeElement));

async function tabTo(control) {
  for (let stops = 0; stops < MOST_STOPS && !(await hasFocus(control)); stops += 1)
    await control.page().keyboard.press('Tab');
  await expect(control).toBeFocused();
}

async function use(control, key = 'Enter') {
  await expect(control).toBeEnabled();
  await tabTo(control);
  await control.page().keyboard.press(key);
}

test('by keyboard alone, someone signs in, plans the day, books a desk and checks in', async ({
  server,
  openApp,
}) => {
  server.clock.moveTo(at(TUESDAY, '08:50'));
  const { ana } = await server.company();
  const page = await openApp();
  await tabTo(field(page, 'Work e-mail'));
  await page.keyboard.type(`${ana.email}\n`);
  await expect(field(page, 'Sign-in code')).toBeFocused();
  await page.keyboard.type(latestCode(server.mailCatcher, ana.email));

  await use(page.getByRole('tab', { name: 'Book' }), 'Space');
  await expect(heading(page, 'Book a space')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await use(button(page, /^Tuesday/));
  await expect(dialog(page, 'Tuesday')).toBeFocused();
  await use(radio(page, 'Remote'), 'ArrowLeft');
  await expect(radio(page, 'Office')).toBeChecked();
  await use(button(page, 'Save'), 'Space');
  await use(button(page, 'See all desks'));
  await expect(dialog(page)).toBeHidden();
  await use(button(page, /^Desk Q-02/));
  await use(button(page, 'Confirm booking'));
  await expect(heading(page, 'Booking')).toBeVisible();
  await use(button(page, 'Check in to Desk Q-02'));
  await expect(text(page, /^Checked in at/)).toBeVisible();
  expect((await ok(ana.get('/today'))).bookings).toMatchObject([{ state: 'checked_in' }]);
});

test('a sheet takes the focus and keeps it, and Escape closes one layer and gives it back', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company();
  const page = await openApp(ana, { path: '/schedule', ...WITH_MOTION });
  const [day, sheet] = [button(page, /^Wednesday/), dialog(page, 'Wednesday')];
  await use(day);
  await expect(sheet).toBeFocused();
  // Neither a screen reader nor the keyboard reaches anything under it.
  await expect(page.getByRole('tab').or(day)).toHaveCount(0);
  await expect(page.locator('[inert] [role=tab]')).toHaveCount(5);
  await page.keyboard.press('Shift+Tab');
  await expect(button(sheet, 'Save')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(sheet, 'Close')).toBeFocused();

  await use(radio(sheet, 'Remote'), 'ArrowRight');
  await page.keyboard.press('ArrowRight');
  await expect(radio(sheet, 'Office')).toBeFocused();
  await use(button(sheet, /^Site/));
  await expect(sheet).toHaveCount(0);
  await escapeFrom(dialog(page, 'Site'));
  await expect(button(sheet, /^Site/)).toBeFocused();

  await tabTo(field(sheet, /^Note/));
  await page.keyboard.type('Dentist at four');
  await page.keyboard.press('Escape');
  await use(button(dialog(page, 'Discard your changes?'), 'Discard'));
  await expect(sheet).toBeHidden();
  await expect(day).toBeFocused();

  await use(day, 'Space');
  await expect(button(sheet, 'Save')).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(day).toBeFocused();
});
