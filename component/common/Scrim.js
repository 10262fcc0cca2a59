import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Dims what is behind a dialog or a sheet. Each has its own button for a screen reader to close it. */
export function Scrim({ onPress }) {
  return <Pressable aria-hidden tabIndex={-1} onPress={() => onPress()} style={styles.scrim} />;
}

const styles = StyleSheet.create((theme) => ({
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: theme.colors.scrim,
  },
}));
