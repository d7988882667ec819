import {
  breadthMm,
  describeGrid,
  layOut,
  lineLengthMm,
  pointCount,
  type Plan,
  type ProbePoint,
  type Size,
} from '../sampling';
import {counted, listed} from '../text/words';
import {
  crossSection,
  dotRadius,
  ductLayers,
  firstOfEachLine,
  linesPath,
  spotOf,
  STRETCHED_CAPTION,
  type PortedSize,
} from './crossSection';
import {textWidth} from './labels';
import {arrowRight, circle, diamond, polyline} from './paths';
import {depthBreach, offsetBreach} from './pointFacts';
import {withoutEmpty, type Box, type Label, type Layer, type Paint, type Scene} from './scene';

const WIDTH = 300;
const PORT_LENGTH = 6;
const TITLE_ROW = 26;
const LEGEND_ROW = 20;
const LEGEND_SIZE = 12;
const ROOM_PER_POINT = 14;
/** A duct this many times wider than deep has its plans one above the other. */
const WIDE_RATIO = 2;

/** The points and lines (by their first points) that stand out in a plan. */
type Marked = {points: ProbePoint[]; lines: ProbePoint[]};
type Legend = {points: string; lines: string; label: Label};
type Side = {name: string; plan: Plan; marked: Marked; legend: string; dot: Paint; mark: Paint};
type Panel = {layers: Layer[]; labels: Label[]; bottom: number; stretched: boolean};

function tooNear(size: Size, plan: Plan): Marked {
  return {
    points: plan.points.filter(point => depthBreach(size, point)),
    lines: firstOfEachLine(plan).filter(point => offsetBreach(size, point)),
  };
}

function moved(size: Size, plan: Plan): Marked {
  const equalArea = layOut(size, plan).points;
  return {
    points: plan.points.filter((point, i) => point.depthMm !== equalArea[i]?.depthMm),
    lines: plan.points.filter(
      (point, i) => point.index === 1 && point.offsetMm !== equalArea[i]?.offsetMm,
    ),
  };
}

const hasMarks = ({points, lines}: Marked): boolean => points.length + lines.length > 0;

/** The signs that a plan uses and what they mean, centred on `x`. */
function legendOf({marked, legend, mark}: Side, x: number, y: number): Legend {
  const signs = [marked.points, marked.lines].filter(each => each.length > 0).length * 11;
  const left = x - (textWidth(legend, LEGEND_SIZE) + signs) / 2;
  const barX = left + signs - 7;
  return {
    points: marked.points.length > 0 ? diamond({x: left + 4, y}, 4.5) : '',
    lines: marked.lines.length > 0 ? polyline({x: barX, y: y - 6}, {x: barX, y: y + 6}) : '',
    label: {x: x + signs / 2, y, text: legend, size: LEGEND_SIZE, paint: mark, strong: true},
  };
}

function panel(size: PortedSize, side: Side, finest: Plan, room: Box, showMargin: boolean): Panel {
  const {name, plan, marked} = side;
  // Both plans are fitted to the finer one, so that the two ducts and their dots match.
  const view = crossSection(size, finest, {...room, y: room.y + TITLE_ROW}, ROOM_PER_POINT);
  const radius = dotRadius(view, finest, 4);
  const x = room.x + room.width / 2;
  const under = view.box.y + view.box.height + PORT_LENGTH;
  const legend = hasMarks(marked) ? legendOf(side, x, under + LEGEND_ROW / 2 + 2) : undefined;
  const markedPoints = new Set(marked.points);
  const layers: Layer[] = [
    ...ductLayers(view, plan, {portLength: PORT_LENGTH, showMargin}),
    {
      id: 'marked-lines',
      path: linesPath(view, marked.lines) + (legend?.lines ?? ''),
      stroke: side.mark,
      strokeWidth: Math.min(radius, 2.5),
    },
    {
      id: 'points',
      path: plan.points
        .map(point => (markedPoints.has(point) ? '' : circle(spotOf(view, point), radius)))
        .join(''),
      fill: side.dot,
    },
    {
      id: 'marked-points',
      path:
        marked.points.map(point => diamond(spotOf(view, point), radius * 1.5)).join('') +
        (legend?.points ?? ''),
      fill: side.mark,
    },
  ];
  const text = `${name}: ${counted(pointCount(plan), 'point')}`;
  return {
    layers: layers.map(layer => ({...layer, id: `${name}-${layer.id}`})),
    labels: [
      {x, y: room.y + 9, text, size: 15, paint: side.dot, strong: true},
      ...(legend ? [legend.label] : []),
    ],
    bottom: under + (legend ? LEGEND_ROW + 2 : 0),
    stretched: view.stretched,
  };
}

function describe(size: Size, {name, plan, marked, legend}: Side): string {
  const marks = [
    ...(marked.points.length > 0 ? [counted(marked.points.length, 'point')] : []),
    ...(marked.lines.length > 0 ? [counted(marked.lines.length, 'line')] : []),
  ];
  const remark = hasMarks(marked) ? `, with ${listed(marks)} ${legend.toLowerCase()}` : '';
  return `${name}: ${describeGrid(size.shape, plan)}${remark}.`;
}

/** The old plan and the new one apart, with what was too near the wall and what was moved. */
export function beforeAfterScene(size: PortedSize, before: Plan, after: Plan): Scene {
  const old: Side = {
    name: 'Old',
    plan: before,
    marked: tooNear(size, before),
    legend: 'Too near the wall',
    dot: 'muted',
    mark: 'fail',
  };
  const fresh: Side = {
    name: 'New',
    plan: after,
    marked: moved(size, after),
    legend: 'Moved clear',
    dot: 'accent',
    mark: 'pass',
  };
  const showMargin = hasMarks(old.marked) || hasMarks(fresh.marked);
  const stacked = breadthMm(size) > WIDE_RATIO * lineLengthMm(size);
  const room = stacked
    ? {x: 2, y: 0, width: WIDTH - 4, height: 90}
    : {x: PORT_LENGTH, y: 0, width: 131, height: 180};
  const first = panel(size, old, after, room, showMargin);
  const nextRoom = stacked
    ? {...room, y: first.bottom + 10}
    : {...room, x: WIDTH - room.width - PORT_LENGTH};
  const second = panel(size, fresh, after, nextRoom, showMargin);
  return {
    width: WIDTH,
    height: Math.max(first.bottom, second.bottom),
    description: `Drawing of the duct. ${describe(size, old)} ${describe(size, fresh)}`,
    caption: first.stretched ? STRETCHED_CAPTION : undefined,
    layers: withoutEmpty([
      ...first.layers,
      ...second.layers,
      {
        id: 'arrow',
        path: stacked ? '' : arrowRight({x: WIDTH / 2 - 6, y: 9}, 15),
        stroke: 'text',
        strokeWidth: 1.5,
      },
    ]),
    labels: [...first.labels, ...second.labels],
  };
}
