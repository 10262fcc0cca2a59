import { Modal, Platform, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLayer } from '../../hooks/useLayer';
import { GUTTER } from '../../styles/theme';
import { AppText } from './AppText';
import { AfterFirstFrame } from './Deferred';
import { Stack } from './Layout';
import { PlainView } from './PlainView';
import { Scrim } from './Scrim';

const CENTRE = { flex: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER };
const CONTENT = { gap: 12, padding: 20 };

/** `footer` stays in view while the rest scrolls. With `closing` it is already out of sight. */
export function Dialog({ title, width = 380, footer, closing, onClose, children }) {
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
      <PlainView style={[CENTRE, closing && { opacity: 0 }]}>
        <Scrim onPress={onClose} />
        <AfterFirstFrame>
          <View tabIndex={-1} style={styles.dialog(width)}>
            <ScrollView keyboardShouldPersistTaps="handled">
              <PlainView style={CONTENT}>
                <AppText variant="subtitle" role="heading" maxFontSizeMultiplier={1.5}>
                  {title}
                </AppText>
                {children}
              </PlainView>
            </ScrollView>
            {footer && <Stack style={styles.footer}>{footer}</Stack>}
          </View>
        </AfterFirstFrame>
      </PlainView>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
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
  footer: {
    paddingVertical: 14,
    paddingHorizontal: 20,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
}));
