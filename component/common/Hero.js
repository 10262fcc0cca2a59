import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { COVER } from '../../styles/cover';

/** Fills its parent with the navy gradient. */
export function HeroBackdrop() {
  const { colors } = useUnistyles().theme;
  return (
    <LinearGradient
      colors={[colors.heroFrom, colors.heroTo]}
      start={[0, 0]}
      end={[0.6, 1]}
      style={COVER}
    />
  );
}

export function Hero({ children }) {
  return (
    <View style={styles.hero}>
      <HeroBackdrop />
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  hero: {
    gap: 16,
    padding: 20,
    borderRadius: theme.radius.hero,
    overflow: 'hidden',
    backgroundColor: theme.colors.heroTo,
  },
}));
