import { counted, dotted } from '@hereabouts/domain/wording';
import { Face } from '../../../component/common/Face';
import { useMatchingPeople, useMatchingTeams } from '../../hooks/useRoster';
import { Lookup } from '../common/Lookup';

export function PersonLookup(props) {
  return (
    <Lookup
      none="Nobody"
      useMatches={useMatchingPeople}
      describe={(person) => ({
        leading: <Face person={person} size={36} />,
        caption: person.email,
      })}
      {...props}
    />
  );
}

export function TeamLookup(props) {
  return (
    <Lookup
      none="No team"
      useMatches={useMatchingTeams}
      describe={({ size, lead }) => ({
        caption: dotted(counted(size, 'person', 'people'), lead && `Led by ${lead}`),
      })}
      {...props}
    />
  );
}
