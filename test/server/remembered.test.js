import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../support/client.js';
import { WEDNESDAY, during } from '../support/dates.js';
import { plainPicture } from '../support/pictures.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

test('every change to the layout shows in the very next search', async () => {
  const { admin, ana, ben, london, floor, desks } = await server.company({
    adjust: (company) => (company.desks[0].assignedUserId = company.ben.id),
  });
  async function shown() {
    const { items } = await ok(ana.get('/spaces', during(WEDNESDAY)));
    return items.find(({ id }) => id === desks[0].id);
  }
  assert.equal((await shown()).available, false);
  await ok(admin.post(`/admin/people/${ben.id}/deactivate`));
  assert.equal((await shown()).available, true);
  await ok(admin.patch(`/admin/floors/${floor.id}`, { name: 'Attic' }));
  assert.equal((await shown()).floorName, 'Attic');
  const booking = await ok(ana.book(desks[0], during(WEDNESDAY)));
  assert.equal((await shown()).ownBookingId, booking.id);
  await ok(admin.delete(`/admin/sites/${london.id}`, { cancelBookings: true }));
  assert.equal(await shown(), undefined);
});

test('every change to a person shows in the very next list of who is in', async () => {
  const { admin, ana, ben, cleo, team, london, desks } = await server.company();
  const shown = async (to = cleo) =>
    (await ok(to.get('/people', { siteId: london.id, date: WEDNESDAY }))).items[0];
  await ok(ana.plan(WEDNESDAY, 'office'));
  assert.equal((await shown()).days[0].zone, null);
  await ok(ana.book(desks[0], during(WEDNESDAY, '09:00', '12:00')));
  assert.equal((await shown()).days[0].zone, 'North');
  const later = await ok(ana.book(desks[1], during(WEDNESDAY, '12:00', '17:00')));
  assert.equal((await shown()).days[0].zone, 'North');
  await ok(ana.patch(`/bookings/${later.id}`, { spaceId: desks[3].id }));
  assert.equal((await shown()).days[0].zone, 'Quiet');
  await ok(
    admin.patch(`/admin/floors/${desks[3].floorId}/spaces`, {
      ids: [desks[3].id],
      changes: { zone: 'Library' },
    }),
  );
  assert.equal((await shown()).days[0].zone, 'Library');
  await ok(ana.post(`/bookings/${later.id}/cancel`));
  assert.equal((await shown()).days[0].zone, 'North');

  await ok(ana.patch('/me', { name: 'Ana Costa' }));
  assert.equal((await shown()).name, 'Ana Costa');
  const { avatarUrl } = await ok(ana.put('/me/photo', await plainPicture().toBuffer()));
  assert.equal((await shown()).avatarUrl, avatarUrl);
  await ok(admin.patch(`/admin/teams/${team.id}`, { name: 'Design' }));
  assert.equal((await shown()).teamName, 'Design');

  await ok(cleo.put(`/favourites/${ana.id}`));
  assert.deepEqual([(await shown()).favourite, (await shown(ben)).favourite], [true, false]);
  await ok(ben.plan(WEDNESDAY, 'office'));
  await ok(ana.plan(WEDNESDAY, 'remote', { cancelBookings: true }));
  assert.equal((await shown()).id, ben.id);
  await ok(ben.plan(WEDNESDAY, 'remote'));
  assert.equal(await shown(), undefined);
});
