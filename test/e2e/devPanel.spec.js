import { ok } from '../support/client.js';
import { TUESDAY } from '../support/dates.js';
import { expect, test } from './support/fixtures.js';
import { BESIDE_PANEL, flip } from './support/panel.js';
import { button } from './support/steps.js';

test('"Go offline" cuts the live socket until it is switched back', async ({ server, openApp }) => {
  const { ana, ben } = await server.company();
  await ok(ana.plan(TUESDAY, 'office'));
  const live = new Set();
  const watchSockets = (page) =>
    page.on('websocket', (socket) =>
      socket.on('framereceived', () => live.add(socket)).on('close', () => live.delete(socket)),
    );
  const page = await openApp(ana, { ...BESIDE_PANEL, beforeLoad: watchSockets });
  await expect.poll(() => live.size).toBe(1);

  await flip(page, 'Go offline');
  await expect.poll(() => live.size).toBe(0);
  await flip(page, 'Go offline');
  await expect.poll(() => live.size).toBe(1);
  await ok(ben.plan(TUESDAY, 'office'));
  await expect(button(page, /^All 1 /)).toBeVisible();
});
