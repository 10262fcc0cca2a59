import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import express from 'express';
import { START } from '../../support/dates.js';
import { startTestServer } from '../../support/server.js';

const APP_EXPORT = fileURLToPath(new URL('../../../dev/dist', import.meta.url));

// Runs in the page. The sign-in is stored only once, so that signing out survives a reload.
function prepareBrowser({ apiUrl, signIn }) {
  globalThis.HEREABOUTS_API_URL = apiUrl;
  if (!signIn || location.protocol !== 'http:' || localStorage.getItem('prepared')) return;
  localStorage.setItem('prepared', 'yes');
  localStorage.setItem('hereabouts.signIn', JSON.stringify(signIn));
}

export const WITH_MOTION = { reducedMotion: 'no-preference' };

export const test = base.extend({
  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  appUrl: [
    async ({}, provide) => {
      const site = express()
        .use(express.static(APP_EXPORT))
        .use((_request, response) => response.sendFile('index.html', { root: APP_EXPORT }))
        .listen(0, '127.0.0.1');
      await once(site, 'listening');
      await provide(`http://127.0.0.1:${site.address().port}`);
      site.close();
    },
    { scope: 'worker' },
  ],

  /** The real server, with its clock running from Tuesday at 08:00. */
  async server({ workerServer }, provide) {
    workerServer.clock.moveTo(START);
    workerServer.faults.clear();
    await provide(workerServer);
  },

  /** Opens the app on a phone of its own, signed in as `person` if there is one. */
  async openApp({ browser, appUrl, server }, provide) {
    const contexts = [];
    const problems = [];
    await provide(
      async (
        person,
        { origin = appUrl, path = '/', apiUrl = server.url, beforeLoad, ...options } = {},
      ) => {
        // Sheets then open at once. Tests of how things move, and the main job's, pass WITH_MOTION.
        const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
        contexts.push(context);
        const signIn = person && { token: person.token, userId: person.id, email: person.email };
        await context.addInitScript(prepareBrowser, { apiUrl, signIn });
        const page = await context.newPage();
        page.on('pageerror', (error) => problems.push(error.stack));
        page.on('console', (message) => {
          // Chromium itself logs every refused or failed call, and those come with no arguments.
          const fromOurCode = message.args().length > 0;
          if (fromOurCode && ['error', 'warning'].includes(message.type()))
            problems.push(message.text());
        });
        await beforeLoad?.(page);
        await page.goto(origin + path);
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },

  /** Opens the console as the server serves it, in a desktop window. `path` follows /admin. */
  async openConsole({ openApp, server }, provide) {
    await provide((person, { path = '', ...options } = {}) =>
      openApp(person, {
        origin: server.url,
        path: `/admin${path}`,
        viewport: { width: 1360, height: 860 },
        ...options,
      }),
    );
  },
});

export { expect };
