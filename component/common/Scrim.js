import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { COVER } from '../../styles/cover';

/** Dims what is behind a dialog or a sheet. Each has its own button for a screen reader to close it. */
export function Scrim({ onPress }) {
  return <Pressable aria-hidden tabIndex={-1} onPress={() => onPress()} style={styles.scrim} />;
}

const styles = StyleSheet.create((theme) => ({
  scrim: {
    ...COVER,
    backgroundColor: theme.colors.scrim,
  },
}));
