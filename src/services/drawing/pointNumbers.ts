import type {Plan, ProbePoint} from '../sampling';
import {
  firstOfEachLine,
  isSideways,
  outsidePort,
  spacingOf,
  spotOf,
  type CrossSection,
} from './crossSection';
import {clamp, spreadApart, stepToFit, textWidth} from './labels';
import {polyline} from './paths';
import {PORT_LENGTH, tabPitch} from './portTabs';
import type {Spot} from './scene';

/** `position` is the point's place in the plan; its running number is one more. */
export type NumberPlace = Spot & {position: number};

export type Numbering = {
  size: number;
  places: NumberPlace[];
  /** Each number is drawn on its point, in place of a dot. */
  onPoints?: boolean;
  /** Joins the numbers to their points. */
  leaders?: string;
  /** Only every nth line has numbers. */
  lineStep?: number;
};

/** The height of a row of numbers outside the duct. */
export const OUTER_ROW_HEIGHT = 20;
const LARGE = 14;
const SMALL = 12;

export const numberAt = (position: number): string => String(position + 1);

/** Between the text and the edge of the marker that it stands on. */
export const paddingOf = (size: number): number => (size === LARGE ? 4 : 2);

/**
 * Texts alternate between the sides of a diameter, and fan out where the points crowd. Where one row
 * is too short, they are laid like bricks in two. They are the running numbers unless `text` is given.
 */
export function besideDiameters(
  view: CrossSection,
  plan: Plan,
  text?: {size: number; width: number},
): Numbering {
  const size = text?.size ?? (plan.pointsPerLine > 16 ? SMALL : LARGE);
  const width = text?.width ?? textWidth(numberAt(plan.points.length - 1), size);
  const radius = view.box.width / 2;
  const centre = {x: view.box.x + radius, y: view.box.y + radius};
  const leader = 17;
  const gap = 3.5;
  const [hub, outer] = [7, radius - 5];
  const hasTwoRows = Math.ceil(plan.pointsPerLine / 4) * (width + gap) > outer - hub;
  const secondRow = hasTwoRows ? size + gap : 0;
  const places: NumberPlace[] = [];
  let leaders = '';

  const placeRow = (row: {point: ProbePoint; position: number}[], side: number): void => {
    if (!row[0]) return;
    const sideways = isSideways(view.size, row[0].point);
    const [along, across] = sideways ? [width, size] : [size, width];
    const axis = sideways ? 'x' : 'y';
    const at = (distance: number, aside: number): Spot =>
      sideways
        ? {x: centre.x + distance, y: centre.y + side * aside}
        : {x: centre.x + side * aside, y: centre.y + distance};
    // The upright line's numbers keep out of the rows of the sideways line.
    const inner = plan.lines === 1 ? 0 : sideways ? hub : leader + size + 3 + secondRow;
    const isBricks = sideways && hasTwoRows;
    const length = (along + gap) / (isBricks ? 2 : 1);
    const overhang = isBricks ? length / 2 : 0;
    const [from, to] = [inner + overhang, outer - overhang];
    const wanted = row
      .map(({point, position}) => {
        const spot = spotOf(view, point);
        return {position, spot, centre: spot[axis] - centre[axis], length};
      })
      .sort((a, b) => a.centre - b.centre || (sideways ? 1 : -1) * (a.position - b.position));
    const isFirstHalf = ({position}: {position: number}): boolean =>
      position % plan.pointsPerLine < plan.pointsPerLine / 2 === sideways;
    const halves =
      plan.points.length === 1
        ? wanted
        : [
            ...spreadApart(wanted.filter(isFirstHalf), -to, -from),
            ...spreadApart(
              wanted.filter(each => !isFirstHalf(each)),
              from,
              to,
            ),
          ];
    halves.forEach(({position, spot, centre: distance}, place) => {
      const further = isBricks && place % 2 === 1 ? secondRow : 0;
      places.push({position, ...at(distance, leader + further + across / 2)});
      const bends = further > 0 ? [leader - 2, leader + further - 2] : [leader - 2];
      leaders += polyline(spot, ...bends.map(aside => at(distance, aside)));
    });
  };

  const numbered = plan.points.map((point, position) => ({point, position}));
  for (let line = 1; line <= plan.lines; line += 1) {
    const onLine = numbered.filter(({point}) => point.line === line);
    placeRow(
      onLine.filter(({point}) => point.index % 2 === 1),
      1,
    );
    placeRow(
      onLine.filter(({point}) => point.index % 2 === 0),
      -1,
    );
  }
  return {size, leaders, places: places.sort((a, b) => a.position - b.position)};
}

/** Undefined where the points are too close to carry their numbers. */
export function onPoints(view: CrossSection, plan: Plan): Numbering | undefined {
  const spacing = spacingOf(view, plan);
  const widest = numberAt(plan.points.length - 1);
  const size = [LARGE, SMALL].find(each => {
    const around = 2 * paddingOf(each) + 1;
    return (
      spacing.x >= Math.max(textWidth(widest, each), each) + around && spacing.y >= each + around
    );
  });
  if (size === undefined) return undefined;
  const places = plan.points.map((point, position) => ({position, ...spotOf(view, point)}));
  return {size, places, onPoints: true};
}

/** For a dense grid: the first and last number of every nth line, outside the wall. */
export function atLineEnds(view: CrossSection, plan: Plan, sceneWidth: number): Numbering {
  const size = SMALL;
  const width = textWidth(numberAt(plan.points.length - 1), size) + 2 * paddingOf(size) + 1;
  const lines = firstOfEachLine(plan).map((point, line) => {
    const port = outsidePort(view, point, PORT_LENGTH);
    const x = clamp(port.x, width / 2, sceneWidth - width / 2);
    return {first: line * plan.pointsPerLine, x, y: port.y + OUTER_ROW_HEIGHT / 2};
  });
  const lineStep = stepToFit(
    lines.map(({x}) => x),
    Math.max(width, tabPitch(view.size, plan)),
  );
  const top = view.box.y - (view.size.portsOnBothSides ? PORT_LENGTH : 0);
  const places: NumberPlace[] = [];
  let leaders = '';
  for (const {first, x, y} of lines.filter((_, line) => line % lineStep === 0)) {
    places.push({position: first, x, y});
    leaders += polyline({x, y: y - OUTER_ROW_HEIGHT / 2}, {x, y: y - size / 2 - 1});
    if (plan.pointsPerLine === 1) continue;
    places.push({position: first + plan.pointsPerLine - 1, x, y: top - OUTER_ROW_HEIGHT / 2 - 1});
    leaders += polyline({x, y: top}, {x, y: top - 4});
  }
  return {size, places, leaders, lineStep};
}

/** Inside the wall and beside the point, for a selected point that has no number of its own. */
export function besidePoint(view: CrossSection, spot: Spot, position: number): NumberPlace {
  const {x, y, width, height} = view.box;
  const reach = textWidth(numberAt(position), SMALL) / 2 + 13;
  return {
    position,
    x: spot.x + (spot.x > x + width / 2 ? -reach : reach),
    y: clamp(spot.y, y + SMALL / 2 + 3, y + height - SMALL / 2 - 3),
  };
}
