import { StyleSheet } from 'react-native-unistyles';
import { InfoRow } from '../../../component/common/InfoRow';
import { Row, Stack } from '../../../component/common/Layout';

/** A setting's words, with its controls beside them, or under them in a narrow window. */
export function SettingRow({ children, ...words }) {
  return (
    <Row wrap gap={8} justify="flex-end">
      <Stack style={styles.words}>
        <InfoRow {...words} />
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 300 } });
