import { addDays, datesBetween, daysBetween } from '@hereabouts/domain/time';
import { dayOfMonth, longDate, shortWeekday } from '@hereabouts/domain/wording';
import { View, useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDevice } from '../../context/DeviceContext';
import { chooseByArrows, tabIndexInGroup } from '../../utils/arrowKeys';
import { memoPressable } from '../../utils/memoPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

// On a narrower phone five days would each be too small to tap.
const FITS_FIVE_DAYS = 360;

const Day = memoPressable(function Day({ date, today, selected, onPress }) {
  return (
    <Touchable
      role="radio"
      label={longDate(date)}
      aria-checked={selected}
      tabIndex={tabIndexInGroup(selected)}
      onPress={onPress}
      style={[styles.tile(selected), styles.day]}
    >
      <AppText
        variant="tag"
        color={selected ? 'onHeroSoft' : 'textMuted'}
        maxFontSizeMultiplier={1.2}
      >
        {date === today ? 'Today' : shortWeekday(date)}
      </AppText>
      <AppText variant="section" color={selected ? 'onHero' : 'text'} maxFontSizeMultiplier={1.3}>
        {dayOfMonth(date)}
      </AppText>
    </Touchable>
  );
});

/** The next few days, or those around a later choice, and a calendar for any other. */
export function DateStrip({ today, value, onChange }) {
  const { Picker } = useDevice();
  const shown = useWindowDimensions().width < FITS_FIVE_DAYS ? 4 : 5;
  const first = daysBetween(today, value) < shown ? today : addDays(value, -2);
  return (
    <Row gap={6}>
      <Row fill gap={6} role="radiogroup" aria-label="Day" onKeyDown={chooseByArrows}>
        {datesBetween(first, addDays(first, shown - 1)).map((date) => (
          <Day
            key={date}
            date={date}
            today={today}
            selected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </Row>
      <Picker mode="date" label="Another date" value={value} minimum={today} onChange={onChange}>
        <View style={[styles.tile(false), styles.calendar]}>
          <Icon name="calendar-outline" size={22} color="action" />
        </View>
      </Picker>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (selected) => ({
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: selected ? theme.colors.heroFrom : theme.colors.border,
    borderRadius: theme.radius.control,
    backgroundColor: selected ? theme.colors.heroFrom : theme.colors.surface,
  }),
  day: { flex: 1 },
  calendar: { width: 48 },
}));
