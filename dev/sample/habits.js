import { isWeekend, weekdayOf } from '@hereabouts/domain/time';
import { LARKSPUR } from './companies.js';
import { isTestLogin } from './logins.js';
import { chance } from './stable.js';
import { BOATHOUSE, LONDON } from './workplace.js';

/** This many days before today are played through the real operations. */
export const DAYS_LIVED = 6;

const MOST_TOO_MANY = 4;

export function statusOn(person, date) {
  const roll = chance(person.id, date);
  if (isWeekend(date)) return roll < 0.2 && !isTestLogin(person) ? 'office' : null;
  const teamIsIn = person.habits.days.includes(weekdayOf(date));
  if (teamIsIn && isTestLogin(person)) return 'office';
  if (roll > 0.96) return 'off';
  if (roll < (teamIsIn ? 0.85 : 0.25)) return 'office';
  return roll < 0.88 ? 'remote' : null;
}

/** The desks of a person's zone, from the one that they like best that day. */
export function desksFor(person, date) {
  const { zone } = person.habits;
  const desks = LARKSPUR.spaces.filter(
    (space) => space.zone === zone && (space.type ?? 'desk') === 'desk',
  );
  const seat = LARKSPUR.users.filter(({ habits }) => habits.zone === zone).indexOf(person);
  const first = (seat + Math.floor(chance(zone, date) * 3)) % desks.length;
  return [...desks.slice(first), ...desks.slice(0, first)];
}

export const staysAway = (person, date) => chance(person.id, date, 'no-show') < 0.06;

/** Of those who would work remotely on a weekday, more want the Boathouse than it holds. */
export function boathouseHopefuls(remote, date) {
  if (isWeekend(date)) return [];
  return remote
    .filter((person) => person.habits.site === LONDON && !isTestLogin(person))
    .slice(0, BOATHOUSE.capacity + Math.ceil(chance(date, 'crowd') * MOST_TOO_MANY));
}
