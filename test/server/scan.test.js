import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

function scanAt(time, person, { qrCode }) {
  server.clock.stopAt(at(TUESDAY, time));
  return person.post('/check-ins', { qrCode });
}

test('a label finds its booking among several, for an attendee too', async () => {
  const { ana, ben, desks, room } = await server.company();
  const desk = await ok(ana.book(desks[0], during(TUESDAY)));
  await ok(ana.book(desks[0], during(WEDNESDAY)));
  const meeting = await ok(ben.book(room, during(TUESDAY), { attendeeIds: [ana.id] }));
  for (const [space, booking] of [
    [desks[0], desk],
    [desks[0], desk],
    [room, meeting],
  ]) {
    const { id, state, checkInMethod } = await ok(scanAt('08:50', ana, space));
    assert.deepEqual([id, state, checkInMethod], [booking.id, 'checked_in', 'scan']);
  }
});

test('each scan that cannot check in says why', async () => {
  const { ana, admin, desks, room, floor } = await server.company();
  await ok(ana.book(desks[0], during(TUESDAY)));
  await ok(ana.book(desks[1], during(WEDNESDAY)));
  await refused(scanAt('08:44', ana, desks[0]), 422, 'too_early');
  const { message } = await refused(scanAt('08:50', ana, desks[1]), 422, 'wrong_space');
  assert.equal(message, 'This is Desk N-02. You booked Desk N-01.');
  await refused(scanAt('08:50', ana, room), 422, 'not_booked');
  await refused(scanAt('08:50', admin, desks[0]), 422, 'not_booked');
  await refused(scanAt('08:50', ana, (await server.company()).desks[0]), 422, 'unknown_code');
  await ok(admin.delete(`/admin/floors/${floor.id}/spaces`, { ids: [desks[2].id] }));
  await refused(scanAt('08:50', ana, desks[2]), 422, 'unknown_code');
  await refused(scanAt('09:31', ana, desks[0]), 422, 'too_late');
  await server.runJobs();
  await refused(scanAt('09:40', ana, desks[0]), 422, 'too_late');

  const again = await ok(ana.book(desks[0], during(TUESDAY)));
  assert.equal((await ok(scanAt('09:41', ana, desks[0]))).id, again.id);
});
