import { readdir } from 'node:fs/promises';
import { arrayContains, eq, getTableName, inArray, is, or } from 'drizzle-orm';
import { PgTable, QueryBuilder, getTableConfig } from 'drizzle-orm/pg-core';
import { activityLog } from './schema/activity.js';
import { bookings } from './schema/bookings.js';
import { favourites, users } from './schema/people.js';

const folder = new URL('schema/', import.meta.url);
const modules = await Promise.all(
  (await readdir(folder)).map((file) => import(new URL(file, folder).href)),
);

export const TABLES = modules.flatMap(Object.values).filter((value) => is(value, PgTable));

// These go when the person goes, but are somebody else's data.
const OTHERS_DATA = [favourites.colleagueId];

// These outlive the person, but say something about them.
const MENTIONS = new Map([
  [activityLog, (id) => eq(activityLog.personId, id)],
  [bookings, (id) => arrayContains(bookings.attendeeIds, [id])],
]);

/** The rows that would be deleted along with a person, through any chain of foreign keys. */
function ownedBy(table, id, visited = []) {
  if (table === users) return eq(users.id, id);
  if (visited.includes(table)) return undefined;
  const cascades = getTableConfig(table).foreignKeys.filter((key) => key.onDelete === 'cascade');
  return or(
    ...cascades.map((key) => {
      const {
        columns: [column],
        foreignColumns: [target],
        foreignTable,
      } = key.reference();
      const parent = ownedBy(foreignTable, id, [...visited, table]);
      if (!parent || OTHERS_DATA.includes(column)) return undefined;
      return inArray(
        column,
        new QueryBuilder({ casing: 'snake_case' })
          .select({ target })
          .from(foreignTable)
          .where(parent),
      );
    }),
  );
}

/** A person's rows, by table name. The schema says which, so a new table cannot be left out. */
export async function readPersonalRows(db, id) {
  const found = {};
  for (const table of TABLES) {
    const theirs = or(ownedBy(table, id), MENTIONS.get(table)?.(id));
    if (theirs) found[getTableName(table)] = await db.select().from(table).where(theirs);
  }
  return found;
}
