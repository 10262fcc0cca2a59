import ApprovalsScreen from '../../screens/schedule/ApprovalsScreen';
import ScheduleScreen from '../../screens/schedule/ScheduleScreen';
import TimeOffScreen from '../../screens/schedule/TimeOffScreen';
import UsualWeekScreen from '../../screens/schedule/UsualWeekScreen';

export default [
  { name: 'Schedule', path: 'schedule', tabIcon: 'calendar', component: ScheduleScreen },
  { name: 'UsualWeek', path: 'usual-week', component: UsualWeekScreen },
  { name: 'TimeOff', path: 'time-off', component: TimeOffScreen },
  { name: 'Approvals', path: 'approvals', component: ApprovalsScreen },
];
