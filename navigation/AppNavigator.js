import { Loaded } from '../component/common/Placeholder';
import { Screen } from '../component/common/Screen';
import { useSignIn } from '../context/SignInContext';
import { useAccountQuery } from '../hooks/useAccount';
import { useSilenceWhenSignedOut } from '../hooks/useReminders';
import BlockedScreen from '../screens/auth/BlockedScreen';
import NameScreen from '../screens/auth/NameScreen';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';
import { Upkeep } from './Upkeep';

const NO_SITES = 'Your company has no office set up. Please contact your workplace team.';

function AccountGate() {
  const query = useAccountQuery();
  const { data, error } = query;
  const failed = error && (error.status === 403 || !data);
  if (failed || data?.sites.length === 0) {
    return (
      <BlockedScreen
        message={failed ? error.message : NO_SITES}
        busy={query.isFetching}
        onRetry={query.refetch}
      />
    );
  }
  if (!data)
    return (
      <Screen>
        <Loaded query={query} />
      </Screen>
    );
  if (data.user.needsName) return <NameScreen />;
  return (
    <>
      <SignedInStack />
      <Upkeep />
    </>
  );
}

export function AppNavigator() {
  const { status, restore } = useSignIn();
  useSilenceWhenSignedOut();
  if (status === 'unreadable') {
    return (
      <BlockedScreen
        message="Your sign-in couldn't be read. Unlock your phone and try again."
        onRetry={restore}
      />
    );
  }
  return status === 'signedIn' ? <AccountGate /> : <SignedOutStack />;
}
