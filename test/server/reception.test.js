import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASS_LENGTH } from '@hereabouts/domain/schemas/entry';
import { ok, refused } from '../support/client.js';
import { TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { frontDesk } from '../support/gate.js';
import { plainPicture } from '../support/pictures.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { closeSite } from '../support/usualWeek.js';

const server = await serverPerFile();
const names = ({ items }) => items.map(({ name }) => name);

test("a gate key opens its own site's reception and photos, and nothing else", async () => {
  const company = await server.company();
  const { ana, london, singapore } = company;
  const desk = await frontDesk(server, company);
  const { keyName, sites } = await ok(desk.get('/gate'));
  assert.deepEqual([keyName, sites.map(({ id }) => id)], ['Front desk', [london.id]]);
  const { avatarUrl } = await ok(ana.put('/me/photo', await plainPicture().toBuffer()));
  await ok(desk.get(avatarUrl));

  const elsewhere = `/gate/sites/${singapore.id}`;
  await refused(desk.get(`${elsewhere}/people`), 403, 'forbidden');
  await refused(desk.get(`${elsewhere}/roll`), 403, 'forbidden');
  await refused(desk.post(`${elsewhere}/admissions`, { userId: ana.id }), 403, 'forbidden');
  for (const path of ['/people', '/admin/people', '/admin/settings'])
    await refused(desk.get(path), 401, 'signed_out');
});

test('the roll says who is expected, who has arrived and how that is known', async () => {
  const company = await server.company();
  const { ana, ben, cleo, lead, admin, london, desks, room } = company;
  const desk = await frontDesk(server, company);
  for (const person of [ana, cleo]) await ok(person.plan(TUESDAY, 'office', { note: 'Dentist' }));
  await ok(admin.plan(WEDNESDAY, 'office'));
  const { token } = await ok(ana.get('/pass'));
  assert.equal(token.length, PASS_LENGTH);
  await ok(desk.post('/gate/verify', { token, siteId: london.id }));
  const seat = await ok(ben.book(desks[0], during(TUESDAY)));
  const meeting = await ok(lead.book(room, during(TUESDAY), { attendeeIds: [ana.id] }));
  await ok(cleo.put('/preferences', { autoCheckIn: true }));
  await ok(cleo.put(`/arrivals/${london.id}`));
  server.clock.stopAt(at(TUESDAY, '08:50'));
  await ok(ben.post(`/bookings/${seat.id}/check-in`, { qrCode: desks[0].qrCode }));
  await ok(ana.post(`/bookings/${meeting.id}/check-in`, {}));
  await ok(cleo.delete(`/arrivals/${london.id}`));

  const roll = await ok(desk.get(`/gate/sites/${london.id}/roll`));
  assert.deepEqual(
    roll.items.map(({ name, arrivedAt, leftAt, knownBy }) => [name, arrivedAt, leftAt, knownBy]),
    [
      ['Ana Silva', at(TUESDAY, '08:00'), null, ['gate']],
      ['Ben Carter', at(TUESDAY, '08:50'), null, ['scan']],
      ['Cleo Park', at(TUESDAY, '08:00'), at(TUESDAY, '08:50'), ['geofence']],
      ['Lena Fischer', null, null, []],
    ],
  );
  assert.doesNotMatch(JSON.stringify(roll), /Dentist|@|N-01/);

  const list = (query) => ok(desk.get(`/gate/sites/${london.id}/people`, query));
  const awaited = await list({ show: 'awaited' });
  assert.deepEqual(names(awaited), ['Lena Fischer']);
  assert.deepEqual(awaited.counts, { all: 4, arrived: 3, awaited: 1 });
  assert.deepEqual(names(await list({ sort: 'arrival', order: 'desc', limit: 1 })), ['Ben Carter']);
  assert.deepEqual(names(await list({ q: 'park' })), ['Cleo Park']);
  assert.deepEqual(names(await list({ q: 'adam' })), []);
});

test("the roll, and whether the site is closed, go by the site's own date", async () => {
  const { ana, admin, london, singapore } = await server.company();
  await ok(ana.plan(WEDNESDAY, 'office', { siteId: singapore.id }));
  server.clock.stopAt(at(TUESDAY, '23:30'));
  const roll = await ok(admin.get(`/gate/sites/${singapore.id}/roll`));
  assert.deepEqual([roll.date, names(roll)], [WEDNESDAY, ['Ana Silva']]);
  for (const site of [london, singapore]) await closeSite(server, site, TUESDAY);
  const { sites } = await ok(admin.get('/gate'));
  assert.deepEqual(
    sites.map(({ closedToday }) => closedToday),
    ['Repairs', null],
  );
});

test('reception admits an expected person by name, which checks in their desk and is logged', async () => {
  const company = await server.company();
  const { ana, ben, admin, london, desks } = company;
  const desk = await frontDesk(server, company);
  const admit = ({ id }) => ok(desk.post(`/gate/sites/${london.id}/admissions`, { userId: id }));
  const booking = await ok(ana.book(desks[0], during(TUESDAY, '08:10')));

  assert.equal((await admit(ben)).reason, 'no_office_plan');
  assert.equal((await admit(ana)).person.name, 'Ana Silva');
  assert.equal(await ana.stateOf(booking), 'checked_in');
  const { items } = await ok(desk.get(`/gate/sites/${london.id}/roll`));
  assert.deepEqual(
    items.map(({ knownBy }) => knownBy),
    [['reception']],
  );
  const [entry] = (await ok(admin.get('/admin/activity', { q: 'without a pass' }))).items;
  assert.deepEqual(
    [entry.personName, entry.summary],
    ['Ana Silva', 'Without a pass, at Riverside House · Front desk'],
  );
});
