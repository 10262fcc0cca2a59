import { getStateFromPath } from '@react-navigation/native';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../component/common/Button';
import { Loaded } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { useSignIn } from '../../context/SignInContext';
import { useAccountQuery } from '../../hooks/useAccount';
import { SignedOutStack } from '../../navigation/SignedOutStack';
import { ThemedNavigation } from '../../navigation/ThemedNavigation';
import BlockedScreen from '../../screens/auth/BlockedScreen';
import { KEPT_FRESH } from '../hooks/freshness';
import { rem } from '../styles/textSize';
import { PageNavigator } from './PageNavigator';
import { PAGES, linkingFor } from './pages';

const OPEN_PAGES = PAGES.filter((page) => page.withoutSignIn);

function isAtOpenPage() {
  const asked = getStateFromPath(location.pathname, linkingFor(PAGES).config)?.routes[0].name;
  return OPEN_PAGES.some(({ name }) => name === asked);
}

/** Holds the app's own sign-in screens at the size that they were drawn for. */
function Doorway({ below, children }) {
  return (
    <View style={styles.ground}>
      <View style={styles.door}>{children}</View>
      {below}
    </View>
  );
}

function AdminGate() {
  const query = useAccountQuery(KEPT_FRESH);
  const { data, error } = query;
  const failed = error && (error.status === 403 || !data);
  if (failed || (data && data.user.role !== 'admin')) {
    return (
      <Doorway>
        <BlockedScreen
          message={failed ? error.message : 'The console is for workplace admins.'}
          busy={query.isFetching}
          onRetry={query.refetch}
        />
      </Doorway>
    );
  }
  if (data) return <PageNavigator pages={PAGES} menu />;
  return (
    <Screen>
      <Loaded query={query} />
    </Screen>
  );
}

export function ConsoleGate() {
  if (useSignIn().status === 'signedIn') return <AdminGate />;
  if (isAtOpenPage()) return <PageNavigator pages={OPEN_PAGES} />;
  // Sign-in leaves the address alone, so the page that was asked for opens afterwards.
  return (
    <Doorway
      below={
        <Button
          label="Open reception with a gate key"
          kind="link"
          onPress={() => location.assign('/admin/reception')}
        />
      }
    >
      <ThemedNavigation>
        <SignedOutStack forConsole />
      </ThemedNavigation>
    </Doorway>
  );
}

const styles = StyleSheet.create((theme) => ({
  ground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: theme.gutter,
    backgroundColor: theme.colors.background,
  },
  door: {
    flex: 1,
    width: '100%',
    maxWidth: rem(440),
    maxHeight: rem(700),
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.hero,
    boxShadow: theme.shadow,
  },
}));
