import {
  dayOfMonth,
  dotted,
  hoursSpan,
  longDate,
  shortWeekday,
  weekdayName,
} from '@hereabouts/domain/wording';
import { StyleSheet } from 'react-native-unistyles';
import { lookOfPlan } from '../../constants/planStatus';
import { useSite } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { Tag } from '../common/Tag';

export function DayCard({ plan, desk, isToday, onPress, onBook }) {
  const site = useSite(plan.siteId);
  const look = lookOfPlan(plan);
  const status = dotted(look.label, desk?.name);
  const details = plan.status === 'off' ? 'Not working' : dotted(site?.name, hoursSpan(plan));

  return (
    <Card
      edge={look.tone}
      label={`${longDate(plan.date)}: ${status}, ${details}`}
      onPress={onPress}
      action={
        onBook && (
          <Button
            label="Book"
            spoken={`Book a desk for ${weekdayName(plan.date)}`}
            kind="link"
            compact
            onPress={onBook}
          />
        )
      }
    >
      <Row>
        <Stack gap={1} align="center" style={styles.date}>
          <AppText variant="eyebrow" color={isToday ? 'action' : 'textMuted'}>
            {shortWeekday(plan.date)}
          </AppText>
          <AppText variant="subtitle" color={isToday ? 'action' : 'text'}>
            {dayOfMonth(plan.date)}
          </AppText>
        </Stack>
        <Stack fill gap={4} align="flex-start">
          <Tag {...look} label={status} />
          <AppText variant="caption" color="textSoft">
            {details}
          </AppText>
          {plan.note && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {plan.note}
            </AppText>
          )}
        </Stack>
        {!onBook && <Icon name="chevron-forward" size={18} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ date: { minWidth: 36 } });
