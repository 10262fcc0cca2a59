import { newFloor } from '@hereabouts/domain/schemas/sites';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card } from '../../../component/common/Card';
import { InfoRow } from '../../../component/common/InfoRow';
import { TitledSection } from '../../../component/common/TitledSection';
import { useDeleteFloor, useSaveFloor } from '../../hooks/useFloors';
import { TextField } from '../common/Field';
import { FormDialog } from '../common/FormDialog';
import { PageLink } from '../common/PageLink';
import { EditOrDelete } from '../common/EditOrDelete';
import { bookableOn } from './spaceCounts';

function FloorDialog({ floor, onClose }) {
  const navigation = useNavigation();
  const save = useSaveFloor(floor, ({ id }) => floor.id || navigation.push('Floor', { id }));
  return (
    <FormDialog
      title={floor.id ? `Rename ${floor.name}` : 'Add a floor'}
      width={420}
      schema={newFloor}
      values={floor}
      save={save}
      onClose={onClose}
    >
      <TextField
        name="name"
        label="Name"
        placeholder="Such as Floor 3"
        autoComplete="off"
        autoFocus
      />
    </FormDialog>
  );
}

export function SiteFloors({ site }) {
  const removal = useDeleteFloor();
  const [editing, setEditing] = useState(null);
  const add = {
    label: 'Add floor',
    icon: 'add',
    onPress: () => setEditing({ siteId: site.id, name: '' }),
  };
  return (
    <TitledSection title="Floors" link={add}>
      {site.floors.map((floor) => (
        <Card
          key={floor.id}
          action={
            <EditOrDelete
              id={floor.id}
              name={floor.name}
              warning="Its plan and its spaces go with it, and their labels stop working. Past bookings are kept."
              removal={removal}
              onEdit={() => setEditing(floor)}
            />
          }
        >
          <PageLink to="Floor" params={{ id: floor.id }}>
            <InfoRow icon="map-outline" title={floor.name} caption={bookableOn([floor])} />
          </PageLink>
        </Card>
      ))}
      {site.floors.length === 0 && (
        <Card>
          <InfoRow
            icon="map-outline"
            tone="neutral"
            title="No floors yet"
            caption="Add one, upload its plan and place the desks on it."
          />
        </Card>
      )}
      {editing && <FloorDialog floor={editing} onClose={() => setEditing(null)} />}
    </TitledSection>
  );
}
