import { memo } from 'react';
import { Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** `variant` and `color` are names from the theme. */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  centred,
  style,
  ...rest
}) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles.text(variant, color, centred), style]}
      {...rest}
    />
  );
});

const styles = StyleSheet.create((theme) => ({
  text: (variant, color, centred) => ({
    ...theme.type[variant],
    color: theme.colors[color],
    flexShrink: 1,
    textAlign: centred ? 'center' : 'left',
  }),
}));
