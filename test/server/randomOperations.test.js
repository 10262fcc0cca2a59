import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { twoBlocks } from '../support/company.js';
import { START } from '../support/dates.js';
import { assertInvariants } from '../support/invariants.js';
import { OPERATIONS, live, moment } from '../support/randomOperations.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();
const query = async (text, values) => (await server.db.$client.query(text, values)).rows;

const SEARCH = {
  seed: Number(process.env.SEED ?? 2027),
  numRuns: Number(process.env.RUNS ?? 8),
  unbiased: true,
  endOnFailure: true,
};

const ALLOWED_MOVES = [
  'bookings: booked > cancelled',
  'bookings: booked > checked_in',
  'bookings: booked > released',
  'bookings: checked_in > completed',
  'time_off: approved > cancelled',
  'time_off: pending > approved',
  'time_off: pending > cancelled',
  'time_off: pending > rejected',
];

// A trigger sees every move, also one that a later move would hide. Nobody checks in to a team
// block itself, so it alone goes straight to completed, with its last desk.
await query(`
  create table moves (move text);
  create function note_move() returns trigger language plpgsql as $$ begin
    if new.state::text = 'completed' and exists (
      select from spaces where id::text = to_json(new) ->> 'space_id' and type = 'team_block'
    ) and old.state::text = 'booked' then return null; end if;
    insert into moves values (format('%s: %s > %s', tg_table_name, old.state, new.state));
    return null;
  end $$`);
for (const table of ['bookings', 'time_off']) {
  await query(`create trigger note_move after update on ${table} for each row
    when (old.state <> new.state) execute function note_move()`);
}

const missingFrom = (known, items) => items.filter((item) => !known.includes(item));

test('random operations by many people break no rule, and make only the allowed moves', async () => {
  const succeeded = new Set();
  async function holdsThrough(moments) {
    server.clock.stopAt(START);
    const company = await server.company({
      crowd: 5,
      site: { capacity: 5 },
      policy: { maxActiveBookingsPerUser: 4, maxDaysAhead: 3 },
      adjust(described) {
        twoBlocks(described);
        Object.assign(described.singapore, { capacity: 2, policy: described.london.policy });
      },
    });
    for (const each of moments) {
      for (const { name, reply } of await live(server, company, each)) {
        assert.ok(!reply || reply.status < 500, `${name} answered ${reply?.status}`);
        if (reply?.status < 300) succeeded.add(name);
      }
      await assertInvariants(server, company);
    }
    // The next company starts at an earlier time, so the jobs must not find this one.
    await query('update organisations set subscription_active = false');
  }
  const day = fc.array(moment, { minLength: 40, maxLength: 40 });
  await fc.assert(fc.asyncProperty(day, holdsThrough), SEARCH);

  const moves = (await query('select distinct move from moves')).map(({ move }) => move);
  assert.deepEqual(missingFrom(ALLOWED_MOVES, moves), []);

  // Guards against a search that proves nothing. Who wins a race varies, so a rare one may be missed.
  const unseen = missingFrom(
    [...moves, ...succeeded],
    [...ALLOWED_MOVES, ...Object.keys(OPERATIONS)],
  );
  assert.ok(unseen.length <= 2, `never happened: ${unseen}`);
});
