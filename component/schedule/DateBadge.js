import { dayOfMonth, shortWeekday } from '@hereabouts/domain/wording';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../common/AppText';
import { Stack } from '../common/Layout';

export function DateBadge({ date, isToday }) {
  return (
    <Stack gap={1} align="center" style={styles.badge}>
      <AppText variant="eyebrow" color={isToday ? 'action' : 'textMuted'}>
        {shortWeekday(date)}
      </AppText>
      <AppText variant="subtitle" color={isToday ? 'action' : 'text'}>
        {dayOfMonth(date)}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ badge: { minWidth: 36 } });
