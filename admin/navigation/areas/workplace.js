import RequestQueuePage from '../../screens/workplace/RequestQueuePage';
import ResourcesPage from '../../screens/workplace/ResourcesPage';
import ServicesPage from '../../screens/workplace/ServicesPage';

export default [
  {
    name: 'Services',
    path: 'services',
    title: 'Services',
    icon: 'briefcase',
    component: ServicesPage,
  },
  {
    name: 'RequestQueue',
    path: 'requests',
    title: 'Request queue',
    under: 'Services',
    component: RequestQueuePage,
  },
  {
    name: 'Resources',
    path: 'resources',
    title: 'Resources',
    icon: 'document-text',
    component: ResourcesPage,
  },
];
