import { latestCode, ok } from '../../support/client.js';

export default [
  { route: 'GET /health', needs: 'nothing' },
  {
    route: 'POST /auth/start',
    needs: 'nothing',
    valid: ({ ana }) => ({ body: { email: ana.email } }),
  },
  {
    route: 'POST /auth/verify',
    needs: 'nothing',
    async valid({ ana: { email } }, { stranger, mailCatcher }) {
      await ok(stranger.post('/auth/start', { email }));
      return { body: { email, code: latestCode(mailCatcher, email) } };
    },
  },
  { route: 'POST /auth/sign-out' },
];
