import { StyleSheet } from 'react-native-unistyles';
import { useOffline } from '../../hooks/useOffline';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile, Spinner } from './Icon';
import { Stack } from './Layout';

/** Stands where content would be, and says what to do next. `action` holds a button's props. */
export function Placeholder({ icon, tone, title, message, action }) {
  return (
    <Stack align="center" style={styles.placeholder}>
      <IconTile name={icon} tone={tone} size={60} />
      <AppText variant="section" centred>
        {title}
      </AppText>
      {message && (
        <AppText color="textSoft" centred>
          {message}
        </AppText>
      )}
      {action && <Button kind="soft" compact {...action} />}
    </Stack>
  );
}

function NotLoaded({ query }) {
  const offline = useOffline();
  return (
    <Placeholder
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={offline ? 'neutral' : 'danger'}
      title={offline ? 'This needs a connection' : "That didn't load"}
      message={query.error.message}
      action={{ label: 'Try again', icon: 'refresh', onPress: query.refetch }}
    />
  );
}

/** Calls `children` with a query's data, and until there is any shows a spinner or the error. */
export function Loaded({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) return <NotLoaded query={query} />;
  return (
    <Stack style={styles.placeholder}>
      <Spinner size="large" />
    </Stack>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingVertical: 40, paddingHorizontal: 24 },
});
