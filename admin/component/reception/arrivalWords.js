import { timeIn } from '@hereabouts/domain/time';
import { capitalise, hoursSpan } from '@hereabouts/domain/wording';

// Surest first: the last can be pressed from anywhere.
const SIGNS = {
  gate: 'pass scanned',
  reception: 'admitted by reception',
  scan: 'label scanned',
  geofence: 'phone reached the site',
  admin: 'checked in by an admin',
  manual: 'checked in from the app',
};

export const howKnown = ({ knownBy }) =>
  capitalise(
    Object.keys(SIGNS)
      .filter((sign) => knownBy.includes(sign))
      .map((sign) => SIGNS[sign])
      .join(', '),
  );

export const isYetToPassReception = ({ start, knownBy }) =>
  Boolean(start) && !knownBy.some((sign) => sign === 'gate' || sign === 'reception');

export const expectedHours = (entry) => (entry.start ? hoursSpan(entry) : 'Not planned');

export function arrivalOf({ arrivedAt, leftAt }, timezone) {
  if (!arrivedAt) return { label: 'Not yet', icon: 'time-outline', tone: 'neutral' };
  if (leftAt)
    return { label: `Left ${timeIn(leftAt, timezone)}`, icon: 'exit-outline', tone: 'warning' };
  return { label: `In ${timeIn(arrivedAt, timezone)}`, icon: 'checkmark', tone: 'success' };
}
