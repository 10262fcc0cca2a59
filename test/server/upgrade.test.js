import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pino from 'pino';
import { dropDatabase, ensureDatabase } from '../../dev/database.js';
import { migrateDatabase, openDatabase } from '../../server/db/connection.js';
import { placesLeftAt } from '../../server/services/dayPlans/places.js';
import { newDatabaseUrl } from '../support/database.js';

async function migrateAsFarAs(db, lastTag) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'hereabouts-'));
  await cp(new URL('../../server/db/migrations', import.meta.url), migrationsFolder, {
    recursive: true,
  });
  const file = join(migrationsFolder, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(file));
  await writeFile(file, JSON.stringify({ entries: entries.filter(({ tag }) => tag <= lastTag) }));
  await migrate(db, { migrationsFolder });
  await rm(migrationsFolder, { recursive: true });
}

// Plain SQL, since today's schema would name columns that the release did not have.
const STORED_BY_FIRST_RELEASE = `
  insert into organisations (name, email_domains, timezone) values ('Acme', '{acme.example}', 'UTC');
  insert into sites (org_id, name, timezone, capacity) select id, 'Riverside', 'UTC', 5 from organisations;
  insert into floors (site_id, name) select id, 'Floor 1' from sites;
  insert into spaces (org_id, floor_id, name, qr_code) select org_id, floors.id, 'N-01', 'code' from sites, floors;
  insert into users (org_id, name, email)
    select id, 'Person ' || n, n || '@acme.example' from organisations, generate_series(1, 3) as n;
  insert into day_plans (user_id, date, status, site_id, start, "end", note, updated_at)
    select users.id, '2027-01-13', 'office', sites.id, '09:00', '17:00', 'A note', '2027-01-01Z' from users, sites;
  insert into day_plans (user_id, date, status, start, "end", updated_at)
    select id, '2027-01-14', 'remote', '09:00', '17:00', '2027-01-01Z' from users;
  insert into bookings (org_id, site_id, space_id, owner_id, date, start_at, end_at, created_at)
    select sites.org_id, sites.id, spaces.id, users.id, '2027-01-13', '2027-01-13 09:00Z', '2027-01-13 17:00Z', '2027-01-01Z'
    from sites, spaces, users limit 1`;

const TABLES = ['organisations', 'sites', 'floors', 'spaces', 'users', 'day_plans', 'bookings'];

test('what 1.0.0 stored opens whole, and its plans still hold their places', async (t) => {
  const databaseUrl = newDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const db = openDatabase({ databaseUrl, databasePoolSize: 2 }, pino({ level: 'silent' }));
  t.after(() => db.$client.end().then(() => dropDatabase(databaseUrl)));
  const rowsOf = async (table) => (await db.execute(`select * from ${table} order by id`)).rows;
  const everyRow = async () => (await Promise.all(TABLES.map(rowsOf))).flat();

  await migrateAsFarAs(db, '0002_no_overlap');
  await db.execute(STORED_BY_FIRST_RELEASE);
  const before = await everyRow();
  await migrateDatabase(db);

  const after = await everyRow();
  assert.deepEqual(
    after,
    before.map((row, index) => ({ ...after[index], ...row })),
  );
  const [site] = await rowsOf('sites');
  assert.equal(await placesLeftAt({ db }, site, '2027-01-13'), 2);
  assert.equal(await placesLeftAt({ db }, site, '2027-01-14'), 5);
});
