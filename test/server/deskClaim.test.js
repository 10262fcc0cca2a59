import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

const setTime = (time) => server.clock.stopAt(at(TUESDAY, time));
const scan = (person, { qrCode }, code) =>
  refused(person.post('/check-ins', { qrCode }), 422, code);
const claim = (person, { qrCode }) => person.post('/desk-claims', { qrCode });
const rangeOf = ({ startAt, endAt }) => ({ startAt, endAt });

test('scanning a free desk changes nothing until the offer is taken, which books and checks in', async () => {
  const { ana, desks } = await server.company();
  const tomorrow = await ok(ana.book(desks[1], during(WEDNESDAY)));
  setTime('10:10');
  const { offer } = await scan(ana, desks[0], 'not_booked');
  assert.deepEqual([rangeOf(offer), offer.movesFrom], [during(TUESDAY, '10:10'), null]);
  assert.equal((await ana.planOn(TUESDAY)).confirmed, false);
  assert.equal((await ok(ana.get('/bookings'))).items.length, 1);

  const [made, again] = await Promise.all([ok(claim(ana, desks[0])), ok(claim(ana, desks[0]))]);
  assert.deepEqual([made.state, made.checkInMethod, made.id], ['checked_in', 'scan', again.id]);
  assert.deepEqual(rangeOf(made), rangeOf(offer));
  assert.equal((await ana.planOn(TUESDAY)).status, 'office');
  assert.equal(await ana.stateOf(tomorrow), 'booked');
});

test("today's booking moves to the scanned desk, and starts now if its owner is early", async () => {
  const { ana, ben, desks } = await server.company();
  const early = await ok(ana.book(desks[0], during(TUESDAY)));
  const due = await ok(ben.book(desks[1], during(TUESDAY, '08:10')));
  assert.equal((await scan(ana, desks[2], 'wrong_space')).offer.movesFrom.name, 'N-01');
  const fromDetail = ben.post(`/bookings/${due.id}/check-in`, { qrCode: desks[3].qrCode });
  assert.equal((await refused(fromDetail, 422, 'wrong_space')).offer.space.name, 'Q-01');

  for (const [person, desk, booking, start] of [
    [ana, desks[2], early, '08:00'],
    [ben, desks[3], due, '08:10'],
  ]) {
    const moved = await ok(claim(person, desk));
    assert.deepEqual([moved.id, moved.spaceId, moved.state], [booking.id, desk.id, 'checked_in']);
    assert.deepEqual(rangeOf(moved), during(TUESDAY, start));
  }
});

test("a walk-in ends where a colleague's booking starts, and a taken desk names nobody", async () => {
  const { ana, ben, desks } = await server.company();
  await ok(ben.book(desks[0], during(TUESDAY, '13:00')));
  assert.equal((await scan(ana, desks[0], 'not_booked')).offer.endAt, at(TUESDAY, '13:00'));
  setTime('12:45');
  const { offer, obstacle } = await scan(ana, desks[0], 'not_booked');
  assert.deepEqual([offer, obstacle.message], [undefined, 'Someone else has booked Desk N-01.']);
  await refused(claim(ana, desks[0]), 409, 'just_taken');
});

test('someone who missed check-in takes their desk again, before the release job has run', async () => {
  const { ana, desks } = await server.company();
  const missed = await ok(ana.book(desks[0], during(TUESDAY)));
  setTime('09:31');
  assert.equal((await scan(ana, desks[0], 'too_late')).offer.movesFrom, null);
  assert.equal((await ok(claim(ana, desks[0]))).state, 'checked_in');
  assert.equal(await ana.stateOf(missed), 'released');
});

test('no desk is offered or given against a rule', async () => {
  const { ana, ben, cleo, desks, room } = await server.company({
    site: { capacity: 1 },
    adjust: (company) => (company.desks[1].assignedUserId = company.cleo.id),
  });
  await ok(ben.plan(TUESDAY, 'office'));
  await ok(cleo.post('/time-off', { startDate: TUESDAY, endDate: TUESDAY, type: 'sick' }));
  for (const [person, desk, status, code] of [
    [ana, desks[0], 409, 'site_full'],
    [ben, desks[1], 422, 'assigned_desk'],
    [cleo, desks[0], 422, 'day_off'],
  ]) {
    assert.equal((await scan(person, desk, 'not_booked')).obstacle.code, code);
    await refused(claim(person, desk), status, code);
  }
  assert.equal((await scan(ben, room, 'not_booked')).offer, undefined);
  await refused(claim(ben, room), 422, 'desks_only');
});
