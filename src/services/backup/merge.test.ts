import fc from 'fast-check';
import {differencesToday} from '../calculation/calculation';
import {EXAMPLE_POINTS, exampleRun, finish, typeInto} from '../runs/testing/runs';
import {remember} from '../settings/preferences';
import {stamp} from '../storage/stamps';
import {allRecords, idle} from '../testing/storedData';
import {phone, usedPhone} from './testing/phones';

/** Two phones with the same work. */
async function pair() {
  const [a, b] = [await usedPhone(), await phone()];
  await b.take(await a.backUp());
  await idle();
  return {a, b, id: a.id};
}
const runId = (on, number) => on.runs.summaries.find(run => run.number === number).id;
const changeRun = (on, number, change) => on.runs.replace(runId(on, number), change);

async function expectNoChange(on, file) {
  const before = JSON.stringify([on.device.values, on.device.texts]);
  await on.take(file);
  expect(JSON.stringify([on.device.values, on.device.texts])).toBe(before);
}

test('importing twice changes nothing', async () => {
  const {a, b} = await pair();
  await expectNoChange(b, await a.backUp());
});

test('a record that continues this phone’s history updates it, and an older one changes nothing', async () => {
  const {a, b, id} = await pair();
  const older = await a.jobFile(id);
  await a.edit(id, {swirlDeg: 5});
  await changeRun(a, 1, run => finish(typeInto(run, {filterMg: 9})));
  expect((await b.take(await a.jobFile(id))).counts.newer).toEqual({calculations: 1, runs: 1});
  expect(await b.contents()).toEqual(await a.contents());
  expect((await b.open(older)).preview.counts.older).toEqual({calculations: 1, runs: 1});
  await expectNoChange(b, older);
});

test('where both sides changed, both are kept, each with its own runs', async () => {
  const {a, b, id} = await pair();
  await a.edit(id, {swirlDeg: 5});
  await a.runs.save([exampleRun({calculation: a.calculation, number: 4})]);
  await b.edit(id, {swirlDeg: 6});
  await b.runs.save([exampleRun({calculation: a.calculation, number: 5})]);
  const file = await a.jobFile(id);
  expect((await b.take(file)).counts.diverged).toEqual({calculations: 1});
  expect(b.jobs()).toEqual({'Kiln 2': [1, 2, 5], 'Kiln 2 (copy)': [1, 2, 4]});
  expect((await allRecords(b.calculations)).map(each => each.swirlDeg)).toEqual([5, 6]);
  await expectNoChange(b, file);

  // The copy is nothing new on the phone that it came from, and a third phone gets both.
  await expectNoChange(a, await b.jobFile(b.calculations.summaries[0].id));
  const third = await phone();
  await third.take(await b.backUp());
  expect(third.jobs()).toEqual(b.jobs());

  await a.edit(id, {swirlDeg: 7});
  await b.take(await a.jobFile(id));
  expect((await allRecords(b.calculations)).map(each => each.swirlDeg)).toEqual([7, 6]);
});

test('two runs with one number are both kept, and the history has the new number', async () => {
  const {a, b, id} = await pair();
  for (const on of [a, b])
    await on.runs.save([exampleRun({calculation: a.calculation, number: 4})]);
  const file = await a.jobFile(id);
  await b.take(file);
  expect(b.jobs()).toEqual({'Kiln 2': [1, 2, 4, 5]});
  const {record} = await b.runs.read(runId(b, 5));
  expect(record.history.at(-1).inputs).toEqual([{field: 'runNumber', from: 4, to: 5}]);
  await expectNoChange(b, file);
});

describe('typing that is in no history yet', () => {
  const more = run => typeInto(run, {}, EXAMPLE_POINTS);
  const other = run => typeInto(run, {}, [{}, {}, {deltaPPa: 1}]);
  const unapplied = run => typeInto(run, {filterMg: 9});
  const applied = run => finish(typeInto(run, {rinseMg: 2}));
  const none = run => run;
  test.each([
    [2, more, none, 'newer'],
    [2, none, more, 'older'],
    [2, run => finish(more(run)), none, 'newer'],
    [2, run => ({...run, position: 3}), none, 'same'],
    [2, more, other, 'diverged'],
    [2, run => finish(more(run)), other, 'diverged'],
    [1, unapplied, none, 'newer'],
    [1, none, unapplied, 'older'],
    [1, applied, unapplied, 'diverged'],
    [1, unapplied, applied, 'diverged'],
  ])('%#', async (number, inFile, here, relation) => {
    const {a, b, id} = await pair();
    await changeRun(a, number, inFile);
    await changeRun(b, number, here);
    const file = await a.jobFile(id);
    expect((await b.take(file)).counts[relation].runs).toBe(relation === 'same' ? 2 : 1);
    expect(b.jobs()).toEqual({'Kiln 2': relation === 'diverged' ? [1, 2, 4] : [1, 2]});
    await expectNoChange(b, file);
  });
});

