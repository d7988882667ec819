import {statementOf} from '../calculation/assessment';
import {draftForNewVisit, draftOfExactCopy} from './copies';
import {draftOf} from './draft';
import {hasChanges} from './draftChanges';
import {cautionsOf} from '../calculation/figures';
import {readDraft} from './readDraft';
import {
  correctionSetAside,
  movedUnderReadings,
  readingsAfter,
  readingsLeftBehind,
} from './readingNotices';
import {chosenNozzle} from '../calculation/results';
import {
  accept,
  after,
  duct,
  edit,
  exampleGas,
  points,
  read,
  readAll,
  readAt,
  reopen,
  saved,
  status,
  type,
} from './testing/drafts';

const circle = pointsPerLine => ({shape: 'circular', lines: 2, pointsPerLine});
const notice = (of, draft) => of(draft, readDraft(draft));
const firstDepth = draft => readDraft(draft).plan.points[0].depthMm;

describe('a failure in a traverse', () => {
  test.each([
    [1, 'noncompliant'],
    [4, 'noncompliant'],
    [16, 'compliant'],
  ])('of 12 points, with %i read since where 8 are needed, leaves it %s', (count, expected) => {
    const failed = after(duct('1200'), readAll(8, '100'), points('12'), read(0));
    const redone = after(failed, points(String(count)), readAll(count, '100'), points('8'));
    expect(status(redone)).toBe(expected);
  });

  const failed = after(duct('1200'), points('4'), read(100, 0, 100, 100), accept);
  const twoGridsOn = after(failed, read(100), points('12'), accept);

  test('counts however many grids come after it', () => {
    expect([failed, twoGridsOn, reopen(twoGridsOn)].map(status)).toEqual(
      Array(3).fill('noncompliant'),
    );
  });

  test('counts until a later traverse is complete', () => {
    expect(status(after(twoGridsOn, readAll(11, 90)))).toBe('noncompliant');
    expect(status(after(twoGridsOn, readAll(12, 90)))).toBe('compliant');
  });

  test('counts until its traverse is deleted', () =>
    expect(status(after(twoGridsOn, edit('deleteTraverse', {grid: circle(2)})))).toBe('compliant'));

  test('counts again when the plan returns to its grid', () =>
    expect(status(after(failed, readAll(8, 90), points('4')))).toBe('noncompliant'));

  test('is not cancelled by an older complete traverse, even with a reading retyped', () => {
    const back = after(
      duct('1200'),
      readAll(8, 100),
      points('12'),
      read(0),
      edit('returnToGrid', {grid: circle(4)}),
    );
    expect([back, reopen(back), after(back, readAt(3, '101'))].map(status)).toEqual(
      Array(3).fill('noncompliant'),
    );
    expect(status(after(back, readAll(8, 101)))).toBe('compliant');
  });
});

test('results come from the fullest traverse, and the plan’s own on a tie', () => {
  const one = after(duct('800'), exampleGas, read(10), points('12'));
  const results = draft => readDraft(draft).results;
  // 13.009 m/s × √(10 / 100)
  expect(results(one).flow.velocityMs).toBeCloseTo(4.11, 2);
  expect(cautionsOf(results(one))).toContain(
    'Preliminary: from 1 of 4 readings of the earlier traverse, 4 points on 2 lines.',
  );
  expect(results(after(one, read(100))).flow.velocityMs).toBeCloseTo(13.01, 2);
  const eleven = results(after(one, readAll(11, 100)));
  expect(eleven.flow.velocityMs).toBeCloseTo(13.01, 2);
  expect(cautionsOf(eleven)).toContain('Preliminary: from 11 of 12 readings.');
});

