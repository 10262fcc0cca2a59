import TodayScreen from '../../screens/today/TodayScreen';

export default [{ name: 'Today', path: '', tabIcon: 'home', component: TodayScreen }];
