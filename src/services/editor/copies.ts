import type {Calculation} from '../calculation/calculation';
import {draftOf, type Draft} from './draft';
import {copyName} from '../calculation/inlineValues';
import type {Pitot} from '../library/items';
import {copyOfPitot} from '../calculation/libraryCopies';
import {detailsForm} from './detailsForm';
import {withoutMeasurements} from './measurements';
import {stamp} from '../storage/stamps';

/** The same survey under a new id and name: its readings, verdict and date stay. */
export function draftOfExactCopy(calculation: Calculation): Draft {
  return {...draftOf(calculation), id: stamp().id, name: copyName(calculation.name)};
}

/** The same plan, today: no measurements, date or notes, today's operator, and the pitot as it is calibrated now. */
export function draftForNewVisit(
  calculation: Calculation,
  pitots: readonly Pitot[],
  operator?: string,
): Draft {
  const current = pitots.find(pitot => pitot.id === calculation.pitot?.libraryId);
  return {
    ...withoutMeasurements(draftOfExactCopy(calculation)),
    createdAt: stamp().createdAt,
    details: detailsForm({
      ...calculation.details,
      measuredOn: undefined,
      notes: undefined,
      operator,
    }),
    pitot: current ? copyOfPitot(current) : calculation.pitot,
  };
}
