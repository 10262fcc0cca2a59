import { ok, refused } from '../support/client.js';
import { FRIDAY, TUESDAY, at, during } from '../support/dates.js';
import { proofFrom } from '../support/signOn.js';
import { expect, test } from './support/fixtures.js';
import { pick } from './support/siteSteps.js';
import { button, dialog, field, link, radio, tableRow, text, toggle } from './support/steps.js';

test('the overview says its charts in words and tables, and time off is decided beside it', async ({
  server,
  openConsole,
}) => {
  const { ana, ben, cleo, lead, admin, desks } = await server.company({ site: { capacity: 2 } });
  const { id } = await ok(ana.book(desks[0], during(TUESDAY, '08:00')));
  await ok(ana.post(`/bookings/${id}/check-in`, {}));
  await ok(ben.book(desks[3], during(TUESDAY)));
  await refused(cleo.plan(TUESDAY, 'office'), 409, 'site_full');
  for (const person of [cleo, lead])
    await ok(person.post('/time-off', { startDate: FRIDAY, endDate: FRIDAY, type: 'vacation' }));
  server.clock.moveTo(at(TUESDAY, '10:00'));
  await server.runJobs();

  const page = await openConsole(admin);
  await expect(
    page.getByRole('img', { name: /^Planned: 2 in all.*Attended: 1 in all/ }),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: /^Turned away: 1 in all/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'No-show rate' })).toContainText('50%');
  await expect(page.getByRole('listitem').filter({ hasText: 'North' })).toContainText(
    '33% of 3 desks',
  );
  await radio(page, 'Last 30 days').click();
  await expect(page).toHaveURL(/days=30/);
  await page.reload();
  await button(page, 'Show table: Planned and attended').click();
  await expect(page.getByRole('row')).toHaveCount(31);
  await expect(tableRow(page, 'Tue 12 Jan').getByRole('cell')).toHaveText(['Tue 12 Jan', '2', '1']);

  await link(page, 'Time off').click();
  await button(page, /^Approve Lena Fischer/).click();
  await expect(tableRow(page, 'Lena Fischer')).toHaveCount(0);
  await button(page, /^Reject Cleo Park/).click();
  await field(page, 'Reason').fill('Stocktake');
  await button(page, 'Reject request').click();
  await expect(text(page, 'Nothing is waiting')).toBeVisible();
  expect((await ok(cleo.get('/time-off'))).items[0].rejectionReason).toBe('Stocktake');
  await radio(page, 'Decided by you').click();
  await expect(tableRow(page, 'Lena Fischer')).toContainText('Approved');
});

test('settings ask before deleting history, and single sign-on must pass its trial', async ({
  server,
  openConsole,
}) => {
  const { ana, admin } = await server.company();
  const settings = () => ok(admin.get('/admin/settings'));
  const page = await openConsole(admin, { path: '/settings' });

  await button(page, 'Edit name and time zone').click();
  await field(page, 'Name').fill('Acme Group');
  await button(page, /^Time zone: /).click();
  await field(page, 'Search').fill('paris');
  await expect(page.getByRole('option')).toHaveText([/Paris/]);
  await page.keyboard.press('Enter');
  await button(page, 'Save').click();
  await radio(page, 'Invited only').click();
  await radio(page, 'Text message').click();
  await toggle(page, 'Time off needs approval').click();
  for (const answer of ['Keep it', 'Delete older history']) {
    await pick(page, 'Keep history: For ever', 'For 1 year');
    await expect(dialog(page, 'Keep history only for 1 year?')).toContainText(
      'before Mon 12 Jan 2026',
    );
    expect((await settings()).historyDays).toBeNull();
    await button(page, answer).click();
  }
  await expect.poll(settings).toMatchObject({
    name: 'Acme Group',
    timezone: 'Europe/Paris',
    invitedOnly: true,
    codeChannel: 'sms',
    timeOffNeedsApproval: false,
    historyDays: 365,
  });

  const { issuer, clientId, clientSecret } = (await server.signOn.provider()).client;
  await button(page, 'Connect a provider').click();
  await field(page, 'Issuer').fill(issuer);
  await field(page, 'Client ID').fill(clientId);
  await field(page, 'Client secret').fill(clientSecret);
  await radio(page, 'System browser').click();
  await button(page, 'Save').click();
  await button(page, 'Try signing in').click();
  await page.waitForURL(/interaction/);
  await button(page, 'Cancel').click();
  await expect(page.getByRole('alert')).toContainText('The trial failed');
  await expect(toggle(page, 'Use single sign-on')).toBeDisabled();
  await button(page, 'Try signing in').click();
  await button(page, 'Sign in').click();
  await toggle(page, 'Use single sign-on').click();
  await expect(toggle(page, 'Use single sign-on')).toBeChecked();
  const started = server.stranger.post('/auth/start', { email: ana.email });
  expect(await ok(started)).toMatchObject({ method: 'sso', opensIn: 'browser' });
  await ok(
    server.stranger.post('/auth/sso/finish', await proofFrom(started, { account: ana.email })),
  );

  await link(page, 'People and teams').click();
  await link(page, 'Ana Silva').click();
  await button(page, 'Unlink').click();
  await button(page, 'Unlink and sign out').click();
  await expect(button(page, 'Unlink')).toHaveCount(0);
  await link(page, 'Activity log').click();
  await expect(tableRow(page, 'Single sign-on unlinked')).toBeVisible();
  await expect(tableRow(page, 'History is kept for 1 year')).toContainText('Adam Novak');
});
