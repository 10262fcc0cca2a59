import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, shift } from '@hereabouts/domain/time';
import { eq } from 'drizzle-orm';
import { organisations } from '../../server/db/schema/organisations.js';
import { users } from '../../server/db/schema/people.js';
import { signInCodes, signInTokens } from '../../server/db/schema/signIn.js';
import { latestCode, ok, refused, signInByMail } from '../support/client.js';
import { START, TUESDAY, at } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();
const start = (email, rest) => server.stranger.post('/auth/start', { email, ...rest });
const verify = (email, code, rest) =>
  server.stranger.post('/auth/verify', { email, code, ...rest });

async function askForCode(email) {
  await ok(start(email));
  return latestCode(server.mailCatcher, email);
}

async function guessWrong(email, code, times) {
  const wrong = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: times }, () => verify(email, wrong)));
}

const withoutSites = (company) => Object.assign(company, { sites: [], floors: [], spaces: [] });

test('a mailed code signs in once, and neither it nor the token is stored as it is', async () => {
  const { ana } = await server.company();
  const code = await askForCode(ana.email);
  const [stored] = await server.db
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.email, ana.email));
  assert.match(stored.codeHash, /^[\w-]{43}$/);
  const { token, user } = await ok(verify(ana.email, code));
  assert.equal(user.id, ana.id);
  assert.equal(Buffer.from(token, 'base64url').length, 32);
  assert.ok(!JSON.stringify(await server.db.select().from(signInTokens)).includes(token));
  await refused(verify(ana.email, code), 401, 'code_expired');
});

test('an unknown domain, a lapsed subscription and a company without sites are refused', async () => {
  const unknown = await refused(start('ana@nowhere.example'), 404, 'no_organisation');
  assert.equal(unknown.message, "Your company hasn't set this up yet");
  const lapsed = await server.company({ organisation: { subscriptionActive: false } });
  const empty = await server.company({ adjust: withoutSites });
  for (const [{ ana }, code] of [
    [lapsed, 'subscription_inactive'],
    [empty, 'no_sites'],
  ]) {
    assert.match(
      (await refused(start(ana.email), 403, code)).message,
      /contact your workplace team/,
    );
    assert.deepEqual(server.mailCatcher.mailTo(ana.email), []);
  }
});

test('before there is a site, the console lets in the admin and nobody else', async () => {
  const { admin, ana } = await server.company({ adjust: withoutSites });
  assert.equal((await signInByMail(server, admin.email, { console: true })).role, 'admin');
  await ok(start(ana.email, { console: true }));
  assert.equal(latestCode(server.mailCatcher, ana.email), undefined);
});

test('an address is one person in any case, and a new one is asked for a name', async () => {
  const { domain } = await server.company();
  const first = await signInByMail(server, ` Zoe.Lang@${domain.toUpperCase()} `);
  assert.deepEqual([first.role, first.needsName, first.name], ['employee', true, 'Zoe Lang']);
  await ok(first.patch('/me', { name: 'Zoë Lang' }));
  const again = await signInByMail(server, `zoe.lang@${domain}`);
  assert.deepEqual([again.id, again.needsName, again.name], [first.id, false, 'Zoë Lang']);
});

test('tagged, uninvited and deactivated addresses get the reason by mail, and no code', async () => {
  const open = await server.company({ adjust: ({ ben }) => (ben.active = false) });
  const closed = await server.company({ organisation: { invitedOnly: true } });
  for (const [email, reason] of [
    [`ana+2@${open.domain}`, /without the \+ tag/],
    [open.ben.email, /deactivated/],
    [`stranger@${closed.domain}`, /invited/],
  ]) {
    assert.deepEqual(await ok(start(email)), { method: 'code' });
    assert.match(server.mailCatcher.mailTo(email)[0].text, reason);
    assert.equal(latestCode(server.mailCatcher, email), undefined);
  }
});

test("a code's hash is of no use without the server's secret", async (t) => {
  const { ana } = await server.company();
  const code = await askForCode(ana.email);
  const { settings } = server.deps;
  const { secret } = settings;
  t.after(() => (settings.secret = secret));
  settings.secret = `not ${secret}`;
  await refused(verify(ana.email, code), 401, 'wrong_code');
});

test('a right code lets in neither someone deactivated since, nor an employee to the console', async () => {
  const { ana, ben, admin } = await server.company();
  const code = await askForCode(ana.email);
  await ok(admin.post(`/admin/people/${ana.id}/deactivate`));
  await refused(verify(ana.email, code), 403, 'deactivated');
  await refused(
    verify(ben.email, await askForCode(ben.email), { console: true }),
    403,
    'forbidden',
  );
});

test('a code lasts ten minutes', async () => {
  const { ana, ben } = await server.company();
  const codes = [await askForCode(ana.email), await askForCode(ben.email)];
  server.clock.stopAt(at(TUESDAY, '08:09:59'));
  await ok(verify(ana.email, codes[0]));
  server.clock.stopAt(at(TUESDAY, '08:10'));
  await refused(verify(ben.email, codes[1]), 401, 'code_expired');
});

test('a code dies after five wrong tries, even when many come at once', async () => {
  const { ana } = await server.company();
  const code = await askForCode(ana.email);
  const replies = await guessWrong(ana.email, code, 20);
  assert.equal(replies.filter(({ body }) => body.error.code === 'wrong_code').length, 5);
  await refused(verify(ana.email, code), 401, 'code_expired');
});

test('a new code does not reset the wrong tries of the hour', async () => {
  const { ana } = await server.company();
  await guessWrong(ana.email, await askForCode(ana.email), 5);
  await guessWrong(ana.email, await askForCode(ana.email), 5);
  await refused(verify(ana.email, await askForCode(ana.email)), 429, 'too_often');
  server.clock.stopAt(at(TUESDAY, '09:00'));
  await ok(verify(ana.email, await askForCode(ana.email)));
});

test('one address is sent ten codes an hour', async () => {
  const { ana, ben } = await server.company();
  await Promise.all(Array.from({ length: 12 }, () => start(ana.email)));
  assert.equal(server.mailCatcher.mailTo(ana.email).length, 10);
  assert.match((await refused(start(ana.email), 429, 'too_often')).message, /60 minutes/);
  await ok(start(ben.email));
  server.clock.stopAt(at(TUESDAY, '09:00'));
  await ok(start(ana.email));
});

test('a token lapses after 30 idle days, or 90 in all', async () => {
  const { ana, ben } = await server.company();
  const onDay = (day, person) => {
    server.clock.stopAt(shift(START, day * DAY));
    return person.get('/me');
  };
  await ok(onDay(29, ana));
  await refused(onDay(30, ben), 401, 'signed_out');
  for (const day of [58, 87]) await ok(onDay(day, ana));
  await server.runJobs();
  assert.equal((await ok(onDay(89, ana))).signedInUntil, shift(START, 90 * DAY).toISOString());
  await refused(onDay(90, ana), 401, 'signed_out');
});

test('sign-out, deactivation and a lapsed subscription take effect on the next call', async () => {
  const { ana, ben, cleo, organisation } = await server.company();
  await ok(ana.post('/auth/sign-out'));
  await refused(ana.get('/today'), 401, 'signed_out');
  await server.db.update(users).set({ active: false }).where(eq(users.id, ben.id));
  await refused(ben.get('/today'), 401, 'signed_out');
  await server.db
    .update(organisations)
    .set({ subscriptionActive: false })
    .where(eq(organisations.id, organisation.id));
  await refused(cleo.get('/today'), 403, 'subscription_inactive');
  await ok(cleo.post('/auth/sign-out'));
});
