import {Platform} from 'react-native';
import {MainBundlePath, readFile, readFileAssets} from 'react-native-fs';
import type {Fonts} from './types';

function readBundled(name: string): Promise<string> {
  return Platform.OS === 'android'
    ? readFileAssets(`fonts/pdf/${name}`, 'base64')
    : readFile(`${MainBundlePath}/fonts/pdf/${name}`, 'base64');
}

/** From the app's assets, which keeps them out of the JavaScript bundle. */
export async function readFonts(): Promise<Fonts> {
  const [regular, strong] = await Promise.all([
    readBundled('Inter-Regular.ttf'),
    readBundled('Inter-SemiBold.ttf'),
  ]);
  return {regular, strong};
}
