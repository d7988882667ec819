import {downloadFile, readFile, stopDownload, type DownloadResult} from 'react-native-fs';
import {onAbort} from '../timing/deadline';
import {discard, withPartialFile} from './folder';
import type {Download} from './types';

const PROGRESS_MS = 100;

function fetchTo(
  toFile: string,
  ...[fromUrl, signal, onProgress]: Parameters<Download>
): Promise<DownloadResult> {
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    let ended = false;
    const abandon = (reason: unknown): void => {
      if (ended) return;
      ended = true;
      stopDownload(jobId);
      reject(reason);
      // Android may still create the file after it has been told to stop.
      promise.catch(() => undefined).then(() => discard(toFile));
    };
    const {jobId, promise} = downloadFile({
      fromUrl,
      toFile,
      cacheable: false,
      progressInterval: PROGRESS_MS,
      // iOS reports no progress without this callback.
      begin: () => onProgress(0),
      progress: ({bytesWritten}) => onProgress(bytesWritten),
      // After a drop iOS calls this in place of settling the promise.
      resumable: () => abandon(new Error('The download broke off.')),
    });
    promise.then(resolve, reject).then(() => (ended = true));
    onAbort(signal, () => abandon(signal.reason));
  });
}

export const download: Download = (url, signal, onProgress) =>
  withPartialFile(async path => {
    const {statusCode, bytesWritten} = await fetchTo(path, url, signal, onProgress);
    // There is no file unless the status is a success.
    const text = await readFile(path, 'utf8').catch(() => undefined);
    // Reading a large file takes a while, which must not count as silence.
    onProgress(bytesWritten);
    return {status: statusCode, bytes: bytesWritten, text};
  });
