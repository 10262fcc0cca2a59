import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq, getTableColumns, getTableName } from 'drizzle-orm';
import { TABLES, readPersonalRows } from '../../server/db/personalRows.js';
import { users } from '../../server/db/schema/people.js';
import { HISTORY_TABLES } from '../../server/services/admin/history.js';
import { latestCode, ok, refused, signInByMail } from '../support/client.js';
import { row } from '../support/company.js';
import { FRIDAY, THURSDAY, TUESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { proofFrom, signOnCompany } from '../support/signOn.js';

const server = await serverPerFile();
const holiday = (startDate, endDate = startDate) => ({ startDate, endDate, type: 'vacation' });
const adminLog = async (admin) =>
  (await ok(admin.get('/admin/activity', { area: 'admin', order: 'asc' }))).items.map(
    ({ summary }) => summary,
  );

test('each setting takes effect at once, and only real changes are logged', async () => {
  const { ana, admin, domain } = await server.company();
  const edit = {
    name: 'Acme Group',
    timezone: 'Europe/Paris',
    invitedOnly: true,
    codeChannel: 'sms',
    timeOffNeedsApproval: false,
  };
  await ok(admin.patch('/admin/settings', edit));
  await ok(
    admin.patch('/admin/settings', { ...edit, subscriptionActive: false, emailDomains: [] }),
  );

  const { organisation, sites } = await ok(ana.get('/me'));
  assert.deepEqual(
    [organisation.name, organisation.timezone, sites[0].timezone],
    ['Acme Group', 'Europe/Paris', 'Europe/London'],
  );
  await server.stranger.post('/auth/start', { email: `newcomer@${domain}` });
  assert.equal(latestCode(server.mailCatcher, `newcomer@${domain}`), undefined);
  assert.equal(
    (await ok(server.stranger.post('/auth/start', { email: ana.email }))).channel,
    'sms',
  );
  assert.equal((await ok(ana.post('/time-off', holiday(FRIDAY)))).state, 'approved');
  assert.deepEqual(await adminLog(admin), [
    'The name is now Acme Group',
    'The time zone is now Europe/Paris',
    'Only invited people may join',
    'Sign-in codes go by text message',
    'Time off is approved at once',
  ]);
});

test('a bad setting is named, and nothing beside it is saved', async () => {
  const { admin } = await server.company();
  const edit = { name: 'Other', timezone: 'Mars/Olympus', historyDays: 1 };
  const { fields } = await refused(admin.patch('/admin/settings', edit), 400, 'invalid');
  assert.deepEqual(Object.keys(fields).sort(), ['historyDays', 'timezone']);
  assert.equal((await ok(admin.get('/admin/settings'))).name, 'Acme');
});

test('keeping less history asks first, and keeping more does not', async () => {
  const { admin } = await server.company();
  const keep = (historyDays, deleteHistory) =>
    admin.patch('/admin/settings', { historyDays, deleteHistory });
  assert.equal((await refused(keep(365), 422, 'confirm_deletion')).before, '2026-01-12');
  assert.equal((await ok(admin.get('/admin/settings'))).historyDays, null);
  await ok(keep(365, true));
  await refused(keep(90), 422, 'confirm_deletion');
  await ok(keep(730));
  assert.equal((await ok(keep(null))).historyDays, null);
});

async function companyWithHistory() {
  const service = row({
    name: 'Post',
    fields: [{ key: 'what', label: 'What', type: 'text', required: true }],
  });
  const company = await server.company({ adjust: (rows) => (rows.services = [service]) });
  const { ana, admin, london, desks } = company;
  await ok(ana.book(desks[0], during(TUESDAY, '08:00', '08:30')));
  await ok(admin.post('/gate/verify', { ...(await ok(ana.get('/pass'))), siteId: london.id }));
  await ok(ana.post('/time-off', holiday('2027-01-13')));
  await ok(ana.post('/time-off', holiday(THURSDAY, FRIDAY)));
  const ask = () =>
    ok(ana.post('/service-requests', { serviceId: service.id, payload: { what: 'A parcel' } }));
  await ask();
  await ok(ana.post(`/service-requests/${(await ask()).id}/cancel`));
  return company;
}

test('the nightly job deletes history past the limit, only where one is set', async () => {
  const [limited, unlimited] = [await companyWithHistory(), await companyWithHistory()];
  const KINDS = [
    'bookings',
    'arrivals',
    'day_plans',
    'time_off',
    'service_requests',
    'notices',
    'activity_log',
  ];
  async function kept({ ana }) {
    const rows = await readPersonalRows(server.db, ana.id);
    return KINDS.map((kind) => rows[kind].length);
  }
  server.clock.stopAt(at(TUESDAY, '18:00'));
  await server.runJobs();
  const everything = await kept(unlimited);
  assert.ok(everything.every((rows) => rows > 0));

  // Thirty days back from here is Friday, which is kept.
  server.clock.stopAt(at('2027-02-14', '03:00'));
  const admin = await signInByMail(server, limited.admin.email);
  const { records } = await refused(
    admin.patch('/admin/settings', { historyDays: 30 }),
    422,
    'confirm_deletion',
  );
  assert.ok(records >= KINDS.length);
  await ok(admin.patch('/admin/settings', { historyDays: 30, deleteHistory: true }));
  await server.runJobs();
  await server.runJobs();
  assert.deepEqual(await kept(limited), [0, 0, 1, 1, 1, 0, 0]);
  assert.deepEqual(await kept(unlimited), everything);
  const { items } = await ok(admin.get('/admin/activity'));
  assert.deepEqual(
    items.map(({ action }) => action),
    ['history.deleted', 'settings.changed'],
  );
});

test('every table with a date is covered by the history limit', () => {
  const hasDate = (table) =>
    Object.values(getTableColumns(table)).some((column) => column.getSQLType() === 'date');
  const left = TABLES.filter((table) => hasDate(table) && !HISTORY_TABLES.includes(table));
  assert.deepEqual(left.map(getTableName), []);
});

test('unlinking single sign-on signs the person out, and lets their new account in', async () => {
  const { ana, admin } = await signOnCompany(server);
  const { issuer } = (await server.signOn.provider()).client;
  await server.db
    .update(users)
    .set({ authId: `${issuer} former-account` })
    .where(eq(users.id, ana.id));
  const signOn = async () =>
    server.stranger.post(
      '/auth/sso/finish',
      await proofFrom(server.stranger.post('/auth/start', { email: ana.email }), {
        account: ana.email,
      }),
    );
  await refused(signOn(), 403, 'sso_already_linked');
  assert.equal((await ok(admin.delete(`/admin/people/${ana.id}/sign-on`))).signOnLinked, false);
  await refused(ana.get('/me'), 401, 'signed_out');
  assert.equal((await ok(signOn())).user.id, ana.id);
  assert.equal((await ok(admin.get(`/admin/people/${ana.id}`))).signOnLinked, true);
  assert.deepEqual(await adminLog(admin), ['Single sign-on unlinked']);
});

test('time off that awaits an admin can be searched and sorted', async () => {
  const { ana, cleo, lead, admin } = await server.company();
  for (const [person, date] of [
    [ana, THURSDAY],
    [lead, THURSDAY],
    [cleo, FRIDAY],
  ])
    await ok(person.post('/time-off', holiday(date)));
  const waiting = async (query) =>
    (await ok(admin.get('/approvals', query))).items.map(({ person }) => person.name);
  assert.deepEqual(await waiting(), ['Lena Fischer', 'Cleo Park']);
  assert.deepEqual(await waiting({ order: 'desc' }), ['Cleo Park', 'Lena Fischer']);
  assert.deepEqual(await waiting({ sort: 'person' }), ['Cleo Park', 'Lena Fischer']);
  assert.deepEqual(await waiting({ q: 'fisch' }), ['Lena Fischer']);
});
