import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { StartError } from '../settings.js';
import { PIPELINED, sharingConnections } from './pipelining.js';

const LONGEST_SILENCE_MS = 60_000;

const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));

export const drizzleOn = (client) => drizzle({ client, casing: 'snake_case' });

export function openDatabase({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    ...PIPELINED,
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: 8000,
    // A connection that dies in silence must keep neither its place in the pool nor its locks.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    query_timeout: LONGEST_SILENCE_MS,
    idle_in_transaction_session_timeout: LONGEST_SILENCE_MS,
    // Compiling the larger queries takes longer than running them.
    options: '-c jit=off',
  });
  // An unheard "error" event ends the process. The pool only listens to idle connections.
  const report = ({ code }) => logger.warn({ code }, 'lost a database connection');
  pool.on('error', report);
  pool.on('acquire', (client) => client.on('error', report));
  pool.on('release', (_error, client) => client.off('error', report));
  return Object.assign(drizzleOn(pool), { forQuickQueries: drizzleOn(sharingConnections(pool)) });
}

/** Runs set-up work in one process at a time, however many start together. */
export async function aloneAtStart(db, work) {
  // A migration, and the wait for another process's, may take any time.
  const client = new pg.Client({ ...db.$client.options, query_timeout: 0 });
  // A lost connection fails the query under way too, and that is what gets reported.
  await client.on('error', () => {}).connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('hereabouts start'))");
    return await work(drizzleOn(client));
  } finally {
    // Closing the connection lets go of the lock.
    await client.end();
  }
}

export const migrateDatabase = (db) =>
  aloneAtStart(db, (connection) => migrate(connection, { migrationsFolder })).catch((error) => {
    const { message, code } = error.cause ?? error;
    throw new StartError(`Can't prepare the database (${message || code}). Check DATABASE_URL.`);
  });
