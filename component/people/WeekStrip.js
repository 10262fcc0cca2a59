import { shortWeekday } from '@hereabouts/domain/wording';
import { StyleSheet } from 'react-native-unistyles';
import { lookOfPlan } from '../../constants/planStatus';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

/** A cell for each day's status. With `lettered`, each names its weekday. */
export function WeekStrip({ days, today, lettered }) {
  return (
    <Row gap={3} aria-hidden>
      {days.map((day) => {
        const { icon, tone } = lookOfPlan(day);
        return (
          <Row
            key={day.date}
            fill
            gap={2}
            justify="center"
            style={styles.cell(tone, day.date === today)}
          >
            {lettered && (
              <AppText variant="tag" color={tone} maxFontSizeMultiplier={1.2}>
                {shortWeekday(day.date)[0]}
              </AppText>
            )}
            <Icon name={icon} size={lettered ? 13 : 15} color={tone} />
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: (tone, isToday) => ({
    minHeight: 30,
    borderWidth: 1.5,
    borderColor: theme.colors[isToday ? tone : `${tone}Soft`],
    borderRadius: 9,
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
}));
