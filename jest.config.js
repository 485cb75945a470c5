const expoPreset = require('jest-expo/jest-preset');

/** Prefixes of the packages that ship JSX, Flow or ES modules. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'flatbush',
  'flatqueue',
];
const UNTRANSFORMED_PATTERN = `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`;

module.exports = {
  // With a cold transform cache, the first screen test also compiles every route.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{domain,api,store,dev}/**/*.test.ts'],
      transform: {
        '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      transformIgnorePatterns: [UNTRANSFORMED_PATTERN],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/{screens,device,config,i18n}/**/*.test.{ts,tsx}'],
      globalSetup: '<rootDir>/tests/support/compileStylesheet.js',
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [
        UNTRANSFORMED_PATTERN,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
      moduleNameMapper: {
        // The entry that Metro uses. In the CommonJS build, worklets capture all of react-native.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      },
      // renderRouter installs fake timers. Response streams stall unless microtasks stay real.
      fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
      setupFilesAfterEnv: ['<rootDir>/tests/support/jestNativeSetup.js'],
    },
  ],
};
