import { REQUEST_STATE } from '../../constants/workplace';
import { useConfirm } from '../../context/ConfirmContext';
import { useCancelRequest } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Answers } from './Answers';

export function OwnRequestSheet({ request, onClose }) {
  const confirm = useConfirm();
  const cancel = useCancelRequest();

  async function askToCancel() {
    const agreed = await confirm({
      title: 'Cancel this request?',
      message: `The people who look after ${request.service.name} will see that you no longer need it.`,
      confirmLabel: 'Cancel request',
      cancelLabel: 'Keep request',
      danger: true,
    });
    if (agreed) cancel.mutate(request, { onSuccess: onClose });
  }

  return (
    <Sheet
      eyebrow={REQUEST_STATE[request.state].label}
      title={request.service.name}
      onClose={onClose}
    >
      <Answers request={request} />
      {request.state === 'open' && (
        <Button
          label="Cancel request"
          needsConnection
          kind="danger"
          busy={cancel.isPending}
          onPress={askToCancel}
        />
      )}
    </Sheet>
  );
}
