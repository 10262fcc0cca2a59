import pg from 'pg';
import { StartError } from '../server/settings.js';

export const databaseUrlFrom = (environment) =>
  environment.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/hereabouts_dev';

export function withDatabaseName(databaseUrl, name) {
  const url = URL.parse(databaseUrl);
  if (!url) throw cannotUse('DATABASE_URL is not a PostgreSQL address.');
  url.pathname = name;
  return url.href;
}

const nameIn = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const cannotUse = (cause) =>
  new StartError(
    `${cause}\nSet DATABASE_URL in .env, for example postgres://user:password@localhost:5432/hereabouts_dev`,
  );

async function runOnce(connectionString, statement) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

const NO_SUCH_DATABASE = '3D000';
const MADE_MEANWHILE = ['42P04', '23505'];

export async function ensureDatabase(databaseUrl) {
  const maintenanceUrl = withDatabaseName(databaseUrl, 'postgres');
  try {
    await runOnce(databaseUrl, 'select 1').catch((error) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return runOnce(maintenanceUrl, `create database ${pg.escapeIdentifier(nameIn(databaseUrl))}`);
    });
  } catch (error) {
    if (MADE_MEANWHILE.includes(error.code)) return;
    const { host } = new URL(databaseUrl);
    const unreachable = error.code && !(error instanceof pg.DatabaseError);
    throw cannotUse(
      unreachable
        ? `Can't reach PostgreSQL at ${host}. Is it running?`
        : `PostgreSQL at ${host} refused: ${error.message}.`,
    );
  }
}

export const dropDatabase = (databaseUrl) =>
  runOnce(
    withDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${pg.escapeIdentifier(nameIn(databaseUrl))} with (force)`,
  );
