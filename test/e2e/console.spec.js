import { readFile } from 'node:fs/promises';
import { ok } from '../support/client.js';
import { WEDNESDAY, during } from '../support/dates.js';
import { signOnCompany } from '../support/signOn.js';
import { expect, test } from './support/fixtures.js';
import { pick } from './support/siteSteps.js';
import {
  askForCode,
  button,
  chooseFile,
  dialog,
  field,
  heading,
  link,
  radio,
  signIn,
  tableRow,
  text,
} from './support/steps.js';

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return readFile(await file.path());
}

test('sign-in leads to the page asked for, and a table survives back and reload', async ({
  server,
  openConsole,
}) => {
  const { admin } = await server.company({ crowd: 40 });
  const page = await openConsole(null, { path: '/people?q=crowd' });
  await signIn(page, server.mailCatcher, admin.email);
  await expect(text(page, '1 – 25 of 40')).toBeVisible();
  await expect(page).toHaveTitle('People and teams · Hereabouts');

  await button(page, 'Sort by name').click();
  await button(page, 'Next page').click();
  await expect(page.getByRole('row').last()).toContainText('Person0 Crowd');
  await link(page, 'Person0 Crowd').press('Enter');
  await expect(heading(page, 'Person0 Crowd')).toBeVisible();
  await page.waitForURL(/\/people\/./);
  await page.reload();
  await expect(heading(page, 'Person0 Crowd')).toBeVisible();
  await page.goBack();
  await expect(text(page, '26 – 40 of 40')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('row').last()).toContainText('Person0 Crowd');

  const search = field(page, 'Search by name or e-mail');
  await expect(search).toHaveValue('crowd');
  await search.fill('SILVA ana');
  await expect(text(page, '1 – 1 of 1')).toBeVisible();
  await link(page, 'Activity log').click();
  await expect(page).toHaveURL(/\/admin\/activity$/);
  await page.goBack();
  await expect(search).toHaveValue('SILVA ana');
  await search.fill('nobody');
  await button(page, 'Clear filters').click();
  await expect(text(page, '1 – 25 of 45')).toBeVisible();
  await expect(search).toHaveValue('');

  await button(page, 'Sign out').click();
  await expect(field(page, 'Work e-mail')).toBeVisible();
});

test('an admin adds a person and a team, then sees a leaver out', async ({
  server,
  openConsole,
}) => {
  const { admin, ana, ben, room, domain } = await server.company();
  await ok(ana.book(room, during(WEDNESDAY), { attendeeIds: [ben.id] }));
  const page = await openConsole(admin, { path: '/people' });

  await button(page, 'Add person').press('Enter');
  await expect(field(page, 'Full name')).toBeFocused();
  await page.keyboard.type('Nia Okafor');
  await page.keyboard.press('Tab');
  await page.keyboard.type(`${ana.email}\n`);
  await expect(text(page, 'Ana Silva already has this address.')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Work e-mail').fill(`nia@${domain}`);
  await pick(page, 'Team: No team', 'Product');
  await button(page, 'Save').click();
  await expect(tableRow(page, 'Nia Okafor')).toContainText('Product');

  await link(page, 'Teams').click();
  await button(page, 'Add team').click();
  await field(page, 'Name').fill('Sales');
  await button(page, 'Lead: Nobody').click();
  await expect(field(page, 'Search')).toBeFocused();
  await page.keyboard.type('cleo p');
  await expect(page.getByRole('option')).toHaveText([/Cleo Park/]);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Lead: Cleo Park')).toBeFocused();
  await button(page, 'Save').click();
  await expect(tableRow(page, 'Sales')).toContainText('Cleo Park');

  await link(page, '4 people').click();
  await link(page, 'Ana Silva').click();
  expect(JSON.parse(await download(page, 'Download')).bookings).toHaveLength(1);
  await button(page, 'Deactivate').click();
  const question = dialog(page, 'Deactivate Ana Silva and cancel 1 booking?');
  await expect(question).toContainText('This affects 2 people.');
  await button(question, 'Deactivate').click();
  await button(page, 'Erase').click();
  await button(page, 'Erase for good').click();
  await expect(text(page, '1 – 5 of 5')).toBeVisible();

  await link(page, 'Activity log').click();
  await radio(page, 'Admin changes').click();
  await expect(tableRow(page, 'Person erased')).toContainText('Adam Novak');
  await expect(page.getByRole('main')).not.toContainText('Ana Silva');
});

test('an import names its bad rows, previews, and takes its own export unchanged', async ({
  server,
  openConsole,
}) => {
  const { admin, ben, domain } = await server.company();
  const page = await openConsole(admin, { path: '/people' });
  const good = `Name;E-mail;Team\nMüller, Zoë;zoe@${domain};Design\nBen Carter;${ben.email};Design\n`;

  await button(page, 'Import people').click();
  await chooseFile(page, 'Choose a file', 'staff.csv', `${good}Sam;not an address;\n`);
  await expect(
    tableRow(page, 'Enter a valid e-mail address.').getByRole('cell').first(),
  ).toHaveText('4');
  await chooseFile(page, 'Choose another file', 'staff.csv', good);
  await expect(text(page, 'Team: Product → Design')).toBeVisible();
  await button(page, 'Import 2 people').click();
  await button(page, 'Done').click();
  await expect(tableRow(page, 'Müller, Zoë')).toContainText('Design');

  const exported = await download(page, 'Export');
  expect(exported.toString()).toMatch(/^\uFEFFname,email/);
  await button(page, 'Import people').click();
  await chooseFile(page, 'Choose a file', 'people.csv', exported);
  await expect(text(page, '6 unchanged')).toBeVisible();
  await expect(text(page, 'There is nothing new in this file.')).toBeVisible();
});

test('single sign-on returns an admin to their page, and an employee is kept out', async ({
  server,
  openConsole,
}) => {
  const { admin, ana } = await signOnCompany(server);
  const page = await openConsole(null, { path: '/teams' });
  await askForCode(page, admin.email);
  await button(page, 'Sign in').click();
  await expect(tableRow(page, 'Product')).toContainText('Lena Fischer');
  await expect(text(await openConsole(ana), 'The console is for workplace admins.')).toBeVisible();
});
