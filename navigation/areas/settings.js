import SettingsScreen from '../../screens/settings/SettingsScreen';

export default [{ name: 'Settings', path: 'settings', component: SettingsScreen }];
