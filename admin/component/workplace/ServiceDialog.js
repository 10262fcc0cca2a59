import { serviceForm } from '@hereabouts/domain/schemas/services';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native-unistyles';
import { Row, Stack } from '../../../component/common/Layout';
import { ChipGroup } from '../../../component/common/OptionChip';
import { SERVICE_TOPIC } from '../../../constants/workplace';
import { useSaveService } from '../../hooks/useWorkplace';
import { share } from '../../styles/textSize';
import { Field, TextField } from '../common/Field';
import { FormDialog } from '../common/FormDialog';
import { LinkField } from './LinkField';
import { QuestionList, newQuestion } from './QuestionList';
import { ServicePreview } from './ServicePreview';

const KINDS = [
  { value: 'form', label: 'A request form' },
  { value: 'link', label: 'A link' },
];

const TOPICS = Object.entries(SERVICE_TOPIC).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

const draftOf = ({
  name = '',
  topic = 'general',
  kind = 'form',
  description,
  url,
  mailTo,
  fields,
}) => ({
  name,
  topic,
  kind,
  description: description ?? '',
  url: url ?? '',
  mailTo: mailTo ?? '',
  fields: fields?.length ? fields : [newQuestion()],
});

function KindFields({ control }) {
  if (useWatch({ control, name: 'kind' }) === 'link') return <LinkField />;
  return (
    <>
      <TextField
        name="mailTo"
        label="Mail each request to"
        placeholder="Optional. Requests also show in the queue"
        inputMode="email"
      />
      <QuestionList control={control} />
    </>
  );
}

export function ServiceDialog({ service, onClose }) {
  return (
    <FormDialog
      title={service.id ? 'Edit service' : 'Add a service'}
      width={1000}
      schema={serviceForm}
      values={draftOf(service)}
      save={useSaveService(service.id)}
      onClose={onClose}
    >
      {({ control }) => (
        <Row wrap gap={24} align="flex-start">
          <Stack style={styles.editor}>
            <TextField name="name" label="Name" placeholder="Such as Catering" autoFocus />
            <TextField name="description" label="Description" placeholder="Optional" />
            <Field titled name="topic" as={ChipGroup} label="Icon" options={TOPICS} />
            <Field titled name="kind" as={ChipGroup} label="It opens" options={KINDS} />
            <KindFields control={control} />
          </Stack>
          <ServicePreview control={control} />
        </Row>
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({ editor: share(500, 2) });
