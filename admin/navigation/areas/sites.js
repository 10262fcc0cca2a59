import FloorPage from '../../screens/sites/FloorPage';
import SitePage from '../../screens/sites/SitePage';
import SitesPage from '../../screens/sites/SitesPage';

export default [
  {
    name: 'Sites',
    path: 'sites',
    title: 'Sites and floors',
    icon: 'business',
    component: SitesPage,
  },
  { name: 'Site', path: 'sites/:id', title: 'Site', under: 'Sites', component: SitePage },
  { name: 'Floor', path: 'floors/:id', title: 'Floor', under: 'Sites', component: FloorPage },
];
