import { isBlock } from '@hereabouts/domain/bookingRules';
import { counted } from '@hereabouts/domain/wording';
import { Placeholder } from '../../../component/common/Placeholder';
import { Table } from '../common/Table';
import { TwoLines } from '../common/TwoLines';
import { STATUS_COLUMN, nameColumn } from './SpaceList';

export function BlockList({ floor, selection }) {
  const blocks = floor.spaces.filter(isBlock);
  function desksOf(block) {
    const names = floor.spaces
      .filter(({ blockId }) => blockId === block.id)
      .map(({ name }) => name);
    return (
      <TwoLines
        title={counted(names.length, 'desk')}
        caption={names.join(', ') || 'Select some desks, and choose this as their team block'}
      />
    );
  }
  const columns = [
    nameColumn(selection),
    { title: 'Desks', flex: 2.5, cell: desksOf },
    STATUS_COLUMN,
  ];
  return (
    <Table label="Team blocks" columns={columns} rows={blocks}>
      {blocks.length === 0 && (
        <Placeholder
          icon="people-outline"
          title="No team blocks yet"
          message="A lead books a block to seat a team together. Select some desks on the map or in the list, and choose Make a team block."
        />
      )}
    </Table>
  );
}
