const reactNativePreset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@dr.pogodin',
].join('|');

const nodeProject = {testEnvironment: 'node', modulePathIgnorePatterns: ['<rootDir>/.dev/']};

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {...reactNativePreset.transform, '\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES})/)`],
  // The `node` condition selects the Firebase build that can reach the emulators from Jest.
  testEnvironmentOptions: {customExportConditions: ['node', 'require', 'react-native']},
  setupFiles: ['react-native-gesture-handler/jestSetup'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{dev,domain,functions,src}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/native/'],
    },
    {
      ...reactNativeProject,
      displayName: 'component',
      testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/platform/native/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/__tests__/{functions,rules,sync}/**/*.test.ts'],
    },
    {
      ...reactNativeProject,
      displayName: 'acceptance',
      testMatch: ['<rootDir>/__tests__/acceptance/**/*.test.tsx'],
    },
  ],
};
