import { dayOfMonth, longDate, shortWeekday } from '@hereabouts/domain/wording';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../common/AppText';
import { Shorthand } from '../common/Shorthand';

/** With `today`, that day stands out and earlier ones step back. */
export function DateBadge({ date, today }) {
  const isToday = date === today;
  const calm = date < today ? 'textMuted' : 'text';
  return (
    <Shorthand spoken={`${longDate(date)}:`} style={styles.badge}>
      <AppText variant="eyebrow" color={isToday ? 'action' : 'textMuted'}>
        {shortWeekday(date)}
      </AppText>
      <AppText variant="subtitle" color={isToday ? 'action' : calm}>
        {dayOfMonth(date)}
      </AppText>
    </Shorthand>
  );
}

const styles = StyleSheet.create({ badge: { minWidth: 36, gap: 1, alignItems: 'center' } });
