import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import * as z from 'zod';
import { readCsv } from '../../server/services/admin/csv/read.js';

const PLAIN = Array(4000).fill('A name with no accent in it at all');
const NAMES = [...PLAIN, 'Zoë', ...PLAIN, 'Šárka'];

for (const encoding of ['utf8', 'windows-1252', 'utf16le', 'utf16be']) {
  test(`accents that come late in a long file in ${encoding} are kept`, () => {
    const bytes = iconv.encode(['name', ...NAMES].join('\r\n'), encoding);
    const { rows } = readCsv(bytes, { schema: z.object({ name: z.string() }) });
    assert.deepEqual(
      rows.map(({ name }) => name),
      NAMES,
    );
  });
}
