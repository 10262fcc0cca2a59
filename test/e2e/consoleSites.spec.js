import { clientFor, ok, refused } from '../support/client.js';
import { FRIDAY, WEDNESDAY, during } from '../support/dates.js';
import { plainPicture } from '../support/pictures.js';
import { expect, test } from './support/fixtures.js';
import { dragOver, planOf, spotOf } from './support/mapSteps.js';
import {
  addDeskGrid,
  addFloor,
  addSite,
  makeGateKey,
  pick,
  readPrintedLabel,
  uploadPlan,
} from './support/siteSteps.js';
import {
  button,
  checkbox,
  chooseFile,
  dialog,
  field,
  heading,
  radio,
  tableRow,
  text,
} from './support/steps.js';

const spacesOn = async (admin, floor) => (await ok(admin.get(`/admin/floors/${floor.id}`))).spaces;

test('an admin sets up a site with a gate key, a plan, 40 desks and their labels', async ({
  server,
  openConsole,
}) => {
  const { admin } = await server.company();
  const page = await openConsole(admin);
  await addSite(page, {
    name: 'Canal Works',
    Latitude: '53.4794, -2.2453',
    'Book ahead (days)': 30,
  });
  await expect(text(page, '30 days')).toBeVisible();
  await expect(text(page, 'Within 150 m of 53.4794, -2.2453')).toBeVisible();
  const { key, siteId } = await makeGateKey(page, 'Front desk');
  const verify = () => clientFor(server.url, key).post('/gate/verify', { siteId, token: 'none' });
  expect((await ok(verify())).admitted).toBe(false);

  await addFloor(page, 'Ground floor');
  await uploadPlan(page);
  await addDeskGrid(page, { prefix: 'C-', rows: 5, columns: 8 });
  await expect(checkbox(page, /^Desk C-/)).toHaveCount(40);
  await expect(heading(page, '40 desks')).toBeVisible();
  const spaces = await spacesOn(admin, { id: page.url().split('/').at(-1) });
  expect(await readPrintedLabel(page, 'Desk C-40')).toBe(spaces[39].qrCode);

  await button(page, 'Back to Canal Works').click();
  await expect(text(page, '40 desks')).toBeVisible();
  await button(page, 'Revoke Front desk').click();
  await button(page, 'Revoke').click();
  await expect(text(page, 'Front desk')).toHaveCount(0);
  await refused(verify(), 401, 'unknown_gate_key');
});

test('a desk dragged in the console stands at the same spot in the app, at any zoom', async ({
  server,
  openConsole,
  openApp,
}) => {
  const { admin, ana, floor } = await server.company();
  const page = await openConsole(admin, { path: `/floors/${floor.id}` });
  await uploadPlan(page, plainPicture(400, 200));
  const [desk, image] = [checkbox(page, 'Desk N-01'), planOf(page, 'Floor 3')];
  const stored = async () => {
    const { x, y } = (await spacesOn(admin, floor)).find(({ name }) => name === 'N-01');
    return [x, y].map((part) => Number(part.toFixed(2)));
  };
  await checkbox(page, 'Desk N-02').press('Space');
  await checkbox(page, 'Desk N-03').press('Space');
  await expect(heading(page, '2 desks')).toBeVisible();
  await desk.press('Enter');
  await expect(field(page, 'Name')).toBeFocused();
  await field(page, 'Zone').fill('Typed before the move');
  await dragOver(image, [0.12, 0.13], [0.2, 0.4]);
  await desk.press('Shift+ArrowRight');
  await expect.poll(stored).toEqual([0.25, 0.4]);
  expect(Number(await field(page, 'From left').inputValue())).toBeCloseTo(25, 0);
  await expect(field(page, 'Zone')).toHaveValue('Typed before the move');

  const { width } = await image.boundingBox();
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(width * 2, 0);
  await dragOver(image, [0.5, 0.4], [0.7, 0.4]);
  await dragOver(image, [0.25, 0.4], [0.25, 0.5]);
  await expect.poll(stored).toEqual([0.25, 0.5]);
  expect(await spotOf(desk, image)).toEqual([0.25, 0.5]);
  await button(page, 'Clear the selection').click();
  await button(page, 'Keep editing').click();

  const app = await openApp(ana, { path: '/book' });
  await button(app, 'Show map').click();
  await expect
    .poll(() => spotOf(radio(app, /^Desk N-01/), planOf(app, 'Floor 3')))
    .toEqual([0.25, 0.5]);
});

