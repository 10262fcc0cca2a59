import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';

/** `onPage` is for one that stands on the page itself, and not in a card or a sheet. */
export function InputFrame({ focused, invalid, onPage, children }) {
  const calm = focused ? 'action' : 'border';
  return (
    <Row gap={10} style={styles.frame(invalid ? 'danger' : calm, onPage)}>
      {children}
    </Row>
  );
}

/** What shows of an input whose value is picked somewhere else. */
export function PickedValue({ label, text, trailing, icon, ...frame }) {
  return (
    <InputFrame {...frame}>
      <Row fill wrap gap={6} justify="space-between" style={styles.lines}>
        <Stack gap={1} style={styles.words}>
          <AppText variant="eyebrow" color="textMuted">
            {label}
          </AppText>
          <AppText variant="control">{text}</AppText>
        </Stack>
        {trailing}
      </Row>
      {icon && <Icon name={icon} size={18} color="textMuted" />}
    </InputFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (border, onPage) => ({
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: theme.colors[border],
    borderRadius: theme.radius.control,
    backgroundColor: onPage ? theme.colors.surface : theme.colors.background,
  }),
  lines: { paddingVertical: 9 },
  words: { maxWidth: '100%' },
}));
