import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq, sql } from 'drizzle-orm';
import { TABLES } from '../../server/db/personalRows.js';
import { organisations } from '../../server/db/schema/organisations.js';
import { readCalendar } from '../support/calendar.js';
import { ok, refused } from '../support/client.js';
import { FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

const issue = async (person) => (await ok(person.post('/calendar-feed'))).path;
const read = (path) => readCalendar(server.url + path);

test('the feed holds bookings, office days and days off, and no note, leave type or name', async () => {
  const { ana, ben, desks, room } = await server.company();
  await ok(ana.plan(TUESDAY, 'office', { note: 'Interview at noon' }));
  await ok(ana.book(desks[0], during(TUESDAY)));
  await ok(ana.plan(WEDNESDAY, 'remote'));
  await ok(ben.book(room, during(WEDNESDAY, '10:00', '11:00'), { attendeeIds: [ana.id] }));
  await ok(ben.book(desks[1], during(WEDNESDAY)));
  const half = { halfDay: true, half: 'afternoon', type: 'vacation' };
  await ok(ana.post('/time-off', { startDate: THURSDAY, endDate: THURSDAY, ...half }));
  await ok(ana.post('/time-off', { startDate: FRIDAY, endDate: FRIDAY, type: 'sick' }));

  const { text, events } = await read(await issue(ana));
  assert.deepEqual(
    events.map(({ summary, start, end }) => [summary, start, end]),
    [
      ['Desk N-01', '2027-01-12T09:00:00Z', '2027-01-12T17:00:00Z'],
      ['Harbour', '2027-01-13T10:00:00Z', '2027-01-13T11:00:00Z'],
      ['Office: Riverside House', TUESDAY, WEDNESDAY],
      ['Day off', FRIDAY, '2027-01-16'],
      ['Off from 13:00', THURSDAY, FRIDAY],
    ],
  );
  assert.equal(events[0].location, 'Riverside House, Floor 3, North');
  assert.doesNotMatch(text, /sick|vacation|Interview|Silva|Carter/i);
});

test('a Singapore booking on 12 January at 09:00 starts at 01:00Z', async () => {
  server.clock.stopAt(at(MONDAY, '12:00'));
  const { ana, singaporeDesk } = await server.company();
  await ok(
    ana.book(singaporeDesk, {
      startAt: `${TUESDAY}T09:00:00+08:00`,
      endAt: `${TUESDAY}T17:00:00+08:00`,
    }),
  );
  const [desk, day] = (await read(await issue(ana))).events;
  assert.deepEqual([desk.start, day.start], ['2027-01-12T01:00:00Z', TUESDAY]);
});

test('an edit keeps the id of its event, and what is cancelled leaves the feed', async () => {
  const { ana, desks } = await server.company();
  const path = await issue(ana);
  const { id } = await ok(ana.book(desks[0], during(WEDNESDAY)));
  const [desk, day] = (await read(path)).events;
  await ok(ana.patch(`/bookings/${id}`, { spaceId: desks[1].id, ...during(WEDNESDAY, '10:00') }));
  assert.deepEqual((await read(path)).events, [
    { ...desk, summary: 'Desk N-02', start: '2027-01-13T10:00:00Z' },
    day,
  ]);
  await ok(ana.plan(WEDNESDAY, 'off', { cancelBookings: true }));
  assert.deepEqual((await read(path)).events, [{ ...day, summary: 'Day off', location: null }]);
});

test('a released desk leaves the feed, and its office day stays', async () => {
  const { ana, admin, desks } = await server.company();
  const { id } = await ok(ana.book(desks[0], during(TUESDAY, '08:00')));
  await ok(admin.post(`/admin/bookings/${id}/release`));
  const { events } = await read(await issue(ana));
  assert.deepEqual(
    events.map(({ summary }) => summary),
    ['Office: Riverside House'],
  );
});

test("a space's name stays text, whatever it holds", async () => {
  const name = `Zoë's; desk, ${'窓'.repeat(30)}\\\nEND:VEVENT`;
  const { ana, desks } = await server.company({
    adjust: (company) => (company.desks[0].name = name),
  });
  await ok(ana.book(desks[0], during(TUESDAY)));
  const { events } = await read(await issue(ana));
  assert.deepEqual([events.length, events[0].summary], [2, name]);
});

test('an address dies when it is replaced or revoked, with its person, and with the subscription', async () => {
  const { ana, ben, cleo, admin, organisation } = await server.company();
  const isGone = (path) => refused(server.stranger.get(path), 404, 'not_found');
  const [first, second] = [await issue(ana), await issue(ana)];
  await isGone(first);
  await read(second);
  assert.equal((await ok(ana.get('/calendar-feed'))).lastReadAt, at(TUESDAY, '08:00'));
  await ok(ana.delete('/calendar-feed'));
  await isGone(second);
  assert.deepEqual(await ok(ana.get('/calendar-feed')), { active: false });

  const leaver = await issue(ben);
  await ok(admin.post(`/admin/people/${ben.id}/deactivate`));
  await isGone(leaver);
  await ok(admin.post(`/admin/people/${ben.id}/reactivate`));
  await isGone(leaver);

  const lapsed = await issue(cleo);
  await server.db
    .update(organisations)
    .set({ subscriptionActive: false })
    .where(eq(organisations.id, organisation.id));
  await refused(server.stranger.get(lapsed), 403, 'subscription_inactive');
});

test('the secret reaches neither the database nor the log', async (t) => {
  const { ana } = await server.company();
  const logged = t.mock.method(server.deps.logger, 'info');
  const path = await issue(ana);
  await read(path);
  const seen = [
    await ok(ana.get('/calendar-feed')),
    logged.mock.calls.map((call) => call.arguments),
  ];
  for (const table of TABLES)
    seen.push((await server.db.execute(sql`select * from ${table}`)).rows);
  assert.match(JSON.stringify(seen), /calendars\/:secret/);
  assert.ok(!JSON.stringify(seen).includes(path.split('/')[2]));
});
