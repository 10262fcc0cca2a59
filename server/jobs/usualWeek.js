import { fillUsualWeeks } from '../services/usualWeek/fill.js';
import { FILL_USUAL_WEEKS } from '../services/usualWeek/marks.js';
import { forgetOldTurns } from '../services/usualWeek/turns.js';
import { SERVE_WAITLIST } from '../services/waitlist/entries.js';
import { serveWaitlist } from '../services/waitlist/serve.js';

export default [
  { name: FILL_USUAL_WEEKS, cron: '* * * * *', run: fillUsualWeeks },
  // Whatever frees a desk or a place asks for this at once. The schedule is the backstop.
  { name: SERVE_WAITLIST, cron: '* * * * *', run: serveWaitlist },
  { name: 'forget-old-turns', cron: '41 3 * * *', run: forgetOldTurns },
];
