import PeoplePage from '../../screens/people/PeoplePage';
import PersonPage from '../../screens/people/PersonPage';
import TeamsPage from '../../screens/people/TeamsPage';

export default [
  {
    name: 'People',
    path: 'people',
    title: 'People and teams',
    icon: 'people',
    component: PeoplePage,
  },
  { name: 'Person', path: 'people/:id', title: 'Person', under: 'People', component: PersonPage },
  { name: 'Teams', path: 'teams', title: 'Teams', under: 'People', component: TeamsPage },
];
