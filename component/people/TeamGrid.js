import { dayOfMonth, firstName, shortWeekday, weekdayName } from '@hereabouts/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native-unistyles';
import { PLAN_STATUS } from '../../constants/planStatus';
import { useHeadCounts } from '../../hooks/usePeople';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Face } from '../common/Face';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { Loaded } from '../common/Placeholder';
import { ScrollBody } from '../common/ScreenBody';
import { Shorthand } from '../common/Shorthand';
import { Touchable } from '../common/Touchable';
import { WaitingApprovals } from '../timeOff/WaitingApprovals';
import { TeamDayLink } from './TeamDayLink';
import { WeekStrip } from './WeekStrip';

const GridText = (props) => (
  <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2} {...props} />
);

function GridRow({ heading, children }) {
  return (
    <Row gap={4}>
      <Row gap={5} style={styles.heading}>
        {heading}
      </Row>
      <Stack fill>{children}</Stack>
    </Row>
  );
}

function DayColumns({ days, spoken, children }) {
  return (
    <Row gap={3}>
      {days.map((day) => (
        <Stack
          key={day.date}
          fill
          gap={0}
          align="center"
          accessible
          role="img"
          aria-label={spoken(day)}
        >
          {children(day)}
        </Stack>
      ))}
    </Row>
  );
}

function HeadCounts({ days, today }) {
  return (
    <Stack gap={8} style={styles.counts}>
      <GridRow>
        <DayColumns days={days} spoken={({ date }) => weekdayName(date)}>
          {({ date }) => (
            <>
              <GridText variant="tag" color={date === today ? 'action' : 'textMuted'}>
                {shortWeekday(date)[0]}
              </GridText>
              <GridText variant="strong" color={date === today ? 'action' : 'text'}>
                {dayOfMonth(date)}
              </GridText>
            </>
          )}
        </DayColumns>
      </GridRow>
      {Object.entries(PLAN_STATUS).map(([status, { label, icon, tone }]) => (
        <GridRow
          key={status}
          heading={
            <>
              <Icon name={icon} size={15} color={tone} />
              <GridText color={tone}>{label}</GridText>
            </>
          }
        >
          <DayColumns
            days={days}
            spoken={(day) => `${label} on ${weekdayName(day.date)}: ${day[status]}`}
          >
            {(day) => (
              <GridText color={day[status] ? tone : 'textMuted'}>{day[status] || '–'}</GridText>
            )}
          </DayColumns>
        </GridRow>
      ))}
    </Stack>
  );
}

function Member({ person, week }) {
  const navigation = useNavigation();
  const zone = person.days.find(({ date }) => date === week.today)?.zone;
  return (
    <Touchable
      onPress={() => navigation.navigate('Colleague', { id: person.id, date: week.from })}
      style={styles.member}
    >
      <GridRow
        heading={
          <>
            <Face person={person} size={30} />
            <Stack fill gap={0}>
              <Shorthand spoken={person.name}>
                <GridText>{firstName(person.name)}</GridText>
              </Shorthand>
              {Boolean(zone) && (
                <GridText variant="caption" color="textMuted">
                  {zone}
                </GridText>
              )}
            </Stack>
          </>
        }
      >
        <WeekStrip days={person.days} today={week.today} />
      </GridRow>
    </Touchable>
  );
}

/** A lead's view: each day's head counts over a row for each member. `team` is their query. */
export function TeamGrid({ team, week }) {
  return (
    <ScrollBody>
      <WaitingApprovals />
      <TeamDayLink />
      <Loaded query={useHeadCounts(week.from)}>
        {({ days }) => (
          <Card gap={0}>
            <HeadCounts days={days} today={week.today} />
            {team.data.items.map((person) => (
              <Member key={person.id} person={person} week={week} />
            ))}
          </Card>
        )}
      </Loaded>
      {team.hasNextPage && (
        <Button
          label="Show more of the team"
          kind="soft"
          busy={team.isFetchingNextPage}
          onPress={team.fetchNextPage}
        />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { width: '31%' },
  counts: {
    marginBottom: 6,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
  },
  member: { minHeight: theme.target, justifyContent: 'center' },
}));
