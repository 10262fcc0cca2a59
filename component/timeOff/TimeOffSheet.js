import { DAY_HALVES } from '@hereabouts/domain/model';
import { timeOffForm } from '@hereabouts/domain/schemas/timeOff';
import { halfDayHours, middleOfHours, timeOffLength } from '@hereabouts/domain/timeOffRules';
import { capitalise } from '@hereabouts/domain/wording';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { TIME_OFF_TYPE } from '../../constants/timeOff';
import { usePlanOn } from '../../hooks/useDayPlans';
import { useRequestTimeOff } from '../../hooks/useTimeOff';
import { AppText } from '../common/AppText';
import { BoundField } from '../common/BoundField';
import { Callout } from '../common/Callout';
import { DateInput } from '../common/DateTimeInputs';
import { ChipGroup } from '../common/OptionChip';
import { Sheet } from '../common/Sheet';
import { scrimFirst } from '../common/SheetHost';
import { SubmitButton } from '../common/SubmitButton';
import { TileChoice } from '../common/TileChoice';

const LENGTHS = [
  { value: false, label: 'Whole days' },
  { value: true, label: 'Half day' },
];

function HalfChoice({ date, ...chips }) {
  const splitAt = middleOfHours(usePlanOn(date).plan);
  const options = DAY_HALVES.map((half) => ({
    value: half,
    label: `${capitalise(half)}, ${halfDayHours({ half, splitAt })}`,
  }));
  return <ChipGroup {...chips} options={options} />;
}

export const TimeOffSheet = scrimFirst(function TimeOffSheet({ date, onSaved, onClose }) {
  const send = useRequestTimeOff();
  const { control, handleSubmit, setValue, trigger, formState } = useForm({
    resolver: zodResolver(timeOffForm),
    defaultValues: { type: 'vacation', startDate: date, endDate: date, halfDay: false, half: null },
  });
  const chosen = useWatch({ control });
  const { startDate, endDate, halfDay } = chosen;

  function followStart(first) {
    if (endDate === startDate || endDate < first) setValue('endDate', first);
    trigger();
  }

  function followLength(isHalf) {
    setValue('half', isHalf ? 'afternoon' : null);
    if (isHalf) setValue('endDate', startDate);
    trigger();
  }

  return (
    <Sheet
      eyebrow={endDate >= startDate && timeOffLength(chosen)}
      title="Add time off"
      unsaved={formState.isDirty}
      onClose={onClose}
    >
      <BoundField
        control={control}
        name="type"
        as={TileChoice}
        label="Type"
        looks={TIME_OFF_TYPE}
      />
      <BoundField
        control={control}
        name="halfDay"
        as={ChipGroup}
        label="Length"
        options={LENGTHS}
        onChanged={followLength}
      />
      <BoundField
        control={control}
        name="startDate"
        as={DateInput}
        label={halfDay ? 'Date' : 'First day'}
        onChanged={followStart}
      />
      {halfDay && (
        <BoundField
          control={control}
          name="half"
          as={HalfChoice}
          label="Which half"
          date={startDate}
        />
      )}
      {!halfDay && (
        <BoundField
          control={control}
          name="endDate"
          as={DateInput}
          label="Last day"
          minimum={startDate}
        />
      )}
      <AppText variant="caption" color="textSoft">
        Only you and your approver see the type. To colleagues, a day off is just “Off”.
      </AppText>
      <Callout message={send.error?.message} />
      <SubmitButton
        label="Save time off"
        needsConnection
        busy={send.isPending}
        onPress={handleSubmit((fields) =>
          send.mutate(fields, { onSuccess: (saved) => saved && onSaved(saved) }),
        )}
      />
    </Sheet>
  );
});
