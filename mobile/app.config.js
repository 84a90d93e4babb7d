const { APP_ID } = require('@books/rules/app');

const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY;

const UNWANTED_ON_ANDROID = [
  'ACCESS_BACKGROUND_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

module.exports = {
  name: 'Neighbourhood Books',
  slug: 'neighbourhood-books',
  version: require('../package.json').version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: process.env.ANDROID_PUSH_CONFIG,
    blockedPermissions: UNWANTED_ON_ANDROID.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: 'The camera reads barcodes. No picture is kept or sent.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location places your home, to find families nearby.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { defaultChannel: 'loans' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};
