import { ok } from '../../support/client.js';
import { WEDNESDAY, during } from '../../support/dates.js';
import { officeOn } from '../../support/usualWeek.js';

async function waitForTheOnlyDesk({ ana, ben, singapore, singaporeDesk }) {
  const range = during(WEDNESDAY, '01:00', '09:00');
  await ok(ben.book(singaporeDesk, range));
  const { id } = await ok(ana.post('/waitlist', { siteId: singapore.id, ...range }));
  return { params: { id } };
}

export default [
  { route: 'GET /usual-week' },
  {
    route: 'PUT /usual-week',
    valid: ({ london }) => ({ body: { autoBook: true, days: officeOn(london, [3]) } }),
  },
  {
    route: 'GET /waitlist',
    async valid(company) {
      await waitForTheOnlyDesk(company);
    },
  },
  {
    route: 'POST /waitlist',
    valid: ({ london }) => ({ body: { siteId: london.id, ...during(WEDNESDAY) } }),
  },
  { route: 'DELETE /waitlist/:id', valid: waitForTheOnlyDesk },
];
