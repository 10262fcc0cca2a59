import { dayOfMonth, longDate, shortWeekday } from '@hereabouts/domain/wording';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { isLargeText } from '../../styles/largeText';
import { AppText } from '../common/AppText';
import { Stack } from '../common/Layout';
import { Shorthand } from '../common/Shorthand';

/** A date beside what happens on it. With `today`, that day stands out and earlier ones step back. */
export function DatedRow({ date, today, trailing, children }) {
  const isToday = date === today;
  const calm = date < today ? 'textMuted' : 'text';
  return (
    <View style={styles.row}>
      <Shorthand spoken={`${longDate(date)}:`} style={styles.date}>
        <AppText variant="eyebrow" color={isToday ? 'action' : 'textMuted'}>
          {shortWeekday(date)}
        </AppText>
        <AppText variant="subtitle" color={isToday ? 'action' : calm} maxFontSizeMultiplier={1.5}>
          {dayOfMonth(date)}
        </AppText>
      </Shorthand>
      <Stack fill gap={4}>
        {children}
      </Stack>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: {
    flexDirection: 'row',
    flexWrap: isLargeText(runtime) ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: 12,
    minHeight: theme.target,
  },
  date: {
    flexDirection: isLargeText(runtime) ? 'row' : 'column',
    minWidth: isLargeText(runtime) ? '100%' : 36,
    alignItems: 'center',
    columnGap: 8,
    rowGap: 1,
  },
}));
