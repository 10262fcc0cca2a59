import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@hereabouts/domain/time';
import { eq } from 'drizzle-orm';
import { sites } from '../../server/db/schema/workplace.js';
import { ok, refused } from '../support/client.js';
import { FRIDAY, MONDAY, START, SUNDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

test('unplanned days are remote and unconfirmed, with the default hours', async () => {
  const { ana } = await server.company();
  await ok(ana.put('/preferences', { defaultStart: '08:30' }));
  const { items } = await ok(ana.get('/day-plans', { from: MONDAY, to: SUNDAY }));
  assert.deepEqual(
    items.map(({ status, confirmed, start, end }) => [status, confirmed, start, end]),
    Array(7).fill(['remote', false, '08:30', '17:00']),
  );
  await refused(ana.put('/preferences', { defaultEnd: '08:00' }), 422, 'empty_range');
});

test('a saved day comes back as it was written', async () => {
  const { ana, london } = await server.company();
  await ok(ana.plan(WEDNESDAY, 'office', { start: '10:00', note: "<b>Dentist'; --</b>" }));
  const { date, status, siteId, start, note, confirmed } = await ana.planOn(WEDNESDAY);
  assert.deepEqual(
    [date, status, siteId, start, note, confirmed],
    [WEDNESDAY, 'office', london.id, '10:00', "<b>Dentist'; --</b>", true],
  );
});

test('an older edit changes nothing, and one from the future counts as now', async () => {
  const { ana } = await server.company();
  const saved = await ok(ana.plan(FRIDAY, 'office', { updatedAt: at(SUNDAY, '12:00') }));
  assert.equal(saved.updatedAt, START);
  assert.equal(
    (await ok(ana.plan(FRIDAY, 'off', { updatedAt: at(TUESDAY, '07:59') }))).status,
    'office',
  );
  server.clock.stopAt(at(TUESDAY, '08:01'));
  assert.equal((await ok(ana.plan(FRIDAY, 'remote'))).status, 'remote');
});

test('with 99 of 100 places taken, one of two people saving at once is told "Site full"', async () => {
  const { ana, ben, crowd } = await server.company({ crowd: 99 });
  await Promise.all(crowd.map((person) => ok(person.plan(WEDNESDAY, 'office'))));
  for (let round = 0; round < 10; round += 1) {
    const replies = await Promise.all([ana, ben].map((person) => person.plan(WEDNESDAY, 'office')));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
    assert.deepEqual(replies.find(({ status }) => status === 409).body.error, {
      code: 'site_full',
      message: 'Site full',
    });
    await Promise.all([ana, ben].map((person) => ok(person.plan(WEDNESDAY, 'remote'))));
  }
});

test('plans and bookings racing for the last places never overfill a site', async () => {
  const { crowd, desks } = await server.company({ crowd: 12, site: { capacity: 3 } });
  for (let round = 0; round < 5; round += 1) {
    const date = addDays(WEDNESDAY, round);
    const replies = await Promise.all(
      crowd.map((person, index) =>
        index % 2 ? person.plan(date, 'office') : person.book(desks[index / 2], during(date)),
      ),
    );
    assert.equal(replies.filter(({ status }) => status === 200).length, 3);
    assert.equal(replies.filter(({ body }) => body.error?.code === 'site_full').length, 9);
  }
});

test('when capacity is lowered, existing plans stay and can be edited', async () => {
  const { ana, ben, cleo, london, desks } = await server.company();
  await Promise.all([ana, ben].map((person) => ok(person.plan(WEDNESDAY, 'office'))));
  await server.db.update(sites).set({ capacity: 1 }).where(eq(sites.id, london.id));
  assert.equal((await ok(ben.plan(WEDNESDAY, 'office', { end: '15:00' }))).end, '15:00');
  await ok(ana.book(desks[0], during(WEDNESDAY)));
  await refused(cleo.plan(WEDNESDAY, 'office'), 409, 'site_full');
  const { items } = await ok(cleo.get('/places-left', { date: WEDNESDAY }));
  assert.equal(items.find(({ siteId }) => siteId === london.id).placesLeft, 0);
});

test('going remote asks first, then cancels the desk and keeps a room that others attend', async () => {
  const { ana, ben, desks, room } = await server.company();
  const desk = await ok(ana.book(desks[0], during(WEDNESDAY)));
  const meeting = await ok(
    ana.book(room, during(WEDNESDAY, '10:00', '11:00'), { attendeeIds: [ben.id] }),
  );
  const asked = await refused(ana.plan(WEDNESDAY, 'remote'), 409, 'confirm_cancellation');
  assert.deepEqual(
    asked.bookings.map(({ id }) => id),
    [desk.id],
  );
  assert.equal((await ana.planOn(WEDNESDAY)).status, 'office');

  await ok(ana.plan(WEDNESDAY, 'remote', { cancelBookings: true }));
  assert.deepEqual([await ana.stateOf(desk), await ana.stateOf(meeting)], ['cancelled', 'booked']);
  await ok(ana.plan(WEDNESDAY, 'off', { cancelBookings: true }));
  assert.equal(await ana.stateOf(meeting), 'cancelled');
});

test('booking at another site asks first, then moves the day there', async () => {
  const { ana, desks, singapore, singaporeDesk } = await server.company();
  const first = await ok(ana.book(desks[0], during(WEDNESDAY)));
  const range = during(WEDNESDAY, '01:00', '10:00');
  await refused(ana.book(singaporeDesk, range), 409, 'confirm_cancellation');
  await ok(ana.book(singaporeDesk, range, { cancelBookings: true }));
  assert.equal(await ana.stateOf(first), 'cancelled');
  assert.equal((await ana.planOn(WEDNESDAY)).siteId, singapore.id);
});

test('a move to a full site loses no booking', async () => {
  const { ana, singaporeDesk } = await server.company({ site: { capacity: 0 } });
  const booking = await ok(ana.book(singaporeDesk, during(WEDNESDAY, '01:00', '09:00')));
  await refused(ana.plan(WEDNESDAY, 'office', { cancelBookings: true }), 409, 'site_full');
  assert.equal(await ana.stateOf(booking), 'booked');
});

test('a malformed plan names the field at fault', async () => {
  const { ana } = await server.company();
  const faults = {
    date: '2027-02-30',
    end: '08:00',
    siteId: null,
    start: '9am',
    note: 'a\0b',
    status: 'beach',
  };
  for (const [field, value] of Object.entries(faults)) {
    const { fields } = await refused(
      ana.plan(WEDNESDAY, 'office', { [field]: value }),
      400,
      'invalid',
    );
    assert.ok(fields[field], `${field} is not named in ${JSON.stringify(fields)}`);
  }
});

test('preferences that are changed at once are all kept', async () => {
  const { ana } = await server.company();
  const wanted = {
    autoCheckIn: true,
    notifyReminders: false,
    notifyChanges: false,
    defaultEnd: '18:00',
  };
  await Promise.all(
    Object.entries(wanted).map(([key, value]) => ok(ana.put('/preferences', { [key]: value }))),
  );
  const stored = await ok(ana.get('/preferences'));
  assert.deepEqual(stored, { ...stored, ...wanted });
});
