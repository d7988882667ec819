const {relative, sep} = require('node:path');

const INTERFACE = /^(App\.tsx|src\/(components|screens|navigation)\/.*\.tsx?)$/;
const TESTS = /\.test\.tsx?$|\/testing\//;

function isCompiled(file) {
  const path = relative(__dirname, file).replaceAll(sep, '/');
  return INTERFACE.test(path) && !TESTS.test(path);
}

// The one setting for Metro, Jest and Vite. Nothing is memoised by hand, so a component or hook that
// the compiler skipped would be slow and would rerun its effects. A skip therefore stops the build.
const plugin = ['babel-plugin-react-compiler', {sources: isCompiled, panicThreshold: 'all_errors'}];

module.exports = {isCompiled, plugin};
