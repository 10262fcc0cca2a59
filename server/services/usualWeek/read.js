import { addDays, dateIn } from '@hereabouts/domain/time';
import { and, eq, sql } from 'drizzle-orm';
import { given, isAnyOf, prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { organisations } from '../../db/schema/organisations.js';
import { preferences } from '../../db/schema/people.js';
import { dayPlans } from '../../db/schema/schedule.js';
import { declinedDays, isWaiting, usualWeeks, waitlist } from '../../db/schema/usualWeek.js';
import { spaces } from '../../db/schema/workplace.js';
import { isActiveAt } from '../bookings/read.js';

const NO_USUAL_WEEK = { autoBook: false, days: [], paused: false };

const weekFields = {
  autoBook: usualWeeks.autoBook,
  days: usualWeeks.days,
  paused: usualWeeks.paused,
};

const selectOwn = prepared('usual_week', (db) =>
  db
    .select(weekFields)
    .from(usualWeeks)
    .where(eq(usualWeeks.userId, given('userId'))),
);

export const getUsualWeek = async ({ db }, userId) =>
  (await selectOwn(db, { userId }))[0] ?? NO_USUAL_WEEK;

const comingRows = (table, owner, value, condition = sql`true`) => sql`(
  select coalesce(json_agg(${value}), '[]') from ${table}
  where ${owner} = ${usualWeeks.userId}
    and ${table.date} between ${given('from')} and ${given('to')} and ${condition}
)`;

const plan = sql`json_build_object(
  'date', ${dayPlans.date}, 'status', ${dayPlans.status}, 'siteId', ${dayPlans.siteId},
  'start', to_char(${dayPlans.start}, 'HH24:MI'), 'end', to_char(${dayPlans.end}, 'HH24:MI'),
  'origin', ${dayPlans.origin}
)`;
const wait = sql`json_build_object(
  'date', ${waitlist.date}, 'origin', ${waitlist.origin}, 'wantsDesk', ${waitlist.wantsDesk}
)`;
const declined = sql`json_build_object('date', ${declinedDays.date}, 'wholeDay', ${declinedDays.wholeDay})`;

const hadDesk = sql`${bookings.state} <> 'cancelled'
  and (select ${spaces.type} from ${spaces} where ${spaces.id} = ${bookings.spaceId}) = 'desk'`;

// A desk that is waited for counts like one that is held, or later days would crowd it out.
const commitments = sql`(
  select count(*) from ${bookings} where ${bookings.ownerId} = ${usualWeeks.userId}
    and ${isActiveAt(given('now'))} and ${bookings.blockBookingId} is null
) + (
  select count(*) from ${waitlist} where ${waitlist.userId} = ${usualWeeks.userId}
    and ${isWaiting()} and ${waitlist.wantsDesk} and ${waitlist.endAt} > ${given('now')}
)`;

const selectProgress = (name, whose) =>
  prepared(name, (db) =>
    db
      .select({
        ...weekFields,
        userId: usualWeeks.userId,
        preference: sql`json_build_object('defaultSiteId', ${preferences.defaultSiteId})`,
        organisation: { timezone: organisations.timezone },
        plans: comingRows(dayPlans, dayPlans.userId, plan),
        waits: comingRows(waitlist, waitlist.userId, wait, isWaiting()),
        declined: comingRows(declinedDays, declinedDays.userId, declined),
        deskDates: comingRows(bookings, bookings.ownerId, bookings.date, hadDesk),
        commitments: commitments.mapWith(Number),
      })
      .from(usualWeeks)
      .innerJoin(organisations, eq(organisations.id, usualWeeks.orgId))
      .leftJoin(preferences, eq(preferences.userId, usualWeeks.userId))
      .where(and(whose, eq(usualWeeks.orgId, given('orgId')))),
  );

const selectMany = selectProgress('usual_weeks_progress', isAnyOf(usualWeeks.userId, 'userIds'));
const selectOne = selectProgress('usual_week_progress', eq(usualWeeks.userId, given('userId')));

/** The dates that are inside any of these sites' booking windows, whatever their zones. */
export function widestWindow(sites, now) {
  const roughDate = dateIn(now, 'UTC');
  const longest = Math.max(0, ...sites.map(({ policy }) => policy.maxDaysAhead));
  return { from: addDays(roughDate, -1), to: addDays(roughDate, longest + 1) };
}

/** Usual weeks, each with what its owner has on these dates: all that `needOn` asks for. */
export const readProgress = ({ db, orgId, clock }, userIds, { from, to }) =>
  selectMany(db, { orgId, userIds, from, to, now: clock.now() });

export const readProgressOn = async ({ db, orgId, now }, userId, date) =>
  (await selectOne(db, { orgId, userId, from: date, to: date, now }))[0];
