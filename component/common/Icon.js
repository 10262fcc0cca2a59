import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

export const Icon = memo(function Icon({ name, size = 20, color = 'textSoft' }) {
  const { theme } = useUnistyles();
  return <Ionicons name={name} size={size} color={theme.colors[color]} aria-hidden />;
});

export const IconTile = memo(function IconTile({ name, tone = 'action', size = 44 }) {
  const onHero = tone === 'hero';
  return (
    <View style={styles.tile(onHero ? 'heroGlass' : `${tone}Soft`, size)}>
      <Icon name={name} size={size / 2} color={onHero ? 'onHero' : tone} />
    </View>
  );
});

export function Spinner({ color = 'action', size }) {
  const { theme } = useUnistyles();
  return <ActivityIndicator accessibilityLabel="Loading" size={size} color={theme.colors[color]} />;
}

const styles = StyleSheet.create((theme) => ({
  tile: (background, size) => ({
    width: size,
    height: size,
    borderRadius: size * 0.28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors[background],
  }),
}));
