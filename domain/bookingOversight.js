import { checkInRefusal, overRefusal, phaseOf } from './bookingStates.js';
import { Refusal } from './refusal.js';

const notWhile = (phase, code, message) => (booking, now) =>
  phaseOf(booking, now) === phase ? new Refusal(code, message) : null;

const checkedIn = notWhile('running', 'checked_in', 'They have already checked in.');
const notDue = notWhile(
  'upcoming',
  'too_early',
  "This booking isn't due yet, so it can't be released.",
);
const wholeBlock = notWhile('held', 'own_desk_only', 'A team block is released desk by desk.');

const RULES = {
  'check-in': [checkedIn, checkInRefusal],
  release: [overRefusal, checkedIn, notDue, wholeBlock],
  cancel: [overRefusal],
};

/** Why an admin cannot "check-in", "release" or "cancel" someone's booking just now. */
export const oversightRefusal = (action, booking, now) =>
  RULES[action].map((rule) => rule(booking, now)).find(Boolean);
