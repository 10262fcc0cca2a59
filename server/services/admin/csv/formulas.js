// A spreadsheet runs a cell that starts like a formula, unless an apostrophe comes first. Text
// that already has apostrophes there gets one more, so that taking one off is always exact.
export const LOOKS_LIKE_FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

export const withoutFormulaGuard = (cell) =>
  cell.startsWith("'") && LOOKS_LIKE_FORMULA.test(cell) ? cell.slice(1) : cell;
