import {
  accessTo,
  describeGrid,
  describeSize,
  outOfReach,
  type Plan,
  type Section,
} from '../sampling';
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
import {boxAround, circle, diamond, grown, pill, polyline, rectangle} from './paths';
import {positionsOnSpot, wallBreaches} from './pointFacts';
import {
  atLineEnds,
  besideDiameters,
  besidePoint,
  OUTER_ROW_HEIGHT,
  numberAt,
  onPoints,
  paddingOf,
  type Numbering,
  type NumberPlace,
} from './pointNumbers';
import {PORT_LENGTH, portTabs} from './portTabs';
import {withoutEmpty, type Box, type Label, type Scene, type Spot} from './scene';

/** A scene with its tap targets: each point's marker, and the numbers that are always shown. */
export type ProbeScene = Scene & {markers: NumberPlace[]; numbers: NumberPlace[]};

/** With this height, the picture, the probe mark and a warning fit a 360 × 640 screen together. */
const MOST_HEIGHT = 270;
/** A smaller circle has no room for the numbers of more than 20 points on a line. */
const CROWDED_DIAMETER = 262;
const WIDTH = 328;
const ROOM_PER_POINT = 28;
const REACH_CAPTION = 'Squares are out of the probe’s reach.';

function arrange(
  size: Section,
  plan: Plan,
): {view: CrossSection; numbers: Numbering; height: number} {
  const fit = (x: number, y: number): {view: CrossSection; height: number} => {
    const top = y + (size.portsOnBothSides ? PORT_LENGTH : 0);
    const around = top + PORT_LENGTH + y;
    const isCrowded = size.shape === 'circular' && plan.pointsPerLine > 20;
    const room = {
      x,
      y: top,
      width: WIDTH - 2 * x,
      height: isCrowded ? CROWDED_DIAMETER : MOST_HEIGHT - around,
    };
    const view = crossSection(size, plan, room, ROOM_PER_POINT);
    return {view, height: view.box.height + around};
  };
  const whole = fit(4, 2);
  const numbers =
    size.shape === 'circular' ? besideDiameters(whole.view, plan) : onPoints(whole.view, plan);
  if (numbers) return {...whole, numbers};
  const dense = fit(8, OUTER_ROW_HEIGHT);
  return {...dense, numbers: atLineEnds(dense.view, plan, WIDTH)};
}

/** The numbered points, with the probe drawn from its port to the selected one, if any. */
export function probeScene(size: Section, plan: Plan, selected?: number): ProbeScene {
  const {view, numbers, height} = arrange(size, plan);
  const missed = new Set(outOfReach(size, plan)?.points);
  const markers = plan.points.map((point, position) => ({
    ...spotOf(view, point),
    position,
    point,
    tooNear: wallBreaches(size, point).length > 0,
    isMissed: missed.has(position + 1),
  }));
  const clear = markers.filter(marker => !marker.tooNear && !marker.isMissed);
  const tooNear = markers.filter(marker => marker.tooNear);
  const chosen = markers.filter(marker => marker.position === selected);
  const [access] = chosen.map(({point}) => accessTo(size, plan, point));
  const tabs = portTabs(view, plan, {
    sceneWidth: WIDTH,
    lineStep: numbers.lineStep,
    inUse: access?.port,
  });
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
  const plateBox = (place: NumberPlace): Box => grown(boxOf(labelOf(place)), sides, ends);
  const plate = (place: NumberPlace): string => pill(plateBox(place));
  const radius = dotRadius(view, plan, 4.5);
  const pathOf = <T>(items: T[], shape: (item: T) => string): string => items.map(shape).join('');
  const square = (place: NumberPlace): string => {
    const {width, height: tall} = plateBox(place);
    return rectangle(
      numbers.onPoints
        ? boxAround(place, Math.max(width, tall), tall)
        : boxAround(place, radius * 2),
    );
  };
  const isChosenMissed = chosen.some(marker => marker.isMissed);
  const probePaint = isChosenMissed ? 'caution' : 'accent';
  const chosenPaint = chosen.some(marker => marker.tooNear) ? 'fail' : probePaint;
  const captions = [missed.size > 0 && REACH_CAPTION, view.stretched && STRETCHED_CAPTION];

  return {
    width: WIDTH,
    height,
    description: `${describeSize(size)} with ${describeGrid(size.shape, plan)}`,
    caption: captions.filter(Boolean).join(' ') || undefined,
    layers: withoutEmpty([
      ...ductLayers(view, plan, {portLength: PORT_LENGTH, showMargin: tooNear.length > 0}),
      {id: 'leaders', path: numbers.leaders ?? '', stroke: 'outline', strokeWidth: 0.8},
      {
        id: 'probe',
        path: pathOf(chosen, at =>
          polyline(outsidePort(view, at.point, PORT_LENGTH, access?.isOpposite), at),
        ),
        stroke: probePaint,
        dashed: isChosenMissed,
        strokeWidth: Math.max(radius * 0.7, 2.5),
      },
      ...tabs.layers,
      {
        id: 'out-of-reach',
        path: pathOf(
          markers.filter(marker => marker.isMissed),
          square,
        ),
        fill: 'cautionTint',
        stroke: 'caution',
        strokeWidth: Math.min(radius / 2, 1.5),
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
    labels: [...places.map(labelOf), ...tabs.labels],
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
