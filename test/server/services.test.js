import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { startMailCatcher } from '../../dev/api/mailCatcher.js';
import { notices } from '../../server/db/schema/notices.js';
import { ok, refused } from '../support/client.js';
import { START, TUESDAY, at } from '../support/dates.js';
import { startTestServer } from '../support/server.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { CATERING, HANDBOOK, LUNCH, offerCatering } from '../support/services.js';

const server = await serverPerFile();
const itemsOf = async (call) => (await ok(call)).items;
const subjectsTo = (address, catcher = server.mailCatcher) =>
  catcher.mailTo(address).map(({ subject }) => subject);

async function withCatering(on = server) {
  const company = await on.company();
  return { ...company, ...(await offerCatering(company)) };
}

test('a request is stored, mailed in words, and seen by no colleague', async () => {
  const { ana, ben, order, mailTo } = await withCatering();
  const request = await ok(order(ana, { people: '8', room: ' ' }));
  assert.deepEqual([request.state, request.payload, request.createdAt], ['open', LUNCH, START]);
  assert.deepEqual(subjectsTo(mailTo), ['New request: Catering for Ana Silva']);
  const [{ text }] = server.mailCatcher.mailTo(mailTo);
  for (const part of ['Which day?\nThu 14 Jan 2027', 'Hot food?\nNo', ana.email])
    assert.ok(text.includes(part), text);

  assert.deepEqual(await itemsOf(ana.get('/service-requests')), [request]);
  assert.deepEqual(await itemsOf(ben.get('/service-requests')), []);
  await refused(ben.post(`/service-requests/${request.id}/cancel`), 404, 'not_found');
  assert.equal((await itemsOf(ben.get('/services')))[0].mailTo, undefined);
});

test('wrong answers are named, and an answer to no question is refused and not dropped', async () => {
  const { ana, order, mailTo } = await withCatering();
  const { fields } = await refused(order(ana, { menu: 'Dinner', day: null }), 400, 'invalid');
  assert.deepEqual(fields, {
    'payload.day': 'This needs an answer.',
    'payload.menu': 'Choose one of the options.',
  });
  assert.match(
    (await refused(order(ana, { wine: 'Red' }), 400, 'invalid')).message,
    /form has changed/,
  );
  assert.deepEqual(subjectsTo(mailTo), []);
});

test('a request that is sent again is made and mailed once', async () => {
  const { ana, ben, order, mailTo } = await withCatering();
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => ok(order(ana, { room: '' }, { id }))));
  await refused(order(ana, { people: 9 }, { id }), 422, 'id_in_use');
  await refused(order(ben, {}, { id }), 422, 'duplicate');
  assert.equal((await itemsOf(ana.get('/service-requests'))).length, 1);
  assert.equal(subjectsTo(mailTo).length, 1);
});

test('a mail outage loses neither the request nor its mail', async (t) => {
  const own = await startTestServer();
  t.after(() => own.stop());
  own.clock.stopAt(START);
  const { ana, admin, order, mailTo } = await withCatering(own);
  const waiting = async () =>
    (await itemsOf(admin.get('/admin/service-requests'))).map((request) => request.mailWaiting);
  const runJobsAt = (time) => {
    own.clock.stopAt(at(TUESDAY, time));
    return Promise.all([own.runJobs(), own.runJobs(), own.runJobs()]);
  };

  await own.mailCatcher.stop();
  await ok(order(ana));
  await runJobsAt('08:05');
  assert.deepEqual(await waiting(), [true]);

  const restored = await startMailCatcher(Number(new URL(own.mailCatcher.url).port));
  t.after(() => restored.stop());
  await runJobsAt('08:10');
  await runJobsAt('08:20');
  assert.deepEqual(subjectsTo(mailTo, restored), ['New request: Catering for Ana Silva']);
  assert.deepEqual(await waiting(), [false]);
});

test('cancelling tells the address once, and cannot be overruled', async () => {
  const { ana, admin, order, mailTo } = await withCatering();
  const { id } = await ok(order(ana));
  await ok(ana.post(`/service-requests/${id}/cancel`));
  assert.equal((await ok(ana.post(`/service-requests/${id}/cancel`))).state, 'cancelled');
  assert.deepEqual(subjectsTo(mailTo), [
    'Cancelled: Catering for Ana Silva',
    'New request: Catering for Ana Silva',
  ]);
  await refused(
    admin.post(`/admin/service-requests/${id}/close`, { state: 'done' }),
    422,
    'request_closed',
  );
});

