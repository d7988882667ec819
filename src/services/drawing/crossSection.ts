import {clearanceMm} from '../en15259';
import {
  breadthMm,
  lineLengthMm,
  type Plan,
  type ProbePoint,
  type Section,
  type Size,
} from '../sampling';
import {clamp} from './labels';
import {circle, grown, polyline, rectangle} from './paths';
import type {Box, Layer, Spot} from './scene';

export type PortedSize = Size & Pick<Section, 'portsOnBothSides'>;

/** A duct seen along the flow, with its ports at the bottom and a second diameter's at the left. */
export type CrossSection = {size: PortedSize; box: Box; stretched: boolean};

export const STRETCHED_CAPTION = 'Not to scale: the short side is drawn larger.';

/** A duct whose sides differ by more than this may be stretched. */
const FLAT_RATIO = 3;
/** The edge of a margin this narrow is not drawn, since it would blur the wall. */
const NARROW_MARGIN = 5;

/**
 * Fits a duct into the top of `room`, centred. The short side of a flat duct is stretched to give
 * each point `roomPerPoint` units, as far as the room allows.
 */
export function crossSection(
  size: PortedSize,
  plan: Plan,
  room: Box,
  roomPerPoint: number,
): CrossSection {
  const scale = Math.min(room.width / breadthMm(size), room.height / lineLengthMm(size));
  const [trueWidth, trueHeight] = [breadthMm(size) * scale, lineLengthMm(size) * scale];
  const side = (own: number, other: number, count: number, most: number): number =>
    own * FLAT_RATIO < other
      ? clamp(Math.max(count, 2) * roomPerPoint, own, Math.min(most, other))
      : own;
  const width = side(trueWidth, trueHeight, plan.lines, room.width);
  const height = side(trueHeight, trueWidth, plan.pointsPerLine, room.height);
  return {
    size,
    box: {x: room.x + (room.width - width) / 2, y: room.y, width, height},
    stretched: width > trueWidth || height > trueHeight,
  };
}

export function isSideways(size: Size, point: ProbePoint): boolean {
  return size.shape === 'circular' && point.line === 2;
}

export function spotOf({size, box}: CrossSection, point: ProbePoint): Spot {
  const along = point.depthMm / lineLengthMm(size);
  if (isSideways(size, point)) return {x: box.x + along * box.width, y: box.y + box.height / 2};
  const across = point.offsetMm === undefined ? 0.5 : point.offsetMm / breadthMm(size);
  return {x: box.x + across * box.width, y: box.y + (1 - along) * box.height};
}

/** On the point's line, `length` units outside the wall at its port, or at the opposite one. */
export function outsidePort(
  view: CrossSection,
  point: ProbePoint,
  length: number,
  isOpposite = false,
): Spot {
  const {x, y} = spotOf(view, {...point, depthMm: isOpposite ? lineLengthMm(view.size) : 0});
  const out = isOpposite ? -length : length;
  return isSideways(view.size, point) ? {x: x - out, y} : {x, y: y + out};
}

/** A port, by the first point of its line. */
export type Port = {point: ProbePoint; isOpposite: boolean};

/** In the order of their letters. */
export function portsOf({portsOnBothSides}: PortedSize, plan: Plan): Port[] {
  const starts = firstOfEachLine(plan);
  return (portsOnBothSides ? [false, true] : [false]).flatMap(isOpposite =>
    starts.map(point => ({point, isOpposite})),
  );
}

export function firstOfEachLine(plan: Plan): ProbePoint[] {
  return plan.points.filter(point => point.index === 1);
}

/** The lines through these points, from wall to wall. */
export function linesPath(view: CrossSection, points: readonly ProbePoint[]): string {
  const depthMm = lineLengthMm(view.size);
  return points
    .map(point => polyline(outsidePort(view, point, 0), spotOf(view, {...point, depthMm})))
    .join('');
}

/** The least distance between neighbouring lines, and between neighbours on a line. */
export function spacingOf(view: CrossSection, plan: Plan): Spot {
  const leastStep = (points: ProbePoint[], axis: keyof Spot): number => {
    const places = points.map(point => spotOf(view, point)[axis]);
    return Math.min(...places.map((place, i) => Math.abs(place - (places[i - 1] ?? Infinity))));
  };
  return {
    x: view.size.shape === 'circular' ? Infinity : leastStep(firstOfEachLine(plan), 'x'),
    y: leastStep(plan.points.slice(0, plan.pointsPerLine), 'y'),
  };
}

/** The largest radius, up to `most`, at which the dots of an evenly spaced plan stay apart. */
export function dotRadius({size, box}: CrossSection, plan: Plan, most: number): number {
  // On a diameter, the points nearest the wall are about three quarters of the average apart.
  const pitch =
    size.shape === 'circular'
      ? (box.height / plan.pointsPerLine) * 0.75
      : Math.min(box.width / plan.lines, box.height / plan.pointsPerLine);
  return clamp(pitch * 0.28, 1, most);
}

function outlinePath(size: Size, box: Box): string {
  if (box.width <= 0 || box.height <= 0) return '';
  return size.shape === 'circular'
    ? circle({x: box.x + box.width / 2, y: box.y + box.height / 2}, box.width / 2)
    : rectangle(box);
}

/** The ports, the wall and the lines. `showMargin` tints the band in which no point may lie. */
export function ductLayers(
  view: CrossSection,
  plan: Plan,
  {portLength, showMargin}: {portLength: number; showMargin: boolean},
): Layer[] {
  const {size, box} = view;
  const share = (lengthMm: number): number => clearanceMm(lengthMm) / lengthMm;
  const clear = grown(
    box,
    -share(breadthMm(size)) * box.width,
    -share(lineLengthMm(size)) * box.height,
  );
  const starts = firstOfEachLine(plan);
  const wall = outlinePath(size, box);
  return [
    {
      id: 'ports',
      path: portsOf(size, plan)
        .map(({point, isOpposite}) =>
          polyline(...[portLength, 0].map(out => outsidePort(view, point, out, isOpposite))),
        )
        .join(''),
      stroke: 'outline',
      strokeWidth: Math.min(portLength, box.width / plan.lines / 2),
    },
    {id: 'margin', path: showMargin ? wall : '', fill: 'cautionTint'},
    {
      id: 'clear',
      path: showMargin ? outlinePath(size, clear) : '',
      fill: 'surface',
      stroke: clear.y - box.y > NARROW_MARGIN ? 'outline' : undefined,
      strokeWidth: 0.5,
      dashed: true,
    },
    {id: 'lines', path: linesPath(view, starts), stroke: 'outline', strokeWidth: 0.6},
    {id: 'wall', path: wall, stroke: 'text', strokeWidth: 1.5},
  ];
}
