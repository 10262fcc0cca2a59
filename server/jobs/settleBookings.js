import { settleBookings } from '../services/bookings/settle.js';

export default { name: 'settle-bookings', cron: '*/5 * * * *', run: settleBookings };
