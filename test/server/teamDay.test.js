import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { FRIDAY, THURSDAY, WEDNESDAY, during } from '../support/dates.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();
const NEXT_MONDAY = '2027-01-18';

const withBlock = (details) =>
  server.company({ withBlock: true, policy: { maxDaysAhead: 6 }, ...details });
const teamDays = ({ lead, london }) => ok(lead.get('/team-days', { siteId: london.id }));
const names = (people) => people.map(({ name }) => name);

test('days rank by who is in, who is off and whether a block is free, and give away no leave type', async () => {
  const company = await withBlock();
  const { ana, ben, cleo, admin, lead, desks, london } = company;
  await ok(ben.post('/time-off', { startDate: WEDNESDAY, endDate: WEDNESDAY, type: 'sick' }));
  await ok(ana.plan(FRIDAY, 'office', { note: 'Dentist first' }));
  await ok(ana.plan(THURSDAY, 'office'));
  await ok(lead.plan(THURSDAY, 'office'));
  for (const [index, person] of [ben, cleo, admin].entries()) {
    await ok(person.book(desks[index], during(THURSDAY)));
  }

  const { items } = await teamDays(company);
  assert.deepEqual(
    items.map(({ date }) => date),
    [FRIDAY, NEXT_MONDAY, WEDNESDAY, THURSDAY],
  );
  const [friday, , wednesday, thursday] = items;
  assert.deepEqual([names(friday.inOffice), friday.block.name], [['Ana Silva'], 'North Bench']);
  assert.deepEqual(
    [names(wednesday.off), names(wednesday.attendees)],
    [['Ben Carter'], ['Ana Silva']],
  );
  assert.equal(thursday.obstacle.code, 'no_block');
  assert.doesNotMatch(JSON.stringify(items), /sick|Dentist|N-01/);
  await refused(admin.get('/team-days', { siteId: london.id }), 403, 'forbidden');
});

for (const zone of ['Quiet', null]) {
  test(`a day on which the team already sits apart, in ${zone ?? 'no zone'}, comes last`, async () => {
    const company = await withBlock({
      adjust({ desks, block }) {
        block.zone = 'North';
        for (const desk of desks.slice(4)) desk.zone = zone;
      },
    });
    const { ana, ben, lead, desks } = company;
    await ok(ana.book(desks[4], during(WEDNESDAY)));
    await ok(ana.book(desks[0], during(FRIDAY)));
    await ok(ben.plan(THURSDAY, 'office'));
    await ok(lead.plan(FRIDAY, 'office'));

    const { items } = await teamDays(company);
    assert.deepEqual(
      items.map(({ date, apart }) => [date, ...names(apart)]),
      [[FRIDAY], [THURSDAY], [NEXT_MONDAY], [WEDNESDAY, 'Ana Silva']],
    );
    assert.deepEqual(names(items.at(-1).attendees), ['Ben Carter']);
  });
}

test("a day books as offered, in place of the lead's own desk once they agree", async () => {
  const company = await withBlock();
  const { ana, ben, lead, desks } = company;
  const own = await ok(lead.book(desks[5], during(THURSDAY)));
  const [{ date, block, startAt, endAt, attendees, cancels }] = (await teamDays(company)).items;
  assert.deepEqual([date, cancels.map(({ id }) => id)], [THURSDAY, [own.id]]);

  const attendeeIds = attendees.map(({ id }) => id);
  await refused(lead.book(block, { startAt, endAt }, { attendeeIds }), 422, 'second_desk');
  const made = await ok(
    lead.book(block, { startAt, endAt }, { attendeeIds, cancelBookings: true }),
  );
  assert.equal(await lead.stateOf(own), 'cancelled');
  for (const person of [ana, ben]) assert.equal((await person.planOn(date)).status, 'office');
  const { items, booked } = await teamDays(company);
  assert.deepEqual([booked[0].id, items.some((day) => day.date === date)], [made.id, false]);
});

test('a day cannot be booked when the lead is off, or the site is closed or has no room', async () => {
  const company = await withBlock({ site: { capacity: 3 } });
  await ok(company.lead.plan(WEDNESDAY, 'off'));
  await ok(company.cleo.plan(THURSDAY, 'office'));
  const closure = { startDate: FRIDAY, endDate: FRIDAY, reason: 'Rewiring' };
  await ok(company.admin.post(`/admin/sites/${company.london.id}/closures`, closure));
  assert.deepEqual(
    (await teamDays(company)).items.map(({ obstacle }) => obstacle?.message),
    [undefined, "You're off", 'Only 2 places left'],
  );
});
