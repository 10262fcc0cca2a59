import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Row, Stack } from '../../component/common/Layout';
import { Placeholder, Working } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { Tag } from '../../component/common/Tag';
import { useDevice } from '../../context/DeviceContext';
import { proofOf, useFinishSignOn } from '../../hooks/useSignInSteps';

const UNREACHABLE = "Your company's sign-in page didn't load. Check your connection.";

/** A web view has no address bar, and people should see whom they give their password to. */
function Host({ address }) {
  const { protocol, host } = new URL(address);
  if (!protocol.startsWith('http')) return null;
  return (
    <Row justify="center">
      <Tag label={host} icon={protocol === 'https:' ? 'lock-closed' : 'warning'} />
    </Row>
  );
}

export default function SignOnScreen({ navigation, route }) {
  const attempt = route.params;
  const { WebPage } = useDevice().signOn;
  const finish = useFinishSignOn();
  const [address, setAddress] = useState(attempt.url);
  const [unreachable, setUnreachable] = useState(false);
  const hasReturned = useRef(false);
  const failure = finish.error?.message ?? (unreachable && UNREACHABLE);
  const browsing = finish.isIdle && !failure;

  function onReturn(returnedTo) {
    if (!hasReturned.current) finish.mutate(proofOf(attempt, returnedTo));
    hasReturned.current = true;
  }

  return (
    <Screen back title="Company sign-in" controls={browsing && <Host address={address} />}>
      {browsing && (
        <Stack fill style={styles.page}>
          <WebPage
            url={attempt.url}
            onVisit={setAddress}
            onReturn={onReturn}
            onFail={() => setUnreachable(!hasReturned.current)}
          />
        </Stack>
      )}
      {finish.isPending && <Working />}
      {failure && (
        <Placeholder
          icon="lock-closed-outline"
          tone="danger"
          title="We couldn't sign you in"
          message={failure}
          action={{ label: 'Start again', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  page: { paddingBottom: runtime.insets.bottom },
}));
