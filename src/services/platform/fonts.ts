import {Platform} from 'react-native';
import {MainBundlePath, readFile, readFileAssets} from 'react-native-fs';
import type {Fonts} from './types';

function readBundled(name: string): Promise<string> {
  return Platform.OS === 'android'
    ? readFileAssets(`fonts/${name}`, 'base64')
    : readFile(`${MainBundlePath}/fonts/${name}`, 'base64');
}

/** The same files that the screens are set in, so the bundle holds no second copy. */
export async function readFonts(): Promise<Fonts> {
  const [regular, strong] = await Promise.all([
    readBundled('Inter-Regular.ttf'),
    readBundled('Inter-SemiBold.ttf'),
  ]);
  return {regular, strong};
}
