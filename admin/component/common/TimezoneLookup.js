import moment from 'moment-timezone';
import { useNow } from '../../../hooks/useNow';
import { Lookup } from './Lookup';

const SHOWN = 6;

export const zoneName = (zone) => zone.replaceAll('_', ' ');

// The zones that countries use, which leaves out old aliases and "Etc/GMT+5", whose sign misleads.
const ZONES = [
  ...new Set([
    'UTC',
    ...moment.tz
      .countries()
      .flatMap((code) => moment.tz.zonesForCountry(code))
      .sort(),
  ]),
];

function matchingZones(q) {
  const found = [...new Set([moment.tz.guess(), ...ZONES])]
    .map((id) => ({ id, name: zoneName(id) }))
    .filter(({ name }) => name.toLowerCase().includes(zoneName(q).toLowerCase()));
  return { data: { items: found.slice(0, SHOWN), total: found.length } };
}

export function TimezoneLookup(props) {
  const now = useNow();
  return (
    <Lookup
      firstName={zoneName(props.value)}
      useMatches={matchingZones}
      describe={({ id }) => ({
        icon: 'globe-outline',
        caption: moment.tz(now, id).format('HH:mm [now · UTC]Z'),
      })}
      {...props}
    />
  );
}
