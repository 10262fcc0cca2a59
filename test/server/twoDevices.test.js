import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlanQueue, isWaiting, withEdits } from '@hereabouts/domain/planQueue';
import { MINUTE, shift } from '@hereabouts/domain/time';
import fc from 'fast-check';
import { ok } from '../support/client.js';
import { FRIDAY, THURSDAY, WEDNESDAY } from '../support/dates.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

const DATES = [WEDNESDAY, THURSDAY, FRIDAY];
const FULL_ON = FRIDAY;

/** The app's own queue, on a link that can fail before or after the server has the edit. */
function createPhone(person) {
  const storage = memoryStorage();
  const phone = { link: 'down' };

  async function send(edit) {
    if (phone.link === 'down') throw { code: 'unreachable' };
    if (phone.link === 'server fails') throw { code: 'server_error', status: 500 };
    const { status, body } = await person.put('/day-plans', edit);
    if (phone.link === 'loses replies') throw { code: 'timeout' };
    if (phone.link === 'app dies mid-call') phone.queue.close();
    if (status !== 200) throw { ...body.error, status };
    return body;
  }

  phone.restart = () => {
    phone.queue?.close();
    phone.queue = createPlanQueue({ storage, userId: person.id, send });
    return phone.queue.open();
  };
  return phone;
}

const step = (fields) => fc.record({ phone: fc.nat(1), ...fields });
const anEdit = step({
  date: fc.constantFrom(...DATES),
  status: fc.constantFrom('office', 'remote', 'off'),
});
const LINKS = ['up', 'up', 'down', 'server fails', 'loses replies', 'app dies mid-call'];
const steps = fc.array(
  fc.oneof(
    { arbitrary: anEdit, weight: 3 },
    { arbitrary: step({ link: fc.constantFrom(...LINKS) }), weight: 2 },
    { arbitrary: step({ restart: fc.constant(true) }), weight: 1 },
  ),
  { minLength: 12, maxLength: 40 },
);

async function play(script, firstBack) {
  const { ana, ben, london } = await server.company({ site: { capacity: 1 } });
  await ok(ben.plan(FULL_ON, 'office'));
  const phones = [createPhone(ana), createPhone(ana)];
  await Promise.all(phones.map((phone) => phone.restart()));
  const made = [];

  for (const [index, { phone: which, date, status, link, restart }] of script.entries()) {
    const phone = phones[which];
    server.clock.stopAt(shift(server.clock.now(), MINUTE / 10));
    if (link) phone.link = link;
    if (restart) await phone.restart();
    if (date) {
      const note = `edit ${index}`;
      const day = { date, status, siteId: london.id, start: '09:00', end: '17:00' };
      await phone.queue.add({ ...day, note, updatedAt: server.clock.now() });
      made.push({ phone, date, note, refused: date === FULL_ON && status === 'office' });
    }
    await phone.queue.flush();
  }

  for (const phone of [phones[firstBack], phones[1 - firstBack]]) {
    phone.link = 'up';
    await phone.restart();
    await phone.queue.flush();
  }

  for (const date of DATES) {
    const stored = await ana.planOn(date);
    const edits = made.filter((edit) => edit.date === date);
    assert.equal(stored.note, edits.findLast(({ refused }) => !refused)?.note ?? null);
    for (const phone of phones) {
      const { refused, ...shown } = withEdits(stored, phone.queue.entries());
      assert.deepEqual(shown, stored);
      assert.ok(!phone.queue.entries().some(isWaiting));
      const last = edits.at(-1);
      if (last?.refused && last.phone === phone)
        assert.equal(refused?.refusal.message, 'Site full');
    }
  }
}

test('two phones that edit, restart and reconnect in any order end on the newest accepted edits', () =>
  fc.assert(fc.asyncProperty(steps, fc.nat(1), play), { seed: 20270111, numRuns: 25 }));
