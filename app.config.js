const NAVY = '#1E3A6E';
const CAMERA_USE = 'Hereabouts uses the camera to scan the code on your desk or room.';
const LOCATION_USE =
  'Hereabouts checks you in when you reach your office, even while the app is closed. It tells your company only which office you entered or left.';

const android = (...names) => names.map((name) => `android.permission.${name}`);

export default {
  name: 'Hereabouts',
  slug: 'hereabouts',
  version: '1.1.0',
  scheme: 'hereabouts',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.hereabouts',
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: CAMERA_USE,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.hereabouts',
    // A backup would carry one person's schedule and waiting edits to another phone.
    allowBackup: false,
    permissions: android('CAMERA', 'SCHEDULE_EXACT_ALARM'),
    // Expo's template and libraries ask for these, and the app uses none of them.
    blockedPermissions: android(
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'WRITE_SETTINGS',
    ),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 96, backgroundColor: NAVY }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    '@react-native-community/datetimepicker',
    'expo-web-browser',
    ['expo-notifications', { icon: './assets/adaptive-icon.png', color: NAVY }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Hereabouts shows the photo you choose to your colleagues.',
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USE,
        locationAlwaysAndWhenInUsePermission: LOCATION_USE,
        locationAlwaysPermission: LOCATION_USE,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL },
};
