import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { activityLog } from '../../server/db/schema/activity.js';
import { routes } from '../../server/routes/index.js';
import { ok } from '../support/client.js';
import { TUESDAY, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { prepareCall, routeCases, send } from './routeCases/index.js';

const server = await serverPerFile();
const TOO_LOW = { lead: ['ben'], admin: ['ben', 'lead'] };
const ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

// Beginning a trial changes no setting. Its outcome is logged.
const isAdminChange = ({ route }) =>
  /^(?!GET)\w+ \/admin\//.test(route) && route !== 'POST /admin/sign-on/trial';

const textOf = (value) => (Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value));
const idsIn = (value) => textOf(value).match(ID) ?? [];

async function assertKeptFromOutsiders(call, company, { outsiderGets = 404 }) {
  const outsider = (await server.company()).users.find(
    ({ role }) => role === (call.as.role ?? 'admin'),
  );
  const { status, body } = await send({ ...call, as: outsider });
  if (idsIn([call.params, call.body]).length > 0) assert.equal(status, outsiderGets);
  assert.ok(status < 500, textOf(body));
  // A refusal may quote an address that the caller sent.
  const sent = textOf(call.body ?? '');
  const told = textOf(body).replace(/\w+@[\w.-]+\w/g, (address) =>
    sent.includes(address) ? '' : address,
  );
  const secrets = [company.domain, ...idsIn(company)];
  assert.deepEqual(
    secrets.filter((secret) => told.includes(secret)),
    [],
  );
}

test('every route has a case here', () => {
  const names = (list) => list.map(({ route }) => route).sort();
  assert.deepEqual(names(routeCases), names(routes));
});

for (const routeCase of routeCases) {
  test(`${routeCase.route} answers only those it is for`, async () => {
    const company = await server.company();
    await ok(company.cleo.book(company.desks[5], during(TUESDAY, '08:00')));
    const call = await prepareCall(routeCase, company, server);
    if (routeCase.needs !== 'nothing') {
      assert.equal((await send({ ...call, as: server.stranger })).status, 401);
      for (const person of TOO_LOW[routeCase.needs] ?? []) {
        assert.equal((await send({ ...call, as: company[person] })).status, 403);
      }
      await assertKeptFromOutsiders(call, company, routeCase);
    }
    const logged = () =>
      server.db.$count(activityLog, eq(activityLog.orgId, company.organisation.id));
    const loggedBefore = await logged();
    const { status, body } = await send(call);
    assert.ok(status < 400, `${status} ${textOf(body)}`);
    if (isAdminChange(routeCase))
      assert.ok((await logged()) > loggedBefore, 'not in the activity log');
  });
}
