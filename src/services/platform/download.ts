import {downloadFile, stopDownload} from 'react-native-fs';
import {onAbort} from '../timing/deadline';
import {discard, withPartialFile} from './folder';
import {readText} from './textFile';
import type {Download} from './types';

const PROGRESS_MS = 100;
const HTTP_OK = 200;

/** iOS leaves out `bytesWritten` unless the status is a success. */
type Result = {statusCode: number; bytesWritten?: number};

function fetchTo(
  toFile: string,
  ...[fromUrl, signal, onProgress]: Parameters<Download>
): Promise<Result> {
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
      begin: ({statusCode}) => {
        if (statusCode === HTTP_OK) return onProgress(0);
        // iOS would fetch the whole of an error page, however long, and report no progress.
        resolve({statusCode});
        abandon(new Error('The download was refused.'));
      },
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
    const {statusCode, bytesWritten = 0} = await fetchTo(path, url, signal, onProgress);
    if (statusCode !== HTTP_OK) return {status: statusCode, bytes: 0};
    const text = await readText(path).catch(() => undefined);
    // Reading a large file takes a while, which must not count as silence.
    onProgress(bytesWritten);
    return {status: statusCode, bytes: bytesWritten, text};
  });
