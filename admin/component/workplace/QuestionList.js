import { MAX_FIELDS } from '@hereabouts/domain/schemas/services';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { Button, IconButton } from '../../../component/common/Button';
import { Callout } from '../../../component/common/Callout';
import { Card } from '../../../component/common/Card';
import { Row, Stack } from '../../../component/common/Layout';
import { SwitchRow } from '../../../component/common/SwitchRow';
import { TextBox } from '../../../component/common/TextBox';
import { TitledSection } from '../../../component/common/TitledSection';
import { Field, TextField } from '../common/Field';
import { OneOf } from '../common/OneOf';

const ANSWER_KINDS = [
  { value: 'text', label: 'Text' },
  { value: 'long_text', label: 'Long text' },
  { value: 'number', label: 'Number' },
  { value: 'choice', label: 'Choice' },
  { value: 'date', label: 'Date' },
  { value: 'yes_no', label: 'Yes or no' },
];

// Its key is never an earlier question's, whose answer may still be in a form on someone's phone.
export const newQuestion = () => ({
  key: `q${Math.random().toString(36).slice(2, 10)}`,
  label: '',
  type: 'text',
  required: true,
  options: [],
});

const OptionLines = ({ value = [], onChange, ...input }) => (
  <TextBox
    {...input}
    multiline
    placeholder="One on each line"
    value={value.join('\n')}
    onChange={(lines) => onChange(lines.split('\n'))}
  />
);

function Question({ control, index, questions }) {
  const path = `fields.${index}`;
  const title = `Question ${index + 1}`;
  const type = useWatch({ control, name: `${path}.type` });
  return (
    <Card>
      <Stack gap={10} role="group" aria-label={title}>
        <TextField name={`${path}.label`} label="Question" />
        <Row wrap>
          <Field fill name={`${path}.type`} as={OneOf} label="Answer" options={ANSWER_KINDS} />
          <Field name={`${path}.required`} as={SwitchRow} label="Required" />
          <Row gap={4}>
            <IconButton
              label="Move up"
              icon="arrow-up"
              disabled={index === 0}
              onPress={() => questions.swap(index, index - 1)}
            />
            <IconButton
              label="Move down"
              icon="arrow-down"
              disabled={index === questions.fields.length - 1}
              onPress={() => questions.swap(index, index + 1)}
            />
            <IconButton
              label="Remove"
              icon="trash-outline"
              onPress={() => questions.remove(index)}
            />
          </Row>
        </Row>
        {type === 'choice' && (
          <Field titled name={`${path}.options`} as={OptionLines} label="Options" />
        )}
      </Stack>
    </Card>
  );
}

export function QuestionList({ control }) {
  const questions = useFieldArray({ control, name: 'fields' });
  const fault = useFormState({ control }).errors.fields;
  return (
    <TitledSection title="Questions">
      {questions.fields.map(({ id }, index) => (
        <Question key={id} control={control} index={index} questions={questions} />
      ))}
      <Callout message={fault?.root?.message ?? fault?.message} />
      {questions.fields.length < MAX_FIELDS && (
        <Button
          compact
          label="Add a question"
          kind="soft"
          icon="add"
          onPress={() => questions.append(newQuestion())}
        />
      )}
    </TitledSection>
  );
}