describe('an accepted correction', () => {
  const corrected = reopen(after(duct('2500'), points('12'), accept));

  test('is set aside by another size, with a notice, and comes back', () => {
    const other = after(corrected, type('diameterMm', '2510'));
    expect(status(other)).toBe('compliant');
    expect(notice(correctionSetAside, other)).toContain('comes back with Ø 2500 mm and 20 points');
    const back = after(other, type('diameterMm', '250'), type('diameterMm', '2500'));
    expect([status(back), firstDepth(back), notice(correctionSetAside, back)]).toEqual([
      'corrected',
      75,
      undefined,
    ]);
  });

  test('outlives one accepted for another size', () =>
    expect(
      status(after(corrected, type('diameterMm', '400'), accept, type('diameterMm', '2500'))),
    ).toBe('corrected'));

  test('is undone for good', () => {
    const undone = after(corrected, edit('undoCorrection'));
    expect(status(undone)).toBe('draft');
    expect(status(after(undone, points('20')))).toBe('compliant');
  });
});

test('retyping the suggested points changes nothing, but they no longer follow the size', () => {
  const retyped = reopen(after(duct('2500'), points('2'), points('20')));
  expect([status(retyped), firstDepth(retyped)]).toEqual(['compliant', 75]);
  expect(readDraft(after(retyped, type('diameterMm', '1500'))).plan.points).toHaveLength(20);
});

describe('an open proposal', () => {
  const proposing = after(
    duct('1200'),
    type('downstreamStraightMm', '3000'),
    points('4'),
    edit('propose'),
  );
  const isOpen = (...steps) => readDraft(after(proposing, ...steps)).proposal !== undefined;

  test('stays through the outlet’s answer, a length and a reading', () =>
    expect(
      isOpen(
        edit('answerOutlet', {endsAtOutlet: false}),
        type('upstreamStraightMm', ''),
        type('upstreamStraightMm', '9000'),
        read(100),
      ),
    ).toBe(true));

  test('is withdrawn by the size or the grid', () =>
    expect([isOpen(type('diameterMm', '1250')), isOpen(points('2', '1'))]).toEqual([false, false]));

  test('says what will really happen to the readings', () => {
    const said = (...steps) => {
      const {assessment, proposal} = readDraft(after(proposing, ...steps));
      return readingsAfter(assessment, proposal);
    };
    expect(said()).toBeUndefined();
    expect(said(read(100, 90))).toBe(
      'The new points start blank. The 2 readings on the present points are kept as an earlier traverse.',
    );
    expect(said(accept, readAll(5, 100), edit('undoCorrection'), edit('propose'))).toBe(
      'The new points get back the 5 readings that you typed for them.',
    );
  });
});

test('a change of grid under readings is pointed out', () => {
  const rectangle = after(
    duct(''),
    edit('changeSection', {change: section => ({...section, shape: 'rectangular'})}),
    type('widthMm', '2000'),
    type('depthMm', '1500'),
    readAll(12, 100),
  );
  expect(notice(readingsLeftBehind, rectangle)).toBeUndefined();
  expect(notice(readingsLeftBehind, after(rectangle, type('portCount', '3')))).toContain(
    'The readings for 12 points (4 × 3) are kept',
  );
});

test('a change of depths under readings is pointed out, until it is undone or confirmed', () => {
  const wider = after(reopen(after(duct('800'), readAll(4, 100))), type('diameterMm', '900'));
  // (1 − √½) / 2 of 800 and of 900
  expect(notice(movedUnderReadings, wider)).toContain('point 1: 117 → 132 mm');
  for (const step of [type('diameterMm', '800'), edit('confirmReadings')])
    expect(notice(movedUnderReadings, after(wider, step))).toBeUndefined();
  const wallMoved = after(duct('400'), points('8'), readAll(8, 100), accept);
  expect(notice(movedUnderReadings, wallMoved)).toBeUndefined();
  expect(notice(movedUnderReadings, after(wallMoved, edit('undoCorrection')))).toContain(
    '50 → 27 mm',
  );
});

test('a negative reading can be recorded as reverse flow', () => {
  const draft = after(
    duct('800'),
    read(-3),
    edit('recordReverseFlow', {grid: circle(2), position: 0}),
  );
  expect(readDraft(draft).assessment.verdict.failed).toEqual([
    'min-pressure',
    'velocity-ratio',
    'reverse-flow',
  ]);
});

