/* eslint-env jest */
const {Platform, ReactNativeVersion} = require('react-native');

require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000.0.0, for which the drawer uses a deprecated API and warns.
const {major, minor, patch} = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, {major, minor, patch});
