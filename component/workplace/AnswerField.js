import { fullDate } from '@hereabouts/domain/wording';
import { useTodayDate } from '../../hooks/useToday';
import { AppText } from '../common/AppText';
import { BoundField } from '../common/BoundField';
import { IconButton } from '../common/Button';
import { DateInput } from '../common/DateTimeInputs';
import { Row, Stack } from '../common/Layout';
import { ChipGroup } from '../common/OptionChip';
import { TextBox } from '../common/TextBox';

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** Where an answer is optional, a second tap takes it back. */
const OneOf = ({ required, onChange, ...group }) => (
  <ChipGroup
    {...group}
    onChange={(next) => onChange(!required && next === group.value ? '' : next)}
  />
);

function DateAnswer({ required, ...input }) {
  const today = useTodayDate();
  return (
    <Row gap={8}>
      <Stack fill>
        <DateInput
          {...input}
          caption="Date"
          text={input.value ? fullDate(input.value) : 'Choose'}
          opensAt={today}
        />
      </Stack>
      {!required && Boolean(input.value) && (
        <IconButton
          label={`Clear ${input.label}`}
          icon="close"
          onPress={() => input.onChange('')}
        />
      )}
    </Row>
  );
}

function inputFor({ type, options, required }) {
  switch (type) {
    case 'long_text':
      return { as: TextBox, multiline: true };
    case 'number':
      return { as: TextBox, inputMode: 'decimal' };
    case 'choice':
      return { as: OneOf, required, options: options.map((value) => ({ value, label: value })) };
    case 'date':
      return { as: DateAnswer, required };
    case 'yes_no':
      return { as: OneOf, required, options: YES_OR_NO };
    default:
      return { as: TextBox };
  }
}

/** One question of a service's form. */
export function AnswerField({ control, field }) {
  return (
    <Stack gap={8}>
      <Row justify="space-between" align="baseline">
        <AppText variant="control">{field.label}</AppText>
        {!field.required && (
          <Stack>
            <AppText variant="caption" color="textMuted">
              Optional
            </AppText>
          </Stack>
        )}
      </Row>
      <BoundField
        control={control}
        name={field.key}
        defaultValue=""
        label={field.label}
        {...inputFor(field)}
      />
    </Stack>
  );
}
