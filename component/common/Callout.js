import { useEffect } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { isLargeText } from '../../styles/largeText';
import { announce } from '../../utils/announce';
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
  useEffect(() => {
    if (message && tone === 'danger') announce(message);
  }, [message, tone]);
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
      {action && <Stack style={styles.action}>{action}</Stack>}
    </Row>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  action: {
    width: isLargeText(runtime) ? '100%' : 'auto',
    marginVertical: isLargeText(runtime) ? 0 : -6,
  },
  callout: (tone) => ({
    flexWrap: isLargeText(runtime) ? 'wrap' : 'nowrap',
    padding: 12,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
}));
