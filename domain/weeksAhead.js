import { addDays, weekOf } from './time.js';

const DAYS = 5 * 7;

/** The week of `date` and the next four, which a phone keeps so that they open offline. */
export function weeksAhead(date) {
  const { from } = weekOf(date);
  return { from, to: addDays(from, DAYS - 1) };
}
