import {describeGrid, describeSize, type Plan, type Size} from '../sampling';
import {
  crossSection,
  dotRadius,
  ductLayers,
  outsidePort,
  spotOf,
  STRETCHED_CAPTION,
  type CrossSection,
} from './crossSection';
import {boxOf} from './labels';
import {circle, diamond, grown, pill, polyline} from './paths';
import {positionsOnSpot, wallBreaches} from './pointFacts';
import {
  atLineEnds,
  besideDiameters,
  besidePoint,
  OUTER_ROW_HEIGHT,
  numberAt,
  onPoints,
  paddingOf,
  PORT_LENGTH,
  type Numbering,
  type NumberPlace,
} from './pointNumbers';
import {withoutEmpty, type Label, type Scene, type Spot} from './scene';

/** A scene with its tap targets: each point's marker, and the numbers that are always shown. */
export type ProbeScene = Scene & {markers: NumberPlace[]; numbers: NumberPlace[]};

/** With this height, the picture, the probe mark and a warning fit a 360 × 640 screen together. */
const MOST_HEIGHT = 280;
const WIDTH = 328;
const ROOM_PER_POINT = 28;

function arrange(size: Size, plan: Plan): {view: CrossSection; numbers: Numbering; height: number} {
  const fit = (x: number, y: number): {view: CrossSection; height: number} => {
    const room = {x, y, width: WIDTH - 2 * x, height: MOST_HEIGHT - PORT_LENGTH - 2 * y};
    const view = crossSection(size, plan, room, ROOM_PER_POINT);
    return {view, height: view.box.height + PORT_LENGTH + 2 * y};
  };
  const whole = fit(4, 2);
  const numbers =
    size.shape === 'circular' ? besideDiameters(whole.view, plan) : onPoints(whole.view, plan);
  if (numbers) return {...whole, numbers};
  const dense = fit(8, OUTER_ROW_HEIGHT);
  return {...dense, numbers: atLineEnds(dense.view, plan, WIDTH)};
}

/** The numbered points, with the probe drawn from its port to the selected one, if any. */
export function probeScene(size: Size, plan: Plan, selected?: number): ProbeScene {
  const {view, numbers, height} = arrange(size, plan);
  const markers = plan.points.map((point, position) => ({
    ...spotOf(view, point),
    position,
    point,
    tooNear: wallBreaches(size, point).length > 0,
  }));
  const clear = markers.filter(marker => !marker.tooNear);
  const tooNear = markers.filter(marker => marker.tooNear);
  const chosen = markers.filter(marker => marker.position === selected);
  const places = [
    ...numbers.places,
    ...chosen
      .filter(({position}) => !numbers.places.some(place => place.position === position))
      .map(marker => besidePoint(view, marker, marker.position)),
  ];

  const labelOf = ({x, y, position}: NumberPlace): Label => ({
    x,
    y,
    text: numberAt(position),
    size: numbers.size,
    paint: position === selected ? 'surface' : 'text',
    strong: position === selected || numbers.onPoints,
  });
  const padding = paddingOf(numbers.size);
  const [sides, ends] = numbers.onPoints ? [padding, padding] : [3.5, 2.5];
  const plate = (place: NumberPlace): string => pill(grown(boxOf(labelOf(place)), sides, ends));
  const radius = dotRadius(view, plan, 4.5);
  const pathOf = <T>(items: T[], shape: (item: T) => string): string => items.map(shape).join('');
  const chosenPaint = chosen.some(marker => marker.tooNear) ? 'fail' : 'accent';

  return {
    width: WIDTH,
    height,
    description: `${describeSize(size)} with ${describeGrid(size.shape, plan)}`,
    caption: view.stretched ? STRETCHED_CAPTION : undefined,
    layers: withoutEmpty([
      ...ductLayers(view, plan, {portLength: PORT_LENGTH, showMargin: tooNear.length > 0}),
      {id: 'leaders', path: numbers.leaders ?? '', stroke: 'outline', strokeWidth: 0.8},
      {
        id: 'probe',
        path: pathOf(chosen, at => polyline(outsidePort(view, at.point, PORT_LENGTH), at)),
        stroke: 'accent',
        strokeWidth: Math.max(radius * 0.7, 2.5),
      },
      numbers.onPoints
        ? {id: 'points', path: pathOf(clear, plate), fill: 'accentTint', stroke: 'accent'}
        : {id: 'points', path: pathOf(clear, at => circle(at, radius)), fill: 'muted'},
      numbers.onPoints
        ? {
            id: 'too-near',
            path: pathOf(tooNear, plate),
            fill: 'failTint',
            stroke: 'fail',
            dashed: true,
          }
        : {id: 'too-near', path: pathOf(tooNear, at => diamond(at, radius * 1.4)), fill: 'fail'},
      {
        id: 'selected',
        path: numbers.onPoints ? '' : pathOf(chosen, at => circle(at, Math.max(radius + 1, 4.5))),
        fill: 'surface',
        stroke: chosenPaint,
        strokeWidth: 3,
      },
      {
        id: 'selected-number',
        path: pathOf(
          places.filter(place => place.position === selected),
          plate,
        ),
        fill: chosenPaint,
        stroke: 'surface',
      },
    ]),
    labels: places.map(labelOf),
    markers,
    numbers: numbers.places,
  };
}

/** The position that a tap selects: the nearest. Taps on a shared spot step through its points. */
export function positionAt(scene: ProbeScene, plan: Plan, tap: Spot, selected: number): number {
  const distance = ({x, y}: Spot): number => Math.hypot(x - tap.x, y - tap.y);
  const nearest = [...scene.markers, ...scene.numbers].reduce((best, each) =>
    distance(each) < distance(best) ? each : best,
  );
  const point = plan.points[nearest.position];
  if (!point || !scene.markers.includes(nearest)) return nearest.position;
  const onSpot = positionsOnSpot(plan, point);
  return onSpot[onSpot.indexOf(selected) + 1] ?? nearest.position;
}
