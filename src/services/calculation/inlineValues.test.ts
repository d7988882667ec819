import {copyName} from './inlineValues';

test.each([
  ['Kiln', [], 'Kiln (copy)'],
  ['Kiln', ['Kiln (copy)'], 'Kiln (copy 2)'],
  ['Kiln (copy)', [], 'Kiln (copy 2)'],
  ['Kiln (copy) (copy)', ['Kiln (copy)', 'Kiln (copy 2)'], 'Kiln (copy 3)'],
  [`${'x'.repeat(112)}😀 end`, [], `${'x'.repeat(112)} (copy)`],
])('a copy of %j beside %j', (name, taken, copy) =>
  expect(copyName(name, new Set(taken))).toBe(copy),
);
