import type {EditorKeeper} from '../editor/editorKeeper';
import type {Browser} from '../platform/types';
import type {Downloads} from '../reports/downloads';
import type {RunKeepers} from '../runs/keepers';
import type {Storage} from '../storage/storage';

export type UpdateObstacle = 'unstored' | 'countdown' | 'download' | 'other-tab';

type Work = {
  database: Pick<Storage, 'transact'>;
  editorKeeper: EditorKeeper;
  runKeepers: RunKeepers;
  downloads: Downloads;
};

/** Starts the newer version, unless the reload would cost something. Then it gives the reason. */
export async function takeUpdate(
  browser: Pick<Browser, 'hasOtherTabs' | 'startUpdate'>,
  {database, editorKeeper, runKeepers, downloads}: Work,
): Promise<UpdateObstacle | undefined> {
  // Writes take turns, so an empty one ends after those that are under way.
  await database.transact(async () => undefined);
  const unstored = [
    ...editorKeeper.state.getState().unstoredIds,
    ...runKeepers.unstored.getState(),
  ];
  if (unstored.length > 0) return 'unstored';
  if (runKeepers.hasCountdown()) return 'countdown';
  if (Object.keys(downloads.state.getState()).length > 0) return 'download';
  // An old tab would lose its files, and could not save to data that the new version has migrated.
  if (await browser.hasOtherTabs()) return 'other-tab';
  browser.startUpdate();
  return undefined;
}
