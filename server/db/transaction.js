import { drizzleOn } from './connection.js';
import { databaseUnavailable, isDeadlock } from './errors.js';

const ATTEMPTS = 3;

// One Drizzle instance per connection, so that prepared queries outlive a transaction.
const instances = new WeakMap();

const transactions = new WeakMap();

/** Runs `write(db)` once the transaction on `db` has ended, even if it was rolled back. */
export const evenIfRolledBack = (db, write) => transactions.get(db).lastWrites.push(write);

/**
 * Lets a statement whose answer nobody needs travel with whatever follows it. It still runs in its
 * turn, and if it fails, the transaction fails with its error.
 */
export function withoutWaiting(db, statement) {
  transactions.get(db).failures.push(
    statement.then(
      () => null,
      (error) => error,
    ),
  );
}

/** `Promise.all` for writes: if one fails, the others must not carry on after the rollback. */
export const allFinished = (writes) => Promise.allSettled(writes).then(() => Promise.all(writes));

async function commitOrRollBack(db, work) {
  const send = (command) => db.execute(command).execute();
  const firstFailure = async () => (await Promise.all(transactions.get(db).failures)).find(Boolean);
  try {
    withoutWaiting(db, send('begin'));
    const result = await work(db);
    // After a failed statement, PostgreSQL takes a commit as a rollback.
    withoutWaiting(db, send('commit'));
    const failure = await firstFailure();
    if (failure) throw failure;
    return result;
  } catch (error) {
    withoutWaiting(db, send('rollback'));
    throw (await firstFailure()) ?? error;
  }
}

export async function inTransaction(db, work, attempt = 1) {
  const client = await db.$client.connect().catch(() => {
    throw databaseUnavailable();
  });
  if (!instances.has(client)) instances.set(client, drizzleOn(client));
  const connection = instances.get(client);
  const lastWrites = [];
  transactions.set(connection, { failures: [], lastWrites });
  try {
    return await commitOrRollBack(connection, work);
  } catch (error) {
    if (!isDeadlock(error) || attempt === ATTEMPTS) throw error;
  } finally {
    // On this connection, since a rush of refusals may be holding all the others.
    for (const write of lastWrites) await Promise.allSettled([write(connection)]);
    client.release();
  }
  return inTransaction(db, work, attempt + 1);
}
