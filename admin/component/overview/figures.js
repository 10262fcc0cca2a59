export const percent = (part, whole) => (whole ? `${Math.round((100 * part) / whole)}%` : '–');

export const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);
