import {figure} from '../text/numbers';
import {counted} from '../text/words';
import {STRETCHED_CAPTION} from './crossSection';
import {boxOf, clamp, spreadApart, textWidth} from './labels';
import {boxAround, circle, overlap, pill, rectangle, triangle} from './paths';
import {FIGURE, PLATE_HEIGHT, PROFILE_WIDTH, TALL_PLATE, type ProfileLayout} from './profileLayout';
import {withoutEmpty, type Box, type Label, type Layer, type Scene, type Spot} from './scene';

const LEVELS = ['level1', 'level2', 'level3', 'level4', 'level5'] as const;
const LEGEND = {height: 44, firstRow: 15, secondRow: 34, side: 62, swatch: 15};

type Cell = ProfileLayout['cells'][number];
type Reading = {cell: Cell; velocityMs: number};
/** `sign` is 1 for the highest and −1 for the lowest, which is the way that its triangle points. */
type Extreme = Cell & {velocityMs: number; word: string; sign: number};
type Marked = {plate: Box; marker: string; label: Label};

const inFull = (velocityMs: number): string => `${figure(velocityMs, 2)} m/s`;

function figureAt({x, y}: Spot, velocityMs: number): Label {
  const text = figure(velocityMs, velocityMs < 99.95 ? 1 : 0);
  return {x, y, text, size: FIGURE.size, paint: 'text'};
}

/** The lowest, then the highest; of equals, the first. None while all readings are the same. */
function extremesOf(readings: Reading[]): Extreme[] {
  if (readings.length === 0) return [];
  const lowest = readings.reduce((best, each) => (each.velocityMs < best.velocityMs ? each : best));
  const highest = readings.reduce((best, each) =>
    each.velocityMs > best.velocityMs ? each : best,
  );
  if (lowest === highest) return [];
  return [
    {...lowest.cell, velocityMs: lowest.velocityMs, word: 'Lowest', sign: -1},
    {...highest.cell, velocityMs: highest.velocityMs, word: 'Highest', sign: 1},
  ];
}

/** In a circle, the point's dot becomes a triangle. */
function markedBeside({spot, figure: at = spot, velocityMs, sign}: Extreme): Marked {
  return {
    plate: boxAround(at, FIGURE.width, PLATE_HEIGHT),
    marker: triangle(spot, 7.5 * sign),
    label: figureAt(at, velocityMs),
  };
}

/** In a rectangle, a plate on the cell holds the triangle. Two that would meet move apart. */
function markedOnCells(extremes: Extreme[], box: Box): Marked[] {
  const half = FIGURE.width / 2;
  const wanted = extremes
    .map(each => ({
      ...each,
      x: clamp(each.spot.x, box.x + half, box.x + box.width - half),
      centre: each.spot.y,
      length: TALL_PLATE,
    }))
    .sort((a, b) => a.centre - b.centre);
  const shareColumn = wanted.every(a => wanted.every(b => Math.abs(a.x - b.x) < FIGURE.width));
  return (shareColumn ? [wanted] : wanted.map(each => [each]))
    .flatMap(column => spreadApart(column, box.y, box.y + box.height))
    .map(({x, centre: y, velocityMs, sign}) => ({
      plate: boxAround({x, y}, FIGURE.width, TALL_PLATE),
      marker: triangle({x, y: y - 6 * sign}, 5.5 * sign),
      label: figureAt({x, y: y + 5 * sign}, velocityMs),
    }));
}

type Legend = {labels: Label[]; swatches: string[]; triangles: string; unread: string};

function legendOf(
  top: number,
  readings: Reading[],
  extremes: Extreme[],
  hasUnread: boolean,
): Legend {
  const middle = PROFILE_WIDTH / 2;
  const [first, second] = [top + LEGEND.firstRow, top + LEGEND.secondRow];
  const words = (x: number, y: number, text: string): Label => ({
    x,
    y,
    text,
    size: 12,
    paint: 'text',
  });
  const legend: Legend = {labels: [], swatches: [], triangles: '', unread: ''};
  for (const {word, sign, number, velocityMs} of extremes) {
    const x = middle + sign * (middle - LEGEND.side);
    const text = inFull(velocityMs);
    legend.labels.push(words(x, first, `${word}, point ${number}`), {
      ...words(x + 8, second, text),
      size: 14,
      strong: true,
    });
    legend.triangles += triangle({x: x - textWidth(text, 14) / 2, y: second}, 7.5 * sign);
  }
  if (extremes.length > 0) {
    legend.swatches = LEVELS.map((_, level) =>
      rectangle(boxAround({x: middle + (level - 2) * LEGEND.swatch, y: first}, LEGEND.swatch, 12)),
    );
  } else if (readings[0]) {
    const where = readings.length === 1 ? `point ${readings[0].cell.number}` : 'every point read';
    legend.labels.push(words(middle, first, `${inFull(readings[0].velocityMs)} at ${where}`));
  }
  if (hasUnread) {
    legend.labels.push(words(middle + 6, second, 'Not read'));
    legend.unread = circle({x: middle - 27, y: second}, 3.5);
  }
  return legend;
}

