import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { COVER } from '../../styles/cover';

/** Dims what is behind a dialog or a sheet. Each has its own button for a screen reader to close it. */
export function Scrim({ onPress }) {
  // Not a Pressable, which a dialog would give the keyboard's focus to.
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={styles.scrim}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: {
    ...COVER,
    backgroundColor: theme.colors.scrim,
  },
}));
