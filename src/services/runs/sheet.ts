import {factsOf, type Fact} from '../calculation/history';
import {tableOf, type Table} from '../calculation/table';
import type {RatedPoint} from '../drawing';
import {accessTo, portLetter, ratioDecimals} from '../sampling';
import {copiedValuesOf} from './copiedValues';
import type {RunOutcome} from './outcome';
import type {FinishedRun} from './run';

const POINT = {name: 'Point', of: (_: unknown, position: number) => position + 1};

export const POINTS_KEY =
  'Set is the isokinetic flow and Drawn the flow that was sampled, both as the meter shows them.';

/** Every planned point, so that the chart also shows those that were not sampled. */
export function ratedPointsOf({plan, outcome}: FinishedRun): RatedPoint[] {
  return plan.points.map((_, position) => ({
    index: position + 1,
    ratioPct: outcome.results.points[position]?.isokineticPct,
  }));
}

/** What each sampled point came to. */
export function pointsTable({results, judgement}: RunOutcome): Table {
  const alone = new Map(
    results.spans.filter(({first, last}) => first === last).map(span => [span.last, span]),
  );
  const ratios = results.points.flatMap(point => point.isokineticPct ?? []);
  const decimals = Math.max(1, ...ratios.map(ratioDecimals));
  const drawnLmin = (_: unknown, position: number): number | undefined => {
    const span = alone.get(position);
    return span && span.shownL / span.minutes;
  };
  return {
    ...tableOf(results.points, [
      POINT,
      {name: 'Duct', unit: 'm/s', decimals: 2, of: point => point.velocityMs},
      {name: 'Set', unit: 'L/min', decimals: 2, of: point => point.targetLmin},
      {name: 'Drawn', unit: 'L/min', decimals: 2, of: drawnLmin},
      {name: 'Ratio', unit: '%', decimals, of: point => point.isokineticPct},
    ]),
    flag: {word: 'Fail', rows: judgement.outside.map(number => number - 1)},
  };
}

/** The readings as they were used, each blank filled in from the run's value. */
export function readingsTables({input: {points}, values}: RunOutcome): (Table & {title: string})[] {
  const hasOwn = (field: 'meterTempC' | 'meterHPa'): boolean =>
    values.points.some(row => row[field] !== undefined);
  const readings = tableOf(points, [
    POINT,
    {name: 'Time', unit: 'min', of: point => point.minutes},
    {name: 'Δp', unit: 'Pa', of: point => point.deltaPPa},
    {name: 'Gas', unit: '°C', of: point => point.tempC},
    {name: 'Meter', unit: 'L', of: point => point.meterL},
  ]);
  const meter = tableOf(points, [
    POINT,
    {name: 'Temperature', unit: '°C', of: point => point.meterTempC},
    {name: 'Pressure', unit: 'hPa', of: point => point.meterHPa},
  ]);
  return [
    {title: 'Readings', ...readings},
    ...(hasOwn('meterTempC') || hasOwn('meterHPa') ? [{title: 'At the meter', ...meter}] : []),
  ].filter(table => table.rows.length > 0);
}

/** The run's own copy of the plan. */
export function placesTable({section, plan}: FinishedRun): Table {
  const places = plan.points.map(point => ({...point, ...accessTo(section, plan, point)}));
  return tableOf(places, [
    POINT,
    {name: 'Port', of: place => portLetter(place.port)},
    {name: 'Offset', unit: 'mm', of: place => place.offsetMm},
    {name: 'Depth', unit: 'mm', of: place => place.depthMm},
    {name: 'Mark', unit: 'mm', of: place => place.markMm},
  ]);
}

/** What was entered for the whole run, then what it copied from its calculation. */
export function runInputFacts(run: FinishedRun): Fact[] {
  const {details, pitot, outcome} = run;
  return factsOf({
    ...details,
    nozzle: outcome.nozzleLabel,
    pitot: pitot.name,
    pitotSerial: pitot.serial,
    ...outcome.values.whole,
    ...copiedValuesOf(run, outcome.values.whole),
  });
}
