import {CachesDirectoryPath} from 'react-native-fs';
import Share from 'react-native-share';
import {writeBytes, writeText} from './textFile';
import type {SharedFile, Sharing} from './types';

/** Android passes a message through a buffer of 1 MB that the whole app shares. */
const MOST_MESSAGE_CHARACTERS = 50_000;

async function shareFile({name, mimeType, ...content}: SharedFile): Promise<void> {
  // Android can share from the cache folder, but not from Documents.
  const path = `${CachesDirectoryPath}/${name}`;
  await ('text' in content ? writeText(path, content.text) : writeBytes(path, content.bytes));
  const url = `file://${CachesDirectoryPath}/${encodeURIComponent(name)}`;
  await Share.open({url, type: mimeType, failOnCancel: false});
}

export const sharing: Sharing = {
  shareFile,
  async shareText(text, name) {
    if (text.length > MOST_MESSAGE_CHARACTERS)
      await shareFile({name, mimeType: 'text/plain', text});
    else await Share.open({message: text, failOnCancel: false});
  },
};
