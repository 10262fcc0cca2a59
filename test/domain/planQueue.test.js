import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlanQueue, isWaiting } from '@hereabouts/domain/planQueue';
import { FRIDAY, THURSDAY, WEDNESDAY, at } from '../support/dates.js';
import { memoryStorage } from '../support/memoryStorage.js';

const unreachable = () => Promise.reject({ code: 'unreachable' });
const dates = (queue) => queue.entries().map(({ edit }) => edit.date);

async function opened(options) {
  const defaults = { storage: memoryStorage(), userId: 'ana', send: unreachable };
  const queue = createPlanQueue({ ...defaults, ...options });
  await queue.open();
  return queue;
}

test('edits go one at a time and in order, however many flushes overlap', async () => {
  const log = [];
  const queue = await opened({
    async send({ date }) {
      log.push(`sent ${date}`);
      await new Promise(setImmediate);
      log.push(`done ${date}`);
      return { date };
    },
  });
  const order = [FRIDAY, WEDNESDAY, THURSDAY];
  const plans = await Promise.all(order.map((date) => queue.submit({ date })));
  assert.deepEqual(
    plans,
    order.map((date) => ({ date })),
  );
  assert.deepEqual(
    log,
    order.flatMap((date) => [`sent ${date}`, `done ${date}`]),
  );
});

test('an edit that cannot be stored is not shown, and a failed read overwrites nothing', async (t) => {
  const storage = memoryStorage();
  const queue = await opened({ storage });
  await queue.add({ date: WEDNESDAY });
  for (const method of ['setItem', 'getItem']) {
    t.mock.method(storage, method, () => Promise.reject(new Error('Disk full')), { times: 1 });
    await assert.rejects(queue.add({ date: THURSDAY }), /Disk full/);
    assert.deepEqual(dates(queue), [WEDNESDAY]);
  }
  assert.deepEqual(dates(await opened({ storage })), [WEDNESDAY]);
});

test('only a refusal of the edit itself stops it waiting', async () => {
  for (const failure of [
    { code: 'timeout' },
    { code: 'unreachable', status: 404 },
    { code: 'signed_out', status: 401 },
    { code: 'subscription_inactive', status: 403 },
    { code: 'too_often', status: 429 },
    { code: 'server_error', status: 500 },
  ]) {
    const queue = await opened({ send: () => Promise.reject(failure) });
    assert.equal(await queue.submit({ date: FRIDAY }), null);
    assert.deepEqual(queue.entries().map(isWaiting), [true], failure.code);
  }
});

test('an edit that loses to a newer, different plan says so', async () => {
  const edit = {
    status: 'remote',
    siteId: 'riverside',
    note: '',
    updatedAt: at(WEDNESDAY, '08:00'),
  };
  const newer = { status: 'remote', siteId: null, note: null, updatedAt: at(WEDNESDAY, '09:00') };
  const standing = { [THURSDAY]: newer, [FRIDAY]: { ...newer, status: 'off' } };
  const queue = await opened({ send: async ({ date }) => standing[date] });
  for (const date of [THURSDAY, FRIDAY]) await queue.add({ ...edit, date });
  await queue.flush();
  assert.deepEqual(dates(queue), [FRIDAY]);
  assert.equal(queue.entries()[0].refusal.code, 'superseded');
});

test("a queue is one person's, in one format, and a closed one sends nothing", async (t) => {
  const storage = memoryStorage();
  const send = t.mock.fn(unreachable);
  const queue = await opened({ storage, send });
  await queue.add({ date: FRIDAY });
  queue.close();
  await queue.flush();
  assert.equal(send.mock.callCount(), 0);
  assert.deepEqual(dates(await opened({ storage, userId: 'ben' })), []);
  assert.deepEqual(dates(await opened({ storage })), [FRIDAY]);

  const [[key, stored]] = storage.values;
  for (const unreadable of [stored.replace('"format":1', '"format":0'), '{']) {
    storage.values.set(key, unreadable);
    assert.deepEqual(dates(await opened({ storage })), []);
  }
});

test('a refusal is not shown for a day that has been edited since', async () => {
  const queue = await opened({
    send: async (edit) =>
      edit.status === 'office' ? Promise.reject({ code: 'site_full', status: 409 }) : edit,
  });
  for (const status of ['office', 'remote']) await queue.add({ date: FRIDAY, status });
  await queue.flush();
  assert.deepEqual(queue.entries(), []);
});
