// Builds dist/ when the package is packed, or installed from git.
import {execSync} from 'node:child_process';
import {lstatSync, mkdirSync, realpathSync, unlinkSync} from 'node:fs';
import {join} from 'node:path';

const {
  npm_config_global,
  npm_config_global_prefix = '',
  npm_package_name = '',
  _PACOTE_NO_PREPARE_,
} = process.env;

/**
 * For `npm install --global <git URL>`, npm first links its temporary clone into the global folder
 * by mistake. It would then unpack through that link, and delete the clone with the result.
 */
function undoLinkToClone() {
  const lib = process.platform === 'win32' ? '' : 'lib';
  const installed = join(npm_config_global_prefix, lib, 'node_modules', npm_package_name);
  const isLink = lstatSync(installed, {throwIfNoEntry: false})?.isSymbolicLink();
  if (isLink && realpathSync(installed) === realpathSync('.')) {
    unlinkSync(installed);
    mkdirSync(installed);
  }
}

if (npm_config_global === 'true' && _PACOTE_NO_PREPARE_) undoLinkToClone();
await import('./install.mjs');
execSync('npm run -s build', {stdio: 'inherit'});
