import { useState } from 'react';
import { BookedSpaceCard } from '../../component/booking/BookedSpaceCard';
import { IconButton } from '../../component/common/Button';
import { ListSwitch } from '../../component/common/ListSwitch';
import { Placeholder } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ListBody } from '../../component/common/ScreenBody';
import { NOTHING_BOOKED } from '../../constants/booking';
import { useBookingList } from '../../hooks/useBookings';

const LISTS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export default function BookingListScreen({ navigation }) {
  const [when, setWhen] = useState('upcoming');
  const empty =
    when === 'upcoming' ? (
      <Placeholder
        icon="bookmark-outline"
        title={NOTHING_BOOKED}
        action={{
          label: 'Book a space',
          onPress: () => navigation.popTo('Tabs', { screen: 'Book' }),
        }}
      />
    ) : (
      <Placeholder
        icon="time-outline"
        title="No past bookings"
        message="Bookings move here once they end."
      />
    );

  return (
    <Screen
      back
      title="My bookings"
      actions={
        <IconButton label="Scan a desk" icon="scan" onPress={() => navigation.navigate('Scan')} />
      }
      controls={
        <ListSwitch label="Which bookings" options={LISTS} value={when} onChange={setWhen} />
      }
    >
      <ListBody
        query={useBookingList(when)}
        empty={empty}
        renderItem={(booking) => <BookedSpaceCard booking={booking} />}
      />
    </Screen>
  );
}
