import assert from 'node:assert/strict';
import { test } from 'node:test';
import getPort from 'get-port';
import { dropDatabase, ensureDatabase } from '../../dev/database.js';
import { recurringJobs } from '../../server/jobs/index.js';
import { clientFor, ok, refused } from '../support/client.js';
import { newDatabaseUrl } from '../support/database.js';
import { productionSettings, runEntry, runScript } from '../support/entryProcess.js';
import { startTestServer } from '../support/server.js';

async function startTogether(t, path, settings) {
  const processes = [runEntry(path, settings), runEntry(path, settings)];
  t.after(async () => {
    await Promise.all(processes.map(({ stop }) => stop()));
    await dropDatabase(settings.DATABASE_URL);
  });
  return Promise.all(
    processes.map(async (entry) => ({ ...entry, ...clientFor(await entry.address()) })),
  );
}

test('production refuses to start without its settings, and names each', async () => {
  const { code, output } = await runEntry('server/index.js', { SECRET: 'short' }).finished;
  assert.equal(code, 1);
  assert.deepEqual(output.match(/[A-Z_]{6,}(?=:)/g), [
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'SECRET',
  ]);
});

test('production processes start together with no sample data or dev routes, and stop cleanly', async (t) => {
  const databaseUrl = newDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const settings = productionSettings(databaseUrl, `smtp://127.0.0.1:${await getPort()}`);
  for (const api of await startTogether(t, 'server/index.js', settings)) {
    await ok(api.get('/health'));
    await refused(api.get('/dev/mail'), 404, 'not_found');
    await refused(
      api.post('/auth/start', { email: 'maya@larkspur.example' }),
      404,
      'no_organisation',
    );
    assert.equal((await api.stop()).code, 0);
  }
});

test('dev servers share a database that they create, each with its own clock and mail', async (t) => {
  const [one, other] = await startTogether(t, 'dev/server.js', {
    DATABASE_URL: newDatabaseUrl(),
    PORT: '0',
  });
  await ok(
    one.post('/dev/organisations', {
      organisation: { emailDomains: ['acme.example'] },
      sites: [{}],
    }),
  );
  await ok(other.post('/auth/start', { email: 'ana@acme.example' }));
  const caught = async (api) =>
    (await ok(api.get('/dev/mail', { to: 'ana@acme.example' }))).items.length;
  assert.deepEqual([await caught(one), await caught(other)], [0, 1]);

  const isIn2001 = async (api) =>
    (await api.get('/health')).headers.get('Server-Time').startsWith('2001');
  await ok(one.put('/dev/clock', { now: '2001-06-01T09:00:00Z' }));
  assert.deepEqual([await isIn2001(one), await isIn2001(other)], [true, false]);
  await ok(one.put('/dev/clock', { now: null }));
  assert.equal(await isIn2001(one), false);
});

test('dev says in two lines what to set when PostgreSQL is away or refuses the login', async () => {
  const away = `postgres://postgres@127.0.0.1:${await getPort()}/hereabouts`;
  const wrongLogin = Object.assign(new URL(newDatabaseUrl()), { username: 'nobody_at_all' }).href;
  for (const [url, cause] of [
    [away, /^Can't reach PostgreSQL/],
    [wrongLogin, /refused/],
  ]) {
    const { code, output } = await runEntry('dev/start.js', { DATABASE_URL: url }).finished;
    const [first, second, ...rest] = output.trim().split('\n');
    assert.match(first, cause);
    assert.match(second, /^Set DATABASE_URL/);
    assert.deepEqual([code, rest], [1, []]);
  }
});

test('the scheduler catches up at start, and release is due every five minutes', async (t) => {
  const release = recurringJobs.find(({ name }) => name === 'settle-bookings');
  let run;
  const ran = new Promise((resolve) => (run = resolve));
  const server = await startTestServer({ jobs: [{ ...release, run }] });
  t.after(server.stop);
  assert.equal(await ran, server.deps);
  const { rows } = await server.db.execute('select name, cron from pgboss.schedule');
  assert.deepEqual(rows, [{ name: 'settle-bookings', cron: '*/5 * * * *' }]);
});

test(
  'a signal sent to npm reaches the server, which stops cleanly',
  { timeout: 120_000 },
  async (t) => {
    const databaseUrl = newDatabaseUrl();
    await ensureDatabase(databaseUrl);
    t.after(() => dropDatabase(databaseUrl));
    const settings = productionSettings(databaseUrl, `smtp://127.0.0.1:${await getPort()}`);
    for (const name of ['start', 'dev:api']) {
      const script = runScript(name, settings);
      await script.address();
      assert.equal((await script.stop()).code, 0);
    }
  },
);
