import assert from 'node:assert/strict';
import pino from 'pino';
import { createMovableClock } from '../../dev/api/movableClock.js';
import { dropDatabase, ensureDatabase } from '../../dev/database.js';
import { openDatabase } from '../../server/db/connection.js';
import { clientFor, ok } from './client.js';
import { createCompany } from './company.js';
import { newDatabaseUrl } from './database.js';
import { START } from './dates.js';
import { runEntry } from './entryProcess.js';
import { eventually } from './eventually.js';

const SERVER_NAME = 'server_under_test';

/** For a query: the connections that the servers have to this test's own database. */
export const SERVER_CONNECTIONS = `pg_stat_activity
  where datname = current_database() and application_name = '${SERVER_NAME}'`;

/** A new database, on which `start()` runs a server as a process of its own, with its jobs. */
export async function serverProcesses() {
  const databaseUrl = newDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const db = openDatabase({ databaseUrl, databasePoolSize: 3 }, pino({ level: 'silent' }));
  const query = async (text, ...values) => (await db.$client.query(text, values)).rows;
  const clock = createMovableClock();
  clock.moveTo(START);
  const entries = [];
  const killAll = () => Promise.all(entries.map(({ stop }) => stop('SIGKILL')));

  return {
    databaseUrl,
    db,
    clock,
    query,
    async start(reachedAt = databaseUrl) {
      const address = new URL(reachedAt);
      address.searchParams.set('application_name', SERVER_NAME);
      const entry = runEntry('dev/server.js', { DATABASE_URL: address.href, PORT: '0' });
      entries.push(entry);
      const url = await entry.address();
      await ok(clientFor(url).put('/dev/clock', { now: clock.now() }));
      return {
        ...entry,
        ...clientFor(url),
        url,
        company: (details) => createCompany({ deps: { db, clock }, clock, url }, details),
      };
    },
    /** Ends the servers, since a connection may not report its deadlocks until it closes. */
    async finalDeadlockCount() {
      await killAll();
      await eventually(async () =>
        assert.deepEqual(await query(`select pid from ${SERVER_CONNECTIONS}`), []),
      );
      const [{ deadlocks }] = await query(
        'select deadlocks::int from pg_stat_database where datname = current_database()',
      );
      return deadlocks;
    },
    async stop() {
      await killAll();
      await db.$client.end();
      await dropDatabase(databaseUrl);
    },
  };
}
