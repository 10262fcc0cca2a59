import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { openDatabase } from '../../server/db/connection.js';
import { startScheduler } from '../../server/scheduler.js';
import { ok, refused, signInByMail } from '../support/client.js';
import { databaseCable } from '../support/databaseCable.js';
import { FRIDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { offerCatering } from '../support/services.js';
import { askOff } from '../support/timeOff.js';

const server = await serverPerFile({ environment: { LOG_LEVEL: 'silent' } });

// A scheduler runs each job as it starts, and these tests need no other run.
const cron = '0 0 29 2 *';
const patiently = () => ({ signal: AbortSignal.timeout(30_000) });

test('with the mail server down, changes stand, and their mail goes once when it is back', async () => {
  const company = await server.company();
  const { ana, ben, lead, room } = company;
  const { order, mailTo } = await offerCatering(company);
  const { trouble, mailTo: caughtFor } = server.mailCatcher;
  const mailCounts = () => [ben.email, lead.email, mailTo].map((to) => caughtFor(to).length);

  trouble.down = true;
  await ok(ana.book(room, during(WEDNESDAY), { attendeeIds: [ben.id] }));
  await ok(askOff(ana, FRIDAY));
  await ok(order(ana));
  const signingIn = await server.stranger.post('/auth/start', { email: ana.email });
  assert.match((await refused(signingIn, 503, 'mail_unavailable')).message, /Try again/);
  assert.ok(signingIn.headers.get('Retry-After'));
  await server.settled();
  assert.deepEqual(mailCounts(), [0, 0, 0]);

  trouble.down = false;
  for (const time of ['08:10', '10:00']) {
    server.clock.stopAt(at(TUESDAY, time));
    await Promise.all([server.runJobs(), server.runJobs()]);
    await server.settled();
    assert.deepEqual(mailCounts(), [1, 1, 1]);
  }
  await signInByMail(server, ana.email);
});

test('a job that never ends, as when its process is killed, does not hold up the next run', async (t) => {
  const events = new EventEmitter();
  const schedulers = [];
  t.after(() => {
    events.emit('over');
    return Promise.all(schedulers.map(({ stop }) => stop()));
  });
  function run() {
    events.emit('run');
    return once(events, 'over');
  }
  for (let started = 0; started < 2; started += 1) {
    const running = once(events, 'run', patiently());
    schedulers.push(await startScheduler(server.deps, [{ name: 'endless', cron, run }]));
    await assert.doesNotReject(running);
  }
});

test('losing the database during a job is logged, and does not end the process', async (t) => {
  const cable = await databaseCable(server.databaseUrl);
  const log = new EventEmitter();
  const logger = { warn() {}, error: (_details, message) => log.emit('line', message) };
  const db = openDatabase({ databaseUrl: cable.url, databasePoolSize: 3 }, logger);
  const logged = once(log, 'line', patiently());
  const scheduler = await startScheduler({ db, logger }, [
    { name: 'cut', cron, run: cable.unplug },
  ]);
  t.after(async () => {
    cable.plugIn();
    await scheduler.stop();
    await db.$client.end();
  });
  assert.deepEqual(await logged, ['job queue failed']);
});
