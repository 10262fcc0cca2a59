import { Modal, Platform, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLayer } from '../../hooks/useLayer';
import { AppText } from './AppText';
import { Stack } from './Layout';
import { Scrim } from './Scrim';

/** `footer` stays in view while the rest scrolls. */
export function Dialog({ title, width = 380, footer, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      // iOS drops a dialog that opens while the last one is still fading out.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      aria-label={title}
      {...useLayer()}
      onRequestClose={onClose}
    >
      <View style={styles.centre}>
        <Scrim onPress={onClose} />
        <View tabIndex={-1} style={styles.dialog(width)}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Stack style={styles.content}>
              <AppText variant="subtitle" role="heading" maxFontSizeMultiplier={1.5}>
                {title}
              </AppText>
              {children}
            </Stack>
          </ScrollView>
          {footer && <Stack style={styles.footer}>{footer}</Stack>}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: theme.gutter },
  dialog: (maxWidth) => ({
    width: '100%',
    maxWidth,
    maxHeight: '88%',
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.hero,
    backgroundColor: theme.colors.surface,
    // The console's text follows the browser's font size.
    _web: { outline: 'none', maxWidth: `${maxWidth / 16}rem` },
  }),
  content: { padding: 20 },
  footer: {
    paddingVertical: 14,
    paddingHorizontal: 20,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
}));
