import type {NozzleCopy, PitotCopy} from './inputs';
import type {Nozzle, NozzleValues, Pitot, PitotValues} from '../library/items';

export function copyOfPitot({id, name, type, coefficientKp, serial}: Pitot): PitotCopy {
  return {libraryId: id, name, type, coefficientKp, serial};
}

export function copyOfNozzle({id, label, diameterMm}: Nozzle): NozzleCopy {
  return {libraryId: id, label, diameterMm};
}

export function samePitot(a: PitotValues, b: PitotValues): boolean {
  return a.type === b.type && a.coefficientKp === b.coefficientKp && a.serial === b.serial;
}

export function sameNozzle(a: NozzleValues | undefined, b: NozzleValues | undefined): boolean {
  return a?.diameterMm === b?.diameterMm && a?.label === b?.label;
}
