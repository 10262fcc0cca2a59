import { WelcomeFrame } from '../../component/auth/WelcomeFrame';
import { Button } from '../../component/common/Button';
import { useSignOut } from '../../hooks/useSignOut';

export default function BlockedScreen({ message, busy, onRetry }) {
  const signOut = useSignOut();
  return (
    <WelcomeFrame title="We can't open Hereabouts" message={message}>
      <Button label="Try again" icon="refresh" busy={busy} onPress={onRetry} />
      <Button label="Sign out" kind="quiet" onPress={signOut} />
    </WelcomeFrame>
  );
}
