import { mailWaitingRequests } from '../services/workplace/requestMail.js';

export default { name: 'mail-service-requests', cron: '* * * * *', run: mailWaitingRequests };
