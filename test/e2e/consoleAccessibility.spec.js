import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { ok } from '../support/client.js';
import { FRIDAY, TUESDAY, during } from '../support/dates.js';
import { HANDBOOK, offerCatering } from '../support/services.js';
import { expectAccessible } from './support/accessibility.js';
import { TOUR, dialogsOn, dropDownsOn, settled } from './support/consoleTour.js';
import { expect, test } from './support/fixtures.js';
import { button, field, heading, link, signIn } from './support/steps.js';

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

// A table that lacks the room puts its last columns on a second line.
const crampedTables = (page) =>
  page.getByRole('table').evaluateAll((tables) =>
    tables
      .filter((table) => {
        const { firstChild, lastChild } = table.querySelector('[role=row]');
        return lastChild.offsetTop > firstChild.offsetTop || table.scrollWidth > table.offsetWidth;
      })
      .map((table) => table.ariaLabel),
  );

test('the tour visits every page of the console', () => {
  const pages = readdirSync(new URL('../../admin/screens', import.meta.url), { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => basename(file, '.js'));
  expect(Object.keys(TOUR).sort()).toEqual(pages.sort());
});

// A few pages to a test, which saves loading the console for each.
const PAGES_PER_TEST = 4;
const rounds = Object.keys(TOUR).flatMap((_, index, names) =>
  index % PAGES_PER_TEST === 0 ? [names.slice(index, index + PAGES_PER_TEST)] : [],
);

for (const names of rounds) {
  test(`${names.join(', ')} fit a small laptop, and pass axe with their dialogs`, async ({
    server,
    openConsole,
  }) => {
    const company = await companyAtWork(server);
    const page = await openConsole(company.admin, { viewport: SMALL_LAPTOP });
    for (const name of names) {
      const look = async (state) => {
        await settled(page);
        await expectAccessible(page, `${name}, ${state}`);
        expect(await crampedTables(page), `${name}, ${state}`).toEqual([]);
      };
      for (const label of TOUR[name].links) await link(page, label).press('Enter');
      await look('the page');
      const [open, drop] = [dialogsOn(page, look), dropDownsOn(page, look)];
      await TOUR[name].explore?.({ page, look, open, drop, company, server });
    }
  });
}

test("both ways in, and a new company's checklist, pass axe, and text grows with the browser's", async ({
  server,
  openConsole,
}) => {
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

  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await expect(heading(page, 'Overview')).toHaveCSS('font-size', '56px');
});
