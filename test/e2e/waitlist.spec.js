import { ok } from '../support/client.js';
import { WEDNESDAY, during } from '../support/dates.js';
import { onlyDesks } from '../support/usualWeek.js';
import { expect, test } from './support/fixtures.js';
import { button, dialog, openTab, radio, text } from './support/steps.js';

test('with no desk free, someone joins the waitlist and is given the one that is cancelled', async ({
  server,
  openApp,
}) => {
  const { ana, ben, desks } = await server.company({ adjust: onlyDesks(1) });
  const held = await ok(ben.book(desks[0], during(WEDNESDAY)));
  const page = await openApp(ana, { path: `/book?date=${WEDNESDAY}` });
  await button(page, 'Join the waitlist').click();
  await expect(text(page, 'Next in line for a desk')).toBeVisible();
  await openTab(page, 'Today');
  await expect(button(page, 'Leave the waitlist for Wednesday')).toBeVisible();

  await ok(ben.post(`/bookings/${held.id}/cancel`));
  await expect(button(page, 'Leave the waitlist for Wednesday')).toBeHidden();
  await openTab(page, 'Schedule');
  await expect(button(page, /^Wednesday 13 January: Office · N-01/)).toBeVisible();
});

test('"Site full" offers the waitlist, which shows the position and can be left', async ({
  server,
  openApp,
}) => {
  const { ana, ben, cleo, london } = await server.company({ site: { capacity: 1 } });
  await ok(ben.plan(WEDNESDAY, 'office'));
  await ok(cleo.post('/waitlist', { siteId: london.id, ...during(WEDNESDAY) }));
  const page = await openApp(ana, { path: '/schedule' });
  await button(page, /^Wednesday/).click();
  await radio(page, 'Office').click();
  await button(page, 'Save').click();
  await button(dialog(page, 'Wednesday'), 'Join the waitlist').click();
  await expect(text(dialog(page, 'Wednesday'), 'No. 2 in line for a place')).toBeVisible();
  await button(page, 'Close').click();
  await expect(dialog(page, 'Wednesday')).toBeHidden();

  await button(page, 'Leave the waitlist for Wednesday').click();
  await button(page, 'Leave').click();
  await expect(text(page, 'No. 2 in line for a place')).toBeHidden();
});
