import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { gateKeys } from '../../server/db/schema/entry.js';
import { organisations } from '../../server/db/schema/organisations.js';
import { users } from '../../server/db/schema/people.js';
import {
  createGateKey,
  listGateKeys,
  revokeGateKey,
} from '../../server/services/entry/gateKeys.js';
import { clientFor, ok, refused } from '../support/client.js';
import { MONDAY, TUESDAY, WEDNESDAY, at } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

async function inTheOffice(details) {
  const company = await server.company(details);
  const { ana, admin, london } = company;
  await ok(ana.plan(TUESDAY, 'office'));
  const verify = (token, site = london) =>
    ok(admin.post('/gate/verify', { token, siteId: site.id }));
  return {
    ...company,
    verify,
    newToken: async () => (await ok(ana.get('/pass'))).token,
    async reasonFor(...pass) {
      const { admitted, reason, person } = await verify(...pass);
      assert.deepEqual([admitted, person], [false, undefined]);
      return reason;
    },
  };
}

test('there is no pass without an office plan today, or where the site checks none', async () => {
  const { ana, ben } = await inTheOffice({ site: { entryMode: 'none' } });
  await ok(ben.plan(WEDNESDAY, 'office'));
  await refused(ben.get('/pass'), 422, 'no_office_plan');
  await refused(ana.get('/pass'), 422, 'no_pass_needed');
});

test('a pass admits for 60 seconds and no longer', async () => {
  const { ana, newToken, verify, reasonFor } = await inTheOffice();
  const [first, second] = [await newToken(), await newToken()];
  server.clock.stopAt(at(TUESDAY, '08:00:59.999'));
  assert.deepEqual(await verify(first), {
    admitted: true,
    person: { id: ana.id, name: 'Ana Silva', avatarUrl: null },
  });
  server.clock.stopAt(at(TUESDAY, '08:01'));
  assert.equal(await reasonFor(second), 'expired');
});

test('one pass shown at ten gates at once admits once, and stays used after the jobs run', async () => {
  const { newToken, verify, reasonFor } = await inTheOffice();
  const token = await newToken();
  const answers = await Promise.all(Array.from({ length: 10 }, () => verify(token)));
  assert.equal(answers.filter(({ admitted }) => admitted).length, 1);
  await server.runJobs();
  assert.equal(await reasonFor(token), 'already_used');
  assert.equal(await reasonFor(`${token}\r\n`), 'already_used');
});

test('a pass altered in any one place is refused', async () => {
  const { newToken, verify, reasonFor } = await inTheOffice();
  const token = await newToken();
  const altered = [...token].map(
    (digit, place) => token.slice(0, place) + (digit === '0' ? '1' : '0') + token.slice(place + 1),
  );
  for (const forged of [...altered, token.toLowerCase(), `${token}0`, token.slice(1), '']) {
    assert.equal(await reasonFor(forged), 'invalid');
  }
  assert.ok((await verify(token)).admitted);
});

test("another site refuses a pass without using it up, and another company doesn't know it", async () => {
  const { newToken, verify, reasonFor, singapore } = await inTheOffice();
  const token = await newToken();
  assert.equal(await reasonFor(token, singapore), 'wrong_site');
  assert.equal(await (await inTheOffice()).reasonFor(token), 'invalid');
  assert.ok((await verify(token)).admitted);
});

test('a pass dies with its plan or its person', async () => {
  const { ana, singapore, newToken, reasonFor } = await inTheOffice();
  const token = await newToken();
  await ok(ana.plan(TUESDAY, 'office', { siteId: singapore.id }));
  assert.equal(await reasonFor(token), 'no_office_plan');
  await ok(ana.plan(TUESDAY, 'remote'));
  assert.equal(await reasonFor(token), 'no_office_plan');
  await server.db.update(users).set({ active: false }).where(eq(users.id, ana.id));
  assert.equal(await reasonFor(token), 'deactivated');
  await server.db.delete(users).where(eq(users.id, ana.id));
  assert.equal(await reasonFor(token), 'deactivated');
});

test("at 07:30 on Tuesday in Singapore, a London company's today and pass are Tuesday's", async () => {
  server.clock.stopAt(at(MONDAY, '23:30'));
  const { ben, singapore, verify } = await inTheOffice();
  await ok(ben.plan(TUESDAY, 'office', { siteId: singapore.id }));
  const pass = await ok(ben.get('/pass'));
  assert.deepEqual([pass.date, pass.siteId], [TUESDAY, singapore.id]);
  assert.equal((await ok(ben.get('/today'))).date, TUESDAY);
  assert.ok((await verify(pass.token, singapore)).admitted);
});

test('a gate key is stored hashed, opens only its own gate, and ends when revoked', async () => {
  const { organisation, london, singapore, newToken } = await inTheOffice();
  const ctx = { ...server.deps, orgId: organisation.id };
  const { id, key } = await createGateKey(ctx, { siteId: london.id, name: 'Turnstile' });
  const gate = clientFor(server.url, key);
  const token = await newToken();
  const verifyAt = (site) => gate.post('/gate/verify', { token, siteId: site.id });
  const other = await server.company();

  assert.ok((await ok(verifyAt(london))).admitted);
  await refused(verifyAt(singapore), 403, 'forbidden');
  await refused(verifyAt(other.london), 404, 'not_found');
  await refused(gate.get('/today'), 401, 'signed_out');
  const listed = await listGateKeys(ctx, london.id);
  assert.deepEqual(listed[0].lastUsedAt, server.clock.now());
  assert.ok(!JSON.stringify([listed, await server.db.select().from(gateKeys)]).includes(key));

  await server.db
    .update(organisations)
    .set({ subscriptionActive: false })
    .where(eq(organisations.id, organisation.id));
  await refused(verifyAt(london), 403, 'subscription_inactive');
  await assert.rejects(revokeGateKey({ ...ctx, orgId: other.organisation.id }, id), {
    status: 404,
  });
  await revokeGateKey(ctx, id);
  await refused(verifyAt(london), 401, 'unknown_gate_key');
});
