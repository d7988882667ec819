import {densityKgM3, expansion, NORMAL, type Gas} from './gas';
import {mean} from './means';
import {areaM2, type Size} from './section';

/** The gas at one point of the duct. */
export type PointFlow = {
  deltaPPa: number;
  tempC: number;
  densityKgM3: number;
  velocityMs: number;
  /** Litres here for each normal dry litre. */
  expansion: number;
};

export type DuctFlow = {
  /** At the points' mean temperature. */
  densityKgM3: number;
  velocityMs: number;
  /** Wet, at duct conditions. */
  flowM3h: number;
  /** Dry, at 0 °C and 1013.25 hPa. */
  normalDryFlowM3h: number;
};

/** v = Kp·√(2·Δp / ρ). Kp 0.84, 100 Pa and 0.834 kg/m³ give 13.0 m/s. */
export function pointVelocityMs(coefficientKp: number, deltaPPa: number, density: number): number {
  return coefficientKp * Math.sqrt((2 * deltaPPa) / density);
}

/** `gas` has the point's own temperature. */
export function pointFlow(gas: Gas, coefficientKp: number, deltaPPa: number): PointFlow {
  const density = densityKgM3(gas);
  return {
    deltaPPa,
    tempC: gas.tempC,
    densityKgM3: density,
    velocityMs: pointVelocityMs(coefficientKp, deltaPPa, density),
    expansion: expansion(gas, NORMAL),
  };
}

/** Actual flow is A·mean(vᵢ), and normal dry flow A·mean(vᵢ / fᵢ). */
export function flowThrough(
  size: Size,
  gas: Omit<Gas, 'tempC'>,
  points: readonly PointFlow[],
): DuctFlow {
  if (points.length === 0) throw new RangeError('The flow needs at least one Δp reading.');
  const velocityMs = mean(points.map(point => point.velocityMs));
  const normalDryMs = mean(points.map(point => point.velocityMs / point.expansion));
  return {
    densityKgM3: densityKgM3({...gas, tempC: mean(points.map(point => point.tempC))}),
    velocityMs,
    flowM3h: velocityMs * areaM2(size) * 3600,
    normalDryFlowM3h: normalDryMs * areaM2(size) * 3600,
  };
}

type Traverse = Gas & {
  coefficientKp: number;
  deltaPPa: readonly (number | null)[];
  /** A point without a temperature of its own has the gas's. */
  pointTempC?: readonly (number | null)[];
};

/** The flow of a traverse, and each read point's by its running number. A zero counts; a blank does not. */
export function ductFlow(
  size: Size,
  traverse: Traverse,
): DuctFlow & {points: (PointFlow & {number: number})[]} {
  const {coefficientKp, pointTempC} = traverse;
  const points = traverse.deltaPPa.flatMap((deltaPPa, position) => {
    if (deltaPPa === null) return [];
    const gas = {...traverse, tempC: pointTempC?.[position] ?? traverse.tempC};
    return {number: position + 1, ...pointFlow(gas, coefficientKp, deltaPPa)};
  });
  return {...flowThrough(size, traverse, points), points};
}
