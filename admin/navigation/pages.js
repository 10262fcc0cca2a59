import ActivityPage from '../screens/activity/ActivityPage';
import BookingsPage from '../screens/bookings/BookingsPage';
import OverviewPage from '../screens/overview/OverviewPage';
import PeoplePage from '../screens/people/PeoplePage';
import PersonPage from '../screens/people/PersonPage';
import TeamsPage from '../screens/people/TeamsPage';
import ReceptionPage from '../screens/reception/ReceptionPage';
import SettingsPage from '../screens/settings/SettingsPage';
import FloorPage from '../screens/sites/FloorPage';
import SitePage from '../screens/sites/SitePage';
import SitesPage from '../screens/sites/SitesPage';
import TimeOffPage from '../screens/timeOff/TimeOffPage';
import RequestQueuePage from '../screens/workplace/RequestQueuePage';
import ResourcesPage from '../screens/workplace/ResourcesPage';
import ServicesPage from '../screens/workplace/ServicesPage';

/**
 * Each is `{ name, path, title, component }`. One with an `icon` is in the menu, and any other
 * names the menu page that it is `under`. With `withoutSignIn`, it also opens for someone who is
 * not signed in, with no menu. The console opens on the first.
 */
export const PAGES = [
  {
    name: 'Overview',
    path: 'overview',
    title: 'Overview',
    icon: 'stats-chart',
    component: OverviewPage,
  },
  {
    name: 'Sites',
    path: 'sites',
    title: 'Sites and floors',
    icon: 'business',
    component: SitesPage,
  },
  { name: 'Site', path: 'sites/:id', title: 'Site', under: 'Sites', component: SitePage },
  { name: 'Floor', path: 'floors/:id', title: 'Floor', under: 'Sites', component: FloorPage },
  {
    name: 'People',
    path: 'people',
    title: 'People and teams',
    icon: 'people',
    component: PeoplePage,
  },
  { name: 'Person', path: 'people/:id', title: 'Person', under: 'People', component: PersonPage },
  { name: 'Teams', path: 'teams', title: 'Teams', under: 'People', component: TeamsPage },
  {
    name: 'Bookings',
    path: 'bookings',
    title: 'Bookings',
    icon: 'bookmark',
    component: BookingsPage,
  },
  { name: 'TimeOff', path: 'time-off', title: 'Time off', icon: 'sunny', component: TimeOffPage },
  {
    name: 'Services',
    path: 'services',
    title: 'Services',
    icon: 'briefcase',
    component: ServicesPage,
  },
  {
    name: 'RequestQueue',
    path: 'requests',
    title: 'Request queue',
    under: 'Services',
    component: RequestQueuePage,
  },
  {
    name: 'Resources',
    path: 'resources',
    title: 'Resources',
    icon: 'document-text',
    component: ResourcesPage,
  },
  {
    name: 'Reception',
    path: 'reception',
    title: 'Reception',
    icon: 'qr-code',
    component: ReceptionPage,
    withoutSignIn: true,
  },
  {
    name: 'Activity',
    path: 'activity',
    title: 'Activity log',
    icon: 'time',
    component: ActivityPage,
  },
  {
    name: 'Settings',
    path: 'settings',
    title: 'Settings',
    icon: 'settings',
    component: SettingsPage,
  },
];

export const linkingFor = (pages) => ({
  prefixes: [],
  config: {
    path: 'admin',
    screens: Object.fromEntries(pages.map(({ name, path }) => [name, path])),
  },
});
