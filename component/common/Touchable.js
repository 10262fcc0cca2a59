import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/**
 * Everything that can be tapped. It is named by the words that it shows, or by a `label` that holds
 * all of them: a screen reader hears nothing else, and voice control goes by what is seen.
 */
export function Touchable({ label, role = 'button', disabled, style, ...rest }) {
  // A browser presses only buttons with Space, and would scroll on a radio, a checkbox or a tab.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled || ['button', 'link'].includes(role)) return;
    event.preventDefault();
    if (!event.repeat) rest.onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [style, styles.feedback(pressed || disabled)].flat()}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  feedback: (dimmed) => ({ opacity: dimmed ? 0.55 : 1 }),
});
