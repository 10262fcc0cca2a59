import assert from 'node:assert/strict';
import { test } from 'node:test';
import moment from '@hereabouts/domain/moment';
import { timeIn } from '@hereabouts/domain/time';

const noonInLondon = (date) => timeIn(`${date}T12:00Z`, 'Europe/London');

test("the app has clock changes for two years past its zone data's release, and the server for all", async () => {
  const year = parseInt(moment.tz.dataVersion, 10) + 2;
  assert.deepEqual([`${year}-07-01`, `${year}-12-31`].map(noonInLondon), ['13:00', '12:00']);

  await import('@hereabouts/domain/allZoneYears');
  assert.deepEqual(['2001-07-01', '2099-07-01'].map(noonInLondon), ['13:00', '13:00']);
});
