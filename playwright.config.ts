import {defineConfig} from '@playwright/test';
import {findChromium} from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: {timeout: 10_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    {name: 'app', testIgnore: 'package.spec.ts'},
    // Packing rebuilds the app, so it waits until the other tests are done with the build.
    {name: 'package', testMatch: 'package.spec.ts', dependencies: ['app']},
  ],
  use: {
    actionTimeout: 15_000,
    // Each test would download the whole app once more. offline.spec.ts allows them.
    serviceWorkers: 'block',
    viewport: {width: 360, height: 740},
    launchOptions: {executablePath: findChromium()},
  },
});
