import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import Provider from 'oidc-provider';
import { identityPage } from './identityPage.js';

const LIFE_S = 3600;
const KINDS = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

// Sessions are never found again, so that each sign-in can be as someone else.
function memoryAdapter(kind) {
  const rows = new Map();
  return {
    upsert: async (id, row) => void rows.set(id, row),
    find: async (id) => (kind === 'Session' ? undefined : rows.get(id)),
    findByUid: async () => undefined,
    consume: async (id) => void Object.assign(rows.get(id), { consumed: true }),
    destroy: async (id) => void rows.delete(id),
    revokeByGrantId: async () => {},
  };
}

function signInPages(provider) {
  return express
    .Router()
    .get('/interaction/:id', async (request, response) => {
      const { params } = await provider.interactionDetails(request, response);
      response.send(identityPage(params.login_hint));
    })
    .post('/interaction/:id', express.urlencoded(), async (request, response) => {
      const finish = (result) => provider.interactionFinished(request, response, result);
      const { account: accountId, cancel } = request.body;
      if (cancel) return finish({ error: 'access_denied' });
      const { params } = await provider.interactionDetails(request, response);
      const grant = new provider.Grant({ accountId, clientId: params.client_id });
      grant.addOIDCScope(params.scope);
      return finish({ login: { accountId }, consent: { grantId: await grant.save() } });
    });
}

/**
 * A real OpenID provider on a free loopback port, which lets anyone in. An account's name is its
 * subject and its `email`, unless `accounts` maps that name to other claims.
 */
export async function startIdentityProvider(redirectUri) {
  const app = express();
  const http = app.listen(0, '127.0.0.1');
  await once(http, 'listening');
  const client = {
    issuer: `http://127.0.0.1:${http.address().port}`,
    clientId: 'hereabouts',
    clientSecret: randomUUID(),
  };
  const accounts = new Map();
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const provider = new Provider(client.issuer, {
    adapter: memoryAdapter,
    clients: [
      {
        client_id: client.clientId,
        client_secret: client.clientSecret,
        redirect_uris: [redirectUri],
      },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name', 'preferred_username'] },
    cookies: { keys: [randomUUID()] },
    expiresWithSession: () => false,
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, sub) => ({
      accountId: sub,
      claims: () => ({ sub, ...(accounts.get(sub) ?? { email: sub, email_verified: true }) }),
    }),
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    ttl: Object.fromEntries(KINDS.map((kind) => [kind, LIFE_S])),
  });
  app.use(signInPages(provider), provider.callback());
  return {
    client,
    accounts,
    stop: () => new Promise((resolve) => http.close(resolve).closeAllConnections()),
  };
}
