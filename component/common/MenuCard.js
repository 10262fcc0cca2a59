import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useOffline } from '../../hooks/useOffline';
import { Card } from './Card';
import { Spinner } from './Icon';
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

/** With `needsConnection` the row is disabled while offline, and says why. */
export function MenuRow({ title, caption, needsConnection, busy, onPress, ...row }) {
  const unavailable = useOffline() && needsConnection;
  const detail = unavailable ? 'Needs a connection' : caption;
  return (
    <Touchable
      label={detail ? `${title}. ${detail}` : title}
      disabled={unavailable || busy}
      onPress={() => onPress()}
    >
      <InfoRow chevron title={title} caption={detail} trailing={busy && <Spinner />} {...row} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  divider: { height: 1, backgroundColor: theme.colors.border },
}));
