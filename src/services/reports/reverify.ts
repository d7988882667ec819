import {createQueue} from '../storage/queue';
import {copyOf, type Archive} from './archive';
import {DamagedFile} from './file';
import type {Copy, Report} from './report';

/** Each write stores the whole list, so several verdicts share one. */
const REPORTS_PER_WRITE = 20;

async function reverify(archive: Archive, reports: readonly Report[]): Promise<void> {
  const verified = new Map<string | undefined, Copy>();
  for (const {copy, instrument} of reports) {
    if (!copy) continue;
    const {file} = copy;
    try {
      verified.set(file, copyOf(file, instrument, await archive.open(file)));
    } catch (error) {
      // A damaged file will never give a verdict. One that could not be read may at the next launch.
      if (error instanceof DamagedFile) verified.set(file, {file});
    }
  }
  if (verified.size === 0) return;
  await archive.reports.update(items =>
    items.map(item => {
      const copy = verified.get(item.copy?.file);
      return copy ? {...item, copy} : item;
    }),
  );
}

/**
 * Works out and stores the verdict of each report that a migration marked `unverified`. It keeps
 * watching, since the records may become readable only after a Retry.
 */
export function reverifyMarkedReports(archive: Archive): void {
  const queue = createQueue();
  const tried = new Set<string>();
  const queueMarked = (): void => {
    const marked = archive.reports.items.filter(({id, copy}) => copy?.unverified && !tried.has(id));
    for (const {id} of marked) tried.add(id);
    for (let at = 0; at < marked.length; at += REPORTS_PER_WRITE) {
      const batch = marked.slice(at, at + REPORTS_PER_WRITE);
      // If the write fails they stay marked, which lists show, until the next launch.
      queue(() => reverify(archive, batch)).catch(() => undefined);
    }
  };
  archive.reports.state.subscribe(queueMarked);
  queueMarked();
}
