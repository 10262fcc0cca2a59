import { useSignIn } from '../../context/SignInContext';
import { Button } from '../common/Button';

export function SignOutButton() {
  return (
    <Button label="Sign out" kind="danger" icon="log-out-outline" onPress={useSignIn().signOut} />
  );
}
