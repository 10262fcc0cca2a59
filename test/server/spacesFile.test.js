import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { ok, refused } from '../support/client.js';
import { FRIDAY, during } from '../support/dates.js';
import { agreeTo } from '../support/layout.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

async function company(options) {
  const made = await server.company(options);
  const { admin, floor } = made;
  const send = (file, query) =>
    admin.post(
      `/admin/imports/spaces?${new URLSearchParams({ floorId: floor.id, ...query })}`,
      file,
    );
  async function counts(...call) {
    const { created, updated, unchanged } = await ok(send(...call));
    return [created, updated, unchanged];
  }
  async function byName() {
    const { spaces } = await ok(admin.get(`/admin/floors/${floor.id}`));
    return Object.fromEntries(spaces.map((space) => [space.name, space]));
  }
  return { ...made, send, counts, byName };
}

test('a file from a German spreadsheet is previewed, imported and repeatable', async () => {
  const { counts, byName, ana } = await company();
  const lines = [
    'Etage 3, Stand Januar',
    'Name;Type;Zone;Seats;Features;Team block;Assigned to;X;Y;Bookable',
    'N-01;;Süd;;;;;;;',
    `S-01;;Süd;;"Lamp; Window";Bank;${ana.email};0,25;50%;`,
    'Bank;Team block;;;;;;0,3;0,3;',
    'S-02;;;;;Ecke;;;;FALSE',
    'Møde;Room;;6;;;;;;',
  ];
  const file = iconv.encode(lines.join('\r\n'), 'win1252');
  assert.deepEqual(await counts(file, { dryRun: true }), [4, 1, 0]);
  assert.deepEqual(await counts(file), [4, 1, 0]);
  assert.deepEqual(await counts(file), [0, 0, 5]);

  const { 'N-01': old, 'S-01': placed, 'S-02': unplaced, Bank, Ecke, Møde } = await byName();
  assert.deepEqual([old.zone, old.features, old.x], ['Süd', ['Standing', 'Two screens'], 0.12]);
  assert.deepEqual(
    [placed.features, placed.blockId, placed.assignedUserId, placed.x, placed.y],
    [['Lamp', 'Window'], Bank.id, ana.id, 0.25, 0.5],
  );
  assert.deepEqual(
    [unplaced.blockId, unplaced.active, Møde.capacity, Bank.x],
    [Ecke.id, false, 6, 0.3],
  );
  assert.notDeepEqual([unplaced.x, unplaced.y], [Møde.x, Møde.y]);
});

test('an export holds no formula or label code, and importing it changes nothing', async () => {
  const { admin, floor, desks, counts } = await company({
    withBlock: true,
    adjust: (made) =>
      Object.assign(made.desks[0], { name: '=1+1', x: 1 / 3, assignedUserId: made.ana.id }),
  });
  const file = await ok(admin.get('/admin/exports/spaces', { floorId: floor.id }));
  assert.match(file.toString(), /^"'=1\+1"/m);
  assert.ok(!file.includes(desks[0].qrCode));
  assert.deepEqual(await counts(file), [0, 0, 8]);
  assert.deepEqual(await counts(await ok(admin.get('/admin/templates/spaces'))), [2, 0, 0]);
});

test('every bad row of spaces is named, and nothing is imported', async () => {
  const { send, byName } = await company();
  const bad = {
    good: /also in row 2/,
    'A,sofa': /type must be/,
    'B,room,"1,200"': /whole number/,
    'C,,,Harbour': /not a team block/,
    'D,,,,nobody@elsewhere.example': /Nobody active/,
    'E,,,,,250,0': /from 0 to 1/,
    'F,,,,,0.5': /both x and y/,
    'G,,4': /holds one person/,
    'N-01,room': /type can't change/,
    'H\u0001': /control character/,
  };
  const file = ['name,type,capacity,block,assigned,x,y', 'Good', ...Object.keys(bad)].join('\n');
  const { rows } = await refused(send(file), 422, 'bad_rows');
  for (const [index, reason] of Object.values(bad).entries()) {
    assert.equal(rows[index].row, index + 3);
    assert.match(rows[index].message, reason);
  }
  assert.equal((await byName()).Good, undefined);
});

test('an import that would cancel bookings asks first', async () => {
  const { send, ana, desks } = await company();
  const booking = await ok(ana.book(desks[0], during(FRIDAY)));
  assert.equal((await agreeTo((query) => send('name,bookable\nN-01,no', query))).people, 1);
  assert.equal(await ana.stateOf(booking), 'cancelled');
});

test('a floor takes 2,000 spaces, and the preview refuses more', async () => {
  const { send, counts } = await company();
  const desks = (length) =>
    ['name', ...Array.from({ length }, (_, index) => `D-${index}`)].join('\n');
  await refused(send(desks(2001)), 422, 'bad_file');
  await refused(send(desks(1994), { dryRun: true }), 422, 'floor_full');
  assert.deepEqual(await counts(desks(1993)), [1993, 0, 0]);
});