test('a figure that was changed in the file is shown, and replaces nothing', async () => {
  const {a, b, id} = await pair();
  const file = JSON.parse(await a.backUp());
  const {calculation, runs} = file.entries.find(({type}) => type === 'job');
  calculation.item.outcome.plan.points[0].depthMm = 100;
  runs[0].item.outcome.judgement.verdict = 'pass';
  const {differing} = await b.take(JSON.stringify(file));
  // 400 · (1 − √½) = 117 mm.
  expect(differing[0].differences).toMatchObject([{from: 100, to: expect.closeTo(117, 0)}]);
  expect(differing[1].differences).toEqual([{field: 'verdict', from: 'pass', to: 'fail'}]);
  const [copy, own] = await allRecords(b.calculations);
  expect([own.id, differencesToday(own)]).toEqual([id, []]);
  expect(differencesToday(copy)).toHaveLength(1);
});

test('a report’s verdict comes from its points, and a lost file is mended', async () => {
  const a = await usedPhone();
  const file = JSON.parse(await a.backUp());
  file.entries.at(-1).item.copy.verdict = 'fail';
  Reflect.deleteProperty(a.device.texts, a.reports.items[0].copy.file);
  const {counts, differing} = await a.take(JSON.stringify(file));
  expect(counts.newer).toEqual({reports: 1});
  expect(differing[0].differences).toEqual([{field: 'verdict', from: 'fail', to: 'pass'}]);
  expect((await a.contents()).reports).toMatchObject([{verdict: 'pass'}]);
});

test('this phone’s preferences and instrument addresses stay', async () => {
  const [a, b] = [await usedPhone(), await phone()];
  await remember(b.preferences, {operator: 'Night shift'});
  await b.instruments.save({...a.instruments.items[0], ...stamp(), host: '127.0.0.1:10'});
  await b.take(await a.backUp());
  expect(b.preferences.items).toEqual([
    {id: 'preferences', operator: 'Night shift', basis: 'duct'},
  ]);
  expect(b.instruments.items.map(({host}) => host)).toEqual(['127.0.0.1:10']);
});

test('a library item is updated if only the file’s was edited, and kept twice if both were', async () => {
  const {a, b} = await pair();
  const setKp = (on, coefficientKp, day) =>
    on.pitots.save({
      ...on.pitots.items.at(-1),
      coefficientKp,
      updatedAt: `2099-01-0${day}T00:00:00.000Z`,
    });
  const pitots = on => on.pitots.items.map(({name, coefficientKp}) => [name, coefficientKp]);
  await setKp(a, 0.83, 1);
  await b.take(await a.backUp());
  expect(pitots(b)).toEqual([['S1', 0.83]]);
  await setKp(a, 0.82, 2);
  await setKp(b, 0.85, 3);
  const file = await a.backUp();
  await b.take(file);
  expect(pitots(b)).toEqual([
    ['S1 (copy)', 0.82],
    ['S1', 0.85],
  ]);
  await expectNoChange(b, file);
  await a.take(await b.backUp());
  expect(pitots(a)).toEqual([
    ['S1 (copy)', 0.85],
    ['S1', 0.82],
  ]);
});

test('an edit between the preview and Add is not lost', async () => {
  const {a, b, id} = await pair();
  await a.edit(id, {swirlDeg: 5});
  await b.open(await a.jobFile(id));
  await b.edit(id, {swirlDeg: 6});
  await b.importer.add();
  expect((await allRecords(b.calculations)).map(each => each.swirlDeg)).toEqual([5, 6]);
});

test('whatever two phones edit and exchange, no saved value is lost and a second import changes nothing', async () => {
  const steps = fc.array(fc.tuple(fc.boolean(), fc.constantFrom('edit', 'send')), {
    maxLength: 8,
    size: 'max',
  });
  const valuesOn = async on =>
    (await allRecords(on.calculations)).flatMap(({history}) =>
      history.flatMap(({inputs}) =>
        inputs.filter(({field}) => field === 'swirlDeg').map(({to}) => to),
      ),
    );
  const holds = fc.asyncProperty(steps, async actions => {
    const {a, b} = await pair();
    for (const [place, [isFirst, action]] of actions.entries()) {
      const [from, to] = isFirst ? [a, b] : [b, a];
      if (action === 'edit') {
        await from.edit(from.calculations.summaries[0].id, {swirlDeg: place});
        continue;
      }
      const expected = [...(await valuesOn(from)), ...(await valuesOn(to))];
      const file = await from.backUp();
      await to.take(file);
      expect(new Set(await valuesOn(to))).toEqual(new Set(expected));
      await expectNoChange(to, file);
    }
  });
  await fc.assert(holds, {seed: 13, numRuns: 15});
});
