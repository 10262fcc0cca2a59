import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientFor, ok, refused } from '../support/client.js';
import { FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { agreeTo, loggedAbout, titlesToldTo } from '../support/layout.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { bookingsOf, officeOn, setUsualWeek } from '../support/usualWeek.js';

const server = await serverPerFile();
const REWIRING = { startDate: THURSDAY, endDate: FRIDAY, reason: 'Rewiring' };

async function company(options) {
  const made = await server.company(options);
  const path = `/admin/sites/${made.london.id}`;
  return {
    ...made,
    edit: (body) => made.admin.patch(path, body),
    remove: (body) => made.admin.delete(path, body),
    close: (body) => made.admin.post(`${path}/closures`, { ...REWIRING, ...body }),
    reopen: () => made.admin.delete(`${path}/closures/${THURSDAY}`),
  };
}

test("a new site takes the organisation's zone and the usual policy, and reaches the app", async () => {
  const { admin, ana } = await company();
  const { id } = await ok(
    admin.post('/admin/sites', { name: ' Canal\t Works ', policy: { maxHours: '8' } }),
  );
  const { name, timezone, policy } = (await ok(ana.get('/me'))).sites.find(
    (site) => site.id === id,
  );
  assert.deepEqual(
    [name, timezone, policy.maxHours, policy.maxDaysAhead],
    ['Canal Works', 'Europe/London', 8, 14],
  );
  await refused(admin.post('/admin/sites', { name: 'canal works' }), 422, 'duplicate');
});

test('each bad field of a site is named', async () => {
  const { edit } = await company();
  for (const [field, body] of [
    ['name', { name: 'Bell\u0007' }],
    ['timezone', { timezone: 'Europe/Atlantis' }],
    ['capacity', { capacity: '1,200' }],
    ['capacity', { capacity: '' }],
    ['lat', { lat: 91, lng: 0 }],
    ['lng', { lat: 51, lng: '' }],
  ]) {
    assert.deepEqual(Object.keys((await refused(edit(body), 400, 'invalid')).fields), [field]);
  }
});

test('tighter limits hold from now on, leave what is booked alone, and are logged', async () => {
  const { edit, admin, ana, ben, desks } = await company();
  const booking = await ok(ana.book(desks[0], during(FRIDAY)));
  await ok(edit({ name: 'Riverside House', capacity: 1, policy: { maxDaysAhead: 2 } }));
  assert.equal(await ana.stateOf(booking), 'booked');
  await refused(ben.plan(FRIDAY, 'office'), 409, 'site_full');
  await refused(ben.book(desks[1], during(FRIDAY)), 422, 'beyond_window');
  assert.deepEqual(await loggedAbout(admin, 'site'), [
    'site.edited Riverside House: capacity 1 and booking window 2 days',
  ]);
});

test('a new time zone cancels bookings only where their hours would shift', async () => {
  const { edit, ana, desks } = await company();
  const booking = await ok(ana.book(desks[0], during(FRIDAY)));
  await ok(edit({ timezone: 'Europe/Lisbon' }));
  assert.deepEqual(await agreeTo(edit, { timezone: 'Europe/Paris' }), {
    people: 1,
    bookings: 1,
    officeDays: 0,
  });
  assert.equal(await ana.stateOf(booking), 'cancelled');
});

test('closing a site counts and tells its people, and then refuses every way in', async () => {
  const { close, reopen, ana, ben, cleo, lead, desks, room, block, singapore } = await company({
    withBlock: true,
  });
  const before = await ok(ana.book(desks[0], during(WEDNESDAY)));
  const meeting = await ok(ana.book(room, during(THURSDAY), { attendeeIds: [cleo.id] }));
  await ok(ben.plan(THURSDAY, 'office'));
  await ok(ben.plan(FRIDAY, 'office', { note: 'Bring cake', start: '10:00' }));
  assert.deepEqual(await agreeTo(close), { people: 3, bookings: 1, officeDays: 3 });

  assert.deepEqual(
    [await ana.stateOf(before), await ana.stateOf(meeting)],
    ['booked', 'cancelled'],
  );
  const { status, note, start } = await ben.planOn(FRIDAY);
  assert.deepEqual([status, note, start], ['remote', 'Bring cake', '10:00']);
  assert.deepEqual(await titlesToldTo(server, ben), ['Your office days are now remote']);
  assert.ok((await titlesToldTo(server, cleo)).includes('Your booking was cancelled'));

  await refused(ben.plan(FRIDAY, 'office'), 422, 'site_closed');
  await refused(ben.book(desks[1], during(THURSDAY)), 422, 'site_closed');
  await refused(ana.patch(`/bookings/${before.id}`, during(FRIDAY)), 422, 'site_closed');
  await refused(lead.book(block, during(FRIDAY), { attendeeIds: [ben.id] }), 422, 'site_closed');
  await ok(cleo.plan(FRIDAY, 'office', { siteId: singapore.id }));
  await ok(reopen());
  await ok(ben.book(desks[1], during(THURSDAY)));
});

test('a usual week gives up a day that closes, and takes it back when the site reopens', async () => {
  const { close, reopen, ana, london } = await company({ policy: { maxDaysAhead: 5 } });
  await setUsualWeek(ana, officeOn(london, [3, 4]));
  async function deskDates() {
    await server.settled();
    return (await bookingsOf(ana)).map(({ date }) => date);
  }
  await agreeTo(close);
  assert.deepEqual(await deskDates(), [WEDNESDAY]);
  await ok(reopen());
  assert.deepEqual(await deskDates(), [WEDNESDAY, THURSDAY]);
});

test('closed days cannot be past, backwards or closed already', async () => {
  const { close } = await company();
  await ok(close());
  await refused(close({ startDate: FRIDAY }), 422, 'bad_closure');
  await refused(close({ startDate: MONDAY, endDate: MONDAY }), 422, 'bad_closure');
  await refused(close({ endDate: WEDNESDAY }), 400, 'invalid');
});

for (const action of ['close', 'remove']) {
  test(`nobody who plans or books while admins ${action} a site is left there`, async () => {
    const { crowd, desks, [action]: act } = await company({ crowd: 30 });
    const come = (person, index) =>
      index % 5 ? person.plan(FRIDAY, 'office') : person.book(desks[index / 5], during(FRIDAY));
    const inTurn = async (lane) => {
      for (let index = lane; index < crowd.length; index += 6)
        assert.ok((await come(crowd[index], index)).status < 500);
    };
    await Promise.all([ok(act({ cancelBookings: true })), ...[0, 1, 2, 3, 4, 5].map(inTurn)]);
    for (const person of crowd) {
      assert.equal((await person.planOn(FRIDAY)).status, 'remote');
      assert.deepEqual((await ok(person.get('/bookings'))).items, []);
    }
  });

  test(`time off that is cancelled after admins ${action} the site returns to remote`, async () => {
    const { ana, [action]: act } = await company();
    await ok(ana.plan(FRIDAY, 'office'));
    const { id } = await ok(
      ana.post('/time-off', { startDate: FRIDAY, endDate: FRIDAY, type: 'vacation' }),
    );
    await ok(act());
    await ok(ana.post(`/time-off/${id}/cancel`));
    assert.equal((await ana.planOn(FRIDAY)).status, 'remote');
  });
}

test('a deleted site leaves the app and its gates, and its history stays', async () => {
  const { remove, admin, ana, desks, london, singapore } = await company();
  const { key } = await ok(admin.post('/admin/gate-keys', { siteId: london.id, name: 'Lobby' }));
  await ok(ana.put('/preferences', { defaultSiteId: london.id }));
  await ok(ana.book(desks[0], during(TUESDAY)));
  await ok(ana.book(desks[1], during(FRIDAY)));
  server.clock.stopAt(at(WEDNESDAY, '08:00'));
  assert.deepEqual(await agreeTo(remove), { people: 1, bookings: 1, officeDays: 1 });

  const { sites, preference } = await ok(ana.get('/me'));
  assert.deepEqual([sites.map(({ id }) => id), preference.defaultSiteId], [[singapore.id], null]);
  const { items } = await ok(ana.get('/bookings', { when: 'past' }));
  assert.deepEqual(
    items.map(({ space, site }) => `${space.name} ${site.name}`),
    ['N-02 Riverside House', 'N-01 Riverside House'],
  );
  assert.equal((await ana.planOn(TUESDAY)).status, 'office');
  await refused(ana.plan(FRIDAY, 'office'), 404, 'not_found');
  await refused(ana.book(desks[0], during(FRIDAY)), 422, 'out_of_use');
  await refused(
    clientFor(server.url, key).post('/gate/verify', { siteId: london.id, token: 'x' }),
    401,
    'unknown_gate_key',
  );

  await ok(admin.delete(`/admin/sites/${singapore.id}`));
  await refused(server.stranger.post('/auth/start', { email: ana.email }), 403, 'no_sites');
  await ok(admin.post('/admin/sites', { name: london.name }));
});
