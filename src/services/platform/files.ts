import {moveFile, unlink} from 'react-native-fs';
import {FOLDER, folderReady, withPartialFile} from './folder';
import {readText, writeText} from './textFile';
import type {Files} from './types';

const pathOf = (name: string): string => `${FOLDER}/${name}.json`;

export const files: Files = {
  tidy: folderReady,
  read: name => readText(pathOf(name)),
  write: (name, text) =>
    withPartialFile(async partial => {
      await writeText(partial, text);
      await moveFile(partial, pathOf(name));
    }),
  remove: name => unlink(pathOf(name)),
};
