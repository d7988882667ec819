import {openDatabase} from '../database';
import {memoryDevice} from '../testing/device';
import {deleteCalculation} from './deleteCalculation';
import {exampleCalculation, exampleRun, setUpRun} from './testing/runs';

const [going, staying] = [exampleCalculation(), exampleCalculation()];
const runs = [exampleRun({calculation: going}), setUpRun(going, 2), setUpRun(staying)];

/** Deletes while writes fail with `failure`. Gives how many calculations and runs a restart finds. */
async function afterDeleting(failure?) {
  const device = memoryDevice();
  const database = await openDatabase(device);
  await database.calculations.save([going, staying]);
  await database.runs.save(runs);
  const fail = () => Promise.reject(new Error(failure));
  if (failure) Object.assign(device.store, {setItem: fail, setMany: fail});
  const error = await deleteCalculation(database, going.id).catch(thrown => thrown.message);
  const reopened = await openDatabase(memoryDevice({values: device.values}));
  const whole = async (collection, records) =>
    (await collection.readMany(records.map(({id}) => id))).map(({kind}) => kind === 'whole');
  return [
    error,
    await whole(reopened.calculations, [going, staying]),
    await whole(reopened.runs, runs),
  ];
}

test('a calculation takes its runs with it, finished or not, and no others', async () => {
  expect(await afterDeleting()).toEqual([undefined, [false, true], [false, false, true]]);
});

test('a failed write deletes nothing', async () => {
  expect(await afterDeleting('I/O error')).toEqual(['I/O error', [true, true], [true, true, true]]);
});

test('it works when the storage is full', async () => {
  expect(await afterDeleting('disk is full')).toEqual([
    undefined,
    [false, true],
    [false, false, true],
  ]);
});
