import InboxScreen from '../../screens/today/InboxScreen';
import PassScreen from '../../screens/today/PassScreen';
import ScanScreen from '../../screens/today/ScanScreen';
import TodayScreen from '../../screens/today/TodayScreen';

export default [
  { name: 'Today', path: '', tabIcon: 'home', component: TodayScreen },
  { name: 'Inbox', path: 'inbox', component: InboxScreen },
  { name: 'Pass', path: 'pass', component: PassScreen },
  { name: 'Scan', path: 'scan', component: ScanScreen },
];
