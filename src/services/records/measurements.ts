import type {Draft} from './draft';

const MEASURED_CONDITIONS = {
  tempC: '',
  staticHPa: '',
  baroHPa: '',
  moisturePct: '',
  meterTempC: '',
};

export function hasFlowReadings(draft: Draft): boolean {
  return draft.traverses.length > 0 || draft.swirlDeg !== '' || draft.reverseFlow !== undefined;
}

export function hasMeasurements(draft: Draft): boolean {
  return (
    hasFlowReadings(draft) ||
    Object.entries(draft.conditions).some(
      ([field, text]) => field in MEASURED_CONDITIONS && text !== '',
    )
  );
}

/** Clears what was measured on the day, and the nozzle and the remarks that followed from it. */
export function withoutMeasurements(draft: Draft): Draft {
  return {
    ...draft,
    traverses: [],
    swirlDeg: '',
    reverseFlow: undefined,
    remarks: '',
    conditions: {...draft.conditions, ...MEASURED_CONDITIONS},
    nozzle: undefined,
  };
}
