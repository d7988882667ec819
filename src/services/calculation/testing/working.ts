/** Works out a step's printed numbers as a calculator would, and compares that with its printed result. */
export function expectToAddUp({label, numbers, result}) {
  const digits = text => text.replace(/\u202f/g, '').replace(/−/g, '-');
  const expression = digits(numbers)
    .replace(/×/g, '*')
    .replace(/²/g, '**2')
    .replace(/√/g, 'Math.sqrt')
    .replace(/exp/g, 'Math.exp')
    .replace(/π/g, 'Math.PI');
  const [printed, decimals = ''] = /^-?\d+(?:\.(\d+))?/.exec(digits(result));
  const lastDigit = 10 ** -decimals.length;
  const off = Math.abs(new Function(`return ${expression}`)() - Number(printed));
  expect([label, off <= lastDigit + 2e-5 * Math.abs(Number(printed))]).toEqual([label, true]);
}
