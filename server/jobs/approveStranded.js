import { approveStranded } from '../services/timeOff/requests.js';

export default { name: 'approve-stranded-time-off', cron: '20 * * * *', run: approveStranded };
