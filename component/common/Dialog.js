import { Modal, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Stack } from './Layout';
import { Scrim } from './Scrim';

/** `footer` stays in view while the rest scrolls. */
export function Dialog({ title, width = 380, footer, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.centre}>
        <Scrim onPress={onClose} />
        <View style={styles.dialog(width)}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Stack style={styles.content}>
              <AppText variant="subtitle" role="heading">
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
    borderRadius: theme.radius.hero,
    backgroundColor: theme.colors.surface,
  }),
  content: { padding: 20 },
  footer: {
    paddingVertical: 14,
    paddingHorizontal: 20,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
}));
