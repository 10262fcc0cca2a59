import { markerSize } from '@hereabouts/domain/floorMap';
import { spaceTitle } from '@hereabouts/domain/wording';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { tabIndexInGroup } from '../../utils/arrowKeys';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

const KINDS = {
  free: { label: 'Free', fill: 'success' },
  suggested: { label: 'Suggested', fill: 'accent', icon: 'star', ink: 'surface' },
  mine: { label: 'Yours', fill: 'action', icon: 'person', ink: 'surface' },
  taken: { label: 'Taken', fill: 'border', icon: 'close', ink: 'textSoft' },
};

const LARGEST_DOT = 26;
const LEAST_SELECTED_SCALE = 0.6;

function kindOf(space) {
  if (space.ownBookingId) return 'mine';
  if (!space.available) return 'taken';
  return space.reasons ? 'suggested' : 'free';
}

function Sign({ kind, size }) {
  const { icon, ink } = KINDS[kind];
  return icon && <Icon name={icon} size={size * 0.64} color={ink} />;
}

const Dot = ({ kind, size }) => (
  <View style={styles.dot(KINDS[kind].fill, size)}>
    <Sign kind={kind} size={size} />
  </View>
);

/** `spacing` is the distance to the next marker, which only the selected one may cover. */
export const markerScale = (spacing, selected) =>
  Math.max(markerSize(spacing, LARGEST_DOT) / LARGEST_DOT, selected ? LEAST_SELECTED_SCALE : 0);

export const SpaceMarker = memo(function SpaceMarker({ space, selected, isTabStop, onSelect }) {
  const kind = kindOf(space);
  // A floor has hundreds, so each is a single view unless it needs the ring.
  const Inside = selected ? Dot : Sign;
  return (
    <Touchable
      role="radio"
      label={`${spaceTitle(space)}, ${KINDS[kind].label}`}
      aria-checked={selected}
      tabIndex={tabIndexInGroup(isTabStop)}
      onPress={() => onSelect(space.id)}
      style={selected ? styles.ring : styles.dot(KINDS[kind].fill, LARGEST_DOT)}
    >
      <Inside kind={kind} size={LARGEST_DOT} />
    </Touchable>
  );
});

export const MarkerLegend = memo(function MarkerLegend() {
  return (
    <Row wrap gap={10} justify="center" aria-hidden>
      {Object.entries(KINDS).map(([kind, { label }]) => (
        <Row key={kind} gap={4}>
          <Dot kind={kind} size={13} />
          <AppText variant="tag" color="textSoft" allowFontScaling={false}>
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create((theme) => ({
  dot: (fill, size) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size / 2,
    backgroundColor: theme.colors[fill],
  }),
  ring: {
    padding: 3,
    borderRadius: LARGEST_DOT,
    borderWidth: 3,
    borderColor: theme.colors.action,
    backgroundColor: theme.colors.surface,
  },
}));
