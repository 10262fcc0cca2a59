import { useNavigation } from '@react-navigation/native';
import { NOTHING_BOOKED } from '../../constants/booking';
import { BookedSpaceCard } from '../booking/BookedSpaceCard';
import { Card } from '../common/Card';
import { InfoRow } from '../common/InfoRow';
import { TitledSection } from '../common/TitledSection';
import { PausedNote } from '../usualWeek/PausedNote';
import { WaitingCard } from '../waitlist/WaitingCard';

export function TodaysBookings({ today }) {
  const navigation = useNavigation();
  const { waiting = [], usualWeekPaused } = today;
  const isEmpty = today.bookings.length + waiting.length === 0 && !today.nextBooking;
  const seeAll = {
    label: 'See all',
    spoken: 'See all bookings',
    onPress: () => navigation.navigate('Bookings'),
  };
  return (
    <TitledSection title="Your bookings" link={seeAll}>
      {usualWeekPaused && <PausedNote />}
      {today.bookings.map((booking) => (
        <BookedSpaceCard key={booking.id} booking={booking} />
      ))}
      {waiting.map((entry) => (
        <WaitingCard key={entry.id} entry={entry} />
      ))}
      {today.nextBooking && <BookedSpaceCard booking={today.nextBooking} />}
      {isEmpty && (
        <Card label={NOTHING_BOOKED} onPress={() => navigation.navigate('Book')}>
          <InfoRow icon="bookmark-outline" title={NOTHING_BOOKED} chevron />
        </Card>
      )}
    </TitledSection>
  );
}
