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

/** The same for a drop-down. Escape must close it alone, and hand the focus back. */
export const dropDownsOn = (page, look) =>
  async function drop(opener) {
    const face = button(page, opener).first();
    await face.press('Enter');
    await page.getByRole('option').first().waitFor();
    await page.locator('[popover]:focus-within').waitFor();
    await look(`${opener} drop-down`);
    await page.keyboard.press('Escape');
    await page.locator('[role=listbox]').waitFor({ state: 'detached' });
    await face.and(page.locator(':focus')).waitFor();
  };

/**
 * Every page of the console, under its file's name. `links` lead to it from any page, and `explore` goes
 * through the page's dialogs and other states.
 */
export const TOUR = {
  OverviewPage: {
    links: ['Overview'],
    async explore({ page, look, drop }) {
      await drop('Site: All sites');
      await button(page, 'Show table: Planned and attended').press('Enter');
      await look('as a table');
    },
  },
  SitesPage: {
    links: ['Sites and floors'],
    explore: ({ page, open, drop }) =>
      open('Add site', async () => {
        await button(page, 'Save').press('Enter');
        await page.getByRole('alert').waitFor();
        await drop(/^Time zone: /);
      }),
  },
  SitePage: {
    links: ['Sites and floors', 'Riverside House'],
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
    links: ['Sites and floors', 'Riverside House', /^Floor 3/],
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
    links: ['People and teams'],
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
  PersonPage: { links: ['People and teams', 'Ana Silva'] },
  TeamsPage: {
    links: ['People and teams', 'Teams'],
    explore: ({ open, drop }) => open('Add team', () => drop(/^Lead: /)),
  },
  BookingsPage: {
    links: ['Bookings'],
    async explore({ page, look, open }) {
      await open(/^Cancel: /);
      await radio(page, 'By date').press('Enter');
      await look('by date');
    },
  },
  TimeOffPage: { links: ['Time off'], explore: ({ open }) => open(/^Reject /) },
  ServicesPage: { links: ['Services'], explore: ({ open }) => open('Add service') },
  RequestQueuePage: { links: ['Services', 'Request queue'], explore: ({ open }) => open(/^View /) },
  ResourcesPage: { links: ['Resources'], explore: ({ open }) => open('Add resource') },
  ReceptionPage: {
    links: ['Reception'],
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
  ActivityPage: { links: ['Activity log'] },
  SettingsPage: {
    links: ['Settings'],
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
