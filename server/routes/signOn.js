import {
  signOnAnswer,
  signOnFinish,
  signOnForm,
  signOnSwitch,
  signOnTrial,
} from '@hereabouts/domain/schemas/signOn';
import { FileReply, Redirect } from '../middleware/serveRoutes.js';
import { finishSignOn } from '../services/signIn/bySignOn.js';
import { attemptExpired, receiveAnswer } from '../services/signIn/signOn/attempts.js';
import {
  describeSignOn,
  removeSignOn,
  saveSignOn,
  switchSignOn,
} from '../services/signIn/signOn/settings.js';
import { finishTrial, startTrial } from '../services/signIn/signOn/trial.js';

// A person sees this in their browser, and nothing says any longer where they came from.
const EXPIRED_PAGE = new FileReply(
  `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
<title>Hereabouts</title><body style="font:17px system-ui;text-align:center;margin:20vh 24px">
<h1>Hereabouts</h1><p>${attemptExpired().message}</p>`,
  { type: 'html' },
);

export default [
  {
    route: 'GET /auth/sso/callback',
    summary: "Take the identity provider's answer, and send the browser on with a one-use code",
    access: 'public',
    query: signOnAnswer,
    async handle(ctx, { query }) {
      const address = await receiveAnswer(ctx, query);
      return address ? new Redirect(address) : EXPIRED_PAGE;
    },
  },
  {
    route: 'POST /auth/sso/finish',
    summary: 'Trade the one-use code and the verifier from the start for a token',
    access: 'public',
    body: signOnFinish,
    handle: (ctx, { body }) => finishSignOn(ctx, body),
  },
  {
    route: 'GET /admin/sign-on',
    summary: 'The single sign-on settings, without the client secret',
    access: 'admin',
    handle: (ctx) => describeSignOn(ctx),
  },
  {
    route: 'PUT /admin/sign-on',
    summary: 'Save the single sign-on settings; new credentials switch it off until a new trial',
    access: 'admin',
    body: signOnForm,
    handle: (ctx, { body }) => saveSignOn(ctx, body),
  },
  {
    route: 'PATCH /admin/sign-on',
    summary: 'Switch single sign-on off, or on once a trial has passed',
    access: 'admin',
    body: signOnSwitch,
    handle: (ctx, { body }) => switchSignOn(ctx, body),
  },
  {
    route: 'DELETE /admin/sign-on',
    summary: 'Forget the single sign-on settings, and go back to codes',
    access: 'admin',
    handle: (ctx) => removeSignOn(ctx),
  },
  {
    route: 'POST /admin/sign-on/trial',
    summary: 'Begin a trial sign-in with the saved settings',
    access: 'admin',
    body: signOnTrial,
    handle: (ctx, { body }) => startTrial(ctx, body),
  },
  {
    route: 'POST /admin/sign-on/trial/finish',
    summary: 'Finish a trial sign-in, which proves the settings',
    access: 'admin',
    body: signOnFinish,
    handle: (ctx, { body }) => finishTrial(ctx, body),
  },
];
