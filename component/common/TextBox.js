import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Icon } from './Icon';
import { InputFrame } from './InputFrame';
import { InSheetContext } from './Sheet';

export function TextBox({
  label,
  icon,
  value,
  onChange,
  invalid,
  onPage,
  trailing,
  focusTarget,
  ...rest
}) {
  const { theme } = useUnistyles();
  const [focused, setFocused] = useState(false);
  // A sheet's own input lifts it clear of the keyboard, but throws on blur in a browser.
  const Input =
    useContext(InSheetContext) && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  return (
    <InputFrame focused={focused} invalid={invalid} onPage={onPage}>
      {icon && <Icon name={icon} size={18} color={focused ? 'action' : 'textMuted'} />}
      <Input
        ref={focusTarget}
        aria-label={label}
        maxFontSizeMultiplier={2}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholderTextColor={theme.colors.textMuted}
        style={styles.input(rest.multiline)}
        {...rest}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: (multiline) => ({
    flex: 1,
    minWidth: 0,
    minHeight: multiline ? 96 : 50,
    paddingVertical: 12,
    fontFamily: theme.type.lead.fontFamily,
    fontSize: theme.type.lead.fontSize,
    color: theme.colors.text,
    textAlignVertical: multiline ? 'top' : 'center',
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  }),
}));
