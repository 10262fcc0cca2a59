import Papa from 'papaparse';
import { LOOKS_LIKE_FORMULA } from './formulas.js';

/** The `fields` of each row, as bytes. Without the byte-order mark, Excel garbles accents. */
export function writeCsv(fields, rows) {
  const lines = [fields, ...rows.map((row) => fields.map((field) => row[field]))];
  const text = Papa.unparse(lines, {
    escapeFormulae: LOOKS_LIKE_FORMULA,
    // Some spreadsheets split on these too, and what follows could be a formula.
    quotes: (value) => /[;\t]/.test(value),
  });
  return Buffer.from(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
}
