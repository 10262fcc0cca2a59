import { startMailCatcher } from '../../dev/api/mailCatcher.js';
import { dropDatabase, ensureDatabase } from '../../dev/database.js';
import { newDatabaseUrl } from '../support/database.js';
import { productionSettings, runEntry } from '../support/entryProcess.js';
import { expect, test as base } from './support/fixtures.js';
import {
  addDeskGrid,
  addFloor,
  addSite,
  makeGateKey,
  readPrintedLabel,
  uploadPlan,
} from './support/siteSteps.js';
import {
  button,
  chooseFile,
  field,
  link,
  openTab,
  radio,
  readQrCode,
  signIn,
  tableRow,
  text,
  verdict,
} from './support/steps.js';

const test = base.extend({
  /** The production entry in a process of its own, on an empty database and the real clock. */
  async server({ appUrl }, provide) {
    const databaseUrl = newDatabaseUrl();
    await ensureDatabase(databaseUrl);
    const mailCatcher = await startMailCatcher();
    const entry = runEntry('server/index.js', {
      ...productionSettings(databaseUrl, mailCatcher.url),
      ALLOWED_ORIGINS: appUrl,
    });
    await provide({ url: await entry.address(), databaseUrl, mailCatcher });
    await entry.stop();
    await Promise.all([mailCatcher.stop(), dropDatabase(databaseUrl)]);
  },
});

/** A zone where it is between 10:00 and 11:00 now. Etc/GMT+5 is five hours behind UTC. */
function morningZone() {
  const behind = ((new Date().getUTCHours() + 2) % 24) - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

test("a company goes from an empty database to a colleague's admission at reception", async ({
  server,
  openApp,
  openConsole,
}) => {
  test.slow();
  const created = await runEntry('server/cli/org.js', { DATABASE_URL: server.databaseUrl }, [
    'create',
    '--name=Acme',
    '--admin=ada@acme.example',
    '--admin-name=Ada Byron',
    `--timezone=${morningZone()}`,
  ]).finished;
  expect(created).toMatchObject({ code: 0 });

  const admin = await openConsole();
  await signIn(admin, server.mailCatcher, 'ada@acme.example');
  await expect(text(admin, 'Get set up · 0 of 6 done')).toBeVisible();
  await addSite(admin, { name: 'Mill House' });
  const { key } = await makeGateKey(admin, 'Front desk');
  await addFloor(admin, 'Ground floor');
  await uploadPlan(admin);
  await link(admin, 'Overview').click();
  await link(admin, /^Place desks /).click();
  await addDeskGrid(admin, { prefix: 'D-', rows: 5, columns: 8 });
  const label = await readPrintedLabel(admin, 'Desk D-20');
  await link(admin, 'Overview').click();
  await expect(text(admin, 'Get set up · 4 of 6 done')).toBeVisible();
  await link(admin, /^Bring in your people /).click();
  await button(admin, 'Import people').click();
  await chooseFile(
    admin,
    'Choose a file',
    'staff.csv',
    'name,email\nGrace Hopper,grace@acme.example\nAlan Turing,alan@acme.example\n',
  );
  await button(admin, 'Import 2 people').click();
  await button(admin, 'Done').click();

  const phone = await openApp();
  await signIn(phone, server.mailCatcher, 'grace@acme.example');
  await openTab(phone, 'Book');
  await button(phone, 'Show map').click();
  await expect(radio(phone, /^Desk D-/)).toHaveCount(40);
  const plan = await phone.getByRole('img', { name: 'Plan of Ground floor' }).boundingBox();
  expect(plan.width / plan.height).toBeCloseTo(1200 / 800, 1);
  await radio(phone, /^Desk D-20,/).click();
  await button(phone, 'Book Desk D-20').click();
  await button(phone, 'Confirm booking').click();
  await button(phone, /^Scan/).click();
  await field(phone, 'Label or code').fill(label);
  await field(phone, 'Label or code').press('Enter');
  await expect(text(phone, "You're checked in")).toBeVisible();
  await phone.goto(new URL(phone.url()).origin);
  await button(phone, 'Entry pass').click();

  const reception = await openConsole(null, { path: '/reception' });
  await field(reception, 'Gate key').fill(key);
  await button(reception, 'Open reception').click();
  await expect(tableRow(reception, 'Grace Hopper')).toContainText('Label scanned');
  const pass = await readQrCode(phone.getByRole('img', { name: 'Entry pass code' }));
  await reception.keyboard.type(`${pass}\n`);
  await expect(verdict(reception)).toContainText(/Admit.*Grace Hopper/);

  await link(admin, 'Overview').click();
  await expect(admin.getByRole('img', { name: /Attended: 1 in all/ })).toBeVisible();
  await expect(admin.getByText('Get set up')).toHaveCount(0);
});
