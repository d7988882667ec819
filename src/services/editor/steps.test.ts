import {STEPS} from './draft';
import {readDraft} from './readDraft';
import {progressOf, stepOfField} from './steps';
import {after, duct, edit, exampleGas, points, read, readAll, type} from './testing/drafts';

const progress = draft => STEPS.map(step => progressOf(step, draft, readDraft(draft))).join(' ');
const show = step => edit('set', {values: {step}});
const condition = (field, text) => edit('typeCondition', {field, text});
const whole = after(duct('800'), exampleGas, readAll(4, '100'));

test.each([
  ['a blank diameter', duct(''), 'incomplete incomplete incomplete'],
  ['three numbers', duct('800'), 'complete incomplete incomplete'],
  ['the worked example', whole, 'complete complete complete'],
  ['half a diameter, on show', duct('8'), 'incomplete incomplete incomplete'],
  [
    'half a diameter, left behind',
    after(duct('8'), show('nozzle')),
    'invalid incomplete incomplete',
  ],
  ['too few points', after(duct('1200'), points('4')), 'failing incomplete incomplete'],
  [
    'an open outlet question',
    after(duct('1200'), type('downstreamStraightMm', '3000')),
    'incomplete incomplete incomplete',
  ],
  ['a blank name', after(whole, edit('typeName', {name: ''})), 'incomplete complete complete'],
  ['a missing reading', after(whole, read('')), 'complete incomplete complete'],
  ['a Δp under 5 Pa', after(whole, read('2')), 'complete failing complete'],
  [
    'a refused reading beside a short length',
    after(whole, type('upstreamStraightMm', '900'), read('x')),
    'failing invalid incomplete',
  ],
  [
    'a refused target flow',
    after(whole, condition('targetFlowLmin', 'x')),
    'complete complete invalid',
  ],
])('the steps with %s', (_, draft, expected) => {
  expect(progress(draft)).toBe(expected);
});

test('each problem is on the step that holds its field', () => {
  const draft = after(
    whole,
    read('x'),
    edit('set', {values: {swirlDeg: 'x', basis: 'meter-dry'}}),
    condition('baroHPa', 'x'),
    condition('meterTempC', 'x'),
    edit('typeDetail', {field: 'measuredOn', text: 'x'}),
  );
  expect([...readDraft(draft).problems.keys()].map(stepOfField)).toEqual([
    'traverse',
    'traverse',
    'traverse',
    'nozzle',
    'section',
  ]);
});
