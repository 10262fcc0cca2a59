import { REMIND_BEFORE_START_MIN } from '@hereabouts/domain/reminders';
import { Linking } from 'react-native';
import { useAccount, useEditPreference } from '../../hooks/useAccount';
import { useOffline } from '../../hooks/useOffline';
import { useNotificationPermission } from '../../hooks/useReminders';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { MenuCard } from '../common/MenuCard';
import { SwitchRow } from '../common/SwitchRow';
import { TitledSection } from '../common/TitledSection';

function PreferenceSwitch({ field, ...row }) {
  const { preference } = useAccount();
  const { mutate, isPending, variables } = useEditPreference();
  return (
    <SwitchRow
      {...row}
      value={(isPending ? variables : preference)[field]}
      disabled={useOffline()}
      onChange={(value) => mutate({ [field]: value })}
    />
  );
}

function MissingPermission() {
  const { permission, ask, hasAsked } = useNotificationPermission();
  if (!permission || permission === 'granted') return null;
  const canAsk = permission === 'askable' && !hasAsked;
  return (
    <Callout
      tone="warning"
      icon="notifications-off"
      message="This phone doesn't let Hereabouts notify you, so these come by e-mail."
      action={
        <Button
          kind="link"
          compact
          label={canAsk ? 'Allow' : 'Open settings'}
          onPress={canAsk ? ask : () => Linking.openSettings()}
        />
      }
    />
  );
}

export function NotificationsSection() {
  const { notifyReminders, notifyChanges } = useAccount().preference;
  return (
    <TitledSection title="Notifications">
      {(notifyReminders || notifyChanges) && <MissingPermission />}
      <MenuCard>
        <PreferenceSwitch
          field="notifyReminders"
          icon="alarm-outline"
          tone="warning"
          label="Check-in reminders"
          caption={`${REMIND_BEFORE_START_MIN} minutes before a booking, and before it is released`}
        />
        <PreferenceSwitch
          field="notifyChanges"
          icon="notifications-outline"
          label="Changes and decisions"
          caption="As alerts. Your inbox and mail always get them"
        />
      </MenuCard>
    </TitledSection>
  );
}
