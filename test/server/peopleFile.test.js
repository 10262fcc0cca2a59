import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import * as z from 'zod';
import { readCsv } from '../../server/services/admin/csv/read.js';
import { writeCsv } from '../../server/services/admin/csv/write.js';
import { ok, refused } from '../support/client.js';
import { serverPerFile } from '../support/serverPerFile.js';

const server = await serverPerFile();

const send = (admin, file, query = '') => admin.post(`/admin/imports/people${query}`, file);
const everyone = async (admin, query) => (await ok(admin.get('/admin/people', query))).items;

async function counts(...call) {
  const { created, updated, unchanged } = await ok(send(...call));
  return [created, updated, unchanged];
}

test('a preview changes nothing, an import is repeatable, and blank cells keep what is there', async () => {
  const { admin, ana, lead, domain } = await server.company();
  const file = `name,email,role,team\nLena Fischer,${lead.email},,\nAna Silva,${ana.email.toUpperCase()},,sales\nNia,nia@${domain},Team lead,Sales`;
  const preview = await ok(send(admin, file, '?dryRun=true'));
  assert.deepEqual(preview.changes[0], {
    row: 3,
    isNew: false,
    name: 'Ana Silva',
    details: 'Team: Product → sales',
  });
  assert.equal((await everyone(admin)).length, 5);

  assert.deepEqual(await counts(admin, file), [1, 1, 1]);
  assert.deepEqual(await counts(admin, file), [0, 0, 3]);
  assert.deepEqual(await counts(admin, `name,email\nAdam Novak,${admin.email}`), [0, 0, 1]);
  const { items } = await ok(admin.get('/admin/teams'));
  assert.deepEqual(
    items.map((team) => [team.name, team.lead, team.size]),
    [
      ['Product', 'Lena Fischer', 2],
      ['sales', 'Nia', 2],
    ],
  );
});

const NAME = 'Søren O’Neil Muñoz';
const AS_SAVED = {
  'semicolons in Windows-1252': (email) =>
    iconv.encode(`name;email\r\n${NAME};${email}\r\n`, 'win1252'),
  'tabs in UTF-16': (email) =>
    iconv.encode(`name\temail\r\n${NAME}\t${email}`, 'utf16le', { addBOM: true }),
  'a byte-order mark and other headers': (email) =>
    `\uFEFF"E-Mail", FULL NAME ,Floor\n ${email} ,${NAME},3`,
  'a title and empty rows': (email) => `Staff, January\n\n;\nName;Email\n;\n${NAME};${email}\n\n`,
};

for (const [form, write] of Object.entries(AS_SAVED)) {
  test(`a file with ${form} is read`, async () => {
    const { admin, domain } = await server.company();
    assert.deepEqual(await counts(admin, write(`soren@${domain}`)), [1, 0, 0]);
    assert.equal((await everyone(admin, { q: 'soren@' }))[0].name, NAME);
  });
}

test('every bad row is named by its number in the spreadsheet, and nothing is imported', async () => {
  const { admin, domain } = await server.company();
  const lines = [
    'name,email,role,team',
    `Good,good@${domain},,New team`,
    '',
    `,nameless@${domain}`,
    'Outsider,out@elsewhere.example',
    `Twin,GOOD@${domain}`,
    `Boss,boss@${domain},owner`,
    `Comma,comma@${domain},,Sales, North`,
    `"Open,open@${domain}`,
  ];
  const { rows } = await refused(send(admin, lines.join('\n')), 422, 'bad_rows');
  assert.deepEqual(
    rows.map(({ row }) => row),
    [4, 5, 6, 7, 8, 9],
  );
  assert.match(rows[2].message, /also in row 2/);
  assert.equal((await everyone(admin)).length, 5);
});

test('what is not a people file, or is too large, is refused with the reason', async () => {
  const { admin } = await server.company();
  for (const [file, reason] of [
    ['', /name and email/],
    ['name,phone\nAna,1', /name and email/],
    ['name,email,E-mail', /two columns for email/],
    [Buffer.from('504b03041400', 'hex'), /Save it as CSV/],
  ]) {
    assert.match((await refused(send(admin, file), 422, 'bad_file')).message, reason);
  }
  await refused(send(admin, Buffer.alloc(10 * 2 ** 20 + 1)), 413, 'too_large');
});

test('an import cannot remove the last admin, or bring back someone deactivated', async () => {
  const { admin, ana, ben } = await server.company();
  await ok(admin.post(`/admin/people/${ana.id}/deactivate`));
  const file = `name,email,role\nAdam,${admin.email},employee\nAna,${ana.email},admin`;
  for (const query of ['?dryRun=true', '']) {
    assert.equal((await refused(send(admin, file, query), 422, 'last_admin')).rows[0].row, 2);
  }
  await ok(send(admin, `${file}\nBen,${ben.email},admin`));
  assert.equal((await ok(ben.get(`/admin/people/${ana.id}`))).active, false);
  assert.equal((await ok(ben.get('/admin/activity', { q: 'by an import' }))).total, 3);
});

test('an export holds no formula, and importing it changes nothing', async () => {
  const { admin, domain } = await server.company();
  const names = ['Müller, Zoë', '=1+1', '-Dash', "'=Quoted", '@Home', 'A;=B', 'Jo "JJ" Li', '李雷'];
  for (const [index, name] of names.entries()) {
    const team = await ok(admin.post('/admin/teams', { name }));
    await ok(
      admin.post('/admin/people', {
        name,
        email: `p${index}@${domain}`,
        phone: '+447700900123',
        teamId: team.id,
      }),
    );
  }
  const file = await ok(admin.get('/admin/exports/people'));
  assert.deepEqual(
    Papa.parse(file.toString())
      .data.flat()
      .filter((cell) => /^[=+\-@]/.test(cell)),
    [],
  );
  assert.deepEqual(await counts(admin, file), [0, 0, 13]);
  assert.deepEqual(await counts(admin, await ok(admin.get('/admin/templates/people'))), [0, 0, 1]);
});

test('any text comes back from a file as it went in', () => {
  const schema = z.object({ one: z.string(), other: z.string() });
  const cell = fc
    .string({ unit: fc.constantFrom(...`='"+-@,;\t\n aé李`) })
    .map((text) => text.trim())
    .filter(Boolean);
  fc.assert(
    fc.property(cell, cell, (one, other) => {
      const { rows } = readCsv(writeCsv(['one', 'other'], [{ one, other }]), { schema });
      assert.deepEqual(rows, [{ row: 2, one, other }]);
    }),
  );
});

test('the same 5,000 people sent twice at once are added once', async () => {
  const { admin, domain } = await server.company();
  const lines = Array.from(
    { length: 5000 },
    (_, n) => `Person ${n},p${n}@${domain},Team ${n % 400}`,
  );
  const file = ['name,email,team', ...lines].join('\n');
  const both = await Promise.all([counts(admin, file), counts(admin, file)]);
  assert.deepEqual(both.sort(), [
    [0, 0, 5000],
    [5000, 0, 0],
  ]);
  assert.equal((await ok(admin.get('/admin/teams'))).total, 401);
});
