// Calendars are copied to other companies' servers and shared with colleagues, so no query here
// reads a note, a kind of leave or anyone's name.
import { addDays, dateIn } from '@hereabouts/domain/time';
import { halfDayHours } from '@hereabouts/domain/timeOffRules';
import { spaceTitle } from '@hereabouts/domain/wording';
import { and, between, eq, inArray, ne } from 'drizzle-orm';
import ical from 'ical-generator';
import { bookings } from '../../db/schema/bookings.js';
import { dayPlans, takesDaysOff, timeOff } from '../../db/schema/schedule.js';
import { sites } from '../../db/schema/workplace.js';
import { involves, selectBookings } from '../bookings/read.js';
import { openFeed } from './address.js';

const DAYS_BACK = 30;
const DAYS_AHEAD = 366;
const REFRESH_SECONDS = 3600;

const allDay = (date) => ({ allDay: true, start: new Date(date), end: new Date(addDays(date, 1)) });

async function bookingEvents(db, person, span) {
  const rows = await selectBookings(db)
    .where(
      and(
        eq(bookings.orgId, person.orgId),
        involves(person.id),
        between(bookings.date, ...span),
        inArray(bookings.state, ['booked', 'checked_in', 'completed']),
      ),
    )
    .orderBy(bookings.startAt, bookings.id);
  return rows.map(({ id, startAt, endAt, space, site }) => ({
    id: `booking-${id}`,
    start: startAt,
    end: endAt,
    summary: spaceTitle(space),
    location: [site.name, space.floorName, space.zone].filter(Boolean).join(', '),
    ...(space.type === 'room' && { transparency: 'OPAQUE' }),
  }));
}

async function dayEvents(db, person, span) {
  const rows = await db
    .select({ date: dayPlans.date, siteName: sites.name })
    .from(dayPlans)
    .leftJoin(sites, eq(sites.id, dayPlans.siteId))
    .where(
      and(
        eq(dayPlans.userId, person.id),
        between(dayPlans.date, ...span),
        ne(dayPlans.status, 'remote'),
      ),
    )
    .orderBy(dayPlans.date);
  return rows.map(({ date, siteName }) => ({
    id: `day-${date}-${person.id}`,
    ...allDay(date),
    ...(siteName
      ? { summary: `Office: ${siteName}`, location: siteName }
      : { summary: 'Day off', transparency: 'OPAQUE', busystatus: 'OOF' }),
  }));
}

async function halfDayEvents(db, person, span) {
  const rows = await db
    .select({ date: timeOff.startDate, half: timeOff.half, splitAt: timeOff.splitAt })
    .from(timeOff)
    .where(
      and(
        eq(timeOff.userId, person.id),
        timeOff.halfDay,
        takesDaysOff(),
        between(timeOff.startDate, ...span),
      ),
    )
    .orderBy(timeOff.startDate);
  // Two halves make a day off, which has its own event.
  const alone = rows.filter(
    (row) => !rows.some((other) => other !== row && other.date === row.date),
  );
  return alone.map((row) => ({
    id: `half-day-${row.date}-${person.id}`,
    ...allDay(row.date),
    summary: `Off ${halfDayHours(row)}`,
  }));
}

/** A person's calendar as iCalendar text. What is cancelled is left out, so subscribers drop it. */
export async function writeFeed(deps, secret) {
  const person = await openFeed(deps, secret);
  const now = deps.clock.now();
  const span = [-DAYS_BACK, DAYS_AHEAD].map((days) => addDays(dateIn(now, 'UTC'), days));
  const events = await Promise.all(
    [bookingEvents, dayEvents, halfDayEvents].map((list) => list(deps.db, person, span)),
  );
  return ical({
    name: 'Hereabouts',
    prodId: { company: 'Hereabouts', product: 'Calendar feed' },
    ttl: REFRESH_SECONDS,
    events: events.flat().map(({ id, ...event }) => ({
      id: `${id}@hereabouts`,
      stamp: now,
      // Having a desk, or being in the office, does not make a person busy.
      transparency: 'TRANSPARENT',
      ...event,
    })),
  }).toString();
}
