import { useMemo } from 'react';
import { Callout } from '../common/Callout';
import { ListBody } from '../common/ScreenBody';
import { SectionTitle } from '../common/Section';
import { SpaceCard } from './SpaceCard';

const ALL_TAKEN = 'Nothing is free for all of that time. Try other hours or another day.';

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

export function SpaceResults({ search, header, empty, onPick }) {
  const { data } = search;
  const rows = useMemo(() => (data ? toRows(data) : []), [data]);
  const allTaken = rows.length > 0 && data.freeCount === 0;
  return (
    <ListBody
      query={search}
      items={rows}
      header={allTaken ? <Callout tone="warning" message={ALL_TAKEN} /> : header}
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
