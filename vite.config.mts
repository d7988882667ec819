import {transformAsync} from '@babel/core';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';
import {installable} from './web/installable.mts';

const {isCompiled, plugin}: typeof import('./reactCompiler.config.js') = createRequire(
  import.meta.url,
)('./reactCompiler.config.js');

const OUT_DIR = fileURLToPath(new URL('dist/app', import.meta.url));
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

const reactCompiler: Plugin = {
  name: 'react-compiler',
  enforce: 'pre',
  async transform(source, filename) {
    if (!isCompiled(filename)) return;
    const compiled = await transformAsync(source, {
      filename,
      configFile: false,
      parserOpts: {plugins: filename.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript']},
      plugins: [plugin],
    });
    return compiled?.code;
  },
};

export default defineConfig({
  plugins: [reactCompiler, installable(OUT_DIR)],
  // Relative addresses let the app be served from any folder.
  base: './',
  root: 'web',
  logLevel: 'warn',
  define: {__DEV__: 'false', global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
  },
  build: {
    outDir: OUT_DIR,
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      checks: {bundlerTimings: false},
      onwarn: (warning, warn) => warning.code === 'MODULE_LEVEL_DIRECTIVE' || warn(warning),
    },
  },
});
