import {persistOnceThereIsWork} from './browser/persistence';
import {Importer} from './backup/importer';
import type {Dial} from './instruments/client';
import {Fleet} from './instruments/fleet';
import {httpDial} from './instruments/protocol/httpClient';
import type {Device} from './platform/types';
import {Archive} from './reports/archive';
import {Downloads} from './reports/downloads';
import {reverifyMarkedReports} from './reports/reverify';
import {RunKeepers} from './runs/keepers';
import {openDatabase, type Database} from './database';
import {EditorKeeper} from './editor/editorKeeper';

export type Services = {
  device: Device;
  database: Database;
  editorKeeper: EditorKeeper;
  runKeepers: RunKeepers;
  fleet: Fleet;
  archive: Archive;
  downloads: Downloads;
  importer: Importer;
};

export async function startServices(
  device: Device,
  dial: Dial = httpDial(device),
): Promise<Services> {
  // If this fails, the next download tries again and shows why.
  device.files.tidy().catch(() => undefined);
  const database = await openDatabase(device);
  if (device.browser) persistOnceThereIsWork(device.browser, database);
  const fleet = new Fleet(database.instruments, dial, device.wifi);
  const archive = new Archive(database.reports, device.files);
  reverifyMarkedReports(archive);
  const editorKeeper = await EditorKeeper.start(
    database.editor,
    database.calculations,
    device.tabs,
  );
  device.onForeground(() => fleet.resume());
  // Each of these may follow the freeing of space.
  const storeDrafts = (): void => editorKeeper.retry();
  database.calculations.state.subscribe(storeDrafts);
  database.reports.state.subscribe(storeDrafts);
  device.onForeground(storeDrafts);
  const importer = new Importer(database, device);
  importer.recover();
  return {
    device,
    database,
    editorKeeper,
    runKeepers: new RunKeepers(database, device),
    fleet,
    archive,
    downloads: new Downloads(archive),
    importer,
  };
}
