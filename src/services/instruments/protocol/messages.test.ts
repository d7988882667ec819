import fc from 'fast-check';
import {damaged} from '../../testing/fuzz';
import {BadReply, TooLarge} from '../errors';
import {CURRENT, decodeMessage, encodeMessage} from './dialect';
import {LEGACY} from './legacy';
import {dialectOf} from './variant';

// 1777881600 s is 2026-05-04 08:00 UTC: 20,577 days and 8 hours.
const HEAD = {remoteId: '17', title: 'Kiln A', startedAt: '2026-05-04T08:00:00.000Z'};
const MESSAGES = [
  [
    'status',
    {
      state: 'paused',
      run: 3,
      elapsedS: 75,
      flowLmin: 20.5,
      isoRatioPct: 101.2,
      tempsC: [150.2, -3.5],
      batteryPct: 87,
      plan: {id: 'p', nozzleMm: 6, pointCount: 8},
    },
    '{"st":2,"run":3,"t":75,"q":1230,"iso":101.2,"temp":[1502,-35],"bat":87,"plan":["p",6,8]}',
  ],
  [
    'plan',
    {id: 'p', nozzleMm: 6, points: [{line: 1, index: 2, depthMm: 683}]},
    '{"id":"p","noz":6,"pts":[[1,2,683,null]]}',
  ],
  [
    'plan',
    {id: 'p', nozzleMm: 6, points: [{line: 1, index: 2, depthMm: 117, port: 'C'}]},
    '{"id":"p","noz":6,"pts":[[1,2,117,null]],"ports":["C"]}',
  ],
  ['clock', {time: HEAD.startedAt}, '{"t":1777881600}'],
  ['listing', [HEAD], '[{"id":"17","name":"Kiln A","from":1777881600}]'],
  [
    'report',
    {
      ...HEAD,
      endedAt: '2026-05-04T08:05:00.000Z',
      nozzleMm: 6,
      plannedPoints: 1,
      planId: 'p',
      points: [{index: 1, durationS: 300, flowLmin: 22.5, ductVelMs: 13, nozzleVelMs: 13.26}],
    },
    '{"id":"17","name":"Kiln A","from":1777881600,"to":1777881900,"noz":6,"planned":1,"plan":"p","pts":[[1,300,1350,13,13.26]]}',
  ],
];

describe.each(MESSAGES)('the %s message', (name, value, legacy) => {
  describe.each([
    ['current', CURRENT[name], JSON.stringify(value)],
    ['legacy', LEGACY[name], legacy],
  ])('%s', (_, schema, wire) => {
    test('is as the protocol page says', () => {
      expect(decodeMessage(schema, wire)).toEqual(value);
      expect(encodeMessage(schema, value)).toBe(wire);
    });

    test('once damaged, is either a valid message or a clear error', () => {
      fc.assert(
        fc.property(damaged(wire), text => {
          let decoded;
          try {
            decoded = decodeMessage(schema, text);
          } catch (error) {
            return (
              (error instanceof BadReply || error instanceof TooLarge) && error.message.length < 400
            );
          }
          return CURRENT[name].safeParse(decoded).success;
        }),
        {seed: 15259, numRuns: 400},
      );
    });
  });
});

test.each([
  ['2020.12.31', LEGACY],
  ['2020.4', LEGACY],
  ['2020.04.1', LEGACY],
  ['v2019', LEGACY],
  ['FW 2020.11 build 7', LEGACY],
  ['2021', CURRENT],
  ['2021.01.0-beta', CURRENT],
  ['2026.10.2', CURRENT],
])('velocity-profile firmware %s has its variant', (firmware, dialect) => {
  expect(dialectOf({model: 'velocityProfile', firmware})).toBe(dialect);
  expect(dialectOf({model: 'isoStd', firmware})).toBe(CURRENT);
});

