import { Button } from '../../../component/common/Button';
import { ChipGroup } from '../../../component/common/OptionChip';
import { Tag } from '../../../component/common/Tag';
import { DataTable } from '../common/DataTable';
import { PersonCell } from '../common/PersonCell';
import { arrivalOf, expectedHours, howKnown, isYetToPassReception } from './arrivalWords';

const LISTS = { all: 'Everyone', awaited: 'Not yet in', arrived: 'Arrived' };

const columnsFor = ({ timezone }, onAdmit) => [
  {
    title: 'Person',
    sort: 'name',
    flex: 2.5,
    cell: (entry) => <PersonCell person={entry} caption={entry.team} />,
  },
  { title: 'Expected', width: 130, cell: expectedHours },
  {
    title: 'Arrival',
    sort: 'arrival',
    width: 130,
    cell: (entry) => <Tag {...arrivalOf(entry, timezone)} />,
  },
  { title: 'How we know', flex: 1.8, cell: howKnown },
  {
    title: 'Actions',
    untitled: true,
    width: 100,
    cell: (entry) =>
      isYetToPassReception(entry) && (
        <Button
          label="Admit"
          spoken={`Admit ${entry.name}`}
          kind="soft"
          compact
          onPress={() => onAdmit(entry.id)}
        />
      ),
  },
];

export function RollTable({ site, table, onAdmit }) {
  const counts = table.query.data?.counts;
  const lists = Object.entries(LISTS).map(([value, label]) => ({
    value,
    label: counts ? `${label} ${counts[value]}` : label,
  }));
  return (
    <DataTable
      table={table}
      label="Expected today"
      columns={columnsFor(site, onAdmit)}
      search="No pass? Look up their name"
      searchAdvice="Only people who plan to be here today are listed. Anyone else must first make today an office day in the app."
      filters={<ChipGroup label="Show" options={lists} {...table.inputFor('show')} />}
      empty={{
        icon: 'people-outline',
        title: 'Nobody is expected today',
        message: 'People who plan an office day here are listed as soon as they do.',
      }}
    />
  );
}
