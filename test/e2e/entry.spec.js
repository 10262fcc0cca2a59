import { ok } from '../support/client.js';
import { TUESDAY, at, during } from '../support/dates.js';
import { signOnCompany } from '../support/signOn.js';
import { expect, test } from './support/fixtures.js';
import { askForCode, button, heading, readQrCode, text } from './support/steps.js';

const passCode = (page) => page.getByRole('img', { name: 'Entry pass code' });

async function newCodeOnScreen(page, earlier) {
  let token;
  await expect.poll(async () => (token = (await readQrCode(page)) ?? earlier)).not.toBe(earlier);
  return token;
}

test('scanning the desk at 08:50 checks in, and every other scan says why not', async ({
  server,
  openApp,
}) => {
  const { ana, desks } = await server.company();
  const booking = await ok(ana.book(desks[0], during(TUESDAY)));
  const page = await openApp(ana, { beforeLoad: ({ clock }) => clock.install() });
  const scans = [];
  page.on('request', (request) => request.url().endsWith('/check-ins') && scans.push(request));
  await button(page, 'Scan desk').click();

  for (const [label, message] of [
    ['Scan Desk N-01', 'Check-in opens at 08:45.'],
    ['Scan Desk N-02', 'This is Desk N-02. You booked Desk N-01.'],
    ['Foreign code', "That isn't the code of a desk or room here."],
  ]) {
    await button(page, label).click();
    await expect(page.getByRole('alert')).toContainText(message);
    await page.clock.runFor(3000);
  }
  expect(scans).toHaveLength(3);

  server.clock.moveTo(at(TUESDAY, '08:50'));
  await button(page, 'Scan Desk N-01').click();
  await expect(text(page, "You're checked in")).toBeVisible();
  expect(await ok(ana.get(`/bookings/${booking.id}`))).toMatchObject({
    state: 'checked_in',
    checkInMethod: 'scan',
  });
  await button(page, 'Done').click();
  await expect(text(page, 'Checked in')).toBeVisible();
});

test('a denied camera leads to manual check-in, and a late scan to Book', async ({
  server,
  openApp,
}) => {
  const { ana, ben, cleo, desks } = await server.company();
  const booking = await ok(ana.book(desks[0], during(TUESDAY)));
  const missed = await ok(ben.book(desks[1], during(TUESDAY, '08:15')));
  server.clock.moveTo(at(TUESDAY, '08:50'));
  const page = await openApp(ana);
  await button(page, 'Scan desk').click();
  await button(page, 'Deny the camera').click();
  await expect(text(page, 'Camera access is off')).toBeVisible();
  await button(page, 'Check in manually').click();
  await expect(page).toHaveURL(new RegExp(booking.id));
  await button(page, 'Check in to Desk N-01').click();
  await expect.poll(() => ana.stateOf(booking)).toBe('checked_in');

  await server.runJobs();
  await ok(cleo.book(desks[1], during(TUESDAY)));
  const late = await openApp(ben, { path: `/scan?bookingId=${missed.id}` });
  await button(late, 'Scan Desk N-02').click();
  await expect(late.getByRole('alert')).toContainText('Check-in closed at 08:45.');
  await button(late, 'Find a space').click();
  await expect(heading(late, 'Book a space')).toBeVisible();
});

test('with no office plan there is no code, until the offer to set today to office is taken', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company({ site: { requiresBooking: false } });
  const page = await openApp(ana);
  await button(page, 'Entry pass').click();
  await expect(text(page, 'No pass for today')).toBeVisible();
  expect(await readQrCode(page)).toBeUndefined();
  await button(page, 'Set today to office').click();
  await button(page, 'Save').click();
  await expect(passCode(page)).toBeVisible();
  expect((await ana.planOn(TUESDAY)).status).toBe('office');
});

test('the pass on the screen admits once, renews itself, and is never shown expired', async ({
  server,
  openApp,
}) => {
  const gateInstructions = 'Use the Quay Street entrance.';
  const { ana, admin, london, desks } = await server.company({ site: { gateInstructions } });
  const booking = await ok(ana.book(desks[0], during(TUESDAY, '08:10')));
  const verify = (token) => ok(admin.post('/gate/verify', { token, siteId: london.id }));
  const page = await openApp(ana, {
    colorScheme: 'dark',
    beforeLoad: ({ clock }) => clock.install(),
  });
  async function letPass(ms) {
    server.clock.moveTo(+server.clock.now() + ms);
    await page.clock.fastForward(ms);
  }

  await button(page, 'Entry pass').click();
  await expect(page.getByRole('timer')).toHaveText(/New code in \d+ s/);
  const first = await newCodeOnScreen(page);
  expect(await verify(first)).toMatchObject({ admitted: true, person: { name: 'Ana Silva' } });
  expect(await ana.stateOf(booking)).toBe('checked_in');
  expect((await verify(first)).reason).toBe('already_used');

  await letPass(30_000);
  const renewed = await newCodeOnScreen(page, first);
  await button(page, /^Desk N-01/).click();
  await button(page, 'Back').click();
  const onReturn = await newCodeOnScreen(page, renewed);

  server.faults.set({ path: '/pass', reply: 500, times: 1000 });
  await letPass(60_000);
  await expect(text(page, 'No code right now')).toBeVisible();
  await expect(text(page, gateInstructions)).toBeVisible();
  expect(await readQrCode(page)).toBeUndefined();
  expect((await verify(onReturn)).reason).toBe('expired');

  server.faults.clear();
  await letPass(5000);
  expect((await verify(await newCodeOnScreen(page))).admitted).toBe(true);
});

test("single sign-on goes through the company's own page, and can be called off there", async ({
  server,
  openApp,
}) => {
  const { ana } = await signOnCompany(server);
  const page = await openApp();
  await askForCode(page, ana.email);
  await button(page, 'Cancel').click();
  await expect(page.getByRole('alert')).toContainText('cancelled or refused');

  await askForCode(page, ana.email);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Morning, Ana')).toBeVisible();
  expect(page.url()).not.toContain('#');
});
