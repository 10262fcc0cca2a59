import { useDevice } from '../../context/DeviceContext';
import { useAutoCheckIn } from '../../hooks/useAutoCheckIn';
import { useOffline } from '../../hooks/useOffline';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';
import { TitledSection } from '../common/TitledSection';

export function AutoCheckInSection() {
  const { geofences } = useDevice();
  const { isOn, change } = useAutoCheckIn();
  const unavailable = useOffline() && !isOn;
  const denied = change.error?.code === 'permission_denied';
  return (
    <TitledSection title="Arriving">
      <Card gap={12}>
        <SwitchRow
          icon="navigate-outline"
          label="Auto check-in"
          caption={
            unavailable
              ? 'Needs a connection to turn on'
              : 'Checks you in when you reach the office'
          }
          value={change.isPending ? change.variables : isOn}
          disabled={unavailable || change.isPending}
          onChange={(on) => change.mutate(on)}
        />
        <Callout tone={denied ? 'warning' : 'danger'} message={change.error?.message} />
        {denied && (
          <Button
            label="Open phone settings"
            kind="soft"
            compact
            onPress={geofences.openSettings}
          />
        )}
      </Card>
    </TitledSection>
  );
}
