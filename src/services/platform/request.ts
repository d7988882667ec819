import {onAbort} from '../timing/deadline';
import type {Request} from './types';

/** React Native's `fetch` reports no progress before a reply is complete. XMLHttpRequest does. */
export const request: Request = (url, json, signal, onProgress) =>
  new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const xhr = new XMLHttpRequest();
    xhr.open(json === undefined ? 'GET' : 'POST', url);
    xhr.withCredentials = false;
    if (json !== undefined) xhr.setRequestHeader('Content-Type', 'application/json');
    // The event's own byte count does not advance on Android.
    xhr.onprogress = () => onProgress(xhr.responseText.length);
    xhr.onload = () => {
      onProgress(xhr.responseText.length);
      resolve({status: xhr.status, text: xhr.responseText});
    };
    xhr.onerror = xhr.ontimeout = () => reject(new Error('The request broke off.'));
    xhr.send(json);
    onAbort(signal, () => {
      xhr.abort();
      reject(signal.reason);
    });
  });
