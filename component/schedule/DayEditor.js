import { likelySite } from '@hereabouts/domain/planRules';
import { MAX_NOTE, dayPlanForm } from '@hereabouts/domain/schemas/dayPlans';
import { dayAndMonth, weekdayName } from '@hereabouts/domain/wording';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAccount } from '../../hooks/useAccount';
import { useSaveDayPlan } from '../../hooks/useDayPlans';
import { useDeskNeed } from '../../hooks/useDeskNeed';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { HoursFields } from '../common/DateTimeInputs';
import { Field } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { TextBox } from '../common/TextBox';
import { DeskPrompt } from './DeskPrompt';
import { SiteChoice } from './SiteChoice';
import { StatusChoice } from './StatusChoice';

export function DayEditor({ plan, onClose }) {
  const account = useAccount();
  const save = useSaveDayPlan();
  const { needsDesk } = useDeskNeed();
  const [withoutDesk, setWithoutDesk] = useState(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(dayPlanForm),
    defaultValues: {
      ...plan,
      note: plan.note ?? '',
      siteId: likelySite(account.sites, { ...account, plan }).id,
    },
  });
  const status = useWatch({ control, name: 'status' });

  function afterSave(saved) {
    if (saved && needsDesk(saved)) setWithoutDesk(saved);
    else if (saved) onClose();
  }

  if (withoutDesk) {
    return (
      <Sheet eyebrow={`${weekdayName(plan.date)} is saved`} title="Book a desk?" onClose={onClose}>
        <DeskPrompt plan={withoutDesk} onClose={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet
      eyebrow={dayAndMonth(plan.date)}
      title={weekdayName(plan.date)}
      unsaved={formState.dirtyFields.note}
      onClose={onClose}
    >
      <Field control={control} name="status" as={StatusChoice} label="Where you work" />
      {status === 'office' && (
        <Field control={control} name="siteId" as={SiteChoice} label="Site" date={plan.date} />
      )}
      {(status !== 'off' || formState.errors.end) && <HoursFields control={control} />}
      <Field
        titled
        control={control}
        name="note"
        as={TextBox}
        label="Note · only you see it"
        placeholder="Add a note"
        maxLength={MAX_NOTE}
      />
      <Callout message={save.error?.message} />
      <Button
        label="Save"
        busy={save.isPending}
        onPress={handleSubmit((fields) => save.mutate({ plan, fields }, { onSuccess: afterSave }))}
      />
    </Sheet>
  );
}
