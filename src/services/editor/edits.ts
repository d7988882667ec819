import type {Grid} from '../sampling';
import {longDate} from '../text/dates';
import type {ConditionField} from '../calculation/inputs';
import type {DetailField} from '../calculation/details';
import type {ReadingQuantity} from '../input/quantities';
import type {Draft, GridForm} from './draft';
import {answerRunEnd, sectionForm, type SectionForm} from '../library/duct';
import type {Duct} from '../library/items';
import {withoutMeasurements} from './measurements';
import {withCorrectionUndone, withGrid, withGridForm, withProposalAccepted} from './planEdits';
import type {TraverseGrid} from '../calculation/traverse';
import {
  withoutTraverse,
  withReadings,
  withReadingsConfirmed,
  type ReadingTexts,
} from './traverseEdits';

/** The fields that nothing else in a draft depends on. */
type Plain =
  'step' | 'duct' | 'swirlDeg' | 'reverseFlow' | 'remarks' | 'pitot' | 'basis' | 'nozzle';

/** Everything that the user can do to a draft. */
export type Edit =
  | {type: 'set'; values: Partial<Pick<Draft, Plain>>}
  | {type: 'typeName'; name: string}
  | {type: 'typeDetail'; field: DetailField; text: string}
  | {type: 'typeCondition'; field: ConditionField; text: string}
  | {type: 'changeSection'; change: (section: SectionForm) => SectionForm}
  | {type: 'answerOutlet'; endsAtOutlet: boolean}
  | {type: 'takeDuct'; duct: Duct; clearMeasurements?: boolean}
  | {type: 'typeGrid'; form: GridForm}
  | {type: 'followSuggestion'}
  | {type: 'returnToGrid'; grid: TraverseGrid}
  | {type: 'takeDenserGrid'; grid: Grid}
  | {type: 'propose' | 'acceptProposal' | 'discardProposal' | 'undoCorrection'}
  | {
      type: 'typeReading';
      grid: TraverseGrid;
      position: number;
      quantity: ReadingQuantity;
      text: string;
    }
  | {type: 'fillReadings'; grid: TraverseGrid; texts: ReadingTexts}
  | {type: 'recordReverseFlow'; grid: TraverseGrid; position: number}
  | {type: 'confirmReadings'}
  | {type: 'deleteTraverse'; grid: TraverseGrid};

/** A duplicate inherits the name that its original was given, which is not another duct's. */
function givenNameFor({name, givenName, duct}: Draft, taken: Duct): string | undefined {
  return name === givenName || duct?.libraryId === taken.id ? givenName : undefined;
}

function apply(draft: Draft, edit: Edit): Draft {
  switch (edit.type) {
    case 'set':
      return {...draft, ...edit.values};
    case 'typeName':
      return {...draft, name: edit.name, givenName: edit.name};
    case 'typeDetail':
      return {...draft, details: {...draft.details, [edit.field]: edit.text}};
    case 'typeCondition':
      return {...draft, conditions: {...draft.conditions, [edit.field]: edit.text}};
    case 'changeSection':
      return {...draft, section: edit.change(draft.section)};
    case 'answerOutlet':
      return {...draft, section: answerRunEnd(draft.section, edit.endsAtOutlet)};
    case 'takeDuct':
      return {
        ...(edit.clearMeasurements ? withoutMeasurements(draft) : draft),
        givenName: givenNameFor(draft, edit.duct),
        section: sectionForm(edit.duct.section),
        duct: {libraryId: edit.duct.id, name: edit.duct.name},
      };
    case 'typeGrid':
      return withGridForm(draft, edit.form);
    case 'followSuggestion':
      return withGridForm(draft, undefined);
    case 'returnToGrid':
      return withGrid(draft, edit.grid);
    case 'takeDenserGrid':
      // More points lie nearer the wall, so any moves that they need are proposed at once.
      return {...withGrid(draft, {...edit.grid, shape: draft.section.shape}), proposing: true};
    case 'propose':
      return {...draft, proposing: true};
    case 'discardProposal':
      return {...draft, proposing: false};
    case 'acceptProposal':
      return withProposalAccepted(draft);
    case 'undoCorrection':
      return withCorrectionUndone(draft);
    case 'typeReading':
      return withReadings(
        draft,
        edit.grid,
        new Map([[edit.position, {[edit.quantity]: edit.text}]]),
      );
    case 'fillReadings':
      return withReadings(draft, edit.grid, edit.texts);
    case 'recordReverseFlow':
      return {
        ...withReadings(draft, edit.grid, new Map([[edit.position, {deltaPPa: '0'}]])),
        reverseFlow: true,
      };
    case 'confirmReadings':
      return withReadingsConfirmed(draft);
    case 'deleteTraverse':
      return withoutTraverse(draft, edit.grid);
  }
}

function sizeAndGridTexts({section: {shape, texts}, grids}: Draft): string {
  return JSON.stringify([shape, texts.diameterMm, texts.widthMm, texts.depthMm, grids[shape]]);
}

/**
 * Without a date of measurement, a report gives the day that the calculation was begun. So a plan that
 * was made before the day of the climb gets its date from its first reading.
 */
function withDayOfFirstReading(before: Draft, after: Draft): Draft {
  const isFirst = before.traverses.length === 0 && after.traverses.length > 0;
  if (!isFirst || after.details.measuredOn.trim() !== '') return after;
  const measuredOn = longDate(new Date());
  if (measuredOn === longDate(after.createdAt)) return after;
  return {...after, details: {...after.details, measuredOn}};
}

/** The one way in which a draft changes. A change of size or grid withdraws an open proposal. */
export function reduceDraft(draft: Draft, edit: Edit): Draft {
  const next = withDayOfFirstReading(draft, apply(draft, edit));
  const withdraws = draft.proposing && sizeAndGridTexts(draft) !== sizeAndGridTexts(next);
  return withdraws ? {...next, proposing: false} : next;
}
