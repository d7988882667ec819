/** Each byte becomes an argument of `String.fromCharCode`, and engines limit their number. */
const BYTES_PER_CALL = 8192;

export function bytesOf(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at += 1) bytes[at] = binary.charCodeAt(at);
  return bytes;
}

export function base64Of(bytes: Uint8Array): string {
  const pieces: string[] = [];
  for (let at = 0; at < bytes.length; at += BYTES_PER_CALL)
    pieces.push(Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + BYTES_PER_CALL)));
  return btoa(pieces.join(''));
}
