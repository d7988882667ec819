// Builds the Android and iOS release bundles and compiles them to Hermes bytecode in build/.
import {execFileSync, execSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';
import {join} from 'node:path';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

for (const platform of ['android', 'ios']) {
  mkdirSync(`build/${platform}`, {recursive: true});
  const bundle = `build/${platform}/index.js`;
  const bytecode = `build/${platform}/index.hbc`;
  execSync(
    `npx react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundle}`,
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  execFileSync(
    join('node_modules/hermes-compiler/hermesc', HERMESC),
    ['-O', '-w', '-emit-binary', '-out', bytecode, bundle],
    {stdio: 'inherit'},
  );
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(2)} MB`);
}
