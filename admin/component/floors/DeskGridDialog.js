import { deskGrid, nextNumber } from '@hereabouts/domain/deskGrid';
import { newDeskGrid } from '@hereabouts/domain/schemas/spaces';
import { counted } from '@hereabouts/domain/wording';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { Stack } from '../../../component/common/Layout';
import { FloorPlan } from '../../../component/map/FloorPlan';
import { useFloorImage } from '../../../hooks/useFloorImage';
import { useAddDeskGrid } from '../../hooks/useFloors';
import { Columns } from '../common/Columns';
import { TextField } from '../common/Field';
import { FormDialog } from '../common/FormDialog';
import { Hint } from '../common/Hint';
import { AreaLayer } from './AreaLayer';
import { FeaturesField } from './FeaturesField';
import { PositionField } from './PositionField';
import { SpaceDot, dotKind, dotSize } from './SpaceDot';

const FIRST_GRID = { prefix: 'D-', rows: 2, columns: 5, zone: '', features: [] };
const MIDDLE = { left: 0.2, top: 0.3, right: 0.8, bottom: 0.7 };
const BUILT_IN_BENCH = { left: 0.12, top: 0.14, right: 0.56, bottom: 0.22 };

function GridPreview({ floor, control, setValue }) {
  const { data: grid } = newDeskGrid.safeParse(useWatch({ control }));
  const desks = grid ? deskGrid(grid).map((desk) => ({ ...desk, id: desk.name, isNew: true })) : [];
  const toolbar = (
    <Stack gap={0}>
      <AppText variant="control" aria-live="polite">
        {grid
          ? `${counted(desks.length, 'desk')}: ${[...new Set([desks[0].name, desks.at(-1).name])].join(' to ')}`
          : 'No desks yet'}
      </AppText>
      <Hint>Drag from the first desk to the last.</Hint>
    </Stack>
  );
  return (
    <View style={styles.preview}>
      <FloorPlan
        image={useFloorImage(floor)}
        label="Where the desks will stand"
        toolbar={toolbar}
        markers={[...floor.spaces, ...desks]}
        renderMarker={(space, { spacing }) => (
          <SpaceDot
            kind={space.isNew ? 'desk' : dotKind(space)}
            name={space.name}
            room={dotSize(spacing)}
            faint={!space.isNew}
          />
        )}
        renderLayer={({ scale }) => (
          <AreaLayer
            overMarkers
            scale={scale}
            onArea={(area) => setValue('area', area, { shouldDirty: true })}
          />
        )}
      />
    </View>
  );
}

export function DeskGridDialog({ floor, onAdded, onClose }) {
  return (
    <FormDialog
      title="Add a grid of desks"
      width={980}
      schema={newDeskGrid}
      values={{
        ...FIRST_GRID,
        area: floor.mapImageUrl || floor.spaces.length > 0 ? MIDDLE : BUILT_IN_BENCH,
        first: nextNumber(floor.spaces, FIRST_GRID.prefix),
      }}
      save={useAddDeskGrid(floor, ({ items }) => onAdded(items))}
      submitLabel="Add desks"
      onClose={onClose}
    >
      {(form) => (
        <Columns least={300} gap={24}>
          <Stack>
            <Columns>
              <TextField name="rows" label="Rows" inputMode="numeric" selectTextOnFocus autoFocus />
              <TextField name="columns" label="Desks in a row" inputMode="numeric" />
            </Columns>
            <Columns>
              <TextField
                name="prefix"
                label="Names start with"
                onChanged={(prefix) =>
                  form.getFieldState('first').isDirty ||
                  form.setValue('first', nextNumber(floor.spaces, prefix))
                }
              />
              <TextField name="first" label="First number" inputMode="numeric" />
            </Columns>
            <Columns least={190}>
              <PositionField name="area.left" label="First desk, from left" />
              <PositionField name="area.top" label="First desk, from top" />
            </Columns>
            <Columns least={190}>
              <PositionField name="area.right" label="Last desk, from left" />
              <PositionField name="area.bottom" label="Last desk, from top" />
            </Columns>
            <TextField name="zone" label="Zone" placeholder="Optional, such as North" />
            <FeaturesField types={['desk']} />
          </Stack>
          <GridPreview floor={floor} {...form} />
        </Columns>
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({ preview: { height: 480 } });
