import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own input, laid unseen over our face for it. */
export function Picker({ mode, value, minimum, label, onChange, children }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={focused && styles.focused}>
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={minimum}
        style={COVER}
        onClick={({ target }) => target.showPicker()}
        onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  focused: { borderRadius: theme.radius.control, boxShadow: `0 0 0 2px ${theme.colors.action}` },
}));
