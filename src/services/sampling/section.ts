import {figure, withoutNoise} from '../text/numbers';

export type Size =
  | {shape: 'circular'; diameterMm: number}
  | {shape: 'rectangular'; widthMm: number; depthMm: number};

export type Shape = Size['shape'];

export type Section = Size & {
  upstreamStraightMm: number;
  downstreamStraightMm: number;
  distanceToOutletMm?: number;
  portCount?: number;
  /** Inner wall to the port's outer face. */
  portLengthMm?: number;
  /** Each line has a port at both ends. */
  portsOnBothSides?: boolean;
  /** How far from its tip the probe can be marked. */
  probeLengthMm?: number;
  /** The answer to "Does this run end at the open outlet?", once it is given. */
  endsAtOutlet?: boolean;
};

/** Dh = D, or 2·width·depth / (width + depth). 2500 × 1000 mm gives 1428.6 mm. */
export function hydraulicDiameterMm(size: Size): number {
  return size.shape === 'circular'
    ? size.diameterMm
    : (2 * size.widthMm * size.depthMm) / (size.widthMm + size.depthMm);
}

/** A = π·D²/4, or width·depth. Ø 800 mm gives 0.5027 m². */
export function areaM2(size: Size): number {
  return size.shape === 'circular'
    ? (Math.PI * size.diameterMm ** 2) / 4e6
    : withoutNoise(size.widthMm * size.depthMm) / 1e6;
}

/** How far the probe travels from wall to wall. */
export function lineLengthMm(size: Size): number {
  return size.shape === 'circular' ? size.diameterMm : size.depthMm;
}

/** The extent across the sampling lines. */
export function breadthMm(size: Size): number {
  return size.shape === 'circular' ? size.diameterMm : size.widthMm;
}

/** The size alone, without the rest of a section. */
export function sizeOf(size: Size): Size {
  return size.shape === 'circular'
    ? {shape: size.shape, diameterMm: size.diameterMm}
    : {shape: size.shape, widthMm: size.widthMm, depthMm: size.depthMm};
}

export function sameSize(a: Size, b: Size): boolean {
  return (
    a.shape === b.shape && breadthMm(a) === breadthMm(b) && lineLengthMm(a) === lineLengthMm(b)
  );
}

export function describeSize(size: Size): string {
  return size.shape === 'circular'
    ? `Ø ${figure(size.diameterMm)} mm`
    : `${figure(size.widthMm)} × ${figure(size.depthMm)} mm`;
}
