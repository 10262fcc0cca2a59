import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTableName, sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/pg-core';
import { TABLES } from '../../server/db/personalRows.js';
import { users } from '../../server/db/schema/people.js';
import { ok, signInByMail } from '../support/client.js';
import { FRIDAY, THURSDAY, WEDNESDAY, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

async function companyWithHistory() {
  const company = await server.company({
    adjust: ({ ana, domain }) => (ana.name = `Ana (${domain})`),
  });
  const { admin, ana, ben, cleo, room } = company;
  await signInByMail(server, ana.email);
  await ok(ana.plan(WEDNESDAY, 'office', { note: 'Dentist at four' }));
  await ok(ana.book(room, during(WEDNESDAY), { attendeeIds: [ben.id] }));
  await ok(ben.book(room, during(THURSDAY), { attendeeIds: [ana.id] }));
  await ok(ana.plan(FRIDAY, 'remote', { note: 'Dentist again' }));
  await ok(ana.post('/time-off', { startDate: FRIDAY, endDate: FRIDAY, type: 'vacation' }));
  await ok(ana.put(`/favourites/${ben.id}`));
  await ok(cleo.put(`/favourites/${ana.id}`));
  await ok(admin.patch(`/admin/people/${ana.id}`, { role: 'lead' }));
  return company;
}

async function tablesHolding(...texts) {
  const found = [];
  for (const table of TABLES) {
    const { rows } = await server.db.execute(
      sql`select to_jsonb(each)::text as row from ${table} each`,
    );
    if (rows.some(({ row }) => texts.some((text) => row.includes(text))))
      found.push(getTableName(table));
  }
  return found;
}

test("an admin's copy has the person's rows, without secrets, private details or others' choices", async () => {
  const { admin, ana, ben } = await companyWithHistory();
  const copy = await ok(admin.get(`/admin/people/${ana.id}/data`));
  assert.equal(copy.person.email, ana.email);
  assert.equal(copy.bookings.length, 2);
  assert.deepEqual(copy.favourites, [{ userId: ana.id, colleagueId: ben.id }]);
  assert.doesNotMatch(JSON.stringify(copy), /dentist|vacation|hash/i);
});

test('the full copy goes to the person alone', async (t) => {
  const { admin, ana } = await companyWithHistory();
  await server.settled();
  const send = t.mock.method(server.deps.mail, 'send');
  await ok(admin.post(`/admin/people/${ana.id}/data/mail`));
  assert.equal(server.mailCatcher.mailTo(ana.email)[0].subject, 'Your Hereabouts data');
  assert.match(
    send.mock.calls[0].arguments[0].attachments[0].content.toString(),
    /Dentist at four/,
  );
});

test('after an erasure no table holds their id, address or name, and colleagues keep their own', async () => {
  const { admin, ana, ben } = await companyWithHistory();
  await ok(admin.post(`/admin/people/${ana.id}/deactivate`, { cancelBookings: true }));
  assert.ok((await tablesHolding(ana.name)).includes('notices'));
  await ok(admin.delete(`/admin/people/${ana.id}`));
  assert.deepEqual(await tablesHolding(ana.id, ana.email, ana.name), []);
  assert.equal((await ok(ben.get('/bookings', { when: 'upcoming' }))).items.length, 1);
});

// Export and erasure follow foreign keys. Give a new column one, or have erasePerson clear it.
const WITHOUT_A_KEY = [
  'activity_log.targetId',
  'bookings.attendeeIds',
  'head_counts.siteId',
  'notices.bookingId',
  'sign_in_codes.email',
];

test('every column that could point at a person is within reach of an erasure', () => {
  const outOfReach = TABLES.filter((table) => table !== users).flatMap((table) => {
    const { name, columns, foreignKeys } = getTableConfig(table);
    const followed = foreignKeys
      .filter(
        (key) =>
          key.reference().foreignTable !== users || ['cascade', 'set null'].includes(key.onDelete),
      )
      .flatMap((key) => key.reference().columns);
    return columns
      .filter(
        (column) =>
          (column.getSQLType().startsWith('uuid') && column.name !== 'id') ||
          /^(email|phone)$/.test(column.name),
      )
      .filter((column) => !followed.includes(column))
      .map((column) => `${name}.${column.name}`);
  });
  assert.deepEqual(outOfReach.sort(), WITHOUT_A_KEY);
});
