import { isBlock } from './bookingRules.js';
import { checkInRefusal, phaseOf } from './bookingStates.js';
import { Refusal } from './refusal.js';
import { HOUR, MINUTE, shift, timeIn } from './time.js';
import { spaceTitle } from './wording.js';

const LATE_STEP = 30 * MINUTE;
const LATE_OFFER_LEAD = 2 * HOUR;
const MAX_REPORTS = 5;

export const laterStart = ({ startAt }) => shift(startAt, LATE_STEP);

/** What stops "Running late", beyond the rules of any edit. */
export function lateRefusal(booking) {
  if (isBlock(booking.space)) {
    return new Refusal('own_desk_only', 'Each person says so for their own desk.');
  }
  if (laterStart(booking) < new Date(booking.endAt)) return null;
  const end = timeIn(booking.endAt, booking.site.timezone);
  return new Refusal('empty_range', `It ends at ${end}, so it can't start half an hour later.`);
}

/** From when someone would set out, until check-in closes. */
export const offersRunningLate = (booking, now) =>
  ['upcoming', 'due'].includes(phaseOf(booking, now)) &&
  new Date(booking.startAt) - now <= LATE_OFFER_LEAD &&
  !lateRefusal(booking);

/** Someone can be in a person's way only once the desk is theirs to sit at. */
export function deskTakenRefusal(booking, now) {
  if (booking.space.type !== 'desk') return new Refusal('desks_only', 'That works only for desks.');
  return checkInRefusal(booking, now);
}

/** A reported desk shows as taken, so one person must not be able to report a whole floor. */
export function reportLimitRefusal(standingReports) {
  if (standingReports < MAX_REPORTS) return null;
  return new Refusal(
    'report_limit',
    `You've reported ${MAX_REPORTS} desks already. Ask your workplace team to find you one.`,
  );
}

export const noOtherDesk = ({ space, site }) =>
  new Refusal(
    'no_free_desk',
    `No other desk is free at ${site.name}. ${spaceTitle(space)} is still yours, so show them this booking or ask your workplace team.`,
  );
