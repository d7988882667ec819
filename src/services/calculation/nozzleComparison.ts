import type {Nozzle} from '../library/items';
import {LEAST_DUST_NOZZLE_MM, nearestNozzle} from '../sampling';
import {rangeOf} from './figures';
import type {NozzleCopy} from './inputs';
import {copyOfNozzle, sameNozzle} from './libraryCopies';
import {flowsWith, type Sized} from './sizing';

/** A short list has the nearest nozzle and this many on each side of it. */
const NEIGHBOURS = 2;

export type ComparedNozzle = {
  nozzle: NozzleCopy;
  deviationPct: number;
  /** The lowest and highest flow to set at a point. */
  flowRangeLmin: [number, number];
  isNearest: boolean;
  isChosen: boolean;
  isSmallForDust: boolean;
  isInLibrary: boolean;
};

/**
 * The library's nozzles by diameter: `all` of them, or those around the ideal. The chosen one is
 * always there, even when the library has changed or lost it.
 */
export function compareNozzles(
  library: readonly Nozzle[],
  sized: Sized,
  all: boolean,
): {rows: ComparedNozzle[]; leftOut: number} {
  const copies = library.map(copyOfNozzle);
  const held = sized.chosen?.nozzle;
  const alike = copies.filter(each => sameNozzle(each, held));
  const inLibrary = alike.find(each => each.libraryId === held?.libraryId) ?? alike[0];
  const chosen = inLibrary ?? held;
  const nearest = nearestNozzle(copies, sized.idealMm);
  const sorted = [...copies, ...(held && !inLibrary ? [held] : [])].sort(
    (a, b) => a.diameterMm - b.diameterMm,
  );
  const length = 2 * NEIGHBOURS + 1;
  const start = Math.max(
    Math.min(sorted.findIndex(each => each === nearest) - NEIGHBOURS, sorted.length - length),
    0,
  );
  const shown = sorted.filter(
    (each, place) => all || each === chosen || (place >= start && place < start + length),
  );
  const rows = shown.map(nozzle => {
    const {deviationPct, pointFlowsLmin} = flowsWith(nozzle.diameterMm, sized);
    return {
      nozzle,
      deviationPct,
      flowRangeLmin: rangeOf(pointFlowsLmin),
      isNearest: nozzle === nearest,
      isChosen: nozzle === chosen,
      isSmallForDust: nozzle.diameterMm < LEAST_DUST_NOZZLE_MM,
      isInLibrary: nozzle !== held,
    };
  });
  return {rows, leftOut: sorted.length - shown.length};
}
