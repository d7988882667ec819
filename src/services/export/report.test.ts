import {reportOf} from '../testing/reports';
import {toCsv, toText} from './document';
import {reportParts} from './report';

const documentOf = (model, content) => () =>
  reportParts({model, serial: '0012', firmware: '2024.10', simulated: false}, content);
const lines = (...args) => toCsv(documentOf(...args), 'semicolon').split('\r\n');

test('a failing ratio is never rounded up to the limit, and an instrument’s figures and text stay whole', () => {
  const pairs = [
    [9.496, 10],
    [1, 0],
    [10, 10, {flowLmin: 20.123456}],
  ];
  const csv = lines('isoStd', reportOf(pairs, {title: 'Kiln 1.5'}));
  expect(csv).toEqual(
    expect.arrayContaining([
      '1;60;10;"9,496";"94,96";20;Fail',
      '2;60;0;1;–;20;Incomplete',
      '3;60;10;10;100;"20,123456";Pass',
      'Title;Kiln 1.5',
      'Serial;"=""0012"""',
      'Firmware;"=""2024.10"""',
    ]),
  );
  expect(csv.join()).not.toMatch(/simulated/i);
});

test('a run that was cut short is Incomplete, with its whole-run ratio', () => {
  const content = reportOf([[10.12, 10]], {plannedPoints: 20});
  expect(toText(documentOf('isoStd', content))).toContain(
    'Verdict | Incomplete | The run has 1 of 20 planned points.\nWhole-run ratio | 101.2 | %',
  );
});

test('a flow sampler has no verdict, but says what is missing', () => {
  const csv = lines('autoFlow', reportOf([[]], {plannedPoints: 2})).join('\n');
  expect(csv).toContain('Point;Time (s);Flow (L/min)\n1;60;20\n');
  expect(csv).toContain('The run has 1 of 2 planned points.');
  expect(csv).not.toMatch(/pass|fail/i);
});

test('a report has its time checks, and names the calculation of its plan', () => {
  const content = reportOf([
    [10, 10, {durationS: 900}],
    [10, 10, {durationS: 899}],
  ]);
  const origin = {state: 'plan-changed', calculationId: 'c1', name: 'Kiln A'};
  const text = toText(() =>
    reportParts({model: 'isoStd', serial: 'S', firmware: 'F'}, content, origin),
  );
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'Plan from calculation | Kiln A | Its nozzle or points now differ from those that were sent.',
      'Verdict | Pass | Every point is within 95 to 115 %.',
      'Equal time at each point | Pass | From 14 min 59 s to 15 min, which is equal in whole-second timing.',
      'Time in all | Fail | 29 min 59 s. At least 30 min are needed.',
    ]),
  );
});
