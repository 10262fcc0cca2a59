import { forgetOldReports } from '../services/bookings/occupied.js';

export default { name: 'forget-desk-reports', cron: '29 * * * *', run: forgetOldReports };
