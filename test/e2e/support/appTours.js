import { eq } from 'drizzle-orm';
import { organisations } from '../../../server/db/schema/organisations.js';
import { latestCode, ok } from '../../support/client.js';
import { FRIDAY, THURSDAY, TUESDAY, WEDNESDAY, during } from '../../support/dates.js';
import { HANDBOOK, offerCatering } from '../../support/services.js';
import { askOff } from '../../support/timeOff.js';
import { askForCode, button, dialog, field, openTab, radio, text } from './steps.js';

/** A company in which every screen has something to show. */
async function busyCompany(server) {
  const company = await server.company({ withBlock: true, crowd: 6 });
  const { ana, ben, lead, admin, desks, room, crowd } = company;
  const { order } = await offerCatering(company);
  await Promise.all(
    [
      ana.book(desks[0], during(TUESDAY, '08:10')),
      ben.book(desks[1], during(TUESDAY)),
      lead.book(room, during(TUESDAY, '11:00', '12:00'), { attendeeIds: [ana.id] }),
      ...crowd.map((person, index) => person.book(desks[index], during(THURSDAY))),
      askOff(ana, FRIDAY),
      order(ana),
      admin.post('/admin/resources', HANDBOOK),
    ].map((call) => ok(call)),
  );
  return company;
}

const press = (name) => (page) => button(page, name).first().click();
const choose = (name) => (page) => radio(page, name).click();
const tab = (name) => (page) => openTab(page, name);
const back = press('Back');

const goOffline = (page) => page.context().setOffline(true);

async function close(page) {
  await button(page, 'Close').click();
  await dialog(page).waitFor({ state: 'detached' });
}

const giveAddress = (page, { domain }) => askForCode(page, `new@${domain}`);
const enterCode =
  (alter) =>
  (page, { domain }, server) =>
    field(page, 'Sign-in code').fill(alter(latestCode(server.mailCatcher, `new@${domain}`)));
const giveCode = enterCode((code) => code);
const giveWrongCode = enterCode((code) => code.replace(/\d/, (digit) => 9 - digit));

async function lapse(page, { organisation }, { db }) {
  await db
    .update(organisations)
    .set({ subscriptionActive: false })
    .where(eq(organisations.id, organisation.id));
  await page.reload();
}

// A stop is its name, words that show once it is ready, and the steps from the stop before it.
// The name starts with that of the file which draws the screen, sheet or dialog.
export const TOURS = {
  'signing in': {
    stops: [
      ['SignInScreen', 'Sign in'],
      ['CodeScreen', 'Enter your code', giveAddress],
      ['CodeScreen with a wrong code', /^That code isn't right/, giveWrongCode],
      ['NameScreen', "What's your name?", giveCode],
      ['TodayScreen with no plan', 'No plan yet', press('Get started')],
      ['PassScreen with no plan', 'No pass for today', press('Entry pass')],
      ['BlockedScreen', "We can't open Hereabouts", lapse],
    ],
  },
  'arriving and planning': {
    as: 'ana',
    stops: [
      ['TodayScreen', 'In today'],
      ['InboxScreen', 'New', press(/^Inbox/)],
      ['PassScreen', /^New code in/, back, press('Entry pass')],
      ['ScanScreen', 'Code not recognised', back, press('Scan desk'), press('Foreign code')],
      ['InTodayScreen', 'All sites', back, press(/^All \d+ in today/)],
      ['ScheduleScreen', 'Vacation · pending', back, tab('Schedule')],
      ['PastDaySheet', /^This day is over/, press(/^Monday/)],
      ['DayEditor', /places left/, close, press(/^Wednesday/), choose('Office')],
      ['Select', 'Telok Ayer Studio', press(/^Site/)],
      ['DayEditor offering a desk', 'Book a desk?', choose(/^Riverside/), press('Save')],
      ['TimeOffScreen', 'Pending', close, press('Time off')],
      ['TimeOffSheet', 'Save time off', press('Add time off')],
      ['UsualWeekScreen', 'Book my desk', close, back, press('Usual week')],
      ['UsualDaySheet', 'Leave unplanned', press(/^Mondays/)],
    ],
  },
  booking: {
    as: 'ana',
    path: `/book?date=${WEDNESDAY}`,
    stops: [
      ['BookScreen', 'Also free'],
      ['FilterSheet', 'Show results', press(/^Filters/)],
      ['BookScreen as a map', 'North', close, press('Show map')],
      ['ConfirmBookingScreen', 'Good to know', press(/^Book Desk/)],
      ['BookingListScreen', /^Check in by/, back, press('Show list'), press('My bookings')],
      ['ViewBookingScreen', 'Good to know', press(/^Desk N-01/)],
      ['TimeSheet', 'Save', press('Change time')],
      ['ConfirmProvider', 'Keep booking', close, press('Cancel booking')],
      ['MoveBookingScreen', 'Suggested', press('Keep booking'), press('Change desk')],
      ['OtherDaysScreen', 'Choose days', back, press('Book other days')],
      ['WaitForDay', 'Join the waitlist', press(/^Waitlist for/)],
      ['ViewBookingScreen offline', 'Good to know', goOffline, close, back],
    ],
  },
  'leading a team': {
    as: 'lead',
    stops: [
      ['AttendeeSheet', 'Done', press(/^Harbour/), press('Edit attendees')],
      ['PeopleScreen', /^Adam/, close, back, tab('People'), choose('Everyone')],
      ['ColleagueScreen', 'Off', press(/^Ana/)],
      ['PeopleScreen as a grid', 'Remote', back, choose(/^Team/)],
      ['ApprovalsScreen', 'Approve', press(/^1 request for time off/)],
      ['RejectionSheet', 'Reject request', press(/^Reject Ana/)],
      ['TeamDayScreen', 'Best day', close, back, press(/^Plan a team day/)],
      ['TeamDaySheet', 'Book for the team', press(/^Best day/i)],
    ],
  },
  'asking for services': {
    as: 'ana',
    path: '/services',
    stops: [
      ['WorkplaceScreen', '1 open request'],
      ['NewRequestScreen', /answers above/, press('Catering'), press('Send request')],
      ['WorkplaceScreen with resources', 'Handbook', back, choose('Resources')],
      ['OwnRequestsScreen', 'Open', press('My requests')],
      ['OwnRequestSheet', 'Cancel request', press(/^Catering/)],
    ],
  },
  'settings and oversight': {
    as: 'admin',
    path: '/settings',
    stops: [
      ['SettingsScreen', 'How you work'],
      ['SettingSheet', 'Add a photo', press('Edit name and photo')],
      ['CalendarSection', 'Copy address', close, press(/^Calendar feed/), press(/^Get my private/)],
      ['DueBookingsScreen', 'Release', close, press(/^Due bookings/)],
      ['SitePoliciesScreen', 'Capacity', back, press(/^Site policies/)],
    ],
  },
};

/** Walks one of the tours, and calls `look(page, name)` at each of its stops. */
export async function takeTour({ as, path, stops }, { server, openApp }, look) {
  const company = await busyCompany(server);
  const page = await openApp(company[as], { path });
  for (const [name, words, ...steps] of stops) {
    for (const step of steps) await step(page, company, server);
    await text(page, words).first().waitFor();
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await look(page, name);
  }
}
