const UNTRANSPILED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify',
  'react-native[^/]*',
  'uuid',
  'htmlparser2',
  'dom[^/]*',
  'entities',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/support/jestEnvironment.js',
  testMatch: ['**/*.test.ts?(x)'],
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  testTimeout: 60_000,
};
