import { memo } from 'react';
import { Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const STARTS_RIGHT_TO_LEFT = /^[\u0590-\u08FF]/;

// A sentence that starts with an Arabic or Hebrew name would be laid out from the right.
const leftToRight = (words) =>
  typeof words === 'string' && STARTS_RIGHT_TO_LEFT.test(words) ? `\u200E${words}` : words;

/** `variant` and `color` are names from the theme. */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  centred,
  style,
  children,
  ...rest
}) {
  return (
    <Text maxFontSizeMultiplier={2} style={[styles.text(variant, color, centred), style]} {...rest}>
      {leftToRight(children)}
    </Text>
  );
});

const styles = StyleSheet.create((theme) => ({
  text: (variant, color, centred) => ({
    ...theme.type[variant],
    color: theme.colors[color],
    flexShrink: 1,
    maxWidth: '100%',
    textAlign: centred ? 'center' : 'left',
  }),
}));
