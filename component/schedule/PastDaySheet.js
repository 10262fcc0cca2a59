import { dayAndMonth, weekdayName } from '@hereabouts/domain/wording';
import { lookOfPlan } from '../../constants/planStatus';
import { useSite } from '../../hooks/useAccount';
import { planLines } from '../../utils/planLines';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { InfoRow } from '../common/InfoRow';
import { Sheet } from '../common/Sheet';
import { RefusedEdit } from './RefusedEdit';

/** A day that is over keeps its plan. Time off can still be recorded, as after being sick. */
export function PastDaySheet({ plan, onTimeOff, onClose }) {
  const { label, icon, tone } = lookOfPlan(plan);
  const lines = planLines(plan, useSite(plan.siteId));
  return (
    <Sheet eyebrow={dayAndMonth(plan.date)} title={weekdayName(plan.date)} onClose={onClose}>
      {plan.refused && <RefusedEdit entry={plan.refused} onDismissed={onClose} />}
      <InfoRow icon={icon} tone={tone} title={label} caption={lines.join('\n')} />
      {Boolean(plan.note) && (
        <InfoRow icon="create-outline" tone="neutral" title="Your note" caption={plan.note} />
      )}
      <AppText color="textSoft">This day is over, so its plan stays as it is.</AppText>
      <Button
        label={plan.timeOff.length > 0 ? 'See your time off' : 'Were you away? Add time off'}
        kind="soft"
        onPress={onTimeOff}
      />
    </Sheet>
  );
}
