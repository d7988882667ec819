import type {Dial} from './instruments/client';
import {Fleet} from './instruments/fleet';
import {httpDial} from './instruments/protocol/httpClient';
import type {Device} from './platform/types';
import {Archive} from './reports/archive';
import {Downloads} from './reports/downloads';
import {reverifyMarkedReports} from './reports/reverify';
import {openDatabase, type Database} from './database';
import {EditorKeeper} from './editor/editorKeeper';

export type Services = {
  device: Device;
  database: Database;
  editorKeeper: EditorKeeper;
  fleet: Fleet;
  archive: Archive;
  downloads: Downloads;
};

export async function startServices(
  device: Device,
  dial: Dial = httpDial(device),
): Promise<Services> {
  // If this fails, the next download tries again and shows why.
  device.files.tidy().catch(() => undefined);
  const database = await openDatabase(device.store);
  const fleet = new Fleet(database.instruments, dial, device.wifi);
  const archive = new Archive(database.reports, device.files);
  reverifyMarkedReports(archive);
  device.onForeground(() => fleet.resume());
  return {
    device,
    database,
    editorKeeper: new EditorKeeper(database.editor),
    fleet,
    archive,
    downloads: new Downloads(archive),
  };
}
