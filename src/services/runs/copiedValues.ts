import {molarMassOf} from '../calculation/gas';
import type {CopiedField, Values} from './entries';
import type {Run} from './run';

type Copies = Pick<Run, 'gas' | 'pitot'>;

/** The gas and the pitot coefficient that a run is worked out with: the calculation's, unless mended. */
export function gasAndPitotOf(
  {gas, pitot}: Copies,
  mended: Values['whole'],
): Run['gas'] & {coefficientKp: number} {
  const {o2Pct = gas.o2Pct, co2Pct = gas.co2Pct} = mended;
  const {molarMass = gas.molarMass, source} = molarMassOf(
    mended.molarMass === undefined
      ? {molarMass: gas.molarMass, o2Pct, co2Pct}
      : {molarMass: mended.molarMass},
  );
  return {
    ...{o2Pct, co2Pct, molarMass},
    molarMassFrom: source,
    coefficientKp: mended.coefficientKp ?? pitot.coefficientKp,
    staticHPa: mended.staticHPa ?? gas.staticHPa,
    moisturePct: mended.assumedMoisturePct ?? gas.moisturePct,
  };
}

/** The same by field. A molar mass that comes from O₂ and CO₂ is a result, and is left out. */
export function copiedValuesOf(
  run: Copies,
  mended: Values['whole'],
): Partial<Record<CopiedField, number>> {
  const used = gasAndPitotOf(run, mended);
  const {coefficientKp, staticHPa, o2Pct, co2Pct} = used;
  return {
    ...{coefficientKp, staticHPa, o2Pct, co2Pct},
    molarMass: used.molarMassFrom === 'analysis' ? undefined : used.molarMass,
    assumedMoisturePct: used.moisturePct,
  };
}
