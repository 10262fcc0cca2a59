import assert from 'node:assert/strict';
import { test } from 'node:test';
import { displacedBookings, hoursToBook, personalToday } from '@hereabouts/domain/planRules';
import { MONDAY, TUESDAY, WEDNESDAY, at } from '../support/dates.js';

const london = { id: 'london', timezone: 'Europe/London', policy: { maxHours: 12 } };
const singapore = { id: 'singapore', timezone: 'Asia/Singapore' };
const day = (date, siteId) => ({ date, siteId, start: '09:00', end: '17:00' });

const todayAt = (time, { plans = [], defaultSiteId }) =>
  personalToday(
    { plans, sites: [london, singapore], preference: { defaultSiteId }, organisation: london },
    new Date(at(MONDAY, time)),
  );

test("today is the office plan's date, else the favourite site's, else the organisation's", () => {
  assert.equal(todayAt('23:30', {}), MONDAY);
  assert.equal(todayAt('23:30', { defaultSiteId: 'singapore' }), TUESDAY);
  assert.equal(todayAt('23:30', { plans: [day(TUESDAY, 'singapore')] }), TUESDAY);
  assert.equal(
    todayAt('23:30', { plans: [day(MONDAY, 'london')], defaultSiteId: 'singapore' }),
    MONDAY,
  );
  assert.equal(todayAt('12:00', { plans: [day(TUESDAY, 'singapore')] }), MONDAY);
});

test('with two sites on their planned dates at once, the first holds until its hours end', () => {
  const plans = [day(MONDAY, 'london'), day(TUESDAY, 'singapore')];
  assert.equal(todayAt('16:30', { plans }), MONDAY);
  assert.equal(todayAt('23:30', { plans }), TUESDAY);
});

test('at 15:00, tomorrow is offered with the usual hours', () => {
  assert.deepEqual(hoursToBook(day(WEDNESDAY), london, new Date(at(TUESDAY, '15:00'))), {
    start: '09:00',
    end: '17:00',
  });
});

test("once today's hours are over, the evening is offered, up to midnight", () => {
  const offered = (time) => hoursToBook(day(TUESDAY), london, new Date(at(TUESDAY, time)));
  assert.deepEqual(offered('18:20'), { start: '18:00', end: '21:00' });
  assert.deepEqual(offered('22:20'), { start: '22:00', end: '23:59' });
});

test('going remote gives up a room, unless others are coming to it', () => {
  const room = (attendeeIds) => ({
    ...day(MONDAY, 'london'),
    space: { type: 'room' },
    attendeeIds,
  });
  assert.deepEqual(
    displacedBookings([room([]), room(['ben'])], { date: MONDAY, status: 'remote' }),
    [room([])],
  );
});
