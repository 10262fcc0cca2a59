import { requestClosing } from '@hereabouts/domain/schemas/services';
import { firstName } from '@hereabouts/domain/wording';
import { Button } from '../../../component/common/Button';
import { Callout } from '../../../component/common/Callout';
import { Dialog } from '../../../component/common/Dialog';
import { Face } from '../../../component/common/Face';
import { InfoRow } from '../../../component/common/InfoRow';
import { MenuCard } from '../../../component/common/MenuCard';
import { ChipGroup } from '../../../component/common/OptionChip';
import { Tag } from '../../../component/common/Tag';
import { Answers } from '../../../component/workplace/Answers';
import { REQUEST_STATE } from '../../../constants/workplace';
import { useCloseRequest } from '../../hooks/useWorkplace';
import { Field, TextField } from '../common/Field';
import { FormDialog } from '../common/FormDialog';

const OUTCOMES = ['done', 'cancelled'].map((value) => ({
  value,
  label: REQUEST_STATE[value].label,
}));

const MAIL_WAITING =
  "The mail about this hasn't gone yet, and is tried again every few minutes. If this stays, check the service's address.";

export function RequestDialog({ request, onClose }) {
  const { person, service, state } = request;
  const close = useCloseRequest(request.id);
  const details = (
    <>
      <MenuCard>
        <InfoRow
          leading={<Face person={person} />}
          title={person.name}
          caption={person.email}
          trailing={<Tag {...REQUEST_STATE[state]} />}
        />
        <Answers request={request} />
      </MenuCard>
      <Callout tone="warning" message={request.mailWaiting && MAIL_WAITING} />
    </>
  );

  if (state !== 'open') {
    return (
      <Dialog title={service.name} width={500} onClose={onClose}>
        {details}
        <Button compact label="Close" kind="quiet" onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <FormDialog
      title={service.name}
      schema={requestClosing}
      values={{ state: 'done', reply: '' }}
      save={close}
      submitLabel="Close request"
      cancelLabel="Leave open"
      onClose={onClose}
    >
      {details}
      <Field titled name="state" as={ChipGroup} label="Close it as" options={OUTCOMES} />
      <TextField
        multiline
        name="reply"
        label="Reply"
        placeholder={`Optional. ${firstName(person.name)} sees it in the app`}
      />
    </FormDialog>
  );
}
