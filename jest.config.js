const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@noble',
  '@exodus',
  'reanimated-color-picker',
  'nanoid',
  '@sentry',
  'firebase/',
  '@firebase/util',
  'rbush',
  'quickselect',
  'clipper2-ts',
  'polylabel',
  'tinyqueue',
];

/** These need the emulators. */
const SERVER_TEST_PATTERN = '\\.server\\.test\\.ts$';

const common = {
  // Looking up a global in Jest's sandbox is slow enough to dominate a loop over pixels.
  sandboxInjectedGlobals: ['Math'],
  testPathIgnorePatterns: ['/node_modules/', SERVER_TEST_PATTERN],
  moduleNameMapper: {
    '\\.html$': '<rootDir>/testing/htmlAsset.js',
    '^@/(.*)$': '<rootDir>/$1',
    // The build that Metro selects through joi's `browser` field. The Node build needs Buffer.
    '^joi$': 'joi/dist/joi-browser.min.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/(.*/)?dist/', '<rootDir>/benchmarks/node_modules/'],
};

const createPlatformProject = (platform, directories) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Added to the preset's transforms. Firebase ships an .mjs file.
  transform: { '\\.mjs$': 'babel-jest' },
  testEnvironment: '<rootDir>/testing/skiaEnvironment.js',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
  testMatch: [`<rootDir>/@(${directories.join('|')})/**/*.test.ts?(x)`],
});

module.exports = {
  testTimeout: 180_000,
  // The default leaves one of two cores idle.
  maxWorkers: '100%',
  projects: [
    {
      ...common,
      displayName: 'node',
      testEnvironment: 'node',
      // joi's bundle refers to `self`, which React Native defines.
      globals: { self: {} },
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      testMatch: ['<rootDir>/@(core|utils|storage|dev|functions)/**/*.test.ts'],
    },
    {
      ...common,
      displayName: 'server',
      testEnvironment: 'node',
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      setupFiles: ['<rootDir>/testing/server/disableKeepAlive.ts'],
      testRegex: SERVER_TEST_PATTERN,
      testPathIgnorePatterns: ['/node_modules/'],
    },
    createPlatformProject('ios', [
      'app',
      'components',
      'hooks',
      'formats',
      'rendering',
      'services',
    ]),
    createPlatformProject('android', ['services']),
  ],
};
