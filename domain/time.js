import moment from './moment.js';

// A date is "2027-01-13" and a time of day "09:00". Both stay strings, which sort correctly
// and cannot shift with the zone of the machine that reads them.
const DATE = 'YYYY-MM-DD';
const TIME = 'HH:mm';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const isTimezone = (name) => moment.tz.zone(name) !== null;

export const dateIn = (instant, timezone) => moment.tz(instant, timezone).format(DATE);

export const timeIn = (instant, timezone) => moment.tz(instant, timezone).format(TIME);

export const instantAt = (date, time, timezone) =>
  moment.tz(`${date} ${time}`, `${DATE} ${TIME}`, timezone).toDate();

export const shift = (instant, milliseconds) =>
  new Date(new Date(instant).getTime() + milliseconds);

export const addDays = (date, days) =>
  shift(date, days * DAY)
    .toISOString()
    .slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** Both ends are included. */
export const datesBetween = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** Monday is 1 and Sunday 7. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

export const isWeekend = (date) => weekdayOf(date) > 5;

export function weekOf(date) {
  const from = addDays(date, 1 - weekdayOf(date));
  return { from, to: addDays(from, 6) };
}

export const rangeOn = (date, { start, end }, timezone) => ({
  startAt: instantAt(date, start, timezone),
  endAt: instantAt(date, end, timezone),
});

/** Ranges are half-open, so one may start at the instant that another ends. */
export const overlaps = (one, other) =>
  new Date(one.startAt) < new Date(other.endAt) && new Date(other.startAt) < new Date(one.endAt);
