import sharp from 'sharp';
import { ok } from '../support/client.js';
import { row } from '../support/company.js';
import { TUESDAY, during } from '../support/dates.js';
import { WITH_MOTION, expect, test } from './support/fixtures.js';
import { centreOf, planOf, spotOf } from './support/mapSteps.js';
import { button, radio, text } from './support/steps.js';

/** Moves real touches through the points that `fingersAt(progress)` gives. */
async function touch(page, fingersAt) {
  const devTools = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', fingersAt(0));
  for (let step = 1; step <= 20; step += 1) await send('touchMove', fingersAt(step / 20));
  await send('touchEnd', []);
}

test('the map shows free, taken, own and suggested desks where they stand, and books one', async ({
  server,
  openApp,
}) => {
  const upstairs = row({ name: 'Floor 4', mapImageUrl: '/plans/upstairs.png' });
  const { ana, ben, desks } = await server.company({
    adjust({ floors, spaces }) {
      floors.push(upstairs);
      spaces.push(
        { name: 'N-04', x: 0.12, y: 0.32 },
        { name: 'T-01', floorId: upstairs.id, x: 0.25, y: 0.5, features: ['Lamp'] },
      );
    },
  });
  await ok(ana.put('/preferences', { deskFeatures: ['Lamp', 'Window'] }));
  await ok(ana.book(desks[0], during(TUESDAY)));
  await ok(ben.book(desks[1], during(TUESDAY)));
  const page = await openApp(ana, { path: '/book' });
  await button(page, 'Show map').click();
  await expect(radio(page, 'Desk N-01, Yours')).toBeChecked();
  await expect(radio(page, 'Desk Q-01, Suggested')).toBeVisible();
  await expect(radio(page, /, Free$/)).toHaveCount(1);
  await radio(page, 'Desk N-02, Taken').click();
  await expect(text(page, 'Desk N-02')).toBeVisible();
  await expect(button(page, /^Book Desk/)).toHaveCount(0);

  const usualSize = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 600 });
  await button(page, 'Filters').waitFor();
  const planWidth = async () => (await planOf(page, 'Floor 3').boundingBox()).width;
  await expect.poll(planWidth).toBeLessThan(320);
  await expect.poll(planWidth).toBeGreaterThan(240);
  await page.setViewportSize(usualSize);

  await radio(page, 'Floor 4').click();
  await expect(text(page, "The floor plan didn't load")).toBeVisible();
  const wide = sharp({ create: { width: 400, height: 200, channels: 3, background: 'silver' } });
  const body = await wide.png().toBuffer();
  await page.route(server.url + upstairs.mapImageUrl, (route) =>
    route.fulfill({ body, contentType: 'image/png' }),
  );
  await button(page, 'Try again').click();
  const [marker, image] = [radio(page, 'Desk T-01, Suggested'), planOf(page, 'Floor 4')];
  await expect.poll(() => spotOf(marker, image)).toEqual([0.25, 0.5]);
  const { width, height } = await image.boundingBox();
  expect(width / height).toBeCloseTo(2, 1);
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(width * 2, 0);
  await expect.poll(() => spotOf(marker, image)).toEqual([0.25, 0.5]);

  await radio(page, 'Wednesday 13 January').click();
  await button(page, 'Book Desk T-01').click();
  await button(page, 'Confirm booking').click();
  await button(page, 'Cancel booking').waitFor();
  await button(page, 'Back').click();
  await expect(radio(page, 'Desk T-01, Yours')).toBeChecked();
});

test('on a floor of 300 desks, a tap moves closer, and fingers pinch and pan', async ({
  server,
  openApp,
}) => {
  const { ana } = await server.company({
    adjust(company) {
      company.spaces = Array.from({ length: 300 }, (_, index) => ({
        name: `D-${index}`,
        x: 0.07 + (index % 20) * 0.045,
        y: 0.08 + Math.floor(index / 20) * 0.06,
      }));
    },
  });
  const page = await openApp(ana, { path: '/book', hasTouch: true, ...WITH_MOTION });
  await button(page, 'Show map').click();
  await expect(radio(page, /^Desk D-/)).toHaveCount(300);
  const [desk, neighbour] = [radio(page, /^Desk D-150,/), radio(page, /^Desk D-151,/)];
  const gap = async () => Math.round((await centreOf(neighbour)).x - (await centreOf(desk)).x);
  await desk.tap();
  await expect(button(page, 'Book Desk D-150')).toBeVisible();
  await expect.poll(gap).toBe(44);

  const { x, y } = await centreOf(neighbour);
  await touch(page, (progress) => [{ x: x - 100 * progress, y }]);
  await expect.poll(async () => (await centreOf(neighbour)).x).toBeLessThan(x - 70);
  await touch(page, (progress) =>
    [-1, 1].map((side) => ({ x: x + side * (40 + 80 * progress), y })),
  );
  await expect.poll(gap).toBeGreaterThan(80);
  await expect(desk).toBeChecked();
});
