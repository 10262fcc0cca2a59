import { sql } from 'drizzle-orm';

/** Like `inArray`, but with one parameter for a list of any length. */
export const isAmong = (column, values) => sql`${column} = any(${sql.param(values)})`;

/** Waits for any other transaction that gave the same one or two `names` to end. */
export const waitForTurn = (db, ...names) =>
  db.execute(sql`select pg_advisory_xact_lock${names.map((name) => sql`hashtext(${name})`)}`);
