import Papa from 'papaparse';
import {toCsv} from './document';
import {fileName} from './fileName';

test.each([
  ['comma', ',', '-0.35'],
  ['semicolon', ';', '-0,35'],
])('the %s form reads back', (form, delimiter, number) => {
  const csv = toCsv([{title: 'T', rows: [['=1+1', 'Forno "B"; già', -0.35]]}], form);
  expect(csv[0]).toBe('\ufeff');
  expect(Papa.parse(csv, {delimiter}).data[1]).toEqual(["'=1+1", 'Forno "B"; già', number]);
});

test('file names are safe', () =>
  expect(fileName('calculation', '../Forno "B"; già', 'csv')).toBe('calculation-Forno-B-gia.csv'));
