// Packages that ship only ES modules or Flow, and so have to pass through Babel.
const UNCOMPILED =
  '(@react-native[^/]*|react-native[^/]*|@react-navigation|standard-navigation|lucide-react-native|uuid|p-retry|is-network-error)';

module.exports = {
  roots: ['<rootDir>/src'],
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED}/)`],
};
