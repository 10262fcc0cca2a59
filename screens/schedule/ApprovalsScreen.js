import { useState } from 'react';
import { ListSwitch } from '../../component/common/ListSwitch';
import { Placeholder } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ListBody } from '../../component/common/ScreenBody';
import { ApprovalCard } from '../../component/timeOff/ApprovalCard';
import { RejectionSheet } from '../../component/timeOff/RejectionSheet';
import { useApprovals } from '../../hooks/useTimeOff';
import { useTodayDate } from '../../hooks/useToday';

const LISTS = [
  { value: 'pending', label: 'Waiting' },
  { value: 'decided', label: 'Answered' },
];

const EMPTY = {
  pending: {
    title: 'Nothing is waiting',
    message: 'Requests for time off that need your answer show here.',
  },
  decided: {
    title: 'Nothing answered yet',
    message: 'Requests move here once you approve or reject them.',
  },
};

export default function ApprovalsScreen() {
  const today = useTodayDate();
  const [state, setState] = useState('pending');
  const [rejecting, setRejecting] = useState(null);
  return (
    <Screen
      back
      title="Approvals"
      controls={
        <ListSwitch label="Which requests" options={LISTS} value={state} onChange={setState} />
      }
    >
      <ListBody
        query={useApprovals(state)}
        empty={<Placeholder icon="checkmark-done" tone="success" {...EMPTY[state]} />}
        renderItem={(request) => (
          <ApprovalCard
            key={request.id}
            request={request}
            today={today}
            onReject={() => setRejecting(request)}
          />
        )}
      />
      {rejecting && <RejectionSheet request={rejecting} onClose={() => setRejecting(null)} />}
    </Screen>
  );
}
