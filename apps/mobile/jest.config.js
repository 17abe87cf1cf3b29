const UNBUILT_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@gorhom',
  '@shopify/flash-list',
];

function project(platform) {
  const { watchPlugins, transform, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNBUILT_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/testing/no-styles.ts',
      // As in Metro. Worklets in the CommonJS build would capture whole modules.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      '^axios$': require.resolve('axios'),
      ...preset.moduleNameMapper,
    },
    setupFiles: ['<rootDir>/src/testing/node-fetch.ts', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/src/testing/device.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/src/testing/start-api.js',
  globalTeardown: '<rootDir>/src/testing/stop-api.js',
  maxWorkers: '100%',
  // On a cold cache the first test also compiles the whole app.
  testTimeout: 300_000,
};
