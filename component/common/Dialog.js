import { useEffect, useState } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Stack } from './Layout';
import { Scrim } from './Scrim';

const openDialogs = [];

/** Whether another dialog has opened over this one. */
function useCovered() {
  const [covered, setCovered] = useState(false);
  useEffect(() => {
    openDialogs.at(-1)?.(true);
    openDialogs.push(setCovered);
    return () => {
      openDialogs.splice(openDialogs.indexOf(setCovered), 1);
      openDialogs.at(-1)?.(false);
    };
  }, []);
  return covered;
}

/** `footer` stays in view while the rest scrolls. */
export function Dialog({ title, width = 380, footer, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      // iOS drops a dialog that opens while the last one is still fading out.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      aria-label={title}
      aria-hidden={useCovered()}
      onRequestClose={onClose}
    >
      <View style={styles.centre}>
        <Scrim onPress={onClose} />
        <View tabIndex={-1} style={styles.dialog(width)}>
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
    _web: { outline: 'none' },
  }),
  content: { padding: 20 },
  footer: {
    paddingVertical: 14,
    paddingHorizontal: 20,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
}));
