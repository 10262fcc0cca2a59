import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { FRIDAY, SUNDAY, THURSDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

async function otherDays(person, booking) {
  const { items, allowance } = await ok(person.get(`/bookings/${booking.id}/other-days`));
  return { allowance, ...Object.fromEntries(items.map((day) => [day.date, day])) };
}

const requestFor = ({ space, startAt, endAt, attendeeIds }) => ({
  id: randomUUID(),
  spaceId: space.id,
  startAt,
  endAt,
  attendeeIds,
});
const bookAll = async (person, bookings) =>
  (await ok(person.post('/bookings/batch', { bookings }))).items;

test('each date in the window shows the same desk, the nearest like it, or what is in the way', async () => {
  const { ana, ben, cleo, admin, london, desks, singaporeDesk } = await server.company({
    site: { capacity: 2 },
  });
  const booking = await ok(ana.book(desks[0], during(TUESDAY)));
  await ok(ben.book(desks[0], during(THURSDAY, '16:00')));
  await ok(ana.post('/time-off', { startDate: FRIDAY, endDate: FRIDAY, type: 'vacation' }));
  await ok(ana.book(desks[4], during(SUNDAY)));
  await ok(ana.book(singaporeDesk, during('2027-01-18', '01:00', '05:00')));
  for (const person of [ben, cleo]) await ok(person.plan('2027-01-19', 'office'));
  const closure = { startDate: '2027-01-20', endDate: '2027-01-20', reason: 'Rewiring' };
  await ok(admin.post(`/admin/sites/${london.id}/closures`, closure));

  const days = await otherDays(ana, booking);
  assert.equal(days[WEDNESDAY].space.name, 'N-01');
  assert.deepEqual([days[THURSDAY].space.name, days[THURSDAY].lacks], ['N-02', ['Two screens']]);
  assert.deepEqual(
    [FRIDAY, SUNDAY, '2027-01-18', '2027-01-19', '2027-01-20'].map(
      (date) => days[date].obstacle.code,
    ),
    ['day_off', 'booked', 'other_site', 'site_full', 'site_closed'],
  );
  assert.deepEqual(
    [TUESDAY, '2027-01-26', '2027-01-27'].map((date) => date in days),
    [false, true, false],
  );
  assert.equal(days.allowance, 7);
});

test('a day that is lost meanwhile costs no other, the limit holds, and a retry books nothing twice', async () => {
  const { ana, ben, desks } = await server.company({ policy: { maxActiveBookingsPerUser: 3 } });
  const days = await otherDays(ana, await ok(ana.book(desks[0], during(TUESDAY))));
  const requests = [WEDNESDAY, THURSDAY, FRIDAY, SUNDAY].map((date) => requestFor(days[date]));
  await ok(ben.book(desks[0], during(THURSDAY)));
  for (const items of [await bookAll(ana, requests), await bookAll(ana, requests)]) {
    assert.deepEqual(
      items.map(({ booking, error }) => booking?.id ?? error.code),
      [requests[0].id, 'just_taken', requests[2].id, 'booking_limit'],
    );
  }
  assert.equal((await ana.planOn(FRIDAY)).status, 'office');
  assert.equal(
    (await bookAll((await server.company()).ana, [requests[3]]))[0].error.code,
    'not_found',
  );
  await refused(
    ana.post('/bookings/batch', { bookings: Array(32).fill(requests[0]) }),
    400,
    'invalid',
  );
});

test("the hours stay the site's across a clock change, and a walk-in repeats from the usual start", async () => {
  server.clock.stopAt(at('2027-03-23', '10:37'));
  const { ana, desks } = await server.company();
  const days = await otherDays(ana, await ok(ana.book(desks[0], during('2027-03-23'))));
  assert.equal(days['2027-03-24'].startAt, at('2027-03-24', '09:00'));
  const { startAt, endAt } = days['2027-03-30'];
  assert.deepEqual({ startAt, endAt }, during('2027-03-30', '08:00', '16:00'));
});

test('a room repeats with its attendees, and a block with those who can come', async () => {
  const { lead, ana, ben, room, block } = await server.company({ withBlock: true });
  const attendeeIds = [ana.id, ben.id];
  await ok(ben.plan(WEDNESDAY, 'off'));
  await ok(ben.book(room, during(THURSDAY)));
  const meeting = await ok(lead.book(room, during(TUESDAY, '10:00', '11:00'), { attendeeIds }));
  const rooms = await otherDays(lead, meeting);
  assert.deepEqual(rooms[FRIDAY].attendeeIds, attendeeIds);
  assert.equal(rooms[THURSDAY].obstacle.code, 'nothing_free');
  await refused(ana.get(`/bookings/${meeting.id}/other-days`), 403, 'forbidden');

  const blocks = await otherDays(
    lead,
    await ok(lead.book(block, during(TUESDAY), { attendeeIds })),
  );
  assert.equal(blocks[WEDNESDAY].note, 'Off that day: Ben.');
  const [{ booking }] = await bookAll(lead, [requestFor(blocks[WEDNESDAY])]);
  assert.equal((await ok(ana.get(`/bookings/${booking.id}`))).ownDesk.date, WEDNESDAY);
});
