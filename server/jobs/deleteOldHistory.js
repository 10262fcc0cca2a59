import { deleteOldHistory } from '../services/admin/history.js';

export default { name: 'delete-old-history', cron: '40 2 * * *', run: deleteOldHistory };
