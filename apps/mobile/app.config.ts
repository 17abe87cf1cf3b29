import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Callboard',
  slug: 'callboard',
  scheme: 'callboard',
  version: '0.1.0',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  ios: { bundleIdentifier: 'app.callboard.recruiter', supportsTablet: true },
  android: { package: 'app.callboard.recruiter' },
  web: { output: 'single' },
  plugins: ['expo-router'],
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
};

export default config;
