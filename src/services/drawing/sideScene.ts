import {requiredMm, type Relocation} from '../en15259';
import type {Section} from '../sampling';
import {mm, withoutNoise} from '../text/numbers';
import {spreadApart, textWidth} from './labels';
import {arrowRight, polyline, rectangle} from './paths';
import {withoutEmpty, type Label, type Paint, type Scene} from './scene';

const WIDTH = 300;
const EDGE = 10;
const TEXT_SIZE = 13;
const LINE_HEIGHT = 15;
const GAP = 9;
const TOP = 50;
const BOTTOM = 82;
const PORT_TOP = TOP - 10;
const NAMES_Y = BOTTOM + 22;
const RULER_Y = NAMES_Y + 17;
const RULER_ROW = 30;
/** A zone of a few mm is still drawn wide enough to see. */
const LEAST_ZONE_WIDTH = 4;

/** Lines of text that describe what is drawn at `x`. */
type Callout = {x: number; lines: string[]; paint: Paint};
/** In mm downstream of the ports. */
type Span = {fromMm: number; toMm: number};

/** What ends the run downstream. A far outlet is left out, since it decides nothing. */
function runEnd(section: Section): {disturbanceMm?: number; outletMm?: number; endMm: number} {
  const {downstreamStraightMm: disturbanceMm, distanceToOutletMm: outletMm} = section;
  if (outletMm === undefined) return {disturbanceMm, endMm: disturbanceMm};
  if (outletMm <= disturbanceMm) return {outletMm, endMm: outletMm};
  const decides =
    outletMm - requiredMm(section, 'outlet') < disturbanceMm - requiredMm(section, 'downstream');
  return decides
    ? {disturbanceMm, outletMm, endMm: outletMm}
    : {disturbanceMm, endMm: disturbanceMm};
}

function missingSpans(place: Relocation, startMm: number, endMm: number): Span[] {
  if (!('missingMm' in place)) return [];
  return [
    {fromMm: startMm - place.missingUpstreamMm, toMm: startMm},
    {fromMm: endMm, toMm: endMm + place.missingDownstreamMm},
  ].filter(({fromMm, toMm}) => toMm > fromMm);
}

/** Where the ports would pass: as the run is, or after a move once the missing duct is there. */
function passingZone(section: Section, place: Relocation): (Span & {lines: string[]})[] {
  if (!('missingMm' in place)) return [{...place, lines: ['Ports would', 'pass here']}];
  const moveMm = withoutNoise(
    requiredMm(section, 'upstream') - section.upstreamStraightMm - place.missingUpstreamMm,
  );
  if (moveMm === 0) return [];
  return [{fromMm: moveMm, toMm: moveMm, lines: ['then move', `ports ${mm(Math.abs(moveMm))}`]}];
}

/** Sets callouts side by side in a row whose first line is at `y`, each as near its place as it can be. */
function calloutRow(
  callouts: Callout[],
  y: number,
): {labels: Label[]; centres: [number, number][]} {
  const widthAt = (size: number, {lines}: Callout): number =>
    Math.max(...lines.map(line => textWidth(line, size)));
  const room = WIDTH - GAP * (callouts.length - 1);
  // Only lengths with many decimals make a row so long that its text has to shrink.
  const size = Math.min(
    TEXT_SIZE,
    room / callouts.reduce((sum, each) => sum + widthAt(1, each), 0),
  );
  const placed = spreadApart(
    [...callouts]
      .sort((a, b) => a.x - b.x)
      .map(callout => ({...callout, centre: callout.x, length: widthAt(size, callout) + GAP})),
    -GAP / 2,
    WIDTH + GAP / 2,
  );
  return {
    labels: placed.flatMap(({centre, lines, paint}) =>
      lines.map((text, i) => ({
        x: centre,
        y: y + i * LINE_HEIGHT,
        text,
        size,
        paint,
        strong: true,
      })),
    ),
    centres: placed.map(({x, centre}) => [x, centre]),
  };
}

function disturbanceSign(x: number): string {
  const step = (BOTTOM - TOP + 8) / 8;
  return polyline(
    ...Array.from({length: 9}, (_, i) => ({
      x: x + (i % 2) * (i % 4 === 1 ? 4 : -4),
      y: TOP - 4 + i * step,
    })),
  );
}

function outletSign(x: number): string {
  return (
    polyline({x, y: TOP}, {x: x + 6, y: TOP - 6}) +
    polyline({x, y: BOTTOM}, {x: x + 6, y: BOTTOM + 6})
  );
}

function ruler(from: number, to: number, y: number): string {
  const tick = (x: number): string => polyline({x, y: y - 4}, {x, y: y + 4});
  return polyline({x: from, y}, {x: to, y}) + tick(from) + tick(to);
}

