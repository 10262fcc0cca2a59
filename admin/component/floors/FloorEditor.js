import { isWithin, movedTogether } from '@hereabouts/domain/floorMap';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MapCaption, captionsFor } from '../../../component/booking/MapCaption';
import { Card } from '../../../component/common/Card';
import { FloorPlan } from '../../../component/map/FloorPlan';
import { useFloorImage } from '../../../hooks/useFloorImage';
import { useMoveSpaces } from '../../hooks/useFloors';
import { addsToSelection } from '../../hooks/usePointerDrag';
import { AreaLayer, roundedSpot } from './AreaLayer';
import { DraggableSpace } from './DraggableSpace';
import { PlanActions } from './PlanActions';

const captionsOf = (spaces) => [
  ...captionsFor(spaces, []).filter(({ isZone }) => isZone),
  ...spaces
    .filter(({ type }) => ['room', 'amenity'].includes(type))
    .map((space) => ({ ...space, underMarker: true })),
];

/** The app's own map, with spaces that can be chosen and moved. */
export function FloorEditor({ floor, selection }) {
  const move = useMoveSpaces(floor);
  const [moving, setMoving] = useState(null);
  const draft = selection.draft && { ...selection.draft, id: 'draft', name: 'to be added' };

  const afloat = new Map(
    moving && movedTogether(moving.spaces, moving.by).map((one) => [one.id, one]),
  );
  const standing = [...floor.spaces, ...(draft ? [draft] : [])];
  const markers = standing.map((space) => afloat.get(space.id) ?? space);
  const groupOf = (space) =>
    selection.has(space) ? selection.spaces : standing.filter(({ id }) => id === space.id);

  function drop(space, by) {
    if (space.id === draft?.id) selection.placeDraft(roundedSpot(movedTogether([draft], by)[0]));
    else move(groupOf(space), by);
    // The cache tells the page of the move a tick later, and the marker must not jump back.
    const landed = { spaces: groupOf(space), by, dropped: true };
    setMoving(landed);
    setTimeout(() => setMoving((current) => (current === landed ? null : current)));
  }

  function select(space, adding) {
    if (space.id === draft?.id) return;
    if (adding) selection.toggle([space]);
    else selection.choose([space]);
  }

  const pressFloor = (spot) =>
    draft ? selection.placeDraft(roundedSpot(spot)) : selection.choose([]);
  const chooseWithin = (area, event) =>
    selection.choose(
      floor.spaces.filter(
        (space) => isWithin(space, area) || (addsToSelection(event) && selection.has(space)),
      ),
    );

  return (
    <Card>
      <View style={styles.map}>
        <FloorPlan
          key={floor.mapImageUrl}
          image={useFloorImage(floor)}
          label={`Plan of ${floor.name}`}
          toolbar={<PlanActions floor={floor} />}
          markers={markers}
          renderMarker={(space, measures) => (
            <DraggableSpace
              {...measures}
              space={space}
              selected={selection.has(space) || space.id === draft?.id}
              offset={moving?.dropped ? null : moving?.by}
              onSelect={(adding) => select(space, adding)}
              onOpen={() => space.id === draft?.id || selection.open(space)}
              onMove={(by) => setMoving(by && { spaces: groupOf(space), by })}
              onDrop={(by) => drop(space, by)}
            />
          )}
          captions={floor.mapImageUrl ? [] : captionsOf(markers.slice(0, floor.spaces.length))}
          renderCaption={(caption, measures) => <MapCaption caption={caption} {...measures} />}
          renderLayer={({ scale }) => (
            <AreaLayer scale={scale} onArea={chooseWithin} onSpot={pressFloor} />
          )}
          onPressPoint={pressFloor}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall as the window has room for under the page's title.
  map: { width: '100%', aspectRatio: 0.85, minHeight: 440, maxHeight: 'calc(100vh - 206px)' },
});
