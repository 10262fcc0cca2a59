import { isOnLeave } from '@hereabouts/domain/planRules';
import { weekdayName } from '@hereabouts/domain/wording';
import { lookOfPlan } from '../../constants/planStatus';
import { useWhereabouts } from '../../hooks/useWhereabouts';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { DatedRow } from '../schedule/DatedRow';

/** One day of a colleague's, held against the viewer's `ownPlan` for it. */
export function ColleagueDay({ day, ownPlan, today, onJoin }) {
  const { placeOn } = useWhereabouts();
  const look = lookOfPlan(day);
  const inOffice = day.status === 'office';
  const canMeet = inOffice && ownPlan && day.date >= today && !isOnLeave(ownPlan);
  const together = canMeet && ownPlan.siteId === day.siteId;
  return (
    <Card
      stacks
      edge={look.tone}
      action={
        canMeet &&
        !together && (
          <Button
            label="Join"
            spoken={`Join on ${weekdayName(day.date)}`}
            kind="soft"
            compact
            onPress={onJoin}
          />
        )
      }
    >
      <DatedRow date={day.date} today={today}>
        <Row wrap gap={6}>
          <Tag {...look} />
          {together && <Tag label="You're in too" icon="people" tone="accent" />}
        </Row>
        {inOffice && (
          <AppText variant="caption" color="textSoft">
            {placeOn(day)}
          </AppText>
        )}
      </DatedRow>
    </Card>
  );
}
