import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { notices } from '../../server/db/schema/notices.js';
import { ok, refused, signInByMail } from '../support/client.js';
import { FRIDAY, WEDNESDAY, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

const at = (person, action = '') => `/admin/people/${person.id}${action}`;
const names = async (admin, query) =>
  (await ok(admin.get('/admin/people', query))).items.map(({ name }) => name);
const leadOf = async (admin, team) => (await ok(admin.get(`/admin/teams/${team.id}`))).leadId;

test('people are searched whatever the case or accents, and sorted and paged without gaps', async () => {
  const { admin, domain } = await server.company({ crowd: 6 });
  await ok(admin.post('/admin/people', { name: 'Émile 100%', email: `zola@${domain}` }));
  for (const q of ['EMILE', 'zola@', '%'])
    assert.deepEqual(await names(admin, { q }), ['Émile 100%']);
  assert.deepEqual(await names(admin, { limit: 2, cursor: 3 }), ['Cleo Park', 'Émile 100%']);

  const pages = await Promise.all(
    [0, 5, 10].map((cursor) => names(admin, { sort: 'role', order: 'desc', limit: 5, cursor })),
  );
  assert.deepEqual([pages[0][0], new Set(pages.flat()).size], ['Adam Novak', 12]);
  assert.equal((await ok(admin.get('/admin/people', { limit: 1 }))).total, 12);
  await refused(admin.get('/admin/people', { sort: 'authId' }), 400, 'invalid');
});

test('someone added can sign in where only invited people may, if their address is usable', async () => {
  const { admin, ana, domain } = await server.company({ organisation: { invitedOnly: true } });
  const add = (fields) =>
    admin.post('/admin/people', { name: 'Nia', email: `Nia@${domain}`, ...fields });
  await refused(add({ email: ana.email.toUpperCase() }), 422, 'unusable_address');
  await refused(add({ email: 'nia@elsewhere.example' }), 422, 'unusable_address');
  await refused(add({ phone: '07700 900123' }), 400, 'invalid');
  const nia = await ok(add({ phone: '+44 (0)7700 900-123' }));
  assert.equal(nia.phone, '+447700900123');
  assert.equal((await signInByMail(server, `nia@${domain}`)).id, nia.id);
});

test('an edit changes only what it names, and a new address ends the old sign-ins', async () => {
  const { admin, ana, team, domain } = await server.company();
  const renamed = await ok(admin.patch(at(ana), { name: 'Ana Costa' }));
  assert.deepEqual([renamed.teamId, renamed.role], [team.id, 'employee']);
  await ok(ana.get('/me'));
  await ok(admin.patch(at(ana), { email: `costa@${domain}` }));
  await refused(ana.get('/me'), 401, 'signed_out');
});

test('deactivation asks, then ends sign-ins and frees their bookings, desk and place', async () => {
  const { admin, ana, ben, desks } = await server.company({
    site: { capacity: 1 },
    adjust: (company) => (company.desks[0].assignedUserId = company.ana.id),
  });
  const booking = await ok(ana.book(desks[0], during(WEDNESDAY)));
  const { bookings } = await refused(
    admin.post(at(ana, '/deactivate')),
    409,
    'confirm_cancellation',
  );
  assert.deepEqual([bookings.length, await ana.stateOf(booking)], [1, 'booked']);

  await ok(admin.post(at(ana, '/deactivate'), { cancelBookings: true }));
  assert.equal(await admin.stateOf(booking), 'cancelled');
  await ok(ben.book(desks[0], during(WEDNESDAY)));
  assert.deepEqual(await names(admin, { show: 'deactivated' }), ['Ana Silva']);

  await ok(admin.post(at(ana, '/reactivate')));
  await refused(ana.get('/me'), 401, 'signed_out');
  assert.equal((await signInByMail(server, ana.email)).id, ana.id);
});

test('a booking that races with deactivation never survives it', async () => {
  const { admin, crowd, desks } = await server.company({ crowd: 10 });
  for (const person of crowd) {
    await Promise.all([
      person.book(desks[0], during(WEDNESDAY)),
      ok(admin.post(at(person, '/deactivate'), { cancelBookings: true })),
    ]);
  }
  await ok(admin.book(desks[0], during(WEDNESDAY)));
});

test('the last admin cannot be removed', async () => {
  const { admin } = await server.company();
  await refused(admin.patch(at(admin), { role: 'lead' }), 422, 'last_admin');
  await refused(admin.post(at(admin, '/deactivate')), 422, 'last_admin');
  await refused(admin.delete(at(admin)), 422, 'still_active');
});

test('of two admins who remove each other at once, one stays', async () => {
  for (let round = 0; round < 10; round += 1) {
    const { admin, ana } = await server.company({
      adjust: (company) => (company.ana.role = 'admin'),
    });
    const replies = await Promise.all([
      admin.patch(at(ana), { role: 'employee' }),
      ana.post(at(admin, '/deactivate')),
    ]);
    assert.equal(replies.filter(({ status }) => status === 200).length, 1);
  }
});

test('a team is only ever led by an active lead or admin', async () => {
  const { admin, ana, cleo, lead, team } = await server.company();
  await ok(admin.post(at(lead, '/deactivate')));
  assert.equal(await leadOf(admin, team), null);
  await refused(admin.patch(`/admin/teams/${team.id}`, { leadId: lead.id }), 422, 'deactivated');

  await ok(admin.patch(`/admin/teams/${team.id}`, { leadId: cleo.id }));
  assert.equal((await ok(cleo.get('/me'))).user.role, 'lead');
  await ok(admin.patch(at(cleo), { role: 'employee' }));
  assert.equal(await leadOf(admin, team), null);
  await ok(admin.patch(at(ana), { role: 'lead' }));
  assert.equal(await leadOf(admin, team), ana.id);
});

test('team names are unique, and a deleted team leaves its people', async () => {
  const { admin, ana, team } = await server.company();
  const replies = await Promise.all(
    ['Sales', 'SALES'].map((name) => admin.post('/admin/teams', { name })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
  const { items } = await ok(admin.get('/admin/teams', { sort: 'size' }));
  assert.deepEqual(
    items.map(({ size }) => size),
    [0, 3],
  );
  await ok(admin.delete(`/admin/teams/${team.id}`));
  assert.equal((await ok(admin.get(at(ana)))).teamId, null);
});

test('the activity log says who changed what, and holds no note', async () => {
  const { admin, ana, ben } = await server.company();
  await ok(ana.plan(WEDNESDAY, 'office', { note: 'Dentist' }));
  await ok(admin.plan(WEDNESDAY, 'office'));
  await ok(admin.patch(at(ben), { role: 'admin' }));
  const log = (query) => ok(admin.get('/admin/activity', query));

  const everything = await log();
  assert.equal(everything.total, 3);
  assert.doesNotMatch(JSON.stringify(everything), /dentist/i);
  for (const query of [{ area: 'admin' }, { q: 'carter' }]) {
    assert.deepEqual(
      (await log(query)).items.map((entry) => [entry.actorName, entry.personName, entry.summary]),
      [['Adam Novak', 'Ben Carter', 'Role changed from employee to admin']],
    );
  }
});

test("a deactivated lead's approvals pass to the admins, and the log never names the leave", async () => {
  const { admin, ana, ben, lead } = await server.company();
  const friday = { startDate: FRIDAY, endDate: FRIDAY };
  const request = await ok(ana.post('/time-off', { ...friday, type: 'vacation' }));
  await ok(ben.post('/time-off', { ...friday, type: 'sick' }));
  const approve = () => admin.post(`/time-off/${request.id}/approve`);
  await refused(approve(), 404, 'not_found');

  await ok(admin.post(at(lead, '/deactivate')));
  const [told] = await server.db.select().from(notices).where(eq(notices.userId, admin.id));
  assert.match(told.body, /1 request still to decide/);
  await ok(approve());
  const log = JSON.stringify(await ok(admin.get('/admin/activity', { area: 'schedule' })));
  assert.match(log, /time_off.approved/);
  assert.doesNotMatch(log, /sick|vacation/i);
});
