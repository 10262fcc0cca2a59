import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';

export function InputFrame({ focused, invalid, children }) {
  const calm = focused ? 'action' : 'border';
  return (
    <Row gap={10} style={styles.frame(invalid ? 'danger' : calm)}>
      {children}
    </Row>
  );
}

/** What shows of an input whose value is picked somewhere else. */
export function PickedValue({ label, text, trailing, icon, invalid }) {
  return (
    <InputFrame invalid={invalid}>
      <Row fill wrap gap={6} justify="space-between" style={styles.lines}>
        <Stack gap={1} style={styles.words}>
          <AppText variant="eyebrow" color="textMuted">
            {label}
          </AppText>
          <AppText variant="control">{text}</AppText>
        </Stack>
        {trailing}
      </Row>
      <Icon name={icon} size={18} color="textMuted" />
    </InputFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (border) => ({
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: theme.colors[border],
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.background,
  }),
  lines: { paddingVertical: 9 },
  words: { maxWidth: '100%' },
}));
