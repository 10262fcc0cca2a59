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
        leading: <Face person={person} />,
        caption: dotted(person.email, person.team),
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
        icon: 'people-outline',
        caption: dotted(counted(size, 'person', 'people'), lead && `Led by ${lead}`),
      })}
      {...props}
    />
  );
}
