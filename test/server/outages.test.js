import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDays } from '@hereabouts/domain/time';
import { ok, refused } from '../support/client.js';
import { row } from '../support/company.js';
import { databaseCable } from '../support/databaseCable.js';
import { TUESDAY, WEDNESDAY, during } from '../support/dates.js';
import { eventually } from '../support/eventually.js';
import { assertInvariants } from '../support/invariants.js';
import { SERVER_CONNECTIONS, serverProcesses } from '../support/serverProcesses.js';
import { connect, next, nextStale } from '../support/sockets.js';
import { askOff } from '../support/timeOff.js';

const cluster = await serverProcesses();
after(cluster.stop);
const cable = await databaseCable(cluster.databaseUrl);
let server = await cluster.start(cable.url);

const TEAMS = 6;
const ROUNDS = 4;

function addTeams(company) {
  const floorId = company.floor.id;
  company.pairs = Array.from({ length: TEAMS }, (_, index) => {
    const [lead, mate] = company.crowd.slice(index * 2);
    lead.role = 'lead';
    const block = row({ floorId, type: 'team_block' });
    const desks = [0, 1].map(() => row({ floorId, blockId: block.id }));
    company.spaces.push(block, ...desks);
    return { lead, mate, block, desk: desks[0] };
  });
}

/** Writes of many rows each: a team block, a desk, and time off that cancels a desk of each. */
const writesOf = ({ lead, mate, block, desk }) =>
  Array.from({ length: ROUNDS }).flatMap((_, round) => {
    const [date, endDate] = [0, 1].map((day) => addDays(WEDNESDAY, round * 2 + day));
    const [withMate, alone] = [{ id: randomUUID(), attendeeIds: [mate.id] }, { id: randomUUID() }];
    return [
      () => lead.via(server).book(block, during(date), withMate),
      () => mate.via(server).book(desk, during(endDate), alone),
      () => askOff(mate.via(server), date, { endDate, cancelBookings: true }),
    ];
  });

/** Strikes once half the teams are inside a change, held up at the log. The rest are anywhere. */
async function strikeMidChange(load, strike) {
  const holder = await cluster.db.$client.connect();
  let loading;
  try {
    await holder.query('begin; lock table activity_log in exclusive mode');
    loading = load();
    await eventually(async () => {
      const waiting = `select pid from ${SERVER_CONNECTIONS} and wait_event = 'relation'`;
      assert.ok((await cluster.query(waiting)).length >= TEAMS / 2);
    });
    await strike();
  } finally {
    holder.release(true);
  }
  return loading;
}

const storedIn = ({ organisation }) =>
  cluster.query(
    `select id, state::text from bookings where org_id = $1
     union all select id, state::text from time_off where org_id = $1`,
    organisation.id,
  );

/**
 * Every team writes until `strike` stops it. After `recover`, each sends the rest, starting with
 * the write that failed. Gives the failures, having checked that nothing was lost or half done.
 */
async function loadThrough({ strike, recover }) {
  const company = await server.company({ crowd: TEAMS * 2, adjust: addTeams });
  const queues = company.pairs.map(writesOf);
  const confirmed = [];
  async function sendUntilFailure(queue, keep = 0) {
    while (queue.length > keep) {
      const reply = await queue[0]().catch((error) => ({ error }));
      if (reply.status !== 200) return reply;
      confirmed.push(reply.body.id);
      queue.shift();
    }
  }
  // Each team stops at a different write, so that the strike meets every kind.
  await Promise.all(queues.map((queue, team) => sendUntilFailure(queue, queue.length - 1 - team)));
  const load = () => Promise.all(queues.map((queue) => sendUntilFailure(queue)));
  const failures = (await strikeMidChange(load, strike)).filter(Boolean);
  assert.notDeepEqual(failures, []);

  const storedIds = (await storedIn(company)).map(({ id }) => id);
  assert.deepEqual(
    confirmed.filter((id) => !storedIds.includes(id)),
    [],
  );
  await assertInvariants(cluster, company);

  await recover?.();
  await eventually(() => ok(server.get('/health')));
  await Promise.all(
    queues.map(async (queue) => {
      for (const write of queue) {
        const reply = await write();
        // Time off has no id of the caller's, so one that went through unconfirmed is an overlap.
        if (reply.body.error?.code !== 'time_off_overlap') await ok(reply);
      }
    }),
  );
  const stored = await storedIn(company);
  const perRound = (state) => stored.filter((each) => each.state === state).length / TEAMS / ROUNDS;
  assert.deepEqual(['booked', 'cancelled', 'pending'].map(perRound), [2, 2, 1]);
  await assertInvariants(cluster, company);
  return failures;
}

async function assertRetryable(reply) {
  assert.match((await refused(reply, 503, 'database_unavailable')).message, /Try again/);
  assert.ok(reply.headers.get('Retry-After'));
}

test('a server killed in mid-load loses no confirmed write, and leaves no half of one', async () => {
  const failures = await loadThrough({
    strike: () => server.stop('SIGKILL'),
    async recover() {
      server = await cluster.start(cable.url);
    },
  });
  for (const { error } of failures) assert.match(error.code, /^(ECONNRESET|ECONNREFUSED|EPIPE)$/);
});

test('when PostgreSQL ends its connections, callers are told to try again, and can', async () => {
  const failures = await loadThrough({
    async strike() {
      const struck = await cluster.query(
        `select pid, pg_terminate_backend(pid) from ${SERVER_CONNECTIONS}`,
      );
      const lingering = `select pid from ${SERVER_CONNECTIONS} and pid = any($1)`;
      const pids = struck.map(({ pid }) => pid);
      await eventually(async () => assert.deepEqual(await cluster.query(lingering, pids), []));
    },
  });
  for (const reply of failures) await assertRetryable(reply);
});

test('without its database the server answers 503, and then recovers, live updates too', async (t) => {
  const { ana, ben } = await server.company();
  const socket = await connect(t, server.url, ben, [`day:${TUESDAY}`]);
  let caughtUp;
  const failures = await loadThrough({
    strike: cable.unplug,
    async recover() {
      await assertRetryable(await server.get('/health'));
      await assertRetryable(await server.post('/auth/start', { email: ana.email }));
      await assertRetryable(await ana.get('/today'));
      caughtUp = next(socket, 'catchUp');
      cable.plugIn();
    },
  });
  for (const reply of failures) await assertRetryable(reply);
  await caughtUp;
  await Promise.all([nextStale(socket, `day:${TUESDAY}`), ok(ana.plan(TUESDAY, 'office'))]);
});
