import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { ok, refused } from '../support/client.js';
import { FRIDAY, THURSDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';
import { agreeTo, loggedAbout, titlesToldTo } from '../support/layout.js';
import { plainPicture } from '../support/pictures.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();
const OUT_OF_USE = { changes: { active: false } };
const GRID = {
  prefix: 'D-',
  first: 1,
  rows: 5,
  columns: 8,
  area: { left: 0.1, top: 0.2, right: 0.8, bottom: 0.6 },
};

async function company(options) {
  const made = await server.company(options);
  const path = `/admin/floors/${made.floor.id}`;
  const onSpaces =
    (method) =>
    (...some) =>
    (body) =>
      made.admin.call(method, `${path}/spaces`, { ids: some.map(({ id }) => id), ...body });
  const spaces = async () => (await ok(made.admin.get(path))).spaces;
  return { ...made, path, spaces, edit: onSpaces('PATCH'), remove: onSpaces('DELETE') };
}

test('a plan is resized and replaces the last, and what is no picture is refused', async () => {
  const { admin, ana, path } = await company();
  const upload = (bytes) => admin.put(`${path}/plan`, bytes);
  const first = await ok(upload(await plainPicture().toBuffer()));
  await ok(upload(await plainPicture(4000, 1000).jpeg().toBuffer()));
  await refused(
    upload('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    422,
    'not_an_image',
  );
  await refused(ana.get(first.mapImageUrl), 404, 'not_found');
  const [{ mapImageUrl }] = (await ok(ana.get('/me'))).sites[0].floors;
  const { width, height } = await sharp(await ok(ana.get(mapImageUrl))).metadata();
  assert.deepEqual([width, height], [3000, 750]);
});

test('a grid adds numbered desks with codes of their own, all or none', async () => {
  const { admin, ana, path, spaces } = await company();
  const add = (fields) => admin.post(`${path}/desk-grids`, { ...GRID, ...fields });
  const replies = await Promise.all([add(), add()]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
  await refused(add({ first: 40 }), 422, 'duplicate');
  await refused(add({ rows: 100 }), 400, 'invalid');
  const desks = (await spaces()).filter(({ name }) => name.startsWith('D-'));
  assert.equal(new Set(desks.map(({ qrCode }) => qrCode)).size, 40);
  assert.deepEqual(
    [0, 8, 39].map((index) => [desks[index].name, desks[index].x, desks[index].y]),
    [
      ['D-01', 0.1, 0.2],
      ['D-09', 0.1, 0.3],
      ['D-40', 0.8, 0.6],
    ],
  );
  await ok(ana.book(desks[39], during(FRIDAY)));
});

test('an edit of many keeps what is their own, and their labels, and moves them as one', async () => {
  const { admin, edit, desks, spaces } = await company();
  await ok(
    edit(
      desks[0],
      desks[1],
    )({
      changes: { zone: 'East' },
      addFeatures: ['Lamp'],
      removeFeatures: ['Standing'],
      moveBy: { x: -0.5, y: 0.1 },
    }),
  );
  assert.deepEqual(
    (await spaces())
      .filter(({ zone }) => zone === 'East')
      .map(({ features, x, y, qrCode }) => [features, x, y, qrCode]),
    [
      [['Two screens', 'Lamp'], 0, 0.23, desks[0].qrCode],
      [['Lamp'], 0.22, 0.23, desks[1].qrCode],
    ],
  );
  assert.deepEqual(await loggedAbout(admin, 'space'), [
    'space.edited Floor 3, Riverside House: Desk N-01 and Desk N-02, zone East, features changed and moved',
  ]);
});

test('a booked desk taken out of use has its future bookings cancelled and the owners told', async () => {
  const { edit, ana, ben, cleo, desks } = await company();
  const past = await ok(cleo.book(desks[0], during(TUESDAY, '08:00')));
  await ok(cleo.post(`/bookings/${past.id}/check-in`));
  const coming = await ok(ana.book(desks[0], during(THURSDAY)));
  await ok(ben.book(desks[0], during(FRIDAY)));
  server.clock.stopAt(at(WEDNESDAY, '08:00'));

  assert.deepEqual(await agreeTo(edit(desks[0]), OUT_OF_USE), {
    people: 2,
    bookings: 2,
    officeDays: 0,
  });
  assert.equal(await ana.stateOf(coming), 'cancelled');
  for (const owner of [ana, ben])
    assert.deepEqual(await titlesToldTo(server, owner), ['Your booking was cancelled']);
  assert.deepEqual(await titlesToldTo(server, cleo), []);
  await refused(ana.book(desks[0], during(THURSDAY)), 422, 'out_of_use');
  await ok(edit(desks[0])({ changes: { active: true } }));
  await ok(ana.book(desks[0], during(THURSDAY)));
});

test('no booking that races a desk going out of use survives', async () => {
  const { edit, crowd, desks } = await company({ crowd: 6 });
  await Promise.all([
    ok(edit(...desks)({ ...OUT_OF_USE, cancelBookings: true })),
    ...crowd.map((person, index) => person.book(desks[index], during(FRIDAY))),
  ]);
  for (const person of crowd) assert.deepEqual((await ok(person.get('/bookings'))).items, []);
});

test('assigning a desk or shrinking a room cancels only what no longer fits', async () => {
  const { edit, ana, ben, cleo, desks, room } = await company();
  const kept = [
    await ok(ana.book(desks[0], during(THURSDAY))),
    await ok(ana.book(room, during(THURSDAY), { attendeeIds: [ben.id] })),
  ];
  await ok(ben.book(desks[0], during(FRIDAY)));
  await ok(ben.book(room, during(FRIDAY), { attendeeIds: [ana.id, cleo.id] }));
  assert.equal((await agreeTo(edit(desks[0]), { changes: { assignedUserId: ana.id } })).people, 1);
  assert.equal((await agreeTo(edit(room), { changes: { capacity: 2 } })).people, 3);
  for (const booking of kept) assert.equal(await ana.stateOf(booking), 'booked');
});

test('an edit that makes no sense, or names something elsewhere, changes nothing', async () => {
  const { edit, spaces, admin, ana, ben, desks, room, block, singaporeDesk } = await company({
    withBlock: true,
  });
  await ok(admin.post(`/admin/people/${ben.id}/deactivate`));
  const before = await spaces();
  for (const [some, changes, status, code] of [
    [[room], { assignedUserId: ana.id }, 422, 'bad_space'],
    [[desks[5], room], { blockId: block.id }, 422, 'bad_space'],
    [[desks[5]], { blockId: room.id }, 422, 'bad_space'],
    [[desks[5]], { assignedUserId: ben.id }, 422, 'deactivated'],
    [[desks[5]], { assignedUserId: (await server.company()).ana.id }, 404, 'not_found'],
    [[singaporeDesk], { zone: 'East' }, 404, 'not_found'],
    [desks, { name: 'Same' }, 422, 'duplicate'],
  ]) {
    await refused(edit(...some)({ changes }), status, code);
  }
  assert.deepEqual(await spaces(), before);
});

test("a deleted team block takes its team's bookings with it, and leaves its desks", async () => {
  const { admin, lead, ana, desks, path, remove, spaces } = await company();
  const block = await ok(
    admin.post(`${path}/spaces`, {
      name: 'Bench',
      type: 'team_block',
      deskIds: [desks[0].id, desks[1].id],
    }),
  );
  await ok(lead.book(block, during(FRIDAY), { attendeeIds: [ana.id] }));
  assert.equal((await agreeTo(remove(block))).people, 2);
  assert.deepEqual(
    (await spaces()).filter(({ blockId, name }) => blockId || name === 'Bench'),
    [],
  );
  await ok(ana.book(desks[0], during(FRIDAY)));
});

test('a deleted floor is gone from the app, tells a team once each, and keeps its bookings', async () => {
  const { admin, lead, ana, block, path, london } = await company({ withBlock: true });
  await ok(lead.book(block, during(FRIDAY), { attendeeIds: [ana.id] }));
  assert.equal((await agreeTo((body) => admin.delete(path, body))).people, 2);
  assert.deepEqual(await titlesToldTo(server, lead), ['Your booking was cancelled']);
  assert.deepEqual((await ok(ana.get('/me'))).sites[0].floors, []);
  assert.deepEqual(
    (await ok(ana.get('/spaces', { ...during(FRIDAY), siteId: london.id }))).items,
    [],
  );
  const [{ state, space }] = (await ok(ana.get('/bookings', { when: 'past' }))).items;
  assert.deepEqual([state, space.floorName], ['cancelled', 'Floor 3']);
  await refused(admin.get(path), 404, 'not_found');
});
