import type {Plan, ProbePoint} from '../sampling';
import {
  firstOfEachLine,
  isSideways,
  outsidePort,
  spacingOf,
  spotOf,
  type CrossSection,
} from './crossSection';
import {clamp, spreadApart, textWidth} from './labels';
import {polyline} from './paths';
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
};

export const PORT_LENGTH = 11;
/** The height of a row of numbers outside the duct. */
export const OUTER_ROW_HEIGHT = 20;
const LARGE = 14;
const SMALL = 12;

export const numberAt = (position: number): string => String(position + 1);

/** Between the text and the edge of the marker that it stands on. */
export const paddingOf = (size: number): number => (size === LARGE ? 4 : 2);

/** Numbers alternate between the sides of a diameter, and fan out where the points crowd. */
export function besideDiameters(view: CrossSection, plan: Plan): Numbering {
  const size = plan.pointsPerLine > 16 ? SMALL : LARGE;
  const radius = view.box.width / 2;
  const centre = {x: view.box.x + radius, y: view.box.y + radius};
  const leader = 17;
  const places: NumberPlace[] = [];
  let leaders = '';

  const placeRow = (row: {point: ProbePoint; position: number}[], side: number): void => {
    if (!row[0]) return;
    const sideways = isSideways(view.size, row[0].point);
    const width = textWidth(numberAt(plan.points.length - 1), size);
    const [along, across] = sideways ? [width, size] : [size, width];
    const axis = sideways ? 'x' : 'y';
    const at = (distance: number, aside: number): Spot =>
      sideways
        ? {x: centre.x + distance, y: centre.y + side * aside}
        : {x: centre.x + side * aside, y: centre.y + distance};
    // The upright line's numbers keep out of the rows of the sideways line.
    const inner = plan.lines === 1 ? 0 : sideways ? 7 : leader + size + 3;
    const outer = radius - 5;
    const wanted = row
      .map(({point, position}) => {
        const spot = spotOf(view, point);
        return {position, spot, centre: spot[axis] - centre[axis], length: along + 3.5};
      })
      .sort((a, b) => a.centre - b.centre || (sideways ? 1 : -1) * (a.position - b.position));
    const isFirstHalf = ({position}: {position: number}): boolean =>
      position % plan.pointsPerLine < plan.pointsPerLine / 2 === sideways;
    const halves =
      plan.points.length === 1
        ? wanted
        : [
            ...spreadApart(wanted.filter(isFirstHalf), -outer, -inner),
            ...spreadApart(
              wanted.filter(each => !isFirstHalf(each)),
              inner,
              outer,
            ),
          ];
    for (const {position, spot, centre: distance} of halves) {
      places.push({position, ...at(distance, leader + across / 2)});
      leaders += polyline(spot, at(distance, leader - 2));
    }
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
  const everyNth = (step: number): typeof lines => {
    const kept = lines.filter((_, line) => line % step === 0);
    const fit = kept.every(({x}, i) => x - (kept[i - 1]?.x ?? -Infinity) >= width);
    return fit ? kept : everyNth(step + 1);
  };
  const places: NumberPlace[] = [];
  let leaders = '';
  for (const {first, x, y} of everyNth(1)) {
    places.push({position: first, x, y});
    leaders += polyline({x, y: y - OUTER_ROW_HEIGHT / 2}, {x, y: y - size / 2 - 1});
    if (plan.pointsPerLine === 1) continue;
    places.push({
      position: first + plan.pointsPerLine - 1,
      x,
      y: view.box.y - OUTER_ROW_HEIGHT / 2 - 1,
    });
    leaders += polyline({x, y: view.box.y}, {x, y: view.box.y - 4});
  }
  return {size, places, leaders};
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
