import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { usualSignOnPlace } from '@hereabouts/domain/schemas/signOn';
import { signOnSettings } from '../../server/db/schema/signIn.js';
import { resolveAllowed } from '../../server/services/signIn/signOn/publicAddresses.js';
import { ok, refused } from '../support/client.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { proofFrom, signOnCompany, startTrial } from '../support/signOn.js';

const server = await serverPerFile();
const { client } = await server.signOn.provider();

const SETTINGS = '/admin/sign-on';
const methodFor = async ({ email }) =>
  (await ok(server.stranger.post('/auth/start', { email }))).method;
const tryAs = async (admin, { email }) =>
  admin.post('/admin/sign-on/trial/finish', await proofFrom(startTrial(admin), { account: email }));

test('settings stay off until the admin has passed a trial as themselves', async () => {
  const { ana, admin } = await server.company();
  await ok(admin.put(SETTINGS, client));
  await refused(tryAs(admin, ana), 422, 'sso_trial_failed');
  await refused(admin.patch(SETTINGS, { enabled: true }), 422, 'sso_unproven');
  const trial = await proofFrom(startTrial(admin), { account: ana.email });
  await refused(server.stranger.post('/auth/sso/finish', trial), 401, 'sso_expired');

  assert.ok((await ok(tryAs(admin, admin))).provenAt);
  assert.equal(await methodFor(ana), 'code');
  await ok(admin.patch(SETTINGS, { enabled: true }));
  assert.equal(await methodFor(ana), 'sso');
  await ok(admin.delete(SETTINGS));
  assert.equal(await methodFor(ana), 'code');
});

test('the client secret is stored encrypted, never sent back, and kept for its own issuer only', async () => {
  const { admin } = await signOnCompany(server);
  const { clientSecret, ...rest } = client;
  const saved = await ok(admin.put(SETTINGS, { ...rest, opensIn: 'browser' }));
  assert.deepEqual([saved.enabled, saved.opensIn], [true, 'browser']);
  assert.ok(
    !JSON.stringify([saved, await server.db.select().from(signOnSettings)]).includes(clientSecret),
  );
  await refused(admin.put(SETTINGS, { ...rest, issuer: `${rest.issuer}/other` }), 400, 'invalid');
});

test('a new secret needs a new trial, which names what is wrong', async () => {
  const { admin } = await signOnCompany(server);
  const saved = await ok(admin.put(SETTINGS, { ...client, clientSecret: 'mistyped' }));
  assert.deepEqual([saved.enabled, saved.provenAt], [false, null]);
  assert.match(
    (await refused(tryAs(admin, admin), 422, 'sso_trial_failed')).message,
    /invalid_client/,
  );
});

test('without PUBLIC_URL a trial says that it is missing', async (t) => {
  const { admin } = await signOnCompany(server);
  const { settings } = server.deps;
  t.after(() => (settings.publicUrl = server.url));
  settings.publicUrl = undefined;
  assert.match((await refused(startTrial(admin), 422, 'sso_trial_failed')).message, /PUBLIC_URL/);
});

test('Google opens in the system browser unless told otherwise', () => {
  assert.equal(usualSignOnPlace('https://accounts.google.com'), 'browser');
  assert.equal(usualSignOnPlace('https://login.acme.example'), 'web_view');
});

test('an address passes only as HTTPS with every IP public, or on a host that the operator names', async () => {
  const check = (url, addresses, ssoPrivateHosts = []) =>
    resolveAllowed({ ssoPrivateHosts }, url, async () => addresses.map((address) => ({ address })));
  const outside = ['203.0.113.7', '2001:db8::7'];
  const inside = [
    '127.0.0.1',
    '10.1.2.3',
    '172.31.0.1',
    '192.168.0.9',
    '169.254.1.1',
    '100.64.0.1',
    '0.0.0.0',
    '::1',
    'fd00::1',
    'fe80::1',
    '::ffff:10.0.0.1',
    '2002:a00:1::',
  ];
  await check('https://id.example', outside);
  await check('http://id.example', inside, ['id.example']);
  await assert.rejects(check('http://id.example', outside), { code: 'not_public' });
  for (const address of inside) {
    await assert.rejects(
      check('https://id.example', [...outside, address], ['other.example']),
      { code: 'not_public' },
      address,
    );
  }
});

test('a private issuer, endpoint or redirect is never called, nor a huge reply read', async (t) => {
  let answer;
  const hostsCalled = new Set();
  const site = createServer((request, response) => {
    hostsCalled.add(request.headers.host);
    answer(response.setHeader('Content-Type', 'application/json'));
  }).listen(0, '127.0.0.1');
  await once(site, 'listening');
  t.after(() => site.close());
  // The same server under two names, of which the dev settings exempt only the first.
  const [issuer, unlisted] = ['127.0.0.1', 'localhost'].map(
    (host) => `http://${host}:${site.address().port}`,
  );
  const { admin } = await server.company();
  for (const address of [unlisted, unlisted.replace('http', 'https')]) {
    await refused(admin.put(SETTINGS, { ...client, issuer: address }), 422, 'not_public');
  }

  await ok(admin.put(SETTINGS, { ...client, issuer }));
  const naming = (fields) => (response) =>
    response.end(JSON.stringify({ issuer, authorization_endpoint: issuer, ...fields }));
  for (const [reply, cause] of [
    [naming({ token_endpoint: unlisted }), /public HTTPS/],
    [naming({ jwks_uri: unlisted }), /public HTTPS/],
    [naming({ authorization_endpoint: 'javascript:void 0' }), /public HTTPS/],
    [naming({ padding: ' '.repeat(300_000) }), /too large/],
    [(response) => response.writeHead(302, { Location: unlisted }).end(), /status/],
  ]) {
    answer = reply;
    assert.match((await refused(startTrial(admin), 422, 'sso_trial_failed')).message, cause);
  }
  assert.deepEqual([...hostsCalled], [new URL(issuer).host]);
});
