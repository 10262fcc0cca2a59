import { Button } from '../../component/common/Button';
import { Section } from '../../component/common/Section';
import { showFailure } from '../../utils/toast';
import { emitTestMessage } from '../standIns/pushChannel';

function send() {
  if (!emitTestMessage()) showFailure(new Error('Sign in first, to get a message.'));
}

export function TestMessage() {
  return (
    <Section title="Push">
      <Button
        label="Send a test message"
        icon="notifications-outline"
        kind="soft"
        compact
        onPress={send}
      />
    </Section>
  );
}
