const UNTRANSPILED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify',
  'react-native[^/]*',
  'uuid',
  'emoji-regex',
  'htmlparser2',
  'dom[^/]*',
  'entities',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/support/jestEnvironment.js',
  testMatch: ['**/*.test.ts?(x)'],
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/test/support/nativeViewMocks.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  testTimeout: 60_000,
};
