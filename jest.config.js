const reactNativePreset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@dr.pogodin',
  'vcard-creator',
].join('|');

const baseProject = {
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES})/)`],
  modulePathIgnorePatterns: ['<rootDir>/\\.dev/'],
  setupFiles: ['<rootDir>/dev/jest/setUpEnvironment.js'],
};

const nodeProject = {...baseProject, testEnvironment: 'node'};

const reactNativeProject = {
  ...baseProject,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {...reactNativePreset.transform, '\\.mjs$': 'babel-jest'},
  // The `node` condition selects the Firebase build that can reach the emulators from Jest.
  testEnvironmentOptions: {customExportConditions: ['node', 'require', 'react-native']},
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setUpReactNative.js'],
};

module.exports = {
  testTimeout: 60_000,
  // Emulator tests mostly wait, so no core is reserved for the main process.
  maxWorkers: '100%',
  // Each project transforms its modules anew, so there is one for each environment and no more.
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/native/'],
    },
    {
      ...reactNativeProject,
      displayName: 'react-native',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/native/**/*.test.ts'],
    },
  ],
};