test("an admin's reply reaches the sender", async () => {
  const { ana, ben, admin, order } = await withCatering();
  const { id } = await ok(order(ana));
  await ok(order(ben));
  await ok(admin.post(`/admin/service-requests/${id}/close`, { state: 'done', reply: 'At noon.' }));

  const [{ state, reply }] = await itemsOf(ana.get('/service-requests'));
  assert.deepEqual([state, reply], ['done', 'At noon.']);
  const [notice] = await server.db.select().from(notices).where(eq(notices.userId, ana.id));
  assert.equal(notice.body, 'Catering. By Adam Novak. At noon.');
  await refused(ana.post(`/service-requests/${id}/cancel`), 422, 'request_closed');

  const senders = async (query) =>
    (await itemsOf(admin.get('/admin/service-requests', query))).map(({ person }) => person.name);
  assert.deepEqual(await senders({ state: 'open' }), ['Ben Carter']);
  assert.deepEqual(await senders({ q: 'SILVA' }), ['Ana Silva']);
  assert.deepEqual(await senders({ sort: 'person', order: 'desc' }), ['Ben Carter', 'Ana Silva']);
  assert.equal((await itemsOf(admin.get('/admin/services', { sort: 'open' })))[0].openRequests, 1);
});

test('a request keeps its questions when its service is changed, turned into a link or deleted', async () => {
  const { ana, admin, order, service } = await withCatering();
  const request = await ok(order(ana));
  const path = `/admin/services/${service.id}`;
  await ok(admin.put(path, { ...CATERING, fields: CATERING.fields.slice(4) }));
  await ok(admin.put(path, { name: 'Catering', kind: 'link', url: 'tel:112' }));
  await refused(order(ana), 422, 'not_a_form');
  await ok(admin.delete(path));
  await refused(order(ana), 404, 'not_found');
  assert.deepEqual(await itemsOf(ana.get('/services')), []);
  assert.deepEqual(await itemsOf(ana.get('/service-requests')), [request]);
});

test('a person can send 30 requests an hour', async () => {
  const { ana, order } = await withCatering();
  const replies = await Promise.all(Array.from({ length: 32 }, () => order(ana)));
  assert.equal(replies.filter(({ status }) => status === 429).length, 2);
  server.clock.stopAt(at(TUESDAY, '09:00'));
  await ok(order(ana));
});

test('resources come by category, are found whatever the accents, and take no other scheme', async () => {
  const { ana, admin } = await server.company();
  for (const resource of [{}, { title: 'Café menu', category: 'food' }, { title: 'Expenses' }]) {
    await ok(admin.post('/admin/resources', { ...HANDBOOK, ...resource }));
  }
  const titles = async (q) =>
    (await itemsOf(ana.get('/resources', { q }))).map(({ title }) => title);
  assert.deepEqual(await titles(''), ['Café menu', 'Expenses', 'Handbook']);
  assert.deepEqual(await titles('CAFE'), ['Café menu']);
  assert.deepEqual(await titles('polic'), ['Expenses', 'Handbook']);

  const url = 'javascript:alert(1)';
  await refused(admin.post('/admin/resources', { ...HANDBOOK, url }), 400, 'invalid');
  await refused(admin.post('/admin/services', { name: 'Help', kind: 'link', url }), 400, 'invalid');
});

test("each of an admin's changes is logged", async () => {
  const { ana, admin, order, service } = await withCatering();
  await ok(
    admin.post(`/admin/service-requests/${(await ok(order(ana))).id}/close`, {
      state: 'cancelled',
    }),
  );
  await ok(admin.put(`/admin/services/${service.id}`, CATERING));
  await ok(admin.delete(`/admin/services/${service.id}`));
  const { id } = await ok(admin.post('/admin/resources', HANDBOOK));
  await ok(admin.put(`/admin/resources/${id}`, HANDBOOK));
  await ok(admin.delete(`/admin/resources/${id}`));
  const log = await itemsOf(admin.get('/admin/activity', { area: 'admin', order: 'asc' }));
  assert.deepEqual(
    log.map(({ action }) => action),
    [
      'service.added',
      'request.cancelled',
      'service.edited',
      'service.deleted',
      'resource.added',
      'resource.edited',
      'resource.deleted',
    ],
  );
});
