import type {Plan} from '../sampling';
import {
  crossSection,
  dotRadius,
  ductLayers,
  isSideways,
  spotOf,
  type CrossSection,
  type PortedSize,
} from './crossSection';
import {boxAround, circle, pill, rectangle, ringPart} from './paths';
import {besideDiameters} from './pointNumbers';
import {PORT_LENGTH, portTabs} from './portTabs';
import type {Label, Layer, Spot} from './scene';

export const PROFILE_WIDTH = 328;
/** The room for a velocity such as 12.3. */
export const FIGURE = {size: 12, width: 32};
export const PLATE_HEIGHT = 15;
/** The plate of a rectangle's lowest or highest: its figure and a triangle. */
export const TALL_PLATE = 26;

type Cell = {
  /** The share of the cross-section that the point stands for. */
  area: string;
  spot: Spot;
  /** Where the point's velocity is written, if there is room for it. */
  figure?: Spot;
};

/** All of a velocity profile that does not depend on the readings. */
export type ProfileLayout = {
  view: CrossSection;
  /** With the paths of each point's dot and of the plate under its figure. */
  cells: (Cell & {number: number; dot: string; plate: string})[];
  /** Drawn over the cells' colours. */
  layers: Layer[];
  labels: Label[];
  bottom: number;
};

/** The points of a diameter share equal-area rings, each a half or a quarter of one. */
function ringCells(view: CrossSection, plan: Plan, figures: Spot[]): Cell[] {
  const radius = view.box.width / 2;
  const centre = {x: view.box.x + radius, y: view.box.y + radius};
  const rings = plan.pointsPerLine / 2;
  const edge = (ring: number): number => radius * Math.sqrt(ring / rings);
  const halfAngle = Math.PI / 2 / plan.lines;
  return plan.points.map((point, position) => {
    const isNear = point.index <= rings;
    const ring = isNear ? rings - point.index : point.index - rings - 1;
    const angle = (isSideways(view.size, point) ? Math.PI : Math.PI / 2) + (isNear ? 0 : Math.PI);
    const area =
      plan.points.length === 1
        ? circle(centre, radius)
        : ringPart(centre, [edge(ring), edge(ring + 1)], [angle - halfAngle, angle + halfAngle]);
    return {area, spot: spotOf(view, point), figure: figures[position]};
  });
}

/** Equal cells. Where they are too small for a figure each, evenly spaced ones have one. */
function gridCells({box}: CrossSection, plan: Plan): Cell[] {
  const [width, height] = [box.width / plan.lines, box.height / plan.pointsPerLine];
  const hasFigure = (place: number, count: number, pitch: number, needed: number): boolean => {
    const step = Math.min(Math.ceil(needed / pitch), count);
    const tooNearWall = Math.max(Math.ceil((needed / pitch - 1) / 2), 0);
    const kept = Math.max(Math.floor((count - 1 - 2 * tooNearWall) / step), 0) + 1;
    const fromFirst = place - Math.floor((count - 1 - (kept - 1) * step) / 2);
    return fromFirst >= 0 && fromFirst % step === 0 && fromFirst / step < kept;
  };
  return plan.points.map(({line, index}) => {
    const spot = {x: box.x + (line - 0.5) * width, y: box.y + box.height - (index - 0.5) * height};
    const isWritten =
      hasFigure(line - 1, plan.lines, width, FIGURE.width + 1) &&
      hasFigure(index - 1, plan.pointsPerLine, height, TALL_PLATE);
    return {
      area: rectangle(boxAround(spot, width, height)),
      spot,
      figure: isWritten ? spot : undefined,
    };
  });
}

/** No taller than its figures need, since the readings share the screen with it. */
function mostHeight({shape}: PortedSize, {lines, pointsPerLine}: Plan): number {
  if (shape === 'circular') return pointsPerLine > 16 ? 292 : pointsPerLine > 4 ? 240 : 180;
  return Math.max(lines, pointsPerLine) > 4 ? 280 : 180;
}

export function profileLayout(size: PortedSize, plan: Plan): ProfileLayout {
  const y = 2 + (size.portsOnBothSides ? PORT_LENGTH : 0);
  const room = {x: 2, y, width: PROFILE_WIDTH - 4, height: mostHeight(size, plan)};
  const view = crossSection(size, plan, room, FIGURE.width + 4);
  const beside = size.shape === 'circular' ? besideDiameters(view, plan, FIGURE) : undefined;
  const cells = beside ? ringCells(view, plan, beside.places) : gridCells(view, plan);
  // A figure needs a plate wherever it lies over more than its own cell.
  const hasPlates = beside !== undefined || cells.some(cell => !cell.figure);
  const radius = dotRadius(view, plan, 3.5);
  const tabs = portTabs(view, plan, {sceneWidth: PROFILE_WIDTH});
  const duct = ductLayers(view, plan, {portLength: PORT_LENGTH, showMargin: false});
  return {
    view,
    cells: cells.map((cell, position) => ({
      ...cell,
      number: position + 1,
      dot: circle(cell.spot, radius),
      plate:
        hasPlates && cell.figure ? pill(boxAround(cell.figure, FIGURE.width, PLATE_HEIGHT)) : '',
    })),
    layers: [
      // A rectangle's lines would run through its figures.
      ...duct.filter(({id}) => beside || id !== 'lines'),
      ...tabs.layers,
      {id: 'leaders', path: beside?.leaders ?? '', stroke: 'muted', strokeWidth: 0.8},
    ],
    labels: tabs.labels,
    bottom: y + view.box.height + PORT_LENGTH,
  };
}
