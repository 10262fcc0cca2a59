import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { StyleSheet } from 'react-native-unistyles';
import { NoticeToast } from '../notices/NoticeToast';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

// Clears the tab bar, and the button at the foot of a screen or a sheet.
const ABOVE_CONTROLS = 82;

function ToastBody({ tone, icon, text1, isVisible }) {
  if (!isVisible) return null;
  return (
    <Row gap={8} role="status" aria-live="polite" style={styles.toast(tone)}>
      <Icon name={icon} color={tone} />
      <AppText variant="control" color={tone} maxFontSizeMultiplier={1.5}>
        {text1}
      </AppText>
    </Row>
  );
}

const config = {
  notice: (toast) => <NoticeToast {...toast} />,
  success: (toast) => <ToastBody {...toast} tone="success" icon="checkmark-circle" />,
  error: (toast) => <ToastBody {...toast} tone="danger" icon="alert-circle" />,
};

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={config} position="bottom" bottomOffset={bottom + ABOVE_CONTROLS} />;
}

const styles = StyleSheet.create((theme) => ({
  toast: (tone) => ({
    maxWidth: '90%',
    paddingVertical: 12,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: theme.colors[tone],
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors[`${tone}Soft`],
    boxShadow: `0 8px 28px -8px ${theme.colors.scrim}`,
    pointerEvents: 'none',
  }),
}));
