import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../component/common/Button';
import { Card } from '../../../component/common/Card';
import { InfoRow } from '../../../component/common/InfoRow';
import { Row } from '../../../component/common/Layout';

/** Explains one thing that an admin can do. `action` holds its button's props. */
export function ActionCard({ action, ...info }) {
  return (
    <Card>
      <Row wrap justify="flex-end">
        <View style={styles.info}>
          <InfoRow {...info} />
        </View>
        <Button kind="soft" compact {...action} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ info: { flexGrow: 1, flexShrink: 1, flexBasis: 280 } });
