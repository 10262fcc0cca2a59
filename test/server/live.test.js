import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  LAYOUT_TOPIC,
  MAX_WATCHED,
  colleagueTopic,
  dayTopic,
  personTopic,
  spacesTopic,
  weekTopic,
} from '@hereabouts/domain/liveTopics';
import { addDays } from '@hereabouts/domain/time';
import { sql } from 'drizzle-orm';
import { startDevServer } from '../../dev/api/devServer.js';
import { paceRooms } from '../../server/live/pacing.js';
import { createPromptJobs } from '../../server/promptJobs.js';
import { change } from '../../server/services/change.js';
import { setSubscription } from '../../server/services/organisations.js';
import { issueToken } from '../../server/services/signIn/tokens.js';
import { ok } from '../support/client.js';
import { START, THURSDAY, WEDNESDAY, during } from '../support/dates.js';
import { startTestServer } from '../support/server.js';
import { connect, next, nextStale } from '../support/sockets.js';

// Calls go to one server and sockets to another, which share only the database.
const server = await startTestServer();
const other = await startDevServer(
  { DATABASE_URL: server.databaseUrl, PORT: '0', LOG_LEVEL: 'error' },
  { jobs: [] },
);
for (const { clock } of [server, other]) clock.stopAt(START);
after(() => other.stop().then(server.stop));

const watching = (t, person, ...topics) => connect(t, other.url, person, topics);

/** Events keep their order, so once a later one has come, all earlier ones have. */
async function allHeard(socket, person) {
  const marker = nextStale(socket, personTopic(person.id));
  await ok(person.post('/notices/read'));
  await marker;
  return socket.heard.slice(0, -1);
}

test('a booking reaches those who look at it, on another server, and nobody else', async (t) => {
  const { ana, ben, cleo, desks, floor, london } = await server.company();
  const outsider = (await server.company()).ana;
  const topics = [
    colleagueTopic(ana.id),
    dayTopic(WEDNESDAY),
    weekTopic(WEDNESDAY),
    spacesTopic(london.id, WEDNESDAY),
    spacesTopic(floor.id, WEDNESDAY),
  ];
  const looking = await watching(t, ben, ...topics);
  const movedOn = await watching(t, cleo, ...topics);
  await movedOn.emitWithAck('watch', [spacesTopic(floor.id, THURSDAY)]);
  const outside = await watching(t, outsider, ...topics);

  const event = nextStale(looking, topics[0]);
  await ok(ana.book(desks[0], during(WEDNESDAY)));
  assert.deepEqual(Object.keys(await event), ['topic', 'spreadMs']);
  assert.deepEqual(await allHeard(looking, ben), topics);
  assert.deepEqual(await allHeard(movedOn, cleo), []);
  assert.deepEqual(await allHeard(outside, outsider), []);
});

test('a plan, a move away and a release each reach their watchers', async (t) => {
  const { ana, ben, desks, floor } = await server.company();
  const reaches = async (topic, act) => {
    await allHeard(await watching(t, ben), ben);
    await Promise.all([nextStale(await watching(t, ben, topic), topic), act()]);
  };
  await reaches(dayTopic(WEDNESDAY), () => ok(ana.plan(WEDNESDAY, 'office')));
  const { id } = await ok(ana.book(desks[0], during(THURSDAY)));
  await reaches(spacesTopic(floor.id, THURSDAY), () =>
    ok(ana.patch(`/bookings/${id}`, during(WEDNESDAY))),
  );
  server.clock.stopAt(during(WEDNESDAY, '09:31').startAt);
  t.after(() => server.clock.stopAt(START));
  await reaches(spacesTopic(floor.id, WEDNESDAY), server.runJobs);
  assert.equal(await ana.stateOf({ id }), 'released');
});

