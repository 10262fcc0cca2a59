import { date } from '@hereabouts/domain/schemas/common';
import { dotted, shortDate, spaceTitle, timeSpan } from '@hereabouts/domain/wording';
import { DateInput } from '../../../component/common/DateTimeInputs';
import { ChipGroup } from '../../../component/common/OptionChip';
import { Tag } from '../../../component/common/Tag';
import { OversightActions } from '../../../component/workplace/OversightActions';
import { BOOKING_STATE } from '../../../constants/booking';
import { useAccount } from '../../../hooks/useAccount';
import { DataTable } from '../../component/common/DataTable';
import { NamedFilter } from '../../component/common/NamedFilter';
import { Page } from '../../component/common/Page';
import { PersonCell } from '../../component/common/PersonCell';
import { TwoLines } from '../../component/common/TwoLines';
import { useBookingTable } from '../../hooks/useBookingTable';

const LISTS = [
  { value: 'active', label: 'Now and upcoming' },
  { value: 'due', label: 'Due to check in' },
  { value: 'day', label: 'By date' },
];

const COLUMNS = [
  {
    title: 'Person',
    sort: 'person',
    flex: 1.9,
    cell: ({ owner }) => <PersonCell person={owner} />,
  },
  {
    title: 'Space',
    sort: 'space',
    flex: 2.1,
    cell: ({ space, site }) => (
      <TwoLines title={spaceTitle(space)} caption={dotted(site.name, space.floorName)} />
    ),
  },
  {
    title: 'When',
    sort: 'when',
    width: 112,
    cell: (booking) => (
      <TwoLines
        title={shortDate(booking.date)}
        caption={timeSpan(booking, booking.site.timezone)}
      />
    ),
  },
  { title: 'State', width: 130, cell: ({ state }) => <Tag {...BOOKING_STATE[state]} /> },
  {
    title: 'Actions',
    untitled: true,
    width: 208,
    cell: (booking) => <OversightActions inTable booking={booking} />,
  },
];

export default function BookingsPage() {
  const { organisation, sites } = useAccount();
  const table = useBookingTable();
  const { filters, filter } = table;
  return (
    <Page eyebrow={organisation.name} title="Bookings">
      <ChipGroup
        label="Show"
        options={LISTS}
        value={filters.show}
        onChange={(show) => filter({ show, date: undefined })}
      />
      <DataTable
        table={table}
        label="Bookings"
        columns={COLUMNS}
        search="Search by person or space"
        filters={
          <>
            {filters.show === 'day' && date.safeParse(filters.date).success && (
              <DateInput label="Date" {...table.inputFor('date')} />
            )}
            {sites.length > 1 && (
              <NamedFilter
                label="Site"
                all="All sites"
                rows={sites}
                {...table.inputFor('siteId')}
              />
            )}
          </>
        }
        empty={{
          icon: 'bookmark-outline',
          title: 'Nothing is booked',
          message: 'Bookings that people make in the app are listed here.',
        }}
      />
    </Page>
  );
}
