import { CalendarSection } from '../../component/calendar/CalendarSection';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { NotificationsSection } from '../../component/notices/NotificationsSection';
import { AdminSection } from '../../component/settings/AdminSection';
import { AutoCheckInSection } from '../../component/settings/AutoCheckInSection';
import { PreferencesSection } from '../../component/settings/PreferencesSection';
import { ProfileSection } from '../../component/settings/ProfileSection';
import { SignOutButton } from '../../component/settings/SignOutButton';

export default function SettingsScreen() {
  return (
    <Screen back title="Settings">
      <ScrollBody>
        <ProfileSection />
        <AdminSection />
        <PreferencesSection />
        <NotificationsSection />
        <AutoCheckInSection />
        <CalendarSection />
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
