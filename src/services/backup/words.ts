import {dateTime} from '../text/dates';
import {capitalised, counted, listed} from '../text/words';
import type {Cover, LeftOut} from './format';
import type {Counts, Named} from './preview';
import {RECORD_TYPES, type RecordType} from './store';

const NOUNS: Record<RecordType, string> = {
  calculations: 'calculation',
  runs: 'run',
  reports: 'report',
  preferences: 'setting',
  ducts: 'duct',
  pitots: 'pitot',
  nozzles: 'nozzle',
  instruments: 'instrument',
  editor: 'draft',
};

/** "2 calculations, 1 run and settings". */
export function describeCounts(counts: Counts): string {
  const kinds = RECORD_TYPES.flatMap(type =>
    counts[type] && type !== 'preferences' ? counted(counts[type], NOUNS[type]) : [],
  );
  return capitalised(listed(counts.preferences ? [...kinds, 'settings'] : kinds));
}

export function describeRecord({type, name, runNumber}: Named): string {
  return type === 'runs'
    ? `Run ${runNumber} of “${name}”`
    : `${capitalised(NOUNS[type])} “${name}”`;
}

export function describeCover({kind, createdAt, operator, appVersion}: Cover): string {
  const what = `${kind === 'job' ? 'Job file' : 'Backup'} of ${dateTime(createdAt)}`;
  return [what, operator, `version ${appVersion}`].filter(Boolean).join(' · ');
}

const CAUSES: Record<LeftOut['cause'], string> = {
  locked: 'their list could not be opened',
  damaged: 'damaged',
  newer: 'saved by a newer version of the app',
  'set-aside': 'damaged earlier, and set aside',
  'no-file': 'the file with the points is missing or damaged',
  unlisted: 'waiting to be restored on the Reports tab',
};

/** A line for each kind of gap. */
export function describeLeftOut(leftOut: readonly LeftOut[]): string {
  const lines = leftOut.map(({type, cause, count}) => {
    const uncounted = `${cause === 'locked' ? 'All' : 'Some'} ${NOUNS[type]}s`;
    return `${count ? counted(count, NOUNS[type]) : uncounted}: ${CAUSES[cause]}.`;
  });
  return lines.join('\n');
}
