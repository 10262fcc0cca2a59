import { useMemo } from 'react';
import { ListBody } from '../common/ScreenBody';
import { SectionTitle } from '../common/TitledSection';
import { AllTaken } from '../waitlist/AllTaken';
import { SpaceCard } from './SpaceCard';

const group = (heading, spaces) => (spaces.length > 0 ? [{ id: heading, heading }, ...spaces] : []);

function toRows({ items, suggestions }) {
  const isSuggested = (space) => suggestions.some(({ id }) => id === space.id);
  return [
    ...group('Suggested', suggestions),
    ...group(
      'Also free',
      items.filter((space) => space.available && !isSuggested(space)),
    ),
    ...group(
      'Not available',
      items.filter((space) => !space.available),
    ),
  ];
}

/** With `wanted`, the site and range that were searched, it can offer the waitlist. */
export function SpaceResults({ search, wanted, header, empty, onPick }) {
  const { data } = search;
  const rows = useMemo(() => (data ? toRows(data) : []), [data]);
  const allTaken = rows.length > 0 && data.freeCount === 0;
  return (
    <ListBody
      query={search}
      items={rows}
      header={
        <>
          {header}
          {allTaken && <AllTaken results={data} wanted={wanted} />}
        </>
      }
      empty={empty}
      getItemType={(row) => (row.heading ? 'heading' : 'space')}
      renderItem={(row) =>
        row.heading ? (
          <SectionTitle title={row.heading} />
        ) : (
          <SpaceCard space={row} onPress={() => onPick(row)} />
        )
      }
    />
  );
}
