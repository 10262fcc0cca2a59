import { useState } from 'react';
import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/**
 * Everything that can be tapped. It is named by the words that it shows, or by a `label` that holds
 * all of them: a screen reader hears nothing else, and voice control goes by what is seen.
 */
export function Touchable({ label, role = 'button', disabled, style, ...rest }) {
  // With a style function, a browser would add and drop a CSS rule at each press and release.
  const [pressed, setPressed] = useState(false);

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
      // A browser would wait 50 ms before showing the press. A phone never does.
      delayPressIn={0}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, styles.feedback(Boolean(pressed || disabled))].flat()}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  feedback: (dimmed) => ({ opacity: dimmed ? 0.55 : 1 }),
});
