import { dotted } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { Button } from '../../../component/common/Button';
import { Card } from '../../../component/common/Card';
import { Face } from '../../../component/common/Face';
import { InfoRow } from '../../../component/common/InfoRow';
import { Stack } from '../../../component/common/Layout';
import { Loaded } from '../../../component/common/Placeholder';
import { Tag } from '../../../component/common/Tag';
import { Missing, isMissing } from '../../component/common/Missing';
import { Page } from '../../component/common/Page';
import { PersonAccess } from '../../component/people/PersonAccess';
import { PersonalData } from '../../component/people/PersonalData';
import { PersonDialog } from '../../component/people/PersonDialog';
import { standingOf } from '../../component/people/roles';
import { usePerson } from '../../hooks/useRoster';

const FRAME = { eyebrow: 'People and teams', parent: { to: 'People', label: 'people' } };

export default function PersonPage({ route }) {
  const query = usePerson(route.params.id);
  const [editing, setEditing] = useState(false);
  if (isMissing(query))
    return (
      <Page {...FRAME} title="Person">
        <Missing thing="person" />
      </Page>
    );
  return (
    <Page
      {...FRAME}
      title={query.data?.name ?? 'Person'}
      actions={
        query.data && (
          <Button label="Edit" icon="create-outline" compact onPress={() => setEditing(true)} />
        )
      }
    >
      <Loaded query={query}>
        {(person) => (
          <Stack gap={18}>
            <Card>
              <InfoRow
                leading={<Face person={person} size={64} />}
                title={person.email}
                caption={dotted(person.team ?? 'No team', person.phone)}
                trailing={<Tag {...standingOf(person)} />}
              />
            </Card>
            <PersonAccess person={person} />
            <PersonalData person={person} />
            {editing && <PersonDialog person={person} onClose={() => setEditing(false)} />}
          </Stack>
        )}
      </Loaded>
    </Page>
  );
}
