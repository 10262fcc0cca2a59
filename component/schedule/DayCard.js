import { closedLine } from '@hereabouts/domain/closures';
import { likelySite } from '@hereabouts/domain/planRules';
import { workingHours } from '@hereabouts/domain/timeOffRules';
import { counted, dotted, hoursSpan, weekdayName } from '@hereabouts/domain/wording';
import { StyleSheet } from 'react-native-unistyles';
import { lookOfPlan } from '../../constants/planStatus';
import { timeOffLine } from '../../constants/timeOff';
import { useAccount, useSite } from '../../hooks/useAccount';
import { useFavouritesIn } from '../../hooks/usePeople';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { Shorthand } from '../common/Shorthand';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { FacePile } from '../people/FacePile';
import { DateBadge } from './DateBadge';

const keepHoursWhole = (line) => line.replace(' – ', '\u00A0–\u2060\u00A0');

function DayLink({ label, spoken, icon, color, onPress }) {
  return (
    <Touchable label={spoken} onPress={onPress} style={styles.link}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="tag" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

function deliveryOf({ waiting, refused }) {
  if (refused)
    return { label: `Not saved: ${refused.refusal.message}`, icon: 'alert-circle', tone: 'danger' };
  return waiting && { label: 'Waiting to send', icon: 'time-outline', tone: 'warning' };
}

export function DayCard({ plan, desk, isToday, onPress, onBook, onTimeOff }) {
  const account = useAccount();
  const site = useSite(plan.siteId);
  const favourites = useFavouritesIn(plan);
  const look = lookOfPlan(plan);
  const status = dotted(look.label, desk?.name);
  const working = plan.status !== 'off';
  const faces = working ? favourites : [];
  const lines = plan.timeOff.map(timeOffLine);
  if (working) lines.unshift(dotted(site?.name, hoursSpan(workingHours(plan))));
  const closed = working && closedLine(likelySite(account.sites, { ...account, plan }), plan.date);
  if (closed) lines.push(closed);
  if (lines.length === 0) lines.push('Not working');
  const delivery = deliveryOf(plan);
  const weekday = weekdayName(plan.date);

  return (
    <Card
      edge={look.tone}

      onPress={onPress}
      action={
        <Stack gap={0} style={styles.links}>
          {onBook && (
            <DayLink
              label="Book"
              spoken={`Book a desk for ${weekday}`}
              icon="desktop-outline"
              color="action"
              onPress={onBook}
            />
          )}
          <DayLink
            label="Time off"
            spoken={`Time off on ${weekday}`}
            icon="sunny-outline"
            color="textMuted"
            onPress={onTimeOff}
          />
        </Stack>
      }
    >
      <Row>
        <DateBadge date={plan.date} isToday={isToday} />
        <Stack fill gap={4}>
          <Row wrap gap={4} justify="space-between">
            <Tag {...look} label={status} />
            {faces.length > 0 && (
              <Shorthand spoken={`${counted(faces.length, 'favourite')} in`}>
                <FacePile people={faces} most={2} size={26} />
              </Shorthand>
            )}
          </Row>
          {lines.map((line) => (
            <AppText key={line} variant="caption" color="textSoft">
              {keepHoursWhole(line)}
            </AppText>
          ))}
          {Boolean(plan.note) && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {plan.note}
            </AppText>
          )}
          {delivery && (
            <Row gap={4}>
              <Icon name={delivery.icon} size={14} color={delivery.tone} />
              <AppText variant="tag" color={delivery.tone}>
                {delivery.label}
              </AppText>
            </Row>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  links: {
    marginVertical: 4,
    marginLeft: -6,
    marginRight: -5,
    paddingLeft: 7,
    borderLeftWidth: 1,
    borderLeftColor: theme.colors.border,
  },
  link: {
    minWidth: theme.target,
    minHeight: theme.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
