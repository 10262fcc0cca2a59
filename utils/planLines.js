import { workingHours } from '@hereabouts/domain/timeOffRules';
import { dotted, hoursSpan } from '@hereabouts/domain/wording';
import { timeOffLine } from '../constants/timeOff';

const unbroken = (hours) => hours.replace(' – ', '\u00A0–\u2060\u00A0');

/** What stands under a day's status: where and when it is worked, then its time off. */
export function planLines(plan, site) {
  const timeOff = plan.timeOff.map(timeOffLine);
  if (plan.status === 'off') return timeOff.length > 0 ? timeOff : ['Not working'];
  return [dotted(site?.name, unbroken(hoursSpan(workingHours(plan)))), ...timeOff];
}
