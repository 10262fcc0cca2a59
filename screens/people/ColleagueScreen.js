import { dateSpan, listed, shortWeekday } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { Hero } from '../../component/common/Hero';
import { Stack } from '../../component/common/Layout';
import { Loaded } from '../../component/common/Placeholder';
import { Heading, Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { ColleagueDay } from '../../component/people/ColleagueDay';
import { FavouriteStar } from '../../component/people/FavouriteStar';
import { PersonHeading } from '../../component/people/PersonHeading';
import { DayEditor } from '../../component/schedule/DayEditor';
import { WeekPager } from '../../component/schedule/WeekPager';
import { useAccount } from '../../hooks/useAccount';
import { useWeekPlans } from '../../hooks/useDayPlans';
import { useColleague } from '../../hooks/usePeople';
import { useShownWeek } from '../../hooks/useShownWeek';
import { linkedDate } from '../../utils/linkedDate';

function officeDays({ days }) {
  const weekdays = days
    .filter(({ status }) => status === 'office')
    .map(({ date }) => shortWeekday(date));
  return weekdays.length > 0 ? `In the office on ${listed(weekdays)}` : 'No office days planned';
}

export default function ColleagueScreen({ route }) {
  const { id } = route.params;
  const week = useShownWeek(linkedDate(route));
  const query = useColleague(id, week.from);
  const isSelf = useAccount().user.id === id;
  const ownPlans = useWeekPlans(week.from).data?.items;
  const ownPlanOn = (day) => ownPlans?.find(({ date }) => date === day.date);
  const [joining, setJoining] = useState(null);

  return (
    <Screen
      back
      title={isSelf ? 'What colleagues see' : 'Colleague'}
      actions={!isSelf && query.data && <FavouriteStar person={query.data} />}
    >
      <ScrollBody>
        <Loaded query={query}>
          {(person) => (
            <>
              <Hero>
                <PersonHeading
                  person={person}
                  eyebrow={person.teamName}
                  caption={officeDays(person)}
                />
              </Hero>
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
