import { signInStart, signInVerify } from '@hereabouts/domain/schemas/account';
import { finishSignIn } from '../services/signIn/byCode.js';
import { startSignIn } from '../services/signIn/start.js';
import { revokeToken } from '../services/signIn/tokens.js';

export default [
  {
    route: 'POST /auth/start',
    summary: 'Begin signing in with a work e-mail address',
    access: 'public',
    body: signInStart,
    handle: (ctx, { body }) => startSignIn(ctx, body),
  },
  {
    route: 'POST /auth/verify',
    summary: 'Trade a one-time code for a token',
    access: 'public',
    body: signInVerify,
    handle: (ctx, { body }) => finishSignIn(ctx, body),
  },
  {
    route: 'POST /auth/sign-out',
    summary: 'End the token of this call, even while the subscription has lapsed',
    access: 'bearer',
    handle: (ctx, { bearer }) => revokeToken(ctx, bearer),
  },
];
