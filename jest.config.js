// Packages that ship only ES modules or Flow, and so have to pass through Babel.
const UNCOMPILED =
  '(@react-native[^/]*|react-native[^/]*|@react-navigation|standard-navigation|lucide-react-native|uuid|p-retry|is-network-error)';

const shared = {
  roots: ['<rootDir>/src'],
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED}/)`],
};

/** The whole app, over fakes of the native modules. */
const wholeApp = platform => ({
  ...shared,
  displayName: platform,
  roots: ['<rootDir>/integration'],
  testMatch: ['**/*.test.ts'],
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {...shared, displayName: 'node', testMatch: ['**/*.test.ts']},
    // Screens in states that only a phone has.
    {
      ...shared,
      displayName: 'phone',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
    },
    wholeApp('android'),
    wholeApp('ios'),
  ],
};
