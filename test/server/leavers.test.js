import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { FRIDAY, MONDAY, THURSDAY, WEDNESDAY, during } from '../support/dates.js';
import { assertInvariants } from '../support/invariants.js';
import { titlesToldTo } from '../support/layout.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { askOff } from '../support/timeOff.js';

const server = await serverPerFile();

const deactivate = (admin, { id }) => ok(admin.post(`/admin/people/${id}/deactivate`));

const attendeesOf = async (owner, { id }) => (await ok(owner.get(`/bookings/${id}`))).attendeeIds;

test("a deactivated person is taken off colleagues' rooms, whose owners are told", async () => {
  const { ana, ben, cleo, admin, room } = await server.company();
  const meeting = await ok(ana.book(room, during(WEDNESDAY), { attendeeIds: [ben.id, cleo.id] }));
  await deactivate(admin, ben);
  assert.deepEqual(await attendeesOf(ana, meeting), [cleo.id]);
  assert.deepEqual(await titlesToldTo(server, ana), ["Ben Carter can't make it"]);
});

test('someone who is invited just as they are deactivated does not stay on the room', async () => {
  const company = await server.company({ crowd: 8 });
  const { ana, admin, room, crowd } = company;
  for (const [index, guest] of crowd.entries()) {
    const hour = during(WEDNESDAY, `1${index}:00`, `1${index}:30`);
    const { id } = await ok(ana.book(room, hour));
    const invitation = { attendeeIds: [guest.id] };
    await Promise.all([
      deactivate(admin, guest),
      ana.patch(`/bookings/${id}`, invitation),
      admin.book(room, during(THURSDAY, `1${index}:00`, `1${index}:30`), invitation),
    ]);
  }
  await assertInvariants(server, company);
});

test("rejecting a deactivated person's time off gives them no place at a site", async () => {
  const company = await server.company();
  const { ana, lead, admin } = company;
  await ok(ana.plan(FRIDAY, 'office'));
  const request = await ok(askOff(ana, FRIDAY));
  await deactivate(admin, ana);
  await ok(lead.post(`/time-off/${request.id}/reject`));
  await assertInvariants(server, company);
});

test("an attendee can decline although the site's policy has tightened since", async () => {
  const { ana, ben, admin, room, london } = await server.company();
  const meeting = await ok(ana.book(room, during(WEDNESDAY), { attendeeIds: [ben.id] }));
  await ok(admin.patch(`/admin/sites/${london.id}`, { policy: { maxHours: 1 } }));
  await ok(ben.post(`/bookings/${meeting.id}/decline`));
  assert.deepEqual(await attendeesOf(ana, meeting), []);
});

test('a deactivated person cannot be invited to a room', async () => {
  const { ana, ben, admin, room } = await server.company();
  await deactivate(admin, ben);
  await refused(ana.book(room, during(WEDNESDAY), { attendeeIds: [ben.id] }), 404, 'not_found');
});

test("deactivation leaves a person's past office days alone, even with every site deleted", async () => {
  const { ana, admin, sites } = await server.company();
  await ok(ana.plan(MONDAY, 'office'));
  for (const { id } of sites) await ok(admin.delete(`/admin/sites/${id}`));
  await ok(admin.post(`/admin/people/${ana.id}/deactivate`));
  const { days } = await ok(admin.get('/admin/overview', { from: MONDAY, to: MONDAY }));
  assert.equal(days[0].planned, 1);
});
