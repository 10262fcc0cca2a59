import { Column, SQL, Table, getTableColumns, is, sql } from 'drizzle-orm';

/** Lists the columns in `selected`, and gives the function that builds it from their values. */
function unpacker(selected, columns) {
  const at = columns.length;
  if (is(selected, Column) || is(selected, SQL)) {
    columns.push(selected);
    if (is(selected, SQL)) return (values) => values[at];
    return (values) => (values[at] === null ? null : selected.mapFromDriverValue(values[at]));
  }
  const fields = is(selected, Table) ? getTableColumns(selected) : selected;
  const parts = Object.entries(fields).map(([key, field]) => [key, unpacker(field, columns)]);
  // V8 keeps a copy of this fast, but not an object that is given many keys one at a time.
  const blank = Object.fromEntries(parts.map(([key]) => [key, null]));
  return (values) => {
    if (values[at] === null) return null;
    const row = { ...blank };
    for (const [key, unpack] of parts) row[key] = unpack(values);
    return row;
  };
}

/**
 * A table or a selection, carried as one JSON column, since pg and Drizzle spend longer on each
 * column of a wide row than PostgreSQL does on finding it. An object is null if its first field is.
 */
export function packed(selected) {
  const columns = [];
  const unpack = unpacker(selected, columns);
  return sql`json_build_array${columns}`.mapWith(unpack);
}

/** All the rows of a subquery as one such column. `from(select)` finishes the subquery. */
export function packedRows(db, selected, from) {
  const columns = [];
  const unpack = unpacker(selected, columns);
  const subquery = from(db.select({ row: sql`json_build_array${columns}` }));
  return sql`to_json(array${subquery})`.mapWith((rows) => rows.map(unpack));
}

/** Every id in a group, with spaces between. Far cheaper than a row for each, or an array. */
export const idText = (column) => sql`string_agg(${column}::text, ' ')`;
