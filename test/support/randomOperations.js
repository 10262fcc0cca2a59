import { MINUTE, addDays, dateIn, shift } from '@hereabouts/domain/time';
import fc from 'fast-check';
import { recurringJobs } from '../../server/jobs/index.js';
import { during } from './dates.js';
import { askOff } from './timeOff.js';
import { officeOn } from './usualWeek.js';

const HOURS = [
  ['09:00', '17:00'],
  ['08:00', '12:00'],
  ['12:00', '18:00'],
  ['10:00', '11:00'],
];

const oneOf = (items, pick) => items[pick % items.length];
const dateOf = ({ server, day }) => addDays(dateIn(server.clock.now(), 'UTC'), day);
const rangeOf = (draw) => during(dateOf(draw), ...draw.hours);
const desksOf = ({ desks, singaporeDesk }) => [...desks, singaporeDesk];
const siteOf = ({ company, pick }) => (pick % 4 ? company.london : company.singapore);
const guestsOf = ({ company, guests }) => guests.map((guest) => oneOf(company.users, guest).id);

/** An operation on one of the rows that `query` finds, by the person whose row it is. */
const onRow = (query) => (act) => async (draw) => {
  const { server, company, who } = draw;
  const { rows } = await server.db.$client.query(query, [company.organisation.id]);
  if (rows.length === 0) return null;
  const found = oneOf(rows, who);
  return act({ ...draw, ...found, person: company.users.find(({ id }) => id === found.userId) });
};

const bookingsWhere = (condition) => `
  select b.id, owner_id as "userId", space_id as "spaceId", start_at as "startAt"
  from bookings b join spaces s on s.id = space_id join users u on u.id = owner_id
  where b.org_id = $1 and ${condition} order by start_at, s.name, u.name, state`;
const onBooking = onRow(bookingsWhere("state in ('booked', 'checked_in')"));
const onSoonest = onRow(`${bookingsWhere("state in ('booked', 'checked_in')")} limit 3`);
const onEnded = onRow(bookingsWhere("state not in ('booked', 'checked_in')"));
const onShared = onRow(bookingsWhere("state = 'booked' and type <> 'desk'"));
const onRequest = onRow(`
  select t.id, user_id as "userId" from time_off t join users u on u.id = user_id
  where t.org_id = $1 and state in ('pending', 'approved') order by start_date, u.name, half`);

const book = (spacesOf, attendeesOf) => (draw) =>
  draw.person.book(oneOf(spacesOf(draw.company), draw.pick), rangeOf(draw), {
    attendeeIds: attendeesOf?.(draw),
    cancelBookings: draw.cancelBookings,
  });
const bookBlock = book(({ blocks }) => blocks, guestsOf);

const edit = (fieldsOf) => (draw) =>
  draw.person.patch(`/bookings/${draw.id}`, {
    ...fieldsOf(draw),
    cancelBookings: draw.cancelBookings,
  });

const own =
  (...actions) =>
  ({ person, id, pick, spaceId, startAt }) =>
    person.post(`/bookings/${id}/${oneOf(actions, pick)}`, { spaceId, startAt });

