import { spaceForm } from '@hereabouts/domain/schemas/spaces';
import { counted, spaceTitle } from '@hereabouts/domain/wording';
import { Button } from '../../../component/common/Button';
import { Tag } from '../../../component/common/Tag';
import { SPACE_TYPE } from '../../../constants/booking';
import { useAddSpace, useEditSpaces } from '../../hooks/useFloors';
import { changedFields } from '../../hooks/useSavingForm';
import { Columns } from '../common/Columns';
import { Field, TextField } from '../common/Field';
import { Hint } from '../common/Hint';
import { PersonLookup } from '../people/RosterLookups';
import { FeaturesField } from './FeaturesField';
import { BlockField, PanelForm, usePanelForm } from './PanelForm';
import { PositionField } from './PositionField';
import { SpaceActions } from './SpaceActions';
import { standingOf } from './standing';

const useSpaceForm = (space, save) =>
  usePanelForm({
    schema: spaceForm,
    save,
    values: Object.fromEntries(Object.keys(spaceForm.shape).map((name) => [name, space[name]])),
  });

function SpaceFields({ floor, space, autoFocus }) {
  return (
    <>
      <Columns least={110} gap={8}>
        <TextField name="name" label="Name" autoComplete="off" autoFocus={autoFocus} />
        <TextField name="zone" label="Zone" placeholder="None" />
      </Columns>
      {['room', 'amenity'].includes(space.type) && (
        <TextField name="capacity" label="Seats" inputMode="numeric" />
      )}
      <Columns least={100} gap={8}>
        <PositionField name="x" label="From left" />
        <PositionField name="y" label="From top" />
      </Columns>
      {space.type === 'desk' && (
        <>
          <BlockField floor={floor} />
          <Field
            name="assignedUserId"
            as={PersonLookup}
            label="Assigned to"
            firstName={space.assignee?.name}
          />
        </>
      )}
      <FeaturesField types={[space.type]} />
    </>
  );
}

export function OneSpace({ floor, selection, space }) {
  const save = useEditSpaces(
    floor,
    [space],
    (fields) => ({ changes: changedFields(fields, space) }),
    { inline: true },
  );
  const form = useSpaceForm(space, save);
  const desks = floor.spaces.filter(({ blockId }) => blockId === space.id);
  return (
    <PanelForm
      form={form}
      selection={selection}
      title={spaceTitle(space)}
      tag={<Tag {...standingOf(space)} />}
      footer={
        <SpaceActions floor={floor} spaces={[space]} saving={save.isPending} onSave={form.submit} />
      }
    >
      <SpaceFields floor={floor} space={space} autoFocus={selection.opened} />
      {desks.length > 0 && (
        <Button
          label={`Select its ${counted(desks.length, 'desk')}`}
          kind="soft"
          compact
          onPress={() => selection.choose(desks)}
        />
      )}
    </PanelForm>
  );
}

export function NewSpace({ floor, selection, draft }) {
  const save = useAddSpace(floor, draft, (added) => selection.show([added]));
  const form = useSpaceForm(draft, save);
  const noun = SPACE_TYPE[draft.type].label.toLowerCase();
  return (
    <PanelForm
      form={form}
      selection={selection}
      title={`New ${noun}`}
      tag={draft.deskIds && <Tag label={counted(draft.deskIds.length, 'desk')} />}
      footer={<Button label={`Add ${noun}`} compact busy={save.isPending} onPress={form.submit} />}
    >
      <Hint>On the map, click where it stands or drag its blue marker.</Hint>
      <SpaceFields floor={floor} space={draft} autoFocus />
    </PanelForm>
  );
}
