import { ok } from '../support/client.js';
import { THURSDAY, TUESDAY, during } from '../support/dates.js';
import { plainPicture } from '../support/pictures.js';
import { CATERING, HANDBOOK, offerCatering } from '../support/services.js';
import { expect, test } from './support/fixtures.js';
import { button, checkbox, dialog, field, heading, openTab, radio, text } from './support/steps.js';

test('a request is checked, survives a failure and a changed form, and is cancelled', async ({
  server,
  openApp,
}) => {
  const company = await server.company();
  const page = await openApp(company.ana, { path: '/services' });
  await expect(text(page, "Your company hasn't added services")).toBeVisible();
  const { service, mailTo } = await offerCatering(company);
  await page.reload();

  await button(page, 'Catering').click();
  await field(page, 'How many?').fill('eight');
  await button(page, 'Send request').click();
  await expect(text(page, 'This needs an answer.')).toHaveCount(3);
  await expect(text(page, 'Enter a number, such as 12 or 1.5.')).toBeVisible();
  await field(page, 'Which day?').fill(THURSDAY);
  await radio(page, 'Lunch').click();
  await field(page, 'How many?').fill('8');
  await radio(page, 'No').click();
  await field(page, 'Room').fill('Harbour');
  await field(page, 'Notes').fill('No nuts');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  server.faults.set({ method: 'POST', path: '/service-requests', reply: 500, times: 1 });
  await button(page, 'Send request').click();
  await expect(page.getByRole('alert')).toContainText('went wrong');
  await ok(
    company.admin.put(`/admin/services/${service.id}`, {
      ...CATERING,
      mailTo,
      fields: CATERING.fields.slice(0, -1),
    }),
  );
  await button(page, 'Send request').click();
  await expect(page.getByRole('alert')).toContainText('This form has changed');
  await expect(field(page, 'Notes')).toHaveCount(0);
  await button(page, 'Send request').click();

  await button(page, /^Catering Open/).click();
  await expect(dialog(page, 'Catering')).toContainText('Thu 14 Jan 2027');
  await expect.poll(() => server.mailCatcher.mailTo(mailTo)[0]?.text).toContain('Room\nHarbour');
  await button(page, 'Cancel request').click();
  await button(dialog(page, 'Cancel this request?'), 'Cancel request').click();
  await expect(button(page, /^Catering Cancelled/)).toBeVisible();
});

test('a resource is found and opens outside the app', async ({ server, openApp }) => {
  const url = `${server.url}/health`;
  const { ana } = await server.company({
    adjust: (company) =>
      (company.resources = [HANDBOOK, { title: 'Café menu', category: 'Food', url }]),
  });
  const page = await openApp(ana, { path: '/services' });
  await radio(page, 'Resources').click();
  await expect(heading(page, 'Policies')).toBeVisible();
  await field(page, 'Search resources').fill('cafe');
  await expect(heading(page, 'Policies')).toHaveCount(0);
  const opening = page.context().waitForEvent('page');
  await button(page, /^Café menu/).click();
  await expect(await opening).toHaveURL(url);
});

test('name, photo and preferences are saved, and the schedule follows', async ({
  server,
  openApp,
}) => {
  const { ana, london } = await server.company();
  const page = await openApp(ana);
  async function save() {
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await button(page, 'Settings').click();
  await button(page, 'Edit name and photo').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (
    await choosing
  ).setFiles({ name: 'me.png', mimeType: 'image/png', buffer: await plainPicture().toBuffer() });
  await expect(dialog(page, 'Name and photo').locator('img')).toHaveJSProperty('naturalWidth', 256);
  await field(page, 'Full name').fill('Anabela Costa');
  await save();
  await expect(text(page, 'Anabela Costa')).toBeVisible();
  await expect(heading(page, 'Workplace admin')).toHaveCount(0);

  await button(page, /^Favourite site/).click();
  await radio(page, london.name).click();
  await save();
  await button(page, /^Desk features/).click();
  await checkbox(page, 'Window').click();
  await save();
  await button(page, /^Default hours/).click();
  await field(page, 'End').fill('08:00');
  await button(page, 'Save').click();
  await expect(text(page, 'The end must be after the start.')).toBeVisible();
  await field(page, 'End').fill('15:30');
  await save();

  expect(await ok(ana.get('/preferences'))).toMatchObject({
    defaultSiteId: london.id,
    deskFeatures: ['Window'],
    defaultEnd: '15:30',
  });
  await button(page, 'Back').click();
  await openTab(page, 'Schedule');
  await expect(button(page, /^Thursday/)).toHaveAccessibleName(/09:00.*15:30/);
});

test('an admin reads the policies, checks one person in and releases another', async ({
  server,
  openApp,
}) => {
  const { admin, ana, ben, desks } = await server.company({
    site: { capacity: 42 },
    policy: { maxDaysAhead: 9, checkInGraceMin: 20 },
  });
  const anas = await ok(ana.book(desks[0], during(TUESDAY, '08:10')));
  const bens = await ok(ben.book(desks[1], during(TUESDAY, '08:10')));
  const page = await openApp(admin, { path: '/settings' });

  await button(page, /^Site policies/).click();
  for (const fact of ['42 people', '9 days ahead', '20 minutes'])
    await expect(text(page, fact)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Due bookings/).click();
  await expect(text(page, 'Ana Silva')).toBeVisible();
  await field(page, 'Search by person or space').fill('n-02');
  await expect(text(page, 'Ana Silva')).toHaveCount(0);
  await button(page, 'Release: Ben Carter').click();
  await button(page, 'Release booking').click();
  await button(page, 'Clear search').click();
  await button(page, 'Check in: Ana Silva').click();
  await expect(text(page, 'Nobody is due to check in')).toBeVisible();
  expect([await ana.stateOf(anas), await ben.stateOf(bens)]).toEqual(['checked_in', 'released']);
});
