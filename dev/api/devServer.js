import express from 'express';
import { allowOrigins, createApp } from '../../server/app.js';
import { answerErrors } from '../../server/middleware/answerErrors.js';
import { serveRoutes } from '../../server/middleware/serveRoutes.js';
import { startServer } from '../../server/server.js';
import { readSettings } from '../../server/settings.js';
import { databaseUrlFrom, ensureDatabase } from '../database.js';
import { createDevSignOn } from './devSignOn.js';
import { createFaultSwitch } from './faultSwitch.js';
import { startMailCatcher } from './mailCatcher.js';
import { createMovableClock } from './movableClock.js';
import { devRoutes } from './routes/index.js';
import { createSmsCatcher } from './smsCatcher.js';

const LOOPBACK_PAGES = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const devSettings = (environment, mailCatcher) => ({
  ...readSettings({
    LOG_LEVEL: 'warn',
    SSO_PRIVATE_HOSTS: '127.0.0.1',
    ...environment,
    DATABASE_URL: databaseUrlFrom(environment),
    HOST: '127.0.0.1',
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'Hereabouts <hello@hereabouts.example>',
    SECRET: 'a secret that is only for development',
  }),
  allowedOrigins: [LOOPBACK_PAGES],
});

function withDevRoutes(deps, standIns) {
  const front = express().disable('x-powered-by');
  front.use(allowOrigins(deps.settings));
  front.use('/dev', express.json({ limit: '100 MB' }));
  serveRoutes(front, devRoutes, { ...deps, ...standIns });
  return front.use(standIns.faults.intercept, createApp(deps), answerErrors(deps.logger));
}

/** The real server, handed its stand-ins, with the dev routes in front. */
export async function startDevServer(environment, options) {
  await ensureDatabase(databaseUrlFrom(environment));
  const mailCatcher = await startMailCatcher();
  const settings = devSettings(environment, mailCatcher);
  const standIns = {
    mailCatcher,
    smsCatcher: createSmsCatcher(),
    signOn: createDevSignOn(settings),
    clock: createMovableClock(),
    faults: createFaultSwitch(),
  };
  const server = await startServer({
    settings,
    sms: standIns.smsCatcher,
    clock: standIns.clock,
    createHandler: (deps) => withDevRoutes(deps, standIns),
    ...options,
  });
  const url = `http://127.0.0.1:${server.port}`;
  // With PORT=0 the address is known only now.
  settings.publicUrl ??= url;
  return {
    ...standIns,
    deps: server.deps,
    url,
    async stop() {
      await server.stop();
      await Promise.all([mailCatcher.stop(), standIns.signOn.stop()]);
    },
  };
}
