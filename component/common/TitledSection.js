import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row, Stack } from './Layout';

/** `link` holds the props of a small button beside the title. */
export function SectionTitle({ title, link }) {
  return (
    <Row wrap gap={0} justify="space-between" style={styles.title}>
      <AppText variant="section" role="heading" aria-level={2} style={styles.words}>
        {title}
      </AppText>
      {link && <Button kind="link" compact {...link} />}
    </Row>
  );
}

export function TitledSection({ children, ...title }) {
  return (
    <Stack gap={10}>
      <SectionTitle {...title} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  title: { minHeight: theme.target, marginTop: -4, marginBottom: -10, paddingHorizontal: 4 },
  words: { paddingVertical: 10, paddingRight: 12 },
}));
