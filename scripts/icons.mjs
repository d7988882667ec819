// Draws the browser app's icons from assets/icon.svg. Run it after changing that file.
import {chromium} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {findChromium} from './chromium.js';

const SIZES = [180, 192, 512];

const browser = await chromium.launch({executablePath: findChromium()});
const page = await browser.newPage();
await page.setContent(`<body style="margin: 0">${readFileSync('assets/icon.svg', 'utf8')}`);
for (const size of SIZES) {
  await page.setViewportSize({width: size, height: size});
  await page.screenshot({path: `web/public/icon-${size}.png`});
}
await browser.close();
