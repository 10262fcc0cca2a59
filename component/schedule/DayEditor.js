import { closedRefusal } from '@hereabouts/domain/closures';
import { isOnLeave, likelySite } from '@hereabouts/domain/planRules';
import { MAX_NOTE, dayPlanForm } from '@hereabouts/domain/schemas/dayPlans';
import { dayAndMonth, weekdayName } from '@hereabouts/domain/wording';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { PLAN_STATUS } from '../../constants/planStatus';
import { timeOffLine, timeOffLink } from '../../constants/timeOff';
import { usePlanQueue } from '../../context/PlanQueueContext';
import { useAccount, useSite } from '../../hooks/useAccount';
import { useDeskNeed } from '../../hooks/useDeskNeed';
import { useSaveDayPlan } from '../../hooks/useSaveDayPlan';
import { AppText } from '../common/AppText';
import { BoundField } from '../common/BoundField';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { HoursFields } from '../common/DateTimeInputs';
import { Sheet } from '../common/Sheet';
import { scrimFirst } from '../common/SheetHost';
import { SubmitButton } from '../common/SubmitButton';
import { TextBox } from '../common/TextBox';
import { TileChoice } from '../common/TileChoice';
import { PlaceOffer } from '../waitlist/WaitlistOffer';
import { DeskPrompt } from './DeskPrompt';
import { FavouritesIn } from './FavouritesIn';
import { RefusedEdit } from './RefusedEdit';
import { SiteChoice } from './SiteChoice';

/** `proposal` holds fields that the form starts with in place of the plan's own. */
export const DayEditor = scrimFirst(function DayEditor({ plan, proposal, onClose }) {
  const navigation = useNavigation();
  const account = useAccount();
  const save = useSaveDayPlan();
  const queue = usePlanQueue();
  // A refused edit comes back as it was typed, to be mended or discarded.
  const draft = { ...plan, ...plan.refused?.edit };
  const { needsDesk } = useDeskNeed();
  const [withoutDesk, setWithoutDesk] = useState(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(dayPlanForm),
    defaultValues: {
      ...draft,
      note: draft.note ?? '',
      siteId: likelySite(account.sites, { ...account, plan: draft }).id,
      ...proposal,
    },
  });
  const [status, siteId] = useWatch({ control, name: ['status', 'siteId'] });
  const site = useSite(siteId);
  const closed = status === 'office' && site ? closedRefusal(site, plan.date) : null;
  const heading = { eyebrow: dayAndMonth(plan.date), title: weekdayName(plan.date) };
  const notes = (
    <>
      {plan.refused && save.isIdle && <RefusedEdit entry={plan.refused} onDismissed={onClose} />}
      <Callout tone="warning" icon="sunny" message={plan.timeOff.map(timeOffLine).join('\n')} />
    </>
  );

  const refusal = save.isIdle ? plan.refused?.refusal : save.error;
  const refusedPlan = { ...draft, ...save.variables?.fields };
  const isFull =
    refusal?.code === 'site_full' && status === 'office' && siteId === refusedPlan.siteId;

  function openTimeOff() {
    onClose();
    navigation.navigate('TimeOff', timeOffLink(plan));
  }

  const whileOpen = {
    onSuccess(saved) {
      if (saved && !saved.waiting && needsDesk(saved)) setWithoutDesk(saved);
      else if (saved) onClose();
    },
    // The form shows this refusal, so the day need not keep it.
    onError: () => queue.dismissRefusal(plan.date),
  };

  if (withoutDesk) {
    return (
      <Sheet eyebrow={`${weekdayName(plan.date)} is saved`} title="Book a desk?" onClose={onClose}>
        <DeskPrompt plan={withoutDesk} onClose={onClose} />
      </Sheet>
    );
  }

  if (isOnLeave(plan)) {
    return (
      <Sheet {...heading} onClose={onClose}>
        {notes}
        <AppText color="textSoft">To work on this day, cancel the time off first.</AppText>
        <Button label="See your time off" kind="soft" onPress={openTimeOff} />
      </Sheet>
    );
  }

  return (
    <Sheet {...heading} unsaved={formState.dirtyFields.note} onClose={onClose}>
      {notes}
      <BoundField
        control={control}
        name="status"
        as={TileChoice}
        looks={PLAN_STATUS}
        label="Where you work"
      />
      {status === 'office' && (
        <BoundField control={control} name="siteId" as={SiteChoice} label="Site" date={plan.date} />
      )}
      <Callout tone="warning" message={closed?.message} />
      {(status !== 'off' || formState.errors.end) && <HoursFields control={control} />}
      <BoundField
        titled
        control={control}
        name="note"
        as={TextBox}
        label="Note · only you see it"
        placeholder="Add a note"
        maxLength={MAX_NOTE}
      />
      {status === 'off' ? (
        <Button
          label="On vacation or sick? Add time off"
          kind="link"
          compact
          onPress={openTimeOff}
        />
      ) : (
        <FavouritesIn date={plan.date} siteId={status === 'office' ? siteId : null} />
      )}
      <Callout message={save.error?.message} />
      {isFull && <PlaceOffer plan={refusedPlan} />}
      <SubmitButton
        label="Save"
        disabled={Boolean(closed)}
        busy={save.isPending}
        onPress={handleSubmit((fields) => save.mutate({ plan, fields }, whileOpen))}
      />
    </Sheet>
  );
});
