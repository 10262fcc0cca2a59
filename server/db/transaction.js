import { drizzleOn } from './connection.js';
import { databaseUnavailable, isDeadlock } from './errors.js';

const ATTEMPTS = 3;

// One Drizzle instance per connection, so that prepared queries outlive a transaction.
const instances = new WeakMap();

export async function inTransaction(db, work, attempt = 1) {
  const client = await db.$client.connect().catch(() => {
    throw databaseUnavailable();
  });
  if (!instances.has(client)) instances.set(client, drizzleOn(client));
  const connection = instances.get(client);
  try {
    return await connection.transaction(() => work(connection));
  } catch (error) {
    if (!isDeadlock(error) || attempt === ATTEMPTS) throw error;
  } finally {
    client.release();
  }
  return inTransaction(db, work, attempt + 1);
}
