import {moveFile, readFile, unlink, writeFile} from 'react-native-fs';
import {FOLDER, folderReady, withPartialFile} from './folder';
import type {Files} from './types';

const pathOf = (name: string): string => `${FOLDER}/${name}.json`;

export const files: Files = {
  tidy: folderReady,
  read: name => readFile(pathOf(name), 'utf8'),
  write: (name, text) =>
    withPartialFile(async partial => {
      await writeFile(partial, text, 'utf8');
      await moveFile(partial, pathOf(name));
    }),
  remove: name => unlink(pathOf(name)),
};
