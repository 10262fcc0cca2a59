import { DAY, shift } from '@hereabouts/domain/time';
import { latestCode, ok, refused } from '../support/client.js';
import { START } from '../support/dates.js';
import { expect, test } from './support/fixtures.js';
import { askForCode, button, field, heading, text } from './support/steps.js';

test('someone whose company has no active subscription is told to contact their workplace team', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company({ organisation: { subscriptionActive: false } });
  const page = await openApp();
  await askForCode(page, ana.email);
  await expect(page.getByRole('alert')).toContainText('contact your workplace team');
  await expect(field(page, 'Work e-mail')).toHaveValue(ana.email);

  const alreadySignedIn = await openApp(ana);
  await expect(text(alreadySignedIn, /contact your workplace team/)).toBeVisible();
});

test('an unknown company is told that it has not set this up', async ({ openApp }) => {
  const page = await openApp();
  await askForCode(page, 'ana@nowhere.example');
  await expect(text(page, "Your company hasn't set this up yet")).toBeVisible();
});

test('after a wrong code, the one in the dev panel signs in, and that outlasts a restart', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company();
  const page = await openApp(null, { viewport: { width: 1280, height: 900 } });
  await askForCode(page, ana.email);
  await heading(page, 'Enter your code').waitFor();
  const code = latestCode(server.mailCatcher, ana.email);
  await field(page, 'Sign-in code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");

  await expect(page.getByRole('complementary')).toContainText(`${code} is your Hereabouts code`);
  await field(page, 'Sign-in code').fill(code);
  await expect(heading(page, 'Morning, Ana')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Morning, Ana')).toBeVisible();
});

test('signing out ends the token on the server', async ({ server, openApp }) => {
  const { ana } = await server.company();
  const page = await openApp(ana);
  await button(page, 'Settings').click();
  await Promise.all([page.waitForResponse('**/auth/sign-out'), button(page, 'Sign out').click()]);
  await expect(heading(page, 'Sign in')).toBeVisible();
  await refused(ana.get('/me'), 401, 'signed_out');
});

test('the app asks for a new sign-in before the 90 days end, and after them', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company();
  for (const day of [29, 58, 87]) {
    server.clock.moveTo(shift(START, day * DAY));
    await ok(ana.get('/me'));
  }
  const page = await openApp(ana);
  await expect(button(page, 'Sign in again')).toBeVisible();
  // The app is closed meanwhile, or a call still under way would meet the refusal first.
  const address = page.url();
  await page.goto('about:blank');
  server.clock.moveTo(shift(START, 91 * DAY));
  await page.goto(address);
  await expect(field(page, 'Work e-mail')).toHaveValue(ana.email);
});
