import {isHeldForAnswer} from '../en15259';
import type {Draft} from './draft';
import {sameNozzle} from '../calculation/libraryCopies';
import type {DraftState} from './readDraft';

/** The library now has a nozzle nearer the ideal than the one that the draft was opened with. */
export function hasNewNozzle(opened: Draft, {inputs}: DraftState): boolean {
  return inputs !== undefined && !sameNozzle(inputs.nozzle, opened.nozzle);
}

export function hasNewEntries(draft: Draft, opened: Draft): boolean {
  return JSON.stringify({...draft, step: opened.step}) !== JSON.stringify(opened);
}

export function hasChanges(draft: Draft, opened: Draft, state: DraftState): boolean {
  return hasNewNozzle(opened, state) || hasNewEntries(draft, opened);
}

/** What Save has to ask about first. */
export function openQuestion({
  proposal,
  assessment,
}: DraftState): 'proposal' | 'outlet' | undefined {
  if (proposal) return 'proposal';
  return assessment && isHeldForAnswer(assessment.verdict) ? 'outlet' : undefined;
}
