// Stand-ins for the phone's native modules. Everything above them, and the API, is real.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { nodeFetch } from './node-fetch';

configure({ asyncUtilTimeout: 20_000 });
globalThis.fetch = nodeFetch;

jest.mock('expo/fetch', () => ({ fetch: jest.requireActual('./node-fetch').nodeFetch }));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = {
    scheme: 'callboard',
    version: '0.0.0',
    extra: { apiUrl: process.env.TEST_API_URL },
  };
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig, linkingUri: 'callboard://' },
  };
});
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `callboard://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItem: (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, {
    clearDiskCache: jest.fn(),
    clearMemoryCache: jest.fn(),
    prefetch: jest.fn(),
  }),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
// The test renderer has no native views for the sheet to find its scroll view by.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('expo-notifications', () => jest.requireActual('./notifications'));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Replies from the real API arrive between a test's steps, where nothing can wrap them in `act`.
const reportError = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act')) reportError(message, ...rest);
};
