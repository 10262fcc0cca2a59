import { Button } from '../../component/common/Button';
import { TitledSection } from '../../component/common/TitledSection';
import { showFailure } from '../../utils/toast';
import { emitTestMessage } from '../standIns/pushChannel';

function send() {
  if (!emitTestMessage()) showFailure(new Error('Sign in first, to get a message.'));
}

export function TestMessage() {
  return (
    <TitledSection title="Push">
      <Button
        label="Send a test message"
        icon="notifications-outline"
        kind="soft"
        compact
        onPress={send}
      />
    </TitledSection>
  );
}
