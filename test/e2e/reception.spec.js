import { revokeGateKey } from '../../server/services/entry/gateKeys.js';
import { ok } from '../support/client.js';
import { START, TUESDAY } from '../support/dates.js';
import { frontDesk } from '../support/gate.js';
import { plainPicture } from '../support/pictures.js';
import { expect, test } from './support/fixtures.js';
import { button, field, heading, link, tableRow, text, toggle, verdict } from './support/steps.js';

// Runs in the page: a webcam that is blocked until it has something to show.
function plugInWebcam() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
  navigator.mediaDevices.getUserMedia = async () => {
    if (!globalThis.heldUp) throw new DOMException('Permission denied', 'NotAllowedError');
    const picture = Object.assign(new Image(), { src: globalThis.heldUp });
    await picture.decode();
    const drawing = Object.assign(canvas.getContext('2d'), { fillStyle: 'white' });
    setInterval(() => {
      drawing.fillRect(0, 0, 640, 480);
      drawing.drawImage(picture, 180, 90);
    }, 100);
    return (globalThis.webcam = canvas.captureStream());
  };
}

test('a gate key opens reception, which scans, looks up and prints until the key is revoked', async ({
  server,
  openConsole,
}) => {
  // A pass must not run out between its two scans.
  server.clock.stopAt(START);
  const company = await server.company();
  const { ana, ben, cleo, lead, organisation } = company;
  for (const person of [ana, ben, cleo, lead]) await ok(person.plan(TUESDAY, 'office'));
  await ok(ana.put('/me/photo', await plainPicture().toBuffer()));
  const key = await frontDesk(server, company);
  const page = await openConsole();
  const scan = (code) => page.keyboard.type(`${code}\n`);
  const passOf = async (person) => (await ok(person.get('/pass'))).token;

  await button(page, 'Open reception with a gate key').click();
  await field(page, 'Gate key').fill('gate.wrong');
  await button(page, 'Open reception').click();
  await expect(page.getByRole('alert')).toContainText("This gate key doesn't work.");
  await field(page, 'Gate key').fill(key.token);
  await button(page, 'Open reception').click();
  await heading(page, 'Reception').waitFor();
  await page.reload();
  await expect(tableRow(page, 'Not yet')).toHaveCount(4);
  await expect(link(page, 'Settings')).toHaveCount(0);

  const pass = await passOf(ana);
  await scan(pass);
  await expect(verdict(page)).toContainText(/Admit.*Ana Silva/);
  await expect(verdict(page).locator('img')).toHaveJSProperty('naturalWidth', 256);
  await expect(tableRow(page, 'Ana Silva')).toContainText('Pass scanned');
  await button(page, 'Admit Lena Fischer').focus();
  await scan(pass);
  await expect(verdict(page)).toContainText(/Refuse.*This code has been used/);

  const search = field(page, 'No pass? Look up their name');
  await search.fill('cleo');
  await expect(text(page, '1 – 1 of 1')).toBeVisible();
  await button(page, 'Admit Cleo Park').click();
  await expect(verdict(page)).toContainText(/Admit.*Cleo Park/);
  await search.focus();
  await scan((await passOf(ben)).toLowerCase());
  await expect(verdict(page)).toContainText(/Admit.*Ben Carter/);
  await expect(search).toHaveValue('');

  server.faults.set({ path: '/gate/verify', reply: 500, times: 1 });
  await scan('A library card');
  await expect(verdict(page)).toContainText('Not checked');

  await page.evaluate(
    () =>
      void (window.print = () =>
        (window.printed = document.querySelector('[data-print-sheet]').textContent)),
  );
  await button(page, 'Print list').click();
  await expect
    .poll(() => page.evaluate(() => window.printed ?? ''))
    .toMatch(
      /Arrived: 3.*Ana Silva.*Pass scanned.*Cleo Park.*Admitted by reception.*Not yet in: 1.*Lena/,
    );

  await revokeGateKey({ ...server.deps, orgId: organisation.id }, key.id);
  await scan(await passOf(lead));
  await button(page, 'Enter another key').click();
  await expect(heading(page, 'Open reception')).toBeVisible();
});

test("the webcam reads the pass on a phone's screen once, and lets go of the camera", async ({
  server,
  openApp,
  openConsole,
}) => {
  const { ana, admin } = await server.company();
  await ok(ana.plan(TUESDAY, 'office'));
  const page = await openConsole(admin, {
    path: '/reception',
    beforeLoad: (opening) =>
      Promise.all([opening.clock.install(), opening.addInitScript(plugInWebcam)]),
  });
  const checks = [];
  page.on('request', (request) => request.url().endsWith('/gate/verify') && checks.push(request));
  await toggle(page, 'Webcam').click();
  await expect(page.getByText('The browser is blocking the webcam.')).toBeVisible();

  const phone = await openApp(ana);
  await button(phone, 'Entry pass').click();
  const screen = await phone.getByRole('img', { name: 'Entry pass code' }).screenshot();
  await page.evaluate(
    (png) => (globalThis.heldUp = `data:image/png;base64,${png}`),
    screen.toString('base64'),
  );
  await button(page, 'Try the webcam again').click();
  await expect(verdict(page)).toContainText(/Admit.*Ana Silva/);
  // In leaps, each of which reads one frame.
  for (let leap = 0; leap < 8; leap++) await page.clock.fastForward(2000);
  await expect(verdict(page)).toContainText('Ready');
  expect(checks).toHaveLength(1);

  await toggle(page, 'Webcam').click();
  await expect.poll(() => page.evaluate(() => globalThis.webcam.active)).toBe(false);
});
