import {ISOKINETIC_PCT, isIsokinetic, ratioDecimals} from '../sampling';
import {figure} from '../text/numbers';
import {counted, numbered} from '../text/words';
import {clamp, textWidth} from './labels';
import {circle, diamond, polyline, rectangle} from './paths';
import {withoutEmpty, type Box, type Label, type Scene, type Spot} from './scene';

export type RatedPoint = {index: number; ratioPct?: number};

const WIDTH = 328;
const PLOT: Box = {x: 38, y: 22, width: 284, height: 136};
const PLOT_BOTTOM = PLOT.y + PLOT.height;
const ROW_HEIGHT = 18;
const TEXT = 12;

/** The scale always spans the first range, and grows to the second. Further, the band would be a sliver. */
const LEAST_SCALE = {low: 85, high: 125};
const MOST_SCALE = {low: 65, high: 145};

/** Beyond this many points, neighbours share a column. */
const MOST_COLUMNS = 56;

const {least, most} = ISOKINETIC_PCT;

type Scale = {low: number; high: number};

type Mark = Spot & {pct: number};

/** One point, or several neighbours with their lowest and highest ratio. */
type Column = {x: number; firstIndex: number; extremes: number[]; lacksRatio: boolean};

function extremesOf(points: readonly RatedPoint[]): number[] {
  const ratios = points.flatMap(({ratioPct}) => ratioPct ?? []);
  if (ratios.length === 0) return [];
  const lowest = ratios.reduce((a, b) => Math.min(a, b));
  const highest = ratios.reduce((a, b) => Math.max(a, b));
  return [...new Set([lowest, highest])];
}

function columnsOf(points: readonly RatedPoint[], perColumn: number): Column[] {
  const count = Math.ceil(points.length / perColumn);
  return Array.from({length: count}, (_, place) => {
    const members = points.slice(place * perColumn, (place + 1) * perColumn);
    return {
      x: PLOT.x + (PLOT.width * (place + 0.5)) / count,
      firstIndex: members[0]?.index ?? 0,
      extremes: extremesOf(members),
      lacksRatio: members.some(({ratioPct}) => ratioPct === undefined),
    };
  });
}

/** Kept free beyond a ratio that is outside the band, for its figure. */
const LABEL_ROOM_PCT = 13;

function scaleOf(ratios: readonly number[]): Scale {
  const outside = ratios.filter(pct => !isIsokinetic(pct));
  const lowest = Math.min(...outside) - LABEL_ROOM_PCT;
  const highest = Math.max(...outside) + LABEL_ROOM_PCT;
  return {
    low: clamp(Math.floor(lowest / 5) * 5, MOST_SCALE.low, LEAST_SCALE.low),
    high: clamp(Math.ceil(highest / 5) * 5, LEAST_SCALE.high, MOST_SCALE.high),
  };
}

function heightOf(ratioPct: number, {low, high}: Scale): number {
  return PLOT_BOTTOM - (PLOT.height * (clamp(ratioPct, low, high) - low)) / (high - low);
}

const across = (y: number): string => polyline({x: PLOT.x, y}, {x: PLOT.x + PLOT.width, y});

function cross({x, y}: Spot, r: number): string {
  const stroke = (dy: number): string => polyline({x: x - r, y: y - dy}, {x: x + r, y: y + dy});
  return stroke(r) + stroke(-r);
}

/** Its tip is on the spot. `direction` is 1 to point down and −1 to point up. */
function arrowhead({x, y}: Spot, r: number, direction: number): string {
  const base = y - 2 * r * direction;
  return `${polyline({x, y}, {x: x - r, y: base}, {x: x + r, y: base})}z`;
}

/** From left to right, leaves out each label that would touch the one before it or the edge. */
function withRoom(labels: readonly Label[]): Label[] {
  let edge = 0;
  return labels.filter(({x, text, size}) => {
    const half = textWidth(text, size) / 2;
    if (x - half < edge || x + half > WIDTH) return false;
    edge = x + half + 2;
    return true;
  });
}

function pointNumbers(columns: readonly Column[], y: number): Label[] {
  const widest = Math.max(...columns.map(({firstIndex}) => textWidth(figure(firstIndex), TEXT)));
  const step = Math.ceil(((widest + 5) * columns.length) / PLOT.width);
  return withRoom(
    columns
      .filter((_, place) => place % step === 0)
      .map(({x, firstIndex}) => ({x, y, text: figure(firstIndex), size: TEXT, paint: 'muted'})),
  );
}

function scaleLabels(scale: Scale): Label[] {
  return [scale.low, least, most, scale.high].map(pct => {
    const isLimit = pct === least || pct === most;
    const text = figure(pct);
    const x = PLOT.x - 5 - textWidth(text, TEXT) / 2;
    const paint = isLimit ? 'text' : 'muted';
    return {x, y: heightOf(pct, scale), text, size: TEXT, paint, strong: isLimit};
  });
}

const shown = (ratioPct: number): string => figure(ratioPct, ratioDecimals(ratioPct));

/**
 * The figures of the marks below the band (`side` 1) or above it (−1). Each stands on the far side from the
 * band, unless the plot ends there. One that would cover a mark is left to the table.
 */
