import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AppText } from '../../component/common/AppText';
import { Callout } from '../../component/common/Callout';
import { Card } from '../../component/common/Card';
import { Row } from '../../component/common/Layout';
import { OptionChip } from '../../component/common/OptionChip';
import { TextBox } from '../../component/common/TextBox';
import { TitledSection } from '../../component/common/TitledSection';
import { devApi } from './devApi';

const REPLIES = [
  { label: '409', reply: 409 },
  { label: '403', reply: 403 },
  { label: 'Timeout', reply: 'timeout' },
  { label: 'Failure', reply: 500 },
];

function setFault({ call, reply }) {
  const [path, method] = call.trim().split(/\s+/).reverse();
  return devApi.put('/faults', { path, method: method?.toUpperCase(), reply });
}

export function ServerFaults() {
  const [call, setCall] = useState('POST /bookings');
  const { mutate, isSuccess, variables, error } = useMutation({ mutationFn: setFault });
  return (
    <TitledSection title="The server's next answer">
      <Card gap={10}>
        <TextBox label="Call" autoCapitalize="none" value={call} onChange={setCall} />
        <Row wrap gap={6}>
          {REPLIES.map((fault) => (
            <OptionChip
              key={fault.label}
              label={fault.label}
              onPress={() => mutate({ ...fault, call })}
            />
          ))}
        </Row>
        {isSuccess && (
          <AppText variant="caption" color="textMuted">
            {`Set for one ${variables.call}: ${variables.label}`}
          </AppText>
        )}
        <Callout message={error?.message} />
      </Card>
    </TitledSection>
  );
}
