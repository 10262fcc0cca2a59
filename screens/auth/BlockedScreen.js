import { WelcomeFrame } from '../../component/auth/WelcomeFrame';
import { Button } from '../../component/common/Button';
import { useSignIn } from '../../context/SignInContext';

export default function BlockedScreen({ message, busy, onRetry }) {
  const { signOut } = useSignIn();
  return (
    <WelcomeFrame title="We can't open Hereabouts" message={message}>
      <Button label="Try again" icon="refresh" busy={busy} onPress={onRetry} />
      <Button label="Sign out" kind="quiet" onPress={signOut} />
    </WelcomeFrame>
  );
}
