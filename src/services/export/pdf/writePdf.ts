import pdfMake from 'pdfmake/build/pdfmake';
import type {Fonts} from '../../platform/types';
import type {Part} from '../blocks';
import {definitionOf} from './pages';
import {FONT} from './style';

// Everything is in the document and the two fonts, so the library has nothing to fetch.
pdfMake.setUrlAccessPolicy(() => false);
pdfMake.setFonts({[FONT]: {normal: 'regular', bold: 'strong'}});

export function writePdf(parts: Part[], fonts: Fonts, laboratory?: string): Promise<Uint8Array> {
  pdfMake.addVirtualFileSystem(fonts);
  return pdfMake.createPdf(definitionOf(parts, laboratory)).getBuffer();
}
