import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { notices } from '../../server/db/schema/notices.js';
import { ok, refused } from '../support/client.js';
import { TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();
const itIs = (time) => server.clock.stopAt(at(TUESDAY, time));

async function anaHasADesk() {
  const company = await server.company();
  const { id } = await ok(company.ana.book(company.desks[0], during(TUESDAY)));
  return { ...company, act: (action) => company.admin.post(`/admin/bookings/${id}/${action}`) };
}

for (const [action, state, title] of [
  ['check-in', 'checked_in', 'You were checked in'],
  ['release', 'released', 'Your desk was released'],
  ['cancel', 'cancelled', 'Your booking was cancelled'],
]) {
  test(`an admin's ${action} is logged and the owner told, once however often it is sent`, async () => {
    const { act, ana, admin } = await anaHasADesk();
    itIs('09:05');
    const replies = await Promise.all([ok(act(action)), ok(act(action))]);
    assert.deepEqual(
      replies.map((booking) => booking.state),
      [state, state],
    );
    const told = await server.db.select().from(notices).where(eq(notices.userId, ana.id));
    assert.deepEqual(
      told.map((notice) => notice.title),
      [title],
    );
    assert.match(told[0].body, /By Adam Novak/);
    const { items } = await ok(admin.get('/admin/activity', { area: 'admin' }));
    assert.deepEqual(
      items.map((entry) => [entry.action, entry.actorName, entry.personName]),
      [[`booking.${state}`, 'Adam Novak', 'Ana Silva']],
    );
  });
}

test('only a due booking is released, and its desk is then free', async () => {
  const { act, ben, desks } = await anaHasADesk();
  await refused(act('release'), 422, 'too_early');
  await refused(act('check-in'), 422, 'too_early');
  itIs('09:31');
  await refused(act('check-in'), 422, 'too_late');
  await ok(act('release'));
  await refused(act('cancel'), 422, 'booking_over');
  await ok(ben.book(desks[0], during(TUESDAY)));
});

test('someone who has checked in is not released, and cancelling ends their booking from now', async () => {
  const { act } = await anaHasADesk();
  itIs('09:10');
  assert.equal((await ok(act('check-in'))).checkInMethod, 'admin');
  await refused(act('release'), 422, 'checked_in');
  const { state, endAt } = await ok(act('cancel'));
  assert.deepEqual([state, endAt], ['completed', at(TUESDAY, '09:10')]);
});

test('bookings are found by person, space, site, date and whether they are due', async () => {
  const { act, admin, ben, cleo, room, singapore, singaporeDesk } = await anaHasADesk();
  await ok(ben.book(room, during(TUESDAY, '14:00')));
  await ok(cleo.book(singaporeDesk, during(WEDNESDAY, '01:00', '09:00')));
  const owners = async (query) =>
    (await ok(admin.get('/admin/bookings', query))).items.map(({ owner }) => owner.name);

  assert.deepEqual(await owners(), ['Ana Silva', 'Ben Carter', 'Cleo Park']);
  assert.deepEqual(await owners({ sort: 'space' }), ['Cleo Park', 'Ben Carter', 'Ana Silva']);
  assert.deepEqual(await owners({ q: 'desk n-01' }), ['Ana Silva']);
  assert.deepEqual(await owners({ q: 'CÁRTER' }), ['Ben Carter']);
  assert.deepEqual(await owners({ siteId: singapore.id }), ['Cleo Park']);
  itIs('08:44');
  assert.deepEqual(await owners({ show: 'due' }), []);
  itIs('08:45');
  assert.deepEqual(await owners({ show: 'due' }), ['Ana Silva']);
  await ok(act('release'));
  assert.deepEqual(await owners({ show: 'due' }), []);
  assert.deepEqual(await owners({ show: 'day', date: TUESDAY }), ['Ana Silva', 'Ben Carter']);
});

test('a team block is due and released desk by desk, and cancelled as a whole', async () => {
  const { admin, ana, lead, block } = await server.company({ withBlock: true });
  const { id } = await ok(lead.book(block, during(TUESDAY), { attendeeIds: [ana.id] }));
  itIs('09:00');
  const { items } = await ok(admin.get('/admin/bookings', { show: 'due' }));
  assert.deepEqual(
    items.map(({ space }) => space.type),
    ['desk', 'desk'],
  );
  await refused(admin.post(`/admin/bookings/${id}/release`), 422, 'own_desk_only');
  await ok(admin.post(`/admin/bookings/${id}/cancel`));
  assert.equal((await ok(admin.get('/admin/bookings'))).total, 0);
});
