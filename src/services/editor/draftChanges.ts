import {isHeldForAnswer} from '../en15259';
import {draftSchema, type Draft} from './draft';
import {sameNozzle} from '../calculation/libraryCopies';
import type {DraftState} from './readDraft';

const ENTRY_PARTS = draftSchema.keyof().options.filter(part => part !== 'step');

/** The library now has a nozzle nearer the ideal than the one that the draft was opened with. */
export function hasNewNozzle(opened: Draft, {inputs}: DraftState): boolean {
  return inputs !== undefined && !sameNozzle(inputs.nozzle, opened.nozzle);
}

export function hasNewEntries(draft: Draft, opened: Draft): boolean {
  // An edit replaces only the parts that it changes, so the rest need not be compared as text.
  const differs = (part: keyof Draft): boolean =>
    draft[part] !== opened[part] && JSON.stringify(draft[part]) !== JSON.stringify(opened[part]);
  return ENTRY_PARTS.some(differs);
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
