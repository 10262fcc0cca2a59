import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { lookOfPlan } from '../../constants/planStatus';
import { useWhereabouts, weekdayOn } from '../../hooks/useWhereabouts';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

// A list reuses its rows, and most cells are the same for the next person.
const DayCell = memo(function DayCell({ date, icon, tone, isToday, lettered }) {
  return (
    <View style={styles.cell(tone, isToday)}>
      {lettered && (
        <AppText variant="tag" color={tone} maxFontSizeMultiplier={1.2}>
          {weekdayOn(date).name[0]}
        </AppText>
      )}
      <Icon name={icon} size={lettered ? 13 : 15} color={tone} />
    </View>
  );
});

/** A cell for each day's status. With `lettered`, each names its weekday. */
export function WeekStrip({ days, today, lettered }) {
  return (
    <Row gap={3} role="img" aria-label={useWhereabouts().spokenDays(days)}>
      {days.map((day) => {
        const { icon, tone } = lookOfPlan(day);
        const { date } = day;
        return <DayCell key={date} isToday={date === today} {...{ date, icon, tone, lettered }} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: (tone, isToday) => ({
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 30,
    borderWidth: 1.5,
    borderColor: theme.colors[isToday ? tone : `${tone}Soft`],
    borderRadius: 9,
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
}));