test('a removed floor reaches every open app of its company', async (t) => {
  const { ana, admin, floor } = await server.company();
  const socket = await watching(t, ana);
  await ok(admin.delete(`/admin/floors/${floor.id}`, {}));
  assert.deepEqual(await allHeard(socket, ana), [LAYOUT_TOPIC]);
});

test('a change that is rolled back tells nobody', async (t) => {
  const { ben, organisation } = await server.company();
  const socket = await watching(t, ben, dayTopic(WEDNESDAY));
  const failing = change({ ...server.deps, orgId: organisation.id }, (tx) => {
    tx.stale(dayTopic(WEDNESDAY));
    throw new Error('refused');
  });
  await assert.rejects(failing, /refused/);
  assert.deepEqual(await allHeard(socket, ben), []);
});

test('a socket needs a sign-in, and is bounded in what it watches and sends', async (t) => {
  const { ana, ben } = await server.company();
  for (const token of [undefined, 'wrong', { not: 'text' }]) {
    await assert.rejects(watching(t, { token }), /signed_out/);
  }
  const socket = await watching(t, ana);
  const tooMany = Array.from({ length: MAX_WATCHED + 1 }, (_, days) =>
    dayTopic(addDays(WEDNESDAY, days)),
  );
  for (const topics of [tooMany, [personTopic(ben.id)], 'day', null]) {
    assert.deepEqual(await socket.emitWithAck('watch', topics), { error: 'invalid' });
  }
  for (let sent = 0; sent < 201; sent += 1) socket.emit('watch', []);
  await next(socket, 'disconnect');

  for (let open = 0; open < 20; open += 1) await watching(t, ben);
  await assert.rejects(watching(t, ben), /too_many_sockets/);
});

test('a socket ends on sign-out, on deactivation and with the subscription', async (t) => {
  const { ana, ben, admin, domain } = await server.company();
  const ends = (socket, act) => Promise.all([next(socket, 'disconnect'), act]);
  const tablet = await watching(t, { token: await issueToken(server.deps, ana.id) });

  await ends(await watching(t, ana), ok(ana.post('/auth/sign-out')));
  await ends(await watching(t, ben), ok(admin.post(`/admin/people/${ben.id}/deactivate`, {})));
  assert.deepEqual(await tablet.emitWithAck('watch', []), { watching: 0 });
  await ends(tablet, setSubscription({ db: server.db, clock: server.clock }, domain, false));
  await assert.rejects(watching(t, admin), /subscription_inactive/);
});

test('a server that lost its database connection has its sockets catch up, and goes on', async (t) => {
  const { ana } = await server.company();
  const socket = await watching(t, ana);
  const told = next(socket, 'catchUp');
  await server.db.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'hereabouts_live'`,
  );
  await told;
  assert.deepEqual(await allHeard(socket, ana), []);
});

test('a rush is told once per rest, and a crowd spreads out without delaying a small room', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const watchers = { home: 5000, map: 4, nobody: 0 };
  const told = [];
  const wentStale = paceRooms({
    watchersOf: (room) => watchers[room],
    tell: (...event) => told.push(event),
  });
  for (let booking = 0; booking < 100; booking += 1) Object.keys(watchers).forEach(wentStale);
  const round = [
    ['home', 75_000],
    ['map', 80],
  ];
  assert.deepEqual(told, round);
  t.mock.timers.tick(600);
  t.mock.timers.tick(600);
  assert.deepEqual(told, [...round, ['home', 75_060], ['map', 80]]);
});

test('a job asked for many times runs once, again if asked meanwhile, and not after a stop', async () => {
  let runs = 0;
  const run = () => (runs += 1) === 1 && jobs.runSoon('count');
  const jobs = createPromptJobs(server.deps, [{ name: 'count', run }]);
  for (let asked = 0; asked < 50; asked += 1) jobs.runSoon('count');
  await jobs.settled();
  assert.equal(runs, 2);
  jobs.runSoon('count');
  await jobs.stop();
  assert.equal(runs, 2);
});
