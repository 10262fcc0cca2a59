import moment from './moment.js';
import { addDays, dateIn, timeIn } from './time.js';

// Date reads the string many times faster than moment does.
const dateAs = (pattern) => (date) => moment.utc(new Date(date)).format(pattern);

export const longDate = dateAs('dddd D MMMM');
export const fullDate = dateAs('ddd D MMM YYYY');
export const shortDate = dateAs('ddd D MMM');
export const dayAndMonth = dateAs('D MMMM');
export const weekdayName = dateAs('dddd');
export const shortWeekday = dateAs('ddd');
export const dayOfMonth = dateAs('D');

export function dateSpan(from, to) {
  if (from === to) return dayAndMonth(from);
  const sameMonth = from.slice(0, 7) === to.slice(0, 7);
  const short = dateAs('D MMM');
  return sameMonth ? `${dayOfMonth(from)} – ${dayAndMonth(to)}` : `${short(from)} – ${short(to)}`;
}

export function relativeDate(date, today) {
  if (date === today) return 'today';
  return date === addDays(today, 1) ? 'tomorrow' : shortDate(date);
}

export const hoursSpan = ({ start, end }) => `${start} – ${end}`;

export const timeSpan = ({ startAt, endAt }, timezone) =>
  hoursSpan({ start: timeIn(startAt, timezone), end: timeIn(endAt, timezone) });

export const dateAndTime = (instant, timezone) =>
  `${shortDate(dateIn(instant, timezone))}, ${timeIn(instant, timezone)}`;

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const figure = (number) => number.toLocaleString('en-GB');

// Hermes has no Intl.PluralRules or Intl.ListFormat.
export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const listed = (words) =>
  words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Directories often hold "Müller, Zoë", where the given name comes last. */
export const firstName = (name) => (name.split(',')[1]?.trim() || name).split(/\s+/)[0];

export const featureLabel = (feature) => capitalise(feature.replaceAll('_', ' '));

/** Desks are usually named by a bare code, such as "N-08". */
export const spaceTitle = ({ type, name }) =>
  type === 'desk' && !/desk/i.test(name) ? `Desk ${name}` : name;

export const bookingLine = (booking) =>
  `${spaceTitle(booking.space)}, ${shortDate(booking.date)}, ${timeSpan(booking, booking.site.timezone)}`;
