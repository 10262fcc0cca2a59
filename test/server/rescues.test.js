import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { notices } from '../../server/db/schema/notices.js';
import { ok, refused } from '../support/client.js';
import { TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

const setTime = (time) => server.clock.stopAt(at(TUESDAY, time));
const runLate = (person, { id, startAt }) =>
  person.post(`/bookings/${id}/running-late`, { startAt });
const reportTaken = (person, { id, spaceId }) =>
  person.post(`/bookings/${id}/desk-taken`, { spaceId });

test('running late keeps a desk past its first deadline, and a second send changes nothing', async () => {
  const { ana, desks } = await server.company();
  const booking = await ok(ana.book(desks[0], during(TUESDAY)));
  setTime('09:20');
  const replies = await Promise.all([ok(runLate(ana, booking)), ok(runLate(ana, booking))]);
  for (const { startAt, endAt } of replies) {
    assert.deepEqual({ startAt, endAt }, during(TUESDAY, '09:30'));
  }
  setTime('09:50');
  await server.runJobs();
  assert.equal((await ok(runLate(ana, replies[0]))).startAt, at(TUESDAY, '10:00'));
});

test('running late is refused where an edit would be', async () => {
  const { ana, ben, desks, room } = await server.company();
  const [missed, begun, short] = await Promise.all([
    ok(ana.book(desks[0], during(TUESDAY))),
    ok(ben.book(desks[1], during(TUESDAY, '08:00'))),
    ok(ana.book(room, during(TUESDAY, '09:00', '09:30'), { attendeeIds: [ben.id] })),
  ]);
  await ok(ben.post(`/bookings/${begun.id}/check-in`));
  await refused(runLate(ben, begun), 422, 'checked_in');
  await refused(runLate(ana, short), 422, 'empty_range');
  await refused(runLate(ben, short), 403, 'forbidden');
  setTime('09:31');
  await refused(runLate(ana, missed), 422, 'too_late');
});

test("a desk in a team block is rescued alone, and stays the block's", async () => {
  const { lead, ana, block } = await server.company({ withBlock: true });
  const whole = await ok(lead.book(block, during(TUESDAY), { attendeeIds: [ana.id] }));
  const { ownDesk } = await ok(ana.get(`/bookings/${whole.id}`));
  await refused(runLate(lead, whole), 422, 'own_desk_only');
  await ok(runLate(ana, ownDesk));
  assert.equal((await ok(lead.get(`/bookings/${whole.id}`))).ownDesk.startAt, whole.startAt);
  setTime('09:20');
  assert.notEqual((await ok(reportTaken(ana, ownDesk))).spaceId, ownDesk.spaceId);
  await ok(lead.post(`/bookings/${whole.id}/cancel`));
  assert.equal(await ana.stateOf(ownDesk), 'cancelled');
});

test('a taken desk gives way to the nearest like it, once, and never to one known to be taken', async () => {
  const { ana, desks, room } = await server.company();
  const meeting = await ok(ana.book(room, during(TUESDAY, '08:00')));
  await refused(reportTaken(ana, meeting), 422, 'desks_only');
  const booking = await ok(ana.book(desks[1], during(TUESDAY)));
  await refused(reportTaken(ana, booking), 422, 'too_early');
  setTime('09:05');
  await ok(ana.post(`/bookings/${booking.id}/check-in`));
  const moved = await ok(reportTaken(ana, booking));
  assert.deepEqual(
    [moved.space.name, moved.state, moved.startAt],
    ['N-01', 'checked_in', booking.startAt],
  );
  assert.equal((await ok(reportTaken(ana, booking))).space.name, 'N-01');
  assert.equal((await ok(reportTaken(ana, moved))).space.name, 'N-03');
});

test('one person can have five desks reported at a time', async () => {
  const { ana, desks } = await server.company();
  let booking = await ok(ana.book(desks[0], during(TUESDAY, '08:00', '12:00')));
  for (let report = 0; report < 5; report += 1) booking = await ok(reportTaken(ana, booking));
  await refused(reportTaken(ana, booking), 422, 'report_limit');
  setTime('12:00');
  await ok(reportTaken(ana, await ok(ana.book(desks[0], during(TUESDAY, '12:00')))));
});

test('a reported desk shows as taken everywhere until that booking would have ended', async () => {
  const { ana, ben, lead, desks, block } = await server.company({ withBlock: true });
  const tomorrow = await ok(ben.book(desks[0], during(WEDNESDAY)));
  const booking = await ok(ana.book(desks[0], during(TUESDAY, '08:00', '13:00')));
  await ok(reportTaken(ana, booking));
  await ok(ana.post(`/bookings/${booking.id}/cancel`));
  const isReported = ({ id }) => id === desks[0].id;
  const showsFree = async (range) =>
    (await ok(ben.get('/spaces', range))).items.find(isReported).available;

  assert.equal(await showsFree(during(TUESDAY)), false);
  assert.equal(await showsFree(during(TUESDAY, '13:00')), true);
  assert.equal((await ok(ben.get(`/spaces/${desks[0].id}`, during(TUESDAY)))).available, false);
  await ok(ben.put('/preferences', { deskFeatures: desks[0].features }));
  assert.ok(!(await ok(ben.get('/today'))).suggestions.some(isReported));
  const [today] = (await ok(ben.get(`/bookings/${tomorrow.id}/other-days`))).items;
  assert.deepEqual([today.date, today.space.name], [TUESDAY, 'N-02']);
  assert.equal((await ok(lead.get(`/spaces/${block.id}`, during(TUESDAY)))).capacity, 3);
  assert.equal((await ok(lead.book(block, during(TUESDAY)))).ownDesk.space.name, 'N-02');
  setTime('13:00');
  assert.equal(await showsFree(during(TUESDAY)), true);
});

test('whoever sits at a reported desk can book it by its label, and it is free when they leave', async () => {
  const { ana, ben, desks } = await server.company();
  await ok(reportTaken(ana, await ok(ana.book(desks[0], during(TUESDAY, '08:00')))));
  const claimed = await ok(ben.post('/desk-claims', { qrCode: desks[0].qrCode }));
  setTime('10:00');
  await ok(ben.post(`/bookings/${claimed.id}/leave`));
  assert.equal((await ok(ben.get(`/spaces/${desks[0].id}`, during(TUESDAY)))).available, true);
});

test('people who are moved at once each get a desk, and with none left the booking stands', async () => {
  // One race usually passes.
  for (let round = 0; round < 40; round += 1) {
    const { ana, ben, cleo, desks } = await server.company();
    const people = [ana, ben, cleo];
    const held = await Promise.all(
      people.map((person, index) => ok(person.book(desks[index], during(TUESDAY, '08:00')))),
    );
    const moved = await Promise.all(
      people.map((person, index) => ok(reportTaken(person, held[index]))),
    );
    assert.deepEqual(moved.map(({ space }) => space.name).sort(), ['Q-01', 'Q-02', 'Q-03']);
    await refused(reportTaken(ana, moved[0]), 422, 'no_free_desk');
    assert.equal((await ok(ana.get(`/bookings/${held[0].id}`))).spaceId, moved[0].spaceId);
  }
});

test("nobody is moved to a colleague's assigned desk, or one out of use", async () => {
  const { ana, desks } = await server.company({
    adjust({ desks: [first, second], ben }) {
      first.assignedUserId = ben.id;
      second.active = false;
    },
  });
  const booking = await ok(ana.book(desks[2], during(TUESDAY, '08:00')));
  assert.equal((await ok(reportTaken(ana, booking))).space.name, 'Q-03');
});

test('an attendee takes themselves off a room, and only its owner is told', async () => {
  const { ana, ben, cleo, room } = await server.company();
  const { id } = await ok(ana.book(room, during(TUESDAY), { attendeeIds: [ben.id, cleo.id] }));
  await refused(ana.post(`/bookings/${id}/decline`), 422, 'not_attendee');
  await ok(ben.post(`/bookings/${id}/decline`));
  assert.deepEqual((await ok(ana.get(`/bookings/${id}`))).attendeeIds, [cleo.id]);
  await refused(ben.get(`/bookings/${id}`), 404, 'not_found');
  const titlesFor = async (person) =>
    (await server.db.select().from(notices).where(eq(notices.userId, person.id))).map(
      ({ title }) => title,
    );
  assert.deepEqual(await titlesFor(ana), ["Ben Carter can't make it"]);
  assert.equal((await titlesFor(cleo)).length, 1);
});
