import {defineConfig} from 'vite';

// The commands are bundled whole, so that they run without TypeScript or development packages.
export default defineConfig({
  logLevel: 'warn',
  ssr: {noExternal: true},
  build: {
    ssr: true,
    target: 'node20',
    outDir: 'dist',
    emptyOutDir: false,
    rolldownOptions: {
      input: {serve: 'web/serve.ts', simulator: 'simulator/main.ts'},
      output: {entryFileNames: '[name].mjs', chunkFileNames: '[name].mjs'},
    },
  },
});
