import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FAVOURITES } from '@hereabouts/domain/schemas/people';
import { ok, refused } from '../support/client.js';
import { MONDAY, SUNDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { askOff } from '../support/timeOff.js';

const server = await serverPerFile();
const found = async (person, query) =>
  (await ok(person.get('/people', query))).items.map(({ name }) => name);

test('a search ignores case, accents and word order, and takes its signs as plain text', async () => {
  const { ana } = await server.company({
    adjust({ ben, cleo, admin }) {
      ben.name = 'Müller, Zoë';
      cleo.name = 'Łukasz 100%_Sure!';
      admin.active = false;
    },
  });
  for (const q of ['zoe muller', ' MÜLL ', 'Zoe\u0308'])
    assert.deepEqual(await found(ana, { q }), ['Müller, Zoë'], q);
  for (const q of ['luk', '%', '_', '!', '％'])
    assert.deepEqual(await found(ana, { q }), ['Łukasz 100%_Sure!'], q);
  for (const q of ['\\', "'", 'a_a', 'Adam']) assert.deepEqual(await found(ana, { q }), [], q);
});

test('pages run through everyone once, with accented names in their place', async () => {
  const { ana } = await server.company({ adjust: ({ ben }) => (ben.name = 'Émile Roux') });
  const { nextCursor } = await ok(ana.get('/people', { limit: 3 }));
  assert.deepEqual(await found(ana, { limit: 3 }), ['Adam Novak', 'Ana Silva', 'Cleo Park']);
  assert.deepEqual(await found(ana, { cursor: nextCursor }), ['Émile Roux', 'Lena Fischer']);
});

test("a colleague's week runs from Monday, on a Sunday too, with status, site and zone", async () => {
  const { ana, ben, desks, london } = await server.company();
  await ok(ben.book(desks[3], during(WEDNESDAY)));
  server.clock.stopAt(at(SUNDAY, '23:30'));
  const [{ days }] = (await ok(ana.get('/people', { q: 'ben' }))).items;
  assert.deepEqual(days[0], {
    date: MONDAY,
    status: 'remote',
    siteId: null,
    zone: null,
    confirmed: false,
  });
  assert.deepEqual(days[2], {
    date: WEDNESDAY,
    status: 'office',
    siteId: london.id,
    zone: 'Quiet',
    confirmed: true,
  });
  assert.equal(days.at(-1).date, SUNDAY);
  assert.deepEqual((await ok(ana.get(`/people/${ben.id}`))).days, days);
});

test('who is in is listed by date and site, and a cancelled desk leaves no zone', async () => {
  const { ana, ben, cleo, desks, london, singapore } = await server.company();
  const { id } = await ok(ben.book(desks[0], during(WEDNESDAY)));
  await ok(ben.post(`/bookings/${id}/cancel`));
  await ok(cleo.plan(WEDNESDAY, 'office', { siteId: singapore.id }));
  await ok(ana.plan(WEDNESDAY, 'remote'));
  assert.deepEqual(await found(ana, { date: WEDNESDAY }), ['Ben Carter', 'Cleo Park']);
  const inLondon = { date: WEDNESDAY, siteId: london.id };
  const { items } = await ok(ana.get('/people', inLondon));
  assert.deepEqual(
    items.map(({ name, days }) => [name, days[0].zone]),
    [['Ben Carter', null]],
  );
  await refused(ana.get('/people', { siteId: london.id }), 400, 'invalid');
  await refused((await server.company()).ana.get('/people', inLondon), 404, 'not_found');
});

test("favourites are one's own, can be added twice, and have a limit", async () => {
  const { ana, ben, cleo } = await server.company({
    crowd: MAX_FAVOURITES,
    adjust: (company) => (company.cleo.favouriteIds = company.crowd.map(({ id }) => id)),
  });
  const path = `/favourites/${ben.id}`;
  await Promise.all([ok(ana.put(path)), ok(ana.put(path))]);
  assert.deepEqual(await found(ana, { scope: 'favourites' }), ['Ben Carter']);
  assert.deepEqual(await found(ben, { scope: 'favourites' }), []);
  await ok(ana.delete(path));
  assert.deepEqual(await found(ana, { scope: 'favourites' }), []);
  await refused(ben.put(path), 422, 'own_favourite');
  await refused(cleo.put(path), 422, 'favourite_limit');
});

test('a lead gets daily head counts for a team, even one that they are not in', async () => {
  const { ana, ben, cleo, lead } = await server.company({
    adjust: (company) => (company.lead.teamId = null),
  });
  for (const person of [ana, cleo]) await ok(person.plan(WEDNESDAY, 'office'));
  await ok(askOff(ben, WEDNESDAY));
  assert.deepEqual(await found(lead, { scope: 'team' }), ['Ana Silva', 'Ben Carter']);
  assert.deepEqual(await found(cleo, { scope: 'team' }), []);
  const { days } = await ok(lead.get('/team/head-counts'));
  assert.deepEqual(days[0], { date: MONDAY, office: 0, remote: 0, off: 0, unplanned: 2 });
  assert.deepEqual(days[2], { date: WEDNESDAY, office: 1, remote: 0, off: 1, unplanned: 0 });
});
