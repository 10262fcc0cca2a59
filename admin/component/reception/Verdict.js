import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { Face } from '../../../component/common/Face';
import { Icon } from '../../../component/common/Icon';
import { Row, Stack } from '../../../component/common/Layout';
import { rem, share } from '../../styles/textSize';

const READY = {
  tone: 'neutral',
  icon: 'qr-code-outline',
  word: 'Ready',
  message: 'Scan the entry pass in the Hereabouts app.',
};

function lookOf({ isPending, error, data }) {
  if (isPending) return { tone: 'neutral', icon: 'hourglass-outline', word: 'Checking' };
  if (error)
    return { tone: 'warning', icon: 'warning', word: 'Not checked', message: error.message };
  if (!data) return READY;
  return data.admitted
    ? { tone: 'success', icon: 'checkmark-circle', word: 'Admit', person: data.person }
    : { tone: 'danger', icon: 'close-circle', word: 'Refuse', message: data.message };
}

/** The answer to the latest scan, large enough to read from across a desk. */
export function Verdict({ admission }) {
  const { tone, icon, word, message, person } = lookOf(admission);
  return (
    <Stack
      role="status"
      aria-label="Result"
      aria-live="assertive"
      align="center"
      gap={14}
      style={styles.panel(tone)}
    >
      <Row wrap gap={14} justify="center">
        <Icon name={icon} size={68} color={tone} />
        <AppText variant="display" color={tone} centred style={styles.word}>
          {word}
        </AppText>
      </Row>
      {person && (
        <Row gap={16} style={styles.person}>
          <Face person={person} size={84} />
          <AppText variant="title">{person.name}</AppText>
        </Row>
      )}
      {message && (
        <AppText variant="subtitle" color={tone} centred>
          {message}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: (tone) => ({
    ...share(420, 2),
    justifyContent: 'center',
    minHeight: 208,
    padding: 16,
    borderWidth: 3,
    borderColor: tone === 'neutral' ? 'transparent' : theme.colors[tone],
    borderRadius: theme.radius.hero,
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
  word: { fontSize: rem(60), lineHeight: rem(70) },
  person: { maxWidth: '100%' },
}));
