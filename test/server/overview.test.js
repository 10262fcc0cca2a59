import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { MONDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { frontDesk } from '../support/gate.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();
const overview = (admin, query) =>
  admin.get('/admin/overview', { from: MONDAY, to: WEDNESDAY, ...query });
const daily = ({ days }, field) => days.map((day) => day[field]);

test("the overview totals attendance, use and no-shows, without a block's own record or any name", async () => {
  const company = await server.company({ withBlock: true });
  const { ana, ben, cleo, lead, admin, london, singapore, desks, block } = company;
  const checkIn = (person, { id }) => ok(person.post(`/bookings/${id}/check-in`, {}));
  await checkIn(
    lead,
    await ok(lead.book(block, during(TUESDAY, '08:00'), { attendeeIds: [ben.id] })),
  );
  await ok(ana.book(desks[4], during(TUESDAY, '08:00')));
  await ok(admin.post('/gate/verify', { ...(await ok(ana.get('/pass'))), siteId: london.id }));
  const cancelled = await ok(cleo.book(desks[5], during(TUESDAY)));
  await ok(cleo.post(`/bookings/${cancelled.id}/cancel`));
  await ok(lead.book(block, during(WEDNESDAY), { attendeeIds: [ben.id] }));
  server.clock.stopAt(at(WEDNESDAY, '10:00'));
  await checkIn(ana, await ok(ana.book(desks[4], during(WEDNESDAY, '10:00'))));
  await server.runJobs();

  const totals = await ok(overview(admin, { siteId: london.id }));
  assert.deepEqual(daily(totals, 'planned'), [0, 4, 3]);
  assert.deepEqual(daily(totals, 'attended'), [0, 2, 1]);
  assert.deepEqual(totals.noShows, [{ type: 'desk', due: 6, missed: 3 }]);
  const [{ desks: deskCount, average, peak, zones }, ...otherFloors] = totals.floors;
  assert.deepEqual([deskCount, average, peak, otherFloors], [6, 1.5, 2, []]);
  assert.deepEqual(zones, [
    { name: 'North', desks: 3, average: 0.5, peak: 1 },
    { name: 'Quiet', desks: 3, average: 1, peak: 1 },
  ]);
  const sent = JSON.stringify(totals);
  assert.ok(company.users.every(({ id, name }) => !sent.includes(id) && !sent.includes(name)));
  assert.deepEqual(
    daily(await ok(overview(admin, { siteId: singapore.id })), 'planned'),
    [0, 0, 0],
  );
  assert.equal((await ok(overview(admin))).floors.length, 2);
});

test('a full site counts each person whom it turns away once a day, however they ask', async () => {
  const { ana, ben, admin, crowd, desks } = await server.company({
    site: { capacity: 1 },
    crowd: 20,
  });
  for (const date of [TUESDAY, WEDNESDAY]) await ok(ana.plan(date, 'office'));
  await refused(ben.book(desks[0], during(TUESDAY)), 409, 'site_full');
  await refused(ben.plan(TUESDAY, 'office'), 409, 'site_full');
  await Promise.all(
    [ben, ...crowd, ...crowd].map((person) =>
      refused(person.plan(WEDNESDAY, 'office'), 409, 'site_full'),
    ),
  );
  const totals = await ok(overview(admin));
  assert.deepEqual(daily(totals, 'turnedAway'), [0, 1, 21]);
  assert.deepEqual(daily(totals, 'planned'), [0, 1, 1]);
});

test("the overview refuses more than a quarter, a backward range and another company's site", async () => {
  const [{ admin }, { london }] = [await server.company(), await server.company()];
  await refused(overview(admin, { from: '2026-10-01' }), 400, 'invalid');
  await refused(overview(admin, { from: '2027-02-01' }), 400, 'invalid');
  await refused(overview(admin, { siteId: london.id }), 404, 'not_found');
});

test('the checklist follows the data, and can be hidden', async () => {
  const company = await server.company();
  const { ana, admin, desks } = company;
  const left = async () =>
    Object.entries((await ok(admin.get('/admin/checklist'))).done).flatMap(([step, done]) =>
      done ? [] : step,
    );
  assert.deepEqual(await left(), ['floorPlan', 'gateKey', 'booking']);
  await frontDesk(server, company);
  await ok(ana.book(desks[0], during(TUESDAY)));
  assert.deepEqual(await left(), ['floorPlan']);
  await ok(admin.patch('/admin/settings', { checklistHidden: true }));
  assert.equal((await ok(admin.get('/admin/checklist'))).hidden, true);
});
