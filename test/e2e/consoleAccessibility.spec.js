import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { ok } from '../support/client.js';
import { FRIDAY, TUESDAY, during } from '../support/dates.js';
import { HANDBOOK, offerCatering } from '../support/services.js';
import { expectAccessible } from './support/accessibility.js';
import { TOUR, dialogsOn, settled } from './support/consoleTour.js';
import { expect, test } from './support/fixtures.js';
import { button, field, signIn } from './support/steps.js';

const SMALL_LAPTOP = { width: 1024, height: 768 };

async function companyAtWork(server) {
  const company = await server.company({ withBlock: true });
  const { admin, ana, cleo, desks } = company;
  await ok(ana.book(desks[0], during(TUESDAY)));
  await ok(cleo.post('/time-off', { startDate: FRIDAY, endDate: FRIDAY, type: 'vacation' }));
  await ok((await offerCatering(company)).order(ana));
  await ok(admin.post('/admin/resources', HANDBOOK));
  return company;
}

const tablesCutOff = (page) =>
  page
    .getByRole('table')
    .evaluateAll((tables) =>
      tables
        .filter((table) => table.offsetWidth > table.parentElement.offsetWidth)
        .map((table) => table.ariaLabel),
    );

test('the tour visits every page of the console', () => {
  const pages = readdirSync(new URL('../../admin/screens', import.meta.url), { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => basename(file, '.js'));
  expect(Object.keys(TOUR).sort()).toEqual(pages.sort());
});

for (const [name, { path, explore }] of Object.entries(TOUR)) {
  test(`${name} fits a small laptop, and it and its dialogs pass axe`, async ({
    server,
    openConsole,
  }) => {
    const company = await companyAtWork(server);
    const page = await openConsole(company.admin, { path: path(company), viewport: SMALL_LAPTOP });
    async function look(state) {
      await settled(page);
      await expectAccessible(page, state);
      expect(await tablesCutOff(page), state).toEqual([]);
    }
    await look('the page');
    await explore?.({ page, look, open: dialogsOn(page, look), company, server });
  });
}

test("both ways in, and a new company's checklist, pass axe", async ({ server, openConsole }) => {
  const page = await openConsole();
  await field(page, 'Work e-mail').waitFor();
  await expectAccessible(page, 'sign-in');
  await button(page, 'Open reception with a gate key').press('Enter');
  await field(page, 'Gate key').waitFor();
  await expectAccessible(page, 'the gate key form');

  const { admin } = await server.company();
  await button(page, 'Sign in as an admin').press('Enter');
  await signIn(page, server.mailCatcher, admin.email);
  await button(page, 'Hide checklist').waitFor();
  await settled(page);
  await expectAccessible(page, 'the checklist');
});
