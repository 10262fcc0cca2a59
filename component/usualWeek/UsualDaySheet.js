import { usualDay } from '@hereabouts/domain/schemas/usualWeek';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { PLAN_STATUS } from '../../constants/planStatus';
import { useAccount } from '../../hooks/useAccount';
import { BoundField } from '../common/BoundField';
import { Button } from '../common/Button';
import { HoursFields } from '../common/DateTimeInputs';
import { Select } from '../common/Select';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';
import { TileChoice } from '../common/TileChoice';

/** `onDone` gets the day, or nothing when it is to be left unplanned. */
export function UsualDaySheet({ name, day, onDone, onClose }) {
  const sites = useAccount().sites.map(({ id, name: label }) => ({ value: id, label }));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(usualDay),
    defaultValues: day,
  });
  const status = useWatch({ control, name: 'status' });
  return (
    <Sheet eyebrow="Usual week" title={`${name}s`} onClose={onClose}>
      <BoundField
        control={control}
        name="status"
        as={TileChoice}
        looks={PLAN_STATUS}
        label="Where you work"
      />
      {status === 'office' && (
        <BoundField control={control} name="siteId" as={Select} label="Site" options={sites} />
      )}
      {(status !== 'off' || formState.errors.end) && <HoursFields control={control} />}
      <SubmitButton label="Done" onPress={handleSubmit((fields) => onDone(fields))} />
      <Button label="Leave unplanned" kind="quiet" onPress={onDone} />
    </Sheet>
  );
}
