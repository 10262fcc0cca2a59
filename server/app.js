import { notFound } from '@hereabouts/domain/refusal';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { answerErrors } from './middleware/answerErrors.js';
import { limitByAddress } from './middleware/limitByAddress.js';
import { logRequests } from './middleware/logRequests.js';
import { serveConsole } from './middleware/serveConsole.js';
import { serveRoutes } from './middleware/serveRoutes.js';
import { routes } from './routes/index.js';

// Pictures that need the bearer are fetched by the console, and drawn from blob: addresses.
const POLICY = { contentSecurityPolicy: { directives: { imgSrc: ["'self'", 'data:', 'blob:'] } } };

export const allowOrigins = ({ allowedOrigins }) =>
  cors({ origin: allowedOrigins, exposedHeaders: ['Server-Time'], maxAge: 7200 });

/** `deps` is `{ db, clock, mail, sms?, settings, logger }`. */
export function createApp(deps) {
  const { settings, clock, logger } = deps;
  const app = express();
  app.set('trust proxy', settings.trustedProxies);
  app.set('etag', false);
  app.use(logRequests(logger), helmet(POLICY), allowOrigins(settings));
  app.get('/', (_request, response) => response.redirect('/admin'));
  app.use('/admin', serveConsole());
  app.use((_request, response, next) => {
    // The app keeps time by this, because a phone's own clock can be wrong.
    response.set({ 'Server-Time': clock.now().toISOString(), 'Cache-Control': 'no-store' });
    next();
  });
  app.use('/auth', limitByAddress(settings.signInCallsPerHour));
  serveRoutes(app, routes, deps);
  app.use(() => {
    throw notFound('address');
  });
  app.use(answerErrors(logger));
  return app;
}
