import { StyleSheet } from 'react-native-unistyles';
import { useOffline } from '../../hooks/useOffline';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile, Spinner } from './Icon';
import { Stack } from './Layout';

const OFFLINE = {
  icon: 'cloud-offline-outline',
  tone: 'neutral',
  title: 'This needs a connection',
};
const GONE = { icon: 'help-circle-outline', tone: 'neutral', title: "That isn't here any more" };
const FAILED = { icon: 'alert-circle-outline', tone: 'danger', title: "That didn't load" };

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

export const Working = () => (
  <Stack style={styles.placeholder}>
    <Spinner size="large" />
  </Stack>
);

/** For a query without data. Offline it says so at once, since a call can take 10 s to fail. */
export function Awaiting({ query: { error, isFetching, refetch } }) {
  const offline = useOffline();
  if (!offline && (!error || isFetching)) return <Working />;
  if (error?.status === 404) return <Placeholder {...GONE} message={error.message} />;
  return (
    <Placeholder
      {...(offline ? OFFLINE : FAILED)}
      message={error?.message ?? "It loads as soon as you're back online."}
      action={{ label: 'Try again', icon: 'refresh', busy: isFetching, onPress: refetch }}
    />
  );
}

/** Calls `children` with a query's data, and until there is any shows a spinner or the error. */
export const Loaded = ({ query, children }) =>
  query.data === undefined ? <Awaiting query={query} /> : children(query.data);

const styles = StyleSheet.create({
  placeholder: { paddingVertical: 40, paddingHorizontal: 24 },
});
