import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '@hereabouts/domain/time';
import { eq } from 'drizzle-orm';
import { bookings } from '../../server/db/schema/bookings.js';
import { notices } from '../../server/db/schema/notices.js';
import { ok, refused } from '../support/client.js';
import { FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

test('booking a desk sets that day to office, and keeps its hours and note', async () => {
  const { ana, desks, london } = await server.company();
  await ok(ana.plan(WEDNESDAY, 'remote', { start: '10:00', note: 'Parcel' }));
  const booking = await ok(ana.book(desks[0], during(WEDNESDAY), { source: 'suggested' }));
  assert.deepEqual(
    [booking.state, booking.source, booking.ownerId],
    ['booked', 'suggested', ana.id],
  );
  const { status, siteId, start, note } = await ana.planOn(WEDNESDAY);
  assert.deepEqual([status, siteId, start, note], ['office', london.id, '10:00', 'Parcel']);
});

test('50 people racing for one desk, 20 rounds: one booking and 49 times "Just taken"', async () => {
  const { crowd, desks } = await server.company({
    crowd: 50,
    policy: { maxDaysAhead: 30, maxActiveBookingsPerUser: 30 },
  });
  for (let round = 0; round < 20; round += 1) {
    const range = during(addDays(WEDNESDAY, round));
    const replies = await Promise.all(crowd.map((person) => person.book(desks[0], range)));
    assert.deepEqual(
      replies
        .filter(({ status }) => status !== 200)
        .map(({ status, body }) => [status, body.error.message]),
      Array(49).fill([409, 'Just taken — pick another']),
    );
  }
  const held = await Promise.all(crowd.map((person) => ok(person.get('/bookings'))));
  assert.equal(held.flatMap(({ items }) => items).length, 20);
});

test('after 09:00 to 13:00, 13:00 is free and 12:59 is taken', async () => {
  const { ana, ben, desks } = await server.company();
  await ok(ana.book(desks[0], during(WEDNESDAY, '09:00', '13:00')));
  await refused(ben.book(desks[0], during(WEDNESDAY, '12:59')), 409, 'just_taken');
  assert.equal((await ben.planOn(WEDNESDAY)).confirmed, false);
  await ok(ben.book(desks[0], during(WEDNESDAY, '13:00')));
});

test('the database itself refuses an overlap and an empty range', async () => {
  const { ana, desks } = await server.company();
  const { orgId, siteId, spaceId, ownerId, date } = await ok(ana.book(desks[0], during(WEDNESDAY)));
  const startAt = new Date(at(WEDNESDAY, '10:00'));
  const insert = (end) =>
    server.db.insert(bookings).values({
      orgId,
      siteId,
      spaceId,
      ownerId,
      date,
      startAt,
      createdAt: startAt,
      endAt: new Date(at(WEDNESDAY, end)),
    });
  await assert.rejects(insert('11:00'), ({ cause }) => cause.constraint === 'bookings_no_overlap');
  await assert.rejects(insert('10:00'), ({ cause }) => cause.constraint === 'bookings_range');
});

test('the range must be forward, not past, not too long and inside the window', async () => {
  const { ana, desks } = await server.company();
  await refused(ana.book(desks[0], during(WEDNESDAY, '10:00', '10:00')), 422, 'empty_range');
  await refused(ana.book(desks[0], during(MONDAY)), 422, 'in_the_past');
  await refused(ana.book(desks[0], during(WEDNESDAY, '07:00', '19:01')), 422, 'too_long');
  const { message } = await refused(
    ana.book(desks[0], during(addDays(TUESDAY, 15))),
    422,
    'beyond_window',
  );
  assert.match(message, /booking window .* 14 days.*Tuesday 26 January/);
  await ok(ana.book(desks[0], during(addDays(TUESDAY, 14), '07:00', '19:00')));
});

test("a booking's date and its window follow the calendar of its site", async () => {
  const { ana, singaporeDesk } = await server.company();
  server.clock.stopAt(at(MONDAY, '23:30'));
  const early = await ok(
    ana.book(singaporeDesk, { startAt: at(MONDAY, '23:45'), endAt: at(TUESDAY, '08:00') }),
  );
  assert.equal(early.date, TUESDAY);
  assert.equal((await ana.planOn(MONDAY)).confirmed, false);
  await ok(ana.book(singaporeDesk, during(addDays(TUESDAY, 14), '01:00', '09:00')));
});

test('someone who holds a desk may add a room, but not a second desk', async () => {
  const { ana, desks, room } = await server.company();
  await ok(ana.book(desks[0], during(WEDNESDAY)));
  await ok(ana.book(room, during(WEDNESDAY, '10:00', '11:00')));
  await refused(ana.book(desks[1], during(WEDNESDAY, '16:00', '18:00')), 422, 'second_desk');
  await ok(ana.book(desks[1], during(WEDNESDAY, '17:00', '18:00')));
});

test('the limit of active bookings holds against requests sent at once, and spares an edit', async () => {
  const { ana, desks } = await server.company({ policy: { maxActiveBookingsPerUser: 2 } });
  const replies = await Promise.all(
    desks.map((desk, index) => ana.book(desk, during(addDays(WEDNESDAY, index)))),
  );
  assert.equal(replies.filter(({ body }) => body.error?.code === 'booking_limit').length, 4);
  const { body: won } = replies.find(({ status }) => status === 200);
  await ok(ana.patch(`/bookings/${won.id}`, { endAt: at(won.date, '15:00') }));
  await ok(ana.post(`/bookings/${won.id}/cancel`));
  await ok(ana.book(desks[0], during(TUESDAY)));
});

test('an assigned desk is only for its person, and a desk out of use is for nobody', async () => {
  const { ana, ben, desks } = await server.company({
    adjust(company) {
      company.desks[0].assignedUserId = company.ana.id;
      company.desks[1].active = false;
    },
  });
  await refused(ben.book(desks[0], during(WEDNESDAY)), 422, 'assigned_desk');
  await refused(ben.book(desks[1], during(WEDNESDAY)), 422, 'out_of_use');
  await ok(ana.book(desks[0], during(WEDNESDAY)));
});

test("the owner counts towards a room's capacity; attendees see it but cannot change it", async () => {
  const { ana, ben, cleo, lead, room } = await server.company();
  const invite = (...people) =>
    ana.book(room, during(WEDNESDAY), { attendeeIds: people.map(({ id }) => id) });
  await refused(invite(ben, cleo, lead), 422, 'over_capacity');
  const booking = await ok(invite(ana, ben, ben, cleo));
  assert.deepEqual(
    (await ok(ben.get('/bookings'))).items.map(({ id }) => id),
    [booking.id],
  );
  assert.equal((await ben.planOn(WEDNESDAY)).confirmed, false);
  await refused(ben.post(`/bookings/${booking.id}/cancel`), 403, 'forbidden');
  await refused(lead.get(`/bookings/${booking.id}`), 404, 'not_found');
});

test("changing a room's attendees tells those who join or leave, and moving it tells them all", async () => {
  const { ana, ben, cleo, lead, room } = await server.company();
  const { id } = await ok(ana.book(room, during(WEDNESDAY), { attendeeIds: [ben.id, cleo.id] }));
  const counts = () =>
    Promise.all(
      [ana, ben, cleo, lead].map((person) =>
        server.db.$count(notices, eq(notices.userId, person.id)),
      ),
    );
  const edited = await ok(ana.patch(`/bookings/${id}`, { attendeeIds: [ben.id, lead.id] }));
  assert.deepEqual(
    edited.attendees.map(({ name }) => name),
    ['Ben Carter', 'Lena Fischer'],
  );
  assert.deepEqual(await counts(), [0, 1, 2, 1]);
  await ok(ana.patch(`/bookings/${id}`, during(THURSDAY)));
  assert.deepEqual(await counts(), [0, 2, 2, 2]);
});

test("a search marks the caller's own space, and holds no code and nobody else's booking", async () => {
  const { ana, ben, desks } = await server.company();
  const { id } = await ok(ana.book(desks[0], during(WEDNESDAY)));
  const search = (person) => ok(person.get('/spaces', during(WEDNESDAY)));
  assert.deepEqual(
    (await search(ana)).items.flatMap(({ ownBookingId = [] }) => ownBookingId),
    [id],
  );
  const seen = JSON.stringify(await search(ben));
  for (const secret of [id, ana.id, desks[0].qrCode]) assert.ok(!seen.includes(secret));
});

test('a start in the past moves to now, and an edit that leaves it alone does not move it', async () => {
  const { ana, desks } = await server.company();
  server.clock.stopAt(at(TUESDAY, '11:20'));
  const booking = await ok(ana.book(desks[0], during(TUESDAY)));
  assert.deepEqual(
    [booking.startAt, booking.checkInClosesAt],
    [at(TUESDAY, '11:20'), at(TUESDAY, '11:50')],
  );
  server.clock.stopAt(at(TUESDAY, '11:40'));
  const edited = await ok(ana.patch(`/bookings/${booking.id}`, during(TUESDAY, '11:20', '18:00')));
  assert.equal(edited.startAt, at(TUESDAY, '11:20'));
});

test('the same request again gives the same booking, and any other use of its id is refused', async () => {
  const { ana, ben, desks } = await server.company();
  const id = randomUUID();
  const send = (person, desk) => person.book(desk, during(TUESDAY, '07:00'), { id });
  const [first, twin] = await Promise.all([ok(send(ana, desks[0])), ok(send(ana, desks[0]))]);
  server.clock.stopAt(at(TUESDAY, '08:01'));
  assert.deepEqual([twin, await ok(send(ana, desks[0]))], [first, first]);
  await refused(send(ana, desks[1]), 422, 'id_in_use');
  await refused(send(ben, desks[0]), 422, 'id_in_use');
});

test('an edit leaves itself out of the checks, and a refused one keeps the original', async () => {
  const { ana, ben, desks } = await server.company();
  const { id } = await ok(ana.book(desks[0], during(WEDNESDAY, '10:00', '11:00')));
  const moved = await ok(ana.patch(`/bookings/${id}`, during(WEDNESDAY, '10:30', '11:30')));
  await ok(ben.book(desks[1], during(WEDNESDAY)));
  await refused(ana.patch(`/bookings/${id}`, { spaceId: desks[1].id }), 409, 'just_taken');
  assert.deepEqual(await ok(ana.get(`/bookings/${id}`)), moved);
});

test('a booking moved to another day or site takes the plan with it, without cancelling itself', async () => {
  const { ana, desks, room, singapore, singaporeDesk } = await server.company();
  const { id } = await ok(ana.book(desks[0], during(WEDNESDAY)));
  await ok(ana.patch(`/bookings/${id}`, during(THURSDAY, '09:00', '10:00')));
  assert.equal((await ana.planOn(THURSDAY)).status, 'office');
  assert.equal(
    (await ok(ana.patch(`/bookings/${id}`, { spaceId: singaporeDesk.id }))).state,
    'booked',
  );
  assert.equal((await ana.planOn(THURSDAY)).siteId, singapore.id);
  await refused(ana.patch(`/bookings/${id}`, { spaceId: room.id }), 422, 'other_kind');
});

test('cancelling frees the desk and moves the booking to the past list, which is paged', async () => {
  const { ana, ben, desks } = await server.company();
  for (const date of [WEDNESDAY, THURSDAY, FRIDAY]) {
    const { id } = await ok(ana.book(desks[0], during(date)));
    await ok(ana.post(`/bookings/${id}/cancel`));
    await refused(ana.patch(`/bookings/${id}`, { spaceId: desks[1].id }), 422, 'booking_over');
  }
  await ok(ben.book(desks[0], during(WEDNESDAY)));
  assert.deepEqual((await ok(ana.get('/bookings', { when: 'upcoming' }))).items, []);
  const first = await ok(ana.get('/bookings', { when: 'past', limit: 2 }));
  const second = await ok(
    ana.get('/bookings', { when: 'past', limit: 2, cursor: first.nextCursor }),
  );
  assert.deepEqual(
    [...first.items, ...second.items].map(({ date }) => date),
    [FRIDAY, THURSDAY, WEDNESDAY],
  );
  assert.equal(second.nextCursor, null);
});

test("another organisation's ids behave as ones that do not exist", async () => {
  const [ours, theirs] = [await server.company(), await server.company()];
  const { id } = await ok(theirs.ana.book(theirs.desks[0], during(TUESDAY, '08:00')));
  const { admin } = ours;
  for (const call of [
    admin.book(theirs.desks[1], during(WEDNESDAY)),
    admin.book(ours.room, during(WEDNESDAY), { attendeeIds: [theirs.ana.id] }),
    admin.plan(WEDNESDAY, 'office', { siteId: theirs.london.id }),
    admin.put('/preferences', { defaultSiteId: theirs.london.id }),
    admin.get(`/spaces/${theirs.desks[0].id}`),
    admin.get(`/bookings/${id}`),
    admin.patch(`/bookings/${id}`, {}),
    ...['check-in', 'cancel', 'leave'].map((action) => admin.post(`/bookings/${id}/${action}`)),
  ]) {
    await refused(call, 404, 'not_found');
  }
  const search = await ok(admin.get('/spaces', { ...during(WEDNESDAY), siteId: theirs.london.id }));
  assert.deepEqual([search.items, search.suggestions], [[], []]);
});
