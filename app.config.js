const NAVY = '#1E3A6E';
const CAMERA_USE = 'Hereabouts uses the camera to scan the code on your desk or room.';

export default {
  name: 'Hereabouts',
  slug: 'hereabouts',
  version: '1.0.0',
  scheme: 'hereabouts',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.hereabouts',
    supportsTablet: true,
    infoPlist: { NSCameraUsageDescription: CAMERA_USE },
  },
  android: {
    package: 'app.hereabouts',
    permissions: ['android.permission.CAMERA'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 96, backgroundColor: NAVY }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    'expo-web-browser',
    [
      'expo-image-picker',
      {
        photosPermission: 'Hereabouts shows the photo you choose to your colleagues.',
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL },
};
