import { counted } from './wording.js';

export function historySpan(days) {
  if (days === null) return 'for ever';
  return `for ${days % 365 === 0 ? counted(days / 365, 'year') : counted(days, 'day')}`;
}
