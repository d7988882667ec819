import {after, duct, edit, points, read, saved} from '../../editor/testing/drafts';
import {stamp} from '../../storage/stamps';
import {concluded, edited} from '../edits';
import {newRun} from '../newRun';
import {runSchema} from '../run';

export const SIGNATURE = {at: '2026-05-04T10:00:00.000Z', operator: 'Day shift'};

/** Ø 800 with four points, Kp 0.84 and the gas of the worked example. `steps` edit its draft further. */
export function exampleCalculation(...steps) {
  const gas = {tempC: 150, staticHPa: -2, baroHPa: 1000, o2Pct: 10, co2Pct: 9, moisturePct: 10};
  return saved(
    after(
      duct('800'),
      points('4'),
      edit('set', {values: {name: 'Kiln 2', pitot: {name: 'S1', type: 'S', coefficientKp: 0.84}}}),
      Object.entries(gas).map(([field, value]) =>
        edit('typeCondition', {field, text: String(value)}),
      ),
      read(80, 100, 120, 90),
      ...steps,
    ),
  );
}

/** Types the whole run's entries, then one row of entries for each point. */
export function typeInto(run, whole = {}, rows = []) {
  const edits = (texts, position?) =>
    Object.entries(texts).map(([field, text]) => ({
      type: 'type',
      cell: {field, position},
      text: String(text),
    }));
  return [...edits(whole), ...rows.flatMap(edits)].reduce(edited, run);
}

export const EXAMPLE_SETUP = {
  nozzleMm: 7,
  minutesPerPoint: 8,
  meterFactor: 0.99,
  meterStartL: 1000,
  meterTempC: 20,
};
export const EXAMPLE_POINTS = [
  {deltaPPa: 80, pointTempC: 148, meterL: 1135},
  {deltaPPa: 100, pointTempC: 150, meterL: 1287},
  {deltaPPa: 120, pointTempC: 152, meterL: 1452},
  {deltaPPa: 90, pointTempC: 149, meterL: 1584},
];
export const EXAMPLE_WEIGHTS = {waterG: 50, filterMg: 4.5, rinseMg: 1.5, o2RefPct: 11};

/** Set up as in the worked example, with no point sampled. */
export function setUpRun(calculation = exampleCalculation(), number = 1) {
  return typeInto(newRun(calculation, {...stamp(), number}), EXAMPLE_SETUP);
}

/** What storage would hold once the run is finished, or its later entries are applied. */
export const finish = (run, signature = SIGNATURE) =>
  runSchema.parse(JSON.parse(JSON.stringify(concluded(run, signature))));

/** The worked example, finished: it fails at point 4, with a whole-run ratio of 96.9 %. */
export function exampleRun({
  calculation = exampleCalculation(),
  number = 1,
  whole = {},
  rows = EXAMPLE_POINTS,
} = {}) {
  return finish(typeInto(setUpRun(calculation, number), whole, rows));
}
