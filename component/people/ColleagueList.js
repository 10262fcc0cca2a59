import { useCallback } from 'react';
import { usePeopleSearch } from '../../hooks/usePeople';
import { Placeholder } from '../common/Placeholder';
import { ListBody } from '../common/ScreenBody';
import { ColleagueCard } from './ColleagueCard';

/** `empty` holds the placeholder's props for when there is nobody, and no search to blame. */
export function ColleagueList({ filter, today, exceptId, empty }) {
  const query = usePeopleSearch(filter);
  const renderCard = useCallback(
    (person) => <ColleagueCard person={person} today={today} />,
    [today],
  );
  const noMatch = {
    icon: 'search',
    title: `Nobody here matches “${filter.q}”`,
    message: 'Check the spelling, or try part of the name.',
  };
  return (
    <ListBody
      // New results start at the top.
      key={filter.q}
      query={query}
      items={query.data?.items.filter(({ id }) => id !== exceptId)}
      empty={!query.isPlaceholderData && <Placeholder {...(filter.q ? noMatch : empty)} />}
      renderItem={renderCard}
    />
  );
}
