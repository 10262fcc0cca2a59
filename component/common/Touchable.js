import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Everything that can be tapped: it has a role and a label, and shows that it was pressed. */
export function Touchable({ label, role = 'button', disabled, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, styles.feedback(pressed || disabled)].flat()}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  feedback: (dimmed) => ({ opacity: dimmed ? 0.55 : 1 }),
});
