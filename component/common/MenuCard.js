import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from './Card';
import { InfoRow } from './InfoRow';
import { Touchable } from './Touchable';

export const RowRule = () => <View style={styles.divider} />;

/** One card of rows, with a line between them. */
export function MenuCard({ children }) {
  return (
    <Card gap={12}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowRule />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function MenuRow({ onPress, ...row }) {
  return (
    <Touchable
      label={[row.title, row.caption].filter(Boolean).join(': ')}
      onPress={() => onPress()}
    >
      <InfoRow chevron {...row} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  divider: { height: 1, backgroundColor: theme.colors.border },
}));
