import { dotted, featureLabel, spaceTitle } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { Button } from '../../../component/common/Button';
import { Stack } from '../../../component/common/Layout';
import { Placeholder } from '../../../component/common/Placeholder';
import { SearchBox } from '../../../component/common/SearchBox';
import { Tag } from '../../../component/common/Tag';
import { SPACE_TYPE } from '../../../constants/booking';
import { PAGE_SIZE } from '../../hooks/useTable';
import { Pager } from '../common/DataTable';
import { Table } from '../common/Table';
import { TwoLines } from '../common/TwoLines';
import { standingOf } from './standing';

function Tick({ label, spaces, selection }) {
  const { colors, dark, target } = useUnistyles().theme;
  return (
    <label style={{ display: 'flex', alignItems: 'center', flex: 1, height: target }}>
      <input
        type="checkbox"
        aria-label={label}
        checked={spaces.length > 0 && spaces.every(selection.has)}
        onChange={() => selection.toggle(spaces)}
        style={{
          width: 18,
          height: 18,
          accentColor: colors.fill,
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
    </label>
  );
}

export const nameColumn = (selection) => ({
  title: 'Name',
  flex: 1.2,
  cell: (space) => (
    <Stack fill align="flex-start">
      <Button
        label={space.name}
        spoken={`Edit ${spaceTitle(space)}`}
        kind="link"
        compact
        onPress={() => selection.choose([space])}
      />
    </Stack>
  ),
});

export const STATUS_COLUMN = {
  title: 'Status',
  width: 108,
  cell: (space) => <Tag {...standingOf(space)} />,
};

function describe(spaces) {
  const names = new Map(spaces.map(({ id, name }) => [id, name]));
  return spaces.map((space) => ({
    ...space,
    kind: dotted(
      SPACE_TYPE[space.type].label,
      space.type === 'room' && `seats ${space.capacity}`,
      space.assignee?.name,
    ),
    blockName: names.get(space.blockId),
    featureList: space.features.map(featureLabel).join(', '),
  }));
}

function holdsWords(row, q) {
  const all = dotted(
    row.name,
    row.kind,
    row.zone,
    row.blockName,
    row.featureList,
    standingOf(row).label,
  );
  return q
    .toLowerCase()
    .split(' ')
    .every((word) => all.toLowerCase().includes(word));
}

export function SpaceList({ floor, selection }) {
  const [{ q, asked }, setView] = useState({ q: '', asked: 1 });
  const rows = describe(floor.spaces).filter((row) => holdsWords(row, q));
  const lastPage = Math.max(1, Math.ceil(rows.length / PAGE_SIZE));
  const page = Math.min(asked, lastPage);
  const columns = [
    {
      title: 'Select',
      width: 44,
      header: <Tick label={`Select all ${rows.length}`} spaces={rows} selection={selection} />,
      cell: (space) => <Tick label={spaceTitle(space)} spaces={[space]} selection={selection} />,
    },
    nameColumn(selection),
    {
      title: 'Kind',
      flex: 2,
      cell: (row) => <TwoLines title={row.kind} caption={row.featureList} />,
    },
    {
      title: 'Zone',
      flex: 1.3,
      cell: (row) => <TwoLines title={row.zone} caption={row.blockName} />,
    },
    STATUS_COLUMN,
  ];
  return (
    <Stack>
      <SearchBox
        label="Search by name, zone, feature or person"
        onSearch={(next) => setView({ q: next, asked: 1 })}
      />
      <Table
        label="Spaces"
        columns={columns}
        rows={rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)}
      >
        {rows.length > 0 ? (
          <Pager
            table={{ page, lastPage, turnTo: (next) => setView({ q, asked: next }) }}
            total={rows.length}
          />
        ) : (
          <Placeholder
            icon={q ? 'search-outline' : 'desktop-outline'}
            title={q ? 'Nothing matches' : 'No spaces yet'}
            message={
              q
                ? 'Check the spelling, or use fewer words.'
                : 'Add a grid of desks, or import a list.'
            }
          />
        )}
      </Table>
    </Stack>
  );
}
