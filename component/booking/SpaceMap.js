import { matchesSearch } from '@hereabouts/domain/bookingRules';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useFloorImage } from '../../hooks/useFloorImage';
import { useFloorSpaces } from '../../hooks/useSpaces';
import { TARGET } from '../../styles/theme';
import { chooseByArrows } from '../../utils/arrowKeys';
import { Deferred } from '../common/Deferred';
import { ChipGroup } from '../common/OptionChip';
import { Loaded } from '../common/Placeholder';
import { FloorPlan } from '../map/FloorPlan';
import { MapCaption, captionsFor } from './MapCaption';
import { PickedSpace } from './PickedSpace';
import { MarkerLegend, SpaceMarker, markerScale } from './SpaceMarker';

const ONE_CHOICE = { role: 'radiogroup', 'aria-label': 'Spaces', onKeyDown: chooseByArrows };

function Floor({ floor, spaces, search, suggestions, toolbar, onPick }) {
  const [selectedId, setSelectedId] = useState();
  // A space that stays the same object is not drawn again.
  const markers = spaces
    .filter((space) => matchesSearch(space, search))
    .map((space) => {
      const reasons = suggestions.find(({ id }) => id === space.id)?.reasons;
      return reasons ? { ...space, reasons } : space;
    });
  const selected = [
    selectedId,
    markers.find(({ ownBookingId }) => ownBookingId)?.id,
    ...suggestions.map(({ id }) => id),
  ]
    .map((id) => markers.find((marker) => marker.id === id))
    .find(Boolean);

  // A finger need only land near a marker. Where it would cover several, the map also moves closer.
  function selectNearest(_spot, { marker, spacing, zoomThere }) {
    if (!marker) return;
    setSelectedId(marker.id);
    if (spacing < TARGET / 2) zoomThere(TARGET / spacing);
  }

  return (
    <View style={styles.body}>
      <View style={styles.map}>
        <Deferred>
          <FloorPlan
            key={floor.id}
            image={useFloorImage(floor)}
            label={`Plan of ${floor.name}`}
            toolbar={toolbar}
            markers={markers}
            markerGroup={ONE_CHOICE}
            renderMarker={(space) => (
              <SpaceMarker
                space={space}
                selected={space === selected}
                isTabStop={space === (selected ?? markers[0])}
                onSelect={setSelectedId}
              />
            )}
            scaleMarker={(space, { spacing }) => markerScale(spacing, space === selected)}
            captions={floor.mapImageUrl ? [] : captionsFor(spaces, markers)}
            renderCaption={(caption, measures) => <MapCaption caption={caption} {...measures} />}
            onPressPoint={selectNearest}
          />
        </Deferred>
        <MarkerLegend />
      </View>
      <PickedSpace
        space={selected}
        anyFree={markers.some(({ available }) => available)}
        onPick={onPick}
      />
    </View>
  );
}

/** What `query` found for a `search`, a floor at a time. It opens on the person's own or best space. */
export function SpaceMap({ floors, search, query, onFloor, onPick }) {
  const [floorId, setFloorId] = useState();
  const { items = [], suggestions = [] } = query.data ?? {};
  const first = items.find(({ ownBookingId }) => ownBookingId) ?? suggestions[0] ?? items[0];
  const floor =
    [search.floorId, floorId, first?.floorId]
      .map((wanted) => floors.find(({ id }) => id === wanted))
      .find(Boolean) ?? floors[0];
  const toolbar = (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <ChipGroup
        label="Floor shown"
        options={floors.map(({ id, name }) => ({ value: id, label: name }))}
        value={floor.id}
        onChange={search.floorId ? onFloor : setFloorId}
      />
    </ScrollView>
  );
  const floorQuery = useFloorSpaces(floor, search, { enabled: Boolean(query.data) });
  return (
    <Loaded query={query.data ? floorQuery : query}>
      {(spaces) => <Floor {...{ floor, spaces, search, suggestions, toolbar, onPick }} />}
    </Loaded>
  );
}

const styles = StyleSheet.create((theme) => ({
  body: { flex: 1, gap: 8, paddingHorizontal: theme.gutter, paddingBottom: 10 },
  map: {
    flex: 1,
    gap: 6,
    padding: 8,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
}));
