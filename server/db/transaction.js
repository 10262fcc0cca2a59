import { drizzleOn } from './connection.js';
import { databaseUnavailable, isDeadlock } from './errors.js';

const ATTEMPTS = 3;

// One Drizzle instance per connection, so that prepared queries outlive a transaction.
const instances = new WeakMap();

const lastWrites = new WeakMap();

/** Runs `write(db)` once the transaction on `db` has ended, even if it was rolled back. */
export const evenIfRolledBack = (db, write) => lastWrites.get(db).push(write);

export async function inTransaction(db, work, attempt = 1) {
  const client = await db.$client.connect().catch(() => {
    throw databaseUnavailable();
  });
  if (!instances.has(client)) instances.set(client, drizzleOn(client));
  const connection = instances.get(client);
  lastWrites.set(connection, []);
  try {
    return await connection.transaction(() => work(connection));
  } catch (error) {
    if (!isDeadlock(error) || attempt === ATTEMPTS) throw error;
  } finally {
    // On this connection, since a rush of refusals may be holding all the others.
    for (const write of lastWrites.get(connection)) await Promise.allSettled([write(connection)]);
    client.release();
  }
  return inTransaction(db, work, attempt + 1);
}
