import type {Calculation} from './calculation';
import {draftOf, type Draft} from './draft';
import {copyOfPitot, withoutMeasurements} from './edits';
import {copyName} from './inlineValues';
import type {Pitot, Stamps} from './library';

/** The same plan for a new visit: no measurements, and the pitot as it is calibrated now. */
export function draftForNewVisit(
  calculation: Calculation,
  {id, createdAt}: Stamps,
  pitots: readonly Pitot[],
): Draft {
  const current = pitots.find(pitot => pitot.id === calculation.pitot?.libraryId);
  return {
    ...withoutMeasurements(draftOf(calculation)),
    id,
    createdAt,
    name: copyName(calculation.name),
    pitot: current ? copyOfPitot(current) : calculation.pitot,
  };
}
