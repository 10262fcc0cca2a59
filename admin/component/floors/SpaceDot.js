import { markerSize } from '@hereabouts/domain/floorMap';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../../component/common/Icon';

export const DOT_KINDS = {
  desk: { label: 'Desk', fill: 'success' },
  assigned: { label: 'Assigned desk', fill: 'success', icon: 'person' },
  room: { label: 'Room', fill: 'accent', icon: 'easel' },
  amenity: { label: 'Amenity', fill: 'accent', icon: 'cafe' },
  team_block: { label: 'Team block', fill: 'warning', icon: 'people' },
  unused: { label: 'Out of use', fill: 'textMuted', icon: 'close' },
  selected: { label: 'Selected', fill: 'action', icon: 'checkmark' },
};

const LARGEST = 32;

export const dotSize = (spacing) => markerSize(spacing, LARGEST);

export function dotKind({ active, assignedUserId, type }) {
  if (!active) return 'unused';
  return assignedUserId ? 'assigned' : type;
}

export const SpaceDot = memo(function SpaceDot({ kind, size }) {
  const { fill, icon } = DOT_KINDS[kind];
  return (
    <View style={styles.dot(fill, size, kind === 'selected')}>
      {icon && <Icon name={icon} size={size * 0.54} color="surface" />}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  dot: (fill, size, halo) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size,
    borderWidth: size > 16 ? 2 : 1,
    borderColor: theme.colors.surface,
    backgroundColor: theme.colors[fill],
    boxShadow: halo ? `0 0 0 ${size / 6}px ${theme.colors.fill}44` : undefined,
    pointerEvents: 'none',
  }),
}));
