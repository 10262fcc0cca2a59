import { Refusal } from './refusal.js';
import { longDate } from './wording.js';

/** The closure, `{ startDate, endDate, reason }`, that covers a date at a site, if one does. */
export const closureOn = (site, date) =>
  site.closures?.find(({ startDate, endDate }) => startDate <= date && date <= endDate);

export function closedRefusal(site, date) {
  const closure = closureOn(site, date);
  if (!closure) return null;
  return new Refusal(
    'site_closed',
    `${site.name} is closed on ${longDate(date)} (${closure.reason}).`,
  );
}

/** A short line for a day on which the site is closed, else nothing. */
export function closedLine(site, date) {
  const closure = closureOn(site, date);
  return closure && `${site.name} closed · ${closure.reason}`;
}
