import { useRef, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Callout } from '../../../component/common/Callout';
import { Button } from '../../../component/common/Button';
import { Card } from '../../../component/common/Card';
import { InfoRow } from '../../../component/common/InfoRow';
import { Stack } from '../../../component/common/Layout';
import { RowRule } from '../../../component/common/MenuCard';
import { SwitchRow } from '../../../component/common/SwitchRow';
import { TextBox } from '../../../component/common/TextBox';
import { useDevice } from '../../../context/DeviceContext';
import { useKeyboardScanner, useOncePerShowing } from '../../hooks/usePassScanners';
import { share } from '../../styles/textSize';

const NO_WEBCAM = {
  denied: "The browser is blocking the webcam. Allow it beside the page's address.",
  unavailable: "No webcam answers. Check that it's plugged in and that nothing else is using it.",
};

const renderBlocked = ({ cause, remedy }) => (
  <>
    <Callout tone="warning" message={NO_WEBCAM[cause]} />
    <Button kind="soft" compact {...remedy} />
  </>
);

/** `onStrayScan` is called when a scanner has typed a pass into some other text box. */
export function PassReader({ onPass, onStrayScan }) {
  const { Scanner } = useDevice();
  const box = useRef(null);
  const [typed, setTyped] = useState('');
  const [webcam, setWebcam] = useState(false);
  const onCode = useOncePerShowing(onPass);

  function send(token) {
    setTyped('');
    if (token) onPass(token);
  }

  useKeyboardScanner((token, target) => {
    if (target !== box.current && target.type === 'text') onStrayScan();
    box.current.focus();
    send(token);
  });

  return (
    <View style={styles.column}>
      <Card gap={14}>
        <InfoRow
          icon="barcode-outline"
          title="USB scanner"
          caption="Plug it in and scan, with this window in front."
        />
        <TextBox
          label="Pass code"
          placeholder="Waiting for a scan"
          focusTarget={box}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={() => send(typed.trim())}
          blurOnSubmit={false}
          autoComplete="off"
          autoFocus
        />
        <RowRule />
        <SwitchRow
          icon="videocam-outline"
          label="Webcam"
          caption="The picture stays on this computer."
          value={webcam}
          onChange={setWebcam}
        />
        {webcam && (
          <Stack style={styles.camera}>
            <Scanner active onCode={onCode} renderBlocked={renderBlocked} />
          </Stack>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: share(300),
  camera: { justifyContent: 'center', minHeight: 190 },
});
