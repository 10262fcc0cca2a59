import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eq, inArray, sql } from 'drizzle-orm';
import { activityLog } from '../../server/db/schema/activity.js';
import { bookings } from '../../server/db/schema/bookings.js';
import { turnedAway } from '../../server/db/schema/entry.js';
import { createBooking } from '../../server/services/bookings/requests.js';
import { identify } from '../../server/services/signIn/tokens.js';
import { ok } from '../support/client.js';
import { THURSDAY, WEDNESDAY, during } from '../support/dates.js';
import { eventually } from '../support/eventually.js';
import { assertInvariants } from '../support/invariants.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { bookingsOf } from '../support/usualWeek.js';

const server = await serverPerFile();

/**
 * Asks in one tick, which HTTP cannot promise. The first starts by itself, so the others share the
 * next transaction. Gives each booking, or the code of its refusal.
 */
async function bookAtOnce(...wishes) {
  const callers = await Promise.all(wishes.map(([{ token }]) => identify(server.deps, token)));
  const book = ([, space, date = WEDNESDAY, id], index) => {
    const { startAt, endAt } = during(date);
    const ctx = { ...server.deps, caller: callers[index], orgId: callers[index].orgId };
    const request = { id, spaceId: space.id, startAt: new Date(startAt), endAt: new Date(endAt) };
    return createBooking(ctx, request).catch(({ code }) => code);
  };
  return Promise.all(wishes.map(book));
}

const outcomes = (results) => results.map((result) => result.state ?? result);

test('bookings that arrive together commit together, each as its own caller', async () => {
  const company = await server.company();
  const { admin, ana, ben, cleo, desks } = company;
  const people = [admin, ana, ben];
  const [, ...made] = await bookAtOnce(...[cleo, ...people].map((one, n) => [one, desks[n]]));
  const ids = made.map(({ id }) => id);

  const commits = await server.db
    .selectDistinct({ transaction: sql`xmin::text` })
    .from(bookings)
    .where(inArray(bookings.id, ids));
  assert.equal(commits.length, 1);
  const log = await server.db.select().from(activityLog).where(inArray(activityLog.targetId, ids));
  assert.deepEqual(
    made.map(({ id, ownerId, spaceId }) => {
      const { actorId, byAdmin } = log.find(({ targetId }) => targetId === id);
      return [ownerId, spaceId, actorId, byAdmin];
    }),
    people.map(({ id }, n) => [id, desks[n + 1].id, id, id === admin.id]),
  );
  await assertInvariants(server, company);
});

test('a refusal among them costs the others nothing, and leaves nothing of its own', async () => {
  const company = await server.company({ policy: { maxActiveBookingsPerUser: 1 } });
  const { ana, ben, cleo, lead, desks } = company;
  await ok(ben.book(desks[0], during(THURSDAY)));
  const results = await bookAtOnce(...[lead, ana, ben, cleo].map((one, n) => [one, desks[n]]));
  assert.deepEqual(outcomes(results), ['booked', 'booked', 'booking_limit', 'booked']);
  assert.equal((await ben.planOn(WEDNESDAY)).confirmed, false);
  await assertInvariants(server, company);
});

test('they cannot take more places between them than a site has', async () => {
  const company = await server.company({ site: { capacity: 3 } });
  const results = await bookAtOnce(...company.users.map((one, n) => [one, company.desks[n]]));
  assert.deepEqual(outcomes(results).sort(), [
    'booked',
    'booked',
    'booked',
    'site_full',
    'site_full',
  ]);
  assert.equal(await server.db.$count(turnedAway, eq(turnedAway.siteId, company.london.id)), 2);
  await assertInvariants(server, company);
});

test('two for one desk, and one person for two desks, each have one winner', async () => {
  const company = await server.company();
  const { ana, ben, cleo, lead, desks } = company;
  const forOneDesk = await bookAtOnce([lead, desks[0]], [ana, desks[1]], [ben, desks[1]]);
  assert.deepEqual(outcomes(forOneDesk).sort(), ['booked', 'booked', 'just_taken']);
  const byOne = await bookAtOnce([lead, desks[0], THURSDAY], [cleo, desks[2]], [cleo, desks[3]]);
  assert.deepEqual(outcomes(byOne).sort(), ['booked', 'booked', 'second_desk']);
  await assertInvariants(server, company);
});

test('two of them cannot use one id', async () => {
  const { ana, ben, lead, desks } = await server.company();
  const id = randomUUID();
  const results = await bookAtOnce(
    [lead, desks[0]],
    [ana, desks[1], WEDNESDAY, id],
    [ben, desks[2], WEDNESDAY, id],
  );
  assert.deepEqual(outcomes(results).sort(), ['booked', 'booked', 'id_in_use']);
});

test('a booking that waits for a lock does not hold up those after it', async () => {
  const { ana, ben, desks } = await server.company();
  let held;
  await server.db.transaction(async (holder) => {
    await holder.execute(sql`select from spaces where id = ${desks[0].id} for update`);
    held = bookAtOnce([ana, desks[0]]);
    assert.deepEqual(outcomes(await bookAtOnce([ben, desks[1]])), ['booked']);
  });
  assert.deepEqual(outcomes(await held), ['booked']);
});

test('a booking that waits for a lock does not hold up those that came with it', async () => {
  const { ana, ben, cleo, desks } = await server.company();
  let results;
  await server.db.transaction(async (holder) => {
    await holder.execute(sql`select from users where id = ${ana.id} for update`);
    results = bookAtOnce([cleo, desks[0]], [ana, desks[1]], [ben, desks[2]]);
    await eventually(async () => assert.equal((await bookingsOf(ben)).length, 1));
  });
  assert.deepEqual(outcomes(await results), ['booked', 'booked', 'booked']);
});
