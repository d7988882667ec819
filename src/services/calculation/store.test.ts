import {openDatabase} from '../database';
import {memoryDevice} from '../testing/device';
import {allRecords, format1} from '../testing/storedData';
import {duplicateInline, keepValues, usersOf} from './inlineValues';
import {inputsSchema} from './inputs';
import {saveCalculation} from './store';
import {searchCalculations} from './summary';

const SIGNATURE = {at: '2027-01-01T00:00:00.000Z'};
const names = summaries => summaries.map(({name}) => name);

/** A store with one calculation, "A", that uses a library duct, pitot and nozzle. */
async function opened() {
  const kiln = (await allRecords((await openDatabase(memoryDevice(format1()))).calculations))[2];
  const inputs = inputsSchema.parse({
    ...kiln,
    name: 'A',
    details: {client: 'Ørsted', site: 'Köln', jobNumber: 'J-17'},
    duct: {libraryId: 'duct', name: 'Séchoir'},
    pitot: {...kiln.pitot, libraryId: 'pitot'},
    nozzle: {...kiln.nozzle, libraryId: 'nozzle'},
  });
  const {calculations} = await openDatabase(memoryDevice());
  const save = (changes, seen) =>
    saveCalculation(calculations, {...inputs, ...changes}, SIGNATURE, seen);
  await save({}, null);
  return {calculations, save, id: inputs.id, seen: calculations.summaries[0].revision};
}

describe('Save', () => {
  test('over the version that was opened adds to its history', async () => {
    const {calculations, save, seen, id} = await opened();
    expect(await save({name: 'B'}, seen)).toEqual({id, name: 'B'});
    expect(await allRecords(calculations)).toMatchObject([
      {history: [{kind: 'created'}, {kind: 'edited'}]},
    ]);
  });

  test.each([
    [{name: 'B'}, 'B'],
    [{swirlDeg: 2}, 'A (copy)'],
  ])('of %j over a version that was not seen keeps both', async (changes, name) => {
    const {calculations, save, seen, id} = await opened();
    await save({swirlDeg: 9}, seen);
    expect(await save(changes, seen)).toMatchObject({name, besideName: 'A'});
    expect(await allRecords(calculations)).toMatchObject([
      {name, ...changes},
      {id, name: 'A', swirlDeg: 9},
    ]);
  });

  test('over a calculation that has been deleted makes a new one, and tells so', async () => {
    const {calculations, save, seen, id} = await opened();
    await calculations.remove(id);
    const result = await save({swirlDeg: 9}, seen);
    expect(result).toMatchObject({name: 'A', wasDeleted: true});
    expect(result.id).not.toBe(id);
    expect(await allRecords(calculations)).toMatchObject([{id: result.id, swirlDeg: 9}]);
  });

  test('of what another tab has already saved makes no copy', async () => {
    const {calculations, save, seen} = await opened();
    await save({swirlDeg: 9}, seen);
    await save({swirlDeg: 9}, seen);
    expect(names(calculations.summaries)).toEqual(['A']);
  });
});

test.each([
  ['orsted', 1],
  ['KOLN sech', 1],
  ['j-17', 1],
  ['  ', 1],
  ['orsted bonn', 0],
])('the search for “%s” finds %i', async (query, count) =>
  expect(searchCalculations((await opened()).calculations.summaries, query)).toHaveLength(count),
);

describe('library values inline', () => {
  test.each(['duct', 'pitot', 'nozzle'])('keeping a %s’s removes only that link', async kind => {
    const {calculations} = await opened();
    const [original] = await allRecords(calculations);
    expect(usersOf(calculations.summaries, kind)).toHaveLength(1);
    await keepValues(calculations, kind);
    expect(usersOf(calculations.summaries, kind)).toEqual([]);
    expect(await allRecords(calculations)).toEqual([
      {...original, [kind]: {...original[kind], libraryId: undefined}},
    ]);
  });

  test('a duplicate has the outcome and history, and is made again only after a change', async () => {
    const {calculations, save, seen} = await opened();
    await duplicateInline(calculations, 'pitot');
    await duplicateInline(calculations, 'pitot');
    const [copy, original, ...more] = await allRecords(calculations);
    const pitot = {...original.pitot, libraryId: undefined};
    expect([copy, more]).toEqual([{...original, id: copy.id, name: 'A (copy)', pitot}, []]);
    await save({swirlDeg: 9}, seen);
    await duplicateInline(calculations, 'pitot');
    expect(names(calculations.summaries)).toEqual(['A (copy 2)', 'A (copy)', 'A']);
  });

  test('a calculation and its duplicate get one duplicate between them for the next item', async () => {
    const {calculations} = await opened();
    await duplicateInline(calculations, 'pitot');
    await keepValues(calculations, 'pitot');
    await duplicateInline(calculations, 'duct');
    expect(names(calculations.summaries)).toEqual(['A (copy 2)', 'A (copy)', 'A']);
  });
});
