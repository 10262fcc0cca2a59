import { StyleSheet } from 'react-native-unistyles';
import { InfoRow } from '../../../component/common/InfoRow';
import { Row, Stack } from '../../../component/common/Layout';
import { share } from '../../styles/textSize';

/** A setting's words, with its controls beside them, or under them in a narrow window. */
export function SettingRow({ children, ...words }) {
  return (
    <Row wrap gap={8} justify="flex-end">
      <Stack style={styles.words}>
        <InfoRow {...words} />
      </Stack>
      <Row wrap gap={8} style={styles.controls}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ words: share(300), controls: { flexShrink: 1 } });
