import {CONDITION_FIELDS, QUANTITIES} from '../input/quantities';
import type {Draft} from './draft';

const MEASURED = CONDITION_FIELDS.filter(field => QUANTITIES[field].measured);

function hasFlowReadings(draft: Draft): boolean {
  return draft.traverses.length > 0 || draft.swirlDeg !== '' || draft.reverseFlow !== undefined;
}

export function hasMeasurements(draft: Draft): boolean {
  return hasFlowReadings(draft) || MEASURED.some(field => draft.conditions[field] !== '');
}

/** Clears what was measured on the day, and the nozzle and the remarks that followed from it. */
export function withoutMeasurements(draft: Draft): Draft {
  return {
    ...draft,
    traverses: [],
    swirlDeg: '',
    reverseFlow: undefined,
    remarks: '',
    conditions: {...draft.conditions, ...Object.fromEntries(MEASURED.map(field => [field, '']))},
    nozzle: undefined,
  };
}
