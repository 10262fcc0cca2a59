import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native-unistyles';
import { showDone, showFailure } from '../../utils/toast';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Stack } from '../common/Layout';

const WHERE_TO_PASTE = {
  Outlook: 'Add calendar › Subscribe from web',
  'Google Calendar, on a computer': 'Other calendars › From URL',
  'Apple Calendar': 'Calendars › Add Subscription Calendar',
};

export function FeedAddress({ address }) {
  async function copy() {
    if (await setStringAsync(address)) showDone('Address copied');
    else showFailure({ message: "That didn't copy. Select the address and copy it by hand." });
  }

  return (
    <>
      <Stack style={styles.address}>
        <AppText variant="label" selectable>
          {address}
        </AppText>
      </Stack>
      <Button label="Copy address" icon="copy-outline" onPress={copy} />
      <Callout
        tone="warning"
        icon="key"
        message="It's shown only this once. Anyone who has it can see your week, so keep it to yourself."
      />
      {Object.entries(WHERE_TO_PASTE).map(([calendar, steps]) => (
        <Stack key={calendar} gap={2}>
          <AppText variant="strong">{calendar}</AppText>
          <AppText variant="caption" color="textSoft">
            {steps}
          </AppText>
        </Stack>
      ))}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  address: {
    padding: 14,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.neutralSoft,
  },
}));
