import type {Download} from './types';

function utf8(bytes: ArrayBuffer): string | undefined {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    return undefined;
  }
}

export const download: Download = async (url, signal, onProgress) => {
  const {ok, status, body} = await fetch(url, {signal, redirect: 'manual', credentials: 'omit'});
  if (!ok || !body) return {status, bytes: 0};
  let bytes = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, out) {
      bytes += chunk.length;
      onProgress(bytes);
      out.enqueue(chunk);
    },
  });
  const whole = await new Response(body.pipeThrough(counter)).arrayBuffer();
  return {status, bytes, text: utf8(whole)};
};
