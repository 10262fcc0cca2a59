import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import pino from 'pino';
import { latestCode, ok, refused, signInByMail } from '../support/client.js';
import { WEDNESDAY, during } from '../support/dates.js';
import { startTestServer } from '../support/server.js';
import { serverPerFile } from '../support/serverPerFile.js';

const logLines = [];
const server = await serverPerFile({ logger: pino({}, { write: (line) => logLines.push(line) }) });

test('malformed, oversized and misdirected calls get the one error shape', async () => {
  const { ana } = await server.company();
  await refused(ana.put('/day-plans', '{"date":'), 400, 'invalid');
  await refused(ana.put('/day-plans', '['.repeat(40_000) + ']'.repeat(40_000)), 400, 'invalid');
  await refused(ana.put('/day-plans', { note: 'x'.repeat(200_000) }), 413, 'too_large');
  await refused(ana.get('/bookings', { limit: 1_000_000 }), 400, 'invalid');
  await refused(ana.get('/day-plans', { from: '2001-01-01', to: '2099-01-01' }), 400, 'invalid');
  await refused(ana.get('/bookings/%E0%A4%A'), 400, 'invalid');
  await refused(ana.get('/nothing-here'), 404, 'not_found');
  await refused(server.stranger.get('/today'), 401, 'signed_out');
});

test('replies carry security headers and are never cached', async () => {
  const { headers } = await server.stranger.get('/health');
  assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
  assert.equal(headers.get('Cache-Control'), 'no-store');
  assert.match(headers.get('Content-Security-Policy'), /default-src 'self'/);
  assert.equal(headers.get('X-Powered-By'), null);
});

test("logs hold no token or code, and a failed query's values reach neither log nor reply", async (t) => {
  const { ana } = await server.company();
  logLines.length = 0;
  const signedIn = await signInByMail(server, ana.email);
  await ok(signedIn.get('/today'));
  await server.db.execute(sql`alter table day_plans add constraint broken check (note is null)`);
  t.after(() => server.db.execute(sql`alter table day_plans drop constraint broken`));
  const error = await refused(
    ana.plan(WEDNESDAY, 'remote', { note: 'Job interview' }),
    500,
    'server_error',
  );

  const entries = logLines.map((line) => ({ ...JSON.parse(line), time: null, pid: null }));
  assert.ok(entries.some(({ route, status }) => route === '/today' && status === 200));
  assert.ok(entries.some((entry) => entry.error?.code === '23514'));
  for (const secret of [
    signedIn.token,
    latestCode(server.mailCatcher, ana.email),
    'Job interview',
  ]) {
    assert.ok(!JSON.stringify([entries, error]).includes(secret));
  }
});

test('sign-in calls from one network are limited, and a mail outage answers 503', async (t) => {
  const own = await startTestServer({
    environment: { SIGN_IN_CALLS_PER_HOUR: '12', LOG_LEVEL: 'silent' },
  });
  t.after(own.stop);
  const { ana } = await own.company();
  await own.mailCatcher.stop();
  const start = () => own.stranger.post('/auth/start', { email: ana.email });
  for (let call = 0; call < 12; call += 1) await refused(start(), 503, 'mail_unavailable');
  assert.match((await refused(start(), 429, 'too_often')).message, /this network/);
  await ok(ana.get('/today'));
});

test('the fault switch fails as many calls as it was told to', async () => {
  const { ana } = await server.company();
  await ok(server.stranger.put('/dev/faults', { path: '/today', reply: 409, times: 2 }));
  await refused(ana.get('/today'), 409, 'just_taken');
  await refused(ana.get('/today'), 409, 'just_taken');
  await ok(ana.get('/today'));
});

test('whichever write of a booking fails, the caller is told and none of it is stored', async () => {
  const { ana, desks } = await server.company();
  for (const table of ['day_plans', 'bookings', 'activity_log'].map(sql.identifier)) {
    await server.db.execute(
      sql`alter table ${table} add constraint broken check (false) not valid`,
    );
    const reply = await ana.book(desks[0], during(WEDNESDAY));
    await server.db.execute(sql`alter table ${table} drop constraint broken`);
    await refused(reply, 500, 'server_error');
    assert.match(
      logLines.findLast((line) => line.includes('request failed')),
      /"23514"/,
    );
    assert.deepEqual((await ok(ana.get('/bookings'))).items, []);
    assert.equal((await ana.planOn(WEDNESDAY)).confirmed, false);
  }
});