test('an exact copy keeps the failures and the date, and a new visit neither', () => {
  const original = {
    ...saved(after(duct('800'), read(100, 0, 100, 100))),
    createdAt: '2026-05-04T12:00:00.000Z',
  };
  const [copy, visit] = [draftOfExactCopy(original), draftForNewVisit(original, [])];
  expect([status(copy), copy.createdAt]).toEqual(['noncompliant', original.createdAt]);
  expect(readDraft(visit).assessment.verdict).toMatchObject({
    status: 'compliant',
    flow: 'unmeasured',
  });
  expect(new Set([original.id, copy.id, visit.id]).size).toBe(3);
  expect(visit.createdAt).not.toBe(original.createdAt);
});

test('the statement takes the user’s name, else the library duct’s, else none', () => {
  const short = after(duct('800'), type('upstreamStraightMm', '1000'));
  const linked = after(short, edit('set', {values: {duct: {libraryId: 'd', name: 'Kiln A'}}}));
  const named = after(linked, edit('typeName', {name: 'Boiler 2'}));
  const opening = draft => statementOf(draft, readDraft(draft).assessment).split(' (')[0];
  expect([short, linked, named, draftOfExactCopy(saved(named))].map(opening)).toEqual([
    'Measurement section',
    'Measurement section "Kiln A"',
    'Measurement section "Boiler 2"',
    'Measurement section "Boiler 2"',
  ]);
});

test('a duplicate that takes another duct does not name it after the original', () => {
  const named = after(duct('80'), edit('typeName', {name: 'Boiler 2'}));
  const original = saved(named);
  const take = edit('takeDuct', {duct: {id: 'dryer', name: 'Dryer', section: original.section}});
  const statement = draft => statementOf(saved(draft), readDraft(draft).assessment);
  expect(statement(take(draftForNewVisit(original, [])))).toContain('"Dryer"');
  expect(statement(take(named))).toContain('"Boiler 2"');
});

test('a plan made before the climb is dated by its first reading, unless a date was typed', () => {
  jest.useFakeTimers({now: new Date(2026, 4, 1, 12)});
  const plan = after(duct('800'), type('upstreamStraightMm', '1000'));
  const dayOf = (...steps) => readDraft(after(plan, ...steps)).inputs.details?.measuredOn;
  const sameDay = dayOf(read(100));
  jest.setSystemTime(new Date(2026, 4, 4, 12));
  const typed = edit('typeDetail', {field: 'measuredOn', text: '2026-05-03'});
  const days = [sameDay, dayOf(), dayOf(read(100)), dayOf(typed, read(100))];
  jest.useRealTimers();
  expect(days).toEqual([undefined, undefined, '2026-05-04', '2026-05-03']);
});

describe('the nearest nozzle', () => {
  const nozzle = diameterMm => ({id: `n${diameterMm}`, label: `${diameterMm} mm`, diameterMm});
  const opened = draftOf(saved(after(duct('800'), exampleGas, readAll(4, 100)), [nozzle(6)]));
  const reopenedWith = (...diameters) => {
    const state = readDraft(opened, diameters.map(nozzle));
    return [chosenNozzle(state.results)?.diameterMm, hasChanges(opened, opened, state)];
  };

  test('follows the library, and a new choice counts as a change', () => {
    expect(reopenedWith(6)).toEqual([6, false]);
    expect(reopenedWith(6, 5.7)).toEqual([5.7, true]);
    expect(reopenedWith()).toEqual([undefined, true]);
  });
});

test('a calculation reopens unchanged', () => {
  const draft = after(
    duct('2500'),
    exampleGas,
    points('12'),
    read(7),
    accept,
    readAll(20, '123.4560'),
    edit('set', {values: {remarks: 'Seen from the platform.'}}),
  );
  expect(saved(reopen(draft))).toEqual(saved(draft));
});
