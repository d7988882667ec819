import {CachesDirectoryPath, writeFile} from 'react-native-fs';
import Share from 'react-native-share';
import type {Sharing} from './types';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
  async shareFile({name, mimeType, text}) {
    // Android can share from the cache folder, but not from Documents.
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, text, 'utf8');
    await Share.open({url: `file://${path}`, type: mimeType, failOnCancel: false});
  },
};
