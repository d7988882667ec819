import {NO_REDIRECTS_OR_COOKIES, readBody} from './streaming.web';
import type {Download} from './types';

function utf8(bytes: ArrayBuffer): string | undefined {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    return undefined;
  }
}

export const download: Download = async (url, signal, onProgress) => {
  const response = await fetch(url, {...NO_REDIRECTS_OR_COOKIES, signal});
  const {ok, status} = response;
  if (!ok) return {status, bytes: 0};
  const body = await readBody(response, onProgress);
  return {status, bytes: body.byteLength, text: utf8(body)};
};
