import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { isLargeText } from '../../styles/largeText';
import { Touchable } from './Touchable';

const EDGE_COLORS = { neutral: 'borderStrong', warning: 'gold' };

/**
 * `edge` is a tone. `action`, a button, sits beside the part that `onPress` makes tappable, or with
 * `stacks` below it when the text is large.
 */
export function Card({ edge, label, onPress, action, stacks, gap = 10, children }) {
  return (
    <View style={[styles.card, edge && styles.edge(EDGE_COLORS[edge] ?? edge)]}>
      {onPress ? (
        <Touchable label={label} onPress={() => onPress()} style={styles.body(gap)}>
          {children}
        </Touchable>
      ) : (
        <View style={styles.body(gap)}>{children}</View>
      )}
      {action && <View style={styles.action(stacks)}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  card: {
    flexDirection: 'row',
    flexWrap: isLargeText(runtime) ? 'wrap' : 'nowrap',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadow,
  },
  edge: (color) => ({ borderLeftWidth: 3, borderLeftColor: theme.colors[color] }),
  body: (gap) => ({ flex: 1, gap, paddingVertical: 13, paddingHorizontal: 15 }),
  action: (stacks) => ({
    paddingRight: 13,
    ...(stacks && isLargeText(runtime) && { width: '100%', paddingLeft: 13, paddingBottom: 13 }),
  }),
}));
