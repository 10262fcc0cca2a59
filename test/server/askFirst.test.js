import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { WEDNESDAY, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

test('a removal that asks first says what it would cancel, and changes nothing', async () => {
  const { admin, ana, london, floor, desks } = await server.company();
  const body = { askFirst: true, cancelBookings: true };
  async function expectCost(count) {
    for (const call of [
      admin.delete(`/admin/sites/${london.id}`, body),
      admin.delete(`/admin/floors/${floor.id}`, body),
      admin.delete(`/admin/floors/${floor.id}/spaces`, { ...body, ids: [desks[0].id] }),
      admin.post(`/admin/people/${ana.id}/deactivate`, body),
    ]) {
      assert.equal((await refused(call, 409, 'confirm_cancellation')).bookings.length, count);
    }
  }
  await expectCost(0);
  const booking = await ok(ana.book(desks[0], during(WEDNESDAY)));
  await expectCost(1);
  assert.equal(await ana.stateOf(booking), 'booked');
});
