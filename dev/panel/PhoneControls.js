import { AppText } from '../../component/common/AppText';
import { Button } from '../../component/common/Button';
import { Card } from '../../component/common/Card';
import { SwitchRow } from '../../component/common/SwitchRow';
import { TitledSection } from '../../component/common/TitledSection';
import { changePhone, usePhoneState } from '../standIns/phoneState';

export function PhoneControls() {
  const { offline, locationDenied, atSiteId, watched } = usePhoneState();
  return (
    <TitledSection title="The phone">
      <Card gap={6}>
        <SwitchRow
          label="Go offline"
          value={offline}
          onChange={(on) => changePhone({ offline: on })}
        />
        <SwitchRow
          label="Deny location"
          value={locationDenied}
          onChange={(on) => changePhone({ locationDenied: on })}
        />
        {watched.length === 0 && (
          <AppText variant="caption" color="textMuted">
            No site is watched. Turn on auto check-in in Settings to arrive at one.
          </AppText>
        )}
        {watched.map(({ id, name }) => (
          <Button
            key={id}
            label={id === atSiteId ? `Leave ${name}` : `Arrive at ${name}`}
            kind={id === atSiteId ? 'primary' : 'soft'}
            compact
            onPress={() => changePhone({ atSiteId: id === atSiteId ? null : id })}
          />
        ))}
      </Card>
    </TitledSection>
  );
}
