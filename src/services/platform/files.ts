import {moveFile, readDir, unlink} from 'react-native-fs';
import {FOLDER, folderReady, withPartialFile} from './folder';
import {readText, writeText} from './textFile';
import type {Files} from './types';

const EXTENSION = '.json';
const pathOf = (name: string): string => `${FOLDER}/${name}${EXTENSION}`;

export const files: Files = {
  tidy: folderReady,
  async list() {
    await folderReady();
    const names = (await readDir(FOLDER)).map(({name}) => name);
    return names
      .filter(name => name.endsWith(EXTENSION))
      .map(name => name.slice(0, -EXTENSION.length));
  },
  read: name => readText(pathOf(name)),
  write: (name, text) =>
    withPartialFile(async partial => {
      await writeText(partial, text);
      await moveFile(partial, pathOf(name));
    }),
  remove: name => unlink(pathOf(name)),
};
