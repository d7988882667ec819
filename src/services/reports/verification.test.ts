import fc from 'fast-check';
import {toCsv} from '../export/document';
import {reportParts} from '../export/report';
import {shortfallOf, verify} from './verification';

const points = (...pairs) =>
  pairs.map(([nozzleVelMs, ductVelMs], i) => ({
    index: i + 1,
    durationS: 60,
    flowLmin: 20,
    ductVelMs,
    nozzleVelMs,
  }));

test.each([
  [9.5, 10, 'pass'],
  [11.5, 10, 'pass'],
  [9.4999, 10, 'fail'],
  [11.5001, 10, 'fail'],
  [0, 0, 'fail'],
  [10, 0, 'fail'],
  [-10, -10, 'fail'],
  [1e-300, 1e-300, 'fail'],
  [undefined, 10, 'fail'],
])('%s m/s in the nozzle against %s m/s is a %s', (nozzle, duct, verdict) => {
  expect(verify(points([10, 10], [nozzle, duct])).verdict).toBe(verdict);
});

test('exactly 95 and 115 % pass at any velocity, and a step beyond does not', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 9999}), cmS => {
      const at = tenThousandths => verify(points([tenThousandths / 1e4, cmS / 100])).verdict;
      expect([95 * cmS - 1, 95 * cmS, 115 * cmS, 115 * cmS + 1].map(at)).toEqual([
        'fail',
        'pass',
        'pass',
        'fail',
      ]);
    }),
    {seed: 15259, numRuns: 500},
  );
});

test('a good mean does not excuse a point, and no points never pass', () => {
  expect(verify(points([9, 10], [10, 10], [11, 10]))).toEqual({
    verdict: 'fail',
    reason: 'Outside 95 to 115 %: point 1.',
    meanPct: 100,
  });
  expect(verify([])).toEqual({verdict: 'fail', reason: 'The report has no points.'});
});

test('a run that ended early says so', () => {
  expect(shortfallOf({points: points([1, 1]), plannedPoints: 8})).toBe(
    'The run ended after 1 of 8 planned points.',
  );
});

describe('the export', () => {
  const time = '2026-05-04T08:00:00Z';
  const content = {
    remoteId: '1',
    title: '=1+1',
    startedAt: time,
    endedAt: time,
    points: points([9.496, 10], [1, 0]),
  };
  const csv = model =>
    toCsv(
      () => reportParts({model, serial: '@7', firmware: '1', simulated: false}, content),
      'semicolon',
    );

  test('never rounds a failing ratio up to the limit, and keeps an instrument’s text as text', () => {
    for (const line of [
      '1;60;10;9,496;94,96;20;Fail',
      '2;60;0;1;–;20;Fail',
      `Title;"'=1+1"`,
      "Serial;'@7",
    ])
      expect(csv('isoStd').split('\r\n')).toContain(line);
    expect(csv('isoStd')).not.toMatch(/simulated/i);
  });

  test('has no verdict for a flow sampler', () => {
    expect(csv('autoFlow')).toContain('Point;Time (s);Flow (L/min)\r\n1;60;20\r\n');
    expect(csv('autoFlow')).not.toMatch(/pass|fail/i);
  });
});
