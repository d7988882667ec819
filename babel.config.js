const reactCompiler = require('./reactCompiler.config');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // First, because it needs the source as it was written.
    reactCompiler.plugin,
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
  ],
  // Metro and Vite handle `import()` themselves, and Jest does not.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
