import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../common/AppText';
import { PlainView } from '../common/PlainView';

const ZONE_ABOVE_DESKS = 0.075;
const TOO_SMALL_TO_READ = 200;
const UNDER_MARKER = { top: 18, transform: [{ translateY: '50%' }] };

/** Names for an image that has none: each zone above its first row of desks, and each other space. */
export function captionsFor(spaces, markers) {
  const zones = new Map();
  for (const desk of spaces.filter(({ type, zone }) => type === 'desk' && zone)) {
    const { left = 1, right = 0, top = 1 } = zones.get(desk.zone) ?? {};
    zones.set(desk.zone, {
      left: Math.min(left, desk.x),
      right: Math.max(right, desk.x),
      top: Math.min(top, desk.y),
    });
  }
  const isMarked = (space) => space.type === markers[0]?.type;
  return [
    ...[...zones].map(([name, { left, right, top }]) => ({
      id: `zone ${name}`,
      name,
      isZone: true,
      x: (left + right) / 2,
      y: Math.max(top - ZONE_ABOVE_DESKS, top / 2),
    })),
    ...spaces
      .filter((space) => space.type === 'room' || (space.type !== 'desk' && isMarked(space)))
      .map((space) => ({ ...space, underMarker: isMarked(space) })),
  ];
}

export function MapCaption({ caption: { name, type, isZone, underMarker }, drawn, spacing }) {
  if (drawn.width < TOO_SMALL_TO_READ) return null;
  const share = drawn.width / (isZone ? 2 : 4.5);
  // Amenities stand side by side.
  const room = Math.round(type === 'amenity' ? Math.min(spacing, share) : share);
  return (
    <PlainView style={[{ maxWidth: room }, underMarker && UNDER_MARKER]}>
      <AppText
        aria-hidden
        centred
        selectable={false}
        allowFontScaling={false}
        numberOfLines={isZone ? 1 : 2}
        variant={isZone ? 'eyebrow' : 'tag'}
        color="textSoft"
        style={styles.caption}
      >
        {name}
      </AppText>
    </PlainView>
  );
}

const styles = StyleSheet.create({
  caption: { fontSize: 10, lineHeight: 12 },
});
