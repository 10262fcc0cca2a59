import { EARLY_CHECK_IN_MIN } from '@hereabouts/domain/bookingStates';
import { useState } from 'react';
import { Placeholder } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ListBody } from '../../component/common/ScreenBody';
import { SearchBox } from '../../component/common/SearchBox';
import { AdminsOnly } from '../../component/workplace/AdminsOnly';
import { DueBookingCard } from '../../component/workplace/DueBookingCard';
import { useDueBookings } from '../../hooks/useOversight';

function DueList({ search }) {
  return (
    <ListBody
      query={useDueBookings(search)}
      empty={
        <Placeholder
          icon={search ? 'search' : 'checkmark-done'}
          title={search ? 'No due booking matches' : 'Nobody is due to check in'}
          message={`A booking shows here from ${EARLY_CHECK_IN_MIN} minutes before it starts, until it is checked in or released.`}
        />
      }
      renderItem={(booking) => <DueBookingCard booking={booking} />}
    />
  );
}

export default function DueBookingsScreen() {
  const [search, setSearch] = useState('');
  return (
    <AdminsOnly>
      <Screen
        back
        title="Due bookings"
        controls={<SearchBox label="Search by person or space" onSearch={setSearch} />}
      >
        <DueList search={search} />
      </Screen>
    </AdminsOnly>
  );
}
