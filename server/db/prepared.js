import { sql } from 'drizzle-orm';

/** A value of a prepared query, given by name when it runs. */
export const given = (name) => sql`${sql.placeholder(name)}`;

export const givenFields = (...names) =>
  Object.fromEntries(names.map((name) => [name, given(name)]));

export const isAnyOf = (column, name) => sql`${column} = any(${given(name)})`;

/** A hot query that Drizzle builds, and PostgreSQL parses, once per connection. */
export function prepared(name, build) {
  const statements = new WeakMap();
  return (db, values) => {
    if (!statements.has(db)) statements.set(db, build(db).prepare(name));
    return statements.get(db).execute(values);
  };
}
