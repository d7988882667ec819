import {readFile, writeFile} from 'react-native-fs';
import {base64Of, bytesOf} from './base64';

// react-native-fs converts UTF-8 in JavaScript, which takes Hermes 33 s for 20 MB. So files cross as
// base64, and the engine's own functions convert them.

/** Rejects a file that is not UTF-8. */
export async function readText(path: string): Promise<string> {
  const bytes = bytesOf(await readFile(path, 'base64'));
  return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
}

export function writeText(path: string, text: string): Promise<void> {
  return writeBytes(path, new TextEncoder().encode(text));
}

export function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  return writeFile(path, base64Of(bytes), 'base64');
}
