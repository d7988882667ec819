import {DocumentDirectoryPath, mkdir, readDir, unlink} from 'react-native-fs';
import {v4 as uuid} from 'uuid';

export const FOLDER = `${DocumentDirectoryPath}/reports`;
const PARTIAL_SUFFIX = '.part';

/** Never rejects: the file may not exist, and the next launch removes one that is left. */
export function discard(path: string): Promise<void> {
  return unlink(path).catch(() => undefined);
}

async function prepare(): Promise<void> {
  await mkdir(FOLDER, {NSURLIsExcludedFromBackupKey: true});
  const partial = (await readDir(FOLDER)).filter(({name}) => name.endsWith(PARTIAL_SUFFIX));
  await Promise.all(partial.map(({path}) => discard(path)));
}

let prepared: Promise<void> | undefined;

/** Makes the folder and clears it of the partial files of earlier runs, once. */
export function folderReady(): Promise<void> {
  prepared ??= prepare().catch(error => {
    prepared = undefined;
    throw error;
  });
  return prepared;
}

/** Runs a job with the path of a temporary file, and deletes the file afterwards. */
export async function withPartialFile<T>(job: (path: string) => Promise<T>): Promise<T> {
  await folderReady();
  const path = `${FOLDER}/${uuid()}${PARTIAL_SUFFIX}`;
  try {
    return await job(path);
  } finally {
    await discard(path);
  }
}
