import { useAccount } from '../../hooks/useAccount';
import { Placeholder } from '../common/Placeholder';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScreenBody';

/** Stands in for an admin's screen that someone else has reached by a link. */
export function AdminsOnly({ children }) {
  if (useAccount().user.role === 'admin') return children;
  return (
    <Screen back title="Workplace admin">
      <ScrollBody>
        <Placeholder
          icon="lock-closed-outline"
          title="This is for workplace admins"
          message="Ask your workplace team if you need something changed."
        />
      </ScrollBody>
    </Screen>
  );
}
