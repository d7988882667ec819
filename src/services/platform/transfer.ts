import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import {appendFile, CachesDirectoryPath, mkdir, moveFile, read, stat} from 'react-native-fs';
import Share from 'react-native-share';
import {base64Of, bytesOf} from './base64';
import {discard} from './folder';
import type {PickedFile, Transfer} from './types';

/** Android can share from the cache folder, but not from Documents. */
const OUTGOING = `${CachesDirectoryPath}/outgoing`;
const INCOMING = `${CachesDirectoryPath}/incoming.json`;

/** The picker's address may be a stream from a mail app, which cannot be read at a position. */
async function copyIn(uri: string): Promise<void> {
  await discard(INCOMING);
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked.json'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`The file could not be read (${copy.copyError}).`);
  await moveFile(decodeURIComponent(copy.localUri.replace('file://', '')), INCOMING);
}

async function pickFile(): Promise<PickedFile> {
  // Any type, since mail may have changed the name.
  const [{uri, size}] = await pick();
  let copied: Promise<void> | undefined;
  const copy = (): Promise<void> => (copied ??= copyIn(uri));
  return {
    // Some of Android's providers do not know it.
    size: size || (await copy().then(() => stat(INCOMING))).size,
    async read(position, length) {
      await copy();
      return bytesOf(await read(INCOMING, length, position, 'base64'));
    },
    release: () => discard(INCOMING),
  };
}

export const transfer: Transfer = {
  pick: () =>
    pickFile().catch(error => {
      const quiet: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
      if (isErrorWithCode(error) && quiet.includes(error.code)) return undefined;
      throw error;
    }),
  async create(name) {
    // The app that receives a file reads it after the sheet has closed, so it stays until the next.
    await discard(OUTGOING);
    await mkdir(OUTGOING);
    const path = `${OUTGOING}/${name}`;
    return {
      append: text => appendFile(path, base64Of(new TextEncoder().encode(text)), 'base64'),
      async share() {
        const url = `file://${OUTGOING}/${encodeURIComponent(name)}`;
        return (await Share.open({url, type: 'application/json', failOnCancel: false})).success;
      },
      discard: () => discard(path),
    };
  },
};
