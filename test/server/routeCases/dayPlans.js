import { MONDAY, START, SUNDAY, WEDNESDAY } from '../../support/dates.js';

export default [
  { route: 'GET /today' },
  { route: 'GET /day-plans', valid: () => ({ query: { from: MONDAY, to: SUNDAY } }) },
  {
    route: 'PUT /day-plans',
    valid: ({ london }) => ({
      body: {
        date: WEDNESDAY,
        status: 'office',
        siteId: london.id,
        start: '09:00',
        end: '17:00',
        note: 'Demo',
        updatedAt: START,
      },
    }),
  },
  { route: 'GET /places-left', valid: () => ({ query: { date: WEDNESDAY } }) },
];
