import {assess} from '../calculation/assessment';
import {isFlowRule, isHeldForAnswer} from '../en15259';
import {CONDITION_FIELDS, GAS_FIELDS} from '../input/quantities';
import {pointCount} from '../sampling';
import type {Draft, Step} from './draft';
import type {DraftState} from './readDraft';
import {isReadingField} from './readingFields';

/** `invalid`: an entry is refused. `failing`: the entries are valid, and a rule fails on them. */
export type StepProgress = 'incomplete' | 'complete' | 'invalid' | 'failing';

export function stepOfField(field: string): Step {
  const isAmong = (fields: readonly string[]): boolean => fields.includes(field);
  if (isReadingField(field) || isAmong([...GAS_FIELDS, 'swirlDeg'])) return 'traverse';
  return isAmong(CONDITION_FIELDS) ? 'nozzle' : 'section';
}

function sectionProgress({assessment, planning}: DraftState): StepProgress {
  // A refused reading withholds the verdict, but takes nothing from the section's part of it.
  const verdict = (assessment ?? (planning && assess({...planning, traverses: [], conditions: {}})))
    ?.verdict;
  if (!verdict || isHeldForAnswer(verdict)) return 'incomplete';
  return verdict.failed.every(isFlowRule) ? 'complete' : 'failing';
}

function traverseProgress({assessment, grid, velocities}: DraftState): StepProgress {
  if (assessment?.verdict.failed.some(isFlowRule)) return 'failing';
  return grid && velocities.size === pointCount(grid) ? 'complete' : 'incomplete';
}

function nozzleProgress({results}: DraftState): StepProgress {
  return results?.sizing?.kind === 'sized' ? 'complete' : 'incomplete';
}

const PROGRESS = {section: sectionProgress, traverse: traverseProgress, nozzle: nozzleProgress};

export function progressOf(step: Step, draft: Draft, state: DraftState): StepProgress {
  const problems = [...state.problems.values()].filter(({field}) => stepOfField(field) === step);
  // Half a number is no mistake while its step is on show, since it may still be being typed.
  const isShown = step === draft.step;
  if (problems.some(({isBlank, unfinished}) => !isBlank && !(unfinished && isShown)))
    return 'invalid';
  const progress = PROGRESS[step](state);
  return progress === 'complete' && problems.length > 0 ? 'incomplete' : progress;
}
