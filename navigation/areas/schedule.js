import ScheduleScreen from '../../screens/schedule/ScheduleScreen';

export default [
  { name: 'Schedule', path: 'schedule', tabIcon: 'calendar', component: ScheduleScreen },
];
