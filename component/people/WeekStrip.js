import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, useDeferredValue } from 'react';
import { Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { lookOfPlan } from '../../constants/planStatus';
import { useWhereabouts, weekdayOn } from '../../hooks/useWhereabouts';
import { PlainView } from '../common/PlainView';

const STRIP = { flexDirection: 'row', gap: 3, minHeight: 30 };
const SOMEONE_ELSES = { opacity: 0 };
const THIN_SPACE = '\u202F';

// A list reuses its rows, and most cells are the same for the next person. Each is one text, whose
// icon takes its colour: seven views with two texts each would be most of a row's cost.
const DayCell = memo(function DayCell({ date, icon, tone, isToday, lettered }) {
  return (
    <Text maxFontSizeMultiplier={1.2} style={styles.cell(tone, isToday)}>
      {lettered && weekdayOn(date).name[0] + THIN_SPACE}
      <Ionicons name={icon} size={lettered ? 12 : 15} />
    </Text>
  );
});

/** A cell for each day's status. With `lettered`, each names its weekday. */
export function WeekStrip({ days, today, lettered }) {
  // The cells follow their row, which a list places while it is still out of sight.
  const drawn = useDeferredValue(days, []);
  return (
    <PlainView
      accessible
      role="img"
      aria-label={useWhereabouts().spokenDays(days)}
      style={[STRIP, drawn !== days && SOMEONE_ELSES]}
    >
      {drawn.map((day) => {
        const { icon, tone } = lookOfPlan(day);
        const { date } = day;
        return <DayCell key={date} isToday={date === today} {...{ date, icon, tone, lettered }} />;
      })}
    </PlainView>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: (tone, isToday) => ({
    ...theme.type.tag,
    flex: 1,
    paddingVertical: 5,
    textAlign: 'center',
    color: theme.colors[tone],
    borderWidth: 1.5,
    borderColor: theme.colors[isToday ? tone : `${tone}Soft`],
    borderRadius: 9,
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
}));
