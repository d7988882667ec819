import {correct} from '../en15259';
import {gridOf, sameGrid, sizeOf} from '../sampling';
import {planOf} from '../calculation/assessment';
import {gridForm, type Draft, type GridForm} from './draft';
import {isAcceptedFor, readPlanning} from './readPlanning';
import type {TraverseGrid} from '../calculation/traverse';
import {withReadingsConfirmed} from './traverseEdits';

/** Without a form, the plan follows the suggestion again. */
export function withGridForm(draft: Draft, form: GridForm | undefined): Draft {
  const {[draft.section.shape]: _replaced, ...others} = draft.grids;
  return {...draft, grids: form ? {...others, [draft.section.shape]: form} : others};
}

export function withGrid(draft: Draft, grid: TraverseGrid): Draft {
  const shaped = {...draft, section: {...draft.section, shape: grid.shape}};
  return withGridForm(shaped, gridForm(grid.shape, grid));
}

function withoutStandingCorrection(draft: Draft): Draft {
  const {planning} = readPlanning(draft);
  if (!planning) return draft;
  const {section, grid} = planning;
  return {...draft, accepted: draft.accepted.filter(each => !isAcceptedFor(each, section, grid))};
}

export function withProposalAccepted(draft: Draft): Draft {
  const {planning} = readPlanning(draft);
  if (!draft.proposing || !planning) return draft;
  const {section, grid: from} = planning;
  const {plan, corrections} = correct(section, planOf(planning));
  if (corrections.length === 0) return {...draft, proposing: false};

  const to = {...gridOf(plan), shape: section.shape};
  const regridded = withoutStandingCorrection(withGrid({...draft, proposing: false}, to));
  const accepted = [{size: sizeOf(section), from, to: gridOf(to)}, ...regridded.accepted];
  // The proposal has said that moved points keep their readings, so nothing is asked afterwards.
  return sameGrid(from, to)
    ? withReadingsConfirmed({...regridded, accepted})
    : {...regridded, accepted};
}

export function withCorrectionUndone(draft: Draft): Draft {
  const from = readPlanning(draft).planning?.correctedFrom;
  return from
    ? withGrid(withoutStandingCorrection(draft), {...from, shape: draft.section.shape})
    : draft;
}
