import {copyName, usesLibraryItem, withInlineDuplicates, withValuesKept} from './inlineValues';

const calculation = (id, more?) => ({
  id,
  name: id,
  createdAt: '2026-01-01T00:00:00.000Z',
  updatedAt: '2026-01-02T00:00:00.000Z',
  duct: {libraryId: 'duct', name: 'Kiln'},
  pitot: {libraryId: 'pitot', coefficientKp: 0.84},
  nozzle: {libraryId: 'nozzle', diameterMm: 6},
  ...more,
});
const names = calculations => calculations.map(each => each.name);

test.each([
  ['Kiln', [], 'Kiln (copy)'],
  ['Kiln', ['Kiln (copy)'], 'Kiln (copy 2)'],
  ['Kiln (copy)', [], 'Kiln (copy 2)'],
  ['Kiln (copy) (copy)', ['Kiln (copy)', 'Kiln (copy 2)'], 'Kiln (copy 3)'],
  [`${'x'.repeat(112)}😀 end`, [], `${'x'.repeat(112)} (copy)`],
])('a copy of %j beside %j', (name, taken, copy) =>
  expect(copyName(name, new Set(taken))).toBe(copy),
);

test.each(['duct', 'pitot', 'nozzle'])('keeping a %s’s values removes only that link', kind => {
  const original = calculation('A');
  const [kept] = withValuesKept([original], kind);
  expect([usesLibraryItem(original, kind), usesLibraryItem(kept, kind)]).toEqual([true, false]);
  expect(kept).toEqual({...original, [kind]: {...original[kind], libraryId: undefined}});
});

test('duplicating again adds nothing, until the original has changed', () => {
  const [copy, original] = withInlineDuplicates([calculation('A')], 'pitot');
  expect(copy).toMatchObject({
    name: 'A (copy)',
    createdAt: original.createdAt,
    pitot: {coefficientKp: 0.84},
  });
  expect([copy.id === 'A', usesLibraryItem(copy, 'pitot')]).toEqual([false, false]);
  expect(withInlineDuplicates([copy, original], 'pitot')).toEqual([copy, original]);
  expect(names(withInlineDuplicates([copy, {...original, swirlDeg: 5}], 'pitot'))).toEqual([
    'A (copy 2)',
    'A (copy)',
    'A',
  ]);
});

test('a calculation and its duplicate get one duplicate between them for the next item', () => {
  const afterPitot = withValuesKept(withInlineDuplicates([calculation('A')], 'pitot'), 'pitot');
  expect(names(withInlineDuplicates(afterPitot, 'duct'))).toEqual(['A (copy 2)', 'A (copy)', 'A']);
});
