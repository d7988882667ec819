import {
  changeWords,
  correct,
  describeFinding,
  findingOf,
  outcomeWord,
  portAdvice,
  portsNeededNote,
  spacingTables,
  statusLabel,
  summaryOf,
  verdictLines,
} from '.';
import {box, judged, plan, round} from './testing/sections';

const GOOD = {deltaPPa: [90, 100, 110, 100], swirlDeg: 3, reverseFlow: false};

describe('the change list', () => {
  const rows = (section, before) =>
    correct(section, before).corrections.map(each => {
      const {subject, change, reason} = changeWords(each, section);
      return [subject, change, reason];
    });

  test('of Ø 2500 with 12 points', () => {
    const before = plan(round(2500), 2, 6);
    const moved = 'equal-area position moved 75 mm clear of the wall.';
    expect(rows(round(2500), before)).toEqual([
      ['Points', '12 → 20', 'Ø 2500 mm needs 20 points on 2 lines.'],
      ['Points 1 and 11', '64 → 75 mm', moved],
      ['Points 10 and 20', '2436 → 2425 mm', moved],
    ]);
    expect(spacingTables(before, correct(round(2500), before).plan)).toEqual([
      {
        title: 'Depths on each line',
        oldMm: [109, 366, 740, 1760, 2134, 2391],
        newMm: [75, 204, 366, 565, 855, 1645, 1935, 2134, 2296, 2425],
      },
    ]);
  });

  test('of lines that move', () =>
    expect(rows(box(180, 600), plan(box(180, 600), 2, 4))).toEqual([
      ['Line 1', '45 → 50 mm', 'moved 50 mm clear of the side wall.'],
      ['Line 2', '135 → 130 mm', 'moved 50 mm clear of the side wall.'],
    ]));

  test('says first that a second port is needed', () => {
    const section = round(1200, {portCount: 1});
    expect(portsNeededNote(section, correct(section, plan(section, 1, 20)).plan)).toBe(
      'A second port is needed first. These points lie on 2 lines, and the duct has 1 usable port.',
    );
    expect(portsNeededNote(round(1200, {portCount: 2}), plan(section, 2, 4))).toBeUndefined();
  });
});

test.each([
  [{}, 'Compliant, geometry only', 'flow not measured yet'],
  [{deltaPPa: [100]}, 'Compliant, geometry only', 'flow partly checked'],
  [{...GOOD, reverseFlow: undefined}, 'Compliant, geometry only', 'flow partly checked'],
  [GOOD, 'Compliant', 'every rule that applies passes'],
  [{...GOOD, swirlDeg: 15}, 'Noncompliant', '1 rule fails'],
])('with the flow %j the badge reads %s', (flow, label, summary) => {
  const {verdict} = judged(round(800, {portCount: 2, endsAtOutlet: false}), [2, 2], flow);
  expect([statusLabel(verdict), summaryOf(verdict)]).toEqual([label, summary]);
});

test('the location and the flow get a line each', () => {
  const {verdict} = judged(round(800, {upstreamStraightMm: 1000}), [2, 2], GOOD);
  expect(verdictLines(verdict)).toEqual([
    {
      title: 'Location',
      outcome: 'fail',
      text: 'Fails on upstream length. Not checked: outlet and ports.',
    },
    {title: 'Flow', outcome: 'pass', text: 'The flow criteria are met.'},
  ]);
});

test('after a No the outlet is not applicable', () => {
  const {verdict} = judged(round(800, {downstreamStraightMm: 2000, endsAtOutlet: false}), [2, 2]);
  expect(outcomeWord(findingOf(verdict.findings, 'outlet'))).toBe('Not applicable');
  expect(summaryOf(verdict)).toBe('flow not measured yet · ports not checked');
});

test.each([
  [round(1200, {upstreamStraightMm: 5999}), '5999 mm (just under 5 Dh), needs 6000 mm (5 Dh)'],
  [round(1200, {upstreamStraightMm: 5950}), '5950 mm (4.96 Dh), needs 6000 mm (5 Dh)'],
  // Dh = 1428.57, so 5 Dh is 7142.86, which is rounded up.
  [
    box(2500, 1000, {upstreamStraightMm: 7142.9}),
    '7142.9 mm (just under 5 Dh), needs 7143 mm (5 Dh)',
  ],
])('a failing length never looks like the limit: %j', (section, text) =>
  expect(describeFinding(judged(section, [2, 4]).verdict.findings[0], section)).toBe(text),
);

describe('advice on the lengths', () => {
  const advice = (section, grid) => {
    const {plan: laidOut, verdict} = judged(section, grid);
    return portAdvice(section, laidOut, verdict);
  };
  const run = (upstreamStraightMm, downstreamStraightMm) => ({
    upstreamStraightMm,
    downstreamStraightMm,
  });
  const NO_PLACE = 'No place in this run would pass:';

  test.each([
    [
      run(1500, 3000),
      `${NO_PLACE} 3900 mm of straight duct is missing upstream. Moving the ports 600 mm downstream would make up the rest of the 4500 mm shortfall.`,
    ],
    [
      run(6500, 1000),
      `${NO_PLACE} 900 mm of straight duct is missing downstream. Moving the ports 500 mm upstream would make up the rest of the 1400 mm shortfall.`,
    ],
    [run(1500, 2400), `${NO_PLACE} 4500 mm of straight duct is missing upstream.`],
    [
      run(1500, 1000),
      `${NO_PLACE} 5900 mm of straight duct is missing, 4500 mm upstream and 1400 mm downstream.`,
    ],
    [run(2400, 8000), 'Ports 3600 to 5600 mm further downstream would pass.'],
  ])('for 1800 × 900 with %j', (lengths, text) =>
    expect(advice(box(1800, 900, lengths), [3, 3]).where).toBe(text),
  );

  test.each([
    [round(300), [1, 1], {lines: 1, pointsPerLine: 2}],
    [round(1200), [2, 4], {lines: 2, pointsPerLine: 8}],
    [round(1200), [2, 8], undefined],
    [round(1800), [2, 6], {lines: 2, pointsPerLine: 10}],
    [round(2500), [2, 10], undefined],
    [box(1800, 900), [3, 3], {lines: 3, pointsPerLine: 6}],
  ])('offers twice the points, up to 20, for %j on %j', (section, grid, denser) =>
    expect(advice({...section, ...run(100, 100)}, grid).denser).toEqual(denser),
  );
});
