import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { timeOff } from '../../server/db/schema/schedule.js';
import { bookingPolicies } from '../../server/db/schema/workplace.js';
import { ok, refused } from '../support/client.js';
import { row } from '../support/company.js';
import { FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { askOff } from '../support/timeOff.js';

const server = await serverPerFile();
const agreed = { cancelBookings: true };
const cancel = (person, request) => ok(person.post(`/time-off/${request.id}/cancel`));
const heldBy = async (person) =>
  (await ok(person.get('/bookings'))).items.map(({ startAt, endAt }) => ({ startAt, endAt }));

test('time off names every booking that it cancels, and changes nothing until agreed', async () => {
  const { ana, desks, room } = await server.company();
  const kept = await ok(ana.book(desks[0], during(WEDNESDAY)));
  const lost = [
    await ok(ana.book(desks[0], during(THURSDAY))),
    await ok(ana.book(room, during(FRIDAY))),
  ];
  const { bookings } = await refused(
    askOff(ana, THURSDAY, { endDate: FRIDAY }),
    409,
    'confirm_cancellation',
  );
  assert.deepEqual(
    bookings.map(({ id }) => id),
    lost.map(({ id }) => id),
  );
  assert.deepEqual((await ok(ana.get('/time-off'))).items, []);
  assert.equal((await ana.planOn(THURSDAY)).status, 'office');

  await ok(askOff(ana, THURSDAY, { endDate: FRIDAY, ...agreed }));
  assert.deepEqual(await Promise.all([kept, ...lost].map(ana.stateOf)), [
    'booked',
    'cancelled',
    'cancelled',
  ]);
  assert.equal((await ana.planOn(FRIDAY)).status, 'off');
});

test('a day off frees its place, and refuses bookings and working plans', async () => {
  const { ana, ben, desks } = await server.company({ site: { capacity: 1 } });
  await ok(ana.plan(FRIDAY, 'office'));
  await ok(askOff(ana, FRIDAY));
  await refused(ana.book(desks[0], during(FRIDAY)), 422, 'day_off');
  await refused(ana.plan(FRIDAY, 'office'), 422, 'day_off');
  await refused(ana.plan(FRIDAY, 'remote'), 422, 'day_off');
  await ok(ben.plan(FRIDAY, 'office'));
});

test('cancelling gives each day back as it was, or as remote where the site has filled', async () => {
  const { ana, ben, desks, london } = await server.company({ site: { capacity: 1 } });
  const details = { start: '10:00', end: '15:00', note: 'Demo' };
  for (const date of [WEDNESDAY, THURSDAY]) await ok(ana.plan(date, 'office', details));
  const booking = await ok(ana.book(desks[0], during(WEDNESDAY)));
  const request = await ok(askOff(ana, WEDNESDAY, { endDate: FRIDAY, ...agreed }));
  await ok(ana.plan(WEDNESDAY, 'off'));
  await ok(ben.plan(THURSDAY, 'office'));

  assert.deepEqual((await cancel(ana, request)).nowRemote, [THURSDAY]);
  const dayOn = async (date) => {
    const { status, siteId, start, end, note } = await ana.planOn(date);
    return { status, siteId, start, end, note };
  };
  assert.deepEqual(await dayOn(WEDNESDAY), { status: 'office', siteId: london.id, ...details });
  assert.deepEqual(await dayOn(THURSDAY), { status: 'remote', siteId: null, ...details });
  assert.equal((await ana.planOn(FRIDAY)).confirmed, false);
  assert.equal(await ana.stateOf(booking), 'cancelled');
});

test('cancelling twice leaves a later request for the same day alone', async () => {
  const { ana } = await server.company();
  const first = await ok(askOff(ana, FRIDAY));
  await cancel(ana, first);
  await ok(askOff(ana, FRIDAY));
  await cancel(ana, first);
  assert.equal((await ana.planOn(FRIDAY)).status, 'off');
});

test('requests cannot overlap, even when sent at once or written past the rules', async () => {
  const { ana } = await server.company();
  const replies = await Promise.all([
    askOff(ana, THURSDAY, { endDate: FRIDAY }),
    askOff(ana, FRIDAY),
  ]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
  await refused(askOff(ana, FRIDAY, { half: 'morning' }), 422, 'time_off_overlap');
  const [{ id: _, ...copy }] = await server.db
    .select()
    .from(timeOff)
    .where(eq(timeOff.userId, ana.id));
  await assert.rejects(
    server.db.insert(timeOff).values(copy),
    ({ cause }) => cause.constraint === 'time_off_no_overlap',
  );
});

test('a malformed request names its field', async () => {
  const { ana } = await server.company();
  for (const [field, fields] of [
    ['endDate', { endDate: MONDAY }],
    ['endDate', { endDate: '2028-01-15' }],
    ['endDate', { endDate: FRIDAY, half: 'morning' }],
    ['half', { halfDay: true }],
    ['halfDay', { halfDay: false, half: 'morning' }],
    ['type', { type: 'sabbatical' }],
  ]) {
    const error = await refused(askOff(ana, THURSDAY, fields), 400, 'invalid');
    assert.deepEqual(Object.keys(error.fields), [field]);
  }
});

test('the list keeps what is to come apart from what is over or cancelled', async () => {
  const { ana } = await server.company();
  for (const date of [FRIDAY, MONDAY, TUESDAY]) await ok(askOff(ana, date));
  await cancel(ana, await ok(askOff(ana, THURSDAY)));
  const dates = async (when) =>
    (await ok(ana.get('/time-off', { when }))).items.map(({ startDate }) => startDate);
  assert.deepEqual(await dates('upcoming'), [TUESDAY, FRIDAY]);
  assert.deepEqual(await dates('past'), [THURSDAY, MONDAY]);
});

test('a half day trims the desk, cancels what else is in the free half, and keeps the status', async () => {
  const { ana, ben, desks, room } = await server.company();
  await ok(ana.plan(FRIDAY, 'office', { start: '08:00', end: '17:00' }));
  await ok(ana.book(desks[0], during(FRIDAY)));
  await ok(ana.book(room, during(FRIDAY, '11:30', '12:30')));
  await ok(ana.book(room, during(FRIDAY, '14:00', '15:00')));
  const afternoon = { half: 'afternoon' };
  const { bookings } = await refused(askOff(ana, FRIDAY, afternoon), 409, 'confirm_cancellation');
  const morning = during(FRIDAY, '09:00', '12:30');
  assert.deepEqual(
    bookings.map(({ trimmedTo }) => trimmedTo),
    [morning, undefined],
  );

  await ok(askOff(ana, FRIDAY, { ...afternoon, ...agreed }));
  assert.deepEqual(await heldBy(ana), [morning, during(FRIDAY, '11:30', '12:30')]);
  assert.equal((await ana.planOn(FRIDAY)).status, 'office');
  await ok(ben.book(desks[0], during(FRIDAY, '12:30')));
});

test('a room that reaches into the free half is cancelled, not trimmed', async () => {
  const { ana, room } = await server.company();
  const booking = await ok(ana.book(room, during(FRIDAY, '12:00', '14:00')));
  await ok(askOff(ana, FRIDAY, { half: 'afternoon', ...agreed }));
  assert.equal(await ana.stateOf(booking), 'cancelled');
});

test('the free half refuses bookings and hours, and Home suggests the other', async () => {
  const { ana, desks } = await server.company();
  await ok(askOff(ana, TUESDAY, { half: 'morning' }));
  const { message } = await refused(ana.book(desks[0], during(TUESDAY, '12:59')), 422, 'day_off');
  assert.equal(message, 'You have time off until 13:00 on Tuesday 12 January.');
  await refused(ana.plan(TUESDAY, 'remote', { end: '13:00' }), 422, 'day_off');
  const { suggestedFor } = await ok(ana.get('/today'));
  assert.equal((await ok(ana.book(desks[0], suggestedFor))).startAt, at(TUESDAY, '13:00'));
  const edited = await ok(ana.plan(TUESDAY, 'office', { start: '13:00' }));
  assert.equal(edited.timeOff[0].splitAt, '13:00');
});

test("a half day divides by the site's clock", async () => {
  const { ana, singaporeDesk } = await server.company();
  await ok(ana.book(singaporeDesk, during(FRIDAY, '01:00', '09:00')));
  await ok(askOff(ana, FRIDAY, { half: 'morning', ...agreed }));
  assert.deepEqual(await heldBy(ana), [during(FRIDAY, '05:00', '09:00')]);
});

test('someone who has checked in keeps their desk for the working half', async () => {
  const { ana, ben, desks } = await server.company();
  for (const [person, desk, half, kept] of [
    [ana, desks[0], 'morning', during(TUESDAY, '13:00')],
    [ben, desks[1], 'afternoon', during(TUESDAY, '08:00', '13:00')],
  ]) {
    const { id } = await ok(person.book(desk, during(TUESDAY, '08:00')));
    await ok(person.post(`/bookings/${id}/check-in`));
    await ok(askOff(person, TUESDAY, { half, ...agreed }));
    assert.deepEqual(await heldBy(person), [kept]);
  }
});

test('a desk that newer rules would refuse is cancelled, and does not stop a half day', async () => {
  const { ana, desks, london } = await server.company();
  const booking = await ok(ana.book(desks[0], during(FRIDAY)));
  await server.db
    .update(bookingPolicies)
    .set({ maxHours: 2 })
    .where(eq(bookingPolicies.siteId, london.id));
  await ok(askOff(ana, FRIDAY, { half: 'morning', ...agreed }));
  assert.equal(await ana.stateOf(booking), 'cancelled');
});

test('two halves make a day off, and cancelling either gives that half back', async () => {
  const { ana, desks } = await server.company();
  await ok(ana.book(desks[0], during(FRIDAY)));
  const morning = await ok(askOff(ana, FRIDAY, { half: 'morning', ...agreed }));
  await refused(askOff(ana, FRIDAY, { half: 'morning' }), 422, 'time_off_overlap');
  await ok(askOff(ana, FRIDAY, { half: 'afternoon', type: 'sick', ...agreed }));
  assert.deepEqual([(await ana.planOn(FRIDAY)).status, await heldBy(ana)], ['off', []]);

  await cancel(ana, morning);
  assert.equal((await ana.planOn(FRIDAY)).status, 'office');
  await refused(ana.book(desks[0], during(FRIDAY)), 422, 'day_off');
  await ok(ana.book(desks[0], during(FRIDAY, '09:00', '13:00')));
});

test("time off takes or trims only the person's own desk of a team block", async () => {
  const block = row({ type: 'team_block', name: 'North pod', capacity: 3 });
  const { ana, ben, lead } = await server.company({
    adjust({ spaces, desks }) {
      spaces.push(block);
      for (const desk of desks.slice(0, 3)) desk.blockId = block.id;
    },
  });
  const booked = await ok(lead.book(block, during(FRIDAY), { attendeeIds: [ana.id, ben.id] }));
  await ok(askOff(lead, FRIDAY, agreed));
  await ok(askOff(ana, FRIDAY, { half: 'morning', ...agreed }));
  assert.equal(await lead.stateOf(booked), 'booked');
  assert.deepEqual(await heldBy(ana), [during(FRIDAY, '13:00')]);
  assert.deepEqual(await heldBy(ben), [during(FRIDAY)]);
});

test('a half day keeps the entry pass, and a whole day takes it', async () => {
  const { ana } = await server.company();
  await ok(ana.plan(TUESDAY, 'office'));
  await ok(askOff(ana, TUESDAY, { half: 'afternoon' }));
  await ok(ana.get('/pass'));
  await ok(askOff(ana, TUESDAY, { half: 'morning' }));
  assert.equal((await ana.get('/pass')).status, 422);
});

test('a morning off that is recorded in the afternoon leaves the desk in use alone', async () => {
  const { ana, desks } = await server.company();
  const range = during(TUESDAY, '12:30', '17:00');
  const booking = await ok(ana.book(desks[0], range));
  server.clock.stopAt(at(TUESDAY, '12:30'));
  await ok(ana.post(`/bookings/${booking.id}/check-in`));
  server.clock.stopAt(at(TUESDAY, '14:00'));
  await ok(askOff(ana, TUESDAY, { type: 'sick', half: 'morning' }));
  assert.deepEqual(await heldBy(ana), [range]);
});
