import { fetchAllBookings } from '../../api/oversightApi';
import { useTodayDate } from '../../hooks/useToday';
import { useTable } from './useTable';

export const useBookingTable = () =>
  useTable(['bookings', 'table'], fetchAllBookings, {
    sort: 'when',
    show: 'active',
    date: useTodayDate(),
    siteId: undefined,
  });
