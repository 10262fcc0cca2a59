import assert from 'node:assert/strict';
import { test } from 'node:test';
import { teamToSeat } from '@hereabouts/domain/teamBlocks';
import { TUESDAY } from '../support/dates.js';

test('a block starts with those of the team who can come and fit, and says who is left out', () => {
  const person = (name, day) => ({ name, days: [{ date: TUESDAY, status: 'office', ...day }] });
  const team = [
    person('Ana Silva', { status: 'off' }),
    person('Ben Carter', { siteId: 'singapore' }),
    person('Cleo Park', { siteId: 'london', zone: 'North' }),
    person('Dev Patel', { status: 'remote' }),
    person('Eve Stone', { siteId: 'london' }),
  ];
  assert.deepEqual(teamToSeat(team, TUESDAY, { siteId: 'london', capacity: 2 }), {
    attendees: [team[3]],
    note: 'Off that day: Ana. At another site: Ben. Already booked: Cleo. No desk is left for Eve.',
  });
});
