import TimeOffPage from '../../screens/timeOff/TimeOffPage';

export default [
  { name: 'TimeOff', path: 'time-off', title: 'Time off', icon: 'sunny', component: TimeOffPage },
];
