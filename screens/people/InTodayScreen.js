import { useState } from 'react';
import { Screen } from '../../component/common/Screen';
import { SearchBox } from '../../component/common/SearchBox';
import { Select } from '../../component/common/Select';
import { ColleagueList } from '../../component/people/ColleagueList';
import { useAccount } from '../../hooks/useAccount';
import { useTodayDate } from '../../hooks/useToday';

const NOBODY_IN = {
  icon: 'business-outline',
  title: 'No colleagues are in today',
  message: 'People show here once they plan an office day.',
};

export default function InTodayScreen() {
  const { sites, user } = useAccount();
  const date = useTodayDate();
  const [q, setQ] = useState('');
  const [siteId, setSiteId] = useState(null);
  const options = [
    { value: null, label: 'All sites' },
    ...sites.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Screen
      back
      title="In today"
      controls={
        <>
          <SearchBox label="Search who is in" onSearch={setQ} />
          {sites.length > 1 && (
            <Select onPage label="Site" options={options} value={siteId} onChange={setSiteId} />
          )}
        </>
      }
    >
      <ColleagueList
        key={siteId}
        filter={{ q, siteId, date }}
        today={date}
        exceptId={user.id}
        empty={NOBODY_IN}
      />
    </Screen>
  );
}
