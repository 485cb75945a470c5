require('@shopify/flash-list/jestSetup');
require('expo-router/testing-library');

// expo-router's testing library mocks Reanimated, and the bottom sheet needs the real module.
jest.dontMock('react-native-reanimated');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated warns about the bottom sheet's dependency arrays, with a stack trace, in every suite.
const { configureReanimatedLogger, ReanimatedLogLevel } = require('react-native-reanimated');
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
