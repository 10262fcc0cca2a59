import { CODE_LENGTH } from '@hereabouts/domain/schemas/account';
import { View } from 'react-native';
import { CodeField, Cursor } from 'react-native-confirmation-code-field';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../common/AppText';

export function CodeInput({ label, value, onChange }) {
  return (
    <CodeField
      aria-label={label}
      autoFocus
      value={value}
      // A pasted code may come with spaces, which must not use up its six places.
      maxLength={CODE_LENGTH * 2}
      onChangeText={(typed) => onChange(typed.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      cellCount={CODE_LENGTH}
      inputMode="numeric"
      autoComplete="one-time-code"
      rootStyle={{ gap: 8 }}
      // The cells show the digits. The input lies over them only to take the typing.
      textInputStyle={{ color: 'transparent' }}
      renderCell={({ index, symbol, isFocused }) => (
        <View key={index} aria-hidden style={styles.cell(isFocused)}>
          <AppText variant="headline" maxFontSizeMultiplier={1.3}>
            {symbol || (isFocused && <Cursor />)}
          </AppText>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: (focused) => ({
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: focused ? 2 : 1,
    borderColor: focused ? theme.colors.action : theme.colors.borderStrong,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.background,
  }),
}));
