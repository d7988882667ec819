import {edit, type} from '../editor/testing/drafts';
import {calculationParts} from '../export/calculation';
import {toText} from '../export/document';
import {describeDepartures, withJobOf} from './againstCalculation';
import {runSummaryOf} from './summary';
import {exampleCalculation, exampleRun, setUpRun} from './testing/runs';

const condition = (field, text) => edit('typeCondition', {field, text});
const runs = [exampleRun(), exampleRun({number: 2, whole: {waterG: 50}}), setUpRun(undefined, 3)];
const departures = (...steps) =>
  describeDepartures(runs.map(runSummaryOf), exampleCalculation(...steps));

test('finished runs that differ from their calculation are named, with what differs', () => {
  expect(departures()).toEqual([]);
  expect(departures(type('diameterMm', '900'), condition('staticHPa', '-3'))).toEqual([
    'Runs 1 and 2 used another duct size (Ø 800 mm) and static pressure than the calculation has.',
  ]);
  // Run 2 measured its moisture.
  expect(departures(condition('moisturePct', '12'))).toEqual([
    'Run 1 used another assumed moisture than the calculation has.',
  ]);
});

test('an export tells of the difference, and names the job as the calculation does today', () => {
  const calculation = {...exampleCalculation(condition('co2Pct', '12')), name: 'Kiln 3'};
  const text = toText(() => calculationParts(calculation, runs));
  expect(text).toContain('Runs 1 and 2 used another molar mass');
  expect(text).not.toContain('Kiln 2');
});

test('a run keeps its own day and operator, and takes a client that was mended later', () => {
  const run = {...runs[0], details: {client: 'Wroks', site: 'Old', measuredOn: '2026-05-04'}};
  const details = {client: 'Works', measuredOn: '2026-05-05', operator: 'A. Tester'};
  expect(withJobOf(run, {...exampleCalculation(), details}).details).toEqual({
    ...details,
    measuredOn: '2026-05-04',
  });
});
