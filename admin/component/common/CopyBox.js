import { setStringAsync } from 'expo-clipboard';
import { IconButton } from '../../../component/common/Button';
import { AppText } from '../../../component/common/AppText';
import { Stack } from '../../../component/common/Layout';
import { TextBox } from '../../../component/common/TextBox';
import { showDone, showFailure } from '../../../utils/toast';

/** A value that has to be pasted into another system. */
export function CopyBox({ label, value }) {
  async function copy() {
    if (await setStringAsync(value)) showDone('Copied');
    else showFailure(new Error("The browser wouldn't copy that. Select the text and copy it."));
  }
  return (
    <Stack gap={6}>
      <AppText variant="eyebrow" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <TextBox
        readOnly
        selectTextOnFocus
        label={label}
        value={value}
        trailing={
          <IconButton
            label={`Copy ${label.toLowerCase()}`}
            icon="copy-outline"
            kind="link"
            onPress={copy}
          />
        }
      />
    </Stack>
  );
}
