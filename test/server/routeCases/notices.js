import { ok } from '../../support/client.js';
import { WEDNESDAY, during } from '../../support/dates.js';

async function invitedToMeeting({ ana, ben, room }) {
  await ok(ben.book(room, during(WEDNESDAY, '10:00', '11:00'), { attendeeIds: [ana.id] }));
}

export default [
  { route: 'GET /notices', valid: invitedToMeeting },
  { route: 'POST /notices/read', valid: invitedToMeeting },
  {
    route: 'POST /notices/:id/read',
    async valid(company) {
      await invitedToMeeting(company);
      return { params: { id: (await ok(company.ana.get('/notices'))).items[0].id } };
    },
  },
  { route: 'POST /device-tokens', valid: () => ({ body: { pushToken: 'a', platform: 'ios' } }) },
  { route: 'GET /reminders' },
  { route: 'PUT /reminders/scheduled', valid: () => ({ body: { keys: [] } }) },
];
