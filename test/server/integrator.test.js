import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ok, refused, signInByMail } from '../support/client.js';
import { TUESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();
const load = (company) => server.stranger.post('/dev/organisations', company);

async function personAt(rows) {
  const domain = `${randomUUID()}.example`;
  const organisation = { id: null, emailDomains: [domain.toUpperCase()], timezone: null };
  await ok(load({ organisation, sites: [{}], ...rows }));
  return signInByMail(server, `ana@${domain}`);
}

test('in a company that is loaded, a null takes the default, and a domain may be in capitals', async () => {
  const ana = await personAt({
    sites: [{ capacity: null, policy: { maxHours: null } }],
    floors: [{ id: randomUUID().toUpperCase(), mapImageUrl: null }],
    spaces: [{ features: null, qrCode: null, active: null }],
    teams: null,
  });
  assert.equal((await ok(ana.get('/me'))).sites[0].policy.maxHours, 12);
  assert.equal((await ok(ana.get('/spaces', during(TUESDAY)))).freeCount, 1);
});

test('a company with a bad row is refused, and the refusal says where', async () => {
  for (const [rows, field] of [
    [{ organisation: { id: 'acme' } }, 'organisation.id'],
    [{ sites: [{ timezone: 'Mars' }] }, 'sites.0.timezone'],
    [{ users: [{ name: 'Ana' }] }, 'users.0.email'],
    [{ services: [{ kind: 'link' }] }, 'services'],
  ]) {
    const { fields } = await refused(load({ organisation: {}, ...rows }), 400, 'invalid');
    assert.deepEqual(Object.keys(fields), [field]);
  }
});

test('a service that is loaded with plain fields, or none, takes requests', async () => {
  const shapes = [
    [{ name: 'details', type: 'textarea' }],
    ['details'],
    { details: 'text' },
    [],
    null,
  ];
  const ana = await personAt({ services: shapes.map((fields) => ({ fields })) });
  const { items } = await ok(ana.get('/services'));
  assert.equal(items.length, shapes.length);
  for (const { id: serviceId } of items) {
    const payload = { details: 'A new chair' };
    const request = await ok(ana.post('/service-requests', { serviceId, payload }));
    assert.deepEqual(request.payload, payload);
  }
});

test('an instant may leave out its seconds or the colon of its offset, but not the offset', async () => {
  const { ana } = await server.company();
  const planAt = (time) => ana.plan(TUESDAY, 'remote', { updatedAt: `${TUESDAY}T${time}` });
  for (const time of ['07:00Z', '15:00+08:00', '02:00:00-0500', '07:00:00.000000Z']) {
    assert.equal((await ok(planAt(time))).updatedAt, at(TUESDAY, '07:00'));
  }
  await refused(planAt('07:00'), 400, 'invalid');
});

test('once the jobs have answered, the mail about what they did has been sent', async () => {
  const { ana, desks } = await server.company();
  await ok(ana.book(desks[0], during(TUESDAY)));
  server.clock.stopAt(at(TUESDAY, '09:31'));
  await server.runJobs();
  const { items } = await ok(server.stranger.get('/dev/mail', { to: ana.email }));
  assert.equal(items[0].subject, 'Your desk was released');
});

test('a JSON body is read whatever its header says', async () => {
  const { ana } = await server.company();
  await fetch(`${server.url}/preferences`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${ana.token}` },
    body: JSON.stringify({ defaultStart: '08:00' }),
  });
  assert.equal((await ok(ana.get('/preferences'))).defaultStart, '08:00');
});
