import { isBlock } from '@hereabouts/domain/bookingRules';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from '../../../component/common/Layout';
import { ChipGroup } from '../../../component/common/OptionChip';
import { Loaded } from '../../../component/common/Placeholder';
import { LeaveGuard } from '../../component/common/LeaveGuard';
import { Missing, isMissing } from '../../component/common/Missing';
import { Page } from '../../component/common/Page';
import { BlockList } from '../../component/floors/BlockList';
import { FloorActions } from '../../component/floors/FloorActions';
import { FloorEditor } from '../../component/floors/FloorEditor';
import { SpaceList } from '../../component/floors/SpaceList';
import { SpacePanel } from '../../component/floors/SpacePanel';
import { useFloor } from '../../hooks/useFloors';
import { useSelection } from '../../hooks/useSelection';
import { rem } from '../../styles/textSize';

const VIEWS = { map: FloorEditor, list: SpaceList, blocks: BlockList };

function Floor({ floor, view, onView }) {
  const selection = useSelection(floor);
  const Shown = VIEWS[view];
  const views = [
    { value: 'map', label: 'Map' },
    { value: 'list', label: `List ${floor.spaces.length}` },
    { value: 'blocks', label: `Team blocks ${floor.spaces.filter(isBlock).length}` },
  ];
  return (
    <Page
      eyebrow={floor.siteName}
      title={floor.name}
      parent={{ to: 'Site', params: { id: floor.siteId }, label: floor.siteName }}
      actions={<FloorActions floor={floor} selection={selection} />}
    >
      <ChipGroup label="View" options={views} value={view} onChange={onView} />
      <Row wrap gap={14} align="flex-start">
        <View style={styles.view}>
          <Shown floor={floor} selection={selection} />
        </View>
        <View role="region" aria-label="Selection" style={styles.panel}>
          <SpacePanel floor={floor} selection={selection} />
        </View>
      </Row>
      <LeaveGuard unsaved={selection.unsaved} />
    </Page>
  );
}

export default function FloorPage({ navigation, route: { params } }) {
  const query = useFloor(params.id);
  const view = Object.hasOwn(VIEWS, params.view) ? params.view : 'map';
  if (query.data && !isMissing(query))
    return (
      <Floor
        floor={query.data}
        view={view}
        onView={(next) => navigation.setParams({ view: next })}
      />
    );
  return (
    <Page eyebrow="Sites and floors" title="Floor" parent={{ to: 'Sites', label: 'sites' }}>
      {isMissing(query) ? <Missing thing="floor" /> : <Loaded query={query} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  // Large text must not push the panel out of sight, below the map.
  view: { flexGrow: 1000, flexShrink: 1, flexBasis: 400 },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: `clamp(320px, 44%, ${rem(320)})`,
    _web: { position: 'sticky', top: 14 },
  },
});
