import type {Fonts} from '../../platform/types';
import {figure} from '../../text/numbers';
import {partsFor} from '../blocks';
import type {Document} from '../document';

/** About 25 pages. Laying them out holds the screen still, which takes a phone several seconds. */
const MOST_TABLE_ROWS = 1000;

type Setting = {readFonts: () => Promise<Fonts>; laboratory?: string};

export async function toPdf(
  document: Document,
  {readFonts, laboratory}: Setting,
): Promise<Uint8Array> {
  const parts = partsFor('pages', document());
  for (const block of parts.flatMap(part => part.blocks)) {
    if (block.kind === 'table' && block.rows.length > MOST_TABLE_ROWS)
      throw new Error(
        `A PDF holds up to ${figure(MOST_TABLE_ROWS)} points, and this has ${figure(block.rows.length)}. A CSV holds them all.`,
      );
  }
  // The library is large, so it is loaded on first use.
  const [{writePdf}, fonts] = await Promise.all([import('./writePdf'), readFonts()]);
  return writePdf(parts, fonts, laboratory);
}
