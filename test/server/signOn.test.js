import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDevSignOn } from '../../dev/api/devSignOn.js';
import { setSubscription } from '../../server/services/organisations.js';
import { clientFor, latestCode, ok, refused } from '../support/client.js';
import { TUESDAY, at } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { proofFrom, signOnCompany, visitProvider } from '../support/signOn.js';

const server = await serverPerFile({ environment: { LOG_LEVEL: 'silent' } });
const { accounts, client } = await server.signOn.provider();

const start = (email, fields) => server.stranger.post('/auth/start', { email, ...fields });
const finish = (proof) => server.stranger.post('/auth/sso/finish', proof);

async function signOn(email, { account = email, claims, ...fields } = {}) {
  if (claims) accounts.set(account, claims);
  return finish(await proofFrom(start(email, fields), { account }));
}

test('single sign-on gives a working token, and codes are neither sent nor taken', async () => {
  const { ana, organisation } = await server.company();
  await ok(start(ana.email));
  const code = latestCode(server.mailCatcher, ana.email);
  await server.signOn.connect(server.deps, organisation.id);

  const { token } = await ok(signOn(ana.email));
  assert.equal((await ok(clientFor(server.url, token).get('/me'))).user.id, ana.id);
  assert.equal(server.mailCatcher.mailTo(ana.email).length, 1);
  await refused(
    server.stranger.post('/auth/verify', { email: ana.email, code }),
    403,
    'sso_required',
  );
});

test('a provider that sends preferred_username and no email signs the person in', async () => {
  const { ana } = await signOnCompany(server);
  const claims = { preferred_username: ana.email.toUpperCase() };
  assert.equal((await ok(signOn(ana.email, { claims }))).user.id, ana.id);
});

test("people are keyed on their subject, so taking a colleague's address takes nothing else", async () => {
  const { ana, admin } = await signOnCompany(server);
  await ok(signOn(ana.email));
  assert.equal((await ok(signOn(ana.email, { claims: { email: admin.email } }))).user.id, ana.id);
  await refused(
    signOn(ana.email, { account: 'other', claims: { email: ana.email } }),
    403,
    'sso_already_linked',
  );
});

test("the first link needs a believable address on the company's own domains", async () => {
  const { ana } = await signOnCompany(server);
  const outsider = (await server.company()).admin;
  for (const claims of [{ email: outsider.email }, { preferred_username: 'ana' }, {}]) {
    await refused(signOn(ana.email, { claims }), 403, 'sso_foreign_address');
  }
  await refused(
    signOn(ana.email, { claims: { email: ana.email, email_verified: false } }),
    403,
    'sso_unverified',
  );
});

test("a newcomer joins under the provider's name, by the same rules as with a code", async () => {
  const email = `zm@${(await signOnCompany(server)).domain}`;
  const { user } = await ok(signOn(email, { claims: { email, name: 'Zoë Müller' } }));
  assert.deepEqual([user.name, user.role], ['Zoë Müller', 'employee']);

  const { ana, ben, admin, domain } = await signOnCompany(server, {
    organisation: { invitedOnly: true },
    adjust: (company) => (company.ben.active = false),
  });
  await refused(signOn(`new@${domain}`), 403, 'not_invited');
  await refused(signOn(ben.email), 403, 'deactivated');
  await refused(signOn(admin.email, { account: ana.email, console: true }), 403, 'forbidden');
  await ok(signOn(admin.email, { console: true }));
});

test('the code works once, for two minutes, and only on the device that started', async () => {
  const { email } = (await signOnCompany(server)).ana;
  const mine = await proofFrom(start(email), { account: email });
  const other = await proofFrom(start(email), { account: email });
  await refused(finish({ ...mine, verifier: other.verifier }), 401, 'sso_expired');
  await ok(finish(mine));
  await refused(finish(mine), 401, 'sso_expired');
  server.clock.stopAt(at(TUESDAY, '08:02'));
  await refused(finish(other), 401, 'sso_expired');
});

test("the provider's answer is taken once, and leads back only to our own pages", async () => {
  const { email } = (await signOnCompany(server)).ana;
  for (const returnTo of ['https://elsewhere.example/', 'otherapp://signed-on']) {
    await refused(start(email, { returnTo }), 422, 'foreign_return');
  }
  const { url } = await ok(start(email, { returnTo: `${server.url}/admin/` }));
  const callback = (await visitProvider(url, { account: email }, `${server.url}/`)).slice(
    server.url.length,
  );
  assert.match(
    (await server.stranger.get(callback)).headers.get('Location'),
    /\/admin\/#signOn=[\w-]{43}$/,
  );
  assert.match(String((await server.stranger.get(callback)).body), /has expired/);
});

test("a sign-in that stays 15 minutes on the provider's page has expired", async () => {
  const { email } = (await signOnCompany(server)).ana;
  const { url } = await ok(start(email));
  const callback = await visitProvider(url, { account: email }, `${server.url}/`);
  server.clock.stopAt(at(TUESDAY, '08:15'));
  assert.match(
    String((await server.stranger.get(callback.slice(server.url.length))).body),
    /has expired/,
  );
});

test('a subscription that lapses during a sign-in stops it', async () => {
  const { ana, domain } = await signOnCompany(server);
  const proof = await proofFrom(start(ana.email), { account: ana.email });
  await setSubscription(server.deps, domain, false);
  await refused(finish(proof), 403, 'subscription_inactive');
});

test('a new client ID unlinks everyone, and a new secret nobody', async () => {
  const { ana, admin } = await signOnCompany(server);
  await ok(signOn(ana.email));
  for (const [changed, linked] of [
    [{ clientSecret: 'renewed' }, true],
    [{ clientId: 'another' }, false],
  ]) {
    await ok(admin.put('/admin/sign-on', { ...client, ...changed }));
    assert.equal((await ok(admin.get(`/admin/people/${ana.id}`))).signOnLinked, linked);
  }
});

test("cancelling on the provider's page says so", async () => {
  const { ana } = await signOnCompany(server);
  await refused(finish(await proofFrom(start(ana.email), { cancel: 'yes' })), 403, 'sso_denied');
});

test('a provider that is down is reported, and people carry on at its new address', async () => {
  const { ana, organisation } = await server.company();
  const earlier = createDevSignOn(server.deps.settings);
  await earlier.connect(server.deps, organisation.id);
  await ok(signOn(ana.email)).finally(earlier.stop);
  await refused(start(ana.email), 503, 'sso_unavailable');
  await server.signOn.connect(server.deps, organisation.id);
  assert.equal((await ok(signOn(ana.email))).user.id, ana.id);
});
