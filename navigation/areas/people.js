import ColleagueScreen from '../../screens/people/ColleagueScreen';
import InTodayScreen from '../../screens/people/InTodayScreen';
import PeopleScreen from '../../screens/people/PeopleScreen';
import TeamDayScreen from '../../screens/people/TeamDayScreen';

export default [
  { name: 'People', path: 'people', tabIcon: 'people', component: PeopleScreen },
  { name: 'Colleague', path: 'people/:id', component: ColleagueScreen },
  { name: 'InToday', path: 'in-today', component: InTodayScreen },
  { name: 'TeamDay', path: 'team-day', component: TeamDayScreen },
];
