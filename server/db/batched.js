// Most of a small statement's cost is the same for one row as for twenty. So the calls of one
// statement that are made in the same tick, on the same `db`, run as one.
import DataLoader from 'dataloader';
import { SQL, getTableColumns, is, sql } from 'drizzle-orm';
import { packedRows } from './packed.js';
import { given, pick, prepared } from './prepared.js';
import { withoutWaiting } from './transaction.js';

/** Turns `run(db, calls)`, which gives a result for each call, into a function of one call. */
export function batched(run, options) {
  const loaders = new WeakMap();
  return (db, values) => {
    if (!loaders.has(db)) {
      loaders.set(db, new DataLoader((calls) => run(db, calls), { cache: false, ...options }));
    }
    return loaders.get(db).load(values);
  };
}

/** Calls of `read(db, values)` that are made together, and have the same key, share one result. */
export const sharedBy = (keyOf, read) =>
  batched((db, calls) => {
    const distinct = new Map(calls.map((values) => [keyOf(values), values]));
    const results = new Map([...distinct].map(([key, values]) => [key, read(db, values)]));
    return Promise.all(calls.map((values) => results.get(keyOf(values))));
  });

/** A value of one call of a batched statement. */
export const asked = (name) => sql`asked.${sql.identifier(name)}`;

/** A statement over a table of its calls. `types` has the SQL type of each of their values. */
function overCalls(name, types, build) {
  const names = Object.keys(types);
  const columns = names.map((key) => sql`${sql.identifier(key)} ${sql.raw(types[key])}`);
  const table = sql`rows from (json_to_recordset(${given('calls')}) as ${columns})`;
  const statement = prepared(name, (db) => build(db, table));
  return (db, calls) =>
    statement(db, { calls: JSON.stringify(calls.map((values) => pick(values, names))) });
}

/**
 * A read that gives each call its own rows. `from(select)` finishes a select of `fields`.
 * `gatherUntil(dispatch)` makes it wait for more calls than one tick brings.
 */
export function batchedRead(name, { types, fields, from, gatherUntil }) {
  const read = overCalls(name, types, (db, calls) =>
    db
      .select({ rows: packedRows(db, fields, from) })
      .from(sql`${calls} with ordinality as asked`)
      .orderBy(asked('ordinality')),
  );
  return batched(async (db, calls) => (await read(db, calls)).map(({ rows }) => rows), {
    batchScheduleFn: gatherUntil,
  });
}

/** Inserts whole rows in a transaction, `withoutWaiting`. No default is applied but a constant. */
export function rowWriter(name, table, finish = (insert) => insert) {
  const types = {};
  const defaults = {};
  for (const [key, column] of Object.entries(getTableColumns(table))) {
    if (!column.generated) types[key] = column.getSQLType();
    if (!is(column.default, SQL)) defaults[key] = column.default;
  }
  const insert = overCalls(name, types, (db, rows) =>
    finish(db.insert(table).select(sql`overriding user value select * from ${rows}`)),
  );
  const withDefaults = (row) => ({ ...defaults, ...row });
  return (db, rows) => withoutWaiting(db, insert(db, rows.map(withDefaults)));
}

/** The same for one row a call. Await it, so that it is sent before whatever reads the row. */
export function batchedWrite(...statement) {
  const write = rowWriter(...statement);
  return batched(async (db, rows) => {
    write(db, rows);
    return rows;
  });
}
