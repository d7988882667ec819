import fc from 'fast-check';
import Papa from 'papaparse';
import {mm} from '../text/numbers';
import {toCsv, toText} from './document';

const of =
  (...row) =>
  () => [{title: 'T', blocks: [{kind: 'facts', rows: [row]}]}];
const readBack = (document, form) =>
  Papa.parse(toCsv(document, form), {delimiter: form === 'comma' ? ',' : ';'}).data[1];

test.each([
  ['comma', ['-0.35', '247804.5', 'Moved 2500.5 mm.']],
  ['semicolon', ['-0,35', '247804,5', 'Moved 2500,5 mm.']],
])(
  'the %s form has its own decimal mark in numbers and sentences, but not in names',
  (form, cells) => {
    const names = [
      'Kiln 1.5',
      'Kiln 1,5',
      'Forno "B"; già',
      'Duct, -5 m',
      '2026-05-04T08:00:00.000Z',
    ];
    const document = () => of(-0.35, 247804.5, `Moved ${mm(2500.5)}.`, ...names)();
    expect(toCsv(document, form)[0]).toBe('\ufeff');
    expect(readBack(document, form)).toEqual([...cells, ...names]);
    expect(toText(document)).toContain('-0.35 | 247804.5 | Moved 2500.5 mm. | Kiln 1.5');
  },
);

test.each([
  ...['0012', '1E5', '2024.10', '1,50', '2.4.1', '1/2', '12:30', '5 %', '+4412', '1e-3'],
  ...['123456789012', '2026-05-04', '2026-05-04T08:00:00', 'MAR-1', '3 May', '8 am', 'true'],
])('%s is kept from becoming a number', text =>
  expect(readBack(of(text), 'comma')).toEqual([`="${text}"`]),
);

test.each(['12', 'SN-0012', 'Marble 1', 'May', '6 Jan 2027, 14:05', '%', '–', ''])(
  '"%s" needs no help',
  text => expect(readBack(of(text, 1), 'comma')).toEqual([text, '1']),
);

test.each([
  ['=1+1', "'=1+1"],
  [' @SUM(A1)', "' @SUM(A1)"],
  ['Kiln\t=1+1', "Kiln\t'=1+1"],
  ['a;=1+1,-b', "a;'=1+1,'-b"],
])('%j is kept from running', (text, cell) =>
  expect(readBack(of(text), 'semicolon')).toEqual([cell]),
);

test('no choice of separators, with or without regard to quotes, finds a formula in a name', () => {
  const names = fc.string({unit: fc.constantFrom(...'=+-@,;\t\r\n" a1(')});
  fc.assert(
    fc.property(names, fc.constantFrom('comma', 'semicolon'), (name, form) => {
      const pieces = toCsv(of('Name', `${name}x`), form).split(/[,;\t\r\n]/);
      expect(pieces.filter(piece => /^([ "]*=|"*[+\-@])/.test(piece))).toEqual([]);
    }),
    {seed: 15259, numRuns: 2000},
  );
});
