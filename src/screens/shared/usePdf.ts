import {useState} from 'react';
import type {Document} from '../../services/export/document';
import {toPdf} from '../../services/export/pdf';
import {useServices} from './services';
import {useIsMounted} from './useIsMounted';

/** Writing holds the screen still, so what says so has to be drawn first. */
const afterNextFrame = (): Promise<void> =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));

/** Makes a PDF and shares it, unless the component has gone by then. */
export function usePdf(
  loadDocument: () => Promise<Document>,
  name: string,
): {isWriting: boolean; share: () => Promise<void>} {
  const {device, database} = useServices();
  const [isWriting, setWriting] = useState(false);
  const isMounted = useIsMounted();

  const write = async (): Promise<Uint8Array> => {
    await afterNextFrame();
    const laboratory = database.preferences.find('preferences')?.laboratory;
    const bytes = await toPdf(await loadDocument(), {readFonts: device.readFonts, laboratory});
    // A tap on Cancel that came while the screen stood still gets its turn here.
    await afterNextFrame();
    return bytes;
  };
  const share = async (): Promise<void> => {
    setWriting(true);
    const bytes = await write().finally(() => setWriting(false));
    if (isMounted()) await device.sharing.shareFile({name, mimeType: 'application/pdf', bytes});
  };
  return {isWriting, share};
}