/** Each gives the reply to one call, or null when there was nothing to act on. */
export const OPERATIONS = {
  bookDesk: book(desksOf),
  bookRoom: book(({ room }) => [room], guestsOf),
  bookBlock: (draw) =>
    bookBlock({ ...draw, person: oneOf([draw.company.lead, draw.company.cleo], draw.who) }),
  claimDesk: ({ person, company, pick, cancelBookings }) =>
    person.post('/desk-claims', { qrCode: oneOf(company.desks, pick).qrCode, cancelBookings }),
  changeHours: onBooking(edit(rangeOf)),
  changeDesk: onBooking(
    edit(({ company, pick }) => ({ spaceId: oneOf(desksOf(company), pick).id })),
  ),
  changeBlock: onShared(edit(({ company, pick }) => ({ spaceId: oneOf(company.blocks, pick).id }))),
  changeAttendees: onShared(edit((draw) => ({ attendeeIds: guestsOf(draw) }))),
  cancel: onBooking(own('cancel')),
  checkIn: onSoonest(own('check-in')),
  leaveOrMove: onSoonest(own('leave', 'running-late', 'desk-taken')),
  revive: onEnded(own('check-in', 'cancel', 'leave', 'running-late')),
  oversee: onSoonest(({ company, id, pick }) =>
    company.admin.post(`/admin/bookings/${id}/${oneOf(['check-in', 'release', 'cancel'], pick)}`),
  ),
  plan: (draw) =>
    draw.person.plan(dateOf(draw), oneOf(['office', 'remote', 'off'], draw.pick), {
      siteId: siteOf(draw).id,
      cancelBookings: draw.cancelBookings,
    }),
  takeDaysOff: (draw) =>
    askOff(draw.person, dateOf(draw), {
      endDate: addDays(dateOf(draw), draw.pick % 2),
      cancelBookings: draw.cancelBookings,
    }),
  takeHalfDay: (draw) =>
    askOff(draw.person, dateOf(draw), {
      half: oneOf(['morning', 'afternoon'], draw.pick),
      cancelBookings: draw.cancelBookings,
    }),
  cancelTimeOff: onRequest(({ person, id }) => person.post(`/time-off/${id}/cancel`)),
  decideTimeOff: onRequest(({ company, person, id, pick }) =>
    ([company.ana, company.ben].includes(person) ? company.lead : company.admin).post(
      `/time-off/${id}/${oneOf(['approve', 'reject'], pick)}`,
    ),
  ),
  wait: (draw) => draw.person.post('/waitlist', { siteId: siteOf(draw).id, ...rangeOf(draw) }),
  setUsualWeek(draw) {
    const [start, end] = draw.hours;
    const days = officeOn(siteOf(draw), [2, 3, 4, 5].slice(draw.day), { start, end });
    return draw.person.put('/usual-week', { autoBook: draw.cancelBookings, days });
  },
  closeOrReopen(draw) {
    const [{ admin }, date] = [draw.company, dateOf(draw)];
    const path = `/admin/sites/${siteOf(draw).id}/closures`;
    return draw.who % 3
      ? admin.delete(`${path}/${date}`)
      : admin.post(path, {
          startDate: date,
          endDate: date,
          reason: 'Repairs',
          cancelBookings: true,
        });
  },
  deactivate: ({ company, pick, who }) =>
    company.admin.post(
      `/admin/people/${oneOf([company.ben, company.crowd[0]], pick).id}/deactivate`,
      {
        cancelBookings: who % 2 === 0,
      },
    ),
};

// Bookings are drawn more often, so that the rest have something to act on.
const NAMES = [...Object.keys(OPERATIONS), 'bookDesk', 'bookDesk', 'bookBlock', 'bookBlock'];

const draw = fc.record({
  name: fc.constantFrom(...NAMES),
  who: fc.nat(839),
  pick: fc.nat(839),
  day: fc.nat(2),
  hours: fc.constantFrom(...HOURS),
  guests: fc.array(fc.nat(839), { maxLength: 2 }),
  cancelBookings: fc.constantFrom(true, true, false),
});

/** A moment: the clock moves on, and then a few people act at once, perhaps beside the jobs. */
export const moment = fc.record({
  minutes: fc.constantFrom(0, 0, 5, 10, 25, 50),
  withJobs: fc.constantFrom(false, false, false, true),
  draws: fc.array(draw, { minLength: 1, maxLength: 4 }),
});

async function runJobs({ deps }) {
  for (const job of recurringJobs) await job.run(deps);
}

/** Gives `{ name, reply }` for each of the moment's operations. */
export async function live(server, company, { minutes, withJobs, draws }) {
  server.clock.stopAt(shift(server.clock.now(), minutes * MINUTE));
  async function act({ name, ...drawn }) {
    const person = oneOf(company.users, drawn.who);
    return { name, reply: await OPERATIONS[name]({ ...drawn, server, company, person }) };
  }
  const [, ...results] = await Promise.all([withJobs && runJobs(server), ...draws.map(act)]);
  return results;
}
