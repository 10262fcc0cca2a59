import { likelySite } from '@hereabouts/domain/planRules';
import { MINUTE, timeIn } from '@hereabouts/domain/time';
import { firstName, longDate } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { Deferred } from '../../component/common/Deferred';
import { Face } from '../../component/common/Face';
import { Loaded } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { Shorthand } from '../../component/common/Shorthand';
import { Touchable } from '../../component/common/Touchable';
import { Bell } from '../../component/notices/Bell';
import { DayEditor } from '../../component/schedule/DayEditor';
import { RefusedEdits } from '../../component/schedule/RefusedEdit';
import { WaitingApprovals } from '../../component/timeOff/WaitingApprovals';
import { ColleaguesIn } from '../../component/today/ColleaguesIn';
import { RenewSignIn } from '../../component/today/RenewSignIn';
import { StatusHero } from '../../component/today/StatusHero';
import { SuggestedDesks } from '../../component/today/SuggestedDesks';
import { TodaysBookings } from '../../component/today/TodaysBookings';
import { useAccount } from '../../hooks/useAccount';
import { useLiveToday } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useToday, useTodayDate } from '../../hooks/useToday';

const LONGEST_GREETED_NAME = 12;

function partOfDay(time) {
  if (time < '12:00') return 'Morning';
  return time < '18:00' ? 'Afternoon' : 'Evening';
}

/** A name that would be cut short is better left out. */
const greeting = (time, name) =>
  name.length > LONGEST_GREETED_NAME
    ? `Good ${partOfDay(time).toLowerCase()}`
    : `${partOfDay(time)}, ${name}`;

export default function TodayScreen({ navigation }) {
  const account = useAccount();
  const query = useToday({ refetchInterval: MINUTE });
  useLiveToday(query.data);
  const [editing, setEditing] = useState(null);
  const { timezone } = likelySite(account.sites, { ...account, plan: query.data?.plan });

  return (
    <Screen
      eyebrow={longDate(useTodayDate())}
      title={greeting(timeIn(useNow(), timezone), firstName(account.user.name))}
      actions={
        <>
          <Bell unread={query.data?.unreadNotices} />
          <Touchable onPress={() => navigation.navigate('Settings')}>
            <Shorthand spoken="Settings">
              <Face person={account.user} />
            </Shorthand>
          </Touchable>
        </>
      }
    >
      <Deferred>
        <ScrollBody>
          <RenewSignIn />
          <Loaded query={query}>
            {(today) => (
              <>
                <RefusedEdits />
                <StatusHero plan={today.plan} onEdit={() => setEditing(today.plan)} />
                <WaitingApprovals />
                <TodaysBookings today={today} />
                <ColleaguesIn today={today} />
                <SuggestedDesks today={today} />
              </>
            )}
          </Loaded>
        </ScrollBody>
      </Deferred>
      {editing && <DayEditor plan={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
