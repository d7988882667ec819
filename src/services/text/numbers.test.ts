import {figure, figureNear, mm, withDecimalComma} from './numbers';

test.each([
  [2500, undefined, '2500'],
  [9999.5, undefined, '9999.5'],
  [13436, undefined, '13\u202f436'],
  [-1247804.256, 2, '−1\u202f247\u202f804.26'],
  [0.12345, undefined, '0.12345'],
  [-0.001, 1, '0.0'],
])('%d is written without a comma or point between its digits', (value, decimals, text) =>
  expect(figure(value, decimals)).toBe(text),
);

test('the decimal comma lasts only for the text that asked for it', () => {
  expect(withDecimalComma(() => `Kiln 1.5: ${mm(7.25)}`)).toBe('Kiln 1.5: 7,25 mm');
  expect(() => withDecimalComma(() => JSON.parse('{'))).toThrow();
  expect(mm(7.25)).toBe('7.25 mm');
});

test.each([
  [1.25, '1.3'],
  [5, '5.0'],
  [4.96, '4.96'],
  [5999 / 1200, 'just under 5'],
  [5.0004, 'just over 5'],
])('%d is never mistaken for a limit of 5', (value, text) =>
  expect(figureNear(value, 5, 1)).toBe(text),
);
