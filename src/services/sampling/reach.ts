import {withoutNoise} from '../text/numbers';
import type {Grid, Plan, ProbePoint} from './layout';
import {lineLengthMm, type Section} from './section';

/** How a point is reached. */
export type Access = {
  /** The port's place among the plan's: first one per line, then those opposite them. */
  port: number;
  isOpposite: boolean;
  /** From the inner wall at that port. */
  depthMm: number;
  /** Where to tape the probe: depth + port length. Undefined until the port length is known. */
  markMm?: number;
};

const LETTERS = 26;

/** A, B … Z, AA, AB … Round a circular duct they run in order. */
export function portLetter(port: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (port % LETTERS));
  return port < LETTERS ? letter : portLetter(Math.floor(port / LETTERS) - 1) + letter;
}

/** With ports on both sides, a point is worked from its nearer port. */
export function accessTo(section: Section, {lines}: Grid, point: ProbePoint): Access {
  const fromFarWallMm = withoutNoise(lineLengthMm(section) - point.depthMm);
  const isOpposite = section.portsOnBothSides === true && fromFarWallMm < point.depthMm;
  const depthMm = isOpposite ? fromFarWallMm : point.depthMm;
  const {portLengthMm} = section;
  return {
    port: point.line - 1 + (isOpposite ? lines : 0),
    isOpposite,
    depthMm,
    markMm: portLengthMm === undefined ? undefined : withoutNoise(depthMm + portLengthMm),
  };
}

/** Without a port length the depth stands in for the mark, so the probe needed is then a least value. */
function probeNeededMm(section: Section, plan: Plan): number[] {
  return plan.points.map(point => {
    const {markMm, depthMm} = accessTo(section, plan, point);
    return markMm ?? depthMm;
  });
}

export type Shortfall = {
  /** The running numbers of the points that the probe cannot reach. */
  points: number[];
  neededMm: number;
};

function shortfallOf(section: Section, plan: Plan, probeLengthMm: number): Shortfall {
  const neededMm = probeNeededMm(section, plan);
  return {
    points: neededMm.flatMap((each, position) => (each > probeLengthMm ? position + 1 : [])),
    neededMm: Math.max(...neededMm),
  };
}

/** Undefined when the probe reaches every point, or its length is not known. */
export function outOfReach(
  section: Section,
  plan: Plan,
): (Shortfall & {fromBothSides?: Shortfall}) | undefined {
  const {probeLengthMm, portsOnBothSides} = section;
  if (probeLengthMm === undefined) return undefined;
  const shortfall = shortfallOf(section, plan, probeLengthMm);
  if (shortfall.points.length === 0) return undefined;
  if (portsOnBothSides) return shortfall;
  const opposite = {...section, portsOnBothSides: true};
  return {...shortfall, fromBothSides: shortfallOf(opposite, plan, probeLengthMm)};
}
