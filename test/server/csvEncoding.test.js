import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import * as z from 'zod';
import { readCsv } from '../../server/services/admin/csv/read.js';

const PLAIN = Array(10_000).fill('A name with no accent in it at all');
const ACCENTED = [
  'Zoë',
  'Šárka Žáková',
  'Siobhán O’Néill',
  'Þór Guðmundsson',
  'Søren Åberg',
  'João',
  'Café €5',
];

const namesIn = (bytes) =>
  readCsv(bytes, { schema: z.object({ name: z.string() }) }).rows.map(({ name }) => name);

for (const encoding of ['utf8', 'windows-1252', 'utf16le', 'utf16be']) {
  const fileOf = (names, options) =>
    iconv.encode(['name', ...names].join('\r\n'), encoding, options);

  test(`accents that come late in a long file in ${encoding} are kept`, () => {
    const names = [...PLAIN, ...ACCENTED];
    assert.deepEqual(namesIn(fileOf(names)), names);
  });

  test(`a single name in ${encoding} is kept, with or without a byte-order mark`, () => {
    for (const name of ACCENTED) {
      for (const addBOM of [false, true])
        assert.deepEqual(namesIn(fileOf([name], { addBOM })), [name]);
    }
  });
}

test('a title that begins as a binary format does, and a divider, are skipped', () => {
  const text = 'BMW staff\nname\n-----\nZoë\n```\n';
  assert.deepEqual(namesIn(Buffer.from(text)), ['Zoë']);
  assert.throws(
    () => namesIn(iconv.encode(text, 'windows-1252')),
    ({ details }) => details.rows[0].message.endsWith('Save the file as CSV UTF-8.'),
  );
});

test('a file in two encodings is refused, and the row that would be garbled is named', () => {
  for (const name of [
    'Zoë',
    'Émile',
    'Weiß',
    'Özil',
    'Ünal',
    'O’Brien',
    'Michał',
    'Иван',
    'Nguyễn',
  ]) {
    const bytes = Buffer.concat([
      Buffer.from(`name\n${name}\n`),
      iconv.encode('René Lang\n', 'windows-1252'),
    ]);
    assert.throws(
      () => namesIn(bytes),
      ({ details }) => details.rows[0].row === 2,
      name,
    );
  }
});

test('an accented letter beside a sign is not taken for garbled text', () => {
  const names = ['Nestlé®', 'IRMÃ’s', '«Café»', 'Tomáš’s team', 'JOÃO'];
  assert.deepEqual(namesIn(Buffer.from(['name', ...names].join('\n'))), names);
});
