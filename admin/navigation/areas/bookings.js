import BookingsPage from '../../screens/bookings/BookingsPage';

export default [
  {
    name: 'Bookings',
    path: 'bookings',
    title: 'Bookings',
    icon: 'bookmark',
    component: BookingsPage,
  },
];
