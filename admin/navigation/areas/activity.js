import ActivityPage from '../../screens/activity/ActivityPage';

export default [
  {
    name: 'Activity',
    path: 'activity',
    title: 'Activity log',
    icon: 'time',
    component: ActivityPage,
  },
];
