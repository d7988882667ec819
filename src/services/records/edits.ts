import {describeSize, gridOf, pointCount, type Grid} from '../sampling';
import {sameTraverseGrid} from './assessment';
import type {PitotCopy, TraverseGrid} from './calculation';
import {gridForm, type Draft, type GridForm} from './draft';
import {answerRunEnd, sectionForm, type SectionForm} from './duct';
import type {Duct, Pitot} from './library';
import {readDraft} from './readDraft';

const MEASURED_CONDITIONS = {
  tempC: '',
  staticHPa: '',
  baroHPa: '',
  moisturePct: '',
  meterTempC: '',
};

export function withSection(draft: Draft, section: SectionForm): Draft {
  return {...draft, section, proposing: false};
}

export function withAnswer(draft: Draft, endsAtOutlet: boolean): Draft {
  return withSection(draft, answerRunEnd(draft.section, endsAtOutlet));
}

/** Without a form, the plan follows the suggestion again. */
export function withGridForm(draft: Draft, form: GridForm | undefined): Draft {
  const {[draft.section.shape]: _replaced, ...others} = draft.grids;
  return {
    ...draft,
    grids: form ? {...others, [draft.section.shape]: form} : others,
    proposing: false,
  };
}

export function withGrid(draft: Draft, grid: TraverseGrid): Draft {
  const shaped = withSection(draft, {...draft.section, shape: grid.shape});
  return withGridForm(shaped, gridForm(grid.shape, grid));
}

/** Drops an accepted correction once the user has settled on another size or grid. */
export function settled(draft: Draft): Draft {
  if (!draft.accepted) return draft;
  const {assessment} = readDraft(draft);
  return assessment?.corrections.length === 0 ? {...draft, accepted: undefined} : draft;
}

export function withProposalAccepted(draft: Draft): Draft {
  const {assessment, proposal} = readDraft(draft);
  if (!assessment || !proposal) return draft;
  const {section, plan} = assessment;
  const to: Grid = gridOf(proposal.plan);
  return {
    ...withGrid(draft, {...to, shape: section.shape}),
    accepted: {size: describeSize(section), from: gridOf(plan), to},
  };
}

export function withCorrectionUndone(draft: Draft): Draft {
  if (!draft.accepted) return draft;
  return {
    ...withGrid(draft, {...draft.accepted.from, shape: draft.section.shape}),
    accepted: undefined,
  };
}

export function readingTexts(draft: Draft, grid: TraverseGrid): readonly string[] | undefined {
  return draft.traverses.find(traverse => sameTraverseGrid(traverse, grid))?.texts;
}

export function withReading(
  draft: Draft,
  grid: TraverseGrid,
  position: number,
  text: string,
): Draft {
  const old = readingTexts(draft, grid);
  const texts = Array.from({length: pointCount(grid)}, (_, i) =>
    i === position ? text : (old?.[i] ?? ''),
  );
  const others = draft.traverses.filter(traverse => !sameTraverseGrid(traverse, grid));
  return {...draft, traverses: texts.some(Boolean) ? [...others, {...grid, texts}] : others};
}

export function hasFlowReadings(draft: Draft): boolean {
  return draft.traverses.length > 0 || draft.swirlDeg !== '' || draft.reverseFlow !== undefined;
}

export function hasMeasurements(draft: Draft): boolean {
  return (
    hasFlowReadings(draft) ||
    Object.entries(draft.conditions).some(
      ([field, text]) => field in MEASURED_CONDITIONS && text !== '',
    )
  );
}

/** Clears what was measured on the day, and the nozzle that followed from it. */
export function withoutMeasurements(draft: Draft): Draft {
  return {
    ...draft,
    traverses: [],
    swirlDeg: '',
    reverseFlow: undefined,
    conditions: {...draft.conditions, ...MEASURED_CONDITIONS},
    nozzle: undefined,
  };
}

export function withLibraryDuct(draft: Draft, {id, name, section}: Duct): Draft {
  return settled({...withSection(draft, sectionForm(section)), duct: {libraryId: id, name}});
}

export function copyOfPitot({id, name, type, coefficientKp, serial}: Pitot): PitotCopy {
  return {libraryId: id, name, type, coefficientKp, serial};
}
