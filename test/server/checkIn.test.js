import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { activityLog } from '../../server/db/schema/activity.js';
import { notices } from '../../server/db/schema/notices.js';
import { ok, refused } from '../support/client.js';
import { TUESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();
const itIs = (time) => server.clock.stopAt(at(TUESDAY, time));
const noticesOf = ({ id }) => server.db.select().from(notices).where(eq(notices.userId, id));

async function bookedForNine() {
  const company = await server.company();
  const booking = await ok(company.ana.book(company.desks[0], during(TUESDAY)));
  const act = (action, body, person = company.ana) =>
    person.post(`/bookings/${booking.id}/${action}`, body);
  return { ...company, booking, act };
}

test('check-in opens 15 minutes early, records its method, and can be repeated', async () => {
  const { act, ana } = await bookedForNine();
  itIs('08:44:59');
  assert.equal(
    (await refused(act('check-in'), 422, 'too_early')).message,
    'Check-in opens at 08:45.',
  );
  itIs('08:45');
  const first = await ok(act('check-in'));
  assert.deepEqual(
    [first.state, first.checkInMethod, first.checkedInAt],
    ['checked_in', 'manual', at(TUESDAY, '08:45')],
  );
  itIs('10:00');
  assert.deepEqual(await ok(act('check-in')), first);
  assert.deepEqual(await noticesOf(ana), []);
});

test('at 09:31 a scan, or an edit to dodge release, is refused though no job has run', async () => {
  const { act, ana, booking, desks } = await bookedForNine();
  itIs('09:31');
  await refused(act('check-in', { qrCode: desks[0].qrCode }), 422, 'too_late');
  await refused(ana.patch(`/bookings/${booking.id}`, during(TUESDAY, '10:00')), 422, 'too_late');
});

test('someone who was too late can book again at once, and nobody else until the release', async () => {
  const { ana, ben, booking, desks, room } = await bookedForNine();
  await ok(ben.book(room, during(TUESDAY)));
  itIs('09:29');
  await refused(ana.book(desks[0], during(TUESDAY)), 409, 'just_taken');
  itIs('09:31');
  await ok(ben.book(room, during(TUESDAY)));
  await refused(ben.book(desks[0], during(TUESDAY)), 409, 'just_taken');
  await ok(ana.book(desks[1], during(TUESDAY)));
  assert.equal(await ana.stateOf(booking), 'released');
});

test('a booking that is shorter than the grace period is released at its end', async () => {
  const { ana, room } = await server.company();
  const booking = await ok(ana.book(room, during(TUESDAY, '09:00', '09:15')));
  itIs('09:15');
  await server.runJobs();
  assert.equal(await ana.stateOf(booking), 'released');
});

test("a scan must be of the booked space's own code", async () => {
  const { act, desks } = await bookedForNine();
  itIs('08:50');
  await refused(act('check-in', { qrCode: desks[1].qrCode }), 422, 'wrong_space');
  await refused(act('check-in', { qrCode: '' }), 422, 'unknown_code');
  assert.equal((await ok(act('check-in', { qrCode: desks[0].qrCode }))).checkInMethod, 'scan');
});

test('a no-show is released once, however many processes run the job, and its owner is told', async () => {
  const { ana, ben, booking, desks } = await bookedForNine();
  itIs('09:29:59');
  await server.runJobs();
  assert.equal(await ana.stateOf(booking), 'booked');
  itIs('09:30');
  await Promise.all([server.runJobs(), server.runJobs(), server.runJobs()]);
  assert.equal(await ana.stateOf(booking), 'released');
  await ok(ben.book(desks[0], during(TUESDAY)));

  const released = (await noticesOf(ana)).filter(({ kind }) => kind === 'booking.released');
  assert.deepEqual(
    released.map(({ title, body }) => [title, body]),
    [
      [
        'Your desk was released',
        'Desk N-01, Tue 12 Jan, 09:00 – 17:00. Nobody checked in by 09:30.',
      ],
    ],
  );
  const logged = await server.db
    .select()
    .from(activityLog)
    .where(eq(activityLog.targetId, booking.id))
    .orderBy(activityLog.id);
  assert.deepEqual(
    logged.map(({ action, actorId }) => [action, actorId]),
    [
      ['booking.created', ana.id],
      ['booking.released', null],
    ],
  );
});

test('a checked-in booking is completed at its end', async () => {
  const { act, ana, booking } = await bookedForNine();
  itIs('09:00');
  await ok(act('check-in'));
  for (const [time, state] of [
    ['16:59', 'checked_in'],
    ['17:00', 'completed'],
  ]) {
    itIs(time);
    await server.runJobs();
    assert.equal(await ana.stateOf(booking), state);
  }
});

test('leaving early completes the booking and frees the desk', async () => {
  const { act, ben, desks } = await bookedForNine();
  itIs('09:00');
  await refused(act('leave'), 422, 'wrong_state');
  await ok(act('check-in'));
  itIs('13:00');
  await refused(act('cancel'), 422, 'wrong_state');
  const left = await ok(act('leave'));
  assert.deepEqual([left.state, left.endAt], ['completed', at(TUESDAY, '13:00')]);
  await ok(ben.book(desks[0], during(TUESDAY)));
});

test('someone who checked in early can leave before the start', async () => {
  const { act } = await bookedForNine();
  itIs('08:50');
  await ok(act('check-in'));
  assert.equal((await ok(act('leave'))).state, 'completed');
});

test('after check-in the end can move, but not the start', async () => {
  const { act, ana, booking } = await bookedForNine();
  itIs('09:00');
  await ok(act('check-in'));
  itIs('16:00');
  const edit = (fields) => ana.patch(`/bookings/${booking.id}`, fields);
  await refused(edit({ startAt: at(TUESDAY, '16:30') }), 422, 'checked_in');
  const { state, startAt } = await ok(edit({ endAt: at(TUESDAY, '19:00') }));
  assert.deepEqual([state, startAt], ['checked_in', booking.startAt]);
});

test('a refused change stores no notice and no activity', async () => {
  const { ana, ben, room, organisation } = await server.company({ site: { capacity: 0 } });
  await refused(ana.book(room, during(TUESDAY), { attendeeIds: [ben.id] }), 409, 'site_full');
  assert.deepEqual(await noticesOf(ben), []);
  assert.equal(await server.db.$count(activityLog, eq(activityLog.orgId, organisation.id)), 0);
});

test('a checked-in booking can move to another desk, but not to another site', async () => {
  const { act, ana, booking, desks, singaporeDesk } = await bookedForNine();
  itIs('09:00');
  await ok(act('check-in'));
  const moveTo = ({ id }) =>
    ana.patch(`/bookings/${booking.id}`, { spaceId: id, cancelBookings: true });
  await refused(moveTo(singaporeDesk), 422, 'checked_in');
  assert.equal((await ok(moveTo(desks[1]))).state, 'checked_in');
});
