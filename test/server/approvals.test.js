import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { notices } from '../../server/db/schema/notices.js';
import { users } from '../../server/db/schema/people.js';
import { ok, refused } from '../support/client.js';
import { FRIDAY, THURSDAY } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { askOff } from '../support/timeOff.js';

const server = await serverPerFile();
const act = (person, verb, request, body) => person.post(`/time-off/${request.id}/${verb}`, body);
const waitingFor = async (approver) =>
  (await ok(approver.get('/approvals'))).items.map(({ person }) => person.name).sort();
const noticesTo = (person) => server.db.select().from(notices).where(eq(notices.userId, person.id));
const kindsTo = async (person) => (await noticesTo(person)).map(({ kind }) => kind).sort();

test("the team's lead approves, and the admins do for leads and people without a team", async () => {
  const { ana, ben, cleo, lead, admin } = await server.company();
  const [anas, cleos, leads] = await Promise.all(
    [ana, cleo, lead].map((person) => ok(askOff(person, FRIDAY))),
  );
  assert.deepEqual(await waitingFor(lead), ['Ana Silva']);
  assert.deepEqual(await waitingFor(admin), ['Cleo Park', 'Lena Fischer']);
  await refused(act(lead, 'approve', leads), 403, 'forbidden');
  await refused(act(lead, 'approve', cleos), 404, 'not_found');
  await refused(act(admin, 'approve', anas), 404, 'not_found');
  await refused(act(ben, 'cancel', anas), 404, 'not_found');

  await ok(act(lead, 'approve', anas));
  const [seen] = (await ok(ana.get('/time-off'))).items;
  assert.deepEqual([seen.state, seen.decidedByName], ['approved', 'Lena Fischer']);
  const [decided] = (await ok(lead.get('/approvals', { state: 'decided' }))).items;
  assert.deepEqual([decided.id, decided.teammatesOff], [anas.id, 1]);
  assert.deepEqual((await ok(admin.get('/approvals', { state: 'decided' }))).items, []);
  assert.deepEqual(await kindsTo(ana), ['time_off.approved']);
  await ok(act(ana, 'cancel', anas));
  assert.deepEqual(await kindsTo(lead), ['time_off.cancelled', 'time_off.requested']);
});

test('nothing waits when it is sick leave, approval is off, or nobody could approve', async () => {
  const { ana, admin, lead } = await server.company();
  const relaxed = await server.company({ organisation: { timeOffNeedsApproval: false } });
  for (const [person, type] of [
    [ana, 'sick'],
    [admin, 'vacation'],
    [relaxed.ana, 'other'],
  ]) {
    assert.equal((await ok(askOff(person, FRIDAY, { type }))).state, 'approved');
  }
  assert.deepEqual(await kindsTo(lead), ['time_off.recorded']);
});

test("a deactivated lead's approvals pass to the admins", async () => {
  const { ana, lead, admin } = await server.company();
  const request = await ok(askOff(ana, FRIDAY));
  await server.db.update(users).set({ active: false }).where(eq(users.id, lead.id));
  assert.deepEqual(await waitingFor(admin), ['Ana Silva']);
  await ok(act(admin, 'approve', request));
});

test('a rejection gives the days back, and says which have lost their place', async () => {
  const { ana, ben, lead } = await server.company({ site: { capacity: 1 } });
  for (const date of [THURSDAY, FRIDAY]) await ok(ana.plan(date, 'office'));
  const request = await ok(askOff(ana, THURSDAY, { endDate: FRIDAY }));
  await ok(ben.plan(FRIDAY, 'office'));
  await ok(act(lead, 'reject', request, { reason: 'Launch week' }));
  assert.equal((await ana.planOn(THURSDAY)).status, 'office');
  assert.equal((await ok(ana.get('/time-off'))).items[0].rejectionReason, 'Launch week');
  assert.equal(
    (await noticesTo(ana))[0].body,
    "14 – 15 January. By Lena Fischer. The site has filled up or closed, so you're remote on Fri 15 Jan.",
  );
  await refused(act(lead, 'approve', request), 422, 'wrong_state');
  await refused(act(ana, 'cancel', request), 422, 'wrong_state');
});

test('an approval that races a cancellation never brings the request back', async () => {
  const { ana, lead } = await server.company();
  const request = await ok(askOff(ana, FRIDAY));
  await Promise.all([act(lead, 'approve', request), ok(act(ana, 'cancel', request))]);
  assert.equal((await ok(ana.get('/time-off'))).items[0].state, 'cancelled');
  assert.equal((await ana.planOn(FRIDAY)).status, 'remote');
});

test('a request whose last approver has gone does not wait for ever', async () => {
  const { ana, lead, admin } = await server.company({
    adjust: (company) => (company.admin.teamId = company.team.id),
  });
  for (const person of [ana, admin])
    assert.equal((await ok(askOff(person, FRIDAY))).state, 'pending');
  await server.db.update(users).set({ active: false }).where(eq(users.id, lead.id));
  await server.runJobs();
  assert.equal((await admin.planOn(FRIDAY)).timeOff[0].state, 'approved');
  assert.deepEqual(await kindsTo(admin), ['time_off.approved']);
  assert.deepEqual(await waitingFor(admin), ['Ana Silva']);
});
