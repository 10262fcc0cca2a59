import { weeksAhead } from '@hereabouts/domain/weeksAhead';
import { bookingList } from '@hereabouts/domain/schemas/bookings';
import { dayPlanRange } from '@hereabouts/domain/schemas/dayPlans';
import { approvalList } from '@hereabouts/domain/schemas/timeOff';
import { getAccount } from './account.js';
import { listBookings } from './bookings/read.js';
import { listDayPlans } from './dayPlans/read.js';
import { listReminders } from './notices/reminders.js';
import { listApprovals } from './timeOff/read.js';
import { getToday } from './today.js';

const UPCOMING = bookingList.parse({ when: 'upcoming' });
const PENDING = approvalList.parse({ state: 'pending' });

/** Each part is what its own route would answer. */
export async function getLaunch(ctx) {
  const [account, today, bookings, reminders, approvals] = await Promise.all([
    getAccount(ctx),
    getToday(ctx),
    listBookings(ctx, UPCOMING),
    listReminders(ctx),
    ctx.caller.role === 'employee' ? { items: [], nextCursor: null } : listApprovals(ctx, PENDING),
  ]);
  const dayPlans = await listDayPlans(ctx, dayPlanRange.parse(weeksAhead(today.date)));
  return { account, today, bookings, dayPlans, reminders, approvals };
}
