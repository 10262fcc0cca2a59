import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function Row({
  gap = 12,
  wrap,
  fill,
  align = 'center',
  justify = 'flex-start',
  style,
  ...rest
}) {
  return (
    <View style={[styles.row(gap, wrap, align, justify), fill && styles.fill, style]} {...rest} />
  );
}

export function Stack({ gap = 12, fill, align = 'stretch', style, ...rest }) {
  return <View style={[styles.stack(gap, align), fill && styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: (gap, wrap, alignItems, justifyContent) => ({
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap,
    alignItems,
    justifyContent,
  }),
  stack: (gap, alignItems) => ({ gap, alignItems }),
  fill: { flex: 1 },
});
