import { forgetOldNotices } from '../services/notices/inbox.js';
import { MAIL_JOB, mailNotices } from '../services/notices/mail.js';
import { pushNotices } from '../services/notices/push.js';
import { sendReminders, withdrawReminders } from '../services/notices/reminders.js';

export default [
  { name: 'withdraw-reminders', cron: '* * * * *', gatherMs: 1000, run: withdrawReminders },
  { name: 'send-reminders', cron: '* * * * *', run: sendReminders },
  {
    name: 'deliver-notices',
    cron: '* * * * *',
    async run(deps) {
      await pushNotices(deps);
      // A job of its own, so that a slow mail server holds up no push.
      deps.promptJobs.runSoon(MAIL_JOB);
    },
  },
  { name: MAIL_JOB, cron: '* * * * *', run: mailNotices },
  { name: 'forget-notices', cron: '41 3 * * *', run: forgetOldNotices },
];
