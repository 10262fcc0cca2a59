import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { lockPeople } from '../../server/services/locks.js';
import { findSite } from '../../server/services/sites.js';
import { fillUsualWeeks } from '../../server/services/usualWeek/fill.js';
import { createDeskPool } from '../../server/services/waitlist/deskPool.js';
import { serveWaitlist } from '../../server/services/waitlist/serve.js';
import { ok, refused } from '../support/client.js';
import { THURSDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { bookingsOf, officeOn, onlyDesks, setUsualWeek, waitsOf } from '../support/usualWeek.js';

const server = await serverPerFile();
const TODAY = during(TUESDAY, '08:00');

const reportTaken = (person, { id, spaceId }) =>
  person.post(`/bookings/${id}/desk-taken`, { spaceId });

const desksHeld = async (...people) =>
  (await Promise.all(people.map(bookingsOf))).map(({ length }) => length);

/** Runs a job while the database refuses the rows of `table` that match. Gives what was logged. */
async function runWithFault(job, table, condition) {
  const logged = [];
  const alter = (how) => server.db.execute(sql.raw(`alter table ${table} ${how}`));
  await server.settled();
  await alter(`add constraint fault check (not (${condition})) not valid`);
  const logger = { error: (_details, message) => logged.push(message) };
  await job({ ...server.deps, logger, promptJobs: undefined }).finally(() =>
    alter('drop constraint fault'),
  );
  return logged;
}

test('a desk reported as occupied at a full site is not handed to the next in line', async () => {
  const { ana, ben, desks, london } = await server.company({ adjust: onlyDesks(1) });
  const booking = await ok(ana.book(desks[0], TODAY));
  await ok(ben.post('/waitlist', { siteId: london.id, ...TODAY }));
  await refused(reportTaken(ana, booking), 422, 'no_free_desk');
  await ok(ana.post(`/bookings/${booking.id}/cancel`));
  await server.settled();
  assert.deepEqual(await bookingsOf(ben), []);
  assert.equal((await waitsOf(ben))[0].position, 1);
});

test('a desk reported while desks are being shared out is passed over', async () => {
  const { ana, ben, desks, london, organisation } = await server.company({ adjust: onlyDesks(1) });
  const ctx = { ...server.deps, orgId: organisation.id };
  const range = { startAt: new Date(TODAY.startAt), endAt: new Date(TODAY.endAt) };
  const pool = createDeskPool(await findSite(ctx, london.id), TUESDAY);
  assert.equal((await pool.freeFor(ctx, ben.id, range)).length, 1);

  const booking = await ok(ana.book(desks[0], TODAY));
  await refused(reportTaken(ana, booking), 422, 'no_free_desk');
  await ok(ana.post(`/bookings/${booking.id}/cancel`));
  await pool.takeTurn(ctx, async (tx) => {
    const [person] = await lockPeople(tx, [ben.id]);
    const free = await pool.freeFor(tx, ben.id, range);
    if (free.length > 0)
      await pool.book(tx, person, await pool.choose(tx, person, free, range), range);
  });
  assert.deepEqual(await bookingsOf(ben), []);
  assert.deepEqual(await pool.freeFor(ctx, ben.id, range), []);
});

test("a fault in one person's turn holds up nobody behind them in line, and they keep their turn", async () => {
  const { ana, ben, lead, desks, london } = await server.company({ adjust: onlyDesks(1) });
  const held = await ok(lead.book(desks[0], during(WEDNESDAY)));
  for (const person of [ana, ben]) {
    await ok(person.post('/waitlist', { siteId: london.id, ...during(WEDNESDAY) }));
  }
  await server.settled();
  await server.db.execute(sql`delete from bookings where id = ${held.id}`);
  const logged = await runWithFault(serveWaitlist, 'bookings', `owner_id = '${ana.id}'`);
  assert.deepEqual(logged, ['part of a job failed']);
  assert.deepEqual(await desksHeld(ana, ben), [0, 1]);
  assert.equal((await waitsOf(ana))[0].position, 1);
});

test('a fault in one usual week or one organisation leaves the others filled, and is tried again', async () => {
  const policy = { maxDaysAhead: 1 };
  const companies = [await server.company({ policy }), await server.company({ policy })];
  const people = companies.flatMap(({ ana, ben }) => [ana, ben]);
  for (const { ana, ben, london } of companies) {
    for (const person of [ana, ben]) await setUsualWeek(person, officeOn(london, [4, 5]));
  }
  server.clock.stopAt(at(WEDNESDAY, '00:01'));
  await runWithFault(fillUsualWeeks, 'bookings', `owner_id = '${people[0].id}'`);
  assert.deepEqual(await desksHeld(...people), [0, 1, 1, 1]);
  await fillUsualWeeks(server.deps);
  assert.deepEqual(await desksHeld(...people), [1, 1, 1, 1]);

  // Each organisation now fails at its last step, so the second is reached only past a fault.
  server.clock.stopAt(at(THURSDAY, '00:01'));
  assert.equal((await runWithFault(fillUsualWeeks, 'usual_weeks', 'true')).length, 2);
  assert.deepEqual(await desksHeld(...people), [2, 2, 2, 2]);
});
