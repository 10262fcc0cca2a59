import { timeOffDates, timeOffLength } from '@hereabouts/domain/timeOffRules';
import { counted } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { ChipGroup } from '../../../component/common/OptionChip';
import { Tag } from '../../../component/common/Tag';
import { TIME_OFF_STATE, TIME_OFF_TYPE } from '../../../constants/timeOff';
import { useAccount } from '../../../hooks/useAccount';
import { DataTable } from '../../component/common/DataTable';
import { Page } from '../../component/common/Page';
import { PersonCell } from '../../component/common/PersonCell';
import { TwoLines } from '../../component/common/TwoLines';
import { DecisionButtons, RejectionDialog } from '../../component/timeOff/Decision';
import { useApprovalTable } from '../../hooks/useApprovalTable';

const LISTS = [
  { value: 'pending', label: 'Awaiting an admin' },
  { value: 'decided', label: 'Decided by you' },
];

const columnsFor = (onReject) => [
  {
    title: 'Person',
    sort: 'person',
    flex: 2,
    cell: ({ person }) => <PersonCell person={person} />,
  },
  {
    title: 'Dates',
    sort: 'when',
    flex: 1.7,
    cell: (request) => <TwoLines title={timeOffDates(request)} caption={timeOffLength(request)} />,
  },
  { title: 'Type', width: 120, cell: ({ type }) => <Tag {...TIME_OFF_TYPE[type]} /> },
  {
    title: 'Also off',
    width: 130,
    cell: ({ teammatesOff }) =>
      teammatesOff > 0 ? counted(teammatesOff, 'teammate') : 'No teammates',
  },
  {
    title: 'Decision',
    width: 200,
    cell: (request) =>
      request.state === 'pending' ? (
        <DecisionButtons request={request} onReject={onReject} />
      ) : (
        <Tag {...TIME_OFF_STATE[request.state]} />
      ),
  },
];

export default function TimeOffPage() {
  const table = useApprovalTable();
  const [rejecting, setRejecting] = useState(null);
  const show = (state) =>
    table.filter({ state, sort: undefined, order: state === 'decided' ? 'desc' : undefined });
  return (
    <Page eyebrow={useAccount().organisation.name} title="Time off">
      <DataTable
        table={table}
        label="Time off"
        columns={columnsFor(setRejecting)}
        search="Search by name"
        filters={
          <ChipGroup label="Show" options={LISTS} value={table.filters.state} onChange={show} />
        }
        empty={{
          icon: 'sunny-outline',
          title: 'Nothing is waiting',
          message:
            "Team leads approve their own team's time off. Requests from everyone else come here.",
        }}
      />
      {rejecting && <RejectionDialog request={rejecting} onClose={() => setRejecting(null)} />}
    </Page>
  );
}
