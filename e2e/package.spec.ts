import {execSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, test} from '@playwright/test';
import {addInstrument, serve, shows} from './app';

test('the packed command serves the app and a simulator, away from the checkout', async ({
  page,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'isokinetic-'));
  execSync(`npm pack --silent --pack-destination "${folder}"`);
  execSync(`tar -xzf ${readdirSync(folder)[0]}`, {cwd: folder});
  const {bin} = JSON.parse(readFileSync(join(folder, 'package/package.json'), 'utf8'));
  const command = join(folder, 'package', bin.isokinetic);
  expect(readFileSync(command, 'utf8')).toMatch(/^#!\/usr\/bin\/env node\n/);
  const served = await serve(command);
  try {
    await page.goto(served.app);
    await addInstrument(page, served.host);
    await shows(page, 'Serial SIM-1001');
  } finally {
    served.stop();
    rmSync(folder, {recursive: true});
  }
});
