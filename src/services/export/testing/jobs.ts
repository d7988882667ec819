import {readFileSync} from 'node:fs';
import {accept, after, duct, edit, points, read, saved, type} from '../../editor/testing/drafts';
import {EXAMPLE_WEIGHTS, exampleCalculation, exampleRun} from '../../runs/testing/runs';

export async function readFonts() {
  const base64 = weight => readFileSync(`assets/fonts/pdf/Inter-${weight}.ttf`, 'base64');
  return {regular: base64('Regular'), strong: base64('SemiBold')};
}

export const DETAILS = {
  client: 'Nordzement AG',
  site: 'Werk Süd, Lägerdorf',
  jobNumber: 'EM-2026-0412',
  measuredOn: '2026-05-04',
  operator: 'Day shift',
};

export const planAlone = (...steps) =>
  saved(after(duct('1200'), edit('set', {values: {name: 'Boiler 3'}}), ...steps));

/** 2000 × 1000 mm with too few points, corrected, and with 2400 mm upstream where 6667 are needed. */
export const noncompliantRectangle = () =>
  exampleCalculation(
    edit('changeSection', {change: section => ({...section, shape: 'rectangular'})}),
    type('widthMm', '2000'),
    type('depthMm', '1000'),
    type('upstreamStraightMm', '2400'),
    points('4'),
    accept,
    read(80, 100, 120, 90, 95),
  );

const READINGS = Array.from({length: 20}, (_, position) => 80 + ((position * 37) % 45));

/** Ø 2400 with 20 points. Run 2 draws too little at point 7. */
export function threeRunJob() {
  const calculation = {
    ...exampleCalculation(
      type('diameterMm', '2400'),
      points('20'),
      read(...READINGS),
      edit('set', {values: {basis: 'normal-dry'}}),
      edit('typeCondition', {field: 'targetFlowLmin', text: '18'}),
    ),
    details: DETAILS,
  };
  const runs = [1, 2, 3].map(number => {
    let meterL = 1000;
    const rows = READINGS.map((deltaPPa, position) => {
      const share = number === 2 && position === 6 ? 0.9 : 1 + ((position * number) % 5) / 100;
      meterL += 5.8 * Math.sqrt(deltaPPa) * share;
      return {deltaPPa, pointTempC: 148 + (position % 4), meterL: meterL.toFixed(1)};
    });
    const whole = {...EXAMPLE_WEIGHTS, minutesPerPoint: 3, waterG: 92, filterMg: 4 + number};
    return exampleRun({calculation, number, whole, rows});
  });
  return {calculation, runs};
}
