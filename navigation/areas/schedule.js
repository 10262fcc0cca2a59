import ApprovalsScreen from '../../screens/schedule/ApprovalsScreen';
import ScheduleScreen from '../../screens/schedule/ScheduleScreen';
import TimeOffScreen from '../../screens/schedule/TimeOffScreen';

export default [
  { name: 'Schedule', path: 'schedule', tabIcon: 'calendar', component: ScheduleScreen },
  { name: 'TimeOff', path: 'time-off', component: TimeOffScreen },
  { name: 'Approvals', path: 'approvals', component: ApprovalsScreen },
];
