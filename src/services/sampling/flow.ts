import {densityKgM3, expansion, NORMAL, type Gas} from './gas';
import {areaM2, type Size} from './section';

export type DuctFlow = {
  densityKgM3: number;
  velocityMs: number;
  /** Wet, at duct conditions. */
  flowM3h: number;
  /** Dry, at 0 °C and 1013.25 hPa. */
  normalDryFlowM3h: number;
  /** The points that have a reading, by running number. */
  points: {number: number; deltaPPa: number; velocityMs: number}[];
};

/** v = Kp·√(2·Δp / ρ). Kp 0.84, 100 Pa and 0.834 kg/m³ give 13.0 m/s. */
export function pointVelocityMs(coefficientKp: number, deltaPPa: number, density: number): number {
  return coefficientKp * Math.sqrt((2 * deltaPPa) / density);
}

/** The duct velocity is the mean of the point velocities. A zero counts; a blank does not. */
export function ductFlow(
  size: Size,
  input: Gas & {coefficientKp: number; deltaPPa: readonly (number | null)[]},
): DuctFlow {
  const density = densityKgM3(input);
  const points = input.deltaPPa.flatMap((deltaPPa, position) => {
    if (deltaPPa === null) return [];
    const velocityMs = pointVelocityMs(input.coefficientKp, deltaPPa, density);
    return {number: position + 1, deltaPPa, velocityMs};
  });
  if (points.length === 0) throw new RangeError('The flow needs at least one Δp reading.');
  const velocityMs = points.reduce((sum, point) => sum + point.velocityMs, 0) / points.length;
  const flowM3h = velocityMs * areaM2(size) * 3600;
  return {
    densityKgM3: density,
    velocityMs,
    flowM3h,
    normalDryFlowM3h: flowM3h / expansion(input, NORMAL),
    points,
  };
}
