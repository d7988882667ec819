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
  use: {
    viewport: {width: 360, height: 740},
    launchOptions: {executablePath: findChromium()},
  },
});
