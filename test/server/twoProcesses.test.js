import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { addDays, datesBetween } from '@hereabouts/domain/time';
import { ok, refused } from '../support/client.js';
import { twoBlocks } from '../support/company.js';
import { START, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { eventually } from '../support/eventually.js';
import { assertInvariants } from '../support/invariants.js';
import { serverProcesses } from '../support/serverProcesses.js';
import { askOff } from '../support/timeOff.js';
import { bookingsOf, officeOn, onlyDesks, setUsualWeek } from '../support/usualWeek.js';

const cluster = await serverProcesses();
after(cluster.stop);
const servers = await Promise.all([cluster.start(), cluster.start()]);
const newCompany = servers[0].company;

// Each race is run again on each of these dates.
const DATES = datesBetween(WEDNESDAY, addDays(WEDNESDAY, 5));

async function moveClocksTo(now) {
  cluster.clock.moveTo(now);
  await Promise.all(servers.map((server) => ok(server.put('/dev/clock', { now }))));
}
beforeEach(() => moveClocksTo(START));

/** All act at once, spread over the two processes. Gives "won" or the refusal's code for each. */
async function race(people, act) {
  const replies = await Promise.all(
    people.map((person, index) => act(person.via(servers[index % 2]), index)),
  );
  for (const { status, body } of replies) assert.ok(status < 500, JSON.stringify(body));
  return replies.map(({ body }) => body.error?.code ?? 'won');
}

function tally(outcomes) {
  const counts = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

const idsOf = (people) => people.map(({ id }) => id);
const winners = (people, outcomes) => people.filter((_, index) => outcomes[index] === 'won');

async function assertInOffice({ london }, date, people) {
  const rows = await cluster.query(
    'select user_id as id from day_plans where site_id = $1 and date = $2',
    london.id,
    date,
  );
  assert.deepEqual(idsOf(rows).sort(), idsOf(people).sort());
}

test('of twenty people who want one desk, one gets it and only their day changes', async () => {
  const company = await newCompany({ crowd: 20 });
  const { crowd, desks } = company;
  for (const date of DATES) {
    const outcomes = await race(crowd, (person) => person.book(desks[0], during(date)));
    assert.deepEqual(tally(outcomes), { won: 1, just_taken: 19 });
    await assertInOffice(company, date, winners(crowd, outcomes));
  }
  await assertInvariants(cluster, company);
});

test('the last place goes to one person, whether they plan the day or book a desk', async () => {
  const company = await newCompany({ crowd: 12, site: { capacity: 2 } });
  const { ana, crowd, desks } = company;
  for (const date of DATES) {
    await ok(ana.plan(date, 'office'));
    const outcomes = await race(crowd, (person, index) =>
      index % 3 ? person.plan(date, 'office') : person.book(desks[index / 3], during(date)),
    );
    assert.deepEqual(tally(outcomes), { won: 1, site_full: 11 });
    await assertInOffice(company, date, [ana, ...winners(crowd, outcomes)]);
  }
  await assertInvariants(cluster, company);
});

test('someone who books six days at once gets exactly their limit', async () => {
  const company = await newCompany({ policy: { maxActiveBookingsPerUser: 2 } });
  for (const [seat, person] of company.users.entries()) {
    const outcomes = await race(Array(6).fill(person), (device, index) =>
      device.book(company.desks[(seat + index) % 6], during(DATES[index])),
    );
    assert.deepEqual(tally(outcomes), { won: 2, booking_limit: 4 });
    assert.deepEqual(
      (await bookingsOf(person)).map(({ date }) => date),
      winners(DATES, outcomes),
    );
  }
});

test('one request sent to both processes makes one booking', async () => {
  const { ana, desks } = await newCompany();
  for (const date of DATES) {
    const id = randomUUID();
    const outcomes = await race([ana, ana], ({ book }) => book(desks[0], during(date), { id }));
    assert.deepEqual(outcomes, ['won', 'won']);
  }
  assert.equal((await bookingsOf(ana)).length, DATES.length);
});

test('of two teams who want one block, or share people, one is seated whole', async () => {
  const company = await newCompany({ crowd: 2, adjust: twoBlocks });
  const { ana, ben, cleo, lead, crowd, blocks } = company;
  const leads = [lead, cleo];
  const contests = [
    { wanted: [blocks[0], blocks[0]], teams: [[ana, ben], crowd], refusal: 'just_taken' },
    { wanted: blocks, teams: [crowd, crowd.toReversed()], refusal: 'second_desk' },
    { wanted: blocks, teams: [[cleo], [lead]], refusal: 'second_desk' },
  ];
  for (const [round, date] of DATES.entries()) {
    const { wanted, teams, refusal } = contests[round % contests.length];
    const outcomes = await race(leads, ({ book }, index) =>
      book(wanted[index], during(date), { attendeeIds: idsOf(teams[index]) }),
    );
    assert.deepEqual(tally(outcomes), { won: 1, [refusal]: 1 });
    const won = outcomes.indexOf('won');
    await assertInOffice(company, date, [leads[won], ...teams[won]]);
  }
  await assertInvariants(cluster, company);
});

test('a whole block and one of its desks are never both booked', async () => {
  const company = await newCompany({ adjust: twoBlocks });
  const { ana, ben, cleo, lead, blocks, desks } = company;
  for (const date of DATES) {
    const outcomes = await race([lead, cleo], ({ book }, index) =>
      index === 0
        ? book(blocks[0], during(date), { attendeeIds: [ana.id, ben.id] })
        : book(desks[2], during(date)),
    );
    assert.deepEqual(tally(outcomes), { won: 1, just_taken: 1 });
    await assertInOffice(company, date, outcomes[0] === 'won' ? [lead, ana, ben] : [cleo]);
  }
  await assertInvariants(cluster, company);
});

test('two who swap desks both keep their own, and of two who move to a third, one does', async () => {
  const { ana, ben, desks } = await newCompany();
  const pair = [ana, ben];
  for (const date of DATES) {
    const held = await Promise.all(
      pair.map(({ book }, seat) => ok(book(desks[seat], during(date)))),
    );
    const moveTo = (...seats) =>
      race(pair, ({ patch }, index) =>
        patch(`/bookings/${held[index].id}`, { spaceId: desks[seats[index]].id }),
      );
    assert.deepEqual(await moveTo(1, 0), ['just_taken', 'just_taken']);
    const outcomes = await moveTo(2, 2);
    assert.deepEqual(tally(outcomes), { won: 1, just_taken: 1 });
    for (const [index, person] of pair.entries()) {
      const { spaceId } = await ok(person.get(`/bookings/${held[index].id}`));
      assert.equal(spaceId, desks[outcomes[index] === 'won' ? 2 : index].id);
    }
  }
});

test('two leads who swap blocks, or people, both keep their own', async () => {
  const company = await newCompany({ adjust: twoBlocks });
  const { ana, ben, cleo, lead, blocks } = company;
  const [leads, teams] = [
    [lead, cleo],
    [[ana.id], [ben.id]],
  ];
  for (const date of DATES) {
    const held = await Promise.all(
      leads.map(({ book }, own) =>
        ok(book(blocks[own], during(date), { attendeeIds: teams[own] })),
      ),
    );
    const take = (theirs) =>
      race(leads, ({ patch }, own) => patch(`/bookings/${held[own].id}`, theirs(1 - own)));
    assert.deepEqual(tally(await take((other) => ({ spaceId: blocks[other].id }))), {
      just_taken: 2,
    });
    assert.deepEqual(tally(await take((other) => ({ attendeeIds: teams[other] }))), {
      second_desk: 2,
    });
  }
  assert.equal((await bookingsOf(ana)).length, DATES.length);
  await assertInvariants(cluster, company);
});

test('time off that races a booking for the same day always leaves the day free', async () => {
  const company = await newCompany({ adjust: twoBlocks });
  const { ana, lead, blocks, room } = company;
  for (const date of DATES) {
    const acts = [
      ({ book }) => book(blocks[0], during(date), { attendeeIds: [ana.id] }),
      (person) => askOff(person, date, { cancelBookings: true }),
      ({ book }) => book(room, during(date)),
    ];
    const outcomes = await race([lead, ana, ana], (person, index) => acts[index](person));
    assert.match(outcomes.join(), /^(won|day_off),won,(won|day_off)$/);
  }
  assert.deepEqual(await bookingsOf(ana), []);
  await assertInvariants(cluster, company);
});

test('what one process changes, the other shows in its very next answer', async () => {
  const { ana, ben, admin, london, floor, desks } = await newCompany({ adjust: onlyDesks(2) });
  const { get } = ben.via(servers[1]);
  async function seenElsewhere() {
    const siteId = london.id;
    const spaces = await ok(get('/spaces', { siteId, type: 'desk', ...during(WEDNESDAY) }));
    const people = await ok(get('/people', { siteId, date: WEDNESDAY }));
    return [
      ...spaces.items.filter(({ available }) => available).map(({ name }) => name),
      ...people.items.map(({ name, days }) => `${name}, ${days[0].zone}`),
    ];
  }
  const editDesk = (desk, changes) =>
    admin.patch(`/admin/floors/${floor.id}/spaces`, { ids: [desk.id], changes });

  assert.deepEqual(await seenElsewhere(), ['N-01', 'N-02']);
  for (const [act, seen] of [
    [() => ana.book(desks[0], during(WEDNESDAY)), ['N-02', 'Ana Silva, North']],
    [() => ana.patch('/me', { name: 'Ana Costa' }), ['N-02', 'Ana Costa, North']],
    [() => editDesk(desks[0], { zone: 'East' }), ['N-02', 'Ana Costa, East']],
    [() => editDesk(desks[1], { active: false }), ['Ana Costa, East']],
    [() => admin.patch(`/admin/people/${ana.id}`, { name: 'Ana Reis' }), ['Ana Reis, East']],
    [() => admin.post(`/admin/people/${ana.id}/deactivate`, { cancelBookings: true }), ['N-01']],
  ]) {
    await ok(act());
    assert.deepEqual(await seenElsewhere(), seen);
  }
  await ok(ben.post('/auth/sign-out'));
  await refused(get('/today'), 401, 'signed_out');
});

test('a site that is closed while people book it and edit themselves ends up empty', async () => {
  const company = await newCompany({ adjust: twoBlocks });
  const { ana, ben, lead, admin, london, blocks, desks } = company;
  for (const date of DATES) {
    await ok(ana.plan(date, 'office'));
    const closure = { startDate: date, endDate: date, reason: 'Repairs', cancelBookings: true };
    const acts = [
      ({ post }) => post(`/admin/sites/${london.id}/closures`, closure),
      ({ patch }) => patch(`/admin/people/${ana.id}`, { name: `Ana ${date}` }),
      ({ patch }) => patch('/me', { name: 'Ana Costa' }),
      ({ book }) => book(desks[5], during(date)),
      ({ book }) => book(blocks[0], during(date), { attendeeIds: [ana.id] }),
    ];
    const outcomes = await race([admin, admin, ana, ben, lead], (who, index) => acts[index](who));
    assert.match(outcomes.join(), /^won,won,won(,won|,site_closed){2}$/);
    await assertInOffice(company, date, []);
  }
  await assertInvariants(cluster, company);
});

test('jobs that run in both processes at once have each effect once', async () => {
  const company = await newCompany({ adjust: onlyDesks(3), policy: { maxDaysAhead: 1 } });
  const { ana: absent, ben: early, cleo: waiting, lead: regular, admin: brief } = company;
  const { desks, london, organisation } = company;
  await ok(absent.book(desks[0], during(TUESDAY)));
  await ok(early.book(desks[1], during(TUESDAY)));
  await ok(early.put('/preferences', { autoCheckIn: true }));
  await ok(early.put(`/arrivals/${london.id}`));
  const { id } = await ok(brief.book(desks[2], during(TUESDAY, '08:00', '12:00')));
  await ok(brief.post(`/bookings/${id}/check-in`));
  await ok(waiting.post('/waitlist', { siteId: london.id, ...during(TUESDAY, '11:00') }));
  await setUsualWeek(regular, officeOn(london, [4]));

  async function runJobsAt(now) {
    await moveClocksTo(now);
    await Promise.all([...servers, ...servers].map((server) => ok(server.post('/dev/jobs'))));
  }
  const assertMailed = ({ email: to }, subjects) =>
    eventually(async () => {
      const caught = await Promise.all(servers.map(({ get }) => ok(get('/dev/mail', { to }))));
      const sent = caught.flatMap(({ items }) => items.map(({ subject }) => subject));
      assert.deepEqual(sent.sort(), subjects);
    });

  await runJobsAt(at(TUESDAY, '08:51'));
  await assertMailed(absent, ['Desk N-01 is yours from 09:00']);
  await runJobsAt(at(TUESDAY, '09:31'));
  await assertMailed(waiting, ['A desk came free, and it is yours']);
  await assertMailed(absent, ['Desk N-01 is yours from 09:00', 'Your desk was released']);
  await runJobsAt(at(WEDNESDAY, '00:01'));

  const effects = await cluster.query(
    `select u.name || ' ' || action as effect from activity_log l join users u on u.id = person_id
     where l.org_id = $1 and actor_id is null and action like 'booking.%'`,
    organisation.id,
  );
  assert.deepEqual(tally(effects.map(({ effect }) => effect)), {
    [`${absent.name} booking.released`]: 1,
    [`${early.name} booking.checked_in`]: 1,
    [`${early.name} booking.completed`]: 1,
    [`${brief.name} booking.completed`]: 1,
    [`${waiting.name} booking.created`]: 1,
    [`${waiting.name} booking.released`]: 1,
    [`${regular.name} booking.created`]: 1,
  });
  await assertInvariants(cluster, company);
});

// The server tries a deadlocked change again, so no reply would show one.
test('none of these races ended in a deadlock', async () => {
  assert.equal(await cluster.finalDeadlockCount(), 0);
});
