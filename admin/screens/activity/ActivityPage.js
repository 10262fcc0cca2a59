import { dateIn, timeIn } from '@hereabouts/domain/time';
import { capitalise, fullDate } from '@hereabouts/domain/wording';
import { AppText } from '../../../component/common/AppText';
import { ChipGroup } from '../../../component/common/OptionChip';
import { Tag } from '../../../component/common/Tag';
import { useAccount } from '../../../hooks/useAccount';
import { DataTable } from '../../component/common/DataTable';
import { Page } from '../../component/common/Page';
import { useActivityTable } from '../../hooks/useActivity';

const AREAS = [
  { value: undefined, label: 'Everything' },
  { value: 'admin', label: 'Admin changes' },
  { value: 'bookings', label: 'Bookings' },
  { value: 'schedule', label: 'Plans and time off' },
];

const ENDINGS = /cancelled|released|rejected|deleted|deactivated|erased|revoked/;

/** "booking.checked_in" reads "Booking checked in". */
const actionLabel = (action) => capitalise(action.replace(/[._]|(?=[A-Z])/g, ' ').toLowerCase());

const when = (instant, timezone) =>
  `${fullDate(dateIn(instant, timezone))}, ${timeIn(instant, timezone)}`;

export default function ActivityPage() {
  const { organisation } = useAccount();
  const table = useActivityTable();
  const columns = [
    {
      title: 'When',
      sort: 'when',
      width: 190,
      cell: ({ createdAt }) => when(createdAt, organisation.timezone),
    },
    {
      title: 'What',
      flex: 2,
      cell: ({ action }) => (
        <Tag label={actionLabel(action)} tone={ENDINGS.test(action) ? 'warning' : 'action'} />
      ),
    },
    {
      title: 'Details',
      flex: 3,
      cell: ({ summary }) => <AppText color="textSoft">{summary}</AppText>,
    },
    { title: 'About', flex: 1.4, cell: ({ personName }) => personName },
    { title: 'By', flex: 1.4, cell: ({ actorName }) => actorName ?? 'Hereabouts' },
  ];
  return (
    <Page eyebrow={organisation.name} title="Activity log">
      <DataTable
        table={table}
        label="Activity"
        columns={columns}
        search="Search by person or details"
        filters={<ChipGroup label="Show" options={AREAS} {...table.inputFor('area')} />}
        empty={{
          icon: 'time-outline',
          title: 'Nothing has happened yet',
          message: 'Every change to people, places and bookings will be listed here.',
        }}
      />
    </Page>
  );
}
