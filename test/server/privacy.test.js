import assert from 'node:assert/strict';
import { test } from 'node:test';
import { activityLog } from '../../server/db/schema/activity.js';
import { notices } from '../../server/db/schema/notices.js';
import { ok, refused } from '../support/client.js';
import { MONDAY, THURSDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';
import { askOff } from '../support/timeOff.js';
import { prepareCall, routeCases, send } from './routeCases/index.js';

const server = await serverPerFile();
const NOTE = 'Oncologist at four';
const CHECKED_IN_AT = at(TUESDAY, '07:53:21');

/** One person has all there is to hide. They are in Ana's team, and her favourite. */
async function companyWithSecrets() {
  const company = await server.company({
    crowd: 1,
    adjust({ crowd: [person], ana, team }) {
      person.teamId = team.id;
      ana.favouriteIds = [person.id];
    },
  });
  const [person] = company.crowd;
  const desk = company.desks[4];
  const start = server.clock.now();
  server.clock.stopAt(CHECKED_IN_AT);
  await ok(person.plan(TUESDAY, 'office', { note: NOTE }));
  const booking = await ok(person.book(desk, during(TUESDAY, '08:00')));
  await ok(person.post(`/bookings/${booking.id}/check-in`));
  server.clock.stopAt(start);
  await ok(askOff(person, WEDNESDAY, { type: 'sick' }));
  await ok(askOff(person, THURSDAY, { type: 'sick', half: 'morning' }));
  return { company, person, desk, booking };
}

function assertDiscreet(reply, { person, desk, booking }, label) {
  const text = JSON.stringify(reply);
  for (const secret of [NOTE, '"sick"', CHECKED_IN_AT, booking.id]) {
    assert.ok(!text.includes(secret), `${label} holds ${secret}`);
  }
  const names = ({ id, name }) => text.includes(id) || text.includes(name);
  assert.ok(!(names(person) && names(desk)), `${label} holds both the person and their desk`);
}

test('no reply to a colleague holds a note, a leave type, a check-in time or a desk', async () => {
  for (const routeCase of routeCases.filter(({ needs = 'member' }) => needs === 'member')) {
    const secrets = await companyWithSecrets();
    const start = server.clock.now();
    const reply = await ok(send(await prepareCall(routeCase, secrets.company, server)));
    assertDiscreet(reply, secrets, routeCase.route);
    server.clock.stopAt(start);
  }
});

test('looking straight at someone gives status, site and zone, whatever the role', async () => {
  const secrets = await companyWithSecrets();
  const { company, person, booking } = secrets;
  for (const viewer of [company.ana, company.lead, company.admin]) {
    for (const [path, query] of [
      ['/people', { from: MONDAY }],
      ['/people', { siteId: company.london.id, date: TUESDAY }],
      ['/spaces', during(TUESDAY)],
      ['/today'],
    ]) {
      assertDiscreet(await ok(viewer.get(path, query)), secrets, path);
    }
    const { days } = await ok(viewer.get(`/people/${person.id}`));
    assert.deepEqual([days[1].zone, days[2].status], ['Quiet', 'off']);
    assert.deepEqual(
      new Set(days.flatMap(Object.keys)),
      new Set(['date', 'status', 'siteId', 'zone', 'confirmed']),
    );
  }
  await refused(company.ana.get(`/bookings/${booking.id}`), 404, 'not_found');
});

test('neither the activity log nor a notice holds a note or a leave type', async () => {
  await companyWithSecrets();
  for (const table of [activityLog, notices]) {
    const stored = JSON.stringify(await server.db.select().from(table));
    assert.match(stored, /time_off/);
    assert.doesNotMatch(stored, /sick|Oncologist/i);
  }
});
