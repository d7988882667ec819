import {startServices} from '../..';
import {saveCalculation} from '../../calculation/store';
import {draftOf} from '../../editor/draft';
import {duct} from '../../editor/testing/drafts';
import {remember} from '../../settings/preferences';
import {EXAMPLE_POINTS, EXAMPLE_WEIGHTS, exampleCalculation} from '../../runs/testing/runs';
import {exampleRun, setUpRun, typeInto} from '../../runs/testing/runs';
import {stamp} from '../../storage/stamps';
import {memoryDevice} from '../../testing/device';
import {pickedFile} from '../../testing/memoryTransfer';
import {reportOf} from '../../testing/reports';
import {allRecords, idle} from '../../testing/storedData';
import {shareBackup, shareJobFile, writeBackup} from '../backUp';

/** The app's services on a device in memory, with what a user does to them. */
export async function phone(stored = {}) {
  const device = memoryDevice(stored);
  const services = await startServices(device);
  const {database, importer, archive, editorKeeper} = services;
  const lastShared = () => Buffer.from(device.transfer.shared.at(-1).bytes).toString();
  while (importer.state.getState().step === 'adding') await idle();
  await importer.close();
  const own = {
    ...services,
    ...database,
    write: (signal = new AbortController().signal, onProgress = () => undefined) =>
      writeBackup(
        {
          store: database,
          archive,
          drafts: editorKeeper.state.getState().left,
          transfer: device.transfer,
        },
        signal,
        onProgress,
      ),
    backUp: async () => (await shareBackup(database, await own.write()), lastShared()),
    async jobFile(id) {
      const {record} = await database.calculations.read(id);
      await shareJobFile(database, device.transfer, record);
      return lastShared();
    },
    async open(content) {
      await importer.close();
      device.transfer.offered = content.read ? content : pickedFile(content);
      await importer.pickFile();
      return importer.state.getState();
    },
    /** Gives the preview. */
    async take(content) {
      const {preview, failure} = await own.open(content);
      if (failure) throw new Error(failure);
      await importer.add();
      expect(importer.state.getState()).toMatchObject({step: 'added'});
      return preview;
    },
    async edit(id, changes, operator) {
      const {record} = await database.calculations.read(id);
      const signature = {at: new Date().toISOString(), operator};
      await saveCalculation(database.calculations, {...record, ...changes}, signature, undefined);
    },
    /** Each calculation's name, with the numbers of its runs. */
    jobs: () =>
      Object.fromEntries(
        database.calculations.summaries.map(({id, name}) => [
          name,
          database.runs.summaries
            .filter(run => run.calculationId === id)
            .map(run => run.number)
            .sort(),
        ]),
      ),
    /** All that a user can see, less the marks of an import. */
    async contents() {
      await database.runs.load();
      const unmarked = record => ({
        ...record,
        history: record.history.filter(({kind}) => kind !== 'imported'),
      });
      const reports = database.reports.items.map(async ({copy, importedAt: _, ...report}) => ({
        ...report,
        verdict: copy.verdict,
        content: await archive.open(copy.file),
      }));
      const lists = ['ducts', 'pitots', 'nozzles', 'instruments', 'preferences', 'runNumbers'];
      return JSON.parse(
        JSON.stringify({
          ...Object.fromEntries(lists.map(key => [key, database[key].items])),
          calculations: (await allRecords(database.calculations)).map(unmarked),
          runs: (await allRecords(database.runs)).map(unmarked),
          drafts: editorKeeper.state.getState().left.map(({draft}) => draft),
          reports: await Promise.all(reports),
          unlisted: await archive.findUnlisted(),
        }),
      );
    },
  };
  return own;
}

export const SAMPLER = {
  model: 'isoStd',
  highSpeed: false,
  serial: '5001',
  firmware: '2.1.0',
  simulated: false,
};

/** A phone with one of everything. Its calculation has the worked example as run 1, and an unfinished run 2. */
export async function usedPhone() {
  const used = await phone();
  const calculation = exampleCalculation();
  await used.calculations.save([calculation]);
  await used.runs.save([
    exampleRun({calculation, whole: EXAMPLE_WEIGHTS}),
    typeInto(setUpRun(calculation, 2), {}, EXAMPLE_POINTS.slice(0, 2)),
  ]);
  await used.runNumbers.save({id: calculation.id, highestDeleted: 3});
  await used.ducts.save({...stamp(), name: 'Печь 🔥 Süd', section: calculation.section});
  await used.pitots.save({...stamp(), name: 'S1', type: 'S', coefficientKp: 0.84});
  await used.nozzles.save({...stamp(), label: '7 mm', diameterMm: 7});
  await used.instruments.save({
    ...SAMPLER,
    ...stamp(),
    host: '127.0.0.1:9',
    lastSeen: stamp().createdAt,
  });
  await remember(used.preferences, {operator: 'Day shift', basis: 'duct'});
  const content = reportOf([
    [10, 10],
    [10.4, 10],
  ]);
  const {id} = await used.archive.begin({...content, instrument: SAMPLER});
  await used.archive.store(id, SAMPLER, content);
  await used.editorKeeper.keep({...duct('1200'), name: 'Left for later'}, draftOf(calculation));
  await used.editorKeeper.leave();
  return {...used, id: calculation.id, calculation};
}
