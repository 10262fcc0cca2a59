import { Avatar } from '../../component/common/Avatar';
import { Card } from '../../component/common/Card';
import { InfoRow } from '../../component/common/InfoRow';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { SignOutButton } from '../../component/settings/SignOutButton';
import { useAccount } from '../../hooks/useAccount';

export default function SettingsScreen() {
  const { user, organisation } = useAccount();
  return (
    <Screen back title="Settings">
      <ScrollBody>
        <Card>
          <InfoRow
            leading={<Avatar person={user} size={56} />}
            title={user.name}
            caption={`${user.email}\n${organisation.name}`}
          />
        </Card>
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
