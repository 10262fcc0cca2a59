import { Refusal } from '@hereabouts/domain/refusal';
import { MAX_IMPORT_MB, MAX_IMPORT_ROWS } from '@hereabouts/domain/schemas/imports';
import { counted, figure, listed } from '@hereabouts/domain/wording';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { withoutFormulaGuard } from './formulas.js';

const SEPARATORS = [',', ';', '\t', '|'];
// A short list of names is too little to tell Windows-1252 from other 8-bit code pages.
const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252'];
const MAX_BYTES = MAX_IMPORT_MB * 2 ** 20;
const ROWS_IN_A_SPREADSHEET = 2 ** 20;
const HEADER_WITHIN = { rows: 50, characters: 65_536 };
const MAX_LISTED_ROWS = 1000;
// A lost letter, or "Ã«" for "ë", as in a file that was joined from two in different encodings.
// Only pairs that no real name holds count: "Nestlé®" and "IRMÃ’s" do not.
const GARBLED = /\uFFFD|[ÃÄÅÐÑØÙ][\u00A1-\u00BF€‚ƒ„…†‡ˆ‰‹Œ˜™›œŸ]|Ã–|â€|á[º»]/;

const EMPTY_OR_DIVIDER = /^([-=_*~`]{3,})?$/;

const badFile = (message, row = 1) =>
  new Refusal('bad_file', message, { rows: [{ row, message }] });

function decode(bytes) {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: MAX_BYTES });
  // It names none for a file that begins as some binary format does, as the title "BMW staff" would.
  return iconv.decode(bytes, encoding ?? 'utf-8');
}

/**
 * The header is the first row that names every required column. It also settles the separator,
 * which Papa Parse guesses wrongly when a short file has a title row.
 */
function findHeader(text, { schema, aliases = {} }) {
  const names = Object.keys(schema.shape);
  const known = new Map([
    ...names.map((name) => [name.toLowerCase(), name]),
    ...Object.entries(aliases),
  ]);
  const required = names.filter((name) => !schema.shape[name].safeParse(undefined).success);
  for (const delimiter of SEPARATORS) {
    const { data } = Papa.parse(text, { delimiter, preview: HEADER_WITHIN.rows, fastMode: false });
    for (const [index, titles] of data.entries()) {
      const fields = titles.map((title) =>
        known.get(title.toLowerCase().replace(/[^\p{L}\d]/gu, '')),
      );
      if (required.every((name) => fields.includes(name)))
        return { delimiter, index, titles, fields };
    }
  }
  if (text.includes('\0'))
    throw badFile("This isn't a text file. Save it as CSV UTF-8, and choose that file.");
  throw badFile(
    `The file needs a header row with the ${required.length > 1 ? 'columns' : 'column'} ${listed(required)}.`,
  );
}

function readRow(cells, { fields }, schema) {
  if (cells.slice(fields.length).some(Boolean)) {
    return {
      problem:
        'This row has more cells than the header. Put quotes around a value that holds a comma.',
    };
  }
  if (cells.some((cell, column) => fields[column] && GARBLED.test(cell))) {
    return { problem: "This row has a character that can't be read. Save the file as CSV UTF-8." };
  }
  const given = Object.fromEntries(
    cells.flatMap((cell, column) =>
      cell && fields[column] ? [[fields[column], withoutFormulaGuard(cell)]] : [],
    ),
  );
  const { data, error } = schema.safeParse(given);
  if (!error) return { values: data };
  const explain = ({ path: [field], message }) =>
    given[field] ? `"${given[field].slice(0, 60)}": ${message}` : message;
  return { problem: error.issues.map(explain).join(' ') };
}

/**
 * Reads a CSV file as spreadsheets save it, or refuses it and names its bad rows. `schema` is the
 * zod object of one row, `aliases` maps other headers (lower case, letters only) to its fields, and
 * `check(values, row)` gives a message for a row that is well formed but cannot be taken.
 * Gives `{ rows, ignoredColumns }`. Rows are numbered as a spreadsheet shows them.
 */
export function readCsv(bytes, { maxRows = MAX_IMPORT_ROWS, ...format }) {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const header = findHeader(text.slice(0, HEADER_WITHIN.characters), format);
  const { delimiter, index, titles, fields } = header;
  const repeated = fields.find((field, column) => field && fields.indexOf(field) < column);
  if (repeated) throw badFile(`The file has two columns for ${repeated}. Keep one.`, index + 1);

  const rows = [];
  const bad = [];
  let row = 0;
  Papa.parse(text, {
    delimiter,
    step({ data, errors }, parser) {
      row += 1;
      const cells = data.map((cell) => cell.trim());
      const overlong = row > ROWS_IN_A_SPREADSHEET + 1;
      if (!overlong && (row <= index + 1 || cells.every((cell) => EMPTY_OR_DIVIDER.test(cell))))
        return;
      if (overlong || rows.length + bad.length === maxRows) {
        throw badFile(`A file can hold ${figure(maxRows)} rows. Split this one.`, row);
      }
      const { values, problem } =
        errors.length > 0
          ? { problem: 'A quotation mark in this row is out of place or never closed.' }
          : readRow(cells, header, format.schema);
      const message = problem ?? format.check?.(values, row);
      if (message) bad.push({ row, message });
      else rows.push({ row, ...values });
      if (bad.length === MAX_LISTED_ROWS) parser.abort();
    },
  });
  if (bad.length > 0) {
    const many = `${bad.length === MAX_LISTED_ROWS ? 'at least ' : ''}${counted(bad.length, 'row')}`;
    throw new Refusal('bad_rows', `Nothing was imported. Fix ${many} and try again.`, {
      rows: bad,
    });
  }
  return {
    rows,
    ignoredColumns: titles.filter((title, column) => title.trim() && !fields[column]).slice(0, 50),
  };
}
