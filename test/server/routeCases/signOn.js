import { APP_RETURN_ADDRESS } from '@hereabouts/domain/schemas/signOn';
import { proofFrom, startTrial } from '../../support/signOn.js';

const connected = (valid) => async (company, server) => {
  await server.signOn.connect(server.deps, company.organisation.id);
  return valid?.(company, server);
};

export default [
  { route: 'GET /auth/sso/callback', needs: 'nothing', valid: () => ({ query: { state: 'old' } }) },
  {
    route: 'POST /auth/sso/finish',
    needs: 'nothing',
    valid: connected(async ({ ana: { email } }, { stranger }) => ({
      body: await proofFrom(stranger.post('/auth/start', { email }), { account: email }),
    })),
  },
  { route: 'GET /admin/sign-on', needs: 'admin', valid: connected() },
  {
    route: 'PUT /admin/sign-on',
    needs: 'admin',
    valid: async (_company, { signOn }) => ({
      body: { ...(await signOn.provider()).client, clientSecret: 'secret' },
    }),
  },
  {
    route: 'PATCH /admin/sign-on',
    needs: 'admin',
    valid: connected(() => ({ body: { enabled: false } })),
  },
  { route: 'DELETE /admin/sign-on', needs: 'admin', valid: connected() },
  {
    route: 'POST /admin/sign-on/trial',
    needs: 'admin',
    valid: connected(() => ({ body: { returnTo: APP_RETURN_ADDRESS } })),
  },
  {
    route: 'POST /admin/sign-on/trial/finish',
    needs: 'admin',
    valid: connected(async ({ admin }) => ({
      body: await proofFrom(startTrial(admin), { account: admin.email }),
    })),
  },
];
