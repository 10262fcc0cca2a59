import { addDays, weekOf } from '@hereabouts/domain/time';
import { dateSpan } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { IconButton } from '../../component/common/Button';
import { Chip } from '../../component/common/Chip';
import { Row, Stack } from '../../component/common/Layout';
import { Loaded } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { DayCard } from '../../component/schedule/DayCard';
import { DayEditor } from '../../component/schedule/DayEditor';
import { useWeekPlans } from '../../hooks/useDayPlans';
import { useDeskNeed } from '../../hooks/useDeskNeed';
import { useTodayDate } from '../../hooks/useToday';

export default function ScheduleScreen({ navigation }) {
  const today = useTodayDate();
  const [weeksAhead, setWeeksAhead] = useState(0);
  const [editing, setEditing] = useState(null);
  const { from, to } = weekOf(addDays(today, weeksAhead * 7));
  const week = useWeekPlans(from);
  const { deskFor, needsDesk } = useDeskNeed();

  return (
    <Screen
      eyebrow={dateSpan(from, to)}
      title="Your week"
      actions={
        <>
          <IconButton
            label="Previous week"
            icon="chevron-back"
            onPress={() => setWeeksAhead(weeksAhead - 1)}
          />
          <IconButton
            label="Next week"
            icon="chevron-forward"
            onPress={() => setWeeksAhead(weeksAhead + 1)}
          />
        </>
      }
    >
      <ScrollBody>
        {weeksAhead !== 0 && (
          <Row wrap gap={8}>
            <Chip label="This week" icon="today-outline" onPress={() => setWeeksAhead(0)} />
          </Row>
        )}
        <Loaded query={week}>
          {({ items }) => (
            <Stack gap={8}>
              {items.map((plan) => (
                <DayCard
                  key={plan.date}
                  plan={plan}
                  desk={deskFor(plan)}
                  isToday={plan.date === today}
                  onPress={() => setEditing(plan)}
                  onBook={
                    needsDesk(plan) && (() => navigation.navigate('Book', { date: plan.date }))
                  }
                />
              ))}
            </Stack>
          )}
        </Loaded>
      </ScrollBody>
      {editing && <DayEditor key={editing.date} plan={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
