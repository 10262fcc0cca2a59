import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mailNotices } from '../../server/services/notices/mail.js';
import { sendReminders } from '../../server/services/notices/reminders.js';
import { setSubscription } from '../../server/services/organisations.js';
import { ok } from '../support/client.js';
import { FRIDAY, THURSDAY, TUESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile({ environment: { LOG_LEVEL: 'silent' } });
const REMINDER = 'Desk N-01 is yours from 09:00';
const WARNING = 'Have you checked in?';

const subjectsTo = ({ email }) => server.mailCatcher.mailTo(email).map(({ subject }) => subject);
const remindersOf = async (person) => (await ok(person.get('/reminders'))).items;

/** Twice at once, as two processes might. */
async function remindAt(time, date = TUESDAY) {
  server.clock.stopAt(at(date, time));
  await Promise.all([sendReminders(server.deps), sendReminders(server.deps)]);
  await server.settled();
}

async function withDeskAtNine() {
  const company = await server.company();
  return { ...company, booking: await ok(company.ana.book(company.desks[0], during(TUESDAY))) };
}

async function scheduleOnPhone(person) {
  const keys = (await remindersOf(person)).map(({ key }) => key);
  await ok(person.put('/reminders/scheduled', { keys }));
}

test('a phone is given a reminder before the start and a warning before release', async () => {
  const { ana, booking } = await withDeskAtNine();
  assert.deepEqual(
    (await remindersOf(ana)).map((each) => [each.title, each.at, each.lateFrom]),
    [
      [REMINDER, at(TUESDAY, '08:50'), booking.startAt],
      [WARNING, at(TUESDAY, '09:25'), booking.startAt],
    ],
  );
});

test('a phone is given no reminder while its owner is on site, and gets them back on leaving', async () => {
  const { ana, london } = await withDeskAtNine();
  await ok(ana.put('/preferences', { autoCheckIn: true }));
  await ok(ana.put(`/arrivals/${london.id}`));
  assert.deepEqual(await remindersOf(ana), []);
  await ok(ana.delete(`/arrivals/${london.id}`));
  assert.equal((await remindersOf(ana)).length, 2);
});

test('with no phone to show them, each is mailed once, on time', async () => {
  const { ana } = await withDeskAtNine();
  await remindAt('08:49');
  assert.deepEqual(subjectsTo(ana), []);
  for (const time of ['08:50', '08:51']) await remindAt(time);
  assert.deepEqual(subjectsTo(ana), [REMINDER]);
  for (const time of ['09:25', '09:26', '09:31']) await remindAt(time);
  assert.deepEqual(subjectsTo(ana), [WARNING, REMINDER]);
});

test('what a phone has scheduled is not mailed, until that phone signs out', async () => {
  const { ana } = await withDeskAtNine();
  await scheduleOnPhone(ana);
  await remindAt('08:50');
  await ok(ana.post('/auth/sign-out'));
  await remindAt('09:25');
  assert.deepEqual(subjectsTo(ana), [WARNING]);
});

test('a phone that has been silent for three days no longer counts as showing them', async () => {
  const { ana, ben, desks } = await server.company();
  for (const [index, person] of [ana, ben].entries()) {
    await ok(person.book(desks[index], during(FRIDAY)));
    await scheduleOnPhone(person);
  }
  server.clock.stopAt(at(THURSDAY, '08:00'));
  await ok(ben.get('/today'));
  await remindAt('08:50', FRIDAY);
  assert.deepEqual([subjectsTo(ana), subjectsTo(ben)], [[REMINDER], []]);
});

test('a booking that moved after the phone last looked is reminded of by mail', async () => {
  const { ana, booking } = await withDeskAtNine();
  await scheduleOnPhone(ana);
  await ok(ana.post(`/bookings/${booking.id}/running-late`, { startAt: booking.startAt }));
  await remindAt('09:20');
  assert.deepEqual(subjectsTo(ana), ['Desk N-01 is yours from 09:30']);
});

test('a check-in takes the reminder out of the inbox, and no warning follows', async () => {
  const { ana, booking } = await withDeskAtNine();
  await remindAt('08:50');
  assert.equal((await ok(ana.get('/notices'))).unread, 1);
  await ok(ana.post(`/bookings/${booking.id}/check-in`, {}));
  await remindAt('09:25');
  assert.deepEqual((await ok(ana.get('/notices'))).items, []);
  assert.deepEqual([await remindersOf(ana), subjectsTo(ana)], [[], [REMINDER]]);
});

test('a reminder that a mail outage held up is not sent late', async () => {
  const { ana } = await withDeskAtNine();
  server.mailCatcher.trouble.down = true;
  for (const time of ['08:50', '09:25']) await remindAt(time);
  server.mailCatcher.trouble.down = false;
  server.clock.stopAt(at(TUESDAY, '09:29'));
  await mailNotices(server.deps);
  assert.deepEqual(subjectsTo(ana), [WARNING]);
});

test('nobody is reminded who switched reminders off, or booked only a moment ago', async () => {
  const { ana, ben, desks } = await withDeskAtNine();
  await ok(ana.put('/preferences', { notifyReminders: false }));
  server.clock.stopAt(at(TUESDAY, '08:55'));
  await ok(ben.book(desks[1], during(TUESDAY)));
  await remindAt('08:56');
  assert.deepEqual([await remindersOf(ana), subjectsTo(ana), subjectsTo(ben)], [[], [], []]);
});

test('nobody is reminded while the subscription is off', async () => {
  const { ana, domain } = await withDeskAtNine();
  await setSubscription(server.deps, domain, false);
  await remindAt('08:50');
  assert.deepEqual(subjectsTo(ana), []);
});

test("a lead is reminded of their own desk, and not of the team block's record", async () => {
  const { lead, ana, block } = await server.company({ withBlock: true });
  await ok(lead.book(block, during(TUESDAY), { attendeeIds: [lead.id, ana.id] }));
  assert.equal((await remindersOf(lead)).length, 2);
  await remindAt('08:50');
  assert.match(subjectsTo(lead).join(), /^Desk \S+ is yours from 09:00$/);
});
