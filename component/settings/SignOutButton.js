import { useSignOut } from '../../hooks/useSignOut';
import { Button } from '../common/Button';

export function SignOutButton() {
  return <Button label="Sign out" kind="danger" icon="log-out-outline" onPress={useSignOut()} />;
}
