import { settleBookings } from '../services/bookings/settle.js';
import { checkInEarlyArrivals } from '../services/entry/arrivals.js';

export default {
  name: 'settle-bookings',
  cron: '*/5 * * * *',
  async run(deps) {
    // First, so that nobody who is on site loses their desk, whichever job runs first.
    await checkInEarlyArrivals(deps);
    await settleBookings(deps);
  },
};
