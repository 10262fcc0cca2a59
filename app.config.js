const NAVY = '#1E3A6E';

export default {
  name: 'Hereabouts',
  slug: 'hereabouts',
  version: '1.0.0',
  scheme: 'hereabouts',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.hereabouts', supportsTablet: true },
  android: {
    package: 'app.hereabouts',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 96, backgroundColor: NAVY }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl: process.env.API_URL },
};
