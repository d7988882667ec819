import type {Proposal} from '../en15259';
import {describeGrid, describeSize, sameGrid, spacingOf, type Spacing} from '../sampling';
import {figure, mm} from '../text/numbers';
import {counted} from '../text/words';
import type {Assessment} from '../calculation/assessment';
import type {Draft} from './draft';
import type {DraftState} from './readDraft';
import {countRead, traverseOn} from '../calculation/traverse';

/** What accepting a proposal will do to the readings. Undefined if there are none. */
export function readingsAfter(
  {section, plan, own, earlier}: Assessment,
  proposal: Proposal,
): string | undefined {
  if (sameGrid(plan, proposal.plan)) return own && 'Moved points keep their readings.';
  const waiting = countRead(traverseOn(earlier, {...proposal.plan, shape: section.shape}));
  if (!own && waiting === 0) return undefined;
  const newPoints =
    waiting === 0
      ? 'The new points start blank.'
      : `The new points get back the ${counted(waiting, 'reading')} that you typed for them.`;
  if (!own) return newPoints;
  const read = countRead(own);
  if (read === 0) return `${newPoints} The temperatures are kept as an earlier traverse.`;
  return `${newPoints} The ${counted(read, 'reading')} on the present points ${read === 1 ? 'is' : 'are'} kept as an earlier traverse.`;
}

/** Says so when the grid has moved away from its readings, until the new points get one. */
export function readingsLeftBehind({traverses}: Draft, {grid}: DraftState): string | undefined {
  const traverse = traverses.at(-1);
  if (!traverse || !grid || traverseOn(traverses, grid)) return undefined;
  return `The points have changed, and start blank. The readings for ${describeGrid(traverse.shape, traverse)} are kept as an earlier traverse.`;
}

function firstMove(noun: string, thenMm: number[], nowMm: number[]): string | undefined {
  const place = nowMm.findIndex((value, i) => value !== thenMm[i]);
  const [then, now] = [thenMm[place], nowMm[place]];
  return then === undefined || now === undefined
    ? undefined
    : `${noun} ${place + 1}: ${figure(then)} → ${mm(now)}`;
}

/** Says so when the plan's points are no longer where its readings were typed. */
export function movedUnderReadings(
  {traverses}: Draft,
  {grid, plan}: DraftState,
): string | undefined {
  const then: Spacing | undefined = grid && traverseOn(traverses, grid)?.typedAt;
  if (!then || !plan) return undefined;
  const now = spacingOf(plan);
  const move =
    firstMove('point', then.depthsMm, now.depthsMm) ??
    firstMove('line', then.offsetsMm, now.offsetsMm);
  return (
    move &&
    `The points have moved since their readings were typed (${move}). The readings are still in use.`
  );
}

/** Says so when a change of size or grid has left an accepted correction behind. */
export function correctionSetAside(
  {accepted: [latest]}: Draft,
  {planning}: DraftState,
): string | undefined {
  if (!latest || !planning || planning.correctedFrom) return undefined;
  return `The points are laid out afresh. The accepted correction is set aside, and comes back with ${describeSize(latest.size)} and ${describeGrid(latest.size.shape, latest.to)}.`;
}
