import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDays,
  dateIn,
  datesBetween,
  instantAt,
  overlaps,
  weekOf,
} from '@hereabouts/domain/time';
import { dateSpan, firstName, listed, relativeDate, spaceTitle } from '@hereabouts/domain/wording';
import { MONDAY, SUNDAY, TUESDAY, WEDNESDAY, at, during } from '../support/dates.js';

test('a week runs from Monday to Sunday, seen from either end', () => {
  assert.deepEqual(weekOf(SUNDAY), { from: MONDAY, to: SUNDAY });
  assert.deepEqual(weekOf(MONDAY), { from: MONDAY, to: SUNDAY });
});

test('09:00 in London follows the clock change', () => {
  assert.equal(
    instantAt('2027-03-23', '09:00', 'Europe/London').toISOString(),
    at('2027-03-23', '09:00'),
  );
  assert.equal(
    instantAt('2027-03-30', '09:00', 'Europe/London').toISOString(),
    at('2027-03-30', '08:00'),
  );
});

test('one instant has a date of its own in each zone', () => {
  assert.equal(dateIn(at(MONDAY, '23:30'), 'Europe/London'), MONDAY);
  assert.equal(dateIn(at(MONDAY, '23:30'), 'Asia/Singapore'), TUESDAY);
});

test('dates count across clock changes, leap days and years', () => {
  assert.deepEqual(datesBetween('2027-03-27', '2027-03-29'), [
    '2027-03-27',
    '2027-03-28',
    '2027-03-29',
  ]);
  assert.equal(addDays('2028-02-28', 1), '2028-02-29');
  assert.equal(addDays('2027-01-01', -1), '2026-12-31');
});

test('ranges that only touch do not overlap', () => {
  const morning = during(TUESDAY, '09:00', '13:00');
  assert.equal(overlaps(morning, during(TUESDAY, '13:00')), false);
  assert.equal(overlaps(morning, during(TUESDAY, '12:59')), true);
});

test('dates, names and lists read as people write them', () => {
  assert.equal(dateSpan(MONDAY, SUNDAY), '11 – 17 January');
  assert.equal(dateSpan('2027-03-29', '2027-04-04'), '29 Mar – 4 Apr');
  assert.deepEqual(
    [MONDAY, TUESDAY, WEDNESDAY].map((date) => relativeDate(date, MONDAY)),
    ['today', 'tomorrow', 'Wed 13 Jan'],
  );
  assert.deepEqual(['Müller, Zoë', 'Ana Silva', 'Cher'].map(firstName), ['Zoë', 'Ana', 'Cher']);
  assert.equal(listed(['Ana', 'Ben', 'Cleo']), 'Ana, Ben and Cleo');
  assert.deepEqual(
    ['N-08', 'Desk 4'].map((name) => spaceTitle({ type: 'desk', name })),
    ['Desk N-08', 'Desk 4'],
  );
});
