import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { addDays } from '@hereabouts/domain/time';
import { setSubscription } from '../../server/services/organisations.js';
import { fillUsualWeeks } from '../../server/services/usualWeek/fill.js';
import { ok, refused } from '../support/client.js';
import { FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { askOff } from '../support/timeOff.js';
import {
  bookingsOf,
  closeSite,
  noticesOf,
  officeOn,
  onlyDesks,
  remoteOn,
  setUsualWeek,
  waitsOf,
} from '../support/usualWeek.js';

const server = await serverPerFile();
afterEach(server.forgetEveryone);
const EVERY_DAY = [1, 2, 3, 4, 5];

const deskDates = async (person) => (await bookingsOf(person)).map(({ date }) => date);
const weekAfter = (date) => addDays(date, 7);

async function runJobsAt(date, time = '00:01') {
  await server.settled();
  server.clock.stopAt(at(date, time));
  await server.runJobs();
}

test('a usual week fills the booking window at once, and each day as the window moves', async () => {
  const { ana, london } = await server.company();
  const days = [...remoteOn([1]), ...officeOn(london, [3], { start: '08:30' })];
  const saved = await setUsualWeek(ana, days, false);
  assert.deepEqual(saved, {
    autoBook: false,
    paused: false,
    days: [{ ...days[0], siteId: null }, days[1]],
  });
  assert.deepEqual(await ok(ana.get('/usual-week')), saved);

  const filled = async () =>
    (await ok(ana.get('/day-plans', { from: MONDAY, to: '2027-02-28' }))).items
      .filter(({ confirmed }) => confirmed)
      .map(({ date, status, start }) => `${date.slice(8)} ${status} ${start}`);
  const atOnce = ['13 office 08:30', '18 remote 09:00', '20 office 08:30', '25 remote 09:00'];
  assert.deepEqual(await filled(), atOnce);
  await runJobsAt(WEDNESDAY);
  assert.deepEqual(await filled(), [...atOnce, '27 office 08:30']);
  assert.deepEqual(await bookingsOf(ana), []);
});

test('it books the best suggestion, nearest days first, leaves two bookings free and says nothing', async () => {
  const { ana, london, desks, room } = await server.company({
    policy: { maxActiveBookingsPerUser: 5 },
  });
  await ok(ana.put('/preferences', { deskFeatures: ['Window'] }));
  await setUsualWeek(ana, officeOn(london, EVERY_DAY));
  const booked = await bookingsOf(ana);
  assert.deepEqual(
    booked.map(({ date, spaceId }) => [date, spaceId]),
    [TUESDAY, WEDNESDAY, THURSDAY].map((date) => [date, desks[3].id]),
  );
  assert.deepEqual(await noticesOf(ana), []);

  server.clock.stopAt(at(TUESDAY, '09:00'));
  await ok(ana.post(`/bookings/${booked[0].id}/check-in`));
  await runJobsAt(WEDNESDAY);
  assert.deepEqual(await deskDates(ana), [WEDNESDAY, THURSDAY, FRIDAY]);
  for (const date of [WEDNESDAY, THURSDAY]) await ok(ana.book(room, during(date)));
});

test('someone with an assigned desk gets that one, and nobody else does', async () => {
  const { ana, ben, london, desks } = await server.company({
    adjust(company) {
      onlyDesks(2)(company);
      company.desks[1].assignedUserId = company.ana.id;
    },
  });
  await ok(ana.put('/preferences', { deskFeatures: ['Two screens'] }));
  for (const [person, desk] of [
    [ana, desks[1]],
    [ben, desks[0]],
  ]) {
    await setUsualWeek(person, officeOn(london, [3]));
    assert.equal((await bookingsOf(person))[0].spaceId, desk.id);
  }
});

test('London 09:00 is 09:00Z on 23 March and 08:00Z on 30 March', async () => {
  server.clock.stopAt(at('2027-03-22', '12:00'));
  const { ana, london } = await server.company();
  await setUsualWeek(ana, officeOn(london, [2]));
  assert.deepEqual(
    (await bookingsOf(ana)).map(({ startAt }) => startAt),
    [at('2027-03-23', '09:00'), at('2027-03-30', '08:00')],
  );
});

test('a site in another zone moves its window at its own midnight', async () => {
  const { ana, singapore } = await server.company();
  await setUsualWeek(ana, officeOn(singapore, [3]));
  await runJobsAt(TUESDAY, '15:59');
  assert.equal((await bookingsOf(ana)).length, 2);
  await runJobsAt(TUESDAY, '16:00');
  assert.equal((await bookingsOf(ana))[2].startAt, at('2027-01-27', '01:00'));
});

test('it leaves an edited day, time off and a closed day alone, and works round a half day', async () => {
  const { ana, london } = await server.company({ policy: { maxDaysAhead: 6 } });
  await ok(ana.plan(TUESDAY, 'remote'));
  const leave = await ok(askOff(ana, WEDNESDAY));
  await closeSite(server, london, THURSDAY);
  await ok(
    ana.post('/time-off', {
      startDate: FRIDAY,
      endDate: FRIDAY,
      type: 'other',
      halfDay: true,
      half: 'morning',
    }),
  );
  await setUsualWeek(ana, officeOn(london, [2, 3, 4, 5]));
  assert.equal((await ana.planOn(TUESDAY)).status, 'remote');
  assert.equal((await ana.planOn(WEDNESDAY)).status, 'off');
  assert.equal((await ana.planOn(THURSDAY)).confirmed, false);
  assert.deepEqual(
    (await bookingsOf(ana)).map(({ startAt }) => startAt),
    [at(FRIDAY, '13:00')],
  );
  assert.deepEqual(await waitsOf(ana), []);

  await ok(ana.post(`/time-off/${leave.id}/cancel`));
  await server.settled();
  assert.deepEqual(await deskDates(ana), [WEDNESDAY, FRIDAY]);
});

test("a plan that it filled loses to the person's own edit, however old", async () => {
  const { ana, london } = await server.company();
  await setUsualWeek(ana, officeOn(london, [4]), false);
  await ok(ana.plan(THURSDAY, 'remote', { updatedAt: at(MONDAY, '07:00') }));
  await runJobsAt(WEDNESDAY);
  assert.equal((await ana.planOn(THURSDAY)).status, 'remote');
});

test('it never rebooks a desk that was cancelled, moved to another day or released', async () => {
  const { ana, london } = await server.company({ policy: { maxDaysAhead: 4 } });
  const days = officeOn(london, [2, 3, 4]);
  await setUsualWeek(ana, days);
  const [, wednesday, thursday] = await bookingsOf(ana);
  await ok(ana.post(`/bookings/${wednesday.id}/cancel`));
  await ok(ana.patch(`/bookings/${thursday.id}`, during(FRIDAY)));
  await runJobsAt(TUESDAY, '09:35');
  await setUsualWeek(ana, []);
  await setUsualWeek(ana, days);
  await runJobsAt(WEDNESDAY);
  assert.deepEqual(await deskDates(ana), [FRIDAY]);
});

test('changing it updates only the days that it filled', async () => {
  const { ana, london, room } = await server.company();
  await setUsualWeek(ana, officeOn(london, [3, 4, 5]));
  const [first] = await bookingsOf(ana);
  await ok(ana.plan(THURSDAY, 'office', { note: 'Demo' }));
  await ok(ana.book(room, during(FRIDAY, '10:00', '11:00')));

  await setUsualWeek(ana, [...officeOn(london, [3], { start: '10:00' }), ...remoteOn([4])]);
  const [moved] = await bookingsOf(ana);
  assert.deepEqual([moved.id, moved.startAt], [first.id, at(WEDNESDAY, '10:00')]);
  assert.deepEqual(await deskDates(ana), [
    WEDNESDAY,
    THURSDAY,
    FRIDAY,
    FRIDAY,
    weekAfter(WEDNESDAY),
  ]);
  assert.equal((await ana.planOn(THURSDAY)).note, 'Demo');
  const [thursday, friday] = await Promise.all([THURSDAY, FRIDAY].map(weekAfter).map(ana.planOn));
  assert.deepEqual(
    [thursday.status, thursday.confirmed, friday.confirmed],
    ['remote', true, false],
  );

  await setUsualWeek(ana, officeOn(london, [5]));
  assert.equal((await deskDates(ana)).at(-1), weekAfter(FRIDAY));
  assert.deepEqual(await noticesOf(ana), []);
});

test('changing it leaves a day that has begun as it is', async () => {
  const { ana, london } = await server.company({ policy: { maxDaysAhead: 1 } });
  await setUsualWeek(ana, officeOn(london, [2, 3]));
  server.clock.stopAt(at(TUESDAY, '09:00'));
  await setUsualWeek(ana, remoteOn([2, 3]));
  assert.deepEqual(await deskDates(ana), [TUESDAY]);
});

test('when someone else cancels its desk, it finds another', async () => {
  const { ana, admin, london } = await server.company({ policy: { maxDaysAhead: 1 } });
  await setUsualWeek(ana, officeOn(london, [3]));
  await ok(admin.post(`/admin/bookings/${(await bookingsOf(ana))[0].id}/cancel`));
  await server.settled();
  assert.deepEqual(await deskDates(ana), [WEDNESDAY]);
});

test('when desks are scarce, whoever missed out last goes first', async () => {
  const { ana, ben, london } = await server.company({
    adjust: onlyDesks(1),
    policy: { maxDaysAhead: 1 },
  });
  for (const person of [ana, ben]) await setUsualWeek(person, officeOn(london, [3, 4, 5, 6]));
  for (const [date, seated, waiting] of [
    [WEDNESDAY, ana, ben],
    [THURSDAY, ben, ana],
    [FRIDAY, ana, ben],
    [addDays(FRIDAY, 1), ben, ana],
  ]) {
    assert.equal((await deskDates(seated)).at(-1), date);
    assert.equal((await waitsOf(waiting)).at(-1).date, date);
    await runJobsAt(date);
  }
});

test('someone who can book further ahead does not take the desk of one whose turn it is', async () => {
  const { ana, ben, cleo, london, desks } = await server.company({
    adjust: onlyDesks(1),
    policy: { maxDaysAhead: 2, maxActiveBookingsPerUser: 3 },
  });
  await ok(cleo.book(desks[0], during(WEDNESDAY)));
  await setUsualWeek(ana, officeOn(london, [3, 5]));
  await setUsualWeek(ben, officeOn(london, [5]));
  for (const date of [WEDNESDAY, THURSDAY]) await runJobsAt(date);
  assert.deepEqual([await deskDates(ana), await deskDates(ben)], [[FRIDAY], []]);
});

test('at a full site it waits for a place, until the person leaves the line', async () => {
  const { ana, ben, london } = await server.company({
    site: { capacity: 1 },
    policy: { maxDaysAhead: 3 },
  });
  for (const date of [THURSDAY, FRIDAY]) await ok(ben.plan(date, 'office'));
  await setUsualWeek(ana, officeOn(london, [4, 5]));
  await ok(ana.delete(`/waitlist/${(await waitsOf(ana))[1].id}`));
  for (const date of [THURSDAY, FRIDAY]) await ok(ben.plan(date, 'remote'));
  await runJobsAt(WEDNESDAY);
  assert.deepEqual(await deskDates(ana), [THURSDAY]);
  assert.equal((await ana.planOn(FRIDAY)).confirmed, false);
});

test('three no-shows in a row pause it and free its desks, and saving resumes it', async () => {
  const { ana, ben, london } = await server.company();
  const days = officeOn(london, EVERY_DAY);
  for (const person of [ana, ben]) await setUsualWeek(person, days);
  const isPaused = async (person) => (await ok(person.get('/today'))).usualWeekPaused;
  await runJobsAt(TUESDAY, '09:35');
  server.clock.stopAt(at(WEDNESDAY, '09:00'));
  await ok(ben.post(`/bookings/${(await bookingsOf(ben))[0].id}/check-in`));
  await runJobsAt(WEDNESDAY, '09:35');
  assert.equal(await isPaused(ana), false);
  for (const date of [THURSDAY, FRIDAY]) {
    await runJobsAt(date, '09:35');
    assert.deepEqual([await isPaused(ana), await isPaused(ben)], [true, false]);
    assert.deepEqual(await bookingsOf(ana), []);
  }
  assert.equal((await noticesOf(ana, 'usual_week.paused')).length, 1);

  await setUsualWeek(ana, days);
  await runJobsAt(weekAfter(MONDAY), '09:35');
  assert.equal(await isPaused(ana), false);
  assert.equal((await bookingsOf(ana)).length, 8);
});

test('no-shows at desks that were booked by hand do not pause it', async () => {
  const { ana, desks, london } = await server.company();
  await setUsualWeek(ana, officeOn(london, EVERY_DAY), false);
  const dates = [TUESDAY, WEDNESDAY, THURSDAY];
  for (const date of dates) await ok(ana.book(desks[0], during(date)));
  await runJobsAt(THURSDAY, '09:35');
  assert.deepEqual([await deskDates(ana), (await ok(ana.get('/usual-week'))).paused], [[], false]);
});

test('it fills nothing while the subscription is off', async () => {
  const { ana, london, domain } = await server.company({ policy: { maxDaysAhead: 1 } });
  await setUsualWeek(ana, officeOn(london, [4]));
  await setSubscription(server.deps, domain, false);
  await runJobsAt(WEDNESDAY);
  await setSubscription(server.deps, domain, true);
  assert.deepEqual(await deskDates(ana), []);
  await runJobsAt(WEDNESDAY);
  assert.deepEqual(await deskDates(ana), [THURSDAY]);
});

test("an admin's release is a no-show only once check-in has closed", async () => {
  const { ana, admin, london } = await server.company();
  await setUsualWeek(ana, officeOn(london, EVERY_DAY));
  for (const [date, time] of [
    [TUESDAY, '09:29'],
    [WEDNESDAY, '09:30'],
  ]) {
    await server.settled();
    server.clock.stopAt(at(date, time));
    await ok(admin.post(`/admin/bookings/${(await bookingsOf(ana))[0].id}/release`));
  }
  await runJobsAt(THURSDAY, '09:35');
  assert.equal((await ok(ana.get('/usual-week'))).paused, false);
  const { noShows } = await ok(admin.get('/admin/overview', { from: TUESDAY, to: THURSDAY }));
  assert.deepEqual(noShows, [{ type: 'desk', due: 2, missed: 2 }]);
});

test('several runs at once give each person one desk or one turn', async () => {
  const { crowd, london } = await server.company({ crowd: 10, policy: { maxDaysAhead: 1 } });
  await Promise.all(crowd.map((person) => setUsualWeek(person, officeOn(london, [4]))));
  server.clock.stopAt(at(WEDNESDAY, '00:01'));
  await Promise.all([1, 2, 3].map(() => fillUsualWeeks(server.deps)));
  const desks = (await Promise.all(crowd.map(bookingsOf))).flat();
  const waits = (await Promise.all(crowd.map(waitsOf))).flat();
  assert.equal(new Set(desks.map(({ ownerId }) => ownerId)).size, 6);
  assert.deepEqual(waits.map(({ position }) => position).sort(), [1, 2, 3, 4]);
});

test("deactivation ends a person's usual week and their waiting", async () => {
  const { ana, ben, admin, london } = await server.company({ site: { capacity: 1 } });
  await ok(ben.plan(THURSDAY, 'office'));
  await setUsualWeek(ana, officeOn(london, [3, 4]));
  await ok(admin.post(`/admin/people/${ana.id}/deactivate`, { cancelBookings: true }));
  await ok(ben.plan(THURSDAY, 'remote'));
  await runJobsAt(WEDNESDAY);
  for (const date of [THURSDAY, addDays(WEDNESDAY, 14)]) await ok(ben.plan(date, 'office'));
});

test('a malformed week is refused, and the stored one stays', async () => {
  const { ana, london } = await server.company();
  const saved = await setUsualWeek(ana, remoteOn([1]));
  for (const days of [
    remoteOn([1, 1]),
    remoteOn([0]),
    officeOn({}, [2]),
    officeOn(london, [2], { end: '08:00' }),
  ]) {
    await refused(ana.put('/usual-week', { autoBook: true, days }), 400, 'invalid');
  }
  assert.deepEqual(await ok(ana.get('/usual-week')), saved);
});

test('once a crowd has saved usual weeks in a day, later desks wait for midnight, and it says so', async () => {
  const { ana, crowd, london } = await server.company({ crowd: 50, policy: { maxDaysAhead: 7 } });
  await Promise.all(crowd.map((person) => setUsualWeek(person, [])));
  const saved = await ok(
    ana.put('/usual-week', { autoBook: true, days: officeOn(london, [1, 3]) }),
  );
  assert.equal(saved.moreDesksAtMidnight, true);
  assert.equal((await bookingsOf(ana)).length, 1);
  server.clock.stopAt(at(WEDNESDAY, '00:00'));
  await server.runJobs();
  assert.equal((await bookingsOf(ana)).length, 3);
});
