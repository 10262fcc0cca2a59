// Carries messages between server processes. socket.io's PostgreSQL adapter is not used: it never
// gives a lost connection back to its pool, and does not say when it may have missed messages.
import { sql } from 'drizzle-orm';
import pg from 'pg';

const CHANNEL = 'hereabouts_live';
const RECONNECT_MS = 1000;

/** Sends each message, of under 8,000 bytes, to every process. In a transaction, on its commit. */
export const relay = (db, messages) =>
  db.execute(
    sql`select pg_notify(${CHANNEL}, message) from unnest(${sql.param(messages.map((message) => JSON.stringify(message)))}::text[]) as message`,
  );

/** Listens on a connection of its own. `onGap` is called once that is back after being lost. */
export async function listenToRelay({ settings, logger }, { onMessage, onGap }) {
  let client;
  let retry;

  async function connect() {
    client = new pg.Client({
      connectionString: settings.databaseUrl,
      application_name: CHANNEL,
      connectionTimeoutMillis: 8000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
    });
    client.on('notification', ({ payload }) => onMessage(JSON.parse(payload)));
    client.on('error', ({ code }) => logger.warn({ code }, 'lost the live-updates connection'));
    client.on('end', reconnect);
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  function reconnect() {
    retry = setTimeout(() => connect().then(onGap, () => client.end()), RECONNECT_MS);
  }

  function stop() {
    clearTimeout(retry);
    return client.off('end', reconnect).end();
  }

  await connect().catch(async (error) => {
    await stop();
    throw error;
  });
  return { stop };
}
