import { hoursSpan } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { PLAN_STATUS } from '../../constants/planStatus';
import { WEEKDAYS, WORKING_WEEKDAYS } from '../../constants/weekdays';
import { useSite } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { MenuCard } from '../common/MenuCard';
import { ChipGroup } from '../common/OptionChip';
import { Shorthand } from '../common/Shorthand';
import { Tag } from '../common/Tag';
import { TitledSection } from '../common/TitledSection';
import { Touchable } from '../common/Touchable';
import { UsualDaySheet } from './UsualDaySheet';

const UNPLANNED = { label: 'Unplanned' };

function DayRow({ name, short, day, onPress }) {
  const site = useSite(day?.status === 'office' && day.siteId);
  const look = day ? PLAN_STATUS[day.status] : UNPLANNED;
  const details = day && day.status !== 'off' ? [site?.name, hoursSpan(day)].filter(Boolean) : [];
  return (
    <Touchable onPress={onPress}>
      <Row gap={8} style={styles.row}>
        <Shorthand spoken={`${name}s:`} style={styles.weekday}>
          <AppText variant="eyebrow" color="textMuted">
            {short}
          </AppText>
        </Shorthand>
        <Row fill wrap gap={4} justify="space-between">
          <Tag {...look} />
          <Stack gap={0} style={styles.details}>
            {details.map((line) => (
              <AppText key={line} variant="caption" color="textSoft">
                {line}
              </AppText>
            ))}
          </Stack>
        </Row>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}

/** The input for a usual week's days. `defaults` are the site and hours that a new day starts with. */
export function UsualDays({ value: days, defaults, onChange }) {
  const [editing, setEditing] = useState(null);
  const dayOn = (weekday) => days.find((day) => day.weekday === weekday);
  const inOffice = days.filter(({ status }) => status === 'office').map(({ weekday }) => weekday);
  const draftOf = (weekday) => ({ weekday, status: 'office', ...defaults, ...dayOn(weekday) });

  function setDay(weekday, day) {
    onChange([...days.filter((other) => other.weekday !== weekday), ...(day ? [day] : [])]);
    setEditing(null);
  }

  function chooseOfficeDays(chosen) {
    const { weekday } = WEEKDAYS.find(
      (each) => chosen.includes(each.weekday) !== inOffice.includes(each.weekday),
    );
    setDay(weekday, {
      ...draftOf(weekday),
      status: chosen.includes(weekday) ? 'office' : 'remote',
    });
  }

  return (
    <TitledSection title="Which days are you in?">
      <ChipGroup
        multiple
        label="Office days"
        options={WORKING_WEEKDAYS.map(({ weekday, short }) => ({ value: weekday, label: short }))}
        value={inOffice}
        onChange={chooseOfficeDays}
      />
      <MenuCard>
        {WEEKDAYS.map((each) => (
          <DayRow
            key={each.name}
            {...each}
            day={dayOn(each.weekday)}
            onPress={() => setEditing(each)}
          />
        ))}
      </MenuCard>
      {editing && (
        <UsualDaySheet
          name={editing.name}
          day={draftOf(editing.weekday)}
          onDone={(day) => setDay(editing.weekday, day)}
          onClose={() => setEditing(null)}
        />
      )}
    </TitledSection>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: theme.target, marginVertical: -7, paddingVertical: 4 },
  weekday: { minWidth: 36 },
  details: { maxWidth: '100%' },
}));
