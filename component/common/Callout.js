import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';

const ICONS = { danger: 'alert-circle', warning: 'warning', success: 'checkmark-circle' };

/** A message in the flow of a screen. Shows nothing without one. */
export function Callout({
  message,
  tone = 'danger',
  icon = ICONS[tone] ?? 'information-circle',
  action,
}) {
  if (!message) return null;
  return (
    <Row
      gap={10}
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={styles.callout(tone)}
    >
      <Icon name={icon} color={tone} />
      <Stack fill>
        <AppText variant="label" color={tone}>
          {message}
        </AppText>
      </Stack>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  callout: (tone) => ({
    padding: 12,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
}));
