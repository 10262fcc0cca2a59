import { dotted, featureLabel, spaceTitle } from '@hereabouts/domain/wording';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { Tag } from '../../../component/common/Tag';
import { Touchable } from '../../../component/common/Touchable';
import { SPACE_TYPE } from '../../../constants/booking';
import { useTableView } from '../../hooks/useTable';
import { DataTable } from '../common/DataTable';
import { TwoLines } from '../common/TwoLines';
import { standingOf } from './standing';

function Tick({ label, spaces, selection }) {
  const { colors, target } = useUnistyles().theme;
  return (
    <label style={{ display: 'flex', alignItems: 'center', flex: 1, height: target }}>
      <input
        type="checkbox"
        aria-label={label}
        checked={spaces.length > 0 && spaces.every(selection.has)}
        onChange={() => selection.toggle(spaces)}
        style={{ width: 18, height: 18, accentColor: colors.fill }}
      />
    </label>
  );
}

export const nameColumn = (selection) => ({
  title: 'Name',
  flex: 1.4,
  cell: (space) => (
    <Touchable
      label={`Edit ${spaceTitle(space)}`}
      onPress={() => selection.open(space)}
      style={styles.name}
    >
      <AppText variant="label" color="action">
        {space.name}
      </AppText>
    </Touchable>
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
    status: standingOf(space).label,
    blockName: names.get(space.blockId),
    featureList: space.features.map(featureLabel).join(', '),
  }));
}

function holdsWords(row, q) {
  const all = dotted(row.name, row.kind, row.zone, row.blockName, row.featureList, row.status);
  return q
    .toLowerCase()
    .split(' ')
    .every((word) => all.toLowerCase().includes(word));
}

const { compare } = new Intl.Collator('en', { numeric: true });

/** The whole floor is at hand, so its table is searched, sorted and paged here. */
function pageOf(spaces, { q = '', sort, order, cursor, limit }) {
  const matches = describe(spaces)
    .filter((row) => holdsWords(row, q))
    .sort(
      (one, other) => compare(one[sort] ?? '', other[sort] ?? '') * (order === 'desc' ? -1 : 1),
    );
  return { matches, items: matches.slice(cursor, cursor + limit), total: matches.length };
}

export function SpaceList({ floor, selection }) {
  const view = useTableView({ sort: 'name' });
  const { matches, ...data } = pageOf(floor.spaces, view.request);
  const columns = [
    {
      title: 'Select',
      width: 44,
      header: (
        <Tick label={`Select all ${matches.length}`} spaces={matches} selection={selection} />
      ),
      cell: (space) => <Tick label={spaceTitle(space)} spaces={[space]} selection={selection} />,
    },
    { ...nameColumn(selection), sort: 'name' },
    {
      title: 'Kind',
      sort: 'kind',
      flex: 1.6,
      cell: (row) => <TwoLines title={row.kind} caption={row.featureList} />,
    },
    {
      title: 'Zone',
      sort: 'zone',
      flex: 1.5,
      cell: (row) => <TwoLines title={row.zone} caption={row.blockName} />,
    },
    { ...STATUS_COLUMN, sort: 'status' },
  ];
  return (
    <DataTable
      table={{ ...view, query: { data } }}
      label="Spaces"
      columns={columns}
      search="Search by name, zone, feature or person"
      empty={{
        icon: 'desktop-outline',
        title: 'No spaces yet',
        message: 'Add a grid of desks, or import a list.',
      }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  name: { flex: 1, justifyContent: 'center', minHeight: theme.target },
}));
