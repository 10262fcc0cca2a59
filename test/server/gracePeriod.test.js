import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../support/client.js';
import { TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { agreeTo, titlesToldTo } from '../support/layout.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

test('a shorter grace period asks before it costs anyone a booking, and warns those who are due', async () => {
  const { admin, ana, ben, cleo, lead, desks, london } = await server.company();
  const edit = (body) => admin.patch(`/admin/sites/${london.id}`, body);
  const late = await ok(ana.book(desks[0], during(TUESDAY, '09:00')));
  const seated = await ok(ben.book(desks[1], during(TUESDAY, '09:00')));
  const due = await ok(cleo.book(desks[2], during(TUESDAY, '09:15')));
  await ok(lead.book(desks[3], during(WEDNESDAY)));
  await ok(edit({ policy: { checkInGraceMin: 25 } }));
  server.clock.stopAt(at(TUESDAY, '09:20'));
  await ok(ben.post(`/bookings/${seated.id}/check-in`));

  const affected = await agreeTo(edit, { policy: { checkInGraceMin: 10 } });
  assert.deepEqual(affected, { people: 1, bookings: 1, officeDays: 0 });
  assert.deepEqual(
    [await ana.stateOf(late), await ben.stateOf(seated), await cleo.stateOf(due)],
    ['cancelled', 'checked_in', 'booked'],
  );
  assert.deepEqual(
    await Promise.all([ana, ben, cleo, lead].map((person) => titlesToldTo(server, person))),
    [['Your booking was cancelled'], [], ['Check in by 09:25'], []],
  );
});
