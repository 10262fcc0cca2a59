import { dateSpan } from '@hereabouts/domain/wording';
import { Fragment, useState } from 'react';
import { Deferred } from '../../component/common/Deferred';
import { Stack } from '../../component/common/Layout';
import { OptionChip } from '../../component/common/OptionChip';
import { Loaded } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { SideScroll } from '../../component/common/SideScroll';
import { DayCard } from '../../component/schedule/DayCard';
import { DayEditor } from '../../component/schedule/DayEditor';
import { PastDaySheet } from '../../component/schedule/PastDaySheet';
import { WeekPager } from '../../component/schedule/WeekPager';
import { PausedNote } from '../../component/usualWeek/PausedNote';
import { WaitingCard } from '../../component/waitlist/WaitingCard';
import { timeOffLink } from '../../constants/timeOff';
import { useWeekPlans } from '../../hooks/useDayPlans';
import { useDeskNeed } from '../../hooks/useDeskNeed';
import { useShownWeek } from '../../hooks/useShownWeek';
import { useLeadsOthers, useWaitingCount } from '../../hooks/useTimeOff';
import { useWaiting } from '../../hooks/useWaitlist';
import { linkedDate } from '../../utils/linkedDate';

function Week({ navigation, firstShown }) {
  const week = useShownWeek(firstShown);
  const [opened, setOpened] = useState(null);
  const plans = useWeekPlans(week.from);
  const { deskFor, needsDesk } = useDeskNeed();
  const approves = useLeadsOthers();
  const waiting = useWaitingCount();
  const inLine = useWaiting();
  const entryOn = (plan) => inLine.find(({ date }) => date === plan.date);
  const close = () => setOpened(null);

  function openTimeOff(plan) {
    close();
    navigation.navigate('TimeOff', timeOffLink(plan));
  }

  return (
    <Screen
      eyebrow={dateSpan(week.from, week.to)}
      title="Your week"
      actions={<WeekPager week={week} />}
    >
      <Deferred subject={week.from}>
        <ScrollBody>
          <SideScroll gap={8}>
            {!week.isCurrent && (
              <OptionChip label="This week" icon="today-outline" onPress={week.reset} />
            )}
            <OptionChip
              label="Time off"
              icon="airplane-outline"
              onPress={() => navigation.navigate('TimeOff')}
            />
            <OptionChip
              label="Usual week"
              icon="repeat"
              onPress={() => navigation.navigate('UsualWeek')}
            />
            {approves && (
              <OptionChip
                label={waiting ? `Approvals ${waiting}` : 'Approvals'}
                icon="checkmark-done"
                onPress={() => navigation.navigate('Approvals')}
              />
            )}
          </SideScroll>
          <PausedNote />
          <Loaded query={plans}>
            {({ items }) => (
              <Stack gap={8}>
                {items.map((plan) => (
                  <Fragment key={plan.date}>
                    <DayCard
                      plan={plan}
                      desk={deskFor(plan)}
                      today={week.today}
                      onPress={() => setOpened(plan)}
                      onBook={
                        needsDesk(plan) &&
                        !entryOn(plan) &&
                        (() => navigation.navigate('Book', { date: plan.date }))
                      }
                      onTimeOff={() => openTimeOff(plan)}
                    />
                    {entryOn(plan) && <WaitingCard entry={entryOn(plan)} />}
                  </Fragment>
                ))}
              </Stack>
            )}
          </Loaded>
        </ScrollBody>
      </Deferred>
      {opened &&
        (opened.date < week.today ? (
          <PastDaySheet plan={opened} onTimeOff={() => openTimeOff(opened)} onClose={close} />
        ) : (
          <DayEditor key={opened.date} plan={opened} onClose={close} />
        ))}
    </Screen>
  );
}

export default function ScheduleScreen({ navigation, route }) {
  const date = linkedDate(route);
  return <Week key={date} navigation={navigation} firstShown={date} />;
}
