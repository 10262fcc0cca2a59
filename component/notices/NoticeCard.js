import { HOUR, MINUTE, addDays, dateIn, timeIn } from '@hereabouts/domain/time';
import { dateAndTime } from '@hereabouts/domain/wording';
import { noticeLook } from '../../constants/notices';
import { useRunningLate } from '../../hooks/useBookings';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SideTile } from '../common/InfoRow';
import { Row, Stack } from '../common/Layout';
import { Tag } from '../common/Tag';

function ageOf(instant, now, timezone) {
  const age = now - new Date(instant);
  if (age < MINUTE) return 'Just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  const today = dateIn(now, timezone);
  const day = { [today]: 'Today', [addDays(today, -1)]: 'Yesterday' }[dateIn(instant, timezone)];
  return day ? `${day}, ${timeIn(instant, timezone)}` : dateAndTime(instant, timezone);
}

function LateButton({ notice }) {
  const { mutate, isPending } = useRunningLate();
  return (
    <Button
      label="Running late"
      icon="time-outline"
      kind="soft"
      compact
      busy={isPending}
      needsConnection
      onPress={() => mutate({ id: notice.bookingId, startAt: notice.lateFrom })}
    />
  );
}

export function NoticeCard({ notice, now, timezone, onPress }) {
  const { kind, title, body, createdAt, readAt, lateFrom } = notice;
  return (
    <Stack gap={6}>
      <Card
        edge={readAt ? 'border' : 'action'}

        onPress={onPress}
      >
        <Row align="flex-start">
          <SideTile {...noticeLook(kind)} />
          <Stack fill gap={3}>
            <AppText variant="control" color={readAt ? 'textSoft' : 'text'}>
              {title}
            </AppText>
            <AppText color="textSoft">{body}</AppText>
            <Row justify="space-between">
              <AppText variant="caption" color="textMuted">
                {ageOf(createdAt, now, timezone)}
              </AppText>
              {!readAt && <Tag label="New" tone="action" />}
            </Row>
          </Stack>
        </Row>
      </Card>
      {lateFrom && <LateButton notice={notice} />}
    </Stack>
  );
}