function describe(count: number, readings: Reading[], extremes: Extreme[]): string {
  const sentences = extremes.map(
    ({word, velocityMs, number}) => `${word} ${inFull(velocityMs)} at point ${number}.`,
  );
  if (extremes.length === 0 && readings[0])
    sentences.push(`All ${inFull(readings[0].velocityMs)}.`);
  return [
    `Velocity profile, ${readings.length} of ${counted(count, 'point')} read.`,
    ...sentences,
  ].join(' ');
}

/** The velocities in m/s, by running number, as figures and as colours from the lowest to the highest. */
export function profileScene(
  layout: ProfileLayout,
  velocities: ReadonlyMap<number, number>,
): Scene {
  const {view, cells, bottom} = layout;
  const isRound = view.size.shape === 'circular';
  const readings: Reading[] = [];
  const unread: Cell[] = [];
  for (const cell of cells) {
    const velocityMs = velocities.get(cell.number);
    if (velocityMs === undefined) unread.push(cell);
    else readings.push({cell, velocityMs});
  }
  const extremes = extremesOf(readings);
  const legend = legendOf(bottom, readings, extremes, unread.length > 0);

  const [lowest, highest] = extremes;
  const levelOf = (velocityMs: number): number => {
    const share =
      lowest && highest
        ? (velocityMs - lowest.velocityMs) / (highest.velocityMs - lowest.velocityMs)
        : 0.5;
    return Math.min(Math.floor(share * LEVELS.length), LEVELS.length - 1);
  };
  const areas = LEVELS.map((_, level) => legend.swatches[level] ?? '');
  for (const {velocityMs, cell} of readings) areas[levelOf(velocityMs)] += cell.area;

  const marked = isRound ? extremes.map(markedBeside) : markedOnCells(extremes, view.box);
  const written = readings.flatMap(({cell: {figure: at, plate, number}, velocityMs}) => {
    const label = at && {...figureAt(at, velocityMs), id: `point-${number}`};
    return label && !marked.some(each => overlap(each.plate, boxOf(label))) ? {label, plate} : [];
  });
  const blanks = (isRound ? unread : []).flatMap(({figure: at, plate, number}) =>
    at ? {label: {...figureAt(at, 0), text: '–', id: `point-${number}`}, plate} : [],
  );
  const figures = [...written, ...blanks];
  const markers = marked.map(({marker}) => marker).join('');

  return {
    width: PROFILE_WIDTH,
    height: bottom + LEGEND.height,
    description: describe(cells.length, readings, extremes),
    caption: view.stretched ? STRETCHED_CAPTION : undefined,
    layers: withoutEmpty([
      ...LEVELS.map((fill, level): Layer => ({
        id: fill,
        path: areas[level] ?? '',
        fill,
        stroke: 'surface',
        strokeWidth: 0.6,
      })),
      ...layout.layers,
      {
        id: 'unread',
        path: unread.map(({dot}) => dot).join('') + legend.unread,
        fill: 'surface',
        stroke: 'muted',
      },
      {id: 'plates', path: figures.map(({plate}) => plate).join(''), fill: 'surface'},
      {id: 'read', path: isRound ? readings.map(({cell}) => cell.dot).join('') : '', fill: 'text'},
      {
        id: 'extreme-plates',
        path: marked.map(({plate}) => (isRound ? pill : rectangle)(plate)).join(''),
        fill: 'text',
      },
      {
        id: 'extremes',
        path: markers + legend.triangles,
        fill: 'surface',
        stroke: 'text',
        strokeWidth: 1.8,
      },
    ]),
    labels: [
      ...layout.labels,
      ...marked.map(({label}): Label => ({...label, paint: 'surface', strong: true})),
      ...legend.labels,
      ...figures.map(({label}) => label),
    ],
  };
}
