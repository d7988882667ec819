import {draftOf} from '../editor/draft';
import {readDraft} from '../editor/readDraft';
import {
  after,
  duct,
  edit,
  exampleGas,
  points,
  readAll,
  readAt,
  saved,
} from '../editor/testing/drafts';
import {calculationParts} from '../export/calculation';
import {toCsv, toText} from '../export/document';
import {differencesToday, recordOf} from './calculation';
import {changeRow} from './factWords';
import {readingTables} from './readingTable';
import {expectToAddUp} from './testing/working';
import {APP_VERSION} from './version';
import {workingOf} from './working';

const LATER = {at: '2028-03-01T09:30:00.000Z', operator: 'Night shift'};
const NOZZLES = [{id: 'six', label: '6 mm', diameterMm: 6}];

const example = (...steps) =>
  saved(after(duct('800'), exampleGas, readAll(4, 100), ...steps), NOZZLES);
const resaved = (calculation, ...steps) =>
  recordOf(readDraft(after(draftOf(calculation), ...steps), NOZZLES).inputs, LATER, calculation);
const lines = changes => changes.map(each => Object.values(changeRow(each)).join(': '));

describe('the history', () => {
  test('gets each changed input and figure, old → new, with the time and the operator', () => {
    const edited = resaved(
      example(),
      readAt(2, '144'),
      edit('set', {values: {reverseFlow: false}}),
    );
    expect(edited.updatedAt).toBe(LATER.at);
    expect(edited.history).toMatchObject([
      {kind: 'created'},
      {kind: 'edited', ...LATER, version: APP_VERSION},
    ]);
    expect(lines(edited.history[1].inputs)).toEqual([
      'Reverse flow: blank → None',
      'Δp 3, 4-point traverse: 100 Pa → 144 Pa',
    ]);
    // 13.009 m/s × (3 + 1.2) / 4
    expect(lines(edited.history[1].results)).toContain(
      'Mean velocity in the duct: 13.01 m/s → 13.66 m/s',
    );
  });

  test('says when a status rests on the geometry only', () => {
    const measured = resaved(example(), edit('set', {values: {reverseFlow: false, swirlDeg: '5'}}));
    expect(lines(measured.history[1].results)).toEqual([
      'Status: Compliant, geometry only → Compliant',
    ]);
  });

  test('tells a rectangle’s traverses of one count apart', () => {
    const grid = {shape: 'rectangular', lines: 4, pointsPerLine: 3};
    expect(lines([{field: 'deltaPPa', point: 1, grid, to: 90}])).toEqual([
      'Δp 1, 12-point traverse (4 × 3): blank → 90 Pa',
    ]);
  });

  test('shows a reading that was erased', () =>
    expect(lines(resaved(example(), readAt(0, '')).history[1].inputs)).toEqual([
      'Δp 1, 4-point traverse: 100 Pa → blank',
    ]));

  test('and the date stay as they are when a Save changes nothing', () => {
    const calculation = example();
    const {history, updatedAt} = resaved(calculation);
    expect([history, updatedAt]).toEqual([calculation.history, calculation.updatedAt]);
  });
});

test.each([
  [7, 'Earlier traverse, 4 points on 2 lines'],
  [8, 'Earlier traverse, 4 points on 2 lines, replaced by a later one'],
])('after %i of 8 new readings, the old ones are headed “%s”', (count, title) =>
  expect(readingTables(example(points('8'), readAll(count, 90)))[1].title).toBe(title),
);

describe('figures from another version', () => {
  const old = example();
  old.outcome.version = '0.9.0';
  old.outcome.results.flow.velocityMs = 12.5;

  test('are the ones exported, with that version and the record’s id', () => {
    const text = toText(() => calculationParts(old));
    expect(text).toContain('Mean velocity in the duct | 12.5 | m/s');
    expect(text).toContain('Worked out by version | 0.9.0');
    expect(text).toContain(old.id);
  });

  test('are compared with this version’s, and replaced only with a history entry', () => {
    expect(differencesToday(example())).toEqual([]);
    expect(differencesToday(old)).toEqual([{field: 'velocityMs', from: 12.5, to: 13.01}]);
    const {outcome, history} = recordOf(old, LATER, old);
    expect(outcome.version).toBe(APP_VERSION);
    expect(history[1]).toMatchObject({kind: 'recalculated', results: [{from: 12.5, to: 13.01}]});
  });
});

test('the decimal-comma CSV has no decimal point, outside the version', () => {
  const calculation = resaved(
    example(),
    readAt(0, '61.5'),
    edit('set', {values: {basis: 'normal-dry'}}),
  );
  const csv = toCsv(() => calculationParts(calculation), 'semicolon');
  expect(csv).toContain('1013,25 hPa');
  expect(csv.replaceAll(APP_VERSION, '').match(/.*\d\.\d.*/g)).toBeNull();
});

describe('the working', () => {
  test('of the worked example', () => {
    const results = Object.fromEntries(workingOf(example()).map(step => [step.label, step.result]));
    expect(results).toMatchObject({
      Area: '0.502655 m²',
      'Absolute pressure': '1013 hPa',
      'Molar mass, wet': '28.96 g/mol',
      'Gas density, wet at duct conditions': '0.834 kg/m³',
      // (1013.25 / 1013) × (423.15 / 273.15)
      'Expansion: duct litres per normal dry litre': '1.54953',
      'Mean velocity in the duct': '13.01 m/s',
      'Ideal nozzle': '5.71 mm',
    });
  });

  const condition = (field, text) => edit('typeCondition', {field, text});
  const basis = value => edit('set', {values: {basis: value}});
  const wet = [condition('moisturePct', '12'), condition('staticHPa', '-2.5'), readAt(1, '61')];
  const rectangle = edit('changeSection', {
    change: ({texts}) => ({
      shape: 'rectangular',
      texts: {...texts, widthMm: '900', depthMm: '700'},
    }),
  });

  test.each([
    ['at the duct', [basis('duct')]],
    ['normal dry', [basis('normal-dry')]],
    ['at the meter', [basis('meter-dry'), condition('meterTempC', '-5')]],
    ['without a basis', [basis(undefined)]],
    ['in a rectangle', [rectangle, ...readAll(4, 80)]],
  ])('adds up when an assessor redoes it, %s', (_, steps) => {
    const working = workingOf(example(wet, steps));
    expect(working.length).toBeGreaterThanOrEqual(14);
    working.forEach(expectToAddUp);
  });
});
