import { Children } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Row, Stack } from '../../../component/common/Layout';
import { share } from '../../styles/textSize';

/** Its children in equal columns, which wrap once they would be narrower than `least`. */
export function Columns({ least = 130, gap = 12, children }) {
  return (
    <Row wrap gap={gap} align="flex-start">
      {Children.map(
        children,
        (child) => child && <Stack style={styles.column(least)}>{child}</Stack>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: (least) => share(least),
});
