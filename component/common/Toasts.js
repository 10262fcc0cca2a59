import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { StyleSheet } from 'react-native-unistyles';
import { noticeLook } from '../../constants/notices';
import { AppText } from './AppText';
import { Icon, IconTile } from './Icon';
import { Row, Stack } from './Layout';
import { Touchable } from './Touchable';

// Clears the tab bar, and the button at the foot of a screen or a sheet.
const ABOVE_CONTROLS = 82;

const Words = (props) => <AppText color="background" maxFontSizeMultiplier={1.5} {...props} />;

/** How a change went. Taps pass through it. */
function Outcome({ isVisible, tone, icon, text1 }) {
  if (!isVisible) return null;
  return (
    <Row gap={10} role="status" aria-live="polite" style={[styles.toast, styles.outcome]}>
      <IconTile name={icon} tone={tone} size={30} />
      <Words variant="control">{text1}</Words>
    </Row>
  );
}

/** A notice that comes while the app is open. A tap opens what it is about. */
function Incoming({ isVisible, props: { notice }, onPress }) {
  if (!isVisible) return null;
  const { icon, tone } = noticeLook(notice.kind);
  return (
    <View role="status" aria-live="polite" style={[styles.toast, styles.incoming]}>
      <Touchable onPress={onPress}>
        <Row>
          <IconTile name={icon} tone={tone} />
          <Stack fill gap={2}>
            <Words variant="control">{notice.title}</Words>
            <Words variant="caption">{notice.body}</Words>
          </Stack>
          <Icon name="chevron-forward" size={18} color="background" />
        </Row>
      </Touchable>
    </View>
  );
}

const config = {
  notice: (toast) => <Incoming {...toast} />,
  success: (toast) => <Outcome {...toast} tone="success" icon="checkmark-sharp" />,
  error: (toast) => <Outcome {...toast} tone="danger" icon="warning" />,
};

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={config} position="bottom" bottomOffset={bottom + ABOVE_CONTROLS} />;
}

const styles = StyleSheet.create((theme) => ({
  // The page's colours, swapped, so that it stands out from the cards under it.
  toast: {
    padding: 10,
    paddingRight: 16,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.text,
    boxShadow: `0 8px 28px -8px ${theme.colors.scrim}`,
  },
  outcome: { maxWidth: '86%', pointerEvents: 'none' },
  incoming: { width: '92%', maxWidth: 480 },
}));
