import type {Fonts} from './types';

async function fetchBase64(url: URL): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) throw new Error('The font could not be loaded. Reload the app.');
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Vite copies a file that is named in this form into the build. */
export async function readFonts(): Promise<Fonts> {
  const [regular, strong] = await Promise.all([
    fetchBase64(new URL('../../../assets/fonts/pdf/Inter-Regular.ttf', import.meta.url)),
    fetchBase64(new URL('../../../assets/fonts/pdf/Inter-SemiBold.ttf', import.meta.url)),
  ]);
  return {regular, strong};
}
