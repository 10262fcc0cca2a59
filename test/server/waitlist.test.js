import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { setSubscription } from '../../server/services/organisations.js';
import { serveWaitlist } from '../../server/services/waitlist/serve.js';
import { ok, refused } from '../support/client.js';
import { FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { askOff } from '../support/timeOff.js';
import {
  bookingsOf,
  closeSite,
  noticesOf,
  onlyDesks,
  remoteOn,
  setUsualWeek,
  waitsOf,
} from '../support/usualWeek.js';

const server = await serverPerFile();
afterEach(server.forgetEveryone);

/** A company whose only London desk the lead holds on `date`. */
async function soldOut(date, options) {
  const company = await server.company({ adjust: onlyDesks(1), ...options });
  const { lead, desks, london } = company;
  const held = await ok(lead.book(desks[0], during(date)));
  return {
    ...company,
    held,
    join: (person, range = during(date)) =>
      person.post('/waitlist', { siteId: london.id, ...range }),
    async freeDesk() {
      await ok(lead.post(`/bookings/${held.id}/cancel`));
      await server.settled();
    },
  };
}

const positions = async (...people) =>
  (await Promise.all(people.map(waitsOf))).map(([entry]) => entry?.position);

test('a cancelled desk goes to the first in line, with a notice, and the line moves up', async () => {
  const { ana, ben, cleo, join, freeDesk } = await soldOut(WEDNESDAY);
  for (const [person, position] of [
    [ana, 1],
    [ben, 2],
    [cleo, 3],
    [ana, 1],
  ]) {
    assert.equal((await ok(join(person))).position, position);
  }
  await server.settled();
  assert.equal((await ana.planOn(WEDNESDAY)).confirmed, false);
  await freeDesk();
  const [booking] = await bookingsOf(ana);
  assert.equal((await ana.planOn(WEDNESDAY)).status, 'office');
  assert.deepEqual(
    (await noticesOf(ana)).map(({ kind, link }) => [kind, link]),
    [['waitlist.desk', `/bookings/${booking.id}`]],
  );
  assert.deepEqual(await positions(ana, ben, cleo), [undefined, 1, 2]);
});

test('a released desk comes with a fresh grace period, and then passes on', async () => {
  const { ana, ben, join } = await soldOut(TUESDAY);
  for (const person of [ana, ben]) await ok(join(person));
  server.clock.stopAt(at(TUESDAY, '09:35'));
  await server.runJobs();
  assert.equal((await bookingsOf(ana))[0].checkInClosesAt, at(TUESDAY, '10:05'));
  server.clock.stopAt(at(TUESDAY, '10:05'));
  await server.runJobs();
  server.clock.stopAt(at(TUESDAY, '10:34'));
  await ok(ben.post(`/bookings/${(await bookingsOf(ben))[0].id}/check-in`));
});

test('only its owner can leave an entry, and then the desk passes them by', async () => {
  const { ana, ben, join, freeDesk } = await soldOut(WEDNESDAY);
  const [first, second] = [await ok(join(ana)), await ok(join(ben))];
  await refused(ben.delete(`/waitlist/${first.id}`), 404, 'not_found');
  await ok(ana.delete(`/waitlist/${first.id}`));
  assert.deepEqual(await positions(ana, ben), [undefined, 1]);
  await freeDesk();
  assert.deepEqual(await bookingsOf(ana), []);
  await refused(ben.delete(`/waitlist/${second.id}`), 422, 'already_served');
});

test('someone at their limit is passed over and keeps their turn; going remote or off ends it', async () => {
  const { ana, ben, cleo, admin, room, join, freeDesk } = await soldOut(WEDNESDAY, {
    policy: { maxActiveBookingsPerUser: 1 },
  });
  for (const person of [ana, ben, cleo, admin]) await ok(join(person));
  await ok(ana.book(room, during(FRIDAY)));
  await ok(ben.plan(WEDNESDAY, 'remote'));
  await ok(askOff(cleo, WEDNESDAY));
  await freeDesk();
  assert.equal((await bookingsOf(admin)).length, 1);
  assert.deepEqual(await positions(ana, ben, cleo), [1, undefined, undefined]);
  assert.equal((await ana.planOn(WEDNESDAY)).confirmed, false);
});

test('a desk that someone books for themselves ends their wait, if it is for those hours', async () => {
  const { ana, ben, desks, join } = await soldOut(WEDNESDAY);
  for (const person of [ana, ben]) await ok(join(person, during(WEDNESDAY, '08:00')));
  await ok(ana.book(desks[0], during(WEDNESDAY, '08:00', '09:00')));
  await ok(ben.book(desks[0], during(WEDNESDAY, '17:00', '18:00')));
  assert.deepEqual(await positions(ana, ben), [undefined, 1]);
});

test('part of a day goes to the first whose hours fit, also after a half day off', async () => {
  const { ana, ben, lead, held, join } = await soldOut(WEDNESDAY);
  for (const person of [ana, ben]) await ok(join(person));
  await ok(
    ben.post('/time-off', {
      startDate: WEDNESDAY,
      endDate: WEDNESDAY,
      type: 'other',
      halfDay: true,
      half: 'morning',
    }),
  );
  await ok(lead.patch(`/bookings/${held.id}`, during(WEDNESDAY, '09:00', '13:00')));
  await server.settled();
  assert.equal((await bookingsOf(ben))[0].startAt, at(WEDNESDAY, '13:00'));
  assert.deepEqual(await positions(ana, ben), [1, undefined]);
});

test('a freed place goes to the first in line, who waits on if no desk is free', async () => {
  const { ana, ben, cleo, join, freeDesk } = await soldOut(WEDNESDAY, { site: { capacity: 2 } });
  await ok(cleo.plan(WEDNESDAY, 'office'));
  await setUsualWeek(ana, remoteOn([3]));
  for (const person of [ana, ben]) await ok(join(person, during(WEDNESDAY, '10:00')));
  await ok(cleo.plan(WEDNESDAY, 'remote'));
  await server.settled();
  await setUsualWeek(ana, remoteOn([3]));
  const { status, start } = await ana.planOn(WEDNESDAY);
  assert.deepEqual([status, start], ['office', '10:00']);
  assert.equal((await noticesOf(ana, 'waitlist.place')).length, 1);
  assert.deepEqual(await positions(ana, ben), [1, 2]);
  await freeDesk();
  assert.equal((await bookingsOf(ana)).length, 1);
});

test("a place can be waited for beyond the booking window, and loses to the person's own edit", async () => {
  const { ana, ben, london } = await server.company({ site: { capacity: 1 } });
  const date = '2027-02-10';
  await ok(ben.plan(date, 'office'));
  await ok(ana.post('/waitlist', { siteId: london.id, ...during(date) }));
  await ok(ben.plan(date, 'off'));
  await server.settled();
  assert.equal((await ana.planOn(date)).status, 'office');
  assert.deepEqual([await bookingsOf(ana), await waitsOf(ana)], [[], []]);
  assert.equal(
    (await ok(ana.plan(date, 'remote', { updatedAt: at(MONDAY, '09:00') }))).status,
    'remote',
  );
});

test('several runs at once hand a desk over once', async () => {
  const { crowd, lead, held, join } = await soldOut(WEDNESDAY, { crowd: 6 });
  for (const person of crowd) await ok(join(person));
  await ok(lead.post(`/bookings/${held.id}/cancel`));
  await Promise.all([1, 2, 3, 4].map(() => serveWaitlist(server.deps)));
  assert.deepEqual(await positions(...crowd), [undefined, 1, 2, 3, 4, 5]);
  assert.equal((await noticesOf(crowd[0])).length, 1);
});

test('a line ends with its hours, or with a notice when the site closes', async () => {
  const { ana, ben, london, join } = await soldOut(TUESDAY);
  await ok(join(ana, during(TUESDAY, '09:00', '09:10')));
  await ok(join(ben));
  server.clock.stopAt(at(TUESDAY, '09:10'));
  assert.deepEqual(await positions(ana, ben), [undefined, 1]);
  await closeSite(server, london, TUESDAY);
  await server.runJobs();
  assert.deepEqual(await waitsOf(ben), []);
  assert.match((await noticesOf(ben, 'waitlist.ended'))[0].body, /Riverside House is closed/);
});

test('while the subscription is off, nobody is served and turns are kept', async () => {
  const { ana, domain, join } = await soldOut(TUESDAY);
  await ok(join(ana));
  await setSubscription(server.deps, domain, false);
  server.clock.stopAt(at(TUESDAY, '09:35'));
  await server.runJobs();
  await server.settled();
  await setSubscription(server.deps, domain, true);
  assert.deepEqual([await bookingsOf(ana), await positions(ana)], [[], [1]]);
});

test('nobody waits for what they could never be given', async () => {
  const { ana, ben, lead, london, singaporeDesk, join } = await soldOut(WEDNESDAY);
  await closeSite(server, london, THURSDAY);
  await ok(askOff(ana, FRIDAY));
  await ok(ben.book(singaporeDesk, during(WEDNESDAY, '01:00', '08:00')));
  await refused(join(ana, during(MONDAY)), 422, 'in_the_past');
  await refused(join(ana, during('2027-02-10')), 422, 'beyond_window');
  await refused(join(ana, during(THURSDAY)), 422, 'site_closed');
  await refused(join(ana, during(FRIDAY)), 422, 'day_off');
  await refused(join(ana, during(WEDNESDAY, '17:00', '09:00')), 400, 'invalid');
  await ok(askOff(ana, WEDNESDAY, { half: 'morning' }));
  await refused(join(ana), 422, 'day_off');
  await refused(join(lead), 422, 'second_desk');
  await refused(join(ben), 422, 'booked_elsewhere');
});
