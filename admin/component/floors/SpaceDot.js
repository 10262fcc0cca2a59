import { markerSize } from '@hereabouts/domain/floorMap';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { Icon } from '../../../component/common/Icon';

export const DOT_KINDS = {
  desk: { label: 'Desk', fill: 'success' },
  assigned: { label: 'Assigned desk', fill: 'success', icon: 'person' },
  room: { label: 'Room', fill: 'accent', icon: 'easel' },
  amenity: { label: 'Amenity', fill: 'accent', icon: 'cafe' },
  team_block: { label: 'Team block', fill: 'warning', icon: 'people', share: 0.66 },
  unused: { label: 'Out of use', fill: 'textMuted', icon: 'close' },
  selected: { label: 'Selected', fill: 'action', icon: 'checkmark' },
};

const LARGEST = 32;
const FITS_A_NUMBER = 22;

export const dotSize = (spacing) => markerSize(spacing, LARGEST);

export function dotKind({ active, assignedUserId, type }) {
  if (!active) return 'unused';
  return assignedUserId ? 'assigned' : type;
}

/** A plain desk shows the number that its `name` ends in. A team block fits between its desks. */
export const SpaceDot = memo(function SpaceDot({ kind, name, room, faint }) {
  const { fill, icon, share = 1 } = DOT_KINDS[kind];
  const size = room * share;
  const number = !icon && size >= FITS_A_NUMBER && name?.match(/\d{1,3}$/)?.[0];
  return (
    <View style={[styles.dot(fill, size, kind === 'selected'), faint && styles.faint]}>
      {icon && <Icon name={icon} size={size * 0.54} color="surface" />}
      {number && (
        <AppText variant="tag" color="surface" selectable={false} style={styles.number(size)}>
          {number}
        </AppText>
      )}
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
    _web: halo
      ? {
          outline: `${size / 5}px solid color-mix(in srgb, ${theme.colors.action} 30%, transparent)`,
        }
      : {},
    pointerEvents: 'none',
  }),
  faint: { opacity: 0.3 },
  number: (size) => ({ fontSize: size * 0.38, lineHeight: size / 2 }),
}));
