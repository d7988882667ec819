/** A redirect is not followed and no cookie is sent, so a request reaches only the address given. */
export const NO_REDIRECTS_OR_COOKIES = {redirect: 'manual', credentials: 'omit'} as const;

/** Reads a reply's body, and tells how much of it has come. */
export function readBody(
  {body}: Response,
  onProgress: (bytesDone: number) => void,
): Promise<ArrayBuffer> {
  let bytes = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, out) {
      bytes += chunk.length;
      onProgress(bytes);
      out.enqueue(chunk);
    },
  });
  onProgress(0);
  return new Response(body?.pipeThrough(counter)).arrayBuffer();
}
