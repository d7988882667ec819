import {readFile, writeFile} from 'react-native-fs';

// react-native-fs converts UTF-8 in JavaScript, which takes Hermes 33 s for 20 MB. So files cross as
// base64, and the engine's own functions convert them.

/** Each byte becomes an argument of `String.fromCharCode`, and engines limit their number. */
const BYTES_PER_CALL = 8192;

/** Rejects a file that is not UTF-8. */
export async function readText(path: string): Promise<string> {
  const binary = atob(await readFile(path, 'base64'));
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at += 1) bytes[at] = binary.charCodeAt(at);
  return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
}

export function writeText(path: string, text: string): Promise<void> {
  return writeBytes(path, new TextEncoder().encode(text));
}

export function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  const pieces: string[] = [];
  for (let at = 0; at < bytes.length; at += BYTES_PER_CALL)
    pieces.push(Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + BYTES_PER_CALL)));
  return writeFile(path, btoa(pieces.join('')), 'base64');
}