test('spaces are edited many at once, placed, imported and taken out of use', async ({
  server,
  openConsole,
}) => {
  const { admin, ana, floor, desks } = await server.company();
  const booking = await ok(ana.book(desks[3], during(WEDNESDAY)));
  const page = await openConsole(admin, { path: `/floors/${floor.id}` });
  const image = planOf(page, 'Floor 3');
  await checkbox(page, 'Desk N-01').waitFor();
  await dragOver(image, [0.05, 0.05], [0.65, 0.25]);
  await expect(heading(page, '3 desks')).toBeVisible();
  await field(page, 'Zone').fill('Garden');
  await button(page, 'Other').click();
  await field(page, 'New feature').fill('Lamp');
  await page.keyboard.press('Enter');
  await button(page, 'Save').click();
  await expect(text(page, 'Garden')).toBeVisible();
  await expect(button(page, 'Save')).toBeEnabled();
  await button(page, 'Make a team block').click();
  await field(page, 'Name').fill('Garden bench');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Select its 3 desks')).toBeVisible();

  await button(page, 'Clear the selection').click();
  await button(page, 'New room').click();
  await field(page, 'Name').fill('harbour');
  await field(page, 'Seats').fill('6');
  await dragOver(image, [0.8, 0.8], [0.8, 0.8]);
  await button(page, 'Add room').click();
  await expect(text(page, 'This floor already has a space named harbour.')).toBeVisible();
  await field(page, 'Name').fill('Lantern');
  await field(page, 'From top').fill('75');
  await button(page, 'Add room').click();
  await expect.poll(() => spotOf(checkbox(page, 'Lantern'), image)).toEqual([0.8, 0.75]);

  await radio(page, 'List 9').click();
  await page.reload();
  await expect(tableRow(page, 'N-01')).toContainText('Standing, Two screens, Lamp');
  await button(page, 'Edit Desk Q-02').click();
  await pick(page, 'Assigned to: Nobody', 'Ben Carter');
  await button(page, 'Save').click();
  await expect(tableRow(page, 'Q-02')).toContainText('Ben Carter');
  await expect(button(page, 'Save')).toBeEnabled();
  await button(page, 'Edit Desk Q-01').click();
  await button(page, 'Take out of use').click();
  await expect(dialog(page, 'Cancel 1 booking?')).toContainText('This affects 1 person.');
  await button(page, 'Cancel and continue').click();
  await expect(tableRow(page, 'Q-01')).toContainText('Out of use');
  expect(await ana.stateOf(booking)).toBe('cancelled');

  await button(page, 'Import spaces').click();
  await chooseFile(page, 'Choose a file', 'spaces.csv', 'Name;Bookable\nQ-01;yes\nQ-04;');
  await expect(tableRow(dialog(page, 'Import spaces'), 'Q-01')).toContainText('Bookable: no → yes');
  await button(page, 'Import 2 spaces').click();
  await button(page, 'Done').click();
  await button(page, 'Sort by name').click();
  await expect(page.getByRole('row').nth(1)).toContainText('Q-04');
  await checkbox(page, 'Select all 10').press('Space');
  await expect(heading(page, '7 desks · 2 rooms · 1 team block')).toBeVisible();
});

test('a closed day says whom it affects, and then shows in the app', async ({
  server,
  openConsole,
  openApp,
}) => {
  const { admin, ana, ben, london, desks } = await server.company();
  await ok(ana.book(desks[0], during(FRIDAY)));
  await ok(ben.plan(FRIDAY, 'office'));
  const page = await openConsole(admin, { path: `/sites/${london.id}` });
  await button(page, 'Add closed days').click();
  await field(page, 'Reason').fill('Rewiring');
  await field(page, 'First day').fill(FRIDAY);
  await button(page, 'Save').click();
  await expect(dialog(page, 'Cancel 1 booking?')).toContainText(
    'This affects 2 people. 2 office days will become remote.',
  );
  await button(page, 'Cancel and continue').click();
  await expect(button(page, 'Reopen on Fri 15 Jan 2027')).toBeVisible();

  const app = await openApp(ana, { path: `/book?date=${FRIDAY}` });
  const notice = text(app, 'Riverside House is closed on Friday 15 January (Rewiring).');
  await expect(notice).toBeVisible();
  await app.goto(new URL('/schedule', app.url()).href);
  await button(app, /^Friday 15 January.*closed · Rewiring/).click();
  await radio(app, 'Office').click();
  await expect(notice).toBeVisible();
});
