import { historySpan } from '@hereabouts/domain/history';
import { capitalise } from '@hereabouts/domain/wording';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Callout } from '../../../component/common/Callout';
import { MenuCard } from '../../../component/common/MenuCard';
import { ChipGroup } from '../../../component/common/OptionChip';
import { SwitchRow } from '../../../component/common/SwitchRow';
import { TitledSection } from '../../../component/common/TitledSection';
import { useEditSettings } from '../../hooks/useOrganisation';
import { rem } from '../../styles/textSize';
import { OneOf } from '../common/OneOf';
import { SettingRow } from '../common/SettingRow';

const JOINERS = [
  { value: false, label: 'Any work address' },
  { value: true, label: 'Invited only' },
];
const CHANNELS = [
  { value: 'mail', label: 'E-mail' },
  { value: 'sms', label: 'Text message' },
];
const HISTORY_DAYS = [null, 1825, 730, 365, 180, 90, 30];

export function OrganisationSettings({ settings }) {
  const edit = useEditSettings();
  const input = (name) => ({
    value: settings[name],
    onChange: (value) => edit.mutate({ [name]: value }),
  });
  const { invitedOnly, emailDomains, codeChannel, canSendTexts, historyDays } = settings;
  const spans = [...new Set([...HISTORY_DAYS, historyDays])].map((value) => ({
    value,
    label: capitalise(historySpan(value)),
  }));
  return (
    <>
      <TitledSection title="Signing in">
        <MenuCard>
          <SettingRow
            icon="person-add-outline"
            title="Who may join"
            caption={
              invitedOnly
                ? 'Only people who are listed under People and teams.'
                : `Anyone with an address at ${emailDomains.join(' or ')} joins by signing in.`
            }
          >
            <ChipGroup label="Who may join" options={JOINERS} {...input('invitedOnly')} />
          </SettingRow>
          <SettingRow
            icon="keypad-outline"
            title="How codes are sent"
            caption="Someone with no phone number always gets theirs by e-mail."
          >
            <ChipGroup label="How codes are sent" options={CHANNELS} {...input('codeChannel')} />
          </SettingRow>
          {codeChannel === 'sms' && !canSendTexts && (
            <Callout
              tone="warning"
              message="This server can't send texts yet, so codes still go by e-mail. Ask whoever runs it."
            />
          )}
        </MenuCard>
      </TitledSection>
      <TitledSection title="Time off and history">
        <MenuCard>
          <SwitchRow
            icon="sunny-outline"
            label="Time off needs approval"
            caption="From the team's lead, or else an admin. Requests already waiting still need an answer."
            {...input('timeOffNeedsApproval')}
          />
          <SettingRow
            icon="archive-outline"
            title="History"
            caption="Plans, bookings, arrivals, time off, closed requests, notices and the activity log."
          >
            <View style={styles.select}>
              <OneOf label="Keep history" options={spans} {...input('historyDays')} />
            </View>
          </SettingRow>
        </MenuCard>
      </TitledSection>
    </>
  );
}

const styles = StyleSheet.create({ select: { width: rem(200) } });
