import {defineConfig} from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

export default defineConfig({
  root: 'web',
  logLevel: 'warn',
  define: {__DEV__: 'false', global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
  },
  build: {
    outDir: '../dist/app',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      onwarn: (warning, warn) => warning.code === 'MODULE_LEVEL_DIRECTIVE' || warn(warning),
    },
  },
});
