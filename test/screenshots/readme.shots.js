import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { loadSample } from '../../dev/sample/load.js';
import { test } from '../e2e/support/fixtures.js';
import {
  button,
  checkbox,
  field,
  link,
  openTab,
  radio,
  signIn,
  text,
} from '../e2e/support/steps.js';
import { TUESDAY, at } from '../support/dates.js';

const STILL = { reducedMotion: 'reduce', timezoneId: 'Europe/London' };

async function save(page, name, ready) {
  await ready.first().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.mouse.move(0, 0);
  await sharp(await page.screenshot({ animations: 'disabled' }))
    .webp({ quality: 82 })
    .toFile(fileURLToPath(new URL(`../../docs/screenshots/${name}.webp`, import.meta.url)));
}

test("the README's pictures", async ({ server, openApp, openConsole }) => {
  server.clock.moveTo(at(TUESDAY, '08:50'));
  await loadSample(server);

  const app = await openApp(null, { ...STILL, deviceScaleFactor: 1.5 });
  await signIn(app, server.mailCatcher, 'maya@larkspur.example');
  await save(app, 'today', text(app, 'In today'));
  await openTab(app, 'Schedule');
  await save(app, 'schedule', button(app, /^Thursday/));
  await openTab(app, 'Book');
  await button(app, 'Show map').click();
  await save(app, 'map', text(app, 'North'));
  await app.emulateMedia({ colorScheme: 'dark' });
  await openTab(app, 'People');
  await save(app, 'people', radio(app, /^Favourites \d/));

  const adminConsole = await openConsole(null, STILL);
  await signIn(adminConsole, server.mailCatcher, 'amara@larkspur.example');
  await link(adminConsole, 'Sites and floors').click();
  await link(adminConsole, /^Riverside/).click();
  await link(adminConsole, /^Floor 3/).click();
  await checkbox(adminConsole, 'Desk N-04').click();
  await save(adminConsole, 'console', field(adminConsole, 'Name'));
});
