import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../support/client.js';
import { FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();
const names = (rows) => rows.map(({ name }) => name);

test('a search says what is free, under each filter, and never who holds a desk or its code', async () => {
  const { ana, ben, desks, london, floor } = await server.company({
    adjust: (company) => (company.desks[5].assignedUserId = company.ben.id),
  });
  await ok(ben.book(desks[0], during(WEDNESDAY, '16:00')));
  const search = (filter) => ok(ana.get('/spaces', { ...during(WEDNESDAY), ...filter }));
  const found = await search({ type: 'desk', siteId: london.id });
  assert.deepEqual(names(found.items.filter(({ available }) => !available)), ['N-01', 'Q-03']);
  assert.deepEqual(
    [found.freeCount, names(found.suggestions).sort()],
    [4, ['N-02', 'N-03', 'Q-01', 'Q-02']],
  );
  for (const secret of [ben.id, desks[0].qrCode])
    assert.ok(!JSON.stringify(found).includes(secret));
  assert.deepEqual(names((await search({ features: 'Standing,Two screens' })).items), ['N-01']);
  assert.deepEqual(names((await search({ capacity: 3, floorId: floor.id })).items), ['Harbour']);
});

test('suggestions weigh the site, features, favourites nearby and past check-ins', async () => {
  const { ana, ben, desks, room, singapore } = await server.company({
    adjust(company) {
      company.ana.favouriteIds = [company.ben.id];
      company.room.zone = 'North';
    },
  });
  await ok(
    ana.put('/preferences', { defaultSiteId: singapore.id, deskFeatures: ['Standing', 'Window'] }),
  );
  const used = await ok(ana.book(desks[1], during(TUESDAY, '08:00')));
  await ok(ana.post(`/bookings/${used.id}/check-in`));
  await ok(ben.book(desks[5], during(WEDNESDAY)));
  // Neither a desk that was only booked nor a favourite's room scores.
  await ok(ana.book(desks[0], during(THURSDAY)));
  await ok(ben.book(room, during(WEDNESDAY)));
  const scores = async () => {
    const { suggestions } = await ok(ana.get('/spaces', { ...during(WEDNESDAY), type: 'desk' }));
    return Object.fromEntries(suggestions.map(({ name, score }) => [name, score]));
  };
  assert.deepEqual(await scores(), { 'G-01': 3, 'Q-01': 3, 'Q-02': 2, 'N-02': 2, 'N-01': 1 });
  await ok(ana.plan(WEDNESDAY, 'office'));
  assert.deepEqual(await scores(), { 'Q-01': 6, 'Q-02': 5, 'N-02': 5, 'N-01': 4, 'N-03': 3 });
});

test('Home suggests desks for the next office day without one, else the next open weekday', async () => {
  const { ana, desks } = await server.company();
  const suggestedDate = async () => (await ok(ana.get('/today'))).suggestedFor.date;
  assert.equal(await suggestedDate(), TUESDAY);
  await ok(ana.plan(THURSDAY, 'office'));
  assert.equal(await suggestedDate(), THURSDAY);
  await ok(ana.book(desks[0], during(THURSDAY)));
  await ok(ana.plan(TUESDAY, 'remote'));
  assert.equal(await suggestedDate(), WEDNESDAY);
  server.clock.stopAt(at(FRIDAY, '17:00'));
  assert.equal(await suggestedDate(), '2027-01-18');
});

test("what Home suggests can be booked, even where the day is longer than the site's limit", async () => {
  const { ana } = await server.company({ policy: { maxHours: 4 } });
  const { suggestions, suggestedFor } = await ok(ana.get('/today'));
  assert.equal((await ok(ana.book(suggestions[0], suggestedFor))).endAt, at(TUESDAY, '13:00'));
});

test("on Tuesday at 07:30 in Singapore, a London company's Home there is Tuesday's", async () => {
  const { ana, ben, singaporeDesk } = await server.company();
  server.clock.stopAt(at(MONDAY, '23:30'));
  const booking = await ok(ana.book(singaporeDesk, during(TUESDAY, '01:00', '09:00')));
  const today = await ok(ana.get('/today'));
  assert.deepEqual(
    [today.date, today.plan.status, today.bookings[0].id],
    [TUESDAY, 'office', booking.id],
  );
  assert.equal((await ok(ben.get('/today'))).date, MONDAY);
});

test('Home lists who is in, favourites first and then the team, with a zone and no desk', async () => {
  const { ana, ben, cleo, admin, desks } = await server.company({
    adjust: (company) => (company.ana.favouriteIds = [company.cleo.id]),
  });
  await ok(ben.book(desks[3], during(TUESDAY)));
  for (const person of [ana, cleo, admin]) await ok(person.plan(TUESDAY, 'office'));
  const { colleagues, colleagueCount } = await ok(ana.get('/today'));
  assert.deepEqual(
    colleagues.map(({ name, zone }) => [name, zone]),
    [
      ['Cleo Park', null],
      ['Ben Carter', 'Quiet'],
      ['Adam Novak', null],
    ],
  );
  assert.equal(colleagueCount, 3);
});
