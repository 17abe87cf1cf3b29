import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.callboard.recruiter';
const BLACK = '#000000';

// Added by Expo's template or its modules, and never used here.
const UNUSED_ANDROID_PERMISSIONS = ['SYSTEM_ALERT_WINDOW', 'RECEIVE_BOOT_COMPLETED'];

const config: ExpoConfig = {
  name: 'Callboard',
  slug: 'callboard',
  scheme: 'callboard',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BLACK },
    // The offline cache holds artists' personal data, which must not reach a cloud backup.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BLACK }],
    ['expo-notifications', { icon: './assets/notification.png', color: '#FF6B35' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Callboard uses your location to find artists near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The module links Core Motion, and the App Store refuses that without a purpose (ITMS-90683).
        motionUsagePermission: 'Callboard never reads your motion, and works the same without it.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Callboard uses the photo you choose as your company’s logo.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
};

export default config;
