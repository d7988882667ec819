import {QUANTITIES} from '../input/quantities';
import {readNumber} from '../input/typedNumber';
import {BLANK_ROW} from './draft';
import {previewOfPaste} from './pastePreview';
import {readPaste} from './readPaste';

const TARGET = {position: 0, quantity: 'deltaPPa', count: 4, deltaPUnit: 'Pa'};

/** “point:Δp/temperature” for each point, after giving the answers in turn. */
function filled(text, target = {}, ...given) {
  const answers = {};
  const read = () => readPaste(text, {...TARGET, ...target}, answers);
  for (const answer of given) answers[read().question.id] = answer;
  const {texts, question, refusal} = read();
  if (!texts) return question?.text ?? refusal;
  const valuesOf = row =>
    Object.entries(row).map(([id, each]) => readNumber(each, QUANTITIES[id]).value ?? '?');
  return [...texts]
    .map(([position, row]) => `${position + 1}:${valuesOf(row).join('/')}`)
    .join(' ');
}

test.each([
  '105\n110.5\n120',
  '\r\n105\r\n110,5\r\n120\r\n\r\n',
  '105\t110,5\t120',
  '105; 110,5; 120',
  '105, 110.5, 120',
  '105 110,5 120',
  '105 Pa\n110.5 Pa\n1.2 hPa',
  'Δp\t105\t110.5\t120',
  'dP (Pa)\n105,0\n110,5\n120,0',
  '105,0\n110,5\n120,0',
  '1\t105\n2\t110.5\n3\t120',
  'Δp [hPa]\n1.05\n110.5 Pa\n1.2',
  'Point;Static (Pa);√Δp;Δp;Meter temp\n1;-50;10;105;20\n2;-50;10;110,5;20\n3;-50;11;120;20',
])('%j fills three Δp', text => expect(filled(text)).toBe('1:105 2:110.5 3:120'));

test.each([
  '1\t105\t150\n2\t110.5\t151',
  '1 105 150\n2 110,5 151',
  '1,105,150\n2,"110,5",151',
  'Kiln 2; north\nDiameter,800\n\nPoint,Temp °C,Delta P\n1,150,105\n2,151,110.5\nMean,150.5,107.75',
  'No.;dp;T\n;Pa;°F\n1;105;302\n2;110,5;303,8\n0;0;0\n0;0;0',
  'Point\t1\t2\nΔp\t105\t110.5\nTemp\t150\t151',
])('%j fills Δp and temperature', text => expect(filled(text)).toBe('1:105/150 2:110.5/151'));

test('it starts at the reading that was pasted into', () => {
  expect(filled('105\n110', {position: 2})).toBe('3:105 4:110');
  const {texts} = readPaste('150\n151', {...TARGET, quantity: 'pointTempC'});
  expect([...texts.values()]).toEqual([{pointTempC: '150'}, {pointTempC: '151'}]);
});

test('point numbers place their rows', () =>
  expect(filled('Point;dp\n4;120\n2;105')).toBe('4:120 2:105'));

test('the unit on show applies, unless a heading states one', () => {
  expect(filled('10\n20', {deltaPUnit: 'mmH₂O'})).toBe('1:98.0665 2:196.133');
  expect(filled('dp_Pa\n10\n20', {deltaPUnit: 'mmH₂O'})).toBe('1:10 2:20');
  expect(filled('Δp, in. H2O\n0.5\n1')).toBe('1:124.544 2:249.089');
  expect(filled('deltaP_mmH2O\n10\n20')).toBe('1:98.0665 2:196.133');
});

test.each([
  ['1,105\n2,110', {}, {two: '1:105 2:110', one: '1:? 2:?'}],
  ['105,20\n110,21', {}, {one: '1:105.2 2:110.21'}],
  ['1 105\n2 110', {}, {two: '1:105 2:110', one: '1:1105 2:2110'}],
  ['105\n\n110', {}, {gaps: '1:105 2:110', points: '1:105 3:110'}],
  ['Δp\n\n105\n110', {}, {gaps: '1:105 2:110', points: '2:105 3:110'}],
  ['Δp\n-\n105\n110', {}, {gaps: '1:105 2:110', points: '2:105 3:110'}],
  ['105\n110\n0\n0\n0\n0', {}, {filler: '1:105 2:110', read: '1:105 2:110 3:0 4:0'}],
  ['1\t105\n2\t110', {position: 2}, {numbers: '1:105 2:110', order: '3:105 4:110'}],
  ['Point;dp\n1;5\n2;6\n1;7\n2;8', {}, {order: '1:5 2:6 3:7 4:8'}],
  ['n/a\n105\n110', {}, {title: '1:105 2:110'}],
  ['9;8;7;6\n5;4;3;2', {count: 8}, {along: '1:9 2:8 3:7 4:6 5:5 6:4 7:3 8:2'}],
])('%j is asked about', (text, target, outcomes) => {
  for (const [answer, outcome] of Object.entries(outcomes))
    expect(filled(text, target, answer)).toBe(outcome);
});

test('columns without headings or point numbers are asked about', () => {
  expect(filled('150\t105\n151\t110')).toBe('Which column holds Δp?');
  expect(filled('150\t105\n151\t110', {}, '1', '0')).toBe('1:105/150 2:110/151');
});

test('zeros beyond the plan are filler', () =>
  expect(filled('5\n6\n7\n8\n0\n0')).toBe('1:5 2:6 3:7 4:8'));

test.each([
  ['5\n6\n7\n8\n9', /plan has 4 points, and this runs to point 5/],
  ['105\nblocked\n120', /^Δp 2: “blocked” is not a number/],
  ['105\n20000', /^Δp 2 would be “20000”: Must be 0 to/],
  ['Δp (psi)\n1\n2', /unit “psi”/],
  ['Point\tΔp', /no numbers/],
])('%j is refused with its cause', (text, cause) => expect(filled(text)).toMatch(cause));

test('the preview shows what is replaced, left out and still unclear', () => {
  const {texts, leftOut} = readPaste('Δp\n105\n-3\nMean 51', TARGET);
  expect(previewOfPaste(texts, [{...BLANK_ROW, deltaPPa: '90'}], 'Pa', leftOut)).toMatchObject({
    summary: 'Fills 2 points, and replaces 1 reading.',
    note: 'Left out: “Mean 51”. After Fill, a question waits at point 2.',
    rows: [
      ['1', '90 → 105'],
      ['2', '-3'],
    ],
  });
});
