import assert from 'node:assert/strict';
import { test } from 'node:test';
import releaseJob from '../../server/jobs/settleBookings.js';
import { ok, refused } from '../support/client.js';
import { TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();
const itIs = (time, date = TUESDAY) => server.clock.stopAt(at(date, time));

async function runJobsAt(...moment) {
  itIs(...moment);
  await server.runJobs();
}

async function withDeskAtNine({ autoCheckIn = true, date = TUESDAY } = {}) {
  const company = await server.company();
  const { ana, admin, london, desks } = company;
  await ok(ana.put('/preferences', { autoCheckIn }));
  const { id } = await ok(ana.book(desks[0], during(date)));
  return {
    ...company,
    fence: `/arrivals/${london.id}`,
    passGate: async () => ok(admin.post('/gate/verify', await ok(ana.get('/pass')))),
    async standing() {
      const { state, checkInMethod, checkedInAt } = await ok(ana.get(`/bookings/${id}`));
      return [state, checkInMethod, checkedInAt?.slice(11, 16)].filter(Boolean).join(' ');
    },
  };
}

test('the gate checks in a due desk but not a room, with auto check-in off', async () => {
  const { ana, room, passGate, standing } = await withDeskAtNine({ autoCheckIn: false });
  const meeting = await ok(ana.book(room, during(TUESDAY, '09:00', '10:00')));
  itIs('08:50');
  await passGate();
  assert.equal(await standing(), 'checked_in gate 08:50');
  assert.equal(await ana.stateOf(meeting), 'booked');
});

test('a geofence checks in a due room as well', async () => {
  const { ana, room, fence } = await withDeskAtNine();
  const meeting = await ok(ana.book(room, during(TUESDAY, '08:00', '09:00')));
  await ok(ana.put(fence));
  assert.equal(await ana.stateOf(meeting), 'checked_in');
});

test('someone through the gate at 08:20 is checked in when the window opens', async () => {
  const { passGate, standing } = await withDeskAtNine({ autoCheckIn: false });
  itIs('08:20');
  await passGate();
  await runJobsAt('08:44');
  assert.equal(await standing(), 'booked');
  await runJobsAt('08:45');
  assert.equal(await standing(), 'checked_in gate 08:45');
});

test('someone on site is not released even if the release job is the first to run all morning', async () => {
  const { ana, fence, standing } = await withDeskAtNine();
  itIs('08:20');
  await ok(ana.put(fence));
  itIs('09:40');
  await releaseJob.run(server.deps);
  assert.equal(await standing(), 'checked_in geofence 08:45');
});

test('leaving ends an arrival, coming back begins one, and both can be repeated', async () => {
  const { ana, fence, standing } = await withDeskAtNine();
  for (const cross of [ana.delete, ana.put, ana.put, ana.delete, ana.delete])
    await ok(cross(fence));
  await runJobsAt('08:50');
  assert.equal(await standing(), 'booked');
  itIs('09:10');
  await ok(ana.put(fence));
  assert.equal(await standing(), 'checked_in geofence 09:10');
});

test('arriving at another site, or after the grace period, checks nothing in', async () => {
  const { ana, fence, singapore, standing } = await withDeskAtNine();
  itIs('09:00');
  await ok(ana.put(`/arrivals/${singapore.id}`));
  itIs('09:30');
  await ok(ana.put(fence));
  await server.runJobs();
  assert.equal(await standing(), 'released');
});

test("an arrival ends with the day, so it does not check in tomorrow's desk", async () => {
  const { ana, fence, standing } = await withDeskAtNine({ date: WEDNESDAY });
  await ok(ana.put(fence));
  await runJobsAt('09:00', WEDNESDAY);
  assert.equal(await standing(), 'booked');
});

test('switching auto check-in off refuses geofence reports and ignores earlier ones', async () => {
  const { ana, fence, standing } = await withDeskAtNine();
  await ok(ana.put(fence));
  await ok(ana.put('/preferences', { autoCheckIn: false }));
  await refused(ana.put(fence), 422, 'auto_check_in_off');
  await refused(ana.delete(fence), 422, 'auto_check_in_off');
  await runJobsAt('09:00');
  assert.equal(await standing(), 'booked');
});
