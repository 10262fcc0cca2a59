import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '@hereabouts/domain/time';
import { eq } from 'drizzle-orm';
import { notices } from '../../server/db/schema/notices.js';
import { endBooking } from '../../server/services/bookings/end.js';
import { listHeldBy } from '../../server/services/bookings/read.js';
import { change } from '../../server/services/change.js';
import { lockPeople } from '../../server/services/locks.js';
import { ok, refused } from '../support/client.js';
import { row } from '../support/company.js';
import { THURSDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

const idsOf = (people) => people.map(({ id }) => id);
const upcoming = async (person) => (await ok(person.get('/bookings'))).items;
const deskOf = async (person) =>
  (await upcoming(person)).find(({ space }) => space.type === 'desk');
const act = async (person, action) =>
  ok(person.post(`/bookings/${(await deskOf(person)).id}/${action}`));
const newsFor = async ({ id }) =>
  (await server.db.select().from(notices).where(eq(notices.userId, id)))
    .map(({ kind }) => kind.replace('booking.', ''))
    .sort();

async function withBlock(options) {
  const company = await server.company({ withBlock: true, ...options });
  const { lead, block } = company;
  return {
    ...company,
    bookFor: (people, fields) =>
      lead.book(block, during(WEDNESDAY), { attendeeIds: idsOf(people), ...fields }),
    search: async (fields) =>
      (await ok(lead.get('/spaces', { ...during(WEDNESDAY), type: 'team_block', ...fields })))
        .items,
  };
}

/** The lead has booked the block on Wednesday with Ana and Ben. */
async function withBookedBlock(options) {
  const company = await withBlock(options);
  const booking = await ok(company.bookFor([company.ana, company.ben]));
  const path = `/bookings/${booking.id}`;
  return { ...company, booking, path, edit: (fields) => company.lead.patch(path, fields) };
}

test('a block gives each person a desk, an office day and one notice, and leaves the rest free', async () => {
  const { lead, ana, ben, cleo, desks, booking } = await withBookedBlock();
  assert.deepEqual(
    booking.attendees.map(({ name }) => name),
    ['Ana Silva', 'Ben Carter'],
  );
  for (const person of [ana, ben]) {
    assert.deepEqual(
      (await upcoming(person)).map(({ blockBookingId }) => blockBookingId),
      [booking.id],
    );
    assert.equal((await person.planOn(WEDNESDAY)).status, 'office');
    assert.deepEqual(await newsFor(person), ['created']);
  }
  assert.equal(booking.ownDesk.id, (await deskOf(lead)).id);
  await ok(cleo.book(desks[3], during(WEDNESDAY)));
});

test('only a lead books a block, and a retry gets the same booking', async () => {
  const { ana, admin, block, bookFor } = await withBlock();
  for (const person of [ana, admin])
    await refused(person.book(block, during(WEDNESDAY)), 403, 'forbidden');
  const id = randomUUID();
  await Promise.all([ok(bookFor([ana], { id })), ok(bookFor([ana], { id }))]);
  assert.equal((await upcoming(ana)).length, 1);
});

test('with all four desks of a block booked, one alone is refused, and the other way round', async () => {
  const { ana, ben, cleo, admin, desks, bookFor } = await withBlock();
  await refused(bookFor([ana, ben, cleo, admin]), 422, 'over_capacity');
  await ok(bookFor([ana, ben, cleo]));
  await refused(admin.book(desks[2], during(WEDNESDAY)), 409, 'just_taken');

  await ok(admin.book(desks[2], during(THURSDAY)));
  await refused(bookFor([ana, ben, cleo], during(THURSDAY)), 409, 'just_taken');
  assert.equal((await ana.planOn(THURSDAY)).confirmed, false);
});

test('a whole block racing single bookings of its desks: one side wins, every round', async () => {
  const { ana, ben, cleo, crowd, desks, bookFor } = await withBlock({ crowd: 4 });
  for (let round = 0; round < 10; round += 1) {
    const range = during(addDays(WEDNESDAY, round));
    const replies = await Promise.all([
      bookFor([ana, ben, cleo], range),
      ...crowd.map((person, index) => person.book(desks[index], range)),
    ]);
    assert.match(replies.map(({ status }) => status).join(), /^(200(,409){4}|409(,200){4})$/);
  }
});

test('a refusal names everyone who cannot join, shows nothing of theirs and changes nothing', async () => {
  const { lead, ana, ben, cleo, desks, singaporeDesk, bookFor } = await withBlock();
  await ok(ana.plan(WEDNESDAY, 'off'));
  await ok(ben.book(desks[5], during(WEDNESDAY)));
  const abroad = await ok(cleo.book(singaporeDesk, during(WEDNESDAY, '01:00', '08:00')));
  assert.deepEqual(
    await refused(bookFor([ana, ben, cleo], { cancelBookings: true }), 422, 'day_off'),
    {
      code: 'day_off',
      message:
        'Ana Silva is off at that time. Ben Carter already has a desk at that time. Cleo Park has a booking at another site that day.',
      attendeeIds: idsOf([ana, ben, cleo]),
    },
  );
  assert.deepEqual(await upcoming(lead), []);
  assert.equal(await cleo.stateOf(abroad), 'booked');
});

test("a block counts once against its lead's limit, and its desks against no one's", async () => {
  const { lead, ana, desks, room } = await withBookedBlock({
    policy: { maxActiveBookingsPerUser: 2 },
  });
  await ok(lead.book(room, during(WEDNESDAY)));
  await refused(lead.book(desks[0], during(THURSDAY)), 422, 'booking_limit');
  await ok(ana.book(room, during(THURSDAY)));
  await ok(ana.book(desks[0], during(THURSDAY)));
});

test('an assigned desk in a block goes to its person and to nobody else', async () => {
  const { ana, ben, cleo, admin, desks, bookFor } = await withBlock({
    adjust: (company) => Object.assign(company.desks[0], { assignedUserId: company.ben.id }),
  });
  await refused(bookFor([ana, cleo, admin]), 422, 'over_capacity');
  await ok(bookFor([ana, cleo, ben]));
  assert.equal((await deskOf(ben)).spaceId, desks[0].id);
});

test("in a search, a block's capacity and availability follow its free desks", async () => {
  const { lead, crowd, desks, block, search } = await withBlock({ crowd: 4 });
  const standing = async () =>
    (await search()).map(({ capacity, available }) => [capacity, available]);
  await ok(crowd[0].book(desks[0], during(WEDNESDAY, '16:00')));
  assert.deepEqual(await standing(), [[3, true]]);
  assert.equal((await ok(lead.get(`/spaces/${block.id}`, during(WEDNESDAY)))).capacity, 3);
  assert.deepEqual(await search({ capacity: 4 }), []);
  for (const index of [1, 2, 3]) await ok(crowd[index].book(desks[index], during(WEDNESDAY)));
  assert.deepEqual(await standing(), [[0, false]]);
});

test('each person checks in to or loses their own desk, and the block lasts while one is held', async () => {
  const { lead, ana, ben, booking, path } = await withBookedBlock();
  server.clock.stopAt(at(WEDNESDAY, '08:53'));
  const desk = await ok(ana.post(`${path}/check-in`));
  assert.deepEqual([desk.ownerId, desk.state], [ana.id, 'checked_in']);
  for (const colleague of [lead, ben]) {
    const seen = JSON.stringify([await ok(colleague.get(path)), await upcoming(colleague)]);
    for (const secret of [desk.id, desk.spaceId, desk.space.name, desk.checkedInAt]) {
      assert.ok(!seen.includes(secret), secret);
    }
    await refused(colleague.get(`/bookings/${desk.id}`), 404, 'not_found');
  }

  server.clock.stopAt(at(WEDNESDAY, '09:35'));
  await server.runJobs();
  const { state, attendeeIds, ownDesk } = await ok(lead.get(path));
  assert.deepEqual([state, attendeeIds, ownDesk], ['booked', [ana.id], null]);
  await refused(lead.post(`${path}/check-in`), 422, 'own_desk_only');

  server.clock.stopAt(at(WEDNESDAY, '17:00'));
  await server.runJobs();
  assert.equal(await lead.stateOf(booking), 'completed');
});

test('a block that nobody comes to is released, with one notice each', async () => {
  const { lead, ana, booking } = await withBookedBlock();
  server.clock.stopAt(at(WEDNESDAY, '09:35'));
  await server.runJobs();
  assert.equal(await lead.stateOf(booking), 'released');
  assert.deepEqual(
    [await newsFor(lead), await newsFor(ana)],
    [['released'], ['created', 'released']],
  );
});

test('when everyone gives up their desk at once, the block is free again', async () => {
  const { lead, ana, ben, booking, search } = await withBookedBlock();
  await Promise.all([lead, ana, ben].map((person) => act(person, 'cancel')));
  assert.equal(await lead.stateOf(booking), 'cancelled');
  assert.equal((await search())[0].available, true);
});

test('an edit does not bring back a lead who is off, or someone who gave up their desk', async () => {
  const { lead, ana, ben, edit } = await withBookedBlock();
  await ok(lead.plan(WEDNESDAY, 'off', { cancelBookings: true }));
  await act(ben, 'cancel');
  assert.deepEqual((await ok(edit(during(WEDNESDAY, '10:00')))).attendeeIds, [ana.id]);
  assert.equal((await deskOf(ana)).startAt, at(WEDNESDAY, '10:00'));
  assert.deepEqual([await deskOf(lead), await deskOf(ben)], [undefined, undefined]);
  assert.equal((await lead.planOn(WEDNESDAY)).status, 'off');
  await refused(edit({ attendeeIds: [] }), 422, 'empty_block');
});

test('changing the attendees touches and tells only those who join or leave', async () => {
  const { ana, ben, cleo, edit } = await withBookedBlock();
  const before = await deskOf(ana);
  await ok(edit({ attendeeIds: idsOf([ana, cleo]) }));
  assert.deepEqual([await deskOf(ana), await deskOf(ben)], [before, undefined]);
  assert.deepEqual(await Promise.all([ana, ben, cleo].map(newsFor)), [
    ['created'],
    ['cancelled', 'created'],
    ['created'],
  ]);
  await refused(ana.patch(`/bookings/${before.id}`, during(THURSDAY)), 422, 'part_of_block');
});

test('an edit keeps someone who checked in on their desk, and moves another out of a clash', async () => {
  const { ana, ben, cleo, desks, edit } = await withBookedBlock();
  await ok(cleo.book((await deskOf(ben)).space, during(WEDNESDAY, '17:00', '19:00')));
  server.clock.stopAt(at(WEDNESDAY, '08:50'));
  const seated = await act(ana, 'check-in');
  await refused(edit(during(THURSDAY)), 422, 'checked_in');
  await ok(edit(during(WEDNESDAY, '10:00', '18:00')));
  assert.deepEqual(await deskOf(ana), { ...seated, endAt: at(WEDNESDAY, '18:00') });
  assert.equal((await deskOf(ben)).spaceId, desks[3].id);
});

/** Makes a second block of the last two desks. */
function addPair(company) {
  company.pair = row({ type: 'team_block', name: 'Quiet Pair' });
  company.spaces.push(company.pair);
  for (const desk of company.desks.slice(4)) desk.blockId = company.pair.id;
}

test('a block too small for the team is listed but not suggested', async () => {
  const { lead, block } = await withBlock({ adjust: addPair });
  const found = await ok(lead.get('/spaces', { ...during(WEDNESDAY), type: 'team_block' }));
  assert.deepEqual([found.freeCount, idsOf(found.suggestions)], [2, [block.id]]);
});

test('a block moves to another day and another block as a whole, or not at all', async () => {
  const { ana, desks, room, pair, edit } = await withBookedBlock({ adjust: addPair });
  const before = await deskOf(ana);
  await refused(edit({ spaceId: pair.id }), 422, 'over_capacity');
  await refused(edit({ spaceId: room.id }), 422, 'other_kind');
  assert.deepEqual(await deskOf(ana), before);
  await ok(edit({ spaceId: pair.id, attendeeIds: [ana.id], ...during(THURSDAY) }));
  const { id, spaceId, date } = await deskOf(ana);
  assert.deepEqual([id, spaceId, date], [before.id, desks[5].id, THURSDAY]);
});

test('only the lead cancels the block, which ends every desk', async () => {
  const { lead, ana, ben, path } = await withBookedBlock();
  server.clock.stopAt(at(WEDNESDAY, '09:10'));
  await act(ana, 'check-in');
  await refused(ben.post(`${path}/cancel`), 403, 'forbidden');
  await ok(lead.post(`${path}/cancel`));
  assert.deepEqual(await Promise.all([lead, ana, ben].map(upcoming)), [[], [], []]);
  assert.deepEqual(await Promise.all([lead, ana, ben].map(newsFor)), [
    [],
    ['completed', 'created'],
    ['cancelled', 'created'],
  ]);
});

test("ending all of a lead's bookings for them ends the team's desks, with one notice each", async () => {
  const { lead, ana, admin, organisation } = await withBookedBlock();
  await change({ ...server.deps, caller: admin, orgId: organisation.id }, async (tx) => {
    await lockPeople(tx, [lead.id]);
    for (const booking of await listHeldBy(tx, lead.id)) await endBooking(tx, booking);
  });
  assert.deepEqual(await upcoming(ana), []);
  assert.deepEqual(
    [await newsFor(lead), await newsFor(ana)],
    [['cancelled'], ['cancelled', 'created']],
  );
});

test("a half day trims one person's desk, and an edit that reaches into it names them", async () => {
  const { ana, ben, cleo, edit } = await withBookedBlock();
  const afternoon = { startDate: WEDNESDAY, endDate: WEDNESDAY, halfDay: true, half: 'afternoon' };
  await ok(ana.post('/time-off', { ...afternoon, type: 'sick', cancelBookings: true }));
  await ok(edit({ attendeeIds: idsOf([ana, ben, cleo]) }));
  assert.equal((await deskOf(ana)).endAt, at(WEDNESDAY, '13:00'));
  for (const range of [during(WEDNESDAY, '14:00'), during(WEDNESDAY, '09:00', '18:00')]) {
    assert.equal(
      (await refused(edit(range), 422, 'day_off')).message,
      'Ana Silva is off at that time.',
    );
  }
});
