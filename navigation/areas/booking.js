import BookingListScreen from '../../screens/booking/BookingListScreen';
import BookScreen from '../../screens/booking/BookScreen';
import ConfirmBookingScreen from '../../screens/booking/ConfirmBookingScreen';
import MoveBookingScreen from '../../screens/booking/MoveBookingScreen';
import OtherDaysScreen from '../../screens/booking/OtherDaysScreen';
import ViewBookingScreen from '../../screens/booking/ViewBookingScreen';

export default [
  { name: 'Book', path: 'book', tabIcon: 'grid', component: BookScreen },
  { name: 'ConfirmBooking', path: 'book/:spaceId', component: ConfirmBookingScreen },
  { name: 'Bookings', path: 'bookings', component: BookingListScreen },
  { name: 'Booking', path: 'bookings/:id', component: ViewBookingScreen },
  { name: 'MoveBooking', path: 'bookings/:id/move', component: MoveBookingScreen },
  { name: 'OtherDays', path: 'bookings/:id/other-days', component: OtherDaysScreen },
];
