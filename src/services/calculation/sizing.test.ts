import {readDraft} from '../editor/readDraft';
import {after, duct, exampleGas, read, saved, type} from '../editor/testing/drafts';
import {calculationParts} from '../export/calculation';
import {toText} from '../export/document';
import {recordOf} from './calculation';
import {cautionsOf} from './figures';
import {positionsOf, reachNote} from './positions';
import {expectToAddUp} from './testing/working';
import {workingOf} from './working';

const SEVEN = {label: '7 mm', diameterMm: 7};

/** The gas and the readings of the run example, whose meter is at 20 °C and has a factor of 0.99. */
function example(basis, changes = {}) {
  const {inputs} = readDraft(after(duct('800'), exampleGas, read(80, 100, 120, 90)));
  const [traverse] = inputs.traverses;
  const rows = traverse.rows.map((row, i) => ({...row, pointTempC: [148, 150, 152, 149][i]}));
  const conditions = {
    baroHPa: 1000,
    staticHPa: -2,
    molarMass: 28.96,
    o2Pct: 10,
    co2Pct: 9,
    moisturePct: 10,
    targetFlowLmin: 20,
    meterTempC: 20,
    ...changes,
  };
  return recordOf(
    {...inputs, traverses: [{...traverse, rows}], conditions, basis, nozzle: SEVEN},
    {at: inputs.createdAt},
  );
}

test('each point has its own temperature, velocity and flow to set', () => {
  const {section, outcome} = example('meter-dry');
  const {flow, sizing, gas, missing} = outcome.results;
  expect([gas.molarMass, missing]).toEqual([expect.closeTo(29.84, 9), []]);
  expect(flow.normalDryFlowM3h).toBeCloseTo(13436, 0);
  const flows = [17.14, 19.12, 20.9, 18.16].map(shown => expect.closeTo(shown * 0.99, 1.9));
  expect(sizing.chosen.pointFlowsLmin).toEqual(flows);
  expect(positionsOf(section, outcome.plan, outcome.results).rows.map(row => row.at(-1))).toEqual(
    flows,
  );
  expect(toText(() => calculationParts(example('meter-dry')))).toContain('16.97 to 20.69 L/min');
});

test.each(['duct', 'normal-dry', 'meter-dry', undefined])(
  'the working adds up on the basis %s',
  basis => workingOf(example(basis)).forEach(expectToAddUp),
);

test('air is said to be assumed until the gas is given', () => {
  const says = changes =>
    cautionsOf(example('duct', changes).outcome.results).join().includes('air assumed');
  expect([{}, {co2Pct: undefined}, {co2Pct: undefined, molarMass: 31.3}].map(says)).toEqual([
    false,
    true,
    false,
  ]);
});

test('a molar mass that O₂ and CO₂ replace is not listed as an input', () =>
  expect(toText(() => calculationParts(example('duct')))).not.toContain('28.96'));

test('a nozzle under 6 mm gets a note', () => {
  const says = diameterMm => {
    const {outcome} = recordOf(
      {...example('duct'), nozzle: {label: 'n', diameterMm}},
      {at: '2027-01-01T00:00:00Z'},
    );
    return cautionsOf(outcome.results).join().includes('6 mm or more');
  };
  expect([says(5.9), says(6)]).toEqual([true, false]);
});

test('a short probe is flagged, and leaves the status alone', () => {
  const calculation = saved(
    after(duct('2400'), type('portLengthMm', '150'), type('probeLengthMm', '2000')),
  );
  const {plan, verdict} = calculation.outcome;
  const note = reachNote(calculation.section, plan);
  expect(note).toBe(
    'A 2000 mm probe cannot reach 8 of the 20: points 7, 8, 9, 10, 17, 18, 19 and 20. It takes 2478 mm. With ports on both sides it would take 971 mm, which this probe has.',
  );
  expect(verdict.status).toBe('compliant');
  const text = toText(() => calculationParts(calculation));
  expect(text).toContain(note);
  expect(text).toContain('10 | 1 | A | 2328 | 2478 | Out of reach');
});
