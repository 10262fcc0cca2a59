import { TEST_LOGINS, isTestLogin } from './logins.js';
import { users } from './people.js';
import { chance } from './stable.js';
import { BOATHOUSE, LONDON } from './workplace.js';

/** `places` gives a site, or null for remote, by weekday. */
function weekOf(person, places) {
  const { defaultStart: start, defaultEnd: end } = person.preference;
  const days = Object.entries(places).map(([weekday, site]) => ({
    weekday: Number(weekday),
    status: site ? 'office' : 'remote',
    siteId: site?.id,
    start,
    end,
  }));
  return [person, { autoBook: true, days }];
}

const withTheirTeam = ({ habits }) =>
  Object.fromEntries(
    [1, 2, 3, 4, 5].map((weekday) => [weekday, habits.days.includes(weekday) ? habits.site : null]),
  );

const regulars = users.filter((person) => !isTestLogin(person) && chance(person.id, 'usual') < 0.3);
const fridayCrew = regulars
  .filter(({ habits }) => habits.site === LONDON)
  .slice(-BOATHOUSE.capacity - 1);
const firstLogin = users.find(({ email }) => email === TEST_LOGINS[0].email);

/** More people want the Boathouse on Fridays than it holds, so the last two here are on its waitlist. */
export const USUAL_WEEKS = new Map([
  ...regulars.map((person) =>
    weekOf(person, {
      ...withTheirTeam(person),
      ...(fridayCrew.includes(person) && { 5: BOATHOUSE }),
    }),
  ),
  weekOf(firstLogin, { 4: LONDON, 5: BOATHOUSE }),
]);
