import {NO_REDIRECTS_OR_COOKIES, readBody} from './streaming.web';
import type {Request} from './types';

export const request: Request = async (url, json, signal, onProgress) => {
  const post = json && {method: 'POST', body: json, headers: {'Content-Type': 'application/json'}};
  const response = await fetch(url, {...NO_REDIRECTS_OR_COOKIES, ...post, signal});
  const body = await readBody(response, onProgress);
  return {status: response.status, text: new TextDecoder().decode(body)};
};