test.each(['', 'rev B', '3.2.1', '20201105', '11.2021'])(
  'firmware “%s” is not guessed at',
  firmware => {
    expect(() => dialectOf({model: 'velocityProfile', firmware})).toThrow(
      'has to start with its year',
    );
  },
);

test.each([7, null, ''])('a plan id of %j does not cost its report', odd => {
  const [, report, legacy] = MESSAGES.at(-1);
  const expected = {...report, planId: undefined};
  expect(decodeMessage(CURRENT.report, JSON.stringify({...report, planId: odd}))).toEqual(expected);
  expect(decodeMessage(LEGACY.report, JSON.stringify({...JSON.parse(legacy), plan: odd}))).toEqual(
    expected,
  );
});

describe('one odd value in a status costs only itself', () => {
  const [[, status, legacy]] = MESSAGES;
  test.each([
    ['batteryPct', 'bat', 87.5],
    ['batteryPct', 'bat', 101],
    ['batteryPct', 'bat', undefined],
    ['flowLmin', 'q', 'n/a'],
    ['flowLmin', 'q', null],
    ['elapsedS', 't', -1],
    ['isoRatioPct', 'iso', 1e9],
    ['plan', 'plan', 7],
  ])('%s (%s) of %s', (key, legacyKey, odd) => {
    const read = (dialect, wire) => decodeMessage(dialect.status, JSON.stringify(wire));
    expect(read(CURRENT, {...status, [key]: odd})).toEqual({...status, [key]: null});
    expect(read(LEGACY, {...JSON.parse(legacy), [legacyKey]: odd})).toEqual({
      ...status,
      [key]: null,
    });
  });

  test.each([
    ['[null,20]', [null, 20], [null, 2]],
    ['"none"', [null], [null]],
    ['[0,0,0,0,0,0,0,0,0]', Array(8).fill(0), Array(8).fill(0)],
  ])('temperatures of %s', (odd, current, old) => {
    const wire = JSON.stringify(status).replace('[150.2,-3.5]', odd);
    expect(decodeMessage(CURRENT.status, wire).tempsC).toEqual(current);
    expect(decodeMessage(LEGACY.status, legacy.replace('[1502,-35]', odd)).tempsC).toEqual(old);
  });

  test('except for the state, whose error is in plain words', () => {
    expect(() => decodeMessage(CURRENT.status, JSON.stringify({...status, state: 7}))).toThrow(
      'The reply could not be read at “state”: a value is missing or not allowed.',
    );
  });
});

test('one bad entry in a listing costs only itself', () => {
  const listing = [
    {...HEAD, title: 'x'.repeat(198) + '😀😀'},
    {...HEAD, startedAt: '2026-05-04T08:00:00+00:00'},
    {...HEAD, startedAt: '2026-05-04T10:00:00+02:00'},
    {...HEAD, startedAt: '0000-00-00T00:00:00Z'},
    {...HEAD, startedAt: null},
    'junk',
    HEAD,
  ];
  const cut = {...HEAD, title: 'x'.repeat(198) + '…'};
  expect(decodeMessage(CURRENT.listing, JSON.stringify(listing))).toEqual([
    cut,
    HEAD,
    HEAD,
    null,
    null,
    null,
    HEAD,
  ]);
  const head = {id: '17', name: 'Kiln A', from: 1777881600};
  const heads = [{...head, name: listing[0].title}, {...head, from: -1}, {...head, id: ''}, head];
  expect(decodeMessage(LEGACY.listing, JSON.stringify(heads))).toEqual([cut, null, null, HEAD]);
});

test('a report with a long title and an offset in its times can be read', () => {
  const report = {
    ...MESSAGES.at(-1)[1],
    title: 'x'.repeat(300),
    endedAt: '2026-05-04T03:05:00-05:00',
  };
  expect(decodeMessage(CURRENT.report, JSON.stringify(report))).toMatchObject({
    title: 'x'.repeat(199) + '…',
    endedAt: '2026-05-04T08:05:00.000Z',
  });
});
