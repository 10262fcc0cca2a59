import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesBetween, instantAt, isWeekend, timeIn, weekdayOf } from '@hereabouts/domain/time';
import { and, eq } from 'drizzle-orm';
import { chance, idFor } from '../../dev/sample/stable.js';
import { bookings } from '../../server/db/schema/bookings.js';
import { listActive } from '../../server/services/admin/sites/vacate.js';
import { checkInAll } from '../../server/services/bookings/checkIn.js';
import { cancelOwnBooking } from '../../server/services/bookings/end.js';
import { settleBookings } from '../../server/services/bookings/settle.js';
import { change } from '../../server/services/change.js';
import { fillUsualWeeks } from '../../server/services/usualWeek/fill.js';
import { serveWaitlist } from '../../server/services/waitlist/serve.js';
import { BROKEN_RULES } from '../support/brokenRules.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { closeSite, officeOn, setUsualWeek } from '../support/usualWeek.js';

const SEED = process.env.SEED ?? 'autumn';
// London's clocks go forward on 28 March.
const DATES = datesBetween('2027-03-15', '2027-04-11');
const DESKS = 200;
const PATTERNS = [
  { people: 150, weekdays: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' },
  { people: 60, weekdays: [1, 2, 3, 4], start: '09:00', end: '18:00' },
  { people: 60, weekdays: [2, 3, 4], start: '08:45', end: '16:00' },
  { people: 30, weekdays: [1, 3, 5], start: '09:00', end: '15:00' },
];
const CANCELS = 0.05;
const UNRELIABLE = 0.1;
const STAYS_AWAY = 0.4;

const server = await serverPerFile();
// The test runs the jobs itself, so that it never waits for a timer or for mail.
const deps = { ...server.deps, promptJobs: undefined, staleRooms: undefined };
const actingAs = (caller) => ({ ...deps, caller, orgId: caller.orgId });
const query = async (text, ...values) => (await server.db.$client.query(text, values)).rows;

async function loadCompany() {
  const patterns = PATTERNS.flatMap((pattern) => Array(pattern.people).fill(pattern));
  const { crowd, london, organisation } = await server.company({
    crowd: patterns.length,
    site: { capacity: patterns.length },
    adjust(company) {
      company.crowd.forEach((person, index) => (person.id = idFor(SEED, 'person', index)));
      company.spaces = Array.from({ length: DESKS }, (_, index) => ({
        id: idFor(SEED, 'desk', index),
        name: `D-${index}`,
        floorId: company.floor.id,
      }));
    },
  });
  // Spares the test from booking a fifth week, which it would never reach.
  await closeSite(server, london, '2027-04-12', '2027-04-30');
  const people = crowd
    .map((person, index) => ({
      ...person,
      orgId: organisation.id,
      pattern: patterns[index],
      turnsUp: chance(person.id, 'unreliable') >= UNRELIABLE,
      cancelled: new Set(),
      missed: 0,
    }))
    .sort((one, other) => one.id.localeCompare(other.id));
  return {
    london,
    orgId: organisation.id,
    people: new Map(people.map((person) => [person.id, person])),
  };
}

async function assertNoRuleIsBroken() {
  for (const [rule, text] of Object.entries(BROKEN_RULES)) {
    const found = await query(
      `with clock as (select $1::timestamptz as now) ${text}`,
      server.clock.now(),
    );
    assert.deepEqual(found.slice(0, 3), [], `${rule}, at ${server.clock.now().toISOString()}`);
  }
}

const desksAwaitingCheckIn = (ctx, date) =>
  listActive(
    { ...ctx, now: server.clock.now() },
    and(eq(bookings.date, date), eq(bookings.state, 'booked')),
  );

/** All that people ever do here is cancel and check in: nobody asks for a desk or a turn. */
async function liveDay({ orgId, people }, date) {
  const stopAt = (time) => server.clock.stopAt(instantAt(date, time, 'Europe/London'));
  const ctx = { ...deps, orgId, quiet: true };
  const comes = ({ ownerId }) =>
    people.get(ownerId).turnsUp || chance(ownerId, date, 'away') >= STAYS_AWAY;
  // In one change, which spares the test thousands of them.
  const arrive = () =>
    change(ctx, async (tx) => {
      const desks = (await desksAwaitingCheckIn(tx, date)).filter(comes);
      await checkInAll(
        tx,
        desks.map((booking) => ({ booking, method: 'manual', at: tx.now })),
      );
    });

  stopAt('00:01');
  await settleBookings(deps);
  await fillUsualWeeks(deps);
  if (isWeekend(date)) return;

  stopAt('07:30');
  for (const desk of await desksAwaitingCheckIn(ctx, date)) {
    const person = people.get(desk.ownerId);
    assert.equal(timeIn(desk.startAt, 'Europe/London'), person.pattern.start);
    if (chance(person.id, date, 'cancel') >= CANCELS) continue;
    person.cancelled.add(date);
    await cancelOwnBooking(actingAs(person), desk.id);
  }
  await serveWaitlist(deps);
  await assertNoRuleIsBroken();

  stopAt('08:55');
  await arrive();
  for (const time of ['09:35', '10:10']) {
    stopAt(time);
    await settleBookings(deps);
    await serveWaitlist(deps);
    await arrive();
  }
  await assertNoRuleIsBroken();

  const desks = await query(
    "select owner_id from bookings where date = $1 and state <> 'cancelled'",
    date,
  );
  const seated = new Set(desks.map((desk) => desk.owner_id));
  for (const person of people.values()) {
    const wanted = person.pattern.weekdays.includes(weekdayOf(date)) && !person.cancelled.has(date);
    assert.ok(wanted || !seated.has(person.id), `a desk was booked unasked on ${date}`);
    if (wanted && !seated.has(person.id)) person.missed += 1;
  }
}

test('300 people on usual weeks share 200 desks fairly for four weeks, across a clock change', async (t) => {
  server.clock.stopAt('2027-03-14T12:00Z');
  const { london, orgId, people } = await loadCompany();
  // One after another, so the last to set theirs find the first days gone.
  for (const person of people.values()) {
    const { weekdays, start, end } = person.pattern;
    await setUsualWeek(person, officeOn(london, weekdays, { start, end }));
  }
  for (const date of DATES) await liveDay({ orgId, people }, date);

  const [totals] = await query(`select
    (select count(*) from bookings where checked_in_at is not null)::int as "checked in",
    (select count(*) from bookings where state = 'released')::int as released,
    (select count(*) from bookings where state = 'cancelled')::int as cancelled,
    (select count(*) from waitlist where state = 'served')::int as "served from the waitlist",
    (select count(*) from usual_weeks where paused)::int as paused`);
  t.diagnostic(JSON.stringify(totals));
  for (const [what, count] of Object.entries(totals)) assert.ok(count > 0, `nobody was ${what}`);

  const waited = await query(
    "select user_id, count(*)::int from waitlist where state in ('waiting', 'missed') and date <= $1 group by 1",
    DATES.at(-1),
  );
  const reliable = [...people.values()].filter(({ turnsUp }) => turnsUp);
  for (const { id, missed } of reliable) {
    const inLine = waited.find((row) => row.user_id === id)?.count ?? 0;
    assert.equal(inLine, missed, 'someone went without a desk, and was not in line for one');
  }
  const gaps = PATTERNS.map((pattern) => {
    const missed = reliable
      .filter((person) => person.pattern === pattern)
      .map((person) => person.missed);
    const [least, most] = [Math.min(...missed), Math.max(...missed)];
    t.diagnostic(`weekdays ${pattern.weekdays}: ${least} to ${most} days missed`);
    return most - least;
  });
  assert.ok(Math.max(...gaps) <= 2, `days missed differ by ${gaps}`);
});
