import {
  breadthMm,
  lineLengthMm,
  type Plan,
  type ProbePoint,
  type Size,
} from '../../services/sampling';

export type Spot = {x: number; y: number};

/** Drawing units. The drawing is scaled to the screen as a whole. */
export const CANVAS = 328;
const MARGIN = 22;

/** A duct seen along the flow, to scale, with its ports at the bottom (and a second diameter's at the left). */
export class CrossSection {
  readonly scale: number;
  readonly width: number;
  readonly height: number;
  readonly left: number;
  readonly top = MARGIN;
  readonly canvasHeight: number;

  constructor(readonly size: Size) {
    this.scale = (CANVAS - 2 * MARGIN) / Math.max(breadthMm(size), lineLengthMm(size));
    this.width = breadthMm(size) * this.scale;
    this.height = lineLengthMm(size) * this.scale;
    this.left = (CANVAS - this.width) / 2;
    this.canvasHeight = this.height + 2 * MARGIN;
  }

  isSideways(point: ProbePoint): boolean {
    return this.size.shape === 'circular' && point.line === 2;
  }

  spotOf(point: ProbePoint, depthMm = point.depthMm): Spot {
    const along = depthMm * this.scale;
    if (this.isSideways(point)) return {x: this.left + along, y: this.top + this.height / 2};
    const across = point.offsetMm === undefined ? this.width / 2 : point.offsetMm * this.scale;
    return {x: this.left + across, y: this.top + this.height - along};
  }

  /** One path for all the lines: from `fromMm` to `toMm` deep. Negative depths are outside the wall. */
  linesPath(plan: Plan, fromMm: number, toMm: number): string {
    return plan.points
      .filter(point => point.index === 1)
      .map(point => `M${at(this.spotOf(point, fromMm))}L${at(this.spotOf(point, toMm))}`)
      .join('');
  }

  /** One path for all the markers, which draws far faster than a shape each. */
  markersPath(points: readonly ProbePoint[], radius: number): string {
    const arc = (dx: number): string => `a${radius} ${radius} 0 1 0 ${dx} 0`;
    return points
      .map(point => `M${at(this.spotOf(point))}m${-radius} 0${arc(2 * radius)}${arc(-2 * radius)}`)
      .join('');
  }

  /** Markers shrink on dense grids so that they stay apart. */
  markerRadius(plan: Plan, largest: number): number {
    if (this.size.shape === 'circular') return plan.pointsPerLine > 12 ? largest * 0.7 : largest;
    const cell = Math.min(this.width / plan.lines, this.height / plan.pointsPerLine);
    return Math.max(1.5, Math.min(largest, cell / 3));
  }
}

const at = ({x, y}: Spot): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
