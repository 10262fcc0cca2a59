import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endBooking } from '../../server/services/bookings/end.js';
import { listHeldBy } from '../../server/services/bookings/read.js';
import { change } from '../../server/services/change.js';
import { checkInEarlyArrivals } from '../../server/services/entry/arrivals.js';
import { lockPeople } from '../../server/services/locks.js';
import { ok, refused } from '../support/client.js';
import { TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { eventually } from '../support/eventually.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { askOff } from '../support/timeOff.js';
import { closeSite } from '../support/usualWeek.js';

const server = await serverPerFile();

async function arrivedEarly() {
  const company = await server.company();
  const { ana, desks, london } = company;
  const booking = await ok(ana.book(desks[0], during(TUESDAY)));
  await ok(ana.put('/preferences', { autoCheckIn: true }));
  await ok(ana.put(`/arrivals/${london.id}`));
  return { ...company, booking };
}

test('there is no pass for a day that is over at its site, or whose site has been deleted', async () => {
  const { ana, admin, singapore } = await server.company();
  await ok(ana.plan(TUESDAY, 'office', { siteId: singapore.id }));
  server.clock.stopAt(at(TUESDAY, '23:30'));
  const { message } = await refused(ana.get('/pass'), 422, 'no_office_plan');
  assert.equal(message, "It's Wednesday at Telok Ayer Studio, and your pass is for Tuesday.");
  await ok(admin.delete(`/admin/sites/${singapore.id}`));
  await refused(ana.get('/pass'), 422, 'no_office_plan');
  await ok(ana.get('/today'));
});

test('an arrival from before auto check-in was switched off does not count once it is on again', async () => {
  const { ana, london, booking } = await arrivedEarly();
  for (const autoCheckIn of [false, true]) await ok(ana.put('/preferences', { autoCheckIn }));
  server.clock.stopAt(at(TUESDAY, '08:50'));
  await server.runJobs();
  assert.equal(await ana.stateOf(booking), 'booked');
  await ok(ana.put(`/arrivals/${london.id}`));
  assert.equal(await ana.stateOf(booking), 'checked_in');
});

test('a desk that a change is cancelling is not checked in behind its back', async () => {
  const { ana, organisation, booking } = await arrivedEarly();
  server.clock.stopAt(at(TUESDAY, '08:50'));
  let job;
  await change({ ...server.deps, orgId: organisation.id }, async (tx) => {
    await lockPeople(tx, [ana.id]);
    const [held] = await listHeldBy(tx, ana.id);
    let finished = false;
    job = checkInEarlyArrivals(server.deps).then(() => (finished = true));
    await eventually(async () => {
      const { rowCount } = await server.db.$client.query(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      );
      assert.ok(finished || rowCount > 0);
    });
    await endBooking(tx, held);
  });
  await job;
  assert.equal(await ana.stateOf(booking), 'cancelled');
});

test('half of an emoji is refused, and a whole one is kept', async () => {
  const { ana } = await server.company();
  const { fields } = await refused(ana.plan(TUESDAY, 'remote', { note: '\ud83c' }), 400, 'invalid');
  assert.deepEqual(Object.keys(fields), ['note']);
  assert.equal((await ok(ana.plan(TUESDAY, 'remote', { note: '🏠' }))).note, '🏠');
});

test("an admin's copy of a lead's data does not show which absence was sick leave", async () => {
  const { ana, ben, lead, admin } = await server.company();
  await ok(askOff(ana, TUESDAY, { type: 'sick' }));
  await ok(askOff(ben, TUESDAY));
  const { notices } = await ok(admin.get(`/admin/people/${lead.id}/data`));
  const [one, other] = notices.map(({ kind, title, body, link }) => ({ kind, title, body, link }));
  assert.equal(notices.length, 2);
  assert.deepEqual(one, other);
});

test('no desk is suggested for a day on which its site is closed', async () => {
  const { ana, london } = await server.company();
  await closeSite(server, london, TUESDAY);
  assert.equal((await ok(ana.get('/today'))).suggestedFor.date, WEDNESDAY);
  const found = await ok(ana.get('/spaces', { ...during(TUESDAY), siteId: london.id }));
  assert.deepEqual(found.suggestions, []);
});

test('a team block is suggested only to someone who may book it', async () => {
  const { ana, lead } = await server.company({ withBlock: true });
  const suggestedTo = async (person) =>
    (await ok(person.get('/spaces', { ...during(TUESDAY), capacity: 4 }))).suggestions.length;
  assert.deepEqual([await suggestedTo(ana), await suggestedTo(lead)], [0, 1]);
});
