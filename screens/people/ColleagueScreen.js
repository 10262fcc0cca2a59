import { dateSpan } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { Card } from '../../component/common/Card';
import { Face } from '../../component/common/Face';
import { InfoRow } from '../../component/common/InfoRow';
import { Stack } from '../../component/common/Layout';
import { Loaded } from '../../component/common/Placeholder';
import { Heading, Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { ColleagueDay } from '../../component/people/ColleagueDay';
import { FavouriteStar } from '../../component/people/FavouriteStar';
import { DayEditor } from '../../component/schedule/DayEditor';
import { WeekPager } from '../../component/schedule/WeekPager';
import { useAccount } from '../../hooks/useAccount';
import { useWeekPlans } from '../../hooks/useDayPlans';
import { useColleague } from '../../hooks/usePeople';
import { useShownWeek } from '../../hooks/useShownWeek';
import { linkedDate } from '../../utils/linkedDate';

export default function ColleagueScreen({ route }) {
  const { id } = route.params;
  const week = useShownWeek(linkedDate(route));
  const query = useColleague(id, week.from);
  const isSelf = useAccount().user.id === id;
  const ownPlans = useWeekPlans(week.from).data?.items;
  const ownPlanOn = (day) => ownPlans?.find(({ date }) => date === day.date);
  const [joining, setJoining] = useState(null);

  return (
    <Screen back title={isSelf ? 'What colleagues see' : 'Colleague'}>
      <ScrollBody>
        <Loaded query={query}>
          {(person) => (
            <>
              <Card action={<FavouriteStar person={person} />}>
                <InfoRow
                  leading={<Face person={person} size={60} />}
                  title={person.name}
                  caption={person.teamName}
                />
              </Card>
              <Heading
                variant="section"
                title={dateSpan(week.from, week.to)}
                actions={<WeekPager week={week} />}
              />
              <Stack gap={8}>
                {person.days.map((day) => (
                  <ColleagueDay
                    key={day.date}
                    day={day}
                    ownPlan={!isSelf && ownPlanOn(day)}
                    today={week.today}
                    onJoin={() =>
                      setJoining({
                        plan: ownPlanOn(day),
                        proposal: { status: 'office', siteId: day.siteId },
                      })
                    }
                  />
                ))}
              </Stack>
            </>
          )}
        </Loaded>
      </ScrollBody>
      {joining && <DayEditor {...joining} onClose={() => setJoining(null)} />}
    </Screen>
  );
}
