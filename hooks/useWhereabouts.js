import { weekdayOf } from '@hereabouts/domain/time';
import { dotted } from '@hereabouts/domain/wording';
import { lookOfPlan } from '../constants/planStatus';
import { WEEKDAYS } from '../constants/weekdays';
import { useAccount } from './useAccount';

// Formatting a date is too slow for every day of every row in a scrolling list.
export const weekdayOn = (date) => WEEKDAYS[weekdayOf(date) - 1];

/** Words for colleagues and where they are. */
export function useWhereabouts() {
  const { sites, user } = useAccount();

  const nameOf = ({ id, name }) => (id === user.id ? `${name} (you)` : name);

  const placeOn = (day) =>
    dotted(sites.find(({ id }) => id === day.siteId)?.name, day.zone) || lookOfPlan(day).label;

  /** Where they are today, else where they can next be met. */
  function headline({ days, teamName }, today) {
    const current = days.find(({ date }) => date === today);
    const next = days.find(({ date, status }) => date >= today && status === 'office');
    if (next && next !== current)
      return dotted(`In on ${weekdayOn(next.date).short}`, next.zone ?? placeOn(next));
    return current ? placeOn(current) : teamName;
  }

  const spokenDays = (days) =>
    days
      .filter(({ confirmed }) => confirmed)
      .map((day) => `${weekdayOn(day.date).name}: ${placeOn(day)}`)
      .join('. ') || 'No plans yet';

  return { nameOf, placeOn, headline, spokenDays };
}
