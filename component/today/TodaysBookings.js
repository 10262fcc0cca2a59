import { useNavigation } from '@react-navigation/native';
import { BookingCard } from '../booking/BookingCard';
import { Card } from '../common/Card';
import { InfoRow } from '../common/InfoRow';
import { Section } from '../common/Section';
import { PausedNote } from '../usualWeek/PausedNote';
import { WaitingCard } from '../waitlist/WaitingCard';
import { NOTHING_BOOKED } from '../../constants/booking';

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
    <Section title="Your bookings" link={seeAll}>
      {usualWeekPaused && <PausedNote />}
      {today.bookings.map((booking) => (
        <BookingCard key={booking.id} booking={booking} />
      ))}
      {waiting.map((entry) => (
        <WaitingCard key={entry.id} entry={entry} />
      ))}
      {today.nextBooking && <BookingCard booking={today.nextBooking} />}
      {isEmpty && (
        <Card label={NOTHING_BOOKED} onPress={() => navigation.navigate('Book')}>
          <InfoRow icon="bookmark-outline" title={NOTHING_BOOKED} chevron />
        </Card>
      )}
    </Section>
  );
}
