import { eq } from 'drizzle-orm';
import { organisations } from '../../server/db/schema/organisations.js';
import { ok } from '../support/client.js';
import { THURSDAY } from '../support/dates.js';
import { expect, test } from './support/fixtures.js';
import { BESIDE_PANEL, answerNext, flip } from './support/panel.js';
import { button, openTab, radio, text } from './support/steps.js';

const WITH_CLOCK = { ...BESIDE_PANEL, beforeLoad: ({ clock }) => clock.install() };

test('a booking that meets a 403, a failure, a timeout or a 409 says so, and is never sent again by itself', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company();
  const page = await openApp(ana, { path: '/book', ...WITH_CLOCK });
  await button(page, /^Desk N-01/).click();
  const confirm = button(page, 'Confirm booking');
  async function meet(answer) {
    await answerNext(page, 'POST /bookings', answer);
    await Promise.all([page.waitForRequest('**/bookings'), confirm.click()]);
  }

  await meet('403');
  await expect(text(page, /^You can't do that/)).toBeVisible();
  await meet('Failure');
  await expect(text(page, /^Something went wrong on our side/)).toBeVisible();

  await meet('Timeout');
  await expect(confirm).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(10_000);
  await expect(text(page, 'That took too long. Try again.')).toBeVisible();
  await expect(confirm).toBeEnabled();

  await flip(page, 'Go offline');
  await expect(button(page, 'Confirm booking. Needs a connection')).toBeDisabled();
  await flip(page, 'Go offline');
  await meet('409');
  await expect(text(page, 'Just taken — pick another')).toBeVisible();
  expect((await ok(ana.get('/bookings'))).items).toEqual([]);
});

test('a slow list shows a spinner and then a retry, and an edit outlasts a server failure', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company();
  const page = await openApp(ana, { path: '/schedule', ...WITH_CLOCK });
  await answerNext(page, 'PUT /day-plans', 'Failure');
  await button(page, /^Thursday \d/).click();
  await radio(page, 'Off').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  await page.clock.fastForward(15_000);
  await expect(button(page, 'Thursday 14 January: Off Not working')).toBeVisible();
  expect((await ana.planOn(THURSDAY)).status).toBe('off');

  await answerNext(page, 'GET /services', 'Timeout');
  await Promise.all([page.waitForRequest(`${server.url}/services*`), openTab(page, 'Services')]);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(text(page, 'That took too long. Try again.').first()).toBeVisible();
  server.faults.clear();
  await button(page, 'Try again').first().click();
  await expect(text(page, "Your company hasn't added services")).toBeVisible();
});

test('a subscription that lapses while the app is open blocks it at the next call', async ({
  server,
  openApp,
}) => {
  const { ana, organisation } = await server.company();
  const setActive = (subscriptionActive) =>
    server.db
      .update(organisations)
      .set({ subscriptionActive })
      .where(eq(organisations.id, organisation.id));
  const page = await openApp(ana, { path: '/schedule' });
  await expect(button(page, /^Thursday \d/)).toBeVisible();
  // It lapses as the tap's own call sets out, so that none in the background meets it first.
  const lapse = (route) => setActive(false).then(() => route.continue());
  await page.route(/day-plans\?from=2027-01-04/, lapse, { times: 1 });
  await button(page, 'Previous week').click();
  await expect(text(page, "We can't open Hereabouts")).toBeVisible();
  await expect(text(page, /contact your workplace team/)).toBeVisible();
  // Likewise it comes back only with a call that follows the tap.
  await page.evaluate(() => addEventListener('click', () => (globalThis.tapped = true), true));
  await page.route(`${server.url}/**`, async (route) => {
    if (await page.evaluate(() => globalThis.tapped)) await setActive(true);
    await route.continue();
  });
  await button(page, 'Try again').click();
  await expect(page.getByRole('tab', { name: 'Schedule' })).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
