import { button, checkbox, chooseFile, escapeFrom, field, radio, text } from './steps.js';

/** Opens a dialog by keyboard, looks at it and at whatever `inside` leads to, and escapes from it. */
export const dialogsOn = (page, look) =>
  async function open(opener, inside) {
    const dialogs = page.locator('[aria-modal]');
    const opened = dialogs.nth(await dialogs.count());
    await button(page, opener).first().press('Enter');
    await opened.and(page.getByRole('dialog')).waitFor();
    await look(`${opener} dialog`);
    await inside?.();
    await escapeFrom(opened);
  };

/**
 * Every page of the console, under its file's name. `path` is given the company, and `explore` goes
 * through the page's dialogs and other states.
 */
export const TOUR = {
  OverviewPage: {
    path: () => '/overview',
    async explore({ page, look, open }) {
      await open('Site: All sites');
      await button(page, 'Show table: Planned and attended').press('Enter');
      await look('as a table');
    },
  },
  SitesPage: {
    path: () => '/sites',
    explore: ({ page, open }) =>
      open('Add site', async () => {
        await button(page, 'Save').press('Enter');
        await page.getByRole('alert').waitFor();
        await open(/^Time zone: /);
      }),
  },
  SitePage: {
    path: ({ london }) => `/sites/${london.id}`,
    async explore({ page, look, open }) {
      for (const opener of ['Add floor', 'Add closed days', 'Delete site']) await open(opener);
      await open('Add gate key', async () => {
        await field(page, 'Name').fill('Side door');
        await field(page, 'Name').press('Enter');
        await page.getByRole('dialog', { name: 'Key for Side door' }).waitFor();
        await look('a new key');
      });
    },
  },
  FloorPage: {
    path: ({ floor }) => `/floors/${floor.id}`,
    async explore({ page, look, open }) {
      for (const opener of ['Add desks', 'Print QR labels']) await open(opener);
      await checkbox(page, 'Desk N-01').press('Enter');
      await look('one space');
      await radio(page, /^List/).press('Enter');
      await checkbox(page.getByRole('table'), 'Desk N-02').press('Space');
      await look('many spaces, in the list');
      await radio(page, /^Team blocks/).press('Enter');
      await button(page, 'Make a team block').press('Enter');
      await look('a new team block');
    },
  },
  PeoplePage: {
    path: () => '/people',
    async explore({ page, look, open, company }) {
      await open('Add person', async () => {
        await button(page, 'Save').press('Enter');
        await page.getByRole('alert').first().waitFor();
        await look('a form with errors');
      });
      await open('Import people', async () => {
        await chooseFile(page, 'Choose a file', 'people.csv', 'name,email\nZoe Hart,zoe');
        await page.getByRole('table', { name: 'Rows to fix' }).waitFor();
        await look('bad rows');
        const good = `name,email\nZoe Hart,zoe.hart@${company.domain}`;
        await chooseFile(page, 'Choose another file', 'people.csv', good);
        await text(page, '1 new').waitFor();
        await look('a preview');
      });
    },
  },
  PersonPage: { path: ({ ana }) => `/people/${ana.id}` },
  TeamsPage: {
    path: () => '/teams',
    explore: ({ open }) => open('Add team', () => open(/^Lead: /)),
  },
  BookingsPage: {
    path: () => '/bookings?show=day',
    explore: ({ open }) => open(/^Cancel: /),
  },
  TimeOffPage: { path: () => '/time-off', explore: ({ open }) => open(/^Reject /) },
  ServicesPage: { path: () => '/services', explore: ({ open }) => open('Add service') },
  RequestQueuePage: { path: () => '/requests', explore: ({ open }) => open(/^View /) },
  ResourcesPage: { path: () => '/resources', explore: ({ open }) => open('Add resource') },
  ReceptionPage: {
    path: ({ london }) => `/reception?siteId=${london.id}`,
    async explore({ page, look }) {
      await field(page, 'Pass code').fill('not a pass');
      await field(page, 'Pass code').press('Enter');
      await text(page, 'Refuse').waitFor();
      await look('a refusal');
      await button(page, /^Admit /)
        .first()
        .press('Enter');
      await text(page.getByRole('status'), 'Admit').waitFor();
      await look('an admission');
    },
  },
  ActivityPage: { path: () => '/activity' },
  SettingsPage: {
    path: () => '/settings',
    async explore({ page, look, open, server }) {
      const { issuer, clientId, clientSecret } = (await server.signOn.provider()).client;
      await open('Edit name and time zone');
      await button(page, 'Connect a provider').press('Enter');
      await field(page, 'Issuer').fill(issuer);
      await field(page, 'Client ID').fill(clientId);
      await field(page, 'Client secret').fill(clientSecret);
      await look('the provider dialog');
      await button(page, 'Save').press('Enter');
      await field(page, 'Issuer').waitFor({ state: 'detached' });
      await look('with a provider');
    },
  },
};

/** Waits until the page has its heading, and nothing on it is loading. */
export async function settled(page) {
  await page.getByRole('heading').first().waitFor();
  await page.locator('[role=progressbar], [aria-busy=true]').first().waitFor({ state: 'detached' });
}
