import { sql } from 'drizzle-orm';

/** A value of a prepared query, given by name when it runs. */
export const given = (name) => sql`${sql.placeholder(name)}`;

export const givenFields = (...names) =>
  Object.fromEntries(names.map((name) => [name, given(name)]));

/** The row that these fields of `values` make, with null for what is left out. */
export const pick = (values, names) =>
  Object.fromEntries(names.map((name) => [name, values[name] ?? null]));

export const isAnyOf = (column, name) => sql`${column} = any(${given(name)})`;

/**
 * A given value that the planner cannot see. Shown a short list or a null, it finds that it can
 * beat its general plan, and so plans again on every call, which costs more than the query.
 */
export const unseen = (name, type) =>
  sql`(select ${given(name)}::${sql.raw(type)})::${sql.raw(type)}`;

export const isOneOfFew = (column, name) =>
  sql`${column} = any(${unseen(name, `${column.getSQLType()}[]`)})`;

/**
 * A hot query that Drizzle builds, and PostgreSQL parses, once per connection. Outside a
 * transaction it shares its connection with other calls' queries, so it must be quick.
 */
export function prepared(name, build) {
  const statements = new WeakMap();
  return (db, values) => {
    if (!statements.has(db)) statements.set(db, build(db.forQuickQueries ?? db).prepare(name));
    return statements.get(db).execute(values);
  };
}
