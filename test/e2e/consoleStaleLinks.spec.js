import { expect, test } from './support/fixtures.js';
import { button, link, text } from './support/steps.js';

test('an address that has gone stale says so, and offers a way on', async ({
  server,
  openConsole,
}) => {
  const { admin, floor } = await server.company();
  const page = await openConsole(admin, { path: `/floors/${floor.id}` });
  await button(page, 'Back to Riverside House').click();
  await button(page, 'Delete Floor 3').click();
  await button(page, 'Delete').click();
  await text(page, 'No floors yet').waitFor();
  await page.goBack();
  await expect(text(page, "We couldn't find that floor")).toBeVisible();

  await page.goto(`${server.url}/admin/people?sort=age`);
  await button(page, 'Clear filters').click();
  await expect(link(page, 'Ana Silva')).toBeVisible();

  await page.goto(`${server.url}/admin/bookings?show=day&date=soon`);
  await button(page, 'Clear filters').click();
  await expect(text(page, 'Nothing is booked')).toBeVisible();
});
