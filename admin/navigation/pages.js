import activity from './areas/activity';
import bookings from './areas/bookings';
import overview from './areas/overview';
import people from './areas/people';
import reception from './areas/reception';
import settings from './areas/settings';
import sites from './areas/sites';
import timeOff from './areas/timeOff';
import workplace from './areas/workplace';

/**
 * Each is `{ name, path, title, component }`. One with an `icon` is in the menu, and any other
 * names the menu page that it is `under`. With `withoutSignIn`, it also opens for someone who is
 * not signed in, with no menu. The console opens on the first.
 */
export const PAGES = [
  overview,
  sites,
  people,
  bookings,
  timeOff,
  workplace,
  reception,
  activity,
  settings,
].flat();

export const linkingFor = (pages) => ({
  prefixes: [],
  config: {
    path: 'admin',
    screens: Object.fromEntries(pages.map(({ name, path }) => [name, path])),
  },
});
