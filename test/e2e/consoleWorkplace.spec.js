import { ok } from '../support/client.js';
import { TUESDAY, WEDNESDAY, during } from '../support/dates.js';
import { expect, test } from './support/fixtures.js';
import { pick } from './support/siteSteps.js';
import { button, dialog, field, link, radio, tableRow, text } from './support/steps.js';

test('an admin builds a form, answers a request to it, and adds a resource', async ({
  server,
  openConsole,
}) => {
  const { admin, ana, domain } = await server.company();
  const page = await openConsole(admin, {
    path: '/services',
    beforeLoad: (opening) => opening.clock.install(),
  });
  const question = (number) => page.getByRole('group', { name: `Question ${number}` });

  await button(page, 'Add service').click();
  await field(page, 'Name').fill('Lockers');
  await field(page, 'Mail each request to').fill(`desk@${domain}`);
  await field(question(1), 'Question').fill('Which floor?');
  await question(1).getByRole('switch', { name: 'Required' }).click();
  await button(page, 'Add a question').click();
  await field(question(2), 'Question').fill('Size');
  await pick(question(2), 'Answer: Text', 'Choice');
  await button(page, 'Save').click();
  await expect(text(page, 'Give at least two options.')).toBeVisible();
  await field(page, 'Options').fill('Small\nTall\n');
  await expect(radio(page.getByRole('region', { name: 'Preview' }), 'Tall')).toBeVisible();
  await button(question(2), 'Move up').click();
  await button(page, 'Save').click();
  await expect(text(page, 'A form of 2 questions')).toBeVisible();

  const [{ id, fields }] = (await ok(ana.get('/services'))).items;
  expect(fields).toMatchObject([
    { label: 'Size', type: 'choice', options: ['Small', 'Tall'], required: true },
    { label: 'Which floor?', type: 'text', required: false },
  ]);
  await ok(ana.post('/service-requests', { serviceId: id, payload: { [fields[0].key]: 'Tall' } }));
  expect(server.mailCatcher.mailTo(`desk@${domain}`)).toHaveLength(1);

  // An open page refreshes by itself, and says so when it cannot.
  await dialog(page, 'Add a service').waitFor({ state: 'detached' });
  server.faults.set({ path: '/admin/services', reply: 500, times: Infinity });
  await page.clock.fastForward(15_000);
  await expect(page.getByText('this page may be out of date')).toBeVisible();
  server.faults.clear();
  await page.clock.fastForward(15_000);
  await link(page, '1 open').click();
  await button(page, 'View Lockers for Ana Silva').click();
  await expect(dialog(page, 'Lockers')).toContainText('Tall');
  await field(page, 'Reply').fill('Number 12 is yours.');
  await button(page, 'Close request').click();
  await radio(page.getByRole('radiogroup', { name: 'State' }), 'Done').click();
  await button(page, 'View Lockers for Ana Silva').click();
  await expect(text(page, 'Number 12 is yours.')).toBeVisible();
  await button(page, 'Close').click();

  await link(page, 'Resources').click();
  await button(page, 'Add resource').click();
  await field(page, 'Title').fill('Handbook');
  await field(page, 'Category').fill('Policies');
  await field(page, 'Link').fill('ftp://acme.example/handbook');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Use a link that starts with');
  await field(page, 'Link').fill('https://acme.example/handbook');
  await field(page, 'Link').press('Enter');
  await button(page, 'Delete Handbook').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No resources yet')).toBeVisible();
});

test('an admin finds bookings and is offered only what each allows', async ({
  server,
  openConsole,
}) => {
  const { admin, ana, ben, desks } = await server.company();
  await ok(ana.book(desks[0], during(TUESDAY, '08:10')));
  await ok(ben.book(desks[0], during(WEDNESDAY)));
  const page = await openConsole(admin, { path: '/bookings' });
  const rowOf = ({ name }) => tableRow(page, name);

  await expect(rowOf(ana).getByRole('button')).toHaveText(['Check in', 'Release', 'Cancel']);
  await expect(rowOf(ben).getByRole('button')).toHaveText(['Cancel']);
  await button(page, 'Check in: Ana Silva').click();
  await expect(rowOf(ana).getByRole('button')).toHaveText(['End']);
  await button(page, 'Cancel: Ben Carter').click();
  await button(page, 'Cancel booking').click();
  await expect(rowOf(ben)).toHaveCount(0);

  await radio(page, 'By date').click();
  await field(page, 'Date').fill(WEDNESDAY);
  await expect(rowOf(ben)).toContainText('Cancelled');
});
