import { checkInEarlyArrivals } from '../services/entry/arrivals.js';
import { forgetUsedPasses } from '../services/entry/passes.js';

export default [
  { name: 'check-in-arrivals', cron: '* * * * *', run: checkInEarlyArrivals },
  { name: 'forget-passes', cron: '23 * * * *', run: forgetUsedPasses },
];
