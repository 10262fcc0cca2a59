import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, shift } from '@hereabouts/domain/time';
import { eq } from 'drizzle-orm';
import { deviceTokens, notices } from '../../server/db/schema/notices.js';
import { mailNotices } from '../../server/services/notices/mail.js';
import { ok, refused } from '../support/client.js';
import { FRIDAY, START, TUESDAY, WEDNESDAY, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { connect, next } from '../support/sockets.js';
import { askOff } from '../support/timeOff.js';

const server = await serverPerFile({ environment: { LOG_LEVEL: 'silent' } });
const { mailTo, trouble } = server.mailCatcher;
const MADE = 'A booking was made for you';

async function subjectsTo({ email }) {
  await server.settled();
  return mailTo(email).map(({ subject }) => subject);
}

const invite = ({ ben, room }, ...guests) =>
  ok(
    ben.book(room, during(WEDNESDAY, '10:00', '11:00'), {
      attendeeIds: guests.map(({ id }) => id),
    }),
  );

test('the inbox lists the newest first, and Home counts what is unread', async () => {
  const company = await server.company();
  const { ana, ben } = company;
  const meeting = await invite(company, ana);
  await ok(ben.post(`/bookings/${meeting.id}/cancel`));

  const { items, unread } = await ok(ana.get('/notices'));
  assert.deepEqual(
    items.map(({ title }) => title),
    ['Your booking was cancelled', MADE],
  );
  assert.equal(unread, 2);
  await refused(ben.post(`/notices/${items[0].id}/read`), 404, 'not_found');
  await ok(ben.post('/notices/read'));
  assert.deepEqual(await ok(ana.post(`/notices/${items[0].id}/read`)), { unread: 1 });
  assert.equal((await ok(ana.get('/today'))).unreadNotices, 1);
  assert.deepEqual(await ok(ana.post('/notices/read')), { unread: 0 });

  server.clock.stopAt(shift(START, 91 * DAY));
  await server.runJobs();
  assert.equal(await server.db.$count(notices, eq(notices.userId, ana.id)), 0);
});

test('bookings by others and time off go by mail, and a check-in does not', async () => {
  const company = await server.company();
  const { ana, ben, lead, admin, desks } = company;
  const meeting = await invite(company, ana);
  assert.deepEqual(await subjectsTo(ana), [MADE]);
  assert.ok(mailTo(ana.email)[0].text.includes(`hereabouts://bookings/${meeting.id}`));

  const request = await ok(askOff(ana, FRIDAY));
  await ok(lead.post(`/time-off/${request.id}/approve`));
  const desk = await ok(ben.book(desks[0], during(TUESDAY, '08:00')));
  await ok(admin.post(`/bookings/${desk.id}/check-in`, {}));
  assert.deepEqual(await subjectsTo(ana), ['Your time off was approved', MADE]);
  assert.equal((await subjectsTo(lead)).length, 1);
  assert.deepEqual(await subjectsTo(ben), []);
  assert.equal((await ok(ben.get('/notices'))).unread, 1);
});

test('a long mail outage loses nothing, and each mail then goes once', async () => {
  const company = await server.company();
  trouble.down = true;
  await invite(company, company.ana);
  assert.deepEqual(await subjectsTo(company.ana), []);
  for (let hours = 1; hours <= 32; hours += 1) {
    await mailNotices(server.deps);
    server.clock.stopAt(shift(START, hours * HOUR));
  }
  trouble.down = false;
  await Promise.all([1, 2, 3].map(() => mailNotices(server.deps)));
  assert.deepEqual(await subjectsTo(company.ana), [MADE]);
});

test('addresses that are refused hold up nobody else, and are tried again', async () => {
  const company = await server.company({ crowd: 20, adjust: ({ room }) => (room.capacity = 30) });
  for (const { email } of company.crowd) trouble.unknownAddresses.add(email);
  await invite(company, ...company.crowd, company.ana);
  assert.deepEqual(await subjectsTo(company.ana), [MADE]);
  assert.deepEqual(await subjectsTo(company.crowd[0]), []);

  trouble.unknownAddresses.clear();
  server.clock.stopAt(shift(START, HOUR));
  await server.runJobs();
  assert.deepEqual(await subjectsTo(company.crowd[0]), [MADE]);
});

test("a notice is pushed to its own person's devices, unless they switched that off", async (t) => {
  const company = await server.company();
  const { ana, ben, cleo } = company;
  const socket = await connect(t, server.url, ana);
  const device = { pushToken: await socket.emitWithAck('register'), platform: 'ios' };
  for (const person of [ana, ana, cleo]) await ok(person.post('/device-tokens', device));
  const first = next(socket, 'notice');

  await ok(ana.put('/preferences', { notifyChanges: false }));
  const meeting = await invite(company, ana, cleo);
  assert.deepEqual(await subjectsTo(ana), [MADE]);
  await ok(ana.put('/preferences', { notifyChanges: true }));
  await ok(ben.post(`/bookings/${meeting.id}/cancel`));
  const { title, link } = await first;
  assert.deepEqual([title, link], ['Your booking was cancelled', `/bookings/${meeting.id}`]);

  await ok(ana.post('/auth/sign-out'));
  assert.equal(await server.db.$count(deviceTokens, eq(deviceTokens.userId, ana.id)), 0);
});

test('mail that is still waiting is not sent to someone who has been deactivated', async () => {
  const company = await server.company();
  const { ana, admin } = company;
  trouble.down = true;
  await invite(company, ana);
  await ok(admin.post(`/admin/people/${ana.id}/deactivate`));
  await server.settled();
  trouble.down = false;
  server.clock.stopAt(shift(START, HOUR));
  await mailNotices(server.deps);
  assert.deepEqual(await subjectsTo(ana), []);
});
