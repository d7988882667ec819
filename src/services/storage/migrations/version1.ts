/** Version 1 named a calculation after its time until the user did, and marked each duplicate. */
const APP_NAME = /^Calculation \d{1,2} [A-Z][a-z]{2} \d{4}, \d\d:\d\d$/;

export function givenNameOf(name: string): string | undefined {
  const stem = name.replace(/( \(copy\))+$/, '');
  return stem === '' || APP_NAME.test(stem) ? undefined : stem;
}

/** Version 1 marked a nozzle that the app chose by the ideal diameter that it was chosen for. */
export function nozzleOf(nozzle: {nearestToMm?: number} | undefined): object | undefined {
  if (nozzle?.nearestToMm === undefined) return nozzle;
  const {nearestToMm: _idealMm, ...values} = nozzle;
  return {...values, isNearest: true};
}
