import SettingsPage from '../../screens/settings/SettingsPage';

export default [
  {
    name: 'Settings',
    path: 'settings',
    title: 'Settings',
    icon: 'settings',
    component: SettingsPage,
  },
];
