import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkInWindow, phaseOf } from '@hereabouts/domain/bookingStates';
import { TUESDAY, at, during } from '../support/dates.js';

const booking = (state, range = during(TUESDAY)) => ({
  state,
  space: { type: 'desk' },
  ...range,
  ...checkInWindow(range, 30),
});
const phases = (subject, times) =>
  times.map((time) => phaseOf(subject, new Date(at(TUESDAY, time))));

test('a booking is due from 15 minutes before its start until its grace period ends', () => {
  assert.deepEqual(phases(booking('booked'), ['08:44:59', '08:45', '09:29:59', '09:30', '17:00']), [
    'upcoming',
    'due',
    'due',
    'missed',
    'over',
  ]);
});

test('a checked-in booking runs until its end, and an ended one is over at any time', () => {
  assert.deepEqual(phases(booking('checked_in'), ['08:50', '16:59', '17:00']), [
    'running',
    'running',
    'over',
  ]);
  assert.deepEqual(phases(booking('cancelled'), ['08:00', '09:00']), ['over', 'over']);
});

test('check-in closes with a booking that is shorter than the grace period', () => {
  const { checkInClosesAt } = booking('booked', during(TUESDAY, '09:00', '09:15'));
  assert.equal(checkInClosesAt.toISOString(), at(TUESDAY, '09:15'));
});