function valueLabels(outside: readonly Mark[], radius: number, side: -1 | 1): Label[] {
  const labels = outside
    .filter(({pct}) => (pct < least ? 1 : -1) === side)
    .map(({x, y, pct}): Label => {
      const text = shown(pct);
      const half = textWidth(text, TEXT) / 2;
      const away = y + side * (radius + 8);
      const fits = away > PLOT.y + TEXT / 2 && away < PLOT_BOTTOM - TEXT / 2;
      return {
        x: clamp(x, PLOT.x + half, PLOT.x + PLOT.width - half),
        y: fits ? away : y - side * (2 * radius + 8),
        ...{text, size: TEXT, paint: 'fail', strong: true},
      };
    });
  const covers = (label: Label, mark: Mark): boolean =>
    Math.abs(mark.x - label.x) < textWidth(label.text, TEXT) / 2 + radius &&
    Math.abs(mark.y - label.y) < TEXT / 2 + radius;
  return withRoom(labels.filter(label => !outside.some(mark => covers(label, mark))));
}

function descriptionOf(points: readonly RatedPoint[]): string {
  const numbersWhere = (holds: (ratioPct?: number) => boolean): number[] =>
    points.filter(({ratioPct}) => holds(ratioPct)).map(({index}) => index);
  const outside = numbersWhere(pct => pct !== undefined && !isIsokinetic(pct));
  const unrated = numbersWhere(pct => pct === undefined);
  const extremes = extremesOf(points);
  return [
    `Chart of the isokinetic ratio at ${counted(points.length, 'point')}, against the band of ${least} to ${most} %.`,
    extremes.length > 0 && `Ratios: ${extremes.map(shown).join(' to ')} %.`,
    outside.length > 0 && `Outside the band: ${numbered('point', outside)}.`,
    unrated.length > 0 && `No ratio: ${numbered('point', unrated)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Each point's ratio against the band that passes. No outlier is hidden, however many points there are. */
export function ratioScene(points: readonly RatedPoint[], wholePct?: number): Scene {
  const perColumn = Math.max(1, Math.ceil(points.length / MOST_COLUMNS));
  const columns = columnsOf(points, perColumn);
  const scale = scaleOf([...columns.flatMap(column => column.extremes), wholePct ?? 100]);
  const isOnScale = (pct: number): boolean => pct >= scale.low && pct <= scale.high;
  const radius = clamp(PLOT.width / columns.length / 2.4, 2.2, 4.5);
  const outsideRadius = Math.max(radius * 1.45, 4);

  const marks = columns.flatMap(({x, extremes}) =>
    extremes.map(pct => ({x, y: heightOf(pct, scale), pct})),
  );
  const outside = marks.filter(({pct}) => !isIsokinetic(pct));
  const offScale = outside.filter(({pct}) => !isOnScale(pct));
  const unrated = columns.filter(column => column.lacksRatio);
  const showsWhole = wholePct !== undefined && isOnScale(wholePct);

  const unratedY = PLOT_BOTTOM + ROW_HEIGHT / 2 + 2;
  const numbersY = unratedY + (unrated.length > 0 ? ROW_HEIGHT - 2 : 2);
  const [bandTop, bandBottom] = [heightOf(most, scale), heightOf(least, scale)];
  const title = 'Ratio at each point, %';
  const key = [
    `Shaded: ${least} to ${most} %.`,
    outside.length > offScale.length && 'Diamond: outside it.',
    offScale.length > 0 && 'Arrow: off the scale.',
    unrated.length > 0 && 'Cross: no ratio.',
    showsWhole && 'Dashed: the whole run.',
    perColumn > 1 && `A column spans the lowest and highest of ${perColumn} points.`,
  ];
  return {
    width: WIDTH,
    height: numbersY + TEXT,
    description: descriptionOf(points),
    caption: key.filter(Boolean).join(' '),
    layers: withoutEmpty([
      {
        id: 'band',
        path: rectangle({...PLOT, y: bandTop, height: bandBottom - bandTop}),
        fill: 'passTint',
      },
      {id: 'limits', path: across(bandTop) + across(bandBottom), stroke: 'pass', strokeWidth: 1},
      {id: 'frame', path: rectangle(PLOT), stroke: 'outline', strokeWidth: 1},
      {
        id: 'whole',
        path: showsWhole ? across(heightOf(wholePct, scale)) : '',
        ...{stroke: 'text', strokeWidth: 1.2, dashed: true},
      },
      {
        id: 'spans',
        path: columns
          .filter(({extremes}) => extremes.length > 1)
          .map(({x, extremes}) => polyline(...extremes.map(pct => ({x, y: heightOf(pct, scale)}))))
          .join(''),
        ...{stroke: 'accent', strokeWidth: 1.5},
      },
      {
        id: 'within',
        path: marks.flatMap(mark => (isIsokinetic(mark.pct) ? circle(mark, radius) : [])).join(''),
        fill: 'accent',
      },
      {
        id: 'outside',
        path: outside
          .flatMap(mark => (isOnScale(mark.pct) ? diamond(mark, outsideRadius) : []))
          .join(''),
        fill: 'fail',
      },
      {
        id: 'off-scale',
        path: offScale
          .map(mark => arrowhead(mark, outsideRadius, mark.pct < least ? 1 : -1))
          .join(''),
        fill: 'fail',
      },
      {
        id: 'no-ratio',
        path: unrated.map(({x}) => cross({x, y: unratedY}, Math.min(radius, 3.5))).join(''),
        ...{stroke: 'muted', strokeWidth: 1.5},
      },
    ]),
    labels: [
      {x: PLOT.x + PLOT.width / 2, y: 9, text: title, size: TEXT, paint: 'muted'},
      ...scaleLabels(scale),
      ...pointNumbers(columns, numbersY),
      ...valueLabels(outside, outsideRadius, -1),
      ...valueLabels(outside, outsideRadius, 1),
    ],
  };
}
