import { DAY } from '@hereabouts/domain/time';
import { counted } from '@hereabouts/domain/wording';
import { useSignIn } from '../../context/SignInContext';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

const WARNING_DAYS = 7;

/** Asks ahead of time, so that a sign-in does not end while someone stands at the gate. */
export function RenewSignIn() {
  const { user, signedInUntil } = useAccount();
  const { signOut } = useSignIn();
  const daysLeft = Math.max(1, Math.ceil((new Date(signedInUntil) - useNow()) / DAY));
  if (daysLeft > WARNING_DAYS) return null;
  const renew = () => signOut({ email: user.email, message: 'Sign in again to carry on.' });
  return (
    <Callout
      tone="warning"
      message={`Your sign-in ends within ${counted(daysLeft, 'day')}.`}
      action={<Button label="Sign in again" kind="link" compact onPress={renew} />}
    />
  );
}
