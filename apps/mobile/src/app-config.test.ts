import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';

test('the native projects turn, and ask only for the permissions that the app uses', () => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { ios, android } = JSON.parse(execFileSync(process.execPath, command, { env }))._internal
    .modResults;
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain(
    'UIInterfaceOrientationLandscapeLeft',
  );
  const [activity] = android.manifest.manifest.application[0].activity;
  expect(activity.$['android:screenOrientation']).toBe('unspecified');
  const asked = Platform.select({
    ios: Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key)),
    android: android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', '')),
  });
  expect(asked.sort()).toEqual(
    Platform.select({
      // expo-location links Core Motion, which the App Store accepts only with a purpose.
      ios: [
        'NSLocationWhenInUseUsageDescription',
        'NSMotionUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ],
      // Up to Android 12, the photo picker's permission request needs both storage permissions.
      android: [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
      ],
    }),
  );
});
