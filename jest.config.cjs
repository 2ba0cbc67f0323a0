/** Packages that ship JSX, TypeScript or ES modules, which Jest cannot load as they are. */
const uncompiled = [
  '(@[^/]+/)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@sentry',
  'axios',
  'recoil',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/{native,components}/**/*.test.{ts,tsx}'],
  // A first render compiles much of React Native when the cache is cold.
  testTimeout: 60_000,
  transformIgnorePatterns: [`node_modules/(?!(${uncompiled.join('|')})/)`],
};
