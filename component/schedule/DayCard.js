import { closedLine } from '@hereabouts/domain/closures';
import { likelySite } from '@hereabouts/domain/planRules';
import { counted, dotted, weekdayName } from '@hereabouts/domain/wording';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { lookOfPlan } from '../../constants/planStatus';
import { useAccount, useSite } from '../../hooks/useAccount';
import { useFavouritesIn } from '../../hooks/usePeople';
import { isLargeText } from '../../styles/largeText';
import { planLines } from '../../utils/planLines';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Shorthand } from '../common/Shorthand';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { FacePile } from '../people/FacePile';
import { DatedRow } from './DatedRow';

function DayLinks({ weekday, onBook, onTimeOff }) {
  return (
    <View style={styles.links}>
      {onBook && (
        <Touchable label={`Book a desk for ${weekday}`} onPress={onBook} style={styles.link}>
          <AppText variant="label" color="action" maxFontSizeMultiplier={1.3}>
            Book
          </AppText>
        </Touchable>
      )}
      <Touchable label={`Time off on ${weekday}`} onPress={onTimeOff} style={styles.link}>
        <Icon name="airplane-outline" size={18} color="textMuted" />
      </Touchable>
    </View>
  );
}

function deliveryOf({ waiting, refused }) {
  if (refused)
    return { label: `Not saved: ${refused.refusal.message}`, icon: 'alert-circle', tone: 'danger' };
  return waiting && { label: 'Waiting to send', icon: 'time-outline', tone: 'warning' };
}

export function DayCard({ plan, desk, today, onPress, onBook, onTimeOff }) {
  const account = useAccount();
  const favourites = useFavouritesIn(plan);
  const look = lookOfPlan(plan);
  const willWork = plan.status !== 'off' && plan.date >= today;
  const lines = planLines(plan, useSite(plan.siteId));
  const closed = willWork && closedLine(likelySite(account.sites, { ...account, plan }), plan.date);
  if (closed) lines.push(closed);
  const delivery = deliveryOf(plan);
  return (
    <Card
      edge={look.tone}
      onPress={onPress}
      action={<DayLinks weekday={weekdayName(plan.date)} onBook={onBook} onTimeOff={onTimeOff} />}
    >
      <DatedRow date={plan.date} today={today}>
        <Row wrap gap={6}>
          <Tag {...look} label={dotted(look.label, desk?.name)} />
          {willWork && favourites.length > 0 && (
            <Shorthand spoken={`${counted(favourites.length, 'favourite')} in`}>
              <FacePile people={favourites} most={3} size={26} />
            </Shorthand>
          )}
        </Row>
        {lines.map((line) => (
          <AppText key={line} variant="caption" color="textSoft">
            {line}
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
      </DatedRow>
    </Card>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  // The links bring their own padding, so they take the card's.
  links: {
    flexDirection: isLargeText(runtime) ? 'column' : 'row',
    marginLeft: -15,
    marginRight: isLargeText(runtime) ? -4 : -10,
  },
  link: {
    minWidth: theme.target,
    minHeight: theme.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
