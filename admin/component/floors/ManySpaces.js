import { blockAround } from '@hereabouts/domain/layoutRules';
import { spaceForm } from '@hereabouts/domain/schemas/spaces';
import * as z from 'zod';
import { Button } from '../../../component/common/Button';
import { useEditSpaces } from '../../hooks/useFloors';
import { changedFields } from '../../hooks/useSavingForm';
import { TextField } from '../common/Field';
import { Hint } from '../common/Hint';
import { tallyOf } from '../sites/spaceCounts';
import { FeaturesField } from './FeaturesField';
import { BlockField, PanelForm, usePanelForm } from './PanelForm';
import { SpaceActions } from './SpaceActions';

const VARIOUS = 'Various';
const schema = spaceForm
  .pick({ zone: true, features: true })
  .extend({ blockId: z.string().nullable() });

const differ = (spaces, field) => spaces.some((space) => space[field] !== spaces[0][field]);

const inCommon = (spaces) => ({
  zone: differ(spaces, 'zone') ? null : spaces[0].zone,
  blockId: differ(spaces, 'blockId') ? VARIOUS : spaces[0].blockId,
  features: spaces[0].features.filter((one) =>
    spaces.every(({ features }) => features.includes(one)),
  ),
});

/** Edits what the chosen spaces have in common, and leaves the rest of each as it is. */
export function ManySpaces({ floor, selection, spaces }) {
  const shared = inCommon(spaces);
  const toEdit = ({ features, ...fields }) => ({
    changes: changedFields(fields, shared),
    addFeatures: features,
    removeFeatures: shared.features.filter((one) => !features.includes(one)),
  });
  const save = useEditSpaces(floor, spaces, toEdit, { inline: true });
  const form = usePanelForm({ schema, save, values: shared });
  const types = [...new Set(spaces.map(({ type }) => type))];

  return (
    <PanelForm
      form={form}
      selection={selection}
      title={tallyOf(spaces)}
      footer={
        <SpaceActions floor={floor} spaces={spaces} saving={save.isPending} onSave={form.submit} />
      }
    >
      <Hint>What you change here changes for all of them. On the map they move together.</Hint>
      <TextField name="zone" label="Zone" placeholder={differ(spaces, 'zone') ? VARIOUS : 'None'} />
      <FeaturesField types={types} />
      {types.every((type) => type === 'desk') && (
        <>
          <BlockField
            floor={floor}
            firstOptions={shared.blockId === VARIOUS ? [{ value: VARIOUS, label: VARIOUS }] : []}
          />
          <Button
            label="Make a team block"
            icon="people-outline"
            kind="soft"
            compact
            onPress={() => selection.startDraft(blockAround(spaces))}
          />
        </>
      )}
    </PanelForm>
  );
}
