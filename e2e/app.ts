import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {test as base} from '@playwright/test';

export const test = base.extend({
  page: async ({page}, run) => {
    const server = spawn(process.execPath, ['dist/serve.mjs'], {env: {...process.env, PORT: '0'}});
    const [line] = await once(server.stdout, 'data');
    await page.goto(/http:\S+/.exec(String(line))[0]);
    await run(page);
    server.kill();
  },
});

export const button = (page, name) => page.getByRole('button', {name, exact: true});
export const field = (page, name) => page.getByRole('textbox', {name: new RegExp(`^${name}`)});
export const status = page => page.getByTestId('status').filter({visible: true});
export async function enter(page, values) {
  await button(page, 'New calculation').click();
  for (const [name, text] of Object.entries(values)) await field(page, name).fill(text);
}
