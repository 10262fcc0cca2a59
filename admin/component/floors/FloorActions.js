import { useState } from 'react';
import { Button } from '../../../component/common/Button';
import { LAYOUT_DATA } from '../../hooks/useSites';
import { ExportButton } from '../imports/ExportButton';
import { ImportDialog } from '../imports/ImportDialog';
import { DeskGridDialog } from './DeskGridDialog';
import { LabelsDialog, withLabels } from './LabelsDialog';

const IMPORT_GUIDE = {
  required: ['name'],
  optional: [
    'type (desk, room, amenity or team block)',
    'zone',
    'capacity',
    'features',
    'block',
    'assigned (an e-mail address)',
    'x and y (such as 25%)',
    'bookable (yes or no)',
  ],
  effect: "This floor's spaces are matched by name, and none is removed.",
};

export function FloorActions({ floor, selection }) {
  const params = { floorId: floor.id };
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  return (
    <>
      <Button
        label="Print QR labels"
        icon="print-outline"
        kind="soft"
        compact
        disabled={withLabels(floor.spaces).length === 0}
        onPress={() => setOpen('labels')}
      />
      <ExportButton kind="spaces" params={params} />
      <Button
        label="Import spaces"
        icon="cloud-upload-outline"
        kind="soft"
        compact
        onPress={() => setOpen('import')}
      />
      <Button label="Add desks" icon="add" compact onPress={() => setOpen('grid')} />
      {open === 'labels' && (
        <LabelsDialog floor={floor} chosen={selection.spaces} onClose={close} />
      )}
      {open === 'import' && (
        <ImportDialog
          kind="spaces"
          noun="space"
          guide={IMPORT_GUIDE}
          params={params}
          stale={LAYOUT_DATA}
          onClose={close}
        />
      )}
      {open === 'grid' && (
        <DeskGridDialog floor={floor} onAdded={selection.choose} onClose={close} />
      )}
    </>
  );
}
