import { dotted, shortDate, timeSpan, weekdayName } from '@hereabouts/domain/wording';
import { useConfirm } from '../../context/ConfirmContext';
import { useSite } from '../../hooks/useAccount';
import { useLeaveWaitlist } from '../../hooks/useWaitlist';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

export function WaitingCard({ entry }) {
  const site = useSite(entry.siteId);
  const leave = useLeaveWaitlist();
  const confirm = useConfirm();
  if (!site) return null;
  const turn = entry.position === 1 ? 'Next' : `No. ${entry.position}`;

  async function askToLeave() {
    const agreed = await confirm({
      title: 'Leave the waitlist?',
      message: `You'll lose your turn for ${weekdayName(entry.date)}.`,
      confirmLabel: 'Leave',
      cancelLabel: 'Keep waiting',
      danger: true,
    });
    if (agreed) leave.mutate(entry.id);
  }

  return (
    <Card
      stacks
      edge="warning"
      gap={2}
      action={
        <Button
          label="Leave"
          spoken={`Leave the waitlist for ${weekdayName(entry.date)}`}
          kind="quiet"
          compact
          needsConnection
          busy={leave.isPending}
          onPress={askToLeave}
        />
      }
    >
      <AppText variant="strong" aria-live="polite">
        {`${turn} in line for a ${entry.wantsPlace ? 'place' : 'desk'}`}
      </AppText>
      <AppText variant="caption" color="textSoft">
        {dotted(shortDate(entry.date), timeSpan(entry, site.timezone))}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {dotted(site.name, entry.origin === 'job' && 'Usual week')}
      </AppText>
    </Card>
  );
}
