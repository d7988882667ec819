import {readdirSync} from 'node:fs';
import {join, relative, sep} from 'node:path';
import type {Plugin} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

const WORKER = 'sw.js';

const icon = (size: number, purpose: string): {src: string; [field: string]: string} => ({
  src: `icon-${size}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

/** A file that the service worker does not keep would be missed only on site, with no network. */
function assertAllKept(outDir: string, kept: string[]): void {
  const missing = readdirSync(outDir, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => relative(outDir, join(entry.parentPath, entry.name)).replaceAll(sep, '/'))
    .filter(file => file !== WORKER && !kept.includes(file));
  if (missing.length > 0) throw new Error(`Not kept for offline use: ${missing.join(', ')}`);
}

/** Writes the manifest, and a service worker that keeps every built file and answers for no other. */
export function installable(outDir: string): Plugin[] {
  return VitePWA({
    filename: WORKER,
    // services/platform/browser.web.ts registers the worker, and tells a new one when to take over.
    injectRegister: false,
    includeManifestIcons: false,
    manifest: {
      name: 'Isokinetic Sampling Calculator',
      short_name: 'Isokinetic',
      display: 'standalone',
      theme_color: '#ffffff',
      background_color: '#ffffff',
      // The drawing fills its square and keeps to the middle, so a launcher may crop it to any shape.
      icons: [icon(192, 'any'), icon(512, 'any'), icon(512, 'maskable')],
    },
    workbox: {
      globPatterns: ['**/*'],
      maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
      inlineWorkboxRuntime: true,
      // The first visit can then load the remaining chunks offline, without a reload.
      clientsClaim: true,
      navigateFallback: null,
      ignoreURLParametersMatching: [/./],
      manifestTransforms: [
        manifest => {
          assertAllKept(
            outDir,
            manifest.map(({url}) => url),
          );
          return {manifest};
        },
      ],
    },
  });
}
