import { rounded } from './floorMap.js';

export const MAX_GRID_DESKS = 500;

const spread = (from, to, index, count) =>
  rounded(from + (to - from) * (count > 1 ? index / (count - 1) : 0.5));

/** Desks numbered row by row, with the outer ones on the edges of `area`, which is in fractions. */
export function deskGrid({ prefix, first, rows, columns, area }) {
  const digits = Math.max(2, String(first + rows * columns - 1).length);
  return Array.from({ length: rows * columns }, (_, index) => ({
    name: prefix + String(first + index).padStart(digits, '0'),
    x: spread(area.left, area.right, index % columns, columns),
    y: spread(area.top, area.bottom, Math.floor(index / columns), rows),
  }));
}

/** The number after the highest that any of `spaces` has with this prefix. */
export function nextNumber(spaces, prefix) {
  const numbers = spaces
    .filter(({ name }) => name.toLowerCase().startsWith(prefix.toLowerCase()))
    .map(({ name }) => name.slice(prefix.length))
    .filter((rest) => /^\d{1,4}$/.test(rest));
  return Math.max(0, ...numbers) + 1;
}
