import DueBookingsScreen from '../../screens/workplace/DueBookingsScreen';
import NewRequestScreen from '../../screens/workplace/NewRequestScreen';
import OwnRequestsScreen from '../../screens/workplace/OwnRequestsScreen';
import SitePoliciesScreen from '../../screens/workplace/SitePoliciesScreen';
import WorkplaceScreen from '../../screens/workplace/WorkplaceScreen';

export default [
  { name: 'Services', path: 'services', tabIcon: 'briefcase', component: WorkplaceScreen },
  { name: 'NewRequest', path: 'services/:id', component: NewRequestScreen },
  { name: 'OwnRequests', path: 'requests', component: OwnRequestsScreen },
  { name: 'SitePolicies', path: 'policies', component: SitePoliciesScreen },
  { name: 'DueBookings', path: 'due-bookings', component: DueBookingsScreen },
];
