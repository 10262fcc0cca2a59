import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_POLICY } from '@hereabouts/domain/model';
import { hoursToOffer } from '@hereabouts/domain/suggestions';
import { hoursSpan } from '@hereabouts/domain/wording';
import { TUESDAY, WEDNESDAY, at } from '../support/dates.js';

function offered(type, date, time, timezone = 'Europe/London') {
  const plan = { date, start: '09:00', end: '17:00' };
  const site = { timezone, policy: DEFAULT_POLICY };
  return hoursSpan(hoursToOffer(type, plan, site, new Date(at(TUESDAY, time))));
}

test('a room is offered for the next hour at its site, and a block for the working day', () => {
  assert.equal(offered('team_block', WEDNESDAY, '15:10'), '09:00 – 17:00');
  assert.equal(offered('room', WEDNESDAY, '15:10'), '09:00 – 10:00');
  assert.equal(offered('room', TUESDAY, '07:00'), '09:00 – 10:00');
  assert.equal(offered('room', TUESDAY, '15:10'), '15:30 – 16:30');
  assert.equal(offered('room', TUESDAY, '08:00', 'Asia/Kathmandu'), '14:00 – 15:00');
  assert.equal(offered('amenity', TUESDAY, '23:45'), '23:30 – 23:59');
});
