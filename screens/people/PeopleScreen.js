import { dateSpan } from '@hereabouts/domain/wording';
import { useRef, useState } from 'react';
import { Deferred } from '../../component/common/Deferred';
import { ListSwitch } from '../../component/common/ListSwitch';
import { Screen } from '../../component/common/Screen';
import { SearchBox } from '../../component/common/SearchBox';
import { ColleagueList } from '../../component/people/ColleagueList';
import { TeamGrid } from '../../component/people/TeamGrid';
import { WeekPager } from '../../component/schedule/WeekPager';
import { usePeopleSearch } from '../../hooks/usePeople';
import { useShownWeek } from '../../hooks/useShownWeek';
import { useLeadsOthers } from '../../hooks/useTimeOff';

const NO_FAVOURITES = {
  icon: 'star-outline',
  title: 'No favourites yet',
  message: 'Search people and tap the star to see their week here.',
};

const NO_TEAM = {
  icon: 'people-outline',
  title: "You're not in a team yet",
  message: 'Your workplace team can add you to one.',
};

const withCount = (label, { data, hasNextPage }) =>
  data?.items.length ? `${label} ${data.items.length}${hasNextPage ? '+' : ''}` : label;

export default function PeopleScreen() {
  const week = useShownWeek();
  const { from } = week;
  const searchBox = useRef(null);
  const [q, setQ] = useState('');
  const [tab, setTab] = useState('favourites');
  const favourites = usePeopleSearch({ scope: 'favourites', from });
  const team = usePeopleSearch({ scope: 'team', from });
  const tabs = [
    { value: 'favourites', label: withCount('Favourites', favourites) },
    { value: 'team', label: withCount('Team', team) },
    { value: null, label: 'Everyone' },
  ];
  // A search always looks through everyone.
  const scope = q ? null : tab;
  const showsGrid = useLeadsOthers() && scope === 'team' && team.data?.items.length > 0;

  return (
    <Screen
      eyebrow={dateSpan(from, week.to)}
      title="People"
      actions={<WeekPager week={week} />}
      controls={
        <>
          <SearchBox ref={searchBox} label="Search colleagues" onSearch={setQ} />
          {!q && <ListSwitch label="Whom to show" options={tabs} value={tab} onChange={setTab} />}
        </>
      }
    >
      <Deferred subject={`${scope} ${from}`}>
        {showsGrid ? (
          <TeamGrid team={team} week={week} />
        ) : (
          <ColleagueList
            key={scope}
            filter={{ q, scope, from }}
            today={week.today}
            empty={{
              ...(scope === 'team' ? NO_TEAM : NO_FAVOURITES),
              action: {
                label: 'Search people',
                icon: 'search',
                onPress: () => searchBox.current.focus(),
              },
            }}
          />
        )}
      </Deferred>
    </Screen>
  );
}
