import { randomUUID } from 'node:crypto';
import dotenv from 'dotenv';
import {
  databaseUrlFrom,
  dropDatabase,
  ensureDatabase,
  withDatabaseName,
} from '../../dev/database.js';
import { migrateDatabase, openDatabase } from '../../server/db/connection.js';

dotenv.config({ quiet: true });

const newName = () => `hereabouts_test_${randomUUID().slice(0, 8)}`;
const urlOf = (name) => withDatabaseName(databaseUrlFrom(process.env), name);

/** The address of a database that does not exist yet, on the developer's PostgreSQL server. */
export const newDatabaseUrl = () => urlOf(newName());

async function onDatabase(name, work) {
  const db = openDatabase({ databaseUrl: urlOf(name), databasePoolSize: 1 }, console);
  await work(db).finally(() => db.$client.end());
}

let template;

/** During `work`, `readyDatabaseUrl` copies one migrated database, which is quicker than migrating. */
export async function withTemplateDatabase(work) {
  template = newName();
  await ensureDatabase(urlOf(template));
  try {
    await onDatabase(template, migrateDatabase);
    await work();
  } finally {
    await dropDatabase(urlOf(template));
  }
}

/** The address of a new database for a dev server, which creates and migrates it if need be. */
export async function readyDatabaseUrl() {
  const name = newName();
  if (template)
    await onDatabase('postgres', (db) =>
      db.execute(`create database ${name} template ${template}`),
    );
  return urlOf(name);
}
