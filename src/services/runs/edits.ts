import {entryOf, type Signature} from '../calculation/calculation';
import {changesBetween} from '../calculation/history';
import type {NozzleCopy} from '../calculation/inputs';
import {QUANTITIES} from '../input/quantities';
import {shownOf} from '../input/shownNumber';
import {textOf} from '../input/typedNumber';
import {paused, started, withoutTimer} from './countdown';
import {textAt, withText, type Cell} from './entries';
import {entryFacts, runResultFacts} from './facts';
import {runOutcomeOf} from './readRun';
import {isFinished, type Run} from './run';

/** Each names only what it changes, so edits from two browser tabs add up. */
export type RunEdit =
  | {type: 'type'; cell: Cell; text: string}
  | {type: 'pickNozzle'; nozzle: NozzleCopy | undefined}
  | {type: 'readMeterInM3'}
  | {type: 'goTo'; position: number}
  | {type: 'startTimer'; position: number; atMs: number}
  | {type: 'pauseTimer'; atMs: number}
  | {type: 'resetTimer'; position: number};

function typed(run: Run, cell: Cell, text: string): Run {
  const entries = withText(run.entries, cell, text);
  return isFinished(run) ? {...run, entries, hasUnappliedEntries: true} : {...run, entries};
}

function withMeterInM3(run: Run): Run {
  const cells: Cell[] = [
    {field: 'meterStartL'},
    {field: 'meterEndL'},
    ...run.entries.points.map((_, position) => ({field: 'meterL', position}) as const),
  ];
  return cells.reduce((each, cell) => {
    const {text, statesUnit} = shownOf(textAt(each.entries, cell), QUANTITIES.meterL);
    return statesUnit || !text.trim() ? each : typed(each, cell, `${text.trim()} m³`);
  }, run);
}

/**
 * Finishes a run, or takes later entries into a finished run's outcome and history.
 * It does nothing while an entry has a problem.
 */
export function concluded(run: Run, signature: Signature): Run {
  const outcome = runOutcomeOf(run);
  if (!outcome) return run;
  const {at} = signature;
  const applied = {...run, hasUnappliedEntries: undefined};
  if (!isFinished(run)) {
    const history = [...run.history, entryOf('created', signature)];
    const timers = paused(run.timers, Date.parse(at));
    return {...applied, outcome, history, timers, finishedAt: at, updatedAt: at};
  }
  const inputs = changesBetween(entryFacts(run, run.outcome), entryFacts(run, outcome));
  if (inputs.length === 0) return applied;
  const results = changesBetween(runResultFacts(run.outcome), runResultFacts(outcome));
  const history = [...run.history, entryOf('edited', signature, {inputs, results})];
  return {...applied, outcome, history, updatedAt: at};
}

export function edited(run: Run, edit: RunEdit): Run {
  switch (edit.type) {
    case 'type':
      return typed(run, edit.cell, edit.text);
    case 'pickNozzle': {
      const {nozzle} = edit;
      const text = nozzle
        ? textOf(nozzle.diameterMm, QUANTITIES.nozzleMm)
        : run.entries.whole.nozzleMm;
      return typed({...run, nozzle}, {field: 'nozzleMm'}, text);
    }
    case 'readMeterInM3':
      return withMeterInM3(run);
    case 'goTo':
      return {...run, position: edit.position};
    case 'startTimer':
      return {...run, timers: started(run.timers, edit.position, edit.atMs)};
    case 'pauseTimer':
      return {...run, timers: paused(run.timers, edit.atMs)};
    case 'resetTimer':
      return {...run, timers: withoutTimer(run.timers, edit.position)};
  }
}
