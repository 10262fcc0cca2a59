import moment from 'moment-timezone';
import { useNow } from '../../../hooks/useNow';
import { Lookup } from './Lookup';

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

function matchingZones(current, { q, limit }) {
  const found = [...new Set([current, moment.tz.guess(), ...ZONES])]
    .map((id) => ({ id, name: zoneName(id) }))
    .filter(({ name }) => name.toLowerCase().includes(zoneName(q).toLowerCase()));
  return { data: { items: found.slice(0, limit), total: found.length } };
}

export function TimezoneLookup(props) {
  const now = useNow();
  return (
    <Lookup
      firstName={zoneName(props.value)}
      useMatches={(search) => matchingZones(props.value, search)}
      describe={({ id }) => ({ caption: moment.tz(now, id).format('HH:mm [now · UTC]Z') })}
      {...props}
    />
  );
}
