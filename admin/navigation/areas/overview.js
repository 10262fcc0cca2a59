import OverviewPage from '../../screens/overview/OverviewPage';

export default [
  {
    name: 'Overview',
    path: 'overview',
    title: 'Overview',
    icon: 'stats-chart',
    component: OverviewPage,
  },
];
