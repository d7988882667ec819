import type {Device} from './platform/types';
import {openDatabase, type Database} from './storage/database';
import {EditorKeeper} from './storage/editorKeeper';

export type Services = {
  device: Device;
  database: Database;
  editorKeeper: EditorKeeper;
};

export async function startServices(device: Device): Promise<Services> {
  const database = await openDatabase(device.store);
  return {device, database, editorKeeper: new EditorKeeper(database.editor)};
}