/** The straight run from the side, to scale along its length, with what it lacks or where the ports would pass. */
export function sideScene(section: Section, place?: Relocation): Scene {
  const startMm = -section.upstreamStraightMm;
  const {disturbanceMm, outletMm, endMm} = runEnd(section);
  const missing = place ? missingSpans(place, startMm, endMm) : [];
  const zones = place ? passingZone(section, place) : [];
  const firstMm = Math.min(startMm, ...missing.map(each => each.fromMm));
  const lastMm = Math.max(endMm, ...missing.map(each => each.toMm));
  const x = (alongMm: number): number =>
    EDGE + ((alongMm - firstMm) / (lastMm - firstMm)) * (WIDTH - 2 * EDGE);
  const middle = ({fromMm, toMm}: Span): number => x((fromMm + toMm) / 2);
  const band = (span: Span): string => {
    const width = Math.max(x(span.toMm) - x(span.fromMm), LEAST_ZONE_WIDTH);
    return rectangle({x: middle(span) - width / 2, y: TOP, width, height: BOTTOM - TOP});
  };
  const [start, ports, end] = [x(startMm), x(0), x(endMm)];
  const disturbances = disturbanceMm === undefined ? [start] : [start, x(disturbanceMm)];
  const outlets = outletMm === undefined ? [] : [end];

  const above = calloutRow(
    [
      ...missing.map((each): Callout => {
        const lines = [mm(withoutNoise(each.toMm - each.fromMm)), 'missing'];
        return {x: middle(each), lines, paint: 'fail'};
      }),
      ...zones.map((zone): Callout => ({x: middle(zone), lines: zone.lines, paint: 'pass'})),
      {x: ports, lines: place ? ['Ports', 'now'] : ['Sampling', 'ports'], paint: 'accent'},
    ],
    TEXT_SIZE / 2 + 1,
  );
  const names = calloutRow(
    [
      ...disturbances.map((at): Callout => ({x: at, lines: ['Disturbance'], paint: 'muted'})),
      ...outlets.map((at): Callout => ({x: at, lines: ['Outlet'], paint: 'muted'})),
    ],
    NAMES_Y,
  );
  const measured = [
    [
      {fromMm: startMm, toMm: 0},
      {fromMm: 0, toMm: disturbanceMm ?? endMm},
    ],
    ...(disturbanceMm !== undefined && outletMm !== undefined ? [[{fromMm: 0, toMm: endMm}]] : []),
  ].map((spans, row) => {
    const y = RULER_Y + row * RULER_ROW;
    const lengths = spans.map((each): Callout => ({
      x: middle(each),
      lines: [mm(each.toMm - each.fromMm)],
      paint: 'text',
    }));
    return {
      path: spans.map(each => ruler(x(each.fromMm), x(each.toMm), y)).join(''),
      labels: calloutRow(lengths, y + 13).labels,
    };
  });
  const flowY = RULER_Y + measured.length * RULER_ROW + 4;
  const leaders = [
    ...above.centres.map(([at, centre]) =>
      polyline({x: centre, y: TEXT_SIZE + LINE_HEIGHT + 3}, {x: at, y: PORT_TOP}, {x: at, y: TOP}),
    ),
    ...names.centres.map(([at, centre]) =>
      polyline({x: at, y: BOTTOM + 5}, {x: centre, y: NAMES_Y - TEXT_SIZE / 2 - 2}),
    ),
  ];
  const wall = (y: number): string => polyline({x: start, y}, {x: end, y});

  return {
    width: WIDTH,
    height: flowY + 8,
    description: 'Side view of the straight run.',
    layers: withoutEmpty([
      {id: 'run', path: band({fromMm: startMm, toMm: endMm}), fill: 'page'},
      {
        id: 'missing',
        path: missing.map(band).join(''),
        fill: 'failTint',
        stroke: 'fail',
        strokeWidth: 1.5,
        dashed: true,
      },
      {
        id: 'passing',
        path: zones.map(band).join(''),
        fill: 'passTint',
        stroke: 'pass',
        strokeWidth: 3,
      },
      {
        id: 'guides',
        path: [...leaders, ...measured.map(row => row.path)].join(''),
        stroke: 'outline',
      },
      {
        id: 'duct',
        path: [
          wall(TOP),
          wall(BOTTOM),
          ...disturbances.map(disturbanceSign),
          ...outlets.map(outletSign),
          arrowRight({x: WIDTH / 2 - 4, y: flowY}, 44),
        ].join(''),
        stroke: 'text',
        strokeWidth: 2,
      },
      {
        id: 'ports',
        path:
          rectangle({x: ports - 4, y: PORT_TOP, width: 8, height: TOP - PORT_TOP}) +
          rectangle({x: ports - 1, y: TOP, width: 2, height: BOTTOM - TOP}),
        fill: 'accent',
      },
    ]),
    labels: [
      ...above.labels,
      ...names.labels,
      ...measured.flatMap(row => row.labels),
      {x: WIDTH / 2 - 26, y: flowY, text: 'Flow', size: TEXT_SIZE, paint: 'text', strong: true},
    ],
  };
}
